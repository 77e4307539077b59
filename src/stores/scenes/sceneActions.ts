/** What the scene menu and browser do. Each action resolves to whether it completed. */
import { normalizeName } from '@/music/name';
import { createEmptyScene, type Scene } from '@/music/scene';
import { SCENE_OPEN_FAILURE } from '@/services/scenes/sceneDocument';
import { createSceneIdentity } from '@/services/scenes/sceneIdentity';
import { selectPad } from '@/stores/editing/selectionStore';
import { requireFullEdition } from '@/stores/editions/editionGate';
import { requestConfirmation } from '@/stores/overlays/dialogStore';
import { runWithProgress } from '@/stores/overlays/jobProgressStore';
import { requestName } from '@/stores/overlays/namePrompt';
import { showNotice } from '@/stores/overlays/noticeStore';
import { BUILT_IN_SCENES } from '@content/factory';
import { syncDraft } from './sceneDraft';
import {
    deleteStoredScene,
    findScene,
    loadScene,
    markSceneRecent,
    storeScene,
} from './sceneLibrary';
import { runSceneAction } from './sceneFailures';
import { confirmLeavingScene } from './sceneSaving';
import { amendSceneHistory, getScene, replaceScene } from './sceneStore';

type SceneReference = Pick<Scene, 'id' | 'name'>;

async function switchScene(scene: Scene): Promise<void> {
    replaceScene(scene);
    selectPad(0);
    await syncDraft();
}

export function openScene(id: string): Promise<boolean> {
    return runSceneAction(SCENE_OPEN_FAILURE, async () => {
        if (!(await confirmLeavingScene())) return false;
        await switchScene(await loadScene(id));
        markSceneRecent(id);
        return true;
    });
}

export async function openNewScene(): Promise<boolean> {
    if (!(await confirmLeavingScene())) return false;
    await switchScene(createEmptyScene(createSceneIdentity('New scene')));
    return true;
}

/** Changes only the name: unsaved edits stay unsaved. Not for built-in scenes. */
export function renameScene({ id, name: initialValue }: SceneReference): Promise<boolean> {
    return runSceneAction('Scene could not be renamed', async () => {
        const name = await requestName({
            title: 'Rename scene',
            label: 'Scene name',
            initialValue,
        });
        if (name === null) return false;
        const storedScene = await findScene(id);
        if (storedScene) await storeScene({ ...storedScene, name });
        if (getScene().id === id) amendSceneHistory((version) => ({ ...version, name }));
        return true;
    });
}

export async function duplicateScene({ id, name }: SceneReference): Promise<boolean> {
    if (!(await requireFullEdition('duplicateScene'))) return false;
    return runSceneAction('Scene could not be duplicated', async () => {
        const identity = createSceneIdentity(normalizeName(`${name} copy`));
        const copy = { ...(await loadScene(id)), ...identity };
        const result = await runWithProgress('Copying scene', (job) => storeScene(copy, job));
        if (result !== null) showNotice(`Added “${copy.name}”`);
        return result !== null;
    });
}

export function deleteScene({ id, name }: SceneReference): Promise<boolean> {
    return runSceneAction('Scene could not be deleted', async () => {
        const isOpen = getScene().id === id;
        const isConfirmed = await requestConfirmation({
            title: `Delete “${name}”?`,
            message: `${isOpen ? 'It is open now and will be closed. ' : ''}This cannot be undone.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (!isConfirmed) return false;
        // Closed first, so that its undo history does not keep its audio files.
        if (isOpen) await switchScene(BUILT_IN_SCENES[0]);
        await deleteStoredScene(id);
        return true;
    });
}
