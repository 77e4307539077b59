import { PAD_INDEXES } from '@/music/padMask';
import { describe, expect, test } from '@jest/globals';
import { measurePeak } from '../support/analysis';
import { pressPad, renderTimeline, tapPad, type TimedActions } from '../support/scenePlayer';
import { createTestPatterns, createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    CLICK,
    CLICK_LOOP,
    CONSTANT,
    CONSTANT_LOOP,
    countConstantVoices,
    createLoopPad,
    FADE,
    findClickFrames,
    listMultiples,
    pressKey,
    STEP,
} from './fixtures';

/** Each of the pads, in turn, 8 times over, 100 frames apart. */
function listEightHitsEach(padIndexes: number[]): TimedActions[] {
    return listMultiples(100, 8 * padIndexes.length).map((frame, index) => [
        frame,
        pressPad(padIndexes[index % padIndexes.length]),
    ]);
}

describe('polyphony', () => {
    const mutedPads = PAD_INDEXES.map(() => ({ sample: CONSTANT, mute: true }));

    test('a ninth voice on a pad replaces its oldest', async () => {
        const { left } = await renderTimeline(createTestScene([{ sample: CONSTANT }]), BEAT, [
            [0, pressPad(0, 10)],
            ...listEightHitsEach([0]),
        ]);
        expect(countConstantVoices(left[STEP])).toBe(8);
    });

    test('64 voices play at most', async () => {
        const scene = createTestScene(PAD_INDEXES.map(() => ({ sample: CONSTANT })));
        const { left } = await renderTimeline(scene, BEAT, listEightHitsEach(PAD_INDEXES));
        expect(countConstantVoices(left[BEAT - 1])).toBe(64);
    });

    test('64 voices still play when hits come faster than stolen voices fade', async () => {
        // The low volume keeps the burst of fading voices under the limiter.
        const scene = createTestScene(PAD_INDEXES.map(() => ({ sample: CONSTANT, volume: 1 / 8 })));
        const pressAll = PAD_INDEXES.map((padIndex) => pressPad(padIndex));
        const { left } = await renderTimeline(
            scene,
            STEP,
            listMultiples(1, 40).map((frame) => [frame, ...pressAll]),
        );
        expect(countConstantVoices(8 * left[STEP - 1])).toBe(64);
    });

    test('a loop, a held pad and a held key are never stolen', async () => {
        const scene = createTestScene([
            createLoopPad(CONSTANT_LOOP),
            { sample: CONSTANT, playMode: 'direct' },
            { sample: CONSTANT },
            ...mutedPads.slice(3),
        ]);
        const { left } = await renderTimeline(scene, BEAT, [
            [0, pressPad(0), pressPad(1), pressKey(2)],
            ...listEightHitsEach(PAD_INDEXES.slice(3)),
        ]);
        expect(countConstantVoices(left[BEAT - 1])).toBe(3);
    });
});

describe('choke groups', () => {
    const audiblePad = { sample: CONSTANT, chokeGroup: 1 };
    const silentPad = { sample: CLICK, chokeGroup: 1, volume: 0 };

    test('a sound fades its group out in 5 ms', async () => {
        const { left } = await renderTimeline(createTestScene([silentPad, audiblePad]), BEAT, [
            [0, pressPad(1)],
            [STEP, pressPad(0)],
        ]);
        expect(countConstantVoices(left[STEP + FADE / 2])).toBeCloseTo(0.5, 1);
        expect(measurePeak(left.subarray(STEP + FADE))).toBe(0);
    });

    test('a sound chokes its own pad but not another group', async () => {
        const scene = createTestScene([audiblePad, { ...audiblePad, chokeGroup: 2 }]);
        const { left } = await renderTimeline(scene, BEAT, [
            [0, pressPad(0), pressPad(1)],
            [STEP, pressPad(0)],
        ]);
        expect(countConstantVoices(left[2 * STEP])).toBe(2);
    });

    test.each([
        [0, 1],
        [1, 0],
    ])('the highest pad wins a tie of pads %i and %i, with no blip', async (first, second) => {
        const scene = createTestScene([
            { ...audiblePad, pan: -1 },
            { ...audiblePad, pan: 1 },
        ]);
        const { left, right } = await renderTimeline(scene, BEAT, [
            [0, pressPad(first), pressPad(second)],
        ]);
        expect(measurePeak(left)).toBeCloseTo(0, 6);
        expect(countConstantVoices(right[STEP])).toBe(1);
    });

    test('a choked audio loop stops', async () => {
        const scene = createTestScene([silentPad, createLoopPad(CLICK_LOOP, { chokeGroup: 1 })]);
        const { left, player } = await renderTimeline(scene, 2 * BAR, [
            [0, ...tapPad(1)],
            [BEAT, pressPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([0]);
        expect(player.readPadState(1)).toBe('stopped');
    });

    test.each([
        [0, 1],
        [1, 0],
    ])('loop %i hands over to loop %i without its next downbeat', async (first, second) => {
        const pads = [0, 1].map((padIndex) =>
            createLoopPad(CLICK_LOOP, { chokeGroup: 1, pan: padIndex === first ? -1 : 1 }),
        );
        const { left, right } = await renderTimeline(createTestScene(pads), 3 * BAR, [
            [0, ...tapPad(first)],
            [BEAT, ...tapPad(second)],
        ]);
        expect(findClickFrames(left)).toEqual([0]);
        expect(findClickFrames(right)).toEqual([BAR, 2 * BAR]);
    });

    test('a choked pattern runs on', async () => {
        const patterns = createTestPatterns({ steps: [0, 8] });
        const scene = createTestScene([
            silentPad,
            createLoopPad(CLICK, { chokeGroup: 1, patterns }),
        ]);
        const { left } = await renderTimeline(scene, BAR, [
            [0, ...tapPad(1)],
            [10, pressPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([0, 2 * BEAT]);
    });
});
