import { useEffect } from 'react';

const POINTER_EVENTS = ['pointerdown', 'pointerup', 'pointercancel'] as const;

/** The touched element and its ancestors at touch-down, which may then unmount separately. */
const pathsByPointerId = new Map<number, EventTarget[]>();

function handlePointerEvent(event: PointerEvent): void {
    for (const target of pathsByPointerId.get(event.pointerId) ?? []) {
        if (target instanceof Element && !target.isConnected) target.replaceChildren();
    }
    if (event.type === 'pointerdown') pathsByPointerId.set(event.pointerId, event.composedPath());
    else pathsByPointerId.delete(event.pointerId);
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
