import type { Audio } from './audio';

const ZERO_CROSSING_COUNT = 16;
const STEPS_PER_CROSSING = 4096;
/** The fraction of the lower Nyquist frequency that passes. */
const BANDWIDTH = 0.92;

/** Half of a Blackman-windowed sinc. */
const KERNEL = Float32Array.from(
    { length: ZERO_CROSSING_COUNT * STEPS_PER_CROSSING + 1 },
    (_, i) => {
        const angle = (Math.PI * i) / STEPS_PER_CROSSING;
        const windowAngle = angle / ZERO_CROSSING_COUNT;
        const window = 0.42 + 0.5 * Math.cos(windowAngle) + 0.08 * Math.cos(2 * windowAngle);
        return i === 0 ? 1 : (window * Math.sin(angle)) / angle;
    },
);

/** Reads `rate` input frames per output frame, so a `rate` of 2 is an octave up. */
export function resampleAudio(audio: Audio, rate: number): Audio {
    if (rate === 1) return audio;
    const cutoff = BANDWIDTH * Math.min(1, 1 / rate);
    const radius = ZERO_CROSSING_COUNT / cutoff;
    const stepsPerFrame = cutoff * STEPS_PER_CROSSING;
    return audio.map((input) => {
        const output = new Float32Array(Math.floor(input.length / rate));
        for (let frame = 0; frame < output.length; frame++) {
            const position = frame * rate;
            const lastIndex = Math.min(input.length - 1, Math.floor(position + radius));
            let sum = 0;
            for (let i = Math.max(0, Math.ceil(position - radius)); i <= lastIndex; i++) {
                sum += input[i] * KERNEL[Math.floor(Math.abs(i - position) * stepsPerFrame + 0.5)];
            }
            output[frame] = sum * cutoff;
        }
        return output;
    });
}
