import { RecordSessionButton } from '@/components/recorder/RecordSessionButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useStatusState } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import type { AudioSessionEvent } from '@/services/audio-session/AudioSession';
import { getServices } from '@/services/services';
import { refreshRecordings, useRecordingListStore } from '@/stores/recording/recordingListStore';
import {
    cueRecording,
    pauseRecording,
    useRecordingPlayerStore,
} from '@/stores/recording/recordingPlayerStore';
import { useSessionStore } from '@/stores/recording/sessionStore';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import { RecordingCard } from './RecordingCard';

const PAUSING_EVENTS: AudioSessionEvent[] = [
    'headphonesDisconnected',
    'interruptionBegan',
    'enteredBackground',
];

/** Rewinds at the end, pauses when the sound has nowhere to go, and stops with the screen. */
function usePlayerLifecycle() {
    const endedStreamId = useStatusState('endedPlaybackStreamId');
    useEffect(() => {
        const { recordingId, streamId } = useRecordingPlayerStore.getState();
        if (streamId === endedStreamId) cueRecording(recordingId);
    }, [endedStreamId]);

    useEffect(() => {
        const unsubscribe = getServices().audioSession.subscribeToEvents((event) => {
            if (PAUSING_EVENTS.includes(event)) void pauseRecording();
        });
        return () => {
            unsubscribe();
            cueRecording(null);
        };
    }, []);
}

function NoRecordings() {
    const loadState = useRecordingListStore((state) => state.loadState);
    const isRecording = useSessionStore((state) => state.phase !== 'idle');
    if (loadState === 'loading') return <LoadingState label="Loading recordings" />;
    if (loadState === 'failed')
        return <ErrorState title="Recordings could not be loaded" onRetry={refreshRecordings} />;
    if (isRecording) {
        return (
            <EmptyState
                icon="radio-button-on"
                title="Recording now"
                message="Your session appears here when it ends."
            />
        );
    }
    return (
        <EmptyState
            icon="disc-outline"
            title="No recordings yet"
            message="Tap the record button above the pads, play your set, and tap it again to finish."
            action={{ label: 'Go to the pads', onPress: () => router.dismissTo('/') }}
        />
    );
}

export function RecordingsScreen() {
    const { tw } = useTheme();
    const session = useSessionStore();
    const allRecordings = useRecordingListStore((state) => state.recordings);
    const recordings = allRecordings.filter(({ id }) => id !== session.recordingId);
    const [chosenId, setChosenId] = useState<string | null>(null);
    const expandedId = recordings.some(({ id }) => id === chosenId) ? chosenId : recordings[0]?.id;
    usePlayerLifecycle();

    return (
        <Screen
            title="Recordings"
            headerRight={session.phase !== 'idle' && <RecordSessionButton />}>
            <FlatList
                data={recordings}
                extraData={expandedId}
                contentContainerStyle={tw`grow gap-2 px-4 pb-6 pt-1`}
                ListEmptyComponent={NoRecordings}
                ListHeaderComponent={
                    recordings.some(({ isTemporary }) => isTemporary) ? (
                        <AppText variant="detail" tone="secondary" style={tw`px-1 pb-1`}>
                            Demo sessions last until the app closes. The full version keeps, plays
                            and exports them.
                        </AppText>
                    ) : null
                }
                renderItem={({ item }) => (
                    <RecordingCard
                        recording={item}
                        isExpanded={item.id === expandedId}
                        onExpand={setChosenId}
                    />
                )}
            />
        </Screen>
    );
}
