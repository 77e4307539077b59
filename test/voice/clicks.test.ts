import type { Sample } from '@/music/sample';
import { describe, expect, test } from '@jest/globals';
import { measureLargestDifference, measureLargestJump, measurePeak } from '../support/analysis';
import { STOP } from '../support/scenePlayer';
import { createSignal, createSine } from '../support/signals';
import { createTestSample } from '../support/testScenes';
import { createOneBarLoop, editSample, FADE_FRAMES, playSample } from './playSample';

const SINE = createSine({ frequency: 100, seconds: 2 });
/** A frame at which SINE is at its peak. */
const PEAK_FRAME = 4800 + 120;
/** A ramp over the sine's whole swing adds less than its own steepest jump. A cut is 76 of them. */
const MAX_JUMP = 2 * measureLargestJump(SINE);

describe('a loop seam', () => {
    test.each([
        [100, 0],
        [100, Math.PI / 2],
        [1000, 0],
        [1000, Math.PI / 2],
    ])(
        'continues a whole-period %i Hz sine of phase %f from a 44.1 kHz file at 127 BPM',
        async (frequency, phase) => {
            const sine = createSine({ frequency, phase, seconds: 2, sampleRate: 44_100 });
            const { left } = await playSample(
                createOneBarLoop(sine, { sampleRate: 44_100 }),
                288_000,
                { bpm: 127 },
            );
            const expected = createSine({ frequency: (frequency * 127) / 120, phase, seconds: 6 });
            expect(measureLargestDifference(left, expected)).toBeLessThan(
                0.25 * measureLargestJump(expected),
            );
        },
    );

    test.each<[string, Float32Array, Partial<Sample>]>([
        ['ends at a peak', SINE.subarray(0, 96_000 - 360), {}],
        ['starts at a peak', SINE.subarray(120), {}],
        ['is reversed', SINE.subarray(0, 96_000 - 360), { reversed: true }],
        ['is tuned down and cut short', SINE, { tuneSemis: -1 }],
        ['is tuned up and ends early', SINE.subarray(0, 96_000 - 360), { tuneSemis: 1 }],
        ['has an attack', SINE.subarray(0, 96_000 - 360), { attackMs: 20 }],
    ])('does not click when the loop %s', async (_, audio, changes) => {
        const { left } = await playSample(createOneBarLoop(audio, changes), 100_000, { bpm: 127 });
        expect(measurePeak(left.subarray(95_000))).toBeGreaterThan(0.45);
        expect(measureLargestJump(left)).toBeLessThan(MAX_JUMP);
    });

    test('keeps a transient on the first frame', async () => {
        const pulse = createSignal(2, (_, frame) => (frame < 100 ? 0.5 : 0));
        const { left } = await playSample(createOneBarLoop(pulse), 97_000);
        expect(measureLargestDifference(left.subarray(96_000), pulse)).toBe(0);
    });
});

describe('a one-shot', () => {
    test('does not click at a start handle on a peak', async () => {
        const { left } = await playSample(createTestSample(SINE, { startFrame: PEAK_FRAME }), 1000);
        expect(measureLargestJump(Float32Array.of(0, ...left))).toBeLessThan(MAX_JUMP);
    });

    test('does not click at an end handle on a peak', async () => {
        const { left } = await playSample(createTestSample(SINE, { endFrame: PEAK_FRAME }), 6000);
        expect(measureLargestJump(left)).toBeLessThan(MAX_JUMP);
    });

    test('fades out in 5 ms when it is stopped on a peak', async () => {
        const { left } = await playSample(createTestSample(SINE), 6000, {
            timeline: [[PEAK_FRAME, STOP]],
        });
        expect(measureLargestJump(left)).toBeLessThan(MAX_JUMP);
        expect(measurePeak(left.subarray(PEAK_FRAME + FADE_FRAMES))).toBe(0);
    });
});

describe.each([
    ['one-shot', createTestSample(SINE, { sourceBpm: 120 })],
    ['loop', createOneBarLoop(SINE)],
])('a sounding %s', (_, sample) => {
    test.each<Partial<Sample>>([
        { gainDb: -24 },
        { pan: 1 },
        { tuneSemis: -12 },
        { attackMs: 2000 },
        { decayMs: 10 },
        { reversed: true },
        { startFrame: 9100 },
        { endFrame: 1000 },
        { keepPitch: true },
    ])('follows %j without a click', async (changes) => {
        const unedited = await playSample(sample, 6000, { bpm: 126 });
        const { left } = await playSample(sample, 6000, {
            bpm: 126,
            timeline: [[PEAK_FRAME, editSample(changes)]],
        });
        expect(measureLargestDifference(left, unedited.left)).toBeGreaterThan(0.1);
        expect(measureLargestJump(left)).toBeLessThan(MAX_JUMP);
    });

    test('follows edits that come faster than its crossfade without a click', async () => {
        const { left } = await playSample(sample, 8000, {
            timeline: [0, 1, 2, 3, 4].map((index) => [
                PEAK_FRAME + 100 * index,
                editSample({ reversed: index % 2 === 0 }),
            ]),
        });
        expect(measureLargestJump(left)).toBeLessThan(MAX_JUMP);
    });
});
