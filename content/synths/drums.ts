import { applyEnvelope, type Audio, type Curve, mixClips } from '../dsp/audio';
import { createAdsr, createDecay } from '../dsp/envelopes';
import { applyFilter, limitBand } from '../dsp/filter';
import { normalizePeak, saturateAudio } from '../dsp/level';
import { renderNoise } from '../dsp/noise';
import { convertNoteToHz, renderOscillator } from '../dsp/oscillator';
import { type Mode, renderModes, renderStrike } from './modal';

interface SweptDrum {
    /** The MIDI note on which the pitch settles. */
    note: number;
    /** The starting pitch as a multiple of the final one. */
    sweepRatio: number;
    sweepSeconds: number;
    holdSeconds: number;
    decaySeconds: number;
    clickGain: number;
    drive: number;
}

/** A sine that falls in pitch: the kick and toms of an analogue drum machine. */
export function renderSweptDrum(drum: SweptDrum): Audio {
    const hz = convertNoteToHz(drum.note);
    const sweep = createDecay(drum.sweepSeconds);
    const transientSweep = createDecay(0.018);
    const pitch: Curve = (seconds) =>
        hz * (1 + (drum.sweepRatio - 1) * sweep(seconds)) +
        2500 * drum.clickGain * transientSweep(seconds);
    const tone = renderOscillator('sine', pitch, drum.holdSeconds + drum.decaySeconds);
    const body = applyEnvelope(tone, createDecay(drum.decaySeconds, drum.holdSeconds));
    return mixClips([
        { audio: saturateAudio(body, drum.drive) },
        { audio: renderStrike(3200, 0.025), gain: drum.clickGain },
    ]);
}

interface Snare {
    note: number;
    bodySeconds: number;
    noiseSeconds: number;
    noiseBandHz: [number, number];
    noiseGain: number;
}

export function renderSnare({
    note,
    bodySeconds,
    noiseSeconds,
    noiseBandHz,
    noiseGain,
}: Snare): Audio {
    const head = {
        sweepRatio: 1.6,
        sweepSeconds: 0.05,
        holdSeconds: 0.004,
        clickGain: 0.1,
        drive: 1,
    };
    const noise = normalizePeak(limitBand(renderNoise(noiseSeconds, note), ...noiseBandHz));
    const mix = mixClips([
        { audio: renderSweptDrum({ ...head, note, decaySeconds: bodySeconds }), gain: 0.7 },
        {
            audio: renderSweptDrum({ ...head, note: note + 9, decaySeconds: 0.6 * bodySeconds }),
            gain: 0.3,
        },
        { audio: applyEnvelope(noise, createDecay(noiseSeconds, 0.012)), gain: noiseGain },
    ]);
    return saturateAudio(mix, 1.8);
}

interface Clap {
    centreHz: number;
    /** The time between the bursts that imitate several hands. */
    spacingSeconds: number;
    decaySeconds: number;
    width: number;
}

export function renderClap({ centreHz, spacingSeconds, decaySeconds, width }: Clap): Audio {
    const tailStartSeconds = 3 * spacingSeconds;
    const burst = createDecay(2.2 * spacingSeconds);
    const tail = createDecay(decaySeconds, tailStartSeconds);
    const noise = renderNoise(tailStartSeconds + decaySeconds, centreHz, width);
    const bursts = applyEnvelope(noise, (seconds) =>
        seconds < tailStartSeconds ? burst(seconds % spacingSeconds) : 0.8 * tail(seconds),
    );
    const resonances = mixClips([
        { audio: applyFilter(bursts, 'bandPass', centreHz, 2.2) },
        { audio: applyFilter(bursts, 'bandPass', 2.3 * centreHz, 1.2), gain: 0.35 },
    ]);
    return saturateAudio(applyFilter(resonances, 'highPass', 400), 1.8);
}

interface StruckDrum {
    note: number;
    modes: Mode[];
    strike: { hz: number; seconds: number; gain: number };
}

/** A skin, block or bell, described by its resonances. */
export function renderStruckDrum({ note, modes, strike }: StruckDrum): Audio {
    const seconds = Math.max(...modes.map(([, , decaySeconds]) => decaySeconds));
    const mix = mixClips([
        { audio: normalizePeak(renderModes(modes, convertNoteToHz(note), seconds)) },
        { audio: renderStrike(strike.hz, strike.seconds), gain: strike.gain },
    ]);
    return saturateAudio(mix, 1.4);
}

export function renderShaker(centreHz: number, attack: number, decay: number): Audio {
    const noise = applyFilter(renderNoise(attack + decay, centreHz), 'bandPass', centreHz, 1.6);
    const envelope = createAdsr({ attack, decay, sustain: 0, release: decay }, Infinity);
    return applyEnvelope(limitBand(noise, centreHz / 2, 13_000), envelope);
}

/** Two square waves a fifth apart through a band-pass. */
export function renderCowbell(note: number): Audio {
    const squares = [note, note + 7].map((pitch) => ({
        audio: renderOscillator('square', () => convertNoteToHz(pitch), 0.5),
    }));
    const tone = applyFilter(mixClips(squares), 'bandPass', 1.8 * convertNoteToHz(note), 1.8);
    const impact = createDecay(0.07);
    const ring = createDecay(0.55);
    return applyEnvelope(tone, (seconds) => impact(seconds) + 0.5 * ring(seconds));
}
