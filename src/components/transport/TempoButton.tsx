import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useSwipeGestures } from '@/contexts/SwipeContext';
import { useGestureId } from '@/hooks/useGestureId';
import { useTheme } from '@/hooks/useTheme';
import { formatBpm, formatTempo } from '@/music/tempo/tempo';
import { setTempo, useIsTempoLocked } from '@/stores/playback/transportStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_THRESHOLD = 8;
const POINTS_PER_BPM = 4;

/** Dragging up or right raises the tempo. A tap opens the tempo sheet. */
export function TempoButton() {
    const { tw } = useTheme();
    const bpm = useScene((scene) => scene.bpm);
    const isTempoLocked = useIsTempoLocked();
    const swipeGestures = useSwipeGestures();
    const { getGestureId, finishGesture } = useGestureId();
    const initialBpm = useSharedValue(bpm);
    const applyDraggedTempo = (draggedBpm: number) => setTempo(draggedBpm, getGestureId());

    const drag = Gesture.Pan()
        .minDistance(DRAG_THRESHOLD)
        .blocksExternalGesture(...swipeGestures)
        .onStart(() => initialBpm.set(bpm))
        .onUpdate(({ translationX, translationY }) => {
            const change = (translationX - translationY) / POINTS_PER_BPM;
            scheduleOnRN(applyDraggedTempo, Math.round(initialBpm.get() + change));
        })
        .onEnd(() => scheduleOnRN(finishGesture));

    return (
        <GestureDetector gesture={drag}>
            <View collapsable={false}>
                <Touchable
                    aria-label={`Tempo, ${formatTempo(bpm)}`}
                    disabled={isTempoLocked}
                    onPress={() => router.navigate('/tempo')}
                    style={tw`h-11 min-w-14 items-center justify-center rounded-l-full pl-2 pr-1`}>
                    <AppText weight="bold" isTabular isCompact style={tw`leading-[18px]`}>
                        {formatBpm(bpm)}
                    </AppText>
                    <AppText
                        variant="caption"
                        tone="secondary"
                        isCompact
                        style={tw`text-[10px] leading-3`}>
                        BPM
                    </AppText>
                </Touchable>
            </View>
        </GestureDetector>
    );
}
