import { mixToMono } from '../dsp/audio';
import {
    renderDownSweep,
    renderImpact,
    renderPitchDrop,
    renderRiser,
    renderSiren,
} from '../synths/transitions';
import { defineSounds } from './soundSpec';

/** One bar at 120 BPM. */
const BAR_SECONDS = 2;

export const TRANSITION_SOUNDS = defineSounds('FX', {
    Riser: () => renderRiser(BAR_SECONDS),
    'Down Sweep': () => mixToMono(renderDownSweep(BAR_SECONDS)),
    Impact: () => renderImpact(1.4),
    'Sub Drop': () => renderPitchDrop('triangle', 131, 33, 1.2),
    Laser: () => renderPitchDrop('saw', 4200, 130, 0.22),
    Siren: () => renderSiren(4, 1.5),
});
