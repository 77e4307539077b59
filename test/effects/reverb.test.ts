import { expect, test } from '@jest/globals';
import { measurePeak, measureRms } from '../support/analysis';
import { createSine } from '../support/signals';
import {
    createNoise,
    IMPULSE,
    LEADING,
    measureLevelDb,
    measureToneDb,
    renderEffect,
    sliceSeconds,
} from './effectFixtures';

function renderReverb(signal: Float32Array, seconds: number, decaySeconds: number, level = 1) {
    return renderEffect(signal, seconds, { type: 'setReverb', ...LEADING, decaySeconds, level });
}

/** The time that a burst around `frequency` would take to fall by 60 dB. */
async function measureDecaySeconds(decaySeconds: number, frequency: number): Promise<number> {
    const window = decaySeconds / 4;
    const burst = createSine({ frequency, seconds: 0.004 });
    const { left } = await renderReverb(burst, 0.1 + 3 * window, decaySeconds);
    const measureWindow = (index: number) =>
        measureLevelDb(sliceSeconds(left, 0.1 + index * window, 0.1 + (index + 1) * window));
    return (60 * 2 * window) / (measureWindow(0) - measureWindow(2));
}

test.each([0.6, 2, 8])('a decay of %f s is met within 15% at 500 Hz', async (decaySeconds) => {
    const ratio = (await measureDecaySeconds(decaySeconds, 500)) / decaySeconds;
    expect(Math.abs(ratio - 1)).toBeLessThan(0.15);
});

test('5 kHz decays about twice as fast', async () => {
    expect(Math.abs((await measureDecaySeconds(2, 5000)) - 1)).toBeLessThan(0.25);
});

test('an impulse is as dense as noise after 120 ms', async () => {
    const tail = sliceSeconds((await renderReverb(IMPULSE, 0.2, 2)).left, 0.12, 0.16);
    const rms = measureRms(tail);
    // In Gaussian noise, 31.7% of the samples lie beyond one standard deviation.
    expect(tail.filter((value) => Math.abs(value) > rms).length / tail.length).toBeGreaterThan(
        0.28,
    );
});

test('no frequency rings out of the tail', async () => {
    const tail = sliceSeconds((await renderReverb(IMPULSE, 1.7, 4)).left, 1.5, 1.7);
    const powers = Array.from(
        { length: 150 },
        (_, bin) => 10 ** (measureToneDb(tail, 300 + 8 * bin) / 10),
    );
    const meanPower = powers.reduce((sum, power) => sum + power) / powers.length;
    // The loudest of 150 bins of white noise is about 7.5 dB above their mean.
    expect(10 * Math.log10(Math.max(...powers) / meanPower)).toBeLessThan(10);
});

test('modulation keeps the level of a held tone moving', async () => {
    const { left } = await renderReverb(
        createSine({ frequency: 2000, seconds: 3, amplitude: 0.1 }),
        3,
        1,
    );
    const levels = [2, 2.2, 2.4, 2.6, 2.8].map((start) =>
        measureLevelDb(sliceSeconds(left, start, start + 0.05)),
    );
    expect(Math.max(...levels) - Math.min(...levels)).toBeGreaterThan(1);
});

test('a mono input gives a balanced, uncorrelated stereo tail', async () => {
    const audio = await renderReverb(IMPULSE, 1, 2);
    const [left, right] = [audio.left, audio.right].map((samples) =>
        sliceSeconds(samples, 0.02, 1),
    );
    const sum = left.map((value, frame) => value + right[frame]);
    const difference = left.map((value, frame) => value - right[frame]);
    expect(Math.abs(measureLevelDb(left) - measureLevelDb(right))).toBeLessThan(1);
    expect(Math.abs(measureLevelDb(sum) - measureLevelDb(difference))).toBeLessThan(1.5);
});

test('level 0 leaves no tail', async () => {
    const { left } = await renderReverb(createNoise(0.1), 0.5, 2, 0);
    expect(measurePeak(sliceSeconds(left, 0.15, 0.5))).toBe(0);
});
