import { applyEnvelope, type Audio, countFrames, mixClips } from '../dsp/audio';
import { createDecay, createSweep } from '../dsp/envelopes';
import { applyFilter, limitBand } from '../dsp/filter';
import { normalizePeak, saturateAudio } from '../dsp/level';
import { renderNoise } from '../dsp/noise';
import { renderOscillator } from '../dsp/oscillator';
import { createRandom } from '../random';
import { type Mode, renderModes, renderStrike } from './modal';

/** Inharmonic ratios, whose upper harmonics form a dense metallic cluster. */
const METAL_RATIOS = [1, 1.483, 1.8, 2.546, 2.63, 3.897];

interface HiHat {
    baseHz: number;
    highPassHz: number;
    decaySeconds: number;
    /** White noise relative to the metallic cluster. */
    noiseGain: number;
}

export function renderHiHat({ baseHz, highPassHz, decaySeconds, noiseGain }: HiHat): Audio {
    const getRandom = createRandom(baseHz);
    const squares = METAL_RATIOS.map((ratio) => ({
        audio: renderOscillator('square', () => baseHz * ratio, decaySeconds, getRandom()),
    }));
    const source = mixClips([
        ...squares,
        { audio: renderNoise(decaySeconds, baseHz), gain: noiseGain },
    ]);
    const band = limitBand(applyFilter(source, 'highPass', highPassHz, 1.1), highPassHz, 13_000);
    return applyEnvelope(band, createDecay(decaySeconds, 0.06 * decaySeconds));
}

/** Modes at random frequencies within `bandHz`. The higher ones decay sooner. */
function renderPlate(
    modeCount: number,
    bandHz: [number, number],
    decaySeconds: number,
    seed: number,
): Audio {
    const getRandom = createRandom(seed);
    const [lowHz, highHz] = bandHz;
    const modes = Array.from({ length: modeCount }, (): Mode => {
        const position = getRandom();
        const ratio = 1 + (highHz / lowHz - 1) * position;
        return [ratio, 2 * getRandom() - 1, decaySeconds * (1 - 0.55 * position)];
    });
    // The modes add up to a spike at the onset, which saturation removes.
    return normalizePeak(saturateAudio(renderModes(modes, lowHz, decaySeconds), 1.5));
}

export function renderCrash(highPassHz: number, decaySeconds: number): Audio {
    const plates = [-0.8, 0.8].map((pan, index) => ({
        audio: renderPlate(120, [420, 13_000], decaySeconds, highPassHz + index),
        pan,
    }));
    const wash = applyEnvelope(
        renderNoise(decaySeconds, highPassHz, 0.6),
        createDecay(decaySeconds),
    );
    const mix = mixClips([...plates, { audio: wash, gain: 0.6 }]);
    return limitBand(mix, highPassHz, createSweep(13_000, 6000, decaySeconds));
}

/** The jingles collide three times within 25 ms. */
export function renderTambourine(decaySeconds: number): Audio {
    const collisions = [0, 0.009, 0.024].map((startSeconds, index) => ({
        audio: renderPlate(40, [4800, 12_500], decaySeconds, index),
        startFrame: countFrames(startSeconds),
        gain: 0.7 ** index,
    }));
    return mixClips([...collisions, { audio: renderStrike(6000, 0.12), gain: 0.6 }]);
}
