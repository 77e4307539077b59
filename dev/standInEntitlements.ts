import type { Entitlements } from '@/services/entitlements/Entitlements';
import { setSwitches, useSwitches } from './switches';

function queryStore() {
    const { store, isOwned } = useSwitches.getState();
    if (store === 'unreachable') throw new Error('The stand-in store is switched to unreachable');
    return { purchaseOutcome: store, isOwned };
}

/** A store whose one product is a stored flag. */
export const standInEntitlements: Entitlements = {
    hasStore: true,
    isFull: async () => queryStore().isOwned,
    restore: async () => queryStore().isOwned,
    getPrice: async () => '$9.99',
    async purchase() {
        const { purchaseOutcome } = queryStore();
        if (purchaseOutcome === 'purchased') setSwitches({ isOwned: true });
        return purchaseOutcome;
    },
    subscribeToChanges: (listener) => useSwitches.subscribe(listener),
};
