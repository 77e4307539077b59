import { applyGain, type Audio, convertDbToGain, countFrames } from './audio';
import { SUBNORMAL_GUARD } from './filter';

const BLOCK_FRAMES = countFrames(0.005);
/** 100 ms is about the ear's integration time, so hits and sustained sounds compare fairly. */
const BLOCKS_PER_WINDOW = 20;

/** The two biquads of the K-weighting in ITU-R BS.1770, at 48 kHz. */
const SHELF = { b0: 1.53512486, b1: -2.69169619, b2: 1.19839281, a1: -1.69065929, a2: 0.73248077 };
const HIGH_PASS = { a1: -1.99004745, a2: 0.99007225 };

export function measurePeak(audio: Audio): number {
    let peak = 0;
    for (const channel of audio) {
        for (let i = 0; i < channel.length; i++) peak = Math.max(peak, Math.abs(channel[i]));
    }
    return peak;
}

/** Adds the K-weighted energy of each block of `channel` to `blockEnergies`. */
function addBlockEnergies(blockEnergies: Float64Array, channel: Float32Array): void {
    let shelfState1 = 0;
    let shelfState2 = 0;
    let highPassState1 = 0;
    let highPassState2 = 0;
    const offset = SUBNORMAL_GUARD;
    for (let blockIndex = 0; blockIndex < blockEnergies.length; blockIndex++) {
        const endFrame = Math.min(channel.length, (blockIndex + 1) * BLOCK_FRAMES);
        let energy = 0;
        for (let i = blockIndex * BLOCK_FRAMES; i < endFrame; i++) {
            const input = channel[i] + offset;
            const shelved = SHELF.b0 * input + shelfState1;
            shelfState1 = SHELF.b1 * input + shelfState2 - SHELF.a1 * shelved;
            shelfState2 = SHELF.b2 * input - SHELF.a2 * shelved;
            const weighted = shelved + highPassState1;
            highPassState1 = highPassState2 - 2 * shelved - HIGH_PASS.a1 * weighted;
            highPassState2 = shelved - HIGH_PASS.a2 * weighted;
            energy += weighted * weighted;
        }
        blockEnergies[blockIndex] += energy;
    }
}

/** The K-weighted RMS level of the loudest 100 ms, in dBFS, averaged over the channels. */
export function measureLoudnessDb(audio: Audio): number {
    const blockEnergies = new Float64Array(Math.ceil(audio[0].length / BLOCK_FRAMES));
    for (const channel of audio) addBlockEnergies(blockEnergies, channel);

    let windowEnergy = 0;
    let maxEnergy = 0;
    blockEnergies.forEach((energy, index) => {
        windowEnergy += energy - (blockEnergies[index - BLOCKS_PER_WINDOW] ?? 0);
        maxEnergy = Math.max(maxEnergy, windowEnergy);
    });
    return 10 * Math.log10(maxEnergy / (audio.length * BLOCKS_PER_WINDOW * BLOCK_FRAMES));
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
