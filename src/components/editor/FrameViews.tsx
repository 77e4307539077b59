/** Views that follow the viewport on the UI thread. */
import { pointerStyles } from '@/components/ui/pointerStyles';
import { useTheme } from '@/hooks/useTheme';
import type { FrameRange } from '@/music/samples/sampleEdits';
import { clampValue } from '@/utils/valueRange';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { convertFrameToX, type FrameAxis } from './viewport';

interface FrameViewProps extends ViewProps {
    axis: FrameAxis;
}

/** A full-height view whose left edge is at `frame`. Out of view, it waits unseen at the edge. */
export function FrameAnchor({
    axis,
    frame,
    style,
    ...viewProps
}: FrameViewProps & { frame: number }) {
    const { tw } = useTheme();
    const positionStyle = useAnimatedStyle(() => {
        const x = convertFrameToX(axis, frame);
        const isVisible = x >= 0 && x <= axis.width;
        return { opacity: isVisible ? 1 : 0, transform: [{ translateX: isVisible ? x : 0 }] };
    });
    return (
        <Animated.View
            style={[tw`absolute inset-y-0 left-0`, pointerStyles.none, style, positionStyle]}
            {...viewProps}
        />
    );
}

/** A full-height view that covers a range of frames. */
export function FrameSpan({ axis, startFrame, endFrame, style }: FrameViewProps & FrameRange) {
    const { tw } = useTheme();
    const spanStyle = useAnimatedStyle(() => {
        const startX = clampValue(convertFrameToX(axis, startFrame), 0, axis.width);
        const endX = clampValue(convertFrameToX(axis, endFrame), 0, axis.width);
        return { left: Math.min(startX, endX), width: Math.abs(endX - startX) };
    });
    return <Animated.View style={[tw`absolute inset-y-0`, style, spanStyle]} />;
}
