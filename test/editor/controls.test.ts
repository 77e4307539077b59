import type { Sample } from '@/music/sample';
import { drawEnvelopeLine, setEnvelopePoint } from '@/music/samples/envelopeEdits';
import {
    cutToHandles,
    getPlayedFramesPerSecond,
    moveHandle,
    normalizeSample,
} from '@/music/samples/sampleEdits';
import { readPeak } from '@/services/audio/sampleAnalysis';
import type { Command } from '@engine/protocol/commands';
import { NONE } from '@engine/protocol/fields';
import { ROOT_NOTE } from '@engine/protocol/limits';
import { describe, expect, test } from '@jest/globals';
import {
    BAR,
    BEAT,
    CONSTANT,
    CONSTANT_LEVEL,
    CONSTANT_LOOP,
    createLoopPad,
    FADE,
    MILLISECOND,
    SECOND,
    STEP,
} from '../engine/fixtures';
import {
    convertToDecibels,
    measureFrequency,
    measureLargestJump,
    measurePeak,
} from '../support/analysis';
import { renderTimeline, tapPad, type TimedActions } from '../support/scenePlayer';
import { createSignal, createSine } from '../support/signals';
import { createTestSample, createTestScene } from '../support/testScenes';
import { createSampleEdit, runAnalysis } from './editorFixtures';

const SINE_AMPLITUDE = 0.05;
const SINE = createTestSample(createSine({ frequency: 100, amplitude: SINE_AMPLITUDE }));
/** Each value is half of its time in seconds. */
const RAMP = createTestSample(createSignal(1, (seconds) => seconds / 2));
const TRIMMED_RAMP = moveHandle(
    moveHandle(RAMP, 'startFrame', 0.2 * SECOND),
    'endFrame',
    0.6 * SECOND,
);

function renderPad(sample: Sample, frameCount = SECOND, ...timeline: TimedActions[]) {
    const pad = sample.kind === 'loop' ? createLoopPad(sample) : { sample };
    return renderTimeline(createTestScene([pad]), frameCount, [[0, ...tapPad(0)], ...timeline]);
}

function expectLevels(audio: Float32Array, frames: number[], expectedLevels: number[]) {
    const levels = frames.map((frame) => audio[frame] / CONSTANT_LEVEL);
    expect(levels).toEqual(expectedLevels.map((level) => expect.closeTo(level, 2)));
}

test.each([-24, 24])('Gain changes the level by %i dB', async (gainDb) => {
    const { left } = await renderPad({ ...SINE, gainDb });
    expect(convertToDecibels(measurePeak(left) / SINE_AMPLITUDE)).toBeCloseTo(gainDb, 2);
});

test('Pan at its end silences the other channel', async () => {
    const { left, right } = await renderPad({ ...SINE, pan: 1 });
    expect(measurePeak(left)).toBeCloseTo(0, 6);
    expect(measurePeak(right)).toBeGreaterThan(0.99 * SINE_AMPLITUDE);
});

test.each([
    [24, 0, 400],
    [-24, 0, 25],
    [0, -50, 97.15],
])(
    'Tune %i and Fine %i turn 100 Hz into %d Hz',
    async (tuneSemis, tuneCents, expectedFrequency) => {
        const { left } = await renderPad({ ...SINE, tuneSemis, tuneCents });
        expect(measureFrequency(left.subarray(FADE, SECOND / 5))).toBeCloseTo(expectedFrequency, 1);
    },
);

test('Attack rises linearly, and Decay then falls to silence', async () => {
    const { left } = await renderPad({ ...CONSTANT, attackMs: 200, decayMs: 400 });
    const frames = [50, 100, 200, 400, 600, 800].map((ms) => ms * MILLISECOND);
    expectLevels(left, frames, [0.25, 0.5, 1, 0.25, 0, 0]);
});

test('the envelope is drawn at the speed at which the engine reads the sample', async () => {
    const sample = { ...RAMP, sourceBpm: 100, tuneSemis: 7 };
    const { left } = await renderPad(sample);
    expect(left[SECOND / 4]).toBeCloseTo(getPlayedFramesPerSecond(sample, 120) / SECOND / 8, 3);
});

