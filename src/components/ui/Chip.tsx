import type { PadPalette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createToggleProps } from './toggleProps';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
    label: string;
    icon?: IconName;
    isSelected?: boolean;
    /** Fills the selected chip with a pad's colour. */
    palette?: PadPalette;
}

/** A 36 pt pill inside a 44 pt touch target. */
export function Chip({ label, icon, isSelected, palette, style, ...touchableProps }: ChipProps) {
    const { tw, colors } = useTheme();
    const selectedFill = palette?.lit ?? colors.primary;
    const color = isSelected ? (palette?.onLit ?? colors.ground) : colors.primary;
    return (
        <Touchable
            aria-label={label}
            {...createToggleProps(isSelected)}
            style={[tw`min-h-11 min-w-11 justify-center rounded-full`, style]}
            {...touchableProps}>
            <View
                style={[
                    tw`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border border-line px-3.5`,
                    icon && tw`pl-2.5 pr-3`,
                    isSelected && { backgroundColor: selectedFill, borderColor: selectedFill },
                ]}>
                {icon && <Icon name={icon} size={16} color={color} />}
                <AppText
                    variant="label"
                    color={color}
                    numberOfLines={1}
                    isCompact
                    style={tw`shrink`}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}
