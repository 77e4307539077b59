import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import { Icon } from './Icon';

export const LOCKED_HINT = 'Needs the full version';

/** Marks a round button whose action the demo gates. */
export function LockBadge() {
    const { tw, colors } = useTheme();
    return (
        <View
            testID="lock-badge"
            style={tw`absolute -bottom-0.5 -right-1 h-5.5 w-5.5 items-center justify-center rounded-full border-2 border-surface bg-primary`}>
            <Icon name="lock-closed" size={10} color={colors.ground} />
        </View>
    );
}
