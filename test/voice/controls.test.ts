import { describe, expect, test } from '@jest/globals';
import { measureFrequency, measureLargestDifference, measurePeak } from '../support/analysis';
import { createSignal, createSine } from '../support/signals';
import { createTestSample } from '../support/testScenes';
import { createOneBarLoop, editSample, FADE_FRAMES, playSample } from './playSample';

/** Each value names its frame, and is exact at 24 bits. */
const COUNTING_RAMP = createSignal(0.25, (_, frame) => frame / 2 ** 15);
const CONSTANT = createSignal(2, () => 0.5);

describe('the region', () => {
    test('an unpitched sample plays bit for bit', async () => {
        const inverted = COUNTING_RAMP.map((value) => -value);
        const { left, right } = await playSample(
            createTestSample([COUNTING_RAMP, inverted]),
            12_000,
        );
        expect(measureLargestDifference(left, COUNTING_RAMP)).toBe(0);
        expect(measureLargestDifference(right, inverted)).toBe(0);
    });

    test.each([false, true])(
        'the frames between the handles play (reversed: %s)',
        async (reversed) => {
            const sample = createTestSample(COUNTING_RAMP, {
                startFrame: 2000,
                endFrame: 5000,
                reversed,
            });
            const { left } = await playSample(sample, 6000);
            const expected = COUNTING_RAMP.slice(2000, 5000);
            if (reversed) expected.reverse();
            expect(
                measureLargestDifference(
                    left.subarray(FADE_FRAMES, 3000),
                    expected.subarray(FADE_FRAMES),
                ),
            ).toBe(0);
            expect(measurePeak(left.subarray(3000 + FADE_FRAMES))).toBe(0);
        },
    );

    test('a pitched region picks up nothing from beyond its handles', async () => {
        const audio = createSignal(0.1, (_, frame) => (frame === 3000 ? 0.9 : 0));
        const { left } = await playSample(
            createTestSample(audio, { endFrame: 3000, tuneSemis: 7 }),
            4800,
        );
        expect(measurePeak(left)).toBe(0);
    });

    test('the playhead is in source frames', async () => {
        const sample = createTestSample(createSine({ sampleRate: 96_000 }), { sampleRate: 96_000 });
        const { player } = await playSample(sample, 0);
        const startFrame = player.readStatus('padPlayheadFrame');
        player.render(1000);
        expect(player.readStatus('padPlayheadFrame') - startFrame).toBe(2000);
    });

    test('Reverse turns a sounding voice around', async () => {
        const { left } = await playSample(createTestSample(COUNTING_RAMP), 4000, {
            timeline: [[3000, editSample({ reversed: true })]],
        });
        expect(left[3500]).toBe(COUNTING_RAMP[12_000 - 1 - 3500]);
    });
});

describe('loading', () => {
    test.each([8000, 22_050, 44_100, 95_999, 96_000])(
        'a %i Hz file keeps its timing from first frame to last',
        async (sampleRate) => {
            const tone = { frequency: 100, seconds: 0.2 };
            const sample = createTestSample(createSine({ ...tone, sampleRate }), { sampleRate });
            const { left } = await playSample(sample, 9600);
            expect(measureLargestDifference(left, createSine(tone))).toBeLessThan(1e-3);
        },
    );

    test('a 1 Hz file plays for a second a frame', async () => {
        const { left } = await playSample(
            createTestSample(Float32Array.of(0.5), { sampleRate: 1 }),
            49_000,
        );
        expect(left[47_999]).toBeCloseTo(0.5, 4);
        expect(left[48_000 + FADE_FRAMES]).toBe(0);
    });

    test.each([16_000, 44_100, 96_000])(
        'a %i Hz device plays the same pitch',
        async (sampleRate) => {
            const { left } = await playSample(createTestSample(createSine()), 8000, { sampleRate });
            expect(measureFrequency(left, sampleRate)).toBeCloseTo(440, 1);
        },
    );
});

