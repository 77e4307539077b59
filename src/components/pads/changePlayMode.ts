import { setPlayMode } from '@/music/padEdits';
import type { Sample } from '@/music/sample';
import { updatePad } from '@/music/sceneEdits';
import { editScene, getScene } from '@/stores/scenes/sceneStore';
import type { PlayMode } from '@engine/protocol/enums';
import { confirmLoopTrim } from './confirmLoopTrim';

/** Loop mode stretches a one-shot, and leaving it restores that one-shot unless it was edited. */
const oneShotsByLoop = new WeakMap<Sample, Sample>();

export async function changePlayMode(padIndex: number, playMode: PlayMode): Promise<void> {
    const { sample } = getScene().pads[padIndex];
    const oneShot = sample && oneShotsByLoop.get(sample);
    if (oneShot && playMode !== 'loop') {
        return editScene((scene) => updatePad(scene, padIndex, { playMode, sample: oneShot }));
    }
    const newSample = setPlayMode(getScene(), padIndex, playMode).pads[padIndex].sample;
    if (!(await confirmLoopTrim(sample, newSample))) return;
    if (sample && newSample && newSample !== sample) oneShotsByLoop.set(newSample, sample);
    editScene((scene) => updatePad(scene, padIndex, { playMode, sample: newSample }));
}
