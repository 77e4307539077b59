import { useTheme } from '@/hooks/useTheme';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentType } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface GlyphProps {
    size: number;
    color: string;
}

/** An Ionicons name, or a component that draws a glyph. */
export type IconSource = IconName | ComponentType<GlyphProps>;

/** A decorative glyph. The control around it carries the accessible name. */
export function Icon({
    name: Glyph,
    size = 24,
    color,
}: Partial<GlyphProps> & { name: IconSource }) {
    const { colors } = useTheme();
    const glyphProps = { size, color: color ?? colors.primary };
    if (typeof Glyph !== 'string') return <Glyph {...glyphProps} />;
    return <Ionicons aria-hidden name={Glyph} {...glyphProps} />;
}
