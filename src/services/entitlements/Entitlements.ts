import type { Unsubscribe } from '@engine/EngineHost';

/** `pending` awaits approval or payment. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';

/** Ownership of the full version. A method rejects if the store fails or cannot be reached. */
export interface Entitlements {
    /** False where nothing can be bought, as in a browser. */
    readonly hasStore: boolean;
    isFull(): Promise<boolean>;
    purchase(): Promise<PurchaseOutcome>;
    /** May ask the user to sign in. Resolves to whether the full version is owned. */
    restore(): Promise<boolean>;
    /** The price as the store formats it, or null if the store does not offer the product. */
    getPrice(): Promise<string | null>;
    /** Reports that isFull() may have changed, as after an approval or a refund. */
    subscribeToChanges(listener: () => void): Unsubscribe;
}
