import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/hooks/useTheme';
import type { ErrorBoundaryProps } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** The scene lives in a store outside React, so rendering again loses nothing. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
    const { tw } = useTheme();
    return (
        <GestureHandlerRootView role="alert" style={tw`flex-1 bg-ground`}>
            <EmptyState
                icon="alert-circle-outline"
                title="This screen stopped working"
                message="Your scene and its edits are still here."
                action={{ label: 'Back to the pads', onPress: () => void retry() }}
            />
        </GestureHandlerRootView>
    );
}
