import { assignSound } from '@/music/padEdits';
import type { Sound } from '@/music/sample';
import { exceedsSceneLimit, SCENE_LIMIT_MESSAGE } from '@/music/sceneLimits';
import { showMessage } from './dialogStore';
import { editScene, getScene } from './sceneStore';

/** Resolves to false, after telling the user, if the sound would take the scene past its limit. */
export async function assignSoundToPad(padIndex: number, sound: Sound): Promise<boolean> {
    const editedScene = assignSound(getScene(), padIndex, sound);
    if (exceedsSceneLimit(editedScene)) {
        await showMessage({ title: 'This scene is full', message: SCENE_LIMIT_MESSAGE });
        return false;
    }
    editScene(() => editedScene);
    return true;
}
