import type { Pad } from '@/music/pad';
import { createStep, getStepsPerBar, STEP_LENGTHS } from '@/music/pattern';
import { updatePattern } from '@/music/sceneEdits';
import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { findOnsetFrames, measureFrequency } from '../support/analysis';
import { PLAY, renderTimeline, STOP, type TimedActions } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestPatterns, createTestSample, createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    CONSTANT,
    CONSTANT_LOOP,
    countConstantVoices,
    createClicks,
    createClickTrack,
    createLoopSample,
    FADE,
    findClickFrames,
    listMultiples,
    measureVelocity,
    MILLISECOND,
    SECOND,
    selectVariation,
    STEP,
} from './fixtures';

async function playTrack(pad: Partial<Pad>, frameCount: number, ...timeline: TimedActions[]) {
    return renderTimeline(createTestScene([pad]), frameCount, [[0, PLAY], ...timeline]);
}

describe('the grid', () => {
    test('each step lands on its exact frame for any tempo, swing, grid, length and block size', async () => {
        const settingsArbitrary = fc.record({
            bpm: fc.integer({ min: 400, max: 2400 }).map((tenths) => tenths / 10),
            swing: fc.nat(50),
            stepLength: fc.constantFrom(...STEP_LENGTHS),
            triplet: fc.boolean(),
            isOnByIndex: fc.array(fc.boolean(), { minLength: 1, maxLength: 64, size: 'max' }),
            blockSize: fc.integer({ min: 32, max: 4096 }),
        });
        const property = fc.asyncProperty(
            settingsArbitrary,
            async ({ bpm, swing, isOnByIndex, blockSize, ...grid }) => {
                const getFrame = (stepNumber: number) => {
                    const sixteenths = (stepNumber * 16) / getStepsPerBar(grid);
                    const swingWeight = grid.triplet ? 0 : 1 - Math.abs((sixteenths % 2) - 1);
                    const exactFrame =
                        ((sixteenths + (swingWeight * swing) / 100) * 15 * SECOND) / bpm;
                    return Math.round(exactFrame + 1e-7);
                };
                const { length } = isOnByIndex;
                const stepCount = length + 4;
                const onStepNumbers = listMultiples(1, stepCount).filter(
                    (number) => isOnByIndex[number % length],
                );
                const steps = onStepNumbers.filter((number) => number < length);
                const scene = createTestScene([createClickTrack({ ...grid, length, steps })], {
                    bpm,
                    swing,
                });
                const { left } = await renderTimeline(scene, getFrame(stepCount), [[0, PLAY]], {
                    blockSize,
                });
                expect(findClickFrames(left)).toEqual(onStepNumbers.map(getFrame));
            },
        );
        await fc.assert(property, { seed: 4, numRuns: 30 });
    });

    test('swing 50 at 120 BPM puts sixteenths at 0, 187.5, 250 and 437.5 ms', async () => {
        const scene = createTestScene([createClickTrack({ steps: [0, 1, 2, 3] })], { swing: 50 });
        const { left } = await renderTimeline(scene, BAR, [[0, PLAY]]);
        expect(findClickFrames(left).map((frame) => frame / MILLISECOND)).toEqual([
            0, 187.5, 250, 437.5,
        ]);
    });

    test('a change of swing neither repeats nor drops a step', async () => {
        const { left } = await playTrack(
            createClickTrack({ steps: [1, 3] }),
            BAR,
            [STEP + 10, { type: 'setSwing', percent: 50 }],
            [3 * STEP + 10, { type: 'setSwing', percent: 0 }],
        );
        expect(findClickFrames(left)).toEqual([STEP, 3 * STEP + 10]);
    });

    test('tracks of different lengths run together', async () => {
        const scene = createTestScene([
            { ...createClickTrack({ length: 3, steps: [0] }), pan: -1 },
            { ...createClickTrack({ length: 5, stepLength: '1/8', steps: [0] }), pan: 1 },
        ]);
        const { left, right } = await renderTimeline(scene, 30 * STEP, [[0, PLAY]]);
        expect(findClickFrames(left)).toEqual(listMultiples(3 * STEP, 10));
        expect(findClickFrames(right)).toEqual(listMultiples(10 * STEP, 3));
    });

    test('a pattern that is shortened and lengthened again stays on the bar and keeps its steps', async () => {
        const { left } = await playTrack(
            createClickTrack({ steps: [12] }),
            2 * BAR,
            [BEAT, (scene) => updatePattern(scene, 0, 0, { length: 7 })],
            [BAR + BEAT, (scene) => updatePattern(scene, 0, 0, { length: 16 })],
        );
        expect(findClickFrames(left)).toEqual([BAR + 12 * STEP]);
    });

    test('a new step length applies from the next step of its grid', async () => {
        const { left } = await playTrack(createClickTrack({ length: 1, steps: [0] }), BAR, [
            STEP + 10,
            (scene) => updatePattern(scene, 0, 0, { stepLength: '1/4' }),
        ]);
        expect(findClickFrames(left)).toEqual([0, STEP, BEAT, 2 * BEAT, 3 * BEAT]);
    });

    test('the status shows the step under the playhead, and a sequenced pad as stopped', async () => {
        const { player } = await playTrack(
            { sample: CONSTANT, patterns: createTestPatterns({ steps: [0] }) },
            BAR + 5 * STEP,
        );
        expect(player.readStatus('padStepIndex')).toBe(5);
        expect(player.readPadState(0)).toBe('stopped');
    });
});

