import { applyChanges, type SceneEdit, updatePad } from '@/music/sceneEdits';
import type { Pad } from '@/music/pad';
import { describe, expect, test } from '@jest/globals';
import {
    findOnsetFrames,
    measureLargestDifference,
    measureLargestJump,
    measurePeak,
    measureToneAmplitude,
} from '../support/analysis';
import { createScenePlayer, pressPad } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestSample, createTestScene } from '../support/testScenes';
import {
    createNoise,
    IMPULSE,
    IMPULSE_AMPLITUDE,
    measureToneDb,
    renderHit,
    sliceSeconds,
} from './effectFixtures';

const LOW_SINE = createSine({ frequency: 100 });

describe('pad channels', () => {
    async function listAudiblePads(settings: Partial<Pad>[]): Promise<number[]> {
        const getFrequency = (padIndex: number) => 500 * (padIndex + 1);
        const pads = settings.map((changes, padIndex) => ({
            sample: createTestSample(
                createSine({ frequency: getFrequency(padIndex), amplitude: 0.2 }),
            ),
            ...changes,
        }));
        const { left } = await renderHit(createTestScene(pads), 0.1, [
            [0, pressPad(1), pressPad(2)],
        ]);
        return [0, 1, 2].filter(
            (padIndex) => measureToneAmplitude(left, getFrequency(padIndex)) > 1e-5,
        );
    }

    test('pad volume and master volume multiply', async () => {
        const scene = createTestScene([{ sample: createTestSample(IMPULSE), volume: 0.5 }], {
            masterVolume: 0.25,
        });
        expect((await renderHit(scene, 0.1)).left[0]).toBe(IMPULSE_AMPLITUDE / 8);
    });

    test('mute silences only its pad', async () => {
        expect(await listAudiblePads([{}, { mute: true }, {}])).toEqual([0, 2]);
    });

    test('solo silences the pads that are not soloed', async () => {
        expect(await listAudiblePads([{}, { solo: true }, { solo: true }])).toEqual([1, 2]);
    });

    test('mute beats solo', async () => {
        expect(await listAudiblePads([{}, { solo: true, mute: true }, { solo: true }])).toEqual([
            2,
        ]);
    });

    test.each<[string, SceneEdit]>([
        ['mute', (scene) => updatePad(scene, 0, { mute: true })],
        ['solo', (scene) => updatePad(scene, 1, { solo: true })],
        ['volume', (scene) => updatePad(scene, 0, { volume: 0 })],
        ['master volume', (scene) => applyChanges(scene, { masterVolume: 0 })],
    ])('%s fades a sine at its peak without a click', async (_, edit) => {
        const { left } = await renderHit(
            createTestScene([{ sample: createTestSample(LOW_SINE) }]),
            0.2,
            [[4920, edit]],
        );
        expect(measureLargestJump(left)).toBeLessThan(1.1 * measureLargestJump(LOW_SINE));
        expect(measurePeak(sliceSeconds(left, 0.12, 0.2))).toBe(0);
    });

    test('meters show the post-fader peak and fall to exactly 0', async () => {
        const scene = createTestScene([
            { sample: createTestSample(LOW_SINE), volume: 0.5, pan: -1 },
        ]);
        const { player } = await renderHit(scene, 0.5);
        expect(player.readStatus('padLevel', 0)).toBeCloseTo(0.25, 1);
        expect(player.readStatus('masterLevel', 0)).toBeCloseTo(0.25, 1);
        expect(player.readStatus('masterLevel', 1)).toBeCloseTo(0, 5);
        player.render(96_000);
        expect([player.readStatus('padLevel', 0), player.readStatus('masterLevel', 0)]).toEqual([
            0, 0,
        ]);
    });
});

describe('the limiter', () => {
    const createLoudScene = (signal: Float32Array, gainDb: number) =>
        createTestScene([
            { sample: createTestSample(signal, { gainDb }) },
            { sample: createTestSample(LOW_SINE) },
        ]);

    test('leaves a sine at -0.2 dBFS untouched', async () => {
        const sine = createSine({ amplitude: 10 ** (-0.2 / 20) });
        const { left } = await renderHit(createLoudScene(sine, 0), 0.5);
        expect(measureLargestDifference(left, sine)).toBeLessThan(2 ** -23);
    });

    test('holds a sudden burst at +24 dB under full scale', async () => {
        const { left } = await renderHit(createLoudScene(createNoise(0.1, 1), 24), 0.2);
        expect(measurePeak(left)).toBeCloseTo(0.98, 3);
    });

    test('turns a loud bass note down without distorting it', async () => {
        const { left, player } = await renderHit(
            createLoudScene(createSine({ frequency: 40 }), 18),
            0.6,
        );
        const steady = sliceSeconds(left, 0.1, 0.6);
        expect(measureToneDb(steady, 120) - measureToneDb(steady, 40)).toBeLessThan(-80);
        expect(player.readStatus('limiterReductionDb')).toBeCloseTo(12.15, 1);
    });

    test('returns to exactly unity gain', async () => {
        const { left, player } = await renderHit(createLoudScene(IMPULSE, 24), 0.9, [
            [0, pressPad(1)],
        ]);
        expect(measureLargestDifference(sliceSeconds(left, 0.6, 0.9), LOW_SINE)).toBeLessThan(
            2 ** -23,
        );
        expect(player.readStatus('limiterReductionDb')).toBe(0);
    });

    test('delays the sound by 1 ms, together with the rest of the mixer', async () => {
        const player = await createScenePlayer(createLoudScene(IMPULSE, 0));
        player.apply(pressPad(0));
        expect(findOnsetFrames(player.render(480).left)).toEqual([48]);
    });
});
