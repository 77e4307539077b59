import { readCachedIsFull, writeCachedIsFull } from '@/services/entitlements/entitlementCache';
import type { PurchaseOutcome } from '@/services/entitlements/Entitlements';
import { getServices } from '@/services/services';
import type { Unsubscribe } from '@engine/EngineHost';
import { create } from 'zustand';

const useEditionStore = create(() => ({ isFull: readCachedIsFull() }));

/** Counts requests and answers, so that a slow check cannot undo a later purchase. */
let revision = 0;

export function useIsFullEdition(): boolean {
    return useEditionStore((state) => state.isFull);
}

export function getIsFullEdition(): boolean {
    return useEditionStore.getState().isFull;
}

export function subscribeToEdition(listener: (isFull: boolean) => void): Unsubscribe {
    return useEditionStore.subscribe((state, previousState) => {
        if (state.isFull !== previousState.isFull) listener(state.isFull);
    });
}

function applyStoreAnswer(isFull: boolean): void {
    revision++;
    useEditionStore.setState({ isFull });
    writeCachedIsFull(isFull);
}

async function refreshEdition(): Promise<void> {
    const requestRevision = ++revision;
    try {
        const isFull = await getServices().entitlements.isFull();
        if (requestRevision === revision) applyStoreAnswer(isFull);
    } catch {
        // An unreachable store leaves the last known value.
    }
}

/** What to tell the user about a purchase or a restore. */
export interface StoreMessage {
    message: string;
    isError: boolean;
}

const PURCHASE_MESSAGES: Record<PurchaseOutcome, string> = {
    purchased: 'Purchase complete.',
    cancelled: 'Purchase cancelled.',
    pending:
        'Your purchase is waiting for approval. The full version unlocks when it goes through.',
};

export async function purchaseFullEdition(): Promise<StoreMessage> {
    const outcome = await getServices()
        .entitlements.purchase()
        .catch(() => null);
    if (outcome === null) {
        return { message: 'The purchase did not go through. Try again.', isError: true };
    }
    if (outcome === 'purchased') applyStoreAnswer(true);
    return { message: PURCHASE_MESSAGES[outcome], isError: false };
}

export async function restoreFullEdition(): Promise<StoreMessage> {
    const isFull = await getServices()
        .entitlements.restore()
        .catch(() => null);
    if (isFull === null) {
        return { message: 'The store could not be reached. Try again.', isError: true };
    }
    applyStoreAnswer(isFull);
    const message = isFull ? 'Purchase restored.' : 'No purchase was found for this store account.';
    return { message, isError: false };
}

export function startEditionSync(): void {
    void refreshEdition();
    getServices().entitlements.subscribeToChanges(() => void refreshEdition());
}
