import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;
const FONT_SCALE =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

/** Applies the browser's font size setting, which react-native-web's pixel sizes ignore. */
export function scaleTextStyle(
    style: StyleProp<TextStyle>,
    maxScale: number,
): StyleProp<TextStyle> {
    const scale = Math.min(FONT_SCALE, maxScale);
    if (scale <= 1) return style;
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    return [
        style,
        { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
    ];
}
