import { applyEnvelope, type Audio, type Curve, fadeOut, mixClips } from '../dsp/audio';
import { createDecay, createSweep } from '../dsp/envelopes';
import { applyFilter, limitBand } from '../dsp/filter';
import { saturateAudio } from '../dsp/level';
import { renderNoise } from '../dsp/noise';
import { convertNoteToHz, renderOscillator, type Waveform } from '../dsp/oscillator';
import { renderSweptDrum } from './drums';

function renderNoiseSweep(startHz: number, endHz: number, seconds: number): Audio {
    const centreHz = createSweep(startHz, endHz, seconds);
    const band = applyFilter(renderNoise(seconds, startHz, 0.7), 'bandPass', centreHz, 2);
    return limitBand(band, 150, 12_000);
}

export function renderRiser(seconds: number): Audio {
    const pitch = createSweep(convertNoteToHz(48), convertNoteToHz(84), seconds);
    const tone = applyFilter(renderOscillator('saw', pitch, seconds), 'lowPass', 3000);
    const mix = mixClips([
        { audio: renderNoiseSweep(400, 8000, seconds) },
        { audio: tone, gain: 0.1 },
    ]);
    return fadeOut(applyEnvelope(mix, createSweep(0.25, 1, seconds)), 0.03);
}

export function renderDownSweep(seconds: number): Audio {
    return fadeOut(renderNoiseSweep(8000, 250, seconds), seconds);
}

export function renderImpact(seconds: number): Audio {
    const boom = renderSweptDrum({
        note: 31,
        sweepRatio: 3,
        sweepSeconds: 0.4,
        holdSeconds: 0.03,
        decaySeconds: seconds,
        clickGain: 0.3,
        drive: 2.5,
    });
    const noise = limitBand(renderNoise(seconds, 7, 0.8), 200, createSweep(6000, 400, seconds));
    return mixClips([
        { audio: boom },
        { audio: applyEnvelope(noise, createDecay(seconds)), gain: 0.8 },
    ]);
}

export function renderPitchDrop(
    waveform: Waveform,
    startHz: number,
    endHz: number,
    seconds: number,
): Audio {
    const tone = renderOscillator(waveform, createSweep(startHz, endHz, seconds), seconds);
    return fadeOut(saturateAudio(applyFilter(tone, 'lowPass', 5000), 1.3), 0.8 * seconds);
}

/** Swings between C5 and C6. */
export function renderSiren(rateHz: number, seconds: number): Audio {
    const pitch: Curve = (time) => convertNoteToHz(78 - 6 * Math.cos(2 * Math.PI * rateHz * time));
    return fadeOut(applyFilter(renderOscillator('square', pitch, seconds), 'lowPass', 2600), 0.3);
}
