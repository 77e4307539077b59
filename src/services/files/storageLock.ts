export type StorageLockStatus = 'acquired' | 'heldElsewhere' | 'insecureContext';

/** A phone runs one instance of an app, so its storage needs no lock. */
export async function acquireStorageLock(): Promise<StorageLockStatus> {
    return 'acquired';
}
