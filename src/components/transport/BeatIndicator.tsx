import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import { BEATS_PER_BAR } from '@engine/protocol/limits';
import { View } from 'react-native';
import Animated, {
    type DerivedValue,
    useAnimatedStyle,
    useDerivedValue,
} from 'react-native-reanimated';

interface BeatLightProps {
    beatIndex: number;
    currentBeatIndex: DerivedValue<number>;
}

function BeatLight({ beatIndex, currentBeatIndex }: BeatLightProps) {
    const { tw } = useTheme();
    const litStyle = useAnimatedStyle(() => ({
        opacity: currentBeatIndex.get() === beatIndex ? 1 : 0,
    }));
    return (
        <View style={tw`h-[3px] flex-1 overflow-hidden rounded-full bg-raised`}>
            <Animated.View
                style={[tw`flex-1`, beatIndex === 0 ? tw`bg-accent` : tw`bg-primary`, litStyle]}
            />
        </View>
    );
}

export function BeatIndicator() {
    const { tw } = useTheme();
    const isPlaying = useStatusSharedValue('isPlaying');
    const positionBeats = useStatusSharedValue('positionBeats');
    // The added bar keeps the index positive during a count-in.
    const currentBeatIndex = useDerivedValue(() =>
        isPlaying.get() ? Math.floor(positionBeats.get() + BEATS_PER_BAR) % BEATS_PER_BAR : -1,
    );
    return (
        <View aria-hidden style={tw`flex-row gap-2 px-3`}>
            {Array.from({ length: BEATS_PER_BAR }, (_, index) => (
                <BeatLight key={index} beatIndex={index} currentBeatIndex={currentBeatIndex} />
            ))}
        </View>
    );
}
