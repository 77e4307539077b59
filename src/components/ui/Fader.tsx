import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from './AppText';
import { useValueControl, type ValueControlProps } from './useValueControl';

/** The thumb's extent along the track, in points. */
const THUMB_LENGTH = 20;
/** Any larger, and a vertical fader's value does not fit its 44 points. */
const MAX_VALUE_FONT_SCALE = 1.1;

interface FaderProps extends ValueControlProps {
    /** A horizontal fader has its label and value above it; a vertical one its value below. */
    orientation?: 'horizontal' | 'vertical';
    /** Hides the label and the value. */
    isBare?: boolean;
    /** Drawn behind the thumb, such as a level meter. */
    children?: ReactNode;
}

/** A linear control. It moves by the finger's distance, so a touch never makes the value jump. */
export function Fader({
    orientation = 'horizontal',
    isBare = false,
    children,
    ...props
}: FaderProps) {
    const { tw, colors } = useTheme();
    const { width, height, measureProps } = useMeasuredSize();
    const isVertical = orientation === 'vertical';
    const travel = Math.max(1, (isVertical ? height : width) - THUMB_LENGTH);
    const { fraction, originFraction, valueText, gesture, adjustableProps } = useValueControl(
        props,
        { axis: isVertical ? 'y' : 'x', travel },
    );
    const fillStyle = useAnimatedStyle(() => {
        const start = THUMB_LENGTH / 2 + Math.min(fraction.get(), originFraction) * travel;
        const length = Math.abs(fraction.get() - originFraction) * travel;
        return isVertical ? { bottom: start, height: length } : { left: start, width: length };
    });
    const thumbStyle = useAnimatedStyle(() => {
        const offset = fraction.get() * travel;
        return { transform: [isVertical ? { translateY: -offset } : { translateX: offset }] };
    });
    const railStyle = [tw`absolute rounded-full`, isVertical ? tw`w-1.5` : tw`h-1.5`];

    return (
        <GestureDetector
            key={orientation}
            gesture={gesture}
            touchAction={isVertical ? 'pan-x' : 'pan-y'}>
            <View
                {...adjustableProps}
                style={[
                    tw`rounded-xl`,
                    isVertical && tw`min-w-11`,
                    props.disabled && tw`opacity-40`,
                    props.style,
                ]}>
                {!isVertical && !isBare && (
                    <View style={tw`-mb-1.5 flex-row justify-between gap-2`}>
                        <AppText style={tw`shrink`}>{props.label}</AppText>
                        <AppText tone="secondary" isTabular>
                            {valueText}
                        </AppText>
                    </View>
                )}
                <View
                    {...measureProps}
                    style={isVertical ? tw`flex-1 items-center` : tw`h-11 justify-center`}>
                    <View
                        style={[
                            railStyle,
                            tw`bg-line`,
                            isVertical ? tw`inset-y-2.5` : tw`inset-x-2.5`,
                        ]}
                    />
                    <Animated.View
                        style={[
                            railStyle,
                            { backgroundColor: props.color ?? colors.accent },
                            fillStyle,
                        ]}
                    />
                    {children}
                    <Animated.View
                        style={[
                            tw`absolute items-center justify-center bg-primary`,
                            isVertical
                                ? tw`bottom-0 h-5 w-9 rounded-md`
                                : tw`left-0 h-5 w-5 rounded-full`,
                            thumbStyle,
                        ]}>
                        {isVertical && <View style={tw`h-0.5 w-5 rounded-full bg-ground`} />}
                    </Animated.View>
                </View>
                {isVertical && !isBare && (
                    <AppText
                        variant="caption"
                        numberOfLines={1}
                        isTabular
                        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
                        style={tw`text-center`}>
                        {valueText}
                    </AppText>
                )}
            </View>
        </GestureDetector>
    );
}
