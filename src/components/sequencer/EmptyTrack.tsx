import { EmptyState } from '@/components/ui/EmptyState';
import { router } from 'expo-router';

export function EmptyTrack({
    padIndex,
    message = 'Give it a sound, then write its steps.',
}: {
    padIndex: number;
    message?: string;
}) {
    return (
        <EmptyState
            icon="musical-notes-outline"
            title={`Pad ${padIndex + 1} is empty`}
            message={message}
            action={{ label: 'Choose a sound', onPress: () => router.navigate('/library') }}
        />
    );
}
