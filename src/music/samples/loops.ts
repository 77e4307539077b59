/** How a sample's length, tempo and bar count relate. */
import type { Sample, Sound } from '@/music/sample';
import { fitSlicesToHandles } from '@/music/slicer/slices';
import { clampValue } from '@/utils/valueRange';
import type { SampleKind } from '@engine/protocol/enums';
import { MAX_LOOP_BARS } from '@engine/protocol/limits';

/** Seconds in a 4/4 bar at 1 BPM. */
const BAR_SECONDS_AT_ONE_BPM = 240;
/** Relative error within which a length counts as a whole number of bars. */
export const BAR_TOLERANCE = 0.01;
/** The shortest length that rounds to one bar by ratio. */
const MIN_LOOP_BARS = Math.SQRT1_2;
/** Shorter audio is a click or a single cycle, which no rate can stretch to a bar. */
export const MIN_LOOP_SECONDS = 0.05;
export const INAUDIBLE_SEMITONES = 0.05;

export type LoopTiming = Pick<Sound, 'kind' | 'bars' | 'sourceBpm'>;

export const ONE_SHOT_TIMING: LoopTiming = { kind: 'oneShot', bars: null, sourceBpm: null };

export function getSoundSeconds(sound: Pick<Sound, 'frames' | 'sampleRate'>): number {
    return sound.frames / sound.sampleRate;
}

/** The length between the handles. */
export function getSelectionSeconds(sample: Sample): number {
    return (sample.endFrame - sample.startFrame) / sample.sampleRate;
}

export function countBars(seconds: number, bpm: number): number {
    return (seconds * bpm) / BAR_SECONDS_AT_ONE_BPM;
}

export function getBarsSeconds(bars: number, bpm: number): number {
    return (bars * BAR_SECONDS_AT_ONE_BPM) / bpm;
}

/** The nearest power of two from 1 to 8, by ratio: 3 gives 4 and 6 gives 8. */
export function roundBars(exactBars: number): number {
    return clampValue(2 ** Math.round(Math.log2(exactBars)), 1, MAX_LOOP_BARS);
}

export function exceedsLoopLimit(exactBars: number): boolean {
    return exactBars > MAX_LOOP_BARS * (1 + BAR_TOLERANCE);
}

export function createLoopTiming(seconds: number, bars: number): LoopTiming {
    if (seconds < MIN_LOOP_SECONDS) return ONE_SHOT_TIMING;
    return { kind: 'loop', bars, sourceBpm: (bars * BAR_SECONDS_AT_ONE_BPM) / seconds };
}

/** How far following the scene's tempo by rate transposes a loop. */
export function getPitchShiftSemitones(sourceBpm: number, sceneBpm: number): number {
    return 12 * Math.log2(sceneBpm / sourceBpm);
}

export function isAtLeastOneBar(seconds: number, bpm: number): boolean {
    return countBars(seconds, bpm) >= MIN_LOOP_BARS;
}

/** Declares the selection to be `bars` long, which changes its rate. */
export function setSampleBars(sample: Sample, bars: number): Sample {
    return { ...sample, ...createLoopTiming(getSelectionSeconds(sample), bars) };
}

/** A selection over the loop limit gets its end handle moved to 8 bars. */
export function setSampleKind(sample: Sample, kind: SampleKind, sceneBpm: number): Sample {
    if (kind === sample.kind) return sample;
    if (kind === 'oneShot') return { ...sample, ...ONE_SHOT_TIMING };
    const bpm = sample.sourceBpm ?? sceneBpm;
    const exactBars = countBars(getSelectionSeconds(sample), bpm);
    const limitFrames = Math.round(getBarsSeconds(MAX_LOOP_BARS, bpm) * sample.sampleRate);
    const endFrame = exceedsLoopLimit(exactBars)
        ? sample.startFrame + limitFrames
        : sample.endFrame;
    return setSampleBars(fitSlicesToHandles({ ...sample, endFrame }), roundBars(exactBars));
}
