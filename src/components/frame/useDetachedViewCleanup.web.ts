import { useEffect } from 'react';

const POINTER_EVENTS = ['pointerdown', 'pointerup', 'pointercancel'] as const;

const targetsByPointerId = new Map<number, Element>();

function unlinkFromAncestors(element: Element): void {
    const parent = element.parentElement;
    element.replaceChildren();
    if (parent) unlinkFromAncestors(parent);
}

function handlePointerEvent({ type, pointerId, target }: PointerEvent): void {
    const touchedElement = targetsByPointerId.get(pointerId);
    if (touchedElement && !touchedElement.isConnected) unlinkFromAncestors(touchedElement);
    if (type === 'pointerdown' && target instanceof Element)
        targetsByPointerId.set(pointerId, target);
    else targetsByPointerId.delete(pointerId);
}

/**
 * Gesture Handler 2.32 keeps the last event of a gesture that unmounts under a finger, and with it
 * the view and its whole detached screen. Unlinking the view leaves one empty element.
 */
export function useDetachedViewCleanup(): void {
    useEffect(() => {
        const controller = new AbortController();
        const options = { capture: true, signal: controller.signal };
        for (const type of POINTER_EVENTS)
            window.addEventListener(type, handlePointerEvent, options);
        return () => controller.abort();
    }, []);
}
