import { listSceneHashes, type Scene } from '@/music/scene';
import { registerAudioUser } from '@/services/audio-files/garbageCollection';
import { purgeTemporaryFiles } from '@/services/files/temporaryFiles';
import { readDraft } from '@/services/scenes/draft';
import { readRecentSceneIds } from '@/services/scenes/recentScenes';
import { SCENE_OPEN_FAILURE } from '@/services/scenes/sceneDocument';
import { startEditionSync } from '@/stores/editions/editionStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { BUILT_IN_SCENES } from '@content/factory';
import { startDraftSync } from './sceneDraft';
import { findScene, listStoredSceneHashes, refreshSceneLibrary } from './sceneLibrary';
import { describeFailure } from './sceneFailures';
import { listSceneVersions, replaceScene, useSceneStore } from './sceneStore';

async function listUsedHashes(): Promise<string[]> {
    const [storedHashes, draft] = await Promise.all([listStoredSceneHashes(), readDraft()]);
    const versions = [...listSceneVersions(useSceneStore.getState()), ...(draft ? [draft] : [])];
    return [...storedHashes, ...versions.flatMap(listSceneHashes)];
}

async function findLastScene(): Promise<Scene | null> {
    for (const id of readRecentSceneIds()) {
        const scene = await findScene(id);
        if (scene) return scene;
    }
    return null;
}

function reportOpenFailure(error: unknown): null {
    showNotice(`${SCENE_OPEN_FAILURE}. ${describeFailure(error)}`, { isError: true });
    return null;
}

async function openFirstScene(): Promise<void> {
    const draft = await readDraft().catch(reportOpenFailure);
    if (draft) {
        replaceScene(draft, { isSaved: false });
        showNotice('Your unsaved edits were recovered.');
    } else {
        replaceScene((await findLastScene().catch(reportOpenFailure)) ?? BUILT_IN_SCENES[0]);
    }
}

/** Opens the recovery draft, else the last scene, else the first built-in one. */
export async function startScenes(): Promise<void> {
    startEditionSync();
    await Promise.all([purgeTemporaryFiles(), openFirstScene()]);
    startDraftSync();
    registerAudioUser('scenes', listUsedHashes);
    void refreshSceneLibrary();
}
