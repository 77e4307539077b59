import { useSwipeGestures } from '@/contexts/SwipeContext';
import { useGestureId } from '@/hooks/useGestureId';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import type { GestureId } from '@/stores/scenes/sceneStore';
import { quantizeValue } from '@/utils/valueRange';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { createLazySkiaComponent } from './createLazySkiaComponent';
import { DotGrid } from './DotGrid';
import { Icon } from './Icon';
import { createResetGesture } from './resetGesture';
import type { FieldCurve, FieldPoint } from './XYFieldCanvas';

const XYFieldCanvas = createLazySkiaComponent((canvases) => canvases.XYFieldCanvas);

/** In points. The extremes lie this far inside the edges, where a finger can reach them. */
const EDGE_INSET = 18;
const AXIS_RANGE = { min: 0, max: 1, step: 0.001 };
const DEFAULT_KEY_STEP = 0.05;

interface FieldAxis {
    name: string;
    /** The value with its unit. */
    valueText: string;
    /** The change per arrow key or screen-reader swipe. */
    keyStep?: number;
}

interface XYFieldProps {
    label: string;
    axes: Record<keyof FieldPoint, FieldAxis>;
    value: FieldPoint;
    /** What a double tap restores. */
    defaultValue: FieldPoint;
    curve: FieldCurve;
    onChange: (value: FieldPoint, gestureId: GestureId | null) => void;
}

/** Two values under one finger. Each axis is also a slider for screen readers and keyboards. */
export function XYField({ label, axes, value, defaultValue, curve, onChange }: XYFieldProps) {
    const { tw, colors } = useTheme();
    const { width, height, measureProps } = useMeasuredSize();
    const swipeGestures = useSwipeGestures();
    const { getGestureId, finishGesture } = useGestureId();
    const [isTouched, setIsTouched] = useState(false);
    const { x, y } = value;
    const point = useSharedValue({ x, y });

    useEffect(() => {
        if (!isTouched) point.set({ x, y });
    }, [isTouched, point, x, y]);

    const reportTouch = (touchedPoint: FieldPoint) => {
        setIsTouched(true);
        onChange(touchedPoint, getGestureId());
    };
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
        .onBegin(followTouch)
        .onUpdate(followTouch)
        .onFinalize(() => scheduleOnRN(finishTouch));
    const reset = createResetGesture(() => onChange(defaultValue, null));

    const renderAxis = (axis: keyof FieldPoint) => {
        const { name, valueText, keyStep = DEFAULT_KEY_STEP } = axes[axis];
        const setAxis = (fraction: number) =>
            onChange({ x, y, [axis]: quantizeValue(fraction, AXIS_RANGE) }, null);
        return (
            <View
                {...createAdjustableProps({
                    label: `${label} ${name.toLowerCase()}`,
                    valueText,
                    fraction: value[axis],
                    onAdjust: (stepCount) => setAxis(value[axis] + stepCount * keyStep),
                    onReset: () => setAxis(defaultValue[axis]),
                })}
                style={[tw`min-h-11 shrink rounded-xl px-2 py-1`, axis === 'y' && tw`items-end`]}>
                <View style={tw`flex-row items-center gap-1`}>
                    <Icon
                        name={axis === 'x' ? 'swap-horizontal' : 'swap-vertical'}
                        size={12}
                        color={colors.secondary}
                    />
                    <AppText variant="caption" tone="secondary" isCompact>
                        {name}
                    </AppText>
                </View>
                <AppText variant="label" numberOfLines={1} isTabular isCompact>
                    {valueText}
                </AppText>
            </View>
        );
    };

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pan, reset)}>
            <View
                role="group"
                aria-label={`${label} X/Y field`}
                {...measureProps}
                style={tw`flex-1 overflow-hidden rounded-2xl bg-surface`}>
                <DotGrid width={width} height={height} />
                <XYFieldCanvas
                    width={width}
                    height={height}
                    inset={EDGE_INSET}
                    point={point}
                    curve={curve}
                    isTouched={isTouched}
                />
                <View style={tw`flex-row justify-between p-1`}>
                    {renderAxis('x')}
                    {renderAxis('y')}
                </View>
            </View>
        </GestureDetector>
    );
}
