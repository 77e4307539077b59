import { applyChanges } from '@/music/sceneEdits';
import { expect, test } from '@jest/globals';
import { findOnsetFrames, measureLargestJump, measurePeak } from '../support/analysis';
import type { TimedActions } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import {
    convertToFrames,
    createSendScene,
    IMPULSE,
    LEADING,
    measureLevelDb,
    renderEffect,
    renderHit,
    sliceSeconds,
} from './effectFixtures';

/** 0.25 s at the test scene's 120 BPM. */
const EIGHTH_NOTE_DELAY = { type: 'setDelay', ...LEADING, beats: 0.5, feedback: 0.5 } as const;

/** The level of the third echo against the first, which is on the same side. */
async function measureTwoRepeatsDb(frequency: number): Promise<number> {
    const { left } = await renderEffect(
        createSine({ frequency, seconds: 0.1 }),
        1,
        EIGHTH_NOTE_DELAY,
    );
    return (
        measureLevelDb(sliceSeconds(left, 0.75, 1)) - measureLevelDb(sliceSeconds(left, 0.25, 0.5))
    );
}

test.each([
    { bpm: 120, beats: 0.5, spacing: 12_000 },
    { bpm: 128, beats: 0.75, spacing: 16_875 },
    { bpm: 240, beats: 0.125, spacing: 1500 },
    { bpm: 40, beats: 2, spacing: 144_000 },
])('$beats beats at $bpm BPM echo every $spacing frames', async ({ bpm, beats, spacing }) => {
    const scene = { ...createSendScene(IMPULSE), bpm };
    const { left } = await renderHit(scene, (2.5 * beats * 60) / bpm, [
        [0, { ...EIGHTH_NOTE_DELAY, beats }],
    ]);
    expect(findOnsetFrames(left)).toEqual([0, spacing, 2 * spacing]);
});

test('a feedback of 50% loses 6 dB a repeat in the midrange', async () => {
    expect(await measureTwoRepeatsDb(700)).toBeCloseTo(-12, 0);
});

test('repeats lose treble faster', async () => {
    expect(await measureTwoRepeatsDb(10_000)).toBeLessThan(-20);
});

test('echoes lean left, then right', async () => {
    const { left, right } = await renderEffect(IMPULSE, 0.6, EIGHTH_NOTE_DELAY);
    expect(left[12_000] / right[12_000]).toBeGreaterThan(2);
    expect(right[24_000] / left[24_000]).toBeGreaterThan(2);
});

test('a tempo sweep from 40 to 240 BPM makes no click', async () => {
    const sine = createSine({ frequency: 100, seconds: 3, amplitude: 0.2 });
    const sweep = Array.from({ length: 101 }, (_, index): TimedActions => [
        convertToFrames(1 + index / 60),
        (scene) => applyChanges(scene, { bpm: 40 + 2 * index }),
    ]);
    const { left } = await renderHit(createSendScene(sine), 3, [[0, EIGHTH_NOTE_DELAY], ...sweep]);
    const steadyJump = (measureLargestJump(sine) * measurePeak(left)) / measurePeak(sine);
    expect(measureLargestJump(left)).toBeLessThan(1.1 * steadyJump);
});
