import { useEffect } from 'react';
import { MountRegistry } from 'react-native-gesture-handler/lib/module/mountRegistry';
import InteractionManager from 'react-native-gesture-handler/lib/module/web/tools/InteractionManager';

const POINTER_EVENTS = ['pointerdown', 'pointerup', 'pointercancel'] as const;

interface Pointer extends Pick<PointerEvent, 'pointerId' | 'pointerType'> {
    /** The touched element and its ancestors at touch-down, which may then unmount separately. */
    path: Element[];
}

const pointersById = new Map<number, Pointer>();

function cancelGestures(element: Element, { pointerId, pointerType }: Pointer): void {
    element.dispatchEvent(new PointerEvent('lostpointercapture', { pointerId, pointerType }));
}

/** A control that was hidden under a finger would still get its moves, its hold and its lift. */
export function cancelHiddenGestures(): void {
    for (const pointer of pointersById.values()) {
        const hiddenIndex = pointer.path.findIndex(
            (element) => element instanceof HTMLElement && element.style.display === 'none',
        );
        for (const element of pointer.path.slice(0, hiddenIndex + 1))
            cancelGestures(element, pointer);
    }
}

/**
 * When an element unmounts under a finger, the browser sends the lift to whatever is there instead.
 * Gesture Handler 2.32 then never ends the gesture, and keeps its view with the whole screen. This
 * cancels the gestures of ancestors that missed the lift, and unlinks the views that have unmounted.
 */
function releasePointer(pointer: Pointer, liftPath: Element[]): void {
    for (const element of pointer.path) {
        if (!element.isConnected) {
            element.replaceChildren();
        } else if (!liftPath.includes(element)) {
            cancelGestures(element, pointer);
        }
    }
    pointersById.delete(pointer.pointerId);
}

function handlePointerEvent(event: PointerEvent): void {
    const { pointerId, pointerType } = event;
    const path = event.composedPath().filter((target) => target instanceof Element);
    const pointer = pointersById.get(pointerId);
    if (pointer) releasePointer(pointer, path);
    if (event.type === 'pointerdown') pointersById.set(pointerId, { pointerId, pointerType, path });
}

/**
 * Gesture Handler 2.32 keeps the relations of every gesture that ever mounted, about 1 MB for each
 * 1,000 touches, and has no public way to drop them.
 */
function dropGestureRelations({ handlerTag }: { handlerTag: number }): void {
    InteractionManager.instance.dropRelationsForHandlerWithTag(handlerTag);
}

export function useGestureCleanup(): void {
    useEffect(() => MountRegistry.addUnmountListener(dropGestureRelations), []);
    useEffect(() => {
        const controller = new AbortController();
        const options = { capture: true, signal: controller.signal };
        for (const type of POINTER_EVENTS)
            window.addEventListener(type, handlePointerEvent, options);
        return () => controller.abort();
    }, []);
}
