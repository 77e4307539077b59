import { assignPlainLoop, assignSound, assignSoundsToEmptyPads } from '@/music/padEdits';
import type { Sound } from '@/music/sample';
import type { SceneEdit } from '@/music/sceneEdits';
import { exceedsSceneLimit, SCENE_LIMIT_MESSAGE } from '@/music/sceneLimits';
import { hasTrackSteps } from '@/music/sequencer/tracks';
import { requestChoice, showMessage } from '@/stores/overlays/dialogStore';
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

export async function assignSoundToPad(padIndex: number, sound: Sound): Promise<boolean> {
    if (sound.kind !== 'loop' || !hasTrackSteps(getScene().pads[padIndex])) {
        return editWithinLimit((scene) => assignSound(scene, padIndex, sound));
    }
    const choice = await requestChoice({
        title: `Pad ${padIndex + 1} has steps`,
        message: 'Each of them would start this loop again from its beginning.',
        choices: [
            { value: 'clear', label: 'Clear the steps', variant: 'primary' },
            { value: 'keep', label: 'Keep the steps' },
        ],
    });
    if (choice === null) return false;
    const assignLoop = choice === 'clear' ? assignPlainLoop : assignSound;
    return editWithinLimit((scene) => assignLoop(scene, padIndex, sound));
}

export function fillEmptyPads(sounds: Sound[]): Promise<boolean> {
    return editWithinLimit((scene) => assignSoundsToEmptyPads(scene, sounds));
}
