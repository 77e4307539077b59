import type { SceneSummary } from '@/services/scenes/sceneSummary';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
});

export function formatBpm(bpm: number): string {
    return `${Math.round(bpm)} BPM`;
}

export function describeScene({ bpm, source, updatedAt }: SceneSummary): string {
    if (source === 'builtin') return formatBpm(bpm);
    return `${formatBpm(bpm)} · ${DATE_FORMAT.format(new Date(updatedAt))}`;
}
