import { applyEnvelope, type Audio, countFrames, mixClips, SAMPLE_RATE } from '../dsp/audio';
import { createAdsr, createDecay } from '../dsp/envelopes';
import { applyFilter } from '../dsp/filter';
import { normalizePeak } from '../dsp/level';
import { renderNoise } from '../dsp/noise';
import { convertNoteToHz } from '../dsp/oscillator';
import { createRandom } from '../random';
import type { Instrument, NoteEvent } from './instrument';

const MAX_MODE_HZ = 17_000;

/** One resonance of a struck or plucked body. */
export type Mode = [frequencyRatio: number, gain: number, decaySeconds: number];

/** Sums decaying sines, each computed by a two-pole recurrence. */
export function renderModes(modes: Mode[], baseHz: number, seconds: number): Audio {
    const output = new Float32Array(countFrames(seconds));
    for (const [frequencyRatio, gain, decaySeconds] of modes) {
        if (baseHz * frequencyRatio > MAX_MODE_HZ) continue;
        const phaseStep = (2 * Math.PI * baseHz * frequencyRatio) / SAMPLE_RATE;
        const radius = createDecay(decaySeconds)(1 / SAMPLE_RATE);
        const feedback = 2 * radius * Math.cos(phaseStep);
        // The mode is 90 dB down after 1.5 decay times.
        const endFrame = Math.min(output.length, countFrames(1.5 * decaySeconds));
        let previous = 0;
        let current = gain * Math.sin(phaseStep);
        for (let i = 1; i < endFrame; i++) {
            output[i] += current;
            const next = feedback * current - radius * radius * previous;
            previous = current;
            current = next;
        }
    }
    return [output];
}

/** The contact noise of a stick, hammer or finger, with a peak of 1. */
export function renderStrike(centreHz: number, decaySeconds: number): Audio {
    const noise = applyFilter(renderNoise(decaySeconds, centreHz), 'bandPass', centreHz, 0.9);
    const softened = applyFilter(noise, 'lowPass', 3 * centreHz);
    return normalizePeak(applyEnvelope(softened, createDecay(decaySeconds)));
}

interface ModalPatch {
    modes: Mode[] | ((event: NoteEvent) => Mode[]);
    strike: { hz: number; gain: number };
    releaseSeconds: number;
}

export function createModalSynth({ modes, strike, releaseSeconds }: ModalPatch): Instrument {
    const envelope = { attack: 0.001, decay: 1, sustain: 1, release: releaseSeconds };
    return (event) => {
        const body = renderModes(
            typeof modes === 'function' ? modes(event) : modes,
            convertNoteToHz(event.note),
            event.gateSeconds + releaseSeconds,
        );
        const struck = mixClips([
            { audio: normalizePeak(body) },
            { audio: renderStrike(strike.hz, 0.04), gain: strike.gain * event.velocity },
        ]);
        return applyEnvelope(struck, createAdsr(envelope, event.gateSeconds));
    };
}

interface StringModel {
    /** Where the string is excited, as a fraction of its length. */
    position: number;
    /** Harmonics above this frequency roll off, at full velocity. */
    brightnessHz: number;
    /** The decay time of the lowest modes. A mode at `dampingHz` decays twice as fast. */
    decaySeconds: number;
    dampingHz: number;
    inharmonicity: number;
    /** Adds a second, slowly decaying string this far out of tune, as a piano has. */
    unisonCents?: number;
}

const STRING_HARMONIC_COUNT = 36;

export function createStringModes(model: StringModel): (event: NoteEvent) => Mode[] {
    return ({ note, velocity }) => {
        const getRandom = createRandom(note);
        const modes: Mode[] = [];
        for (let harmonic = 1; harmonic <= STRING_HARMONIC_COUNT; harmonic++) {
            const ratio = harmonic * Math.sqrt(1 + model.inharmonicity * (harmonic ** 2 - 1));
            const hz = ratio * convertNoteToHz(note);
            const rollOff = 1 / (1 + (hz / (model.brightnessHz * velocity)) ** 2);
            const gain =
                (rollOff * Math.sin(Math.PI * harmonic * model.position)) / harmonic ** 1.2;
            const decaySeconds = model.decaySeconds / (1 + hz / model.dampingHz);
            modes.push([ratio, gain, decaySeconds]);
            if (model.unisonCents) {
                const cents = model.unisonCents * (2 * getRandom() - 1);
                modes.push([ratio * 2 ** (cents / 1200), 0.4 * gain, 3 * decaySeconds]);
            }
        }
        return modes;
    };
}
