import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LockBadge, LOCKED_HINT } from '@/components/ui/LockBadge';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';

interface RoundActionProps extends TouchableProps {
    label: string;
    icon: IconName;
    isAccent?: boolean;
    /** Marks an action that the demo gates. */
    isLocked?: boolean;
}

export function RoundAction({
    label,
    icon,
    isAccent = false,
    isLocked = false,
    ...touchableProps
}: RoundActionProps) {
    const { tw, colors } = useTheme();
    return (
        <Touchable
            aria-label={label}
            accessibilityHint={isLocked ? LOCKED_HINT : undefined}
            style={tw`flex-1 items-center gap-1.5 rounded-2xl py-1`}
            {...touchableProps}>
            <View
                style={[
                    tw`h-13 w-13 items-center justify-center rounded-full`,
                    isAccent ? tw`bg-accent` : tw`bg-raised`,
                ]}>
                <Icon name={icon} size={22} color={isAccent ? colors.onAccent : colors.primary} />
                {isLocked && <LockBadge />}
            </View>
            <AppText variant="caption" isCompact style={tw`text-center`}>
                {label}
            </AppText>
        </Touchable>
    );
}
