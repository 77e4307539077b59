import { ErrorState } from '@/components/ui/ErrorState';
import { startApp, useStartupState } from '@/stores/startup';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

interface StartupGateProps {
    /** The app starts while the fonts load, but shows nothing until they have. */
    areFontsSettled: boolean;
    children: ReactNode;
}

export function StartupGate({ areFontsSettled, children }: StartupGateProps) {
    const startupState = useStartupState();
    const isSettled = areFontsSettled && (startupState === 'ready' || startupState === 'failed');

    useEffect(() => void startApp(), []);
    useEffect(() => {
        if (isSettled) hideSplashScreen();
    }, [isSettled]);

    if (!isSettled) return null;
    if (startupState === 'ready') return children;
    return (
        <ErrorState
            title="Beatslate could not start"
            message="Its storage could not be opened. Free some space or leave private browsing, then try again."
            onRetry={() => void startApp()}
        />
    );
}
