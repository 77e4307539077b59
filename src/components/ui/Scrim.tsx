import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Dims and blocks whatever lies under a sheet or dialog. */
export function Scrim({ onPress }: { onPress?: () => void }) {
    const { tw, colors } = useTheme();
    const tap = Gesture.Tap()
        .runOnJS(true)
        .onStart(() => onPress?.());
    return (
        <GestureDetector gesture={tap}>
            <View aria-hidden style={[tw`absolute inset-0`, { backgroundColor: colors.scrim }]} />
        </GestureDetector>
    );
}
