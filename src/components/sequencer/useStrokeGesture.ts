import { useSwipeGestures } from '@/contexts/SwipeContext';
import { useTabListener } from '@/contexts/TabVisibilityContext';
import { useGestureId } from '@/hooks/useGestureId';
import type { GestureId } from '@/stores/scenes/sceneStore';
import { useEffect, useState } from 'react';
import { Gesture, PointerType, type TouchData } from 'react-native-gesture-handler';
import { strokeCount } from './useVisiblePage';

/** One finger's path, from touch-down to lift. */
export interface Stroke<Point> {
    move: (point: Point) => void;
    end?: (isCancelled: boolean) => void;
}

type StrokesByTouchId = Map<number, Stroke<TouchData>>;

// Counted here, because a shared value set from the JS thread reads back only after a delay.
let activeStrokeCount = 0;

function addStroke(strokes: StrokesByTouchId, touchId: number, stroke: Stroke<TouchData>): void {
    strokes.set(touchId, stroke);
    strokeCount.set(++activeStrokeCount);
}

function endStrokes(strokes: StrokesByTouchId, touchIds: number[], isCancelled: boolean): void {
    for (const touchId of touchIds) {
        strokes.get(touchId)?.end?.(isCancelled);
        if (strokes.delete(touchId)) strokeCount.set(--activeStrokeCount);
    }
}

/** Tracks each finger as a stroke. Strokes edit the scene, so they run on the JS thread. */
export function useStrokeGesture(
    beginStroke: (touch: TouchData, gestureId: GestureId) => Stroke<TouchData>,
) {
    const swipeGestures = useSwipeGestures();
    const { getGestureId, finishGesture } = useGestureId();
    const [strokes] = useState<StrokesByTouchId>(() => new Map());

    useEffect(() => () => endStrokes(strokes, [...strokes.keys()], true), [strokes]);
    useTabListener('hide', () => endStrokes(strokes, [...strokes.keys()], true));

    return Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .blocksExternalGesture(...swipeGestures)
        .onTouchesDown(({ changedTouches, pointerType }) => {
            if (pointerType === PointerType.KEY) return;
            for (const touch of changedTouches.filter(({ id }) => !strokes.has(id))) {
                addStroke(strokes, touch.id, beginStroke(touch, getGestureId()));
            }
        })
        .onTouchesMove(({ changedTouches }) => {
            for (const touch of changedTouches) strokes.get(touch.id)?.move(touch);
        })
        .onTouchesUp(({ changedTouches }) =>
            endStrokes(
                strokes,
                changedTouches.map(({ id }) => id),
                false,
            ),
        )
        .onFinalize(() => {
            endStrokes(strokes, [...strokes.keys()], true);
            finishGesture();
        });
}
