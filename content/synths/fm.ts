import {
    applyEnvelope,
    type Audio,
    countFrames,
    mixClips,
    SAMPLE_RATE,
    sampleCurve,
} from '../dsp/audio';
import { createAdsr, createDecay } from '../dsp/envelopes';
import { convertNoteToHz } from '../dsp/oscillator';
import type { Instrument, NoteEvent } from './instrument';

const ATTACK_SECONDS = 0.002;

/** A sine carrier at the note's pitch, phase-modulated by a sine at `ratio` times that pitch. */
interface OperatorPair {
    ratio: number;
    /** The modulation index falls from the first value to the second in `indexDecaySeconds`. */
    indexRange: [number, number];
    indexDecaySeconds: number;
    decaySeconds: number;
    gain: number;
}

interface FmPatch {
    pairs: OperatorPair[];
    releaseSeconds: number;
}

function renderPair(pair: OperatorPair, event: NoteEvent, release: number): Audio {
    const [startIndex, endIndex] = pair.indexRange;
    const indexDecay = createDecay(pair.indexDecaySeconds);
    const indexes = sampleCurve(
        (seconds) => event.velocity * (endIndex + (startIndex - endIndex) * indexDecay(seconds)),
        countFrames(event.gateSeconds + release),
    );
    const phaseStep = (2 * Math.PI * convertNoteToHz(event.note)) / SAMPLE_RATE;
    const output = new Float32Array(indexes.length);
    for (let i = 0; i < output.length; i++) {
        const phase = i * phaseStep;
        output[i] = Math.sin(phase + indexes[i] * Math.sin(phase * pair.ratio));
    }
    const envelope = { attack: ATTACK_SECONDS, decay: pair.decaySeconds, sustain: 0, release };
    return applyEnvelope([output], createAdsr(envelope, event.gateSeconds));
}

export function createFmSynth({ pairs, releaseSeconds }: FmPatch): Instrument {
    return (event) =>
        mixClips(
            pairs.map((pair) => ({
                audio: renderPair(pair, event, releaseSeconds),
                gain: pair.gain,
            })),
        );
}
