import { readPreference, writePreference } from '@/services/preferences';
import { z } from 'zod';

const PREFERENCE_KEY = 'entitlement';

const entitlementSchema = z.object({ full: z.boolean(), checkedAt: z.iso.datetime() });

/** The store's last answer. Until there is one, the app is the demo. */
export function readCachedIsFull(): boolean {
    return readPreference(PREFERENCE_KEY, entitlementSchema)?.full ?? false;
}

export function writeCachedIsFull(full: boolean): void {
    writePreference(PREFERENCE_KEY, { full, checkedAt: new Date().toISOString() });
}
