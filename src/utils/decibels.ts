/** All functions are worklets. */
import { clampValue } from './valueRange';

export function convertDbToGain(decibels: number): number {
    'worklet';
    return 10 ** (decibels / 20);
}

export function convertGainToDb(gain: number): number {
    'worklet';
    return 20 * Math.log10(gain);
}

/** The position on a meter that shows the `rangeDb` decibels below full scale. */
export function convertDbToMeterFraction(decibels: number, rangeDb: number): number {
    'worklet';
    return clampValue(1 + decibels / rangeDb, 0, 1);
}
