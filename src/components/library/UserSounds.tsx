import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { loadLibrary, useLibraryStore } from '@/stores/library/libraryStore';
import { openRecorder, pickAndImportWavs } from './libraryActions';
import { SoundList } from './SoundList';

const EMPTY_STATES = {
    imported: (
        <EmptyState
            icon="download-outline"
            title="Bring your own sounds"
            message="WAV files up to 24-bit and 96 kHz, one or many at a time."
            action={{ label: 'Choose files', onPress: () => void pickAndImportWavs() }}
        />
    ),
    recorded: (
        <EmptyState
            icon="mic-outline"
            title="Nothing recorded yet"
            message="Sample any sound around you and play it on a pad."
            action={{ label: 'Open the recorder', onPress: openRecorder }}
        />
    ),
};

/** The Companion tab shows its directory, so the app's copies are renamed and deleted here. */
const LISTED_SOURCE_TYPES = { imported: ['imported', 'companion'], recorded: ['recorded'] };

interface UserSoundsProps {
    sourceType: keyof typeof EMPTY_STATES;
    query: string;
}

export function UserSounds({ sourceType, query }: UserSoundsProps) {
    const { loadState, sounds } = useLibraryStore();
    if (loadState === 'loading') return <LoadingState label="Loading your sounds" />;
    if (loadState === 'failed') {
        return (
            <ErrorState
                title="Your sounds could not be listed"
                message="Nothing was deleted."
                onRetry={() => void loadLibrary()}
            />
        );
    }
    return (
        <SoundList
            sounds={sounds.filter((sound) =>
                LISTED_SOURCE_TYPES[sourceType].includes(sound.sourceType),
            )}
            query={query}
            emptyState={EMPTY_STATES[sourceType]}
        />
    );
}
