/** The built-in, downloaded and saved scenes. */
import type { Scene } from '@/music/scene';
import { removeSound } from '@/music/sceneEdits';
import { collectAudioGarbage } from '@/services/audio-files/garbageCollection';
import { addRecentSceneId, readRecentSceneIds } from '@/services/scenes/recentScenes';
import { SceneFileError } from '@/services/scenes/sceneDocument';
import { createSceneRepository, type SceneListing } from '@/services/scenes/sceneRepository';
import {
    listSummaryHashes,
    type SceneSummary,
    summarizeScene,
} from '@/services/scenes/sceneSummary';
import { BUILT_IN_SCENES } from '@content/factory';
import type { JobOptions } from '@engine/EngineHost';
import { create } from 'zustand';

export const BUILT_IN_SUMMARIES = BUILT_IN_SCENES.map(summarizeScene);

interface SceneLibraryState extends SceneListing {
    status: 'loading' | 'ready' | 'failed';
    recentIds: string[];
}

/** `summaries` holds the stored scenes, most recently saved first. */
export const useSceneLibrary = create<SceneLibraryState>(() => ({
    status: 'loading',
    summaries: [],
    unreadableIds: [],
    recentIds: readRecentSceneIds(),
}));

const repository = createSceneRepository();

export async function refreshSceneLibrary(): Promise<void> {
    try {
        const { summaries, unreadableIds } = await repository.listScenes();
        summaries.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
        useSceneLibrary.setState({ status: 'ready', summaries, unreadableIds });
    } catch {
        useSceneLibrary.setState({ status: 'failed' });
    }
}

export function markSceneRecent(id: string): void {
    addRecentSceneId(id);
    useSceneLibrary.setState({ recentIds: readRecentSceneIds() });
}

export async function findStoredScene(id: string): Promise<SceneSummary | undefined> {
    return (await repository.listScenes()).summaries.find((summary) => summary.id === id);
}

/** Resolves to null if there is no such scene, and rejects if it is unreadable. */
export async function findScene(id: string): Promise<Scene | null> {
    return BUILT_IN_SCENES.find((scene) => scene.id === id) ?? repository.readScene(id);
}

export async function loadScene(id: string): Promise<Scene> {
    const scene = await findScene(id);
    if (!scene) throw new SceneFileError('It is no longer on this device.');
    return scene;
}

export async function storeScene(scene: Scene, options?: JobOptions): Promise<void> {
    try {
        await repository.writeScene(scene, options);
    } finally {
        await refreshSceneLibrary();
    }
}

export async function deleteStoredScene(id: string): Promise<void> {
    const summary = await findStoredScene(id);
    await repository.deleteScene(id);
    await refreshSceneLibrary();
    await collectAudioGarbage(summary && listSummaryHashes(summary));
}

/** Rejects while a scene is unreadable, because it may use any file. */
export async function listStoredSceneHashes(): Promise<string[]> {
    const { summaries, unreadableIds } = await repository.listScenes();
    if (unreadableIds.length > 0) throw new Error(`Unreadable scenes: ${unreadableIds.join(', ')}`);
    return summaries.flatMap(listSummaryHashes);
}

interface SoundUse {
    sceneId: string;
    sceneName: string;
    padIndexes: number[];
}

/** The stored scenes that use an audio file. */
export async function listSoundUses(hash: string): Promise<SoundUse[]> {
    const { summaries } = await repository.listScenes();
    return summaries
        .map(({ id, name, pads }) => ({
            sceneId: id,
            sceneName: name,
            padIndexes: pads.flatMap((pad, padIndex) => (pad?.hash === hash ? [padIndex] : [])),
        }))
        .filter((use) => use.padIndexes.length > 0);
}

export async function clearSoundFromSavedScenes(hash: string): Promise<void> {
    for (const { sceneId } of await listSoundUses(hash)) {
        await storeScene(removeSound(await loadScene(sceneId), hash));
    }
}
