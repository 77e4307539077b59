import { OverlayHosts } from '@/components/ui/OverlayHosts';
import { useStatusPolling } from '@/hooks/useEngineStatus';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useTheme } from '@/hooks/useTheme';
import { useUnsavedWorkGuard } from '@/hooks/useUnsavedWorkGuard';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';

const queryClient = new QueryClient();

const SHEET_OPTIONS = {
    headerShown: false,
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack() {
    const { tw } = useTheme();
    useStatusPolling();
    useKeyboardShortcuts();
    useUnsavedWorkGuard();

    // A full-screen back swipe would take slides away from the piano keys and the faders.
    const screenOptions = {
        headerShown: false,
        fullScreenGestureEnabled: false,
        contentStyle: tw`bg-ground`,
    };
    return (
        <QueryClientProvider client={queryClient}>
            <Stack
                screenOptions={({ route }) =>
                    route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : screenOptions
                }
            />
            <OverlayHosts />
        </QueryClientProvider>
    );
}
