import { useTheme } from '@/hooks/useTheme';
import { simplifyCurve } from '@/utils/simplifyCurve';
import { Canvas, Circle, LinearGradient, Points, Vertices } from '@shopify/react-native-skia';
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
/** In points. The curve's ends and its zero lie this far outside the canvas. */
const CURVE_MARGIN = 2;
/** In points. Each segment is a drawing operation, so nearly straight runs become one. */
const MAX_CURVE_DEVIATION = 0.3;

/**
 * To eighths of a point, which floats hold exactly. Skia takes a circle with a rounding error for
 * an ellipse, and stalls the drag to compile another shader.
 */
function roundCoordinate(coordinate: number): number {
    'worklet';
    return Math.round(8 * coordinate) / 8;
}

interface XYFieldCanvasProps {
    width: number;
    height: number;
    inset: number;
    point: SharedValue<FieldPoint>;
    curve: FieldCurve;
    isTouched: boolean;
}

// Vertices and points rather than paths, which Skia rasterizes on the CPU and uploads on each move.
export default function XYFieldCanvas(props: XYFieldCanvasProps) {
    const { width, height, inset, point, curve, isTouched } = props;
    const { tw, colors } = useTheme();
    const cursor = useDerivedValue(() => ({
        x: roundCoordinate(inset + point.get().x * (width - 2 * inset)),
        y: roundCoordinate(height - inset - point.get().y * (height - 2 * inset)),
    }));
    const crosshairLines = useDerivedValue(() => {
        const { x, y } = cursor.get();
        return [
            { x, y: 0 },
            { x, y: height },
            { x: 0, y },
            { x: width, y },
        ];
    });
    const curvePoints = useDerivedValue(() => {
        const currentPoint = point.get();
        const points = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
            const position = index / CURVE_SEGMENT_COUNT;
            return {
                x: position * (width + 2 * CURVE_MARGIN) - CURVE_MARGIN,
                y: height + CURVE_MARGIN - curve(currentPoint, position) * (height - CURVE_TOP),
            };
        });
        return simplifyCurve(points, MAX_CURVE_DEVIATION);
    });
    const fillVertices = useDerivedValue(() =>
        curvePoints.get().flatMap((top) => [top, { x: top.x, y: height + CURVE_MARGIN }]),
    );

    return (
        <View aria-hidden style={[tw`absolute inset-0`, pointerStyles.none]}>
            <Canvas style={{ width, height }}>
                <Vertices vertices={fillVertices} mode="triangleStrip" opacity={0.35}>
                    <LinearGradient
                        start={{ x: 0, y: CURVE_TOP }}
                        end={{ x: 0, y: 1.2 * height }}
                        colors={[colors.accent, colors.surface]}
                    />
                </Vertices>
                <Points
                    points={curvePoints}
                    mode="polygon"
                    color={colors.accent}
                    strokeWidth={2}
                    strokeCap="square"
                />
                <Points
                    points={crosshairLines}
                    mode="lines"
                    color={colors.primary}
                    opacity={isTouched ? 0.5 : 0.16}
                    strokeWidth={1}
                />
                <Circle c={cursor} r={isTouched ? 36 : 18} color={colors.primary} opacity={0.16} />
                <Circle c={cursor} r={9} color={colors.primary} />
            </Canvas>
        </View>
    );
}