test.each([
    ['the handles play', TRIMMED_RAMP],
    ['Cut plays', cutToHandles(TRIMMED_RAMP)],
])('%s only the selection', async (_, sample) => {
    const { left } = await renderPad(sample);
    expect(left[0.1 * SECOND]).toBeCloseTo(0.15, 5);
    expect(measurePeak(left.subarray(0.4 * SECOND + FADE))).toBe(0);
});

test('Reverse plays the selection backwards', async () => {
    const { left } = await renderPad({ ...TRIMMED_RAMP, reversed: true });
    expect(left[0.1 * SECOND]).toBeCloseTo(0.25, 4);
    expect(left[0.3 * SECOND]).toBeCloseTo(0.15, 4);
});

test('Normalize brings the selection to -0.3 dBFS, whatever the gain was', async () => {
    const audio = createSine({ frequency: 100, amplitude: 0.01 }).fill(0.9, 0, 100);
    const sample = createTestSample(audio, { startFrame: 480, gainDb: -9 });
    const sourcePeak = await runAnalysis(() => readPeak(sample.hash, sample));
    const { left } = await renderPad(normalizeSample(sample, sourcePeak));
    expect(convertToDecibels(measurePeak(left))).toBeCloseTo(-0.3, 3);
});

test('a volume lane follows its stroke and wraps around the loop', async () => {
    const [from, to] = [
        { step: 4, value: 0 },
        { step: 12, value: 1 },
    ];
    const sample = drawEnvelopeLine(
        setEnvelopePoint(CONSTANT_LOOP, 'volume', from),
        'volume',
        from,
        to,
    );
    const { left } = await renderPad(sample, 2 * BAR);
    expectLevels(
        left,
        [4, 8, 12, 14, 18].map((step) => step * STEP),
        [0, 0.5, 1, 0.75, 0.25],
    );
});

test('a pan lane moves the loop from side to side', async () => {
    const pan = [
        { step: 4, value: -1 },
        { step: 12, value: 1 },
    ];
    const { left, right } = await renderPad(
        { ...CONSTANT_LOOP, envelopes: { volume: [], pan } },
        BAR,
    );
    expectLevels(right, [BEAT], [0]);
    expectLevels(left, [2 * BEAT, 3 * BEAT], [1, 0]);
});

describe('on a sounding voice', () => {
    const editFrame = 0.5 * SECOND + SECOND / 400;

    test.each<Partial<Sample>>([
        { gainDb: -24 },
        { normalizeGain: 0.1 },
        { pan: 1 },
        { tuneSemis: -5 },
        { attackMs: 2000 },
        { decayMs: 100 },
        { endFrame: SECOND / 4 },
    ])('%j is heard within 10 ms and has no click', async (changes) => {
        const edit = createSampleEdit((sample) => ({ ...sample, ...changes }));
        const { left } = await renderPad(SINE, SECOND, [editFrame, edit]);
        expect(left[editFrame + 10 * MILLISECOND]).toBeLessThan(0.5 * SINE_AMPLITUDE);
        expect(measureLargestJump(left)).toBeLessThan(
            2 * measureLargestJump(left.subarray(0, editFrame)),
        );
    });
});

describe('an audition', () => {
    const audition: Command = {
        type: 'auditionPad',
        padIndex: 0,
        note: ROOT_NOTE,
        startFrame: NONE,
        endFrame: NONE,
    };

    test.each([
        ['when it is stopped', { type: 'stopAudition' } as const],
        [
            'at a handle moved meanwhile',
            createSampleEdit((sample) => moveHandle(sample, 'endFrame', BEAT + FADE)),
        ],
    ])('ends %s', async (_, action) => {
        const { left } = await renderTimeline(createTestScene([{ sample: CONSTANT }]), SECOND, [
            [0, audition],
            [BEAT, action],
        ]);
        expectLevels(left, [BEAT - 1, BEAT + 3 * FADE], [1, 0]);
    });
});
