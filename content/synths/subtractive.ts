import { applyEnvelope, type Audio, type Curve, mixClips } from '../dsp/audio';
import { type Adsr, createAdsr, createDecay } from '../dsp/envelopes';
import { applyFilter } from '../dsp/filter';
import { saturateAudio } from '../dsp/level';
import { renderNoise } from '../dsp/noise';
import { convertNoteToHz, renderOscillator, type Waveform } from '../dsp/oscillator';
import { createRandom } from '../random';
import type { Instrument, NoteEvent } from './instrument';

const VIBRATO_RATE_HZ = 5.4;
const VIBRATO_ONSET_SECONDS = 0.45;

interface Oscillator {
    waveform: Waveform;
    gain?: number;
    octave?: number;
    cents?: number;
    pan?: number;
}

/** A 24 dB/octave low-pass. */
interface Filter {
    /** The cutoff at C4. It follows the note by half an octave per octave. */
    cutoffHz: number;
    q?: number;
    /** Raises the cutoff by `octaves` at full velocity. Times are in seconds. */
    sweep?: { octaves: number; attack?: number; decay: number };
}

export interface Formant {
    hz: number;
    q: number;
    gain: number;
}

export interface SubtractivePatch {
    oscillators: Oscillator[];
    noiseGain?: number;
    formants?: Formant[];
    filter: Filter;
    envelope: Adsr;
    drive?: number;
    vibratoCents?: number;
    /** The note starts this far from its pitch and settles in `seconds`. */
    bend?: { semitones: number; seconds: number };
}

/** Detuned saws, spread evenly over ±`cents`, that alternate between the sides. */
export function createUnison(count: number, cents: number, width: number): Oscillator[] {
    return Array.from({ length: count }, (_, index) => {
        const offset = (2 * index) / (count - 1) - 1;
        const side = Math.min(index, count - 1 - index) % 2 === 0 ? 1 : -1;
        return {
            waveform: 'saw',
            gain: 1 - 0.45 * Math.abs(offset),
            cents: cents * offset,
            pan: width * side * Math.sign(offset),
        };
    });
}

function createPitchCurve({ vibratoCents = 0, bend }: SubtractivePatch, note: number): Curve {
    const hz = convertNoteToHz(note);
    if (!vibratoCents && !bend) return () => hz;
    const bendDecay = createDecay(bend?.seconds ?? 1);
    return (seconds) => {
        const depth = (vibratoCents / 100) * Math.min(1, seconds / VIBRATO_ONSET_SECONDS) ** 2;
        const vibrato = depth * Math.sin(2 * Math.PI * VIBRATO_RATE_HZ * seconds);
        return convertNoteToHz(note + vibrato + (bend?.semitones ?? 0) * bendDecay(seconds));
    };
}

function renderSources(patch: SubtractivePatch, note: number, seconds: number): Audio {
    const getRandom = createRandom(note);
    const clips = patch.oscillators.map(({ waveform, gain, octave = 0, cents = 0, pan }) => {
        const pitch = createPitchCurve(patch, note + 12 * octave + cents / 100);
        // Detuned oscillators that start in phase give an audible flanging sweep.
        const startPhase = cents === 0 ? 0 : getRandom();
        return { audio: renderOscillator(waveform, pitch, seconds, startPhase), gain, pan };
    });
    if (!patch.noiseGain) return mixClips(clips);
    return mixClips([...clips, { audio: renderNoise(seconds, note), gain: patch.noiseGain }]);
}

function applyFormants(audio: Audio, formants: Formant[]): Audio {
    return mixClips(
        formants.map(({ hz, q, gain }) => ({ audio: applyFilter(audio, 'bandPass', hz, q), gain })),
    );
}

function createCutoffCurve({ cutoffHz, sweep }: Filter, { note, velocity }: NoteEvent): Curve {
    const baseHz = cutoffHz * 2 ** ((note - 60) / 24);
    if (!sweep) return () => baseHz;
    const { octaves, attack = 0.0005, decay } = sweep;
    const envelope = createAdsr({ attack, decay, sustain: 0, release: decay }, Infinity);
    return (seconds) => baseHz * 2 ** (octaves * velocity * envelope(seconds));
}

export function createSubtractiveSynth(patch: SubtractivePatch): Instrument {
    return (event) => {
        let audio = renderSources(patch, event.note, event.gateSeconds + patch.envelope.release);
        if (patch.formants) audio = applyFormants(audio, patch.formants);
        const cutoff = createCutoffCurve(patch.filter, event);
        audio = applyFilter(
            applyFilter(audio, 'lowPass', cutoff, 0.6),
            'lowPass',
            cutoff,
            patch.filter.q ?? 1,
        );
        if (patch.drive) audio = saturateAudio(audio, patch.drive);
        return applyEnvelope(audio, createAdsr(patch.envelope, event.gateSeconds));
    };
}
