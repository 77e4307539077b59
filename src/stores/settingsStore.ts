import { readPreference, writePreference } from '@/services/preferences';
import { z } from 'zod';
import { create } from 'zustand';

const STORAGE_KEY = 'settings';

/** A missing or invalid stored value falls back to its default alone. */
const settingsSchema = z.object({
    appearance: z.enum(['dark', 'light', 'system']).catch('dark'),
    isHapticsEnabled: z.boolean().catch(true),
    /** Linear gain. */
    metronomeLevel: z.number().min(0).max(1).catch(0.7),
    metronomeMode: z.enum(['off', 'recording', 'always']).catch('recording'),
    isCountInEnabled: z.boolean().catch(true),
    dismissedHintCount: z.int().min(0).catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export const useSettingsStore = create<Settings>(
    () => readPreference(STORAGE_KEY, settingsSchema) ?? DEFAULT_SETTINGS,
);

export function getSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
    return useSettingsStore.getState()[key];
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
    return useSettingsStore((settings) => settings[key]);
}

export function updateSettings(changes: Partial<Settings>): void {
    useSettingsStore.setState(changes);
    writePreference(STORAGE_KEY, useSettingsStore.getState());
}
