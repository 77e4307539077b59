import {
    type ChainConflict,
    type EffectPosition,
    findChainConflicts,
    isSlotFed,
    resolveChainConflicts,
    setEffectType,
    setPadSend,
} from '@/music/effects/effects';
import { describeSlotEffects, EFFECT_NAMES, formatSlotName } from '@/music/effects/effectText';
import { getPadName } from '@/music/pad';
import type { Scene } from '@/music/scene';
import type { SceneEdit } from '@/music/sceneEdits';
import { readStatusValue } from '@/services/audio/engine';
import { requestChoice } from '@/stores/overlays/dialogStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { auditionPad } from '@/stores/playback/audition';
import { editScene, type GestureId, getScene } from '@/stores/scenes/sceneStore';
import type { EffectType } from '@engine/protocol/enums';
import { create } from 'zustand';
import { getSelectedPadIndex } from './selectionStore';

const AUDITION_SECONDS = 1;

/** The effect whose X/Y field is shown. */
export const useSelectedEffect = create<EffectPosition>(() => ({ slotIndex: 0, chainIndex: 0 }));

export function selectEffect(position: EffectPosition): void {
    useSelectedEffect.setState(position);
}

function requestKeptChain(scene: Scene, slotIndex: number, conflicts: ChainConflict[]) {
    const describeSlot = (index: number) =>
        `${formatSlotName(index)} (${describeSlotEffects(scene.effectSlots[index])})`;
    const otherSlotIndexes = [...new Set(conflicts.map((conflict) => conflict.otherSlotIndex))];
    const subject =
        conflicts.length === 1
            ? `“${getPadName(scene.pads[conflicts[0].padIndex])}”`
            : `${conflicts.length} pads`;
    return requestChoice({
        title: 'Keep which chain?',
        message: `A pad can feed one chained send, and ${subject} would feed two.`,
        choices: [
            { value: 'thisSlot', label: `Keep ${describeSlot(slotIndex)}`, variant: 'primary' },
            {
                value: 'otherSlots',
                label: `Keep ${otherSlotIndexes.map(describeSlot).join(', ')}`,
                variant: 'secondary',
            },
        ],
    });
}

/** The edit that awaits the user's choice. A drag that goes on under the dialog replaces it. */
let pendingEdit: { slotIndex: number; edit: SceneEdit } | null = null;

/** Applies an edit to a slot's routing, and first asks if a pad would then feed two chains. */
async function editRouting(slotIndex: number, edit: SceneEdit, gestureId: GestureId | null = null) {
    const editedScene = edit(getScene());
    const conflicts = findChainConflicts(editedScene, slotIndex);
    if (conflicts.length === 0) return editScene(() => editedScene, gestureId);
    if (pendingEdit) {
        if (pendingEdit.slotIndex === slotIndex) pendingEdit.edit = edit;
        return;
    }
    const request = { slotIndex, edit };
    pendingEdit = request;
    const keptChain = await requestKeptChain(editedScene, slotIndex, conflicts);
    pendingEdit = null;
    if (keptChain === null) return;
    editScene((scene) => resolveChainConflicts(request.edit(scene), slotIndex, keptChain));
}

export function changePadSend(
    padIndex: number,
    slotIndex: number,
    level: number,
    gestureId: GestureId | null,
): Promise<void> {
    const edit: SceneEdit = (scene) => setPadSend(scene, padIndex, slotIndex, level);
    return editRouting(slotIndex, edit, gestureId);
}

export async function chooseEffectType(position: EffectPosition, type: EffectType): Promise<void> {
    const { slotIndex } = position;
    const wasFed = isSlotFed(getScene(), slotIndex);
    await editRouting(slotIndex, (scene) => setEffectType(scene, position, type));
    if (wasFed || !isSlotFed(getScene(), slotIndex)) return;
    showNotice(`Your pads now feed ${EFFECT_NAMES[type]}. Set each one under Sends.`);
    if (!readStatusValue('isPlaying')) {
        auditionPad(getSelectedPadIndex(), { maxSeconds: AUDITION_SECONDS });
    }
}
