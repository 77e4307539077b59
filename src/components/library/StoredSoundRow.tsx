import type { Sound } from '@/music/sample';
import { getSoundSeconds } from '@/music/samples/loops';
import { formatTempo } from '@/music/tempo/tempo';
import { toggleSoundPreview } from '@/stores/library/previewStore';
import { formatCount, formatDuration } from '@/utils/format';
import { returnToTabs } from '@/utils/navigation';
import { memo } from 'react';
import { assignToSelectedPad } from './libraryActions';
import { openSoundMenu } from './soundMenu';
import { SoundRow } from './SoundRow';
import { useHasPadPane } from './useHasPadPane';

export type ListedSound = Sound & { category?: string };

function describeSound(sound: ListedSound): string {
    if (sound.bars !== null && sound.sourceBpm !== null) {
        return `Loop · ${formatCount(sound.bars, 'bar')} · ${formatTempo(sound.sourceBpm)}`;
    }
    return `${sound.category ?? 'One-shot'} · ${formatDuration(getSoundSeconds(sound))}`;
}

// FlatList renders every mounted row again for each batch that it adds.
export const StoredSoundRow = memo(function StoredSoundRow({ sound }: { sound: ListedSound }) {
    const hasPadPane = useHasPadPane();
    const assignSound = async () => {
        if ((await assignToSelectedPad(sound)) && !hasPadPane) returnToTabs();
    };
    return (
        <SoundRow
            previewKey={sound.hash}
            name={sound.name}
            detail={describeSound(sound)}
            onPreview={() => void toggleSoundPreview(sound)}
            onUse={() => void assignSound()}
            onOpenMenu={
                sound.sourceType === 'builtin' ? undefined : () => void openSoundMenu(sound)
            }
        />
    );
});
