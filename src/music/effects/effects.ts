/** The routing rules of the four effect slots. */
import { PAD_INDEXES } from '@/music/padMask';
import { type Effect, type EffectSlot, NO_EFFECT, type Scene } from '@/music/scene';
import { applyChanges, replaceItem, updateItem, updatePad } from '@/music/sceneEdits';
import type { EffectType } from '@engine/protocol/enums';
import { EFFECT_SLOT_COUNT } from '@engine/protocol/limits';

export const SLOT_INDEXES = Array.from({ length: EFFECT_SLOT_COUNT }, (_, index) => index);

export interface EffectPosition {
    slotIndex: number;
    /** 0 is the leading effect and 1 the chained one. */
    chainIndex: number;
}

/** Each type starts where it is plainly heard. */
export const INITIAL_EFFECTS: Record<EffectType, Effect> = {
    none: NO_EFFECT,
    reverb: { type: 'reverb', x: 0.5, y: 0.7 },
    delay: { type: 'delay', x: 0.61, y: 0.5 },
    phaser: { type: 'phaser', x: 0.45, y: 0.75 },
    filter: { type: 'filter', x: 0.22, y: 0.35 },
    distortion: { type: 'distortion', x: 0.5, y: 0.7 },
};

const INITIAL_ADDITIVE_SEND = 0.4;

/** Reverb and delay add to the dry sound. The other effects replace it. */
function isAdditiveEffect(type: EffectType): boolean {
    return type === 'reverb' || type === 'delay';
}

export function isSlotChained(slot: EffectSlot): boolean {
    return slot.every((effect) => effect.type !== 'none');
}

export function isSlotFed(scene: Scene, slotIndex: number): boolean {
    return scene.pads.some((pad) => pad.sample !== null && pad.sends[slotIndex] > 0);
}

export function updateEffect(
    scene: Scene,
    { slotIndex, chainIndex }: EffectPosition,
    changes: Partial<Effect>,
): Scene {
    const slot = updateItem(scene.effectSlots[slotIndex], chainIndex, changes) as EffectSlot;
    return applyChanges(scene, { effectSlots: replaceItem(scene.effectSlots, slotIndex, slot) });
}

export function setPadSend(
    scene: Scene,
    padIndex: number,
    slotIndex: number,
    level: number,
): Scene {
    return updatePad(scene, padIndex, ({ sends }) => ({
        sends: replaceItem(sends, slotIndex, level),
    }));
}

function listOtherChainedSlots(scene: Scene, padIndex: number, slotIndex: number): number[] {
    return SLOT_INDEXES.filter(
        (index) =>
            index !== slotIndex &&
            scene.pads[padIndex].sends[index] > 0 &&
            isSlotChained(scene.effectSlots[index]),
    );
}

/** Sends every pad to the slot, except those that would then feed two chains. */
function feedSlot(scene: Scene, slotIndex: number): Scene {
    const slot = scene.effectSlots[slotIndex];
    const level = isAdditiveEffect(slot[0].type) ? INITIAL_ADDITIVE_SEND : 1;
    const canFeed = (padIndex: number) =>
        !isSlotChained(slot) || listOtherChainedSlots(scene, padIndex, slotIndex).length === 0;
    return PAD_INDEXES.filter(canFeed).reduce(
        (edited, padIndex) => setPadSend(edited, padIndex, slotIndex, level),
        scene,
    );
}

/** A chained effect takes the lead when the leading one is removed. */
function removeEffect(scene: Scene, { slotIndex, chainIndex }: EffectPosition): Scene {
    const remainingEffect = scene.effectSlots[slotIndex][1 - chainIndex];
    const unchained = updateEffect(scene, { slotIndex, chainIndex: 1 }, NO_EFFECT);
    return updateEffect(unchained, { slotIndex, chainIndex: 0 }, remainingEffect);
}

/** Also feeds a slot that no pad feeds, so that the new effect is heard. */
export function setEffectType(scene: Scene, position: EffectPosition, type: EffectType): Scene {
    const { slotIndex, chainIndex } = position;
    if (type === scene.effectSlots[slotIndex][chainIndex].type) return scene;
    if (type === 'none') return removeEffect(scene, position);
    const edited = updateEffect(scene, position, INITIAL_EFFECTS[type]);
    return isSlotFed(edited, slotIndex) ? edited : feedSlot(edited, slotIndex);
}

/** A pad that feeds two chained slots, which is one too many. */
export interface ChainConflict {
    padIndex: number;
    otherSlotIndex: number;
}

export function findChainConflicts(scene: Scene, slotIndex: number): ChainConflict[] {
    if (!isSlotChained(scene.effectSlots[slotIndex])) return [];
    return PAD_INDEXES.filter((padIndex) => scene.pads[padIndex].sends[slotIndex] > 0).flatMap(
        (padIndex) =>
            listOtherChainedSlots(scene, padIndex, slotIndex).map((otherSlotIndex) => ({
                padIndex,
                otherSlotIndex,
            })),
    );
}

/** Closes each conflicting pad's send to the chain that is not kept. */
export function resolveChainConflicts(
    scene: Scene,
    slotIndex: number,
    keptChain: 'thisSlot' | 'otherSlots',
): Scene {
    return findChainConflicts(scene, slotIndex).reduce(
        (edited, { padIndex, otherSlotIndex }) =>
            setPadSend(edited, padIndex, keptChain === 'thisSlot' ? otherSlotIndex : slotIndex, 0),
        scene,
    );
}
