/** Import and export of portable scene files. */
import type { Scene } from '@/music/scene';
import { suspendAudioCollection } from '@/services/audio-files/garbageCollection';
import { pickSceneFile } from '@/services/pickers/pickFiles';
import { releasePickedFile } from '@/services/pickers/releasePickedFile';
import { SCENE_OPEN_FAILURE } from '@/services/scenes/sceneDocument';
import { createSceneIdentity, type SceneIdentity } from '@/services/scenes/sceneIdentity';
import { packStoredScene, unpackSceneIntoStore } from '@/services/scenes/scenePacking';
import { shareFile } from '@/services/sharing/shareFile';
import { requireFullEdition } from '@/stores/editions/editionGate';
import { runWithProgress } from '@/stores/overlays/jobProgressStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import type { FileUri, JobOptions } from '@engine/EngineHost';
import { loadScene, storeScene } from './sceneLibrary';
import { runSceneAction } from './sceneFailures';
import { getSceneSnapshot } from './sceneSnapshot';
import { getScene } from './sceneStore';

/** Stores a scene file under a new identity, so that the id in a file never replaces a scene. */
export function addSceneFile(
    uri: FileUri,
    identityOverrides: Partial<SceneIdentity>,
    options?: JobOptions,
): Promise<Scene> {
    return suspendAudioCollection(async () => {
        const contents = await unpackSceneIntoStore(uri, options);
        const scene = { ...contents, ...createSceneIdentity(contents.name), ...identityOverrides };
        await storeScene(scene);
        return scene;
    });
}

export function importScene(): Promise<boolean> {
    return runSceneAction(SCENE_OPEN_FAILURE, async () => {
        const file = await pickSceneFile();
        if (!file) return false;
        const scene = await runWithProgress('Importing scene', (options) =>
            addSceneFile(file.uri, {}, options),
        ).finally(() => releasePickedFile(file.uri));
        if (scene) showNotice(`Imported “${scene.name}”`);
        return scene !== null;
    });
}

/** The open scene is exported as it sounds, unsaved edits included. */
export async function exportScene({ id }: Pick<Scene, 'id'>): Promise<boolean> {
    if (!(await requireFullEdition('exportScene'))) return false;
    return runSceneAction('Scene could not be exported', async () => {
        const scene = id === getScene().id ? getSceneSnapshot() : await loadScene(id);
        const file = await runWithProgress('Exporting scene', (job) => packStoredScene(scene, job));
        if (file) await shareFile(file);
        return file !== null;
    });
}
