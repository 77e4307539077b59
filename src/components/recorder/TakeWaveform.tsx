import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import { RECORDER_CONSTANTS } from '@engine/protocol/recorder';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

const BIN_INDEXES = Array.from({ length: RECORDER_CONSTANTS.TAKE_WAVEFORM_LENGTH }, (_, i) => i);
/** In points. */
const MIN_BIN_HEIGHT = 3;
const MAX_BIN_HEIGHT = 360;
/** The rest of a bin's width is the gap. */
const BIN_FILL = 0.56;

interface BinProps {
    binIndex: number;
    width: number;
    maxHeight: number;
    color: string;
}

function WaveformBin({ binIndex, width, maxHeight, color }: BinProps) {
    const { tw, colors } = useTheme();
    const emptyColor = colors.line;
    const peak = useStatusSharedValue('takeWaveform', binIndex);
    // The square root keeps quiet sounds visible.
    const style = useAnimatedStyle(() => ({
        height: Math.max(MIN_BIN_HEIGHT, maxHeight * Math.sqrt(Math.min(1, peak.get()))),
        backgroundColor: peak.get() > 0 && maxHeight > 0 ? color : emptyColor,
    }));
    return <Animated.View style={[tw`rounded-full`, { width }, style]} />;
}

interface TakeWaveformProps {
    color: string;
    /** Draws a line between bars. */
    barCount: number;
    /** False hides what the engine still holds of an earlier take. */
    hasTake: boolean;
    hasPlayhead: boolean;
}

/** The take's peaks as it grows. It follows the engine without a React render. */
export function TakeWaveform({ color, barCount, hasTake, hasPlayhead }: TakeWaveformProps) {
    const { tw } = useTheme();
    const { width, height, measureProps } = useMeasuredSize();
    const progress = useStatusSharedValue('takeProgress');
    const playheadStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: progress.get() * width }],
    }));

    return (
        <View aria-hidden {...measureProps} style={tw`min-h-12 flex-1`}>
            {Array.from({ length: barCount - 1 }, (_, lineIndex) => (
                <View
                    key={lineIndex}
                    style={[
                        tw`absolute inset-y-0 w-px bg-line`,
                        { left: ((lineIndex + 1) * width) / barCount },
                    ]}
                />
            ))}
            <View style={tw`absolute inset-0 flex-row items-center justify-around`}>
                {BIN_INDEXES.map((binIndex) => (
                    <WaveformBin
                        key={binIndex}
                        binIndex={binIndex}
                        width={(BIN_FILL * width) / BIN_INDEXES.length}
                        maxHeight={hasTake ? Math.min(height, MAX_BIN_HEIGHT) : 0}
                        color={color}
                    />
                ))}
            </View>
            {hasPlayhead && (
                <Animated.View
                    style={[
                        tw`absolute inset-y-0 -left-px w-0.5 rounded-full bg-primary`,
                        playheadStyle,
                    ]}
                />
            )}
        </View>
    );
}
