import { LOOP_TAKE_BARS } from '@/music/samples/takes';
import { readPreference, writePreference } from '@/services/preferences';
import { RECORDER_CONSTANTS } from '@engine/protocol/recorder';
import { z } from 'zod';
import { create } from 'zustand';

const STORAGE_KEY = 'settings';
const { MAX_LATENCY_OFFSET_MS } = RECORDER_CONSTANTS;

/** A missing or invalid stored value falls back to its default alone. */
const settingsSchema = z.object({
    appearance: z.enum(['dark', 'light', 'system']).catch('dark'),
    isHapticsEnabled: z.boolean().catch(true),
    arePadKeysEnabled: z.boolean().catch(true),
    /** Linear gain. */
    metronomeLevel: z.number().min(0).max(1).catch(0.7),
    metronomeMode: z.enum(['off', 'recording', 'always']).catch('recording'),
    isCountInEnabled: z.boolean().catch(true),
    dismissedHintCount: z.int().min(0).catch(0),
    recordMode: z.enum(['free', 'trigger', 'loopSync']).catch('free'),
    recordBars: z.literal(LOOP_TAKE_BARS).catch(2),
    /** Added to the round trip that the device reports. */
    latencyOffsetMs: z.number().min(-MAX_LATENCY_OFFSET_MS).max(MAX_LATENCY_OFFSET_MS).catch(0),
    sessionExportChannels: z.literal([1, 2]).catch(1),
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
