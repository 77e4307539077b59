import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Pick<
    RowProps,
    'label' | 'detail' | 'icon' | 'leading' | 'disabled'
> {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the indicator is drawn and takes no touches of its own. */
export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
    const { tw } = useTheme();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
    }));
    return (
        <Row
            {...rowProps}
            role="switch"
            aria-label={rowProps.label}
            accessibilityHint={rowProps.detail}
            aria-checked={value}
            onPress={() => onChange(!value)}
            accessory={
                <View
                    style={[tw`h-7 w-12 rounded-full p-0.5`, value ? tw`bg-accent` : tw`bg-line`]}>
                    <Animated.View style={[tw`h-6 w-6 rounded-full bg-on-accent`, thumbStyle]} />
                </View>
            }
        />
    );
}
