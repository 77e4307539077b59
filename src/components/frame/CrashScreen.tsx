import { EmptyState } from '@/components/ui/EmptyState';
import { useTabListener } from '@/contexts/TabVisibilityContext';
import { useTheme } from '@/hooks/useTheme';
import { returnToTabs } from '@/utils/navigation';
import { type ErrorBoundaryProps, router, usePathname, useSegments } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

function returnToPads(isTab: boolean): void {
    if (!isTab) returnToTabs();
    router.navigate('/');
}

/** The scene lives in a store outside React, so unmounting a screen loses nothing. */
function CrashMessage(action: { label: string; onPress: () => void }) {
    const { tw } = useTheme();
    return (
        <GestureHandlerRootView role="alert" style={tw`flex-1 bg-ground`}>
            <EmptyState
                icon="alert-circle-outline"
                title="This screen stopped working"
                message="Your scene and its edits are still here."
                action={action}
            />
        </GestureHandlerRootView>
    );
}

/** For a crash that navigation cannot leave: of a layout, or of the pads themselves. */
export function RetryScreen({ retry }: ErrorBoundaryProps) {
    return <CrashMessage label="Try again" onPress={() => void retry()} />;
}

/** Replaces one route. The transport, the other tabs and the exit prompt stay mounted. */
export function CrashScreen(props: ErrorBoundaryProps) {
    const [routeGroup] = useSegments();
    useTabListener('show', () => void props.retry());
    if (usePathname() === '/') return <RetryScreen {...props} />;
    return (
        <CrashMessage
            label="Back to the pads"
            onPress={() => returnToPads(routeGroup === '(tabs)')}
        />
    );
}
