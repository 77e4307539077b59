export function formatPercent(fraction: number): string {
    return `${Math.round(fraction * 100)}%`;
}

/** `pan` runs from -1 to 1. */
export function formatPan(pan: number): string {
    const percent = Math.round(Math.abs(pan) * 100);
    return percent === 0 ? 'C' : `${pan < 0 ? 'L' : 'R'} ${percent}`;
}

export function formatSpokenPan(pan: number): string {
    const amount = formatPercent(Math.abs(pan));
    return amount === '0%' ? 'Centre' : `${amount} ${pan < 0 ? 'left' : 'right'}`;
}
