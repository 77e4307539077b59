/** Glyphs that Ionicons lacks. */
import type { GlyphProps } from '@/components/ui/Icon';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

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

export function CaptureIcon({ size, color }: GlyphProps) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
            <Path
                d="M3 8V6a3 3 0 0 1 3-3h2M16 3h2a3 3 0 0 1 3 3v2M21 16v2a3 3 0 0 1-3 3h-2M8 21H6a3 3 0 0 1-3-3v-2"
                fill="none"
                stroke={color}
                strokeWidth={1.9}
                strokeLinecap="round"
            />
            <Circle cx={12} cy={12} r={3.5} fill={color} />
        </Svg>
    );
}

/** Two beats of steps, with every `interval`th one on. */
export function createFillIcon(interval: number) {
    return function FillIcon({ size, color }: GlyphProps) {
        return (
            <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill={color}>
                {Array.from({ length: 8 }, (_, index) => (
                    <Rect
                        key={index}
                        x={0.5 + (index % 4) * 6}
                        y={index < 4 ? 3 : 13}
                        width={5}
                        height={8}
                        rx={1.5}
                        opacity={index % interval === 0 ? 1 : 0.25}
                    />
                ))}
            </Svg>
        );
    };
}
