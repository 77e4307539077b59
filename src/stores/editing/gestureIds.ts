import type { GestureId } from '@/stores/scenes/sceneStore';

const activeOwnerIds = new Set<string>();
let lastGestureId: GestureId = 0;
let sharedGestureId: GestureId = 0;

export function createGestureId(): GestureId {
    return ++lastGestureId;
}

/**
 * Returns the id of the gesture in progress, and starts one if there is none. Overlapping
 * gestures share an id, or two faders moved together would add an undo entry per frame.
 */
export function beginGesture(ownerId: string): GestureId {
    if (activeOwnerIds.size === 0) sharedGestureId = createGestureId();
    activeOwnerIds.add(ownerId);
    return sharedGestureId;
}

export function endGesture(ownerId: string): void {
    activeOwnerIds.delete(ownerId);
}

export function isGestureInProgress(): boolean {
    return activeOwnerIds.size > 0;
}
