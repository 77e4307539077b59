import { useTheme } from '@/hooks/useTheme';
import { convertDbToMeterFraction, convertGainToDb } from '@/utils/decibels';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

const RANGE_DB = 48;

interface LevelMeterProps {
    /** A linear peak level. */
    level: SharedValue<number>;
    color: string;
    /** The bar moves in steps of this size. Smaller changes leave its view alone. */
    stepDb?: number;
    style: StyleProp<ViewStyle>;
}

/** A vertical bar on a decibel scale. It moves on the UI thread, without a render. */
export function LevelMeter({ level, color, stepDb = 0.1, style }: LevelMeterProps) {
    const { tw } = useTheme();
    const barStyle = useAnimatedStyle(() => {
        const levelDb = stepDb * Math.round(convertGainToDb(level.get()) / stepDb);
        return { transform: [{ scaleY: convertDbToMeterFraction(levelDb, RANGE_DB) }] };
    });
    return (
        <View style={[tw`w-1 overflow-hidden rounded-full bg-ground`, style]}>
            <Animated.View
                style={[
                    tw`flex-1`,
                    { backgroundColor: color, transformOrigin: 'bottom' },
                    barStyle,
                ]}
            />
        </View>
    );
}
