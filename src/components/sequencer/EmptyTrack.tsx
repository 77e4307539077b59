import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/hooks/useTheme';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';

export function EmptyTrack({
    padIndex,
    message = 'Give it a sound, then write its steps.',
}: {
    padIndex: number;
    message?: string;
}) {
    const { tw } = useTheme();
    return (
        <ScrollView contentContainerStyle={tw`grow`}>
            <EmptyState
                icon="musical-notes-outline"
                title={`Pad ${padIndex + 1} is empty`}
                message={message}
                action={{ label: 'Choose a sound', onPress: () => router.navigate('/library') }}
            />
        </ScrollView>
    );
}
