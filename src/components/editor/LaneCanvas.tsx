import { useTheme } from '@/hooks/useTheme';
import { Canvas, Path, Points, type SkPoint } from '@shopify/react-native-skia';

interface LaneCanvasProps {
    width: number;
    height: number;
    /** The value at each position, and once more at the loop's end. */
    curve: SkPoint[];
    /** The positions that hold a point. */
    points: SkPoint[];
    /** The y of silence or of the centre, from which the curve is filled. */
    baselineY: number;
    color: string;
}

export default function LaneCanvas({
    width,
    height,
    curve,
    points,
    baselineY,
    color,
}: LaneCanvasProps) {
    const { colors } = useTheme();
    const gridLines = curve.flatMap(({ x }) => [
        { x, y: 0 },
        { x, y: height },
    ]);
    const outline = curve.map(({ x, y }) => `L${x} ${y}`).join('');
    return (
        <Canvas style={{ width, height }}>
            <Points points={gridLines} mode="lines" color={colors.raised} strokeWidth={1} />
            <Path
                path={`M${curve[0].x} ${baselineY}${outline}V${baselineY}Z`}
                color={color}
                opacity={points.length > 0 ? 0.22 : 0.08}
            />
            <Points points={curve} mode="polygon" color={color} strokeWidth={2} strokeCap="round" />
            <Points points={points} color={color} strokeWidth={9} strokeCap="round" />
        </Canvas>
    );
}
