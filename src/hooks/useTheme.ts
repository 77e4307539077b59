import { type ColorScheme, PAD_PALETTES, THEME_COLORS } from '@/constants/theme';
import { useSetting } from '@/stores/settingsStore';
import { useColorScheme } from 'react-native';
import { create } from 'twrnc';

function createTheme(scheme: ColorScheme) {
    const colors = THEME_COLORS[scheme];
    const { accentText, onAccent, ...plainColors } = colors;
    const classColors = { ...plainColors, 'accent-text': accentText, 'on-accent': onAccent };
    const tw = create({ theme: { colors: { ...classColors, transparent: 'transparent' } } });
    return { scheme, tw, colors, padColors: PAD_PALETTES[scheme] };
}

// One twrnc instance per scheme: the React Compiler memoizes styles by the identity of `tw`.
const THEMES = { dark: createTheme('dark'), light: createTheme('light') };

export function useTheme() {
    const appearance = useSetting('appearance');
    const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
    return THEMES[appearance === 'system' ? systemScheme : appearance];
}
