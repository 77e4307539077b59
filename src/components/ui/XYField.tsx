import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import type { GestureId } from '@/stores/scenes/sceneStore';
import { quantizeValue } from '@/utils/valueRange';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { createLazySkiaComponent } from './createLazySkiaComponent';
import { DotGrid } from './DotGrid';
import { Icon } from './Icon';
import { AXIS_RANGE, EDGE_INSET, useFieldGesture } from './useFieldGesture';
import type { FieldCurve, FieldPoint } from './XYFieldCanvas';

const XYFieldCanvas = createLazySkiaComponent((canvases) => canvases.XYFieldCanvas);

const DEFAULT_KEY_STEP = 0.05;

interface FieldAxis {
    name: string;
    /** The value with its unit. */
    valueText: string;
    /** The change per arrow key or screen-reader swipe. */
    keyStep?: number;
}

interface AxisSliderProps extends FieldAxis {
    axis: keyof FieldPoint;
    fieldLabel: string;
    value: number;
    defaultValue: number;
    onChange: (value: number) => void;
}

function AxisSlider(props: AxisSliderProps) {
    const { axis, fieldLabel, name, valueText, keyStep, value, defaultValue, onChange } = props;
    const { tw, colors } = useTheme();
    return (
        <View
            {...createAdjustableProps({
                label: `${fieldLabel} ${name.toLowerCase()}`,
                valueText,
                fraction: value,
                onAdjust: (stepCount) =>
                    onChange(value + stepCount * (keyStep ?? DEFAULT_KEY_STEP)),
                onReset: () => onChange(defaultValue),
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
    const { tw } = useTheme();
    const { width, height, measureProps } = useMeasuredSize();
    const { x, y } = value;
    const { point, isTouched, gesture } = useFieldGesture({
        width,
        height,
        value,
        defaultValue,
        onChange,
    });

    const renderAxis = (axis: keyof FieldPoint) => (
        <AxisSlider
            {...axes[axis]}
            axis={axis}
            fieldLabel={label}
            value={value[axis]}
            defaultValue={defaultValue[axis]}
            onChange={(fraction) =>
                onChange({ x, y, [axis]: quantizeValue(fraction, AXIS_RANGE) }, null)
            }
        />
    );

    return (
        <GestureDetector gesture={gesture}>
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
