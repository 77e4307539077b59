import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconSource } from './Icon';
import { LockBadge, LOCKED_HINT } from './LockBadge';
import { createToggleProps } from './toggleProps';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
    plain: { classes: '', content: 'primary' },
    filled: { classes: 'bg-raised', content: 'primary' },
    accent: { classes: 'bg-accent', content: 'onAccent' },
    selected: { classes: 'bg-primary', content: 'ground' },
} as const;

interface IconButtonProps extends TouchableProps {
    icon: IconSource;
    /** The accessible name. */
    label: string;
    variant?: 'plain' | 'filled' | 'accent';
    /** Makes the button a toggle, inverted while true. */
    isSelected?: boolean;
    /** Marks an action that the demo gates. */
    isLocked?: boolean;
    color?: string;
    iconSize?: number;
}

export function IconButton({
    icon,
    label,
    variant = 'plain',
    isSelected,
    isLocked = false,
    color,
    iconSize = 22,
    style,
    ...touchableProps
}: IconButtonProps) {
    const { tw, colors } = useTheme();
    const { classes, content } =
        VARIANTS[isSelected && variant !== 'accent' ? 'selected' : variant];
    return (
        <Touchable
            aria-label={label}
            accessibilityHint={isLocked ? LOCKED_HINT : undefined}
            {...createToggleProps(isSelected)}
            style={[
                tw`h-11 w-11 items-center justify-center rounded-full`,
                tw.style(classes),
                style,
            ]}
            {...touchableProps}>
            <Icon name={icon} size={iconSize} color={color ?? colors[content]} />
            {isLocked && <LockBadge />}
        </Touchable>
    );
}
