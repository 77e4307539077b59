import { INITIAL_EFFECTS } from '@/music/effects/effects';
import type { Pad } from '@/music/pad';
import type { Effect } from '@/music/scene';
import { expect, test } from '@jest/globals';
import { findOnsetFrames, measureLargestDifference, measurePeak } from '../support/analysis';
import { pressPad } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestSample, createTestScene } from '../support/testScenes';
import {
    createNoise,
    createSendScene,
    createSlots,
    IMPULSE,
    IMPULSE_AMPLITUDE,
    measureLevelDb,
    renderHit,
    sliceSeconds,
} from './effectFixtures';

const OPEN_FILTER: Effect = { type: 'filter', x: 0.5, y: 0 };
const CLOSED_FILTER: Effect = { type: 'filter', x: 0, y: 0 };
const MILD_DISTORTION: Effect = { type: 'distortion', x: 0, y: 1 };
/** One echo after 12,000 frames. */
const SINGLE_ECHO: Effect = { type: 'delay', x: 0.5, y: 0 };
const HIGH_SINE = createSine({ frequency: 4000 });

async function renderSends(signal: Float32Array, pad: Partial<Pad>, ...chains: Effect[][]) {
    const scene = createTestScene([{ sample: createTestSample(signal), ...pad }], {
        effectSlots: createSlots(...chains),
    });
    return (await renderHit(scene, 0.4)).left;
}

test('a send to an empty slot changes nothing', async () => {
    const output = await renderSends(HIGH_SINE, { sends: [1, 1, 1, 1] });
    expect(measureLargestDifference(output, HIGH_SINE)).toBeLessThan(1e-6);
});

test('a delay adds to the whole dry sound, in proportion to the post-fader send', async () => {
    const full = await renderSends(IMPULSE, { sends: [1, 0, 0, 0] }, [SINGLE_ECHO]);
    const reduced = await renderSends(IMPULSE, { sends: [0.5, 0, 0, 0], volume: 0.5 }, [
        SINGLE_ECHO,
    ]);
    expect([full[0], reduced[0]]).toEqual([IMPULSE_AMPLITUDE, IMPULSE_AMPLITUDE / 2]);
    expect(reduced[12_000] / full[12_000]).toBeCloseTo(0.25, 5);
});

test('a muted pad sends nothing', async () => {
    expect(
        measurePeak(await renderSends(IMPULSE, { sends: [1, 0, 0, 0], mute: true }, [SINGLE_ECHO])),
    ).toBe(0);
});

test.each([0.25, 1])('a filter at send %f replaces that share of the dry sound', async (level) => {
    const output = await renderSends(HIGH_SINE, { sends: [level, 0, 0, 0] }, [CLOSED_FILTER]);
    expect(measurePeak(sliceSeconds(output, 0.2, 0.4))).toBeCloseTo(0.5 * (1 - level), 3);
});

test('replacing sends are scaled to a total of 1', async () => {
    const output = await renderSends(
        HIGH_SINE,
        { sends: [1, 1, 0, 0] },
        [OPEN_FILTER],
        [CLOSED_FILTER],
    );
    expect(measurePeak(sliceSeconds(output, 0.2, 0.4))).toBeCloseTo(0.25, 3);
});

// An uncompensated latency of 8 or 16 frames would cancel 3000 or 1500 Hz.
test.each([
    { frequency: 3000, chain: [MILD_DISTORTION] },
    { frequency: 3000, chain: [OPEN_FILTER, MILD_DISTORTION] },
    { frequency: 1500, chain: [MILD_DISTORTION, MILD_DISTORTION] },
])('a half send stays in phase with the dry sound (case %#)', async ({ frequency, chain }) => {
    const sine = createSine({ frequency, amplitude: 0.05 });
    const output = await renderSends(sine, { sends: [0.5, 0, 0, 0] }, chain);
    expect(measureLargestDifference(output, sine) / 0.05).toBeLessThan(0.12);
});

test('a chained delay passes the leading effect on, and echoes it', async () => {
    const output = await renderSends(IMPULSE, { sends: [1, 0, 0, 0] }, [OPEN_FILTER, SINGLE_ECHO]);
    expect(findOnsetFrames(output)).toEqual([0, 12_000]);
});

test('a chained filter acts on the echoes and leaves the dry sound', async () => {
    const output = await renderSends(IMPULSE, { sends: [1, 0, 0, 0] }, [
        SINGLE_ECHO,
        CLOSED_FILTER,
    ]);
    expect(findOnsetFrames(output)).toEqual([0]);
});

test('cutting the tails silences them, and the next hit rings again', async () => {
    const scene = createSendScene(createNoise(0.05), INITIAL_EFFECTS.reverb, INITIAL_EFFECTS.delay);
    const { left } = await renderHit(scene, 1.3, [
        [14_400, { type: 'cutEffectTails' }],
        [48_000, pressPad(0)],
    ]);
    expect(measurePeak(sliceSeconds(left, 0.32, 0.99))).toBeLessThan(1e-6);
    expect(measureLevelDb(sliceSeconds(left, 1.1, 1.3))).toBeCloseTo(
        measureLevelDb(sliceSeconds(left, 0.1, 0.3)),
        0,
    );
});
