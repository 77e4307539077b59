/** Glyphs that Ionicons lacks, on its 24-unit grid. */
import Svg, { Circle, Path, Rect } from 'react-native-svg';

interface GlyphProps {
    size: number;
    color: string;
}

/** A record dot over four steps, unlike the transport's plain dot for the session. */
export function RecordStepsIcon({ size, color }: GlyphProps) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill={color}>
            <Circle cx={12} cy={8} r={6} />
            {[0.5, 6.5, 12.5, 18.5].map((x) => (
                <Rect key={x} x={x} y={17} width={5} height={5} rx={1.5} />
            ))}
        </Svg>
    );
}

export function MetronomeIcon({ size, color }: GlyphProps) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
            <Path
                d="M10 2.5h4l5.5 19h-15zM6 16.5h12M12 16.5l8-11"
                fill="none"
                stroke={color}
                strokeWidth={1.7}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}

export function PianoIcon({ size, color }: GlyphProps) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill="none" stroke={color}>
            <Rect x={2} y={3} width={20} height={18} rx={3} strokeWidth={1.7} />
            <Path d="M8.7 13v8M15.3 13v8" strokeWidth={1.7} />
            <Path d="M8.7 3v11M15.3 3v11" strokeWidth={4} />
        </Svg>
    );
}
