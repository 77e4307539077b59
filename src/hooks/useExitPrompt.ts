import { confirmExit, hasUnsavedWork } from '@/stores/scenes/unsavedWork';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Returns whether it consumed the Back action. */
function handleBackPress(): boolean {
    if (router.canGoBack() || !hasUnsavedWork()) return false;
    void confirmExit().then((isConfirmed) => {
        if (isConfirmed) BackHandler.exitApp();
    });
    return true;
}

/** Asks before Android's Back action closes the app on unsaved work. */
export function useExitPrompt(): void {
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
        return () => subscription.remove();
    }, []);
}
