import { router } from 'expo-router';
import { getIsFullEdition } from './editionStore';

export type GatedAction =
    'saveScene' | 'duplicateScene' | 'exportScene' | 'exportAudio' | 'useRecordings';

let pendingRequest: { action: GatedAction; resolve: (isFull: boolean) => void } | null = null;

/**
 * The one gate. In the demo it opens the upgrade sheet and resolves when that closes: to true if
 * the user upgraded, so that the caller carries on.
 */
export function requireFullEdition(action: GatedAction): Promise<boolean> {
    if (getIsFullEdition()) return Promise.resolve(true);
    // After a double tap, only one of the two actions may carry on.
    pendingRequest?.resolve(false);
    return new Promise((resolve) => {
        pendingRequest = { action, resolve };
        router.navigate('/upgrade');
    });
}

export function getPendingGatedAction(): GatedAction | null {
    return pendingRequest?.action ?? null;
}

/** The upgrade sheet calls this once it has closed. */
export function settleGatedAction(): void {
    pendingRequest?.resolve(getIsFullEdition());
    pendingRequest = null;
}
