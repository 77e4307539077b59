import { applyGain, type Audio, convertDbToGain, countFrames, mixClips } from './audio';
import { applyFilter } from './filter';

/** About the ear's integration time, so that hits and sustained sounds compare fairly. */
const LOUDNESS_WINDOW_SECONDS = 0.1;
const SHELF_HZ = 1682;
const SHELF_GAIN = convertDbToGain(4);

export function measurePeak(audio: Audio): number {
    let peak = 0;
    for (const channel of audio) {
        for (let i = 0; i < channel.length; i++) peak = Math.max(peak, Math.abs(channel[i]));
    }
    return peak;
}

/** The K-weighting of ITU-R BS.1770: a 4 dB high shelf and a 38 Hz high-pass. */
function applyKWeighting(audio: Audio): Audio {
    const shelved = mixClips([
        { audio: applyFilter(audio, 'lowPass', SHELF_HZ) },
        { audio: applyFilter(audio, 'bandPass', SHELF_HZ), gain: Math.sqrt(SHELF_GAIN) },
        { audio: applyFilter(audio, 'highPass', SHELF_HZ), gain: SHELF_GAIN },
    ]);
    return applyFilter(shelved, 'highPass', 38, 0.5);
}

/** The K-weighted RMS level of the loudest 100 ms, in dBFS, averaged over the channels. */
export function measureLoudnessDb(audio: Audio): number {
    const weighted = applyKWeighting(audio);
    const left = weighted[0];
    const right = weighted[weighted.length - 1];
    const windowFrames = countFrames(LOUDNESS_WINDOW_SECONDS);
    let energy = 0;
    let maxEnergy = 0;
    for (let i = 0; i < left.length; i++) {
        energy += left[i] * left[i] + right[i] * right[i];
        const oldest = i - windowFrames;
        if (oldest >= 0) energy -= left[oldest] * left[oldest] + right[oldest] * right[oldest];
        maxEnergy = Math.max(maxEnergy, energy);
    }
    return 10 * Math.log10(maxEnergy / (2 * windowFrames));
}

export function normalizePeak(audio: Audio, peak = 1): Audio {
    return applyGain(audio, peak / measurePeak(audio));
}

export function normalizeLoudness(audio: Audio, loudnessDb: number): Audio {
    return applyGain(audio, convertDbToGain(loudnessDb - measureLoudnessDb(audio)));
}

/** Soft-clips and keeps the peak level. `drive` 1 is subtle and 4 is heavy. */
export function saturateAudio(audio: Audio, drive: number): Audio {
    const peak = measurePeak(audio);
    const inputGain = drive / peak;
    const outputGain = peak / Math.tanh(drive);
    return audio.map((input) => {
        const output = new Float32Array(input.length);
        for (let i = 0; i < input.length; i++) {
            output[i] = Math.tanh(input[i] * inputGain) * outputGain;
        }
        return output;
    });
}
