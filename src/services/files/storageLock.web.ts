import type { StorageLockStatus } from './storageLock';

const LOCK_NAME = 'beatslate-storage';

/**
 * Gives the storage to one tab: a second one would purge and overwrite the first's files. Call it
 * once, because a second call finds the lock held by this tab.
 */
export function acquireStorageLock(): Promise<StorageLockStatus> {
    if (!window.isSecureContext) return Promise.resolve('insecureContext');
    return new Promise((resolve) => {
        void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, async (lock) => {
            resolve(lock ? 'acquired' : 'heldElsewhere');
            // The lock is held until this callback settles, which here is for the life of the page.
            if (lock) await new Promise(() => {});
            // Reloading rereads the preferences, which the other tab may have changed.
            else await navigator.locks.request(LOCK_NAME, () => window.location.reload());
        });
    });
}
