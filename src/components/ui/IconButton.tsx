import { useTheme } from '@/hooks/useTheme';
import type { ComponentType } from 'react';
import { Icon, type IconName } from './Icon';
import { createToggleProps } from './toggleProps';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
    /** An Ionicons name, or a component that draws a glyph. */
    icon: IconName | ComponentType<{ size: number; color: string }>;
    /** The accessible name. */
    label: string;
    variant?: 'plain' | 'filled' | 'accent';
    /** Makes the button a toggle, inverted while true. */
    isSelected?: boolean;
    color?: string;
    iconSize?: number;
}

export function IconButton({
    icon: Glyph,
    label,
    variant = 'plain',
    isSelected,
    color,
    iconSize = 22,
    style,
    ...touchableProps
}: IconButtonProps) {
    const { tw, colors } = useTheme();
    const [backgroundColor, contentColor] = {
        plain: [undefined, colors.primary],
        filled: [colors.raised, colors.primary],
        accent: [colors.accent, colors.onAccent],
        selected: [colors.primary, colors.ground],
    }[isSelected && variant !== 'accent' ? 'selected' : variant] as [string | undefined, string];
    const glyphProps = { size: iconSize, color: color ?? contentColor };
    return (
        <Touchable
            aria-label={label}
            {...createToggleProps(isSelected)}
            style={[
                tw`h-11 w-11 items-center justify-center rounded-full`,
                { backgroundColor },
                style,
            ]}
            {...touchableProps}>
            {typeof Glyph === 'string' ? (
                <Icon name={Glyph} {...glyphProps} />
            ) : (
                <Glyph {...glyphProps} />
            )}
        </Touchable>
    );
}
