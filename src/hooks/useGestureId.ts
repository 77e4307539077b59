import { beginGesture, endGesture } from '@/stores/editing/gestureIds';
import type { GestureId } from '@/stores/scenes/sceneStore';
import { useEffect, useId } from 'react';

/**
 * Groups a control's edits into one undo entry. On the JS thread, pass `getGestureId()` to each
 * edit of a drag and call `finishGesture()` when the finger lifts.
 */
export function useGestureId(): { getGestureId: () => GestureId; finishGesture: () => void } {
    const ownerId = useId();
    useEffect(() => () => endGesture(ownerId), [ownerId]);
    return { getGestureId: () => beginGesture(ownerId), finishGesture: () => endGesture(ownerId) };
}
