import { type RefObject, useEffect } from 'react';
import { type FrameAxis, panViewport, zoomViewport } from './viewport';

/** The scroll distance that doubles the zoom. A trackpad pinch is a small scroll with ctrlKey. */
const WHEEL_DOUBLING_PIXELS = 200;
const PINCH_DOUBLING_PIXELS = 70;

export function useWheelZoom(viewRef: RefObject<HTMLElement | null>, axis: FrameAxis): void {
    useEffect(() => {
        const element = viewRef.current;
        if (!element) return;
        const handleWheel = (event: WheelEvent) => {
            const { deltaX, deltaY, clientX, ctrlKey, shiftKey } = event;
            event.preventDefault();
            if (Math.abs(deltaX) > Math.abs(deltaY)) return panViewport(axis, -deltaX);
            if (shiftKey) return panViewport(axis, -deltaY);
            const factor =
                2 ** (-deltaY / (ctrlKey ? PINCH_DOUBLING_PIXELS : WHEEL_DOUBLING_PIXELS));
            zoomViewport(axis, factor, clientX - element.getBoundingClientRect().left);
        };
        element.addEventListener('wheel', handleWheel, { passive: false });
        return () => element.removeEventListener('wheel', handleWheel);
    }, [viewRef, axis]);
}
