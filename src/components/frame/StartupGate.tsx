import { ErrorState } from '@/components/ui/ErrorState';
import { useTheme } from '@/hooks/useTheme';
import { retryStartup, useStartupState } from '@/stores/startup';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

const STARTUP_ERRORS = {
    storageFailed: {
        title: 'Beatslate could not start',
        message:
            'Its storage could not be opened. Free some space or leave private browsing, then try again.',
        onRetry: () => void retryStartup(),
    },
    heldElsewhere: {
        icon: 'browsers-outline',
        title: 'Beatslate is open in another tab',
        message: 'Your work is safe there. Switch to that tab, or close it to carry on here.',
    },
    insecureContext: {
        icon: 'lock-open-outline',
        title: 'Beatslate needs a secure address',
        message: 'Browsers allow its sound and storage only over https or on localhost.',
    },
} as const;

export function StartupGate({ children }: { children: ReactNode }) {
    const { tw } = useTheme();
    const startupState = useStartupState();
    const isStarting = startupState === 'starting';

    useEffect(() => {
        if (!isStarting) hideSplashScreen();
    }, [isStarting]);

    if (isStarting) return null;
    if (startupState === 'ready') return children;
    return (
        <View role="main" style={tw`flex-1`}>
            <ErrorState {...STARTUP_ERRORS[startupState]} />
        </View>
    );
}
