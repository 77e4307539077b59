import { useTabTrigger } from 'expo-router/ui';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TABS } from './tabs';

// Distances are in points.
const ACTIVATION_DISTANCE = 20;
const SWITCH_DISTANCE = 60;
/** How far the content follows the finger. */
const FOLLOW_RATIO = 0.35;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;

export function useTabSwipe() {
    const { getTrigger, switchTab } = useTabTrigger({ name: TABS[0].name });
    const offset = useSharedValue(0);

    const switchToAdjacentTab = (direction: number) => {
        const focusedIndex = TABS.findIndex((tab) => getTrigger(tab.name)?.isFocused);
        const adjacentTab = TABS[focusedIndex + direction];
        if (adjacentTab) switchTab(adjacentTab.name, {});
    };

    const swipeGesture = Gesture.Pan()
        .maxPointers(1)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => offset.set(translationX * FOLLOW_RATIO))
        .onEnd(({ translationX, velocityX }, isSuccess) => {
            const distance = translationX + velocityX * FLICK_SECONDS;
            if (isSuccess && Math.abs(distance) > SWITCH_DISTANCE) {
                scheduleOnRN(switchToAdjacentTab, -Math.sign(distance));
            }
            offset.set(withTiming(0, { duration: 140 }));
        });
    const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    return { swipeGesture, swipeStyle };
}
