/** The mapping between a control's travel and its value. All functions are worklets. */
export interface ValueRange {
    min: number;
    max: number;
    /** The value's resolution. */
    step: number;
    /** Above 1, low values get more of the travel: 3 suits times. Defaults to 1. */
    exponent?: number;
}

/** Removes binary rounding residue, so that 3 × 0.1 is stored as 0.3. */
const DECIMAL_COUNT = 6;

export function clampValue(value: number, min: number, max: number): number {
    'worklet';
    return Math.min(max, Math.max(min, value));
}

export function quantizeValue(value: number, { min, max, step }: ValueRange): number {
    'worklet';
    const multiple = Number((Math.round(value / step) * step).toFixed(DECIMAL_COUNT));
    return clampValue(multiple, min, max);
}

export function convertValueToFraction(value: number, range: ValueRange): number {
    'worklet';
    const linearFraction = (value - range.min) / (range.max - range.min || 1);
    return clampValue(linearFraction, 0, 1) ** (1 / (range.exponent ?? 1));
}

export function convertFractionToValue(fraction: number, range: ValueRange): number {
    'worklet';
    const linearFraction = clampValue(fraction, 0, 1) ** (range.exponent ?? 1);
    return quantizeValue(range.min + linearFraction * (range.max - range.min), range);
}
