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

export async function refreshEdition(): Promise<void> {
    const requestRevision = ++revision;
    try {
        const isFull = await getServices().entitlements.isFull();
        if (requestRevision === revision) applyStoreAnswer(isFull);
    } catch {
        // An unreachable store leaves the last known value.
    }
}

export async function purchaseFullEdition(): Promise<PurchaseOutcome> {
    const outcome = await getServices().entitlements.purchase();
    if (outcome === 'purchased') applyStoreAnswer(true);
    return outcome;
}

/** Resolves to whether the store found a purchase. */
export async function restoreFullEdition(): Promise<boolean> {
    const isFull = await getServices().entitlements.restore();
    applyStoreAnswer(isFull);
    return isFull;
}

export function startEditionSync(): Unsubscribe {
    void refreshEdition();
    return getServices().entitlements.subscribeToChanges(() => void refreshEdition());
}
