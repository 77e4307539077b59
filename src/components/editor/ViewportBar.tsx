import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { useTheme } from '@/hooks/useTheme';
import { formatPercent } from '@/utils/formatLevels';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { EDGE_INSET, type FrameAxis, panViewport, zoomViewport } from './viewport';

/** In points. */
const MIN_THUMB_WIDTH = 12;

function getViewportPosition({ viewport, bounds, isReversed }: FrameAxis) {
    'worklet';
    const { startFrame, frameCount } = viewport.get();
    const totalFrameCount = bounds.endFrame - bounds.startFrame;
    const fraction = (startFrame - bounds.startFrame) / Math.max(1, totalFrameCount - frameCount);
    return { zoom: totalFrameCount / frameCount, fraction: isReversed ? 1 - fraction : fraction };
}

/** Shows which part of the audio is in view, and scrolls it for keys and screen readers. */
export function ViewportBar({ axis }: { axis: FrameAxis }) {
    const { tw } = useTheme();
    const [spokenZoom, setSpokenZoom] = useState(1);
    const [spokenFraction, setSpokenFraction] = useState(0);
    useAnimatedReaction(
        () => getViewportPosition(axis),
        ({ zoom, fraction }) => {
            scheduleOnRN(setSpokenZoom, Math.round(zoom));
            scheduleOnRN(setSpokenFraction, Number(fraction.toFixed(2)));
        },
        [axis],
    );
    const thumbStyle = useAnimatedStyle(() => {
        const { zoom, fraction } = getViewportPosition(axis);
        const trackWidth = axis.width - 2 * EDGE_INSET;
        const width = Math.max(MIN_THUMB_WIDTH, trackWidth / zoom);
        const translateX = EDGE_INSET + fraction * (trackWidth - width);
        return { width, opacity: zoom > 1 ? 1 : 0, transform: [{ translateX }] };
    });

    return (
        <View
            {...createAdjustableProps({
                label: 'Waveform view',
                valueText: `${spokenZoom}× zoom, at ${formatPercent(spokenFraction)}`,
                fraction: spokenFraction,
                onAdjust: (stepCount) =>
                    scheduleOnUI(panViewport, axis, (-stepCount * axis.width) / 4),
                onReset: () => scheduleOnUI(zoomViewport, axis, 0, 0),
            })}
            style={tw`h-3 justify-center`}>
            <Animated.View style={[tw`h-1 rounded-full bg-secondary`, thumbStyle]} />
        </View>
    );
}
