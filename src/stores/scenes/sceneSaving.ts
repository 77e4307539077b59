/** Each action resolves to whether it completed. */
import { normalizeName } from '@/music/name';
import type { Scene } from '@/music/scene';
import { createSceneIdentity } from '@/services/scenes/sceneIdentity';
import { requireFullEdition } from '@/stores/editions/editionGate';
import { requestChoice } from '@/stores/overlays/dialogStore';
import { runWithProgress } from '@/stores/overlays/jobProgressStore';
import { requestName } from '@/stores/overlays/namePrompt';
import { showNotice } from '@/stores/overlays/noticeStore';
import { syncDraft } from './sceneDraft';
import { findStoredScene, markSceneRecent, storeScene } from './sceneLibrary';
import { runSceneAction } from './sceneFailures';
import { getSceneSnapshot } from './sceneSnapshot';
import {
    amendSceneHistory,
    createOpenSceneCheck,
    getScene,
    markSceneSaved,
    selectHasUnsavedEdits,
    useSceneStore,
} from './sceneStore';

const SAVE_FAILURE = 'Scene could not be saved';

async function writeOpenScene(identity: Partial<Scene>): Promise<boolean> {
    const editedScene = getScene();
    const isSceneStillOpen = createOpenSceneCheck();
    const savedFields = {
        ...identity,
        activePadIndexes: getSceneSnapshot().activePadIndexes,
        updatedAt: new Date().toISOString(),
    };
    const scene = { ...editedScene, ...savedFields };
    const result = await runWithProgress('Saving scene', (options) => storeScene(scene, options));
    if (result === null) return false;

    // While the files were written, the user may have edited on or opened another scene.
    if (isSceneStillOpen()) {
        markSceneSaved(editedScene);
        amendSceneHistory((version) => ({ ...version, ...savedFields }));
        markSceneRecent(scene.id);
        await syncDraft();
    }
    showNotice(`Saved “${scene.name}”`);
    return true;
}

async function writeOpenSceneAsCopy(): Promise<boolean> {
    const { id, name, source } = getScene();
    const hasOriginal = source === 'builtin' || (await findStoredScene(id)) !== undefined;
    const chosenName = await requestName({
        title: 'Save scene as',
        label: 'Scene name',
        initialValue: hasOriginal ? normalizeName(`${name} remix`) : name,
        confirmLabel: 'Save',
    });
    return chosenName !== null && writeOpenScene(createSceneIdentity(chosenName));
}

/** Asks for a name if the scene is new or built in. */
export async function saveScene(): Promise<boolean> {
    if (!(await requireFullEdition('saveScene'))) return false;
    return runSceneAction(SAVE_FAILURE, async () =>
        (await findStoredScene(getScene().id)) ? writeOpenScene({}) : writeOpenSceneAsCopy(),
    );
}

export async function saveSceneAs(): Promise<boolean> {
    if (!(await requireFullEdition('saveScene'))) return false;
    return runSceneAction(SAVE_FAILURE, writeOpenSceneAsCopy);
}

/** Resolves to true once the open scene has no edits that the user wants to keep. */
export async function confirmLeavingScene(): Promise<boolean> {
    if (!selectHasUnsavedEdits(useSceneStore.getState())) return true;
    const choice = await requestChoice({
        title: 'Save your changes?',
        message: `“${getScene().name}” has edits that are not saved.`,
        choices: [
            { value: 'save', label: 'Save', variant: 'primary' },
            { value: 'discard', label: 'Discard changes', variant: 'destructive' },
        ],
    });
    return choice === 'save' ? saveScene() : choice === 'discard';
}