describe('tune', () => {
    test.each([
        [-24, -50],
        [0, 1],
        [7, 0],
        [24, 50],
    ])('%i semitones and %i cents', async (tuneSemis, tuneCents) => {
        const { left } = await playSample(
            createTestSample(createSine(), { tuneSemis, tuneCents }),
            9600,
        );
        expect(1200 * Math.log2(measureFrequency(left) / 440)).toBeCloseTo(
            100 * tuneSemis + tuneCents,
            1,
        );
    });

    test.each([
        [0, -24],
        [127, 24],
    ])('note %i tuned by %i semitones plays at its level', async (note, tuneSemis) => {
        const { left } = await playSample(createTestSample(CONSTANT, { tuneSemis }), 1400, {
            timeline: [
                [500, { type: 'stop' }],
                [1000, { type: 'pressKey', padIndex: 0, note, velocity: 127 }],
            ],
        });
        expect(measureLargestDifference(left.subarray(1000), CONSTANT)).toBeLessThan(1e-3);
    });
});

describe('level', () => {
    test('gain is in decibels', async () => {
        const { left } = await playSample(createTestSample(CONSTANT, { gainDb: -20 }), 100);
        expect(left[50]).toBeCloseTo(0.05, 6);
    });

    test.each([
        [-1, 0.5, 0],
        [0, 0.5, 0.5],
        [0.5, 0.5 * Math.SQRT1_2, 0.5],
    ])('pan %f lowers only the far side', async (pan, expectedLeft, expectedRight) => {
        const { left, right } = await playSample(createTestSample(CONSTANT, { pan }), 100);
        expect(left[50]).toBeCloseTo(expectedLeft, 6);
        expect(right[50]).toBeCloseTo(expectedRight, 6);
    });

    test('attack 0 keeps the first frame', async () => {
        expect((await playSample(createTestSample(CONSTANT), 1)).left[0]).toBe(0.5);
    });

    test('the attack rises linearly, then the decay falls quadratically to silence', async () => {
        const { left } = await playSample(
            createTestSample(CONSTANT, { attackMs: 50, decayMs: 200 }),
            14_400,
        );
        const expected = createSignal(
            0.3,
            (time) => 0.5 * Math.min(time / 0.05, Math.max((0.25 - time) / 0.2, 0) ** 2),
        );
        expect(measureLargestDifference(left, expected)).toBeLessThan(1.3e-4);
    });

    test('a decayed one-shot frees its voice', async () => {
        const { player } = await playSample(createTestSample(CONSTANT, { decayMs: 50 }), 2400);
        expect(player.readStatus('voiceCount')).toBe(0);
    });

    test('a decay added to a running loop counts from the start of the current pass', async () => {
        const { left } = await playSample(createOneBarLoop(CONSTANT), 120_001, {
            timeline: [[100_000, editSample({ decayMs: 5000 })]],
        });
        expect(left[120_000]).toBeCloseTo(0.5 * 0.9 ** 2, 3);
    });

    test('a loop repeats its decay on every pass', async () => {
        const { left } = await playSample(createOneBarLoop(CONSTANT, { decayMs: 100 }), 105_600);
        expect(left[96_000]).toBe(0.5);
        expect(measureLargestDifference(left.subarray(96_000), left)).toBe(0);
    });
});

describe('lanes', () => {
    const createLane = (first: number, middle: number) => [
        { step: 0, value: first },
        { step: 8, value: middle },
    ];

    test('the volume lane is interpolated over the loop and wraps', async () => {
        const envelopes = { volume: createLane(1, 0), pan: [] };
        const { left } = await playSample(createOneBarLoop(CONSTANT, { envelopes }), 96_000, {
            bpm: 240,
        });
        const expected = createSignal(2, (time) => Math.abs((time % 1) - 0.5));
        expect(measureLargestDifference(left, expected)).toBeLessThan(0.003);
    });

    test('the pan lane adds to the pan and clamps', async () => {
        const envelopes = { volume: [], pan: createLane(-0.5, 1) };
        const { left, right } = await playSample(
            createOneBarLoop(CONSTANT, { envelopes, pan: 0.5 }),
            48_001,
        );
        expect([left[0], right[0]]).toEqual([0.5, 0.5]);
        expect([left[48_000], right[48_000]]).toEqual([0, 0.5]);
    });
});
