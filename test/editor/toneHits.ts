/** A drum loop whose hits can be told apart by pitch. */
import { findOnsetFrames, measureFrequency } from '../support/analysis';
import { createSignal, DEFAULT_SAMPLE_RATE } from '../support/signals';

const HIT_SECONDS = 0.04;
const FREQUENCY_STEP = 300;

/** Hit N, counted from 1, is a decaying tone of N × 300 Hz. */
export function createToneHits(
    seconds: number,
    hitSeconds: number[],
    sampleRate = DEFAULT_SAMPLE_RATE,
): Float32Array {
    const audio = new Float32Array(Math.round(seconds * sampleRate));
    hitSeconds.forEach((startSeconds, index) => {
        const getValue = (time: number) =>
            0.5 *
            (1 - time / HIT_SECONDS) *
            Math.sin(2 * Math.PI * (index + 1) * FREQUENCY_STEP * time);
        audio.set(
            createSignal(HIT_SECONDS, getValue, sampleRate),
            Math.round(startSeconds * sampleRate),
        );
    });
    return audio;
}

/** The numbers of the hits in audio that played at rate 1, in the order heard. */
export function listHeardHits(audio: Float32Array, sampleRate = DEFAULT_SAMPLE_RATE): number[] {
    return findOnsetFrames(audio).map((frame) => {
        const hit = audio.subarray(frame, frame + (HIT_SECONDS / 2) * sampleRate);
        return Math.round(measureFrequency(hit, sampleRate) / FREQUENCY_STEP);
    });
}
