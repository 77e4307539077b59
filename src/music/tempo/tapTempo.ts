import { clampBpm } from './tempo';

const MAX_INTERVAL_COUNT = 4;
const RESET_GAP_MS = 2000;

/** Returns the tap times that count towards the tempo after a tap at `timeMs`. */
export function appendTap(tapTimesMs: readonly number[], timeMs: number): number[] {
    const previousTimeMs = tapTimesMs.at(-1) ?? -Infinity;
    if (Math.abs(timeMs - previousTimeMs) >= RESET_GAP_MS) return [timeMs];
    return [...tapTimesMs.slice(-MAX_INTERVAL_COUNT), timeMs];
}

/** Whole BPM from the mean interval, or null before the second tap. */
export function calculateTappedBpm(tapTimesMs: readonly number[]): number | null {
    const intervalCount = tapTimesMs.length - 1;
    if (intervalCount < 1) return null;
    const meanIntervalMs = (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
    return clampBpm(Math.round(60_000 / meanIntervalMs));
}
