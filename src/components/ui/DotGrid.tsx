import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { pointerStyles } from './pointerStyles';

/** In points. */
const DOT_SPACING = 24;

function listDotOffsets(length: number): number[] {
    const cellCount = Math.max(1, Math.round(length / DOT_SPACING));
    return Array.from({ length: cellCount - 1 }, (_, index) => ((index + 1) * length) / cellCount);
}

/** The backdrop of an X/Y field. It is outside the field's canvas, which is redrawn on each move. */
export function DotGrid({ width, height }: { width: number; height: number }) {
    const { tw, colors } = useTheme();
    // Each dot is the round cap of a very short line.
    const dots = listDotOffsets(width).flatMap((x) =>
        listDotOffsets(height).map((y) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`),
    );
    return (
        <View aria-hidden style={[tw`absolute inset-0`, pointerStyles.none]}>
            <Svg width={width} height={height}>
                <Path
                    d={dots.join('')}
                    stroke={colors.line}
                    strokeWidth={2}
                    strokeLinecap="round"
                />
            </Svg>
        </View>
    );
}
