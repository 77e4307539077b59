import { readPreference, writePreference } from '@/services/preferences';
import { z } from 'zod';
import { create } from 'zustand';

const PREFERENCE_KEY = 'devSwitches';

export const switchesSchema = z.object({
    /** `server` is the real client; the other values select the stand-in. */
    catalogue: z.enum(['server', 'bundled', 'timeout', 'error', 'mid-download']),
    /** How the stand-in store answers a purchase. */
    store: z.enum(['purchased', 'cancelled', 'pending', 'unreachable']),
    isOwned: z.boolean(),
});

export type Switches = z.infer<typeof switchesSchema>;

const DEFAULT_SWITCHES: Switches = { catalogue: 'server', store: 'purchased', isOwned: false };

export const useSwitches = create<Switches>(
    () => readPreference(PREFERENCE_KEY, switchesSchema) ?? DEFAULT_SWITCHES,
);

export function setSwitches(changes: Partial<Switches>): void {
    useSwitches.setState(changes);
    writePreference(PREFERENCE_KEY, useSwitches.getState());
}
