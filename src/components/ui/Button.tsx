import type { ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { ActivityIndicator } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
    primary: { classes: 'bg-accent', content: 'onAccent' },
    secondary: { classes: 'bg-raised', content: 'primary' },
    inverse: { classes: 'bg-primary', content: 'ground' },
    outline: { classes: 'border border-line', content: 'primary' },
    destructive: { classes: 'bg-raised', content: 'accentText' },
    plain: { classes: '', content: 'primary' },
    link: { classes: '', content: 'accentText' },
} satisfies Record<string, { classes: string; content: keyof ThemeColors }>;

interface ButtonProps extends TouchableProps {
    label: string;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    size?: 'medium' | 'large';
    isLoading?: boolean;
    /** Limits the system's text scaling, for a button in a bar or an instrument. */
    isCompact?: boolean;
}

export function Button({
    label,
    icon,
    variant = 'primary',
    size = 'medium',
    isLoading = false,
    isCompact = false,
    disabled,
    style,
    ...touchableProps
}: ButtonProps) {
    const { tw, colors } = useTheme();
    const { classes, content } = VARIANTS[variant];
    const color = colors[content];
    const isLarge = size === 'large';
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[
                tw.style('flex-row items-center justify-center gap-2 rounded-full py-2', classes),
                isLarge ? tw`min-h-13 px-6` : tw`min-h-11 px-4`,
                style,
            ]}
            {...touchableProps}>
            {isLoading && <ActivityIndicator aria-hidden color={color} />}
            {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 18} color={color} />}
            <AppText
                variant={isLarge ? 'body' : 'label'}
                weight="semibold"
                isCompact={isCompact}
                color={color}
                style={tw`shrink text-center`}>
                {label}
            </AppText>
        </Touchable>
    );
}
