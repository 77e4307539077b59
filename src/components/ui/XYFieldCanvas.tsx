import { useTheme } from '@/hooks/useTheme';
import { Canvas, Circle, LinearGradient, Path } from '@shopify/react-native-skia';
import { View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { pointerStyles } from './pointerStyles';

/** Both from 0 to 1, with the origin at the bottom left. */
export interface FieldPoint {
    x: number;
    y: number;
}

/** A worklet that gives the backdrop's height at `position` along the width, both from 0 to 1. */
export type FieldCurve = (point: FieldPoint, position: number) => number;

const CURVE_SEGMENT_COUNT = 160;
/** In points. The curve stays below the axes' values. */
const CURVE_TOP = 52;

interface XYFieldCanvasProps {
    width: number;
    height: number;
    inset: number;
    point: SharedValue<FieldPoint>;
    curve: FieldCurve;
    isTouched: boolean;
}

export default function XYFieldCanvas(props: XYFieldCanvasProps) {
    const { width, height, inset, point, curve, isTouched } = props;
    const { tw, colors } = useTheme();
    const cursor = useDerivedValue(() => ({
        x: inset + point.get().x * (width - 2 * inset),
        y: height - inset - point.get().y * (height - 2 * inset),
    }));
    const crosshairPath = useDerivedValue(
        () => `M${cursor.get().x} 0V${height}M0 ${cursor.get().y}H${width}`,
    );
    // Closed outside the canvas, so that one path gives both the fill and the line.
    const curvePath = useDerivedValue(() => {
        const currentPoint = point.get();
        let path = `M-2 ${height + 2}`;
        for (let segment = 0; segment <= CURVE_SEGMENT_COUNT; segment++) {
            const position = segment / CURVE_SEGMENT_COUNT;
            const y = height + 2 - curve(currentPoint, position) * (height - CURVE_TOP);
            path += `L${(position * (width + 4) - 2).toFixed(1)} ${y.toFixed(1)}`;
        }
        return `${path}V${height + 2}Z`;
    });

    return (
        <View aria-hidden style={[tw`absolute inset-0`, pointerStyles.none]}>
            <Canvas style={{ width, height }}>
                <Path path={curvePath} opacity={0.35}>
                    <LinearGradient
                        start={{ x: 0, y: CURVE_TOP }}
                        end={{ x: 0, y: 1.2 * height }}
                        colors={[colors.accent, colors.surface]}
                    />
                </Path>
                <Path
                    path={curvePath}
                    color={colors.accent}
                    style="stroke"
                    strokeWidth={2}
                    strokeJoin="round"
                />
                <Path
                    path={crosshairPath}
                    color={colors.primary}
                    opacity={isTouched ? 0.5 : 0.16}
                    style="stroke"
                    strokeWidth={1}
                />
                <Circle c={cursor} r={isTouched ? 36 : 18} color={colors.primary} opacity={0.16} />
                <Circle c={cursor} r={9} color={colors.primary} />
            </Canvas>
        </View>
    );
}
