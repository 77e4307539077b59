import type { StyleProp, TextStyle } from 'react-native';

/** Phones apply the system's text size themselves, up to `maxFontSizeMultiplier`. */
export function scaleTextStyle(
    style: StyleProp<TextStyle>,
    _maxScale: number,
): StyleProp<TextStyle> {
    return style;
}
