import { FONT_FAMILIES } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { AlertText } from './AlertText';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { pointerStyles } from './pointerStyles';
import { scaleTextStyle } from './scaleTextStyle';

const TEXT_STYLE = { fontFamily: FONT_FAMILIES.medium, fontSize: 16 };
const PROMINENT_TEXT_STYLE = {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 36,
    textAlign: 'center',
} as const;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    /** Keeps `label` for screen readers only, as in a search field. */
    isLabelHidden?: boolean;
    /** Large and centred, for a number that is the subject of its sheet. */
    isProminent?: boolean;
    icon?: IconName;
    error?: string | null;
    style?: StyleProp<ViewStyle>;
}

export function TextField({
    label,
    isLabelHidden = false,
    isProminent = false,
    icon,
    error,
    style,
    ...inputProps
}: TextFieldProps) {
    const { tw, colors, scheme } = useTheme();
    const inputStyle = [
        tw`min-h-12 rounded-xl border bg-raised px-4 py-2 text-primary`,
        error ? tw`border-accent-text` : tw`border-raised`,
        icon && tw`pl-11`,
        isProminent ? PROMINENT_TEXT_STYLE : TEXT_STYLE,
    ];
    return (
        <View style={[tw`gap-1.5`, style]}>
            {!isLabelHidden && (
                <AppText aria-hidden variant="label" tone="secondary">
                    {label}
                </AppText>
            )}
            <View style={tw`justify-center`}>
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    keyboardAppearance={scheme}
                    placeholderTextColor={colors.secondary}
                    cursorColor={colors.accentText}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={scaleTextStyle(inputStyle, MAX_FONT_SCALE)}
                    {...inputProps}
                />
                {icon && (
                    <View style={[tw`absolute left-3.5`, pointerStyles.none]}>
                        <Icon name={icon} size={20} color={colors.secondary} />
                    </View>
                )}
            </View>
            {error ? <AlertText message={error} /> : null}
        </View>
    );
}
