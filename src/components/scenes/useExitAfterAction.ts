import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

export function navigateToPads(): void {
    router.dismissTo('/');
}

/**
 * Returns a function that runs one action at a time and calls `exit` once one has completed. If the
 * user left while it ran, `exit` is not called, because it would close some other screen.
 */
export function useExitAfterAction(exit: () => void) {
    const isFocused = useIsFocused();
    const isRunning = useRef(false);
    const [isCompleted, setIsCompleted] = useState(false);

    useEffect(() => {
        if (isCompleted && isFocused) exit();
    }, [isCompleted, isFocused, exit]);

    return async (action: () => Promise<boolean>) => {
        if (isRunning.current) return;
        isRunning.current = true;
        setIsCompleted(await action());
        isRunning.current = false;
    };
}
