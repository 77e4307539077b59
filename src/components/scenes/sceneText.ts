import { formatTempo } from '@/music/tempo/tempo';
import type { SceneSummary } from '@/services/scenes/sceneSummary';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
});

export function describeScene({ bpm, source, updatedAt }: SceneSummary): string {
    if (source === 'builtin') return formatTempo(bpm);
    return `${formatTempo(bpm)} · ${DATE_FORMAT.format(new Date(updatedAt))}`;
}
