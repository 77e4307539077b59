/** The quality figures that the tests assert and the benchmark reports, in dB of the input tone. */
import type { Sample } from '@/music/sample';
import { createRandom } from '@content/random';
import { convertToDecibels } from './analysis';
import { pressPad, renderTimeline } from './scenePlayer';
import { createSine, DEFAULT_SAMPLE_RATE } from './signals';
import { computeSpectrum, measureBandAmplitude, measureLargestSpur } from './spectrum';
import { createTestSample, createTestScene } from './testScenes';

const AMPLITUDE = 0.25;
const SETTLING_FRAMES = 512;
const WINDOW_FRAMES = 4096;
const MAX_AUDIBLE_HZ = 20_000;

interface Tone {
    frequency: number;
    rate?: number;
    sampleRate?: number;
}

function convertRateToTuning(rate: number): Partial<Sample> {
    const semitones = 12 * Math.log2(rate);
    const tuneSemis = Math.round(semitones);
    return { tuneSemis, tuneCents: 100 * (semitones - tuneSemis) };
}

/** Plays up to 16 tones, one after another. Returns the lowest gain and the largest spur. */
async function measureTones(
    tones: Tone[],
    { maxSpurHz = MAX_AUDIBLE_HZ, deviceRate = DEFAULT_SAMPLE_RATE } = {},
) {
    const toneFrames = WINDOW_FRAMES + 2 * SETTLING_FRAMES;
    const pads = tones.map(({ frequency, rate = 1, sampleRate = DEFAULT_SAMPLE_RATE }) => {
        const seconds = (toneFrames * rate) / deviceRate;
        const sine = createSine({ frequency, seconds, amplitude: AMPLITUDE, sampleRate });
        return { sample: createTestSample(sine, { sampleRate, ...convertRateToTuning(rate) }) };
    });
    const { left } = await renderTimeline(
        createTestScene(pads),
        tones.length * toneFrames,
        tones.map((_, padIndex) => [padIndex * toneFrames, pressPad(padIndex)]),
        { sampleRate: deviceRate },
    );
    return findWorstFigures(
        tones.map(({ frequency, rate = 1 }, padIndex) => {
            const start = padIndex * toneFrames + SETTLING_FRAMES;
            const spectrum = computeSpectrum(
                left.subarray(start, start + WINDOW_FRAMES),
                deviceRate,
            );
            const toneHz = frequency * rate;
            return {
                gainDb: convertToDecibels(measureBandAmplitude(spectrum, toneHz) / AMPLITUDE),
                spurDb: convertToDecibels(
                    measureLargestSpur(spectrum, toneHz, maxSpurHz) / AMPLITUDE,
                ),
            };
        }),
    );
}

export function findWorstFigures(results: { gainDb: number; spurDb: number }[]) {
    return {
        gainDb: Math.min(...results.map(({ gainDb }) => gainDb)),
        spurDb: Math.max(...results.map(({ spurDb }) => spurDb)),
    };
}

/** Both limits, and one random value in each of `count` equal parts between them. */
function coverRange(random: () => number, min: number, max: number, count: number): number[] {
    const drawValue = (_: unknown, index: number) =>
        min + ((max - min) * (index + random())) / count;
    return [min, ...Array.from({ length: count }, drawValue), max];
}

/** The largest spur of 1 and 10 kHz played a semitone up, and the gain of 16 kHz. */
export async function measurePitchSpur() {
    const rate = 1.0595;
    const tones = [1000, 10_000].map((frequency) => ({ frequency, rate }));
    const { spurDb } = await measureTones(tones, { maxSpurHz: Infinity });
    const { gainDb } = await measureTones([{ frequency: 16_000, rate }]);
    return { spurDb, gainDb };
}

/** The largest audible alias of tones up to 20 kHz at rates from 1.1 to 4. */
export async function measurePitchAlias(seed: number, rateCount: number) {
    const random = createRandom(seed);
    // A kernel is at its worst at the top of its range of rates.
    const rates = [...coverRange(random, 1.1, 4, rateCount), 1.3999, 1.4999, 1.9999, 2.9999];
    const results = [];
    for (const rate of rates) {
        const stopbandEdgeHz = Math.min(
            (DEFAULT_SAMPLE_RATE - MAX_AUDIBLE_HZ) / rate,
            MAX_AUDIBLE_HZ,
        );
        const frequencies = [...coverRange(random, 100, MAX_AUDIBLE_HZ, 13), stopbandEdgeHz];
        results.push(await measureTones(frequencies.map((frequency) => ({ frequency, rate }))));
    }
    return findWorstFigures(results).spurDb;
}

/** The largest audible spur of any tone in a file at `sampleRate`, and the gain up to 20 kHz. */
export async function measureImportSpur(
    seed: number,
    sampleRate: number,
    deviceRate = DEFAULT_SAMPLE_RATE,
) {
    const random = createRandom(seed);
    const measureRange = (minHz: number, maxHz: number) => {
        const tones = coverRange(random, minHz, maxHz, 14).map((frequency) => ({
            frequency,
            sampleRate,
        }));
        return measureTones(tones, { deviceRate });
    };
    const passbandHz = MAX_AUDIBLE_HZ * Math.min(sampleRate / 44_100, 1);
    const passband = await measureRange(100, passbandHz);
    const stopbandHz = deviceRate - MAX_AUDIBLE_HZ;
    if (stopbandHz >= sampleRate / 2) return passband;
    const { spurDb } = await measureRange(stopbandHz, sampleRate / 2);
    return findWorstFigures([passband, { gainDb: 0, spurDb }]);
}
