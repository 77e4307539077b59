import type { SelectOption } from '@/components/ui/SegmentedControl';
import type { PlayMode, SampleKind, StartMode } from '@engine/protocol/enums';

export const PLAY_MODE_LABELS: Record<PlayMode, string> = {
    loop: 'Loop',
    oneShot: 'One Shot',
    direct: 'Direct',
};

export const START_MODE_LABELS: Record<StartMode, string> = {
    instant: 'Instant',
    nextBeat: 'Next Beat',
    nextBar: 'Next Bar',
};

export const SAMPLE_KIND_OPTIONS: SelectOption<SampleKind>[] = [
    { value: 'oneShot', label: 'One-shot', spokenLabel: 'One-shot sample' },
    { value: 'loop', label: 'Loop', spokenLabel: 'Loop sample' },
];

export function createOptions<Value extends string>(labels: Record<Value, string>) {
    return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
