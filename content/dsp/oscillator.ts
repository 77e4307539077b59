import { type Audio, countFrames, type Curve, SAMPLE_RATE, sampleCurve } from './audio';

const TABLE_LENGTH = 8192;
const MAX_HARMONIC_HZ = 18_000;
const MAX_HARMONIC_COUNT = 400;

/** The amplitude of each harmonic, counted from 1. */
const SPECTRA = {
    sine: (harmonic) => (harmonic === 1 ? 1 : 0),
    triangle: (harmonic) => Math.sin((harmonic * Math.PI) / 2) / harmonic ** 2,
    saw: (harmonic) => 0.64 / harmonic,
    square: (harmonic) => (harmonic % 2) / harmonic,
    pulse: (harmonic) => Math.sin((harmonic * Math.PI) / 4) / harmonic,
    organ: (harmonic) => [0.6, 0.42, 0.36, 0.16, 0, 0.08, 0, 0.07][harmonic - 1] ?? 0,
} satisfies Record<string, (harmonic: number) => number>;

export type Waveform = keyof typeof SPECTRA;

const SINE_TABLE = Float64Array.from({ length: TABLE_LENGTH }, (_, i) =>
    Math.sin((2 * Math.PI * i) / TABLE_LENGTH),
);
const tableCache = new Map<string, Float32Array>();

function getWavetable(waveform: Waveform, harmonicCount: number): Float32Array {
    const key = `${waveform} ${harmonicCount}`;
    const cachedTable = tableCache.get(key);
    if (cachedTable) return cachedTable;

    // The extra entry repeats the first, for interpolation.
    const table = new Float32Array(TABLE_LENGTH + 1);
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
        const amplitude = SPECTRA[waveform](harmonic);
        if (amplitude === 0) continue;
        for (let i = 0; i <= TABLE_LENGTH; i++) {
            table[i] += amplitude * SINE_TABLE[(i * harmonic) % TABLE_LENGTH];
        }
    }
    tableCache.set(key, table);
    return table;
}

export function convertNoteToHz(note: number): number {
    return 440 * 2 ** ((note - 69) / 12);
}

/** Band-limited: the table holds no harmonic that could alias at the curve's highest frequency. */
export function renderOscillator(
    waveform: Waveform,
    frequencyHz: Curve,
    seconds: number,
    startPhase = 0,
): Audio {
    const frequencies = sampleCurve(frequencyHz, countFrames(seconds));
    let maxHz = 0;
    for (let i = 0; i < frequencies.length; i++) maxHz = Math.max(maxHz, frequencies[i]);
    const harmonicCount = Math.min(MAX_HARMONIC_COUNT, Math.floor(MAX_HARMONIC_HZ / maxHz));
    const table = getWavetable(waveform, harmonicCount);

    const output = new Float32Array(frequencies.length);
    const entriesPerHz = TABLE_LENGTH / SAMPLE_RATE;
    let position = startPhase * TABLE_LENGTH;
    for (let i = 0; i < output.length; i++) {
        const index = Math.floor(position);
        output[i] = table[index] + (table[index + 1] - table[index]) * (position - index);
        position += frequencies[i] * entriesPerHz;
        if (position >= TABLE_LENGTH) position -= TABLE_LENGTH;
    }
    return [output];
}