describe('notes', () => {
    test.each([
        [80, false, 80],
        [80, true, 100],
        [110, true, 127],
        [2, true, 3],
    ])('velocity %i with accent %s plays at %i', async (velocity, accent, expected) => {
        const { left } = await playTrack(
            createClickTrack({ steps: [createStep(0, { velocity, accent })] }),
            STEP,
        );
        expect(measureVelocity(left[0])).toBe(expected);
    });

    test.each([
        [true, 880],
        [false, 440],
    ])('with keyboard mode %s, note 72 plays at %i Hz', async (keyboardMode, expected) => {
        const patterns = createTestPatterns({ steps: [createStep(0, { note: 72 })] });
        const { left } = await playTrack(
            { sample: createTestSample(createSine()), patterns, keyboardMode },
            STEP,
        );
        expect(measureFrequency(left.subarray(FADE))).toBeCloseTo(expected, 1);
    });

    test.each<[string, number, Partial<Pad>]>([
        ['a One Shot', 2, {}],
        ['a keyboard-mode', 1, { keyboardMode: true }],
        ['a Direct', 1, { playMode: 'direct' }],
        ['a loop-sample', 1, { sample: CONSTANT_LOOP }],
    ])('two steps of %s pad leave %i sounding', async (_, expected, changes) => {
        const patterns = createTestPatterns({
            steps: [0, 1].map((index) => createStep(index, { velocity: 127 })),
        });
        const { left } = await playTrack({ sample: CONSTANT, patterns, ...changes }, BEAT);
        expect(countConstantVoices(left[2 * STEP])).toBe(expected);
    });

    test.each([
        [120, 0],
        [73, 50],
        [174.5, 33],
    ])('slices replay their loop within 1 ms at %d BPM and swing %i', async (bpm, swing) => {
        const onsetFrames = [0, 4100, 7300, 17_900, 33_333, 61_000, 91_000];
        const slices = onsetFrames.map((startFrame, id) => ({
            id,
            startFrame,
            endFrame: onsetFrames[id + 1] ?? BAR,
        }));
        const steps = slices.map(({ id, startFrame }) => {
            const position = startFrame / (STEP / 2);
            return createStep(Math.round(position), {
                sliceId: id,
                nudge: position - Math.round(position),
            });
        });
        const sample = createLoopSample(createClicks(2, onsetFrames), 1, { slices });
        const patterns = createTestPatterns({ stepLength: '1/32', length: 32, steps });
        const scene = createTestScene([{ sample, patterns }], { bpm, swing });
        const { left } = await renderTimeline(scene, Math.floor((BAR * 120) / bpm), [[0, PLAY]]);

        const errors = findOnsetFrames(left).map((frame, index) =>
            Math.abs(frame - (onsetFrames[index] * 120) / bpm),
        );
        expect(errors).toHaveLength(onsetFrames.length);
        expect(Math.max(...errors)).toBeLessThan(MILLISECOND);
    });
});

describe('variations', () => {
    const pad = createClickTrack({ length: 6, steps: [4] }, { steps: [1] });

    test('a variation waits for the end of the pattern', async () => {
        const { left } = await playTrack(pad, BAR, [STEP, selectVariation(0, 1)]);
        expect(findClickFrames(left)).toEqual([4 * STEP, 7 * STEP]);
    });

    test('selecting the playing variation cancels the switch', async () => {
        const { left } = await playTrack(
            pad,
            BAR,
            [STEP, selectVariation(0, 1)],
            [5 * STEP, selectVariation(0, 0)],
        );
        expect(findClickFrames(left)).toEqual([4 * STEP, 10 * STEP]);
    });

    test('a queued variation takes over at Stop', async () => {
        const { player } = await playTrack(pad, 2 * STEP, [STEP, selectVariation(0, 1)]);
        expect(player.readStatus('padVariationIndex')).toBe(0);
        player.apply(STOP);
        expect(player.readStatus('padVariationIndex')).toBe(1);
    });

    test.each([
        [STEP, 50],
        [3.9 * STEP, 100],
    ])('an early step 1 plays once at a switch requested on frame %i', async (frame, velocity) => {
        const variations = [100, 50].map((level) => ({
            length: 4,
            steps: [createStep(0, { nudge: -0.25, velocity: level })],
        }));
        const { left } = await playTrack(createClickTrack(...variations), 2 * BEAT, [
            frame,
            selectVariation(0, 1),
        ]);
        expect(findClickFrames(left)).toEqual([0, 3.75 * STEP, 7.75 * STEP]);
        expect([left[3.75 * STEP], left[7.75 * STEP]].map(measureVelocity)).toEqual([velocity, 50]);
    });
});
