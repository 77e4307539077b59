import { OverlayHosts } from '@/components/ui/OverlayHosts';
import { appStatusValues } from '@/hooks/useEngineStatus';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useStatusPolling } from '@/hooks/useStatusPolling';
import { useTheme } from '@/hooks/useTheme';
import { useUnsavedWorkGuard } from '@/hooks/useUnsavedWorkGuard';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { RouteFrame } from './RouteFrame';
import { useGestureCleanup } from './useGestureCleanup';

const queryClient = new QueryClient();

const SHEET_OPTIONS = {
    headerShown: false,
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack() {
    const { tw } = useTheme();
    const isMotionReduced = useReducedMotion();
    useStatusPolling(appStatusValues);
    useKeyboardShortcuts();
    useUnsavedWorkGuard();
    useGestureCleanup();

    // A full-screen back swipe would take slides away from the piano keys and the faders.
    const screenOptions = {
        headerShown: false,
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: tw`bg-ground`,
    } as const;
    return (
        <QueryClientProvider client={queryClient}>
            <Stack
                screenLayout={({ children }) => <RouteFrame>{children}</RouteFrame>}
                screenOptions={({ route }) =>
                    route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : screenOptions
                }
            />
            <OverlayHosts />
        </QueryClientProvider>
    );
}
