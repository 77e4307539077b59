import { createRandom } from '@content/random';
import { describe, expect, test } from '@jest/globals';
import {
    findOnsetFrames,
    measureFrequency,
    measureLargestDifference,
    measureLargestJump,
    measurePeak,
} from '../support/analysis';
import { createSignal, createSine } from '../support/signals';
import { computeSpectrum } from '../support/spectrum';
import { createTestSample } from '../support/testScenes';
import { createOneBarLoop, playSample } from './playSample';

const BAR_FRAMES = 96_000;
const STEP_FRAMES = BAR_FRAMES / 16;
const CHORD_HZ = [130.81, 196, 329.63, 493.88];
const KEEP_PITCH = { keepPitch: true };

const random = createRandom(3);
/** A hit on every sixteenth: kicks on the beats, noise bursts between. */
const DRUMS = createSignal(2, (_, frame) => {
    const age = frame % STEP_FRAMES;
    const isKick = frame % (4 * STEP_FRAMES) < STEP_FRAMES;
    const value = isKick ? 0.5 * Math.cos(age / 80) : 0.3 * Math.sign(random() - 0.5);
    return value * Math.exp(-age / 600);
});
const CHORD = createSignal(2, (time) =>
    CHORD_HZ.reduce((sum, hz) => sum + 0.08 * Math.sin(2 * Math.PI * hz * time), 0),
);

function measureCents(actualHz: number, expectedHz: number): number {
    return Math.abs(1200 * Math.log2(actualHz / expectedHz));
}

describe.each([0.7, 0.85, 1.03, 1.2, 1.4])('at %f times the tempo', (ratio) => {
    const bpm = 120 * ratio;
    const passFrames = Math.floor(BAR_FRAMES / ratio);

    test.each([41, 440, 5000])('a %i Hz tone keeps its pitch within 5 cents', async (frequency) => {
        const sample = createOneBarLoop(createSine({ frequency, seconds: 2 }), KEEP_PITCH);
        const { left } = await playSample(sample, passFrames + 24_000, { bpm });
        expect(measureCents(measureFrequency(left), frequency)).toBeLessThan(5);
    });

    test('every note of a chord keeps its pitch within 5 cents', async () => {
        const { left } = await playSample(createOneBarLoop(CHORD, KEEP_PITCH), 65_536, { bpm });
        const { powers, binHz } = computeSpectrum(left);
        const errors = CHORD_HZ.map((hz) => {
            const band = powers.map((power, bin) =>
                measureCents(bin * binHz, hz) < 200 ? power : 0,
            );
            const peakBin = band.reduce((best, power, bin) => (power > band[best] ? bin : best), 0);
            const [below, peak, above] = [-1, 0, 1].map((offset) =>
                Math.log(band[peakBin + offset]),
            );
            return measureCents(
                (peakBin + (below - above) / (2 * (below - 2 * peak + above))) * binHz,
                hz,
            );
        });
        expect(Math.max(...errors)).toBeLessThan(5);
    });

    test('a held tone has no click and no dip, across the seam too', async () => {
        const sine = createSine({ frequency: 100, seconds: 2 });
        const { left } = await playSample(createOneBarLoop(sine, KEEP_PITCH), passFrames + 24_000, {
            bpm,
        });
        const halfPeriodPeaks = Array.from({ length: Math.floor(left.length / 240) }, (_, index) =>
            measurePeak(left.subarray(240 * index, 240 * (index + 1))),
        );
        expect(measureLargestJump(left)).toBeLessThan(1.2 * measureLargestJump(sine));
        expect(Math.min(...halfPeriodPeaks)).toBeGreaterThan(0.45);
    });

    test('each drum hit sounds once, within 1 ms of the grid', async () => {
        const { left } = await playSample(
            createOneBarLoop(DRUMS, KEEP_PITCH),
            2 * passFrames - 1000,
            { bpm },
        );
        const errors = findOnsetFrames(left, { threshold: 0.05 }).map((frame, index) =>
            Math.abs(frame - (index * STEP_FRAMES) / ratio),
        );
        expect(errors).toHaveLength(32);
        expect(Math.max(...errors)).toBeLessThan(48);
    });

    test('the first 10 ms of each drum hit are unchanged', async () => {
        const { left } = await playSample(createOneBarLoop(DRUMS, KEEP_PITCH), passFrames - 1000, {
            bpm,
        });
        const errors = findOnsetFrames(left, { threshold: 0.05 }).map((frame, index) =>
            measureLargestDifference(
                left.subarray(frame, frame + 480),
                DRUMS.subarray(index * STEP_FRAMES),
            ),
        );
        expect(errors).toHaveLength(16);
        expect(Math.max(...errors)).toBeLessThan(1e-3);
    });
});

test('at its own tempo the loop is unchanged', async () => {
    const { left } = await playSample(createOneBarLoop(DRUMS, KEEP_PITCH), BAR_FRAMES);
    expect(measureLargestDifference(left, DRUMS)).toBeLessThan(1e-6);
});

test('tune transposes without changing the length', async () => {
    const sample = createOneBarLoop(createSine({ seconds: 2 }), { ...KEEP_PITCH, tuneSemis: 12 });
    const { left } = await playSample(sample, BAR_FRAMES);
    expect(measureCents(measureFrequency(left.subarray(-24_000)), 880)).toBeLessThan(5);
});

test('a reversed 44.1 kHz tone stretches without a click', async () => {
    const sine = createSine({ frequency: 100, seconds: 2, sampleRate: 44_100 });
    const changes = {
        ...KEEP_PITCH,
        sampleRate: 44_100,
        reversed: true,
        endFrame: 88_199,
        tuneCents: 10,
    };
    const { left } = await playSample(createOneBarLoop(sine, changes), 48_000, { bpm: 90 });
    expect(measureCents(measureFrequency(left), 100)).toBeCloseTo(10, 0);
    expect(measureLargestJump(left)).toBeLessThan(measureLargestJump(sine));
});

test('each channel keeps its own sound', async () => {
    const channels = [300, 700].map((frequency) => createSine({ frequency, seconds: 2 }));
    const sample = createTestSample(channels, {
        kind: 'loop',
        bars: 1,
        sourceBpm: 120,
        ...KEEP_PITCH,
    });
    const { left, right } = await playSample(sample, 48_000, { bpm: 90 });
    expect(measureLargestDifference(left, channels[0])).toBeLessThan(0.02);
    expect(measureLargestDifference(right, channels[1])).toBeLessThan(0.02);
});

test('the output is the same at any block size', async () => {
    const sample = createOneBarLoop(
        DRUMS.map((value, frame) => (frame < BAR_FRAMES / 2 ? value : 0) + CHORD[frame]),
        KEEP_PITCH,
    );
    const renderAt = async (blockSize: number) =>
        (await playSample(sample, 80_000, { bpm: 161, blockSize })).left;
    expect(measureLargestDifference(await renderAt(37), await renderAt(4096))).toBe(0);
});
