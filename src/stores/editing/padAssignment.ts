import { assignSound, assignSoundsToEmptyPads } from '@/music/padEdits';
import type { Sound } from '@/music/sample';
import type { SceneEdit } from '@/music/sceneEdits';
import { exceedsSceneLimit, SCENE_LIMIT_MESSAGE } from '@/music/sceneLimits';
import { showMessage } from '@/stores/overlays/dialogStore';
import { editScene, getScene } from '@/stores/scenes/sceneStore';

/** Resolves to false, after telling the user, if the edit would take the scene past its limit. */
export async function editWithinLimit(edit: SceneEdit): Promise<boolean> {
    const editedScene = edit(getScene());
    if (exceedsSceneLimit(editedScene)) {
        await showMessage({ title: 'This scene is full', message: SCENE_LIMIT_MESSAGE });
        return false;
    }
    editScene(() => editedScene);
    return true;
}

export function assignSoundToPad(padIndex: number, sound: Sound): Promise<boolean> {
    return editWithinLimit((scene) => assignSound(scene, padIndex, sound));
}

export function fillEmptyPads(sounds: Sound[]): Promise<boolean> {
    return editWithinLimit((scene) => assignSoundsToEmptyPads(scene, sounds));
}
