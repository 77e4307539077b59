import { useTheme } from '@/hooks/useTheme';
import type { PadColor } from '@/music/pad';
import Svg, { Rect } from 'react-native-svg';

const COLUMN_COUNT = 4;

interface SceneThumbnailProps {
    /** Sixteen entries; null is an empty pad. */
    pads: ({ color: PadColor } | null)[];
    size?: number;
}

/** A scene's pad grid in miniature. */
export function SceneThumbnail({ pads, size = 52 }: SceneThumbnailProps) {
    const { colors, padColors } = useTheme();
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 52 52">
            <Rect width={52} height={52} rx={12} fill={colors.raised} />
            {pads.map((pad, padIndex) => (
                <Rect
                    key={padIndex}
                    x={7 + (padIndex % COLUMN_COUNT) * 10}
                    y={7 + Math.floor(padIndex / COLUMN_COUNT) * 10}
                    width={8}
                    height={8}
                    rx={2.5}
                    fill={pad ? padColors[pad.color].lit : colors.line}
                />
            ))}
        </Svg>
    );
}
