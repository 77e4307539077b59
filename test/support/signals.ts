/** Test signals. Samples are floats from -1 to 1. */

export { encodeWav } from '@content/encodeWav';

export const DEFAULT_SAMPLE_RATE = 48_000;

export function createSignal(
    seconds: number,
    getValue: (timeSeconds: number, frame: number) => number,
    sampleRate = DEFAULT_SAMPLE_RATE,
): Float32Array {
    const samples = new Float32Array(Math.round(seconds * sampleRate));
    for (let frame = 0; frame < samples.length; frame++) {
        samples[frame] = getValue(frame / sampleRate, frame);
    }
    return samples;
}

export function createSine({
    frequency = 440,
    seconds = 1,
    amplitude = 0.5,
    phase = 0,
    sampleRate = DEFAULT_SAMPLE_RATE,
} = {}): Float32Array {
    const getValue = (time: number) => amplitude * Math.sin(2 * Math.PI * frequency * time + phase);
    return createSignal(seconds, getValue, sampleRate);
}
