/** Spectral measurements with a floor low enough to find spurs of -130 dB. */
import { DEFAULT_SAMPLE_RATE } from './signals';

export interface Spectrum {
    /** The bins of one sine sum to its squared amplitude. */
    powers: Float64Array;
    binHz: number;
}

/** The window is a sine to this power. Its main lobe spans 5 bins each way, then it falls fast. */
const WINDOW_EXPONENT = 8;
const MAIN_LOBE_BINS = 5;
/** Leakage is below -130 dB from here. */
const LEAKAGE_BINS = 14;

/** An in-place radix-2 FFT by decimation in frequency. The result is in bit-reversed order. */
function transformInPlace(real: Float64Array, imaginary: Float64Array) {
    for (let half = real.length / 2; half >= 1; half /= 2) {
        for (let offset = 0; offset < half; offset++) {
            const cosine = Math.cos((Math.PI * offset) / half);
            const sine = -Math.sin((Math.PI * offset) / half);
            for (let low = offset; low < real.length; low += 2 * half) {
                const high = low + half;
                const realDifference = real[low] - real[high];
                const imaginaryDifference = imaginary[low] - imaginary[high];
                real[low] += real[high];
                imaginary[low] += imaginary[high];
                real[high] = realDifference * cosine - imaginaryDifference * sine;
                imaginary[high] = realDifference * sine + imaginaryDifference * cosine;
            }
        }
    }
}

function reverseBits(index: number, length: number): number {
    let reversed = 0;
    for (let bit = 1; bit < length; bit *= 2) reversed = 2 * reversed + (index & bit ? 1 : 0);
    return reversed;
}

/** The length of `samples` must be a power of two. */
export function computeSpectrum(samples: Float32Array, sampleRate = DEFAULT_SAMPLE_RATE): Spectrum {
    const { length } = samples;
    const { sin, PI } = Math;
    const window = new Float64Array(length).map(
        (_, frame) => sin((PI * frame) / length) ** WINDOW_EXPONENT,
    );
    const real = window.map((weight, frame) => weight * samples[frame]);
    const imaginary = new Float64Array(length);
    transformInPlace(real, imaginary);
    const scale = 4 / (length * window.reduce((sum, weight) => sum + weight * weight, 0));
    const powers = new Float64Array(length / 2).map((_, bin) => {
        const index = reverseBits(bin, length);
        return scale * (real[index] ** 2 + imaginary[index] ** 2);
    });
    return { powers, binHz: sampleRate / length };
}

function sumAmplitude(powers: Float64Array, centerBin: number, radiusBins: number): number {
    const band = powers.subarray(Math.max(centerBin - radiusBins, 0), centerBin + radiusBins + 1);
    return Math.sqrt(band.reduce((sum, power) => sum + power, 0));
}

/** The amplitude of a sine with all of the power within `radiusHz` of `centerHz`. */
export function measureBandAmplitude(
    { powers, binHz }: Spectrum,
    centerHz: number,
    radiusHz = 0,
): number {
    return sumAmplitude(
        powers,
        Math.round(centerHz / binHz),
        Math.max(Math.round(radiusHz / binHz), MAIN_LOBE_BINS),
    );
}

/** The amplitude of the strongest component up to `maxHz` other than the one at `toneHz`. */
export function measureLargestSpur(
    { powers, binHz }: Spectrum,
    toneHz: number,
    maxHz = Infinity,
): number {
    const spurPowers = powers.map((power, bin) =>
        Math.abs(bin - toneHz / binHz) <= LEAKAGE_BINS || bin * binHz > maxHz ? 0 : power,
    );
    const peakBin = spurPowers.reduce(
        (best, power, bin) => (power > spurPowers[best] ? bin : best),
        0,
    );
    return sumAmplitude(spurPowers, peakBin, MAIN_LOBE_BINS);
}
