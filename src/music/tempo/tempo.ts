import { clampValue } from '@/utils/valueRange';
import { MAX_BPM, MIN_BPM } from '@engine/protocol/limits';

export function clampBpm(bpm: number): number {
    return clampValue(bpm, MIN_BPM, MAX_BPM);
}

export function formatBpm(bpm: number): string {
    return String(Number(bpm.toFixed(1)));
}

export function formatTempo(bpm: number): string {
    return `${formatBpm(bpm)} BPM`;
}

/** Accepts a decimal point or comma. Returns null unless `text` is a tempo within the range. */
export function parseBpm(text: string): number | null {
    if (!/^\s*\d+([.,]\d*)?\s*$/.test(text)) return null;
    const bpm = Number(text.replace(',', '.'));
    return bpm === clampBpm(bpm) ? bpm : null;
}
