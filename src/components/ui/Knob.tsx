import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from './AppText';
import { useValueControl, type ValueControlProps } from './useValueControl';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DRAG_TRAVEL = 200;
const SWEEP_RADIANS = 1.5 * Math.PI;
const STROKE_WIDTH = 4;

/** Clockwise from 12 o'clock. */
function getAngleRadians(fraction: number): number {
    'worklet';
    return (fraction - 0.5) * SWEEP_RADIANS;
}

function createArcPath(size: number, fractionA: number, fractionB: number): string {
    'worklet';
    const radius = (size - STROKE_WIDTH) / 2;
    const startAngle = getAngleRadians(Math.min(fractionA, fractionB));
    const endAngle = getAngleRadians(Math.max(fractionA, fractionB));
    const formatPoint = (angle: number) =>
        `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;
    const largeArcFlag = endAngle - startAngle > Math.PI ? 1 : 0;
    return `M ${formatPoint(startAngle)} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(endAngle)}`;
}

/** A rotary control. Dragging up or right raises its value. */
export function Knob({ size = 48, ...props }: ValueControlProps & { size?: number }) {
    const { tw, colors } = useTheme();
    const { fraction, originFraction, valueText, gesture, adjustableProps } = useValueControl(
        props,
        { axis: 'both', travel: DRAG_TRAVEL },
    );
    const arcProps = useAnimatedProps(() => ({
        d: createArcPath(size, originFraction, fraction.get()),
    }));
    const pointerStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: `${getAngleRadians(fraction.get())}rad` }],
    }));
    const strokeProps = {
        fill: 'none',
        strokeWidth: STROKE_WIDTH,
        strokeLinecap: 'round',
    } as const;

    return (
        <GestureDetector gesture={gesture}>
            <View
                {...adjustableProps}
                style={[
                    tw`min-w-11 items-center rounded-xl`,
                    props.disabled && tw`opacity-40`,
                    props.style,
                ]}>
                <AppText variant="caption" tone="secondary" numberOfLines={1} isCompact>
                    {props.label}
                </AppText>
                <View style={[tw`-mb-0.5 mt-1`, { width: size, height: size }]}>
                    <Svg width={size} height={size}>
                        <Circle
                            cx={size / 2}
                            cy={size / 2}
                            r={size / 2 - 2 * STROKE_WIDTH}
                            fill={colors.raised}
                        />
                        <Path d={createArcPath(size, 0, 1)} stroke={colors.line} {...strokeProps} />
                        <AnimatedPath
                            animatedProps={arcProps}
                            stroke={props.color ?? colors.primary}
                            {...strokeProps}
                        />
                    </Svg>
                    <Animated.View style={[tw`absolute inset-0 items-center`, pointerStyle]}>
                        <View
                            style={[
                                tw`w-[3px] rounded-full bg-primary`,
                                { marginTop: 2.5 * STROKE_WIDTH, height: size / 5 },
                            ]}
                        />
                    </Animated.View>
                </View>
                <AppText variant="caption" numberOfLines={1} isTabular isCompact>
                    {valueText}
                </AppText>
            </View>
        </GestureDetector>
    );
}
