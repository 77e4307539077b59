import { useEffect } from 'react';
import { MountRegistry } from 'react-native-gesture-handler/lib/module/mountRegistry';
import InteractionManager from 'react-native-gesture-handler/lib/module/web/tools/InteractionManager';

const POINTER_EVENTS = ['pointerdown', 'pointerup', 'pointercancel'] as const;

/** The touched element and its ancestors at touch-down, which may then unmount separately. */
const pathsByPointerId = new Map<number, Element[]>();

function cancelGestures(element: Element, { pointerId, pointerType }: PointerEvent): void {
    element.dispatchEvent(new PointerEvent('lostpointercapture', { pointerId, pointerType }));
}

/** A control in a tab that was hidden under a finger still gets its moves, but has no position. */
function cancelHiddenGestures(event: PointerEvent): void {
    const path = pathsByPointerId.get(event.pointerId) ?? [];
    const hiddenIndex = path.findIndex(
        (element) => element instanceof HTMLElement && element.style.display === 'none',
    );
    for (const element of path.slice(0, hiddenIndex + 1)) cancelGestures(element, event);
}

/**
 * When an element unmounts under a finger, the browser sends the lift to whatever is there instead.
 * Gesture Handler 2.32 then never ends the gesture, and keeps its view with the whole screen. This
 * cancels the gestures of ancestors that missed the lift, and unlinks the views that have unmounted.
 */
function handlePointerEvent(event: PointerEvent): void {
    const { pointerId } = event;
    const path = event.composedPath().filter((target) => target instanceof Element);
    for (const element of pathsByPointerId.get(pointerId) ?? []) {
        if (!element.isConnected) {
            element.replaceChildren();
        } else if (!path.includes(element)) {
            cancelGestures(element, event);
        }
    }
    if (event.type === 'pointerdown') pathsByPointerId.set(pointerId, path);
    else pathsByPointerId.delete(pointerId);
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
        window.addEventListener('pointermove', cancelHiddenGestures, options);
        return () => controller.abort();
    }, []);
}
