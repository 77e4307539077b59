/** Measurements on rendered or captured audio. */
import { DEFAULT_SAMPLE_RATE } from './signals';

export function convertToDecibels(amplitude: number): number {
    return 20 * Math.log10(amplitude);
}

export function measurePeak(samples: Float32Array): number {
    return samples.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

export function measureRms(samples: Float32Array): number {
    return Math.sqrt(samples.reduce((sum, value) => sum + value * value, 0) / samples.length);
}

/** The largest difference between neighbouring samples. A click shows as a spike in it. */
export function measureLargestJump(samples: Float32Array): number {
    return measureLargestDifference(samples.subarray(1), samples);
}

export function measureLargestDifference(actual: Float32Array, expected: Float32Array): number {
    return measurePeak(actual.map((value, frame) => value - expected[frame]));
}

/** The frames where the level first exceeds `threshold` after at least `gapFrames` below it. */
export function findOnsetFrames(
    samples: Float32Array,
    { threshold = 0.01, gapFrames = 480 } = {},
): number[] {
    const onsetFrames: number[] = [];
    let lastLoudFrame = -Infinity;
    samples.forEach((value, frame) => {
        if (Math.abs(value) <= threshold) return;
        if (frame - lastLoudFrame > gapFrames) onsetFrames.push(frame);
        lastLoudFrame = frame;
    });
    return onsetFrames;
}

/** The amplitude of the sine at `frequency`, through a Hann window. */
export function measureToneAmplitude(
    samples: Float32Array,
    frequency: number,
    sampleRate = DEFAULT_SAMPLE_RATE,
): number {
    let real = 0;
    let imaginary = 0;
    samples.forEach((value, frame) => {
        const windowed = value * (1 - Math.cos((2 * Math.PI * frame) / samples.length));
        const angle = (2 * Math.PI * frequency * frame) / sampleRate;
        real += windowed * Math.cos(angle);
        imaginary += windowed * Math.sin(angle);
    });
    return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** The frequency of a single sine, from its interpolated upward zero crossings. */
export function measureFrequency(samples: Float32Array, sampleRate = DEFAULT_SAMPLE_RATE): number {
    const crossings: number[] = [];
    for (let frame = 1; frame < samples.length; frame++) {
        const [previous, current] = [samples[frame - 1], samples[frame]];
        if (previous < 0 && current >= 0) crossings.push(frame - current / (current - previous));
    }
    return ((crossings.length - 1) * sampleRate) / (crossings[crossings.length - 1] - crossings[0]);
}
