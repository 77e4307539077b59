import { readPreference, writePreference } from '@/services/preferences';
import { z } from 'zod';

const PREFERENCE_KEY = 'recentSceneIds';
const MAX_RECENT_COUNT = 10;

/** Most recently opened or saved first. May name scenes that no longer exist. */
export function readRecentSceneIds(): string[] {
    return readPreference(PREFERENCE_KEY, z.array(z.string())) ?? [];
}

export function addRecentSceneId(id: string): void {
    const otherIds = readRecentSceneIds().filter((recentId) => recentId !== id);
    writePreference(PREFERENCE_KEY, [id, ...otherIds].slice(0, MAX_RECENT_COUNT));
}
