import { pointerStyles } from '@/components/ui/pointerStyles';
import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { convertFrameToX, type FrameAxis } from './viewport';

/** A view above the canvas, so that playback neither renders React nor redraws the wave. */
export function Playhead({ axis, padIndex }: { axis: FrameAxis; padIndex: number }) {
    const { tw } = useTheme();
    const frame = useStatusSharedValue('padPlayheadFrame', padIndex);
    const positionStyle = useAnimatedStyle(() => ({
        opacity: frame.get() < 0 ? 0 : 1,
        transform: [{ translateX: convertFrameToX(axis, frame.get()) }],
    }));
    return (
        <Animated.View
            testID="playhead"
            style={[
                tw`absolute inset-y-0 -left-px w-0.5 bg-primary`,
                pointerStyles.none,
                positionStyle,
            ]}
        />
    );
}
