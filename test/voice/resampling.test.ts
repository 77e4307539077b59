import { describe, expect, test } from '@jest/globals';
import { measurePeak } from '../support/analysis';
import { createSine } from '../support/signals';
import { createTestSample } from '../support/testScenes';
import { playSample } from './playSample';

describe.each([
    [96_000, 48_000],
    [88_200, 48_000],
    [44_100, 48_000],
    [44_101, 48_000],
    [24_000, 48_000],
    [48_000, 44_100],
    [48_001, 44_100],
])('loading %i Hz at %i Hz', (sampleRate, deviceRate) => {
    async function playOneSecond(audio: Float32Array) {
        const sample = createTestSample(audio, { sampleRate });
        return (await playSample(sample, deviceRate, { sampleRate: deviceRate })).left;
    }

    test('keeps every frame of a tone at its time', async () => {
        const tone = { frequency: 9001, seconds: 1.1, amplitude: 0.5 };
        const expected = createSine({ ...tone, sampleRate: deviceRate });
        const output = await playOneSecond(createSine({ ...tone, sampleRate }));
        const errors = output.map((value, frame) => value - expected[frame]);
        expect(measurePeak(errors)).toBeLessThan(1e-3);
    });

    test('leaves the silence after a sound at exactly zero', async () => {
        const output = await playOneSecond(new Float32Array(sampleRate).fill(0.5, 100, 200));
        expect(measurePeak(output.subarray(0, 2000))).toBeGreaterThan(0.4);
        expect(measurePeak(output.subarray(2000))).toBe(0);
    });

    test.each([2, 5, 300])('keeps the level of a file of %i frames', async (frameCount) => {
        const output = await playOneSecond(new Float32Array(frameCount).fill(0.5));
        expect(output[0]).toBeCloseTo(0.5, 4);
    });
});
