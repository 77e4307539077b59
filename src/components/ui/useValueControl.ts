import { useSwipeGestures } from '@/contexts/SwipeContext';
import { useGestureId } from '@/hooks/useGestureId';
import type { GestureId } from '@/stores/scenes/sceneStore';
import {
    clampValue,
    convertFractionToValue,
    convertValueToFraction,
    quantizeValue,
    type ValueRange,
} from '@/utils/valueRange';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createAdjustableProps } from './adjustableProps';
import { createResetGesture } from './resetGesture';

/** In points. A shorter movement still counts as a tap. */
const DRAG_THRESHOLD = 4;

export interface ValueControlProps extends ValueRange {
    label: string;
    /** The accessible name, where `label` needs its context: "Kick volume". */
    spokenLabel?: string;
    value: number;
    /** What a double tap restores. */
    defaultValue: number;
    /** The change per arrow key or screen-reader swipe. Defaults to `step`. */
    keyStep?: number;
    /** Returns the value with its unit. */
    formatValue: (value: number) => string;
    /** For screen readers, where `formatValue` abbreviates. */
    formatSpokenValue?: (value: number) => string;
    /** Pass `gestureId` to `editScene`, which then adds one undo entry per drag. */
    onChange: (value: number, gestureId: GestureId | null) => void;
    /** Called after a drag, key press or reset. */
    onChangeEnd?: () => void;
    color?: string;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

interface DragGeometry {
    axis: 'x' | 'y' | 'both';
    /** The distance in points that covers the whole range. */
    travel: number;
}

/** The behaviour of knobs and faders. `fraction` follows the finger on the UI thread. */
export function useValueControl(props: ValueControlProps, { axis, travel }: DragGeometry) {
    const { min, max, step, exponent, value, defaultValue, onChange, onChangeEnd, disabled } =
        props;
    const range = useMemo(() => ({ min, max, step, exponent }), [min, max, step, exponent]);
    const valueFraction = convertValueToFraction(value, range);
    const swipeGestures = useSwipeGestures();
    const { getGestureId, finishGesture } = useGestureId();
    const [isDragging, setIsDragging] = useState(false);
    const fraction = useSharedValue(valueFraction);
    const lastPoint = useSharedValue({ x: 0, y: 0 });

    useEffect(() => {
        if (!isDragging) fraction.set(valueFraction);
    }, [fraction, isDragging, valueFraction]);

    const commitValue = useCallback(
        (newValue: number) => {
            onChange(newValue, null);
            onChangeEnd?.();
        },
        [onChange, onChangeEnd],
    );
    const resetValue = useCallback(() => commitValue(defaultValue), [commitValue, defaultValue]);

    // The gesture must outlive the renders of its own drag: a new one is copied to the UI thread.
    const gesture = useMemo(() => {
        const reportDrag = (newValue: number) => onChange(newValue, getGestureId());
        const finishDrag = () => {
            finishGesture();
            setIsDragging(false);
            onChangeEnd?.();
        };
        const pan = Gesture.Pan()
            .enabled(!disabled)
            .maxPointers(1)
            .blocksExternalGesture(...swipeGestures)
            .onBegin(({ absoluteX, absoluteY }) => lastPoint.set({ x: absoluteX, y: absoluteY }))
            .onStart(() => scheduleOnRN(setIsDragging, true))
            .onUpdate(({ absoluteX, absoluteY }) => {
                const rightward = axis === 'y' ? 0 : absoluteX - lastPoint.get().x;
                const upward = axis === 'x' ? 0 : lastPoint.get().y - absoluteY;
                const oldValue = convertFractionToValue(fraction.get(), range);
                lastPoint.set({ x: absoluteX, y: absoluteY });
                fraction.set(clampValue(fraction.get() + (rightward + upward) / travel, 0, 1));
                const newValue = convertFractionToValue(fraction.get(), range);
                if (newValue !== oldValue) scheduleOnRN(reportDrag, newValue);
            })
            .onEnd(() => scheduleOnRN(finishDrag));
        // A fader leaves its cross axis to the scroll view around it.
        if (axis !== 'y') pan.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
        if (axis !== 'x') pan.activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
        return Gesture.Race(pan, createResetGesture(resetValue).enabled(!disabled));
    }, [
        axis,
        disabled,
        finishGesture,
        fraction,
        getGestureId,
        lastPoint,
        onChange,
        onChangeEnd,
        range,
        resetValue,
        swipeGestures,
        travel,
    ]);

    const valueText = props.formatValue(value);
    return {
        fraction,
        /** Where the fill starts: the centre of a bipolar range, else its low end. */
        originFraction: min < 0 && max > 0 ? convertValueToFraction(0, range) : 0,
        valueText,
        gesture,
        adjustableProps: createAdjustableProps({
            label: props.spokenLabel ?? props.label,
            valueText: props.formatSpokenValue?.(value) ?? valueText,
            fraction: valueFraction,
            disabled,
            onAdjust: (stepCount) =>
                commitValue(quantizeValue(value + stepCount * (props.keyStep ?? step), range)),
            onReset: resetValue,
        }),
    };
}
