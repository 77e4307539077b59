import { updatePad } from '@/music/sceneEdits';
import type { StartMode } from '@engine/protocol/enums';
import { describe, expect, test } from '@jest/globals';
import { measurePeak } from '../support/analysis';
import {
    createScenePlayer,
    PLAY,
    pressPad,
    releasePad,
    renderTimeline,
    STOP,
    tapPad,
    type TimedActions,
} from '../support/scenePlayer';
import { createTestPatterns, createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    cancelPress,
    CLICK,
    CLICK_LOOP,
    CONSTANT_LEVEL,
    CONSTANT_LOOP,
    createLoopPad,
    FADE,
    findClickFrames,
    MILLISECOND,
    RAMP_LOOP,
    STEP,
} from './fixtures';

const CLICK_PAD = createLoopPad(CLICK_LOOP);
const CONSTANT_PAD = createLoopPad(CONSTANT_LOOP);
const SILENT_PAD = createLoopPad(CLICK_LOOP, { volume: 0 });

describe('starting', () => {
    test('a tap on a stopped clock starts bar 1 at once', async () => {
        const { left } = await renderTimeline(createTestScene([CLICK_PAD]), 2 * BAR, [
            [1000, ...tapPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([1000, 1000 + BAR]);
    });

    test.each<[StartMode, number]>([
        ['nextBeat', 2 * BEAT],
        ['nextBar', BAR],
    ])('%s, tapped 1.5 beats into a bar, starts on frame %i', async (startMode, expected) => {
        const scene = createTestScene([{ ...CLICK_PAD, startMode }]);
        const { left } = await renderTimeline(scene, BAR + BEAT, [
            [0, PLAY],
            [1.5 * BEAT, ...tapPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([expected]);
    });

    test('Next Bar starts on the nearest frame when a bar is not a whole number of frames', async () => {
        const scene = createTestScene([createLoopPad(CLICK)], { bpm: 127 });
        const { left } = await renderTimeline(scene, 2 * BAR, [
            [0, PLAY],
            [BAR, ...tapPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([Math.round((2 * BAR * 120) / 127)]);
    });

    test('Instant joins at the current position in the bar', async () => {
        const scene = createTestScene([createLoopPad(RAMP_LOOP, { startMode: 'instant' })]);
        const { left } = await renderTimeline(scene, 2 * BAR, [
            [0, PLAY],
            [BAR + BEAT, ...tapPad(0)],
        ]);
        expect(measurePeak(left.subarray(0, BAR + BEAT))).toBe(0);
        expect(left[BAR + 2 * BEAT]).toBeCloseTo(0.25, 6);
    });

    test.each([
        [49, 0.125],
        [51, 0],
    ])('a touch %i ms after the first gives %d on beat 2', async (delayMs, expected) => {
        const scene = createTestScene([SILENT_PAD, createLoopPad(RAMP_LOOP)]);
        const { left } = await renderTimeline(scene, BAR, [
            [0, pressPad(0)],
            [delayMs * MILLISECOND, pressPad(1)],
        ]);
        expect(left[BEAT]).toBeCloseTo(expected, 6);
    });

    test('a pattern that joins within 50 ms plays step 1 late and the rest in phase', async () => {
        const patterns = createTestPatterns({ steps: [0, 4] });
        const scene = createTestScene([SILENT_PAD, createLoopPad(CLICK, { patterns })]);
        const { left } = await renderTimeline(scene, BAR, [
            [0, pressPad(0)],
            [1000, pressPad(1)],
        ]);
        expect(findClickFrames(left)).toEqual([1000, BEAT]);
    });

    test('a second tap cancels a queued start', async () => {
        const { left } = await renderTimeline(createTestScene([CONSTANT_PAD]), 2 * BAR, [
            [0, PLAY],
            [BEAT, ...tapPad(0)],
            [2 * BEAT, ...tapPad(0)],
        ]);
        expect(measurePeak(left)).toBe(0);
    });

    test('a hit in Loop mode repeats on bar lines', async () => {
        const { left } = await renderTimeline(createTestScene([createLoopPad(CLICK)]), 3 * BAR, [
            [0, ...tapPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([0, BAR, 2 * BAR]);
    });

    test('joinLoopPad starts at once, in phase with its origin', async () => {
        const { left } = await renderTimeline(createTestScene([createLoopPad(RAMP_LOOP)]), BAR, [
            [0, PLAY],
            [2 * BEAT, { type: 'joinLoopPad', padIndex: 0, originBeats: 1 }],
        ]);
        expect(left[3 * BEAT]).toBeCloseTo(0.25, 6);
    });
});

describe('stopping', () => {
    test('the stop is requested on release and lands on the next bar', async () => {
        const { left } = await renderTimeline(createTestScene([CONSTANT_PAD]), 3 * BAR, [
            [0, ...tapPad(0)],
            [BAR - 100, pressPad(0)],
            [BAR + 100, releasePad(0)],
        ]);
        expect(left[2 * BAR - 1]).toBe(CONSTANT_LEVEL);
        expect(measurePeak(left.subarray(2 * BAR + FADE))).toBe(0);
    });

    test('a tap cancels a queued stop', async () => {
        const { left } = await renderTimeline(createTestScene([CLICK_PAD]), 2 * BAR, [
            [0, ...tapPad(0)],
            [BEAT, ...tapPad(0)],
            [2 * BEAT, ...tapPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([0, BAR]);
    });

    test('the status goes through queued, playing, stopping and stopped', async () => {
        const player = await createScenePlayer(createTestScene([CLICK_PAD]));
        player.apply(PLAY);
        player.render(BEAT);
        const states = [0, 1].flatMap(() => {
            player.apply(...tapPad(0));
            const stateAfterTap = player.readPadState(0);
            player.render(BAR);
            return [stateAfterTap, player.readPadState(0)];
        });
        expect(states).toEqual(['queued', 'playing', 'stopping', 'stopped']);
    });

    test.each([{ playMode: 'oneShot' as const }, { sample: null }])(
        'the edit %j stops the loop',
        async (changes) => {
            const { left } = await renderTimeline(createTestScene([CONSTANT_PAD]), 2 * BAR, [
                [0, ...tapPad(0)],
                [BEAT, (scene) => updatePad(scene, 0, changes)],
            ]);
            expect(measurePeak(left.subarray(BEAT + FADE))).toBe(0);
        },
    );
});

describe('patterns', () => {
    test('a pattern runs from its first step, only while its pad is on', async () => {
        const patterns = createTestPatterns({ length: 10, steps: [1] });
        const { left } = await renderTimeline(
            createTestScene([createLoopPad(CLICK, { patterns })]),
            3 * BAR,
            [
                [0, PLAY],
                [BEAT, ...tapPad(0)],
                [BAR + BEAT, ...tapPad(0)],
            ],
        );
        expect(findClickFrames(left)).toEqual([BAR + STEP, BAR + 11 * STEP]);
    });

    test('a step in any variation replaces the audio loop', async () => {
        const patterns = createTestPatterns({ steps: [] }, { steps: [0] });
        const { left } = await renderTimeline(createTestScene([CONSTANT_PAD]), 2 * BAR, [
            [0, ...tapPad(0)],
            [BEAT, (scene) => updatePad(scene, 0, { patterns })],
        ]);
        expect(measurePeak(left.subarray(BEAT + FADE))).toBe(0);
    });
});

describe('the transport', () => {
    test('Play restarts, from the top, the pads that were on at Stop but not the queued ones', async () => {
        const { left } = await renderTimeline(
            createTestScene([createLoopPad(RAMP_LOOP), CONSTANT_PAD]),
            3 * BAR,
            [
                [0, ...tapPad(0)],
                [BEAT, ...tapPad(1)],
                [2 * BEAT, STOP, STOP],
                [3 * BEAT, PLAY],
            ],
        );
        expect(left[2 * BAR]).toBeCloseTo(0.125, 6);
    });

    test('a tap on a stopped clock starts no other pad', async () => {
        const scene = createTestScene([SILENT_PAD, CONSTANT_PAD], { activePadIndexes: [1] });
        const { left } = await renderTimeline(scene, 2 * BAR, [[0, ...tapPad(0)]]);
        expect(measurePeak(left)).toBe(0);
    });

    test('Stop during a count-in keeps the pads that Play starts', async () => {
        const scene = createTestScene([CLICK_PAD], { activePadIndexes: [0] });
        const { player } = await renderTimeline(scene, BAR, [
            [0, { type: 'play', hasCountIn: true }],
            [BEAT, STOP],
        ]);
        expect(player.readStatus('activePadMask')).toBe(0b1);
    });
});

describe('a long press', () => {
    test('that started the clock stops it and keeps the pads that Play starts', async () => {
        const scene = createTestScene([CONSTANT_PAD, CLICK_PAD], { activePadIndexes: [1] });
        const { player } = await renderTimeline(scene, BAR, [
            [0, pressPad(0)],
            [BEAT, cancelPress(0)],
        ]);
        expect(player.readStatus('isPlaying')).toBe(0);
        expect(player.readStatus('activePadMask')).toBe(0b10);
    });

    test.each([
        ['stopped', [], 'stopped'],
        ['playing', [BEAT], 'playing'],
        ['queued', [BAR + BEAT], 'playing'],
        ['stopping', [BEAT, BAR + BEAT], 'stopped'],
    ])('across a bar line leaves a %s pad on its course', async (_, tapFrames, expected) => {
        const { player } = await renderTimeline(createTestScene([CLICK_PAD]), 2 * BAR + BEAT, [
            [0, PLAY],
            ...tapFrames.map((frame): TimedActions => [frame, ...tapPad(0)]),
            [2 * BAR - STEP, pressPad(0)],
            [2 * BAR + STEP, cancelPress(0)],
        ]);
        expect(player.readPadState(0)).toBe(expected);
    });

    test('brings back, in phase, the loop that it choked', async () => {
        const scene = createTestScene([
            createLoopPad(RAMP_LOOP, { chokeGroup: 1 }),
            { ...SILENT_PAD, chokeGroup: 1, startMode: 'instant' },
        ]);
        const { left } = await renderTimeline(scene, BAR, [
            [0, ...tapPad(0)],
            [BEAT, pressPad(1)],
            [2 * BEAT, cancelPress(1)],
        ]);
        expect(left[1.5 * BEAT]).toBe(0);
        expect(left[3 * BEAT]).toBeCloseTo(0.375, 6);
    });
});
