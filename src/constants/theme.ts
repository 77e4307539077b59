/** The only module that holds colour values. */
import type { PadColor } from '@/music/pad';

export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
    ground: '#000000',
    surface: '#18181B',
    raised: '#27272A',
    line: '#3F3F46',
    primary: '#FFFFFF',
    secondary: '#A1A1AA',
    accent: '#E5194B',
    accentText: '#FF6685',
    onAccent: '#FFFFFF',
    /** The chosen segment of a `raised` track. */
    selection: '#52525B',
    /** Steps that are off alternate between this and `surface`, beat by beat. */
    step: '#34343A',
    scrim: 'rgba(0, 0, 0, 0.6)',
};

export type ThemeColors = typeof DARK_COLORS;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
    dark: DARK_COLORS,
    light: {
        ground: '#FFFFFF',
        surface: '#F4F4F5',
        raised: '#E4E4E7',
        line: '#D4D4D8',
        primary: '#09090B',
        secondary: '#52525B',
        accent: '#D4123F',
        accentText: '#B80F36',
        onAccent: '#FFFFFF',
        selection: '#FFFFFF',
        step: '#DADADE',
        scrim: 'rgba(0, 0, 0, 0.4)',
    },
};

export interface PadPalette {
    /** The fill of a sounding pad. */
    lit: string;
    /** Text and icons on `lit`. */
    onLit: string;
    /** The fill of a resting pad. */
    tint: string;
    /** The colour as text or a thin line on `tint`, `ground`, `surface` or `raised`. */
    text: string;
}

const PAD_HUES: Record<PadColor, { lit: string; text: Record<ColorScheme, string> }> = {
    red: { lit: '#FF5A5F', text: { dark: '#FF8589', light: '#A8161C' } },
    orange: { lit: '#FF8A3D', text: { dark: '#FFA366', light: '#96380A' } },
    amber: { lit: '#FFB726', text: { dark: '#FFC552', light: '#7F4A00' } },
    yellow: { lit: '#F7E04A', text: { dark: '#F7E04A', light: '#6B5900' } },
    lime: { lit: '#A8E337', text: { dark: '#B5E857', light: '#3F6212' } },
    green: { lit: '#3DD873', text: { dark: '#62E08E', light: '#14622F' } },
    teal: { lit: '#22D3B6', text: { dark: '#4FDDC5', light: '#0B5F55' } },
    cyan: { lit: '#2CCBF5', text: { dark: '#5CD7F7', light: '#0C5A75' } },
    blue: { lit: '#4D9BFF', text: { dark: '#7DB6FF', light: '#1449B0' } },
    indigo: { lit: '#8486FF', text: { dark: '#A3A5FF', light: '#3F37BF' } },
    violet: { lit: '#BB7BFF', text: { dark: '#CC9CFF', light: '#6B21A8' } },
    pink: { lit: '#FF6BC1', text: { dark: '#FF8FD0', light: '#9D1763' } },
};

const TINT_OPACITY: Record<ColorScheme, number> = { dark: 0.22, light: 0.24 };

/** Composites two `#RRGGBB` colours into an opaque one. */
function blendColors(foreground: string, background: string, opacity: number): string {
    const channels = [1, 3, 5].map((offset) => {
        const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
        const value = readChannel(foreground) * opacity + readChannel(background) * (1 - opacity);
        return Math.round(value).toString(16).padStart(2, '0');
    });
    return `#${channels.join('')}`;
}

function createPadPalettes(scheme: ColorScheme): Record<PadColor, PadPalette> {
    const entries = Object.entries(PAD_HUES).map(([name, { lit, text }]) => [
        name,
        {
            lit,
            onLit: THEME_COLORS.light.primary,
            tint: blendColors(lit, THEME_COLORS[scheme].ground, TINT_OPACITY[scheme]),
            text: text[scheme],
        },
    ]);
    return Object.fromEntries(entries);
}

export const PAD_PALETTES = { dark: createPadPalettes('dark'), light: createPadPalettes('light') };

/** `locked` is the fill of a key outside the locked scale. */
export const PIANO_COLORS = {
    dark: {
        white: { fill: '#E4E4E7', locked: '#52525B', text: '#3F3F46' },
        black: { fill: '#2E2E33', locked: '#121214', text: '#FFFFFF' },
    },
    light: {
        white: { fill: '#E4E4E7', locked: '#F7F7F8', text: '#3F3F46' },
        black: { fill: '#27272A', locked: '#D4D4D8', text: '#FFFFFF' },
    },
};

/** In points. */
export const TOUCH_TARGET_SIZE = 44;
