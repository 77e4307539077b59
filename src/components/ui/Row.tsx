import { useTheme } from '@/hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createToggleProps } from './toggleProps';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
    label: string;
    /** A second line. */
    detail?: string;
    /** Text at the trailing edge. */
    value?: string;
    icon?: IconName;
    /** Decoration before the label, in place of `icon`. */
    leading?: ReactNode;
    /** Decoration after the label, inside the touch target. */
    accessory?: ReactNode;
    /** Separate controls, beside the row's touch target. */
    trailing?: ReactNode;
    hasChevron?: boolean;
    /** Shows the row as the chosen one of a list. */
    isSelected?: boolean;
    isDestructive?: boolean;
}

/** A full-width list row. It is a button if it has `onPress`. */
export function Row({
    label,
    detail,
    value,
    icon,
    leading,
    accessory,
    trailing,
    hasChevron = false,
    isSelected,
    isDestructive = false,
    style,
    ...touchableProps
}: RowProps) {
    const { tw, colors } = useTheme();
    const color = isDestructive ? colors.accentText : colors.primary;
    const contentStyle = [
        tw`min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-5`,
        trailing ? tw`pr-2` : tw`pr-5`,
    ];
    const content = (
        <>
            {leading ?? (icon && <Icon name={icon} color={color} />)}
            <View style={value ? tw`max-w-3/5` : tw`flex-1`}>
                <AppText color={color} numberOfLines={2}>
                    {label}
                </AppText>
                {detail ? (
                    <AppText variant="detail" tone="secondary">
                        {detail}
                    </AppText>
                ) : null}
            </View>
            {value ? (
                <AppText tone="secondary" numberOfLines={1} isTabular style={tw`flex-1 text-right`}>
                    {value}
                </AppText>
            ) : null}
            {accessory}
            {isSelected && <Icon name="checkmark" size={20} color={colors.accentText} />}
            {hasChevron && <Icon name="chevron-forward" size={20} color={colors.secondary} />}
        </>
    );
    return (
        <View style={[tw`flex-row items-center`, isSelected && tw`bg-raised`, style]}>
            {touchableProps.onPress ? (
                <Touchable
                    aria-label={[label, value, detail].filter(Boolean).join(', ')}
                    {...createToggleProps(isSelected)}
                    style={contentStyle}
                    {...touchableProps}>
                    {content}
                </Touchable>
            ) : (
                <View accessible style={contentStyle}>
                    {content}
                </View>
            )}
            {trailing && <View style={tw`flex-row items-center gap-1 pr-3`}>{trailing}</View>}
        </View>
    );
}
