import type { PlayMode } from '@engine/protocol/enums';
import Svg, { Path } from 'react-native-svg';

export type PadGlyphName = PlayMode | 'queued' | 'stopping';

const GLYPH_PATHS: Record<PadGlyphName, string> = {
    loop: 'M4 12v-1a4 4 0 0 1 4-4h11m-3-3 3 3-3 3M20 12v1a4 4 0 0 1-4 4H5m3 3-3-3 3-3',
    oneShot: 'M4 12h12m-5-5 5 5-5 5M20 6v12',
    direct: 'M3 17h4V7h10v10h4',
    queued: 'M7 4h10M7 20h10M8 4c0 6 8 10 8 16M16 4c0 6-8 10-8 16',
    stopping: 'M7 7h10v10H7z',
};

interface PadGlyphProps {
    name: PadGlyphName;
    size: number;
    color: string;
}

/** A play mode's icon, or the shape that stands for a pending start or stop. */
export function PadGlyph({ name, size, color }: PadGlyphProps) {
    return (
        <Svg width={size} height={size} viewBox="0 0 24 24">
            <Path
                d={GLYPH_PATHS[name]}
                fill="none"
                stroke={color}
                strokeWidth={2.25}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
