import type { Sample } from '@/music/sample';
import { updatePad, updateSample } from '@/music/sceneEdits';
import { describe, expect, test } from '@jest/globals';
import { measureFrequency, measureLargestJump, measurePeak } from '../support/analysis';
import { type Action, PLAY, pressPad, renderTimeline, STOP, tapPad } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestSample, createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    CONSTANT_LEVEL,
    CONSTANT_LOOP,
    countConstantVoices,
    createLoopPad,
    createLoopSample,
    FADE,
    RAMP_LOOP,
    SECOND,
    setTempo,
} from './fixtures';

function editSample(changes: Partial<Sample>): Action {
    return (scene) => updateSample(scene, 0, changes);
}

describe('an edit of a sounding voice', () => {
    async function renderEdit(sample: Sample, ...actions: Action[]) {
        const scene = createTestScene([createLoopPad(sample)], { activePadIndexes: [0] });
        return renderTimeline(scene, 2 * BAR, [
            [0, PLAY],
            [BEAT, ...actions],
        ]);
    }

    test('multiplies gains', async () => {
        const { left } = await renderEdit(
            CONSTANT_LOOP,
            editSample({ gainDb: 20, normalizeGain: 3 }),
        );
        expect(countConstantVoices(left[2 * BEAT])).toBe(30);
    });

    test('adds pans', async () => {
        const { left, right } = await renderEdit(CONSTANT_LOOP, editSample({ pan: -1 }), (scene) =>
            updatePad(scene, 0, { pan: 1 }),
        );
        expect([left[2 * BEAT], right[2 * BEAT]].map(countConstantVoices)).toEqual([1, 1]);
    });

    test('tunes it', async () => {
        const { left } = await renderEdit(
            createLoopSample(createSine({ seconds: 2 }), 1),
            editSample({ tuneSemis: -12, tuneCents: 50 }),
        );
        expect(measureFrequency(left.subarray(2 * BEAT, BAR))).toBeCloseTo(220 * 2 ** (1 / 24), 1);
    });

    test('keeps a tuned loop restarting on its boundary', async () => {
        const { left } = await renderEdit(RAMP_LOOP, editSample({ tuneSemis: 12 }));
        expect(left[BAR + BEAT]).toBeCloseTo(0.25, 3);
        expect(left[BAR + 3 * BEAT]).toBe(0);
    });

    test('reverses it in phase', async () => {
        const { left } = await renderEdit(RAMP_LOOP, editSample({ reversed: true }));
        expect(left[3 * BEAT]).toBeCloseTo(0.125, 4);
    });

    test('makes half of a loop a loop of half the length, in phase', async () => {
        const { left } = await renderEdit(
            RAMP_LOOP,
            editSample({ startFrame: BAR / 2, bars: 0.5 }),
        );
        expect(left[1.5 * BEAT]).toBeCloseTo(0.4375, 6);
        expect(left[3.5 * BEAT]).toBeCloseTo(0.4375, 6);
    });

    test('applies a volume lane', async () => {
        const volume = [
            { step: 0, value: 1 },
            { step: 8, value: 0 },
        ];
        const { left } = await renderEdit(
            CONSTANT_LOOP,
            editSample({ envelopes: { volume, pan: [] } }),
        );
        expect(left[3 * BEAT] / CONSTANT_LEVEL).toBeCloseTo(0.5, 2);
    });

    test('keeps its position through a mute', async () => {
        const { left } = await renderTimeline(
            createTestScene([createLoopPad(RAMP_LOOP, { mute: true })]),
            BAR,
            [
                [0, ...tapPad(0)],
                [BEAT, (scene) => updatePad(scene, 0, { mute: false })],
            ],
        );
        expect(left[2 * BEAT]).toBeCloseTo(0.25, 6);
    });
});

describe('a low sine has no click', () => {
    const audio = createSine({ frequency: 100, seconds: 2, amplitude: 0.1 });
    const maxJump = 2 * measureLargestJump(audio);
    const peakFrame = BEAT + SECOND / 400;
    const sample = createLoopSample(audio, 1);

    test.each<[string, Action[]]>([
        ['Stop', [STOP]],
        ['its own stop', tapPad(0)],
        ['a choke', [pressPad(1)]],
        ['a tempo jump', [setTempo(170)]],
        ['Reverse', [editSample({ reversed: true })]],
        ['a moved handle', [editSample({ startFrame: 240 })]],
        ['another sample', [(scene) => updatePad(scene, 0, { sample: CONSTANT_LOOP })]],
        ['an unload', [{ type: 'unloadSample', sampleSlot: 0 }]],
    ])('at %s', async (_, actions) => {
        const scene = createTestScene([
            createLoopPad(sample, { startMode: 'instant', chokeGroup: 1 }),
            { sample: CONSTANT_LOOP, chokeGroup: 1, volume: 0 },
        ]);
        const { left } = await renderTimeline(scene, 2 * BEAT, [
            [0, ...tapPad(0)],
            [peakFrame, ...actions],
        ]);
        expect(left[peakFrame - 1]).toBeCloseTo(0.1, 3);
        expect(measureLargestJump(left)).toBeLessThan(maxJump);
    });

    test('when its voice is stolen', async () => {
        const quietHits = Array.from({ length: 8 }, () => pressPad(0, 1));
        const { left } = await renderTimeline(
            createTestScene([{ sample: createTestSample(audio) }]),
            2 * BEAT,
            [
                [0, pressPad(0)],
                [peakFrame, ...quietHits],
            ],
        );
        expect(measurePeak(left.subarray(peakFrame + FADE))).toBeLessThan(0.01);
        expect(measureLargestJump(left)).toBeLessThan(maxJump);
    });

    test('when its loop is cut at a peak', async () => {
        const cutSample = createLoopSample(audio.subarray(0, BAR - 360), 1);
        const { left } = await renderTimeline(
            createTestScene([createLoopPad(cutSample)]),
            2 * BAR,
            [[0, ...tapPad(0)]],
        );
        expect(left[BAR - 2]).toBeCloseTo(0.1, 2);
        expect(measureLargestJump(left)).toBeLessThan(maxJump);
    });
});
