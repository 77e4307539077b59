/** Finds the tempo of freely played onsets by fitting a grid of sixteenths to them. */
export const SIXTEENTHS_PER_BEAT = 4;

const MIN_DETECTED_BPM = 80;
const MAX_DETECTED_BPM = 200;
/** Onsets closer than this are one chord. */
const CHORD_SECONDS = 0.05;
/** Fewer onsets fit any tempo. */
const MIN_ONSET_COUNT = 3;
/** The standard deviation of a player's timing. */
const JITTER_SECONDS = 0.02;
/** The share of each timing error that moves the grid, so that it follows a drifting player. */
const PHASE_CORRECTION = 0.5;
/** The cost of an onset by its sixteenth within the beat. It settles 3:2 and 4:3 ambiguities. */
const SYNCOPATION_COSTS = [0, 0.9, 0.3, 0.9];
/** Exceeds what doubling the tempo saves in syncopation, so a fast tempo wins only by its fit. */
const DOUBLE_TIME_COST = 0.65;

interface GridFit {
    /** Each onset's position, in sixteenths after the first. */
    positions: number[];
    /** The mean over all onsets; lower is better. */
    cost: number;
}

function fitGrid(timesSeconds: number[], bpm: number): GridFit {
    const sixteenthSeconds = 60 / bpm / SIXTEENTHS_PER_BEAT;
    let originSeconds = timesSeconds[0];
    let totalCost = 0;
    const positions = timesSeconds.map((time) => {
        const position = Math.round((time - originSeconds) / sixteenthSeconds);
        const errorSeconds = time - originSeconds - position * sixteenthSeconds;
        originSeconds += errorSeconds * PHASE_CORRECTION;
        totalCost += (errorSeconds / JITTER_SECONDS) ** 2 / 2;
        totalCost += SYNCOPATION_COSTS[position % SIXTEENTHS_PER_BEAT];
        return position;
    });
    const tempoCost = bpm >= 2 * MIN_DETECTED_BPM ? DOUBLE_TIME_COST : 0;
    return { positions, cost: totalCost / timesSeconds.length + tempoCost };
}

/** Whole BPM, or null if there are too few onsets. `timesSeconds` ascends and starts on a beat. */
export function detectBpm(timesSeconds: number[]): number | null {
    const onsetTimes = timesSeconds.filter(
        (time, i) => i === 0 || time - timesSeconds[i - 1] > CHORD_SECONDS,
    );
    if (onsetTimes.length < MIN_ONSET_COUNT) return null;
    let best = { bpm: MIN_DETECTED_BPM, cost: Infinity };
    for (let bpm = MIN_DETECTED_BPM; bpm <= MAX_DETECTED_BPM; bpm++) {
        const { cost } = fitGrid(timesSeconds, bpm);
        if (cost < best.cost) best = { bpm, cost };
    }
    return best.bpm;
}

/** Each onset's position in beats after the first, on the grid of sixteenths at `bpm`. */
export function quantizeToBeats(timesSeconds: number[], bpm: number): number[] {
    return fitGrid(timesSeconds, bpm).positions.map((position) => position / SIXTEENTHS_PER_BEAT);
}
