import { PAD_PALETTES, THEME_COLORS } from '@/constants/theme';
import { PAD_COLORS } from '@/music/pad';
import { describe, expect, it } from '@jest/globals';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
    const [red, green, blue] = [1, 3, 5].map((offset) => {
        const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectReadable(text: string, backgrounds: string[]): void {
    for (const background of backgrounds) {
        const ratio = (getLuminance(text) + 0.05) / (getLuminance(background) + 0.05);
        expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
}

describe.each(['dark', 'light'] as const)('text contrast in the %s scheme', (scheme) => {
    const colors = THEME_COLORS[scheme];
    const backgrounds = [colors.ground, colors.surface, colors.raised];

    it.each(['primary', 'secondary', 'accentText'] as const)('holds for %s text', (tone) => {
        expectReadable(colors[tone], backgrounds);
    });

    it('holds on the accent', () => {
        expectReadable(colors.onAccent, [colors.accent]);
    });

    it.each([...PAD_COLORS])('holds on a %s pad', (name) => {
        const { lit, onLit, tint, text } = PAD_PALETTES[scheme][name];
        expectReadable(text, [tint, ...backgrounds]);
        expectReadable(onLit, [lit]);
    });
});
