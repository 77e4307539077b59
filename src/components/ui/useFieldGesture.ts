import { useSwipeGestures } from '@/contexts/SwipeContext';
import { useGestureId } from '@/hooks/useGestureId';
import type { GestureId } from '@/stores/scenes/sceneStore';
import { quantizeValue } from '@/utils/valueRange';
import { useEffect, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createResetGesture } from './resetGesture';
import type { FieldPoint } from './XYFieldCanvas';

/** In points. The extremes lie this far inside the edges, where a finger can reach them. */
export const EDGE_INSET = 18;
export const AXIS_RANGE = { min: 0, max: 1, step: 0.001 };

interface FieldGestureOptions {
    width: number;
    height: number;
    value: FieldPoint;
    defaultValue: FieldPoint;
    onChange: (value: FieldPoint, gestureId: GestureId | null) => void;
}

/** The behaviour of an X/Y field. `point` follows the finger on the UI thread. */
export function useFieldGesture({
    width,
    height,
    value: { x, y },
    defaultValue,
    onChange,
}: FieldGestureOptions) {
    const swipeGestures = useSwipeGestures();
    const { getGestureId, finishGesture } = useGestureId();
    const [isTouched, setIsTouched] = useState(false);
    const point = useSharedValue({ x, y });

    useEffect(() => {
        if (!isTouched) point.set({ x, y });
    }, [isTouched, point, x, y]);

    const reportTouch = (touchedPoint: FieldPoint) => onChange(touchedPoint, getGestureId());
    const finishTouch = () => {
        finishGesture();
        setIsTouched(false);
    };
    const followTouch = (touch: { x: number; y: number; pointerType: PointerType }) => {
        'worklet';
        if (touch.pointerType === PointerType.KEY) return;
        const touchedPoint = {
            x: quantizeValue((touch.x - EDGE_INSET) / (width - 2 * EDGE_INSET), AXIS_RANGE),
            y: quantizeValue(1 - (touch.y - EDGE_INSET) / (height - 2 * EDGE_INSET), AXIS_RANGE),
        };
        point.set(touchedPoint);
        scheduleOnRN(reportTouch, touchedPoint);
    };
    const pan = Gesture.Pan()
        .minDistance(1)
        .maxPointers(1)
        .blocksExternalGesture(...swipeGestures)
        .onBegin((touch) => {
            scheduleOnRN(setIsTouched, touch.pointerType !== PointerType.KEY);
            followTouch(touch);
        })
        .onUpdate(followTouch)
        .onFinalize(() => scheduleOnRN(finishTouch));
    const reset = createResetGesture(() => onChange(defaultValue, null));
    const gesture = Gesture.Simultaneous(pan, reset);
    return { point, isTouched, gesture };
}
