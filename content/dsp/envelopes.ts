import type { Curve } from './audio';

const NEPERS_PER_60_DB = Math.log(1000);

/** Holds 1 for `holdSeconds`, then falls exponentially by 60 dB in `decaySeconds`. */
export function createDecay(decaySeconds: number, holdSeconds = 0): Curve {
    return (seconds) =>
        Math.exp((-NEPERS_PER_60_DB * Math.max(0, seconds - holdSeconds)) / decaySeconds);
}

/** Times are in seconds. `decay` and `release` are the times to fall by 60 dB. */
export interface Adsr {
    attack: number;
    decay: number;
    sustain: number;
    release: number;
}

export function createAdsr({ attack, decay, sustain, release }: Adsr, gateSeconds: number): Curve {
    const decayCurve = createDecay(decay, attack);
    const releaseCurve = createDecay(release, gateSeconds);
    return (seconds) =>
        Math.sin((Math.PI / 2) * Math.min(1, seconds / attack)) *
        (sustain + (1 - sustain) * decayCurve(seconds)) *
        releaseCurve(seconds);
}

/** Moves from `startValue` to `endValue` by equal ratios, as a pitch or a cutoff should. */
export function createSweep(startValue: number, endValue: number, sweepSeconds: number): Curve {
    return (seconds) => startValue * (endValue / startValue) ** Math.min(1, seconds / sweepSeconds);
}
