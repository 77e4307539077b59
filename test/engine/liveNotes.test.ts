import type { Command } from '@engine/protocol/commands';
import type { PlayMode, StartMode } from '@engine/protocol/enums';
import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { measureFrequency, measurePeak } from '../support/analysis';
import {
    createScenePlayer,
    PLAY,
    pressPad,
    releasePad,
    renderTimeline,
    STOP,
    tapPad,
} from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestSample, createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    cancelPress,
    CLICK,
    CLICK_LOOP,
    CONSTANT,
    CONSTANT_LEVEL,
    countConstantVoices,
    createLoopPad,
    FADE,
    findClickFrames,
    listPlayedNotes,
    measureVelocity,
    pressKey,
    RAMP_LOOP,
    SECOND,
    STEP,
} from './fixtures';

const RELEASE_ALL: Command = { type: 'releaseHeldNotes' };

describe('One Shot and Direct pads', () => {
    test('a One Shot plays to its end after the finger lifts', async () => {
        const { left, player } = await renderTimeline(
            createTestScene([{ sample: CONSTANT }]),
            5 * SECOND,
            [[0, ...tapPad(0)]],
        );
        expect(left[4 * SECOND - 1]).toBe(CONSTANT_LEVEL);
        expect(player.readPadState(0)).toBe('stopped');
    });

    test('a hit on a stopped clock sounds at once, at its velocity, and starts no clock', async () => {
        const scene = createTestScene([{ sample: CLICK, startMode: 'nextBar' }]);
        const { left, player } = await renderTimeline(scene, BEAT, [[5000, pressPad(0, 64)]]);
        expect(measureVelocity(left[5000])).toBe(64);
        expect(player.readStatus('isPlaying')).toBe(0);
    });

    test.each<[StartMode, number]>([
        ['instant', 1.5 * BEAT],
        ['nextBeat', 2 * BEAT],
        ['nextBar', BAR],
    ])('a One Shot set to %s sounds on frame %i', async (startMode, expected) => {
        const scene = createTestScene([{ sample: CLICK, startMode }]);
        const { left } = await renderTimeline(scene, 3 * BAR, [
            [0, PLAY],
            [1.5 * BEAT, ...tapPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([expected]);
    });

    test.each<[PlayMode, Command]>([
        ['oneShot', pressPad(0)],
        ['oneShot', STOP],
        ['direct', releasePad(0)],
    ])('a queued %s pad is cancelled by %j', async (playMode, command) => {
        const scene = createTestScene([{ sample: CONSTANT, playMode, startMode: 'nextBar' }]);
        const { left } = await renderTimeline(scene, 2 * BAR, [
            [0, PLAY],
            [BEAT, pressPad(0)],
            [2 * BEAT, command],
        ]);
        expect(measurePeak(left)).toBe(0);
    });

    test.each([releasePad(0), cancelPress(0), RELEASE_ALL, STOP])(
        'a Direct pad sounds until %j',
        async (command) => {
            const scene = createTestScene([{ sample: CONSTANT, playMode: 'direct' }]);
            const { left } = await renderTimeline(scene, BAR, [
                [0, pressPad(0)],
                [BEAT, command],
            ]);
            expect(left[BEAT - 1]).toBe(CONSTANT_LEVEL);
            expect(measurePeak(left.subarray(BEAT + FADE))).toBe(0);
        },
    );
});

describe('keys', () => {
    const scene = createTestScene([{ sample: createTestSample(createSine({ seconds: 4 })) }]);

    test.each([
        [48, 220],
        [60, 440],
        [67, 659.255],
    ])('note %i plays a 440 Hz sample at %d Hz', async (note, expected) => {
        const { left } = await renderTimeline(scene, BEAT, [[0, pressKey(0, note)]]);
        expect(measureFrequency(left.subarray(FADE))).toBeCloseTo(expected, 1);
    });

    test('lifting one key of a chord leaves the other', async () => {
        const { left } = await renderTimeline(scene, SECOND, [
            [0, pressKey(0, 60), pressKey(0, 72)],
            [STEP, { type: 'releaseKey', padIndex: 0, note: 60 }],
        ]);
        expect(measureFrequency(left.subarray(BEAT))).toBeCloseTo(880, 1);
    });
});

test('nothing still sounds after random ten-finger playing', async () => {
    const startModes = ['instant', 'nextBeat', 'nextBar', 'instant'] as const;
    const pads = startModes.map((startMode) => ({
        sample: CONSTANT,
        playMode: 'direct' as const,
        startMode,
    }));
    const noteRepeat = { stepLength: '1/8', triplet: false } as const;
    const player = await createScenePlayer(createTestScene(pads, { noteRepeat }));
    player.apply(PLAY);
    const moveArbitrary = fc.record({
        finger: fc.nat(9),
        padIndex: fc.nat(pads.length - 1),
        note: fc.option(fc.integer({ min: 58, max: 62 }), { freq: 2 }),
        waitFrames: fc.nat(3000),
    });
    const property = fc.property(fc.array(moveArbitrary, { minLength: 30 }), (moves) => {
        const releasesByFinger = new Map<number, Command>();
        for (const { finger, padIndex, note, waitFrames } of moves) {
            const release = releasesByFinger.get(finger);
            if (release) player.apply(release);
            player.apply(note === null ? pressPad(padIndex) : pressKey(padIndex, note));
            releasesByFinger.set(
                finger,
                note === null ? releasePad(padIndex) : { type: 'releaseKey', padIndex, note },
            );
            player.render(waitFrames);
        }
        player.apply(...releasesByFinger.values());
        expect(measurePeak(player.render(BAR).left.subarray(2 * FADE))).toBe(0);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
});

describe('note repeat', () => {
    const noteRepeat = { stepLength: '1/16', triplet: false } as const;

    test('retriggers a held pad on the swung grid, without a flam after an early hit', async () => {
        const scene = createTestScene([{ sample: CLICK }], { noteRepeat, swing: 50 });
        const { left } = await renderTimeline(scene, BAR, [
            [0, PLAY],
            [BEAT - 100, pressPad(0)],
            [BEAT + 3 * STEP, releasePad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([BEAT - 100, BEAT + 1.5 * STEP, BEAT + 2 * STEP]);
    });

    test('counts from the touch on a stopped clock', async () => {
        const scene = createTestScene([{ sample: CLICK }], { noteRepeat });
        const { left } = await renderTimeline(scene, BAR, [
            [100, pressPad(0)],
            [3 * STEP, releasePad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([100, 100 + STEP, 100 + 2 * STEP]);
    });

    test('reports a repeat between two steps as the second half of the first', async () => {
        const scene = createTestScene([{ sample: CLICK }], {
            noteRepeat: { stepLength: '1/32', triplet: false },
        });
        const { player } = await renderTimeline(scene, BEAT + STEP, [
            [0, PLAY],
            [BEAT, pressPad(0)],
        ]);
        expect(listPlayedNotes(player)).toMatchObject([
            { isRepeat: false, stepIndex: 4 },
            { isRepeat: true, stepIndex: 4, stepOffset: 0.5 },
            { isRepeat: true, stepIndex: 5, stepOffset: 0 },
        ]);
    });
});

describe('auditions and previews', () => {
    const startLoopPreview: Command = { type: 'startPreview', sampleSlot: 0, sourceBpm: 120 };

    test('an audition plays its frames once, and launches and reports nothing', async () => {
        const { left, player } = await renderTimeline(
            createTestScene([createLoopPad(RAMP_LOOP)]),
            BAR,
            [
                [
                    0,
                    {
                        type: 'auditionPad',
                        padIndex: 0,
                        note: 60,
                        startFrame: BEAT,
                        endFrame: 3 * BEAT,
                    },
                ],
            ],
        );
        expect(left[BEAT]).toBeCloseTo(0.25, 6);
        expect(measurePeak(left.subarray(2 * BEAT + FADE))).toBe(0);
        expect(player.events).toEqual([]);
    });

    test('a preview is heard past a muted pad, and replaces the one before it', async () => {
        const startPreview: Command = { type: 'startPreview', sampleSlot: 0, sourceBpm: 0 };
        const { left } = await renderTimeline(
            createTestScene([{ sample: CONSTANT, mute: true }]),
            BAR,
            [
                [0, startPreview],
                [BEAT, startPreview],
                [3 * BEAT, { type: 'stopPreview' }],
            ],
        );
        expect([left[STEP], left[2 * BEAT], left[BAR - 1]].map(countConstantVoices)).toEqual([
            1, 1, 0,
        ]);
    });

    test('a loop preview repeats from its start on a stopped clock', async () => {
        const { left } = await renderTimeline(createTestScene([{ sample: CLICK_LOOP }]), 2 * BAR, [
            [BEAT, startLoopPreview],
        ]);
        expect(findClickFrames(left)).toEqual([BEAT, BEAT + BAR]);
    });

    test('a loop preview joins a running clock in phase', async () => {
        const { left } = await renderTimeline(createTestScene([{ sample: CLICK_LOOP }]), 3 * BAR, [
            [0, PLAY],
            [BEAT, startLoopPreview],
        ]);
        expect(findClickFrames(left)).toEqual([BAR, 2 * BAR]);
    });
});
