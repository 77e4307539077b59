import { type ColorScheme, PAD_PALETTES, THEME_COLORS } from '@/constants/theme';
import { getSetting, useSettingsStore } from '@/stores/settingsStore';
import { Appearance } from 'react-native';
import { create } from 'twrnc';
import { create as createStore } from 'zustand';

function createTheme(scheme: ColorScheme) {
    const colors = THEME_COLORS[scheme];
    const { accentText, onAccent, ...plainColors } = colors;
    const classColors = { ...plainColors, 'accent-text': accentText, 'on-accent': onAccent };
    const tw = create({ theme: { colors: { ...classColors, transparent: 'transparent' } } });
    return { scheme, tw, colors, padColors: PAD_PALETTES[scheme] };
}

// One twrnc instance per scheme: the React Compiler memoizes styles by the identity of `tw`.
const THEMES = { dark: createTheme('dark'), light: createTheme('light') };

function chooseTheme() {
    const appearance = getSetting('appearance');
    const systemScheme = Appearance.getColorScheme() === 'light' ? 'light' : 'dark';
    return THEMES[appearance === 'system' ? systemScheme : appearance];
}

// Nearly every component reads the theme, and useColorScheme() would add a system listener for each.
const useThemeStore = createStore(chooseTheme);
const updateTheme = () => useThemeStore.setState(chooseTheme(), true);
useSettingsStore.subscribe(updateTheme);
Appearance.addChangeListener(updateTheme);

export function useTheme() {
    return useThemeStore();
}
