import type { Scene } from '@/music/scene';
import { createId } from '@/utils/id';

export type SceneIdentity = Pick<Scene, 'id' | 'name' | 'source' | 'createdAt' | 'updatedAt'>;

/** The fields that make a scene a new one of the user's own. */
export function createSceneIdentity(name: string): SceneIdentity {
    const now = new Date().toISOString();
    return { id: createId(), name, source: 'user', createdAt: now, updatedAt: now };
}

/** Derived from the key, so that the catalogue can tell what is already on the device. */
export function getDownloadedSceneId(remoteKey: string): string {
    return `catalogue-${remoteKey}`;
}
