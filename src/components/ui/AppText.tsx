import { FONT_FAMILIES } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';
import { Text, type TextProps } from 'react-native';
import { scaleTextStyle } from './scaleTextStyle';

const VARIANTS = {
    display: { fontSize: 36, lineHeight: 42, weight: 'bold' },
    title: { fontSize: 22, lineHeight: 28, weight: 'bold' },
    heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
    body: { fontSize: 16, lineHeight: 22, weight: 'medium' },
    label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
    detail: { fontSize: 14, lineHeight: 20, weight: 'regular' },
    caption: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
} as const;

export const MAX_FONT_SCALE = 2;
const MAX_COMPACT_FONT_SCALE = 1.25;

interface AppTextProps extends TextProps {
    variant?: keyof typeof VARIANTS;
    weight?: keyof typeof FONT_FAMILIES;
    tone?: 'primary' | 'secondary' | 'accentText' | 'onAccent';
    /** Overrides `tone`, for a pad's colour. */
    color?: string;
    /** Equal-width figures, for values that change. */
    isTabular?: boolean;
    /** Limits the system's text scaling inside a control of fixed size. */
    isCompact?: boolean;
}

export function AppText({
    variant = 'body',
    weight,
    tone = 'primary',
    color,
    isTabular = false,
    isCompact = false,
    style,
    ...textProps
}: AppTextProps) {
    const { tw, colors } = useTheme();
    const { fontSize, lineHeight, weight: variantWeight } = VARIANTS[variant];
    const fontFamily = FONT_FAMILIES[weight ?? variantWeight];
    const maxScale =
        textProps.maxFontSizeMultiplier ?? (isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE);
    const textStyle = [
        { fontFamily, fontSize, lineHeight, color: color ?? colors[tone] },
        isTabular && tw`tabular-nums`,
        style,
    ];
    return (
        <Text
            maxFontSizeMultiplier={maxScale}
            style={scaleTextStyle(textStyle, textProps.allowFontScaling === false ? 1 : maxScale)}
            {...textProps}
        />
    );
}
