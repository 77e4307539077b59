import { router } from 'expo-router';
import { useTabTrigger } from 'expo-router/ui';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
    useAnimatedStyle,
    useDerivedValue,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TABS } from './tabs';

// Distances are in points.
const ACTIVATION_DISTANCE = 20;
const SWITCH_DISTANCE = 60;
/** How far the content follows the finger. */
const FOLLOW_RATIO = 0.35;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;

function showTab(tabIndex: number): void {
    const tab = TABS[tabIndex];
    if (tab) router.navigate(tab.href);
}

export function useTabSwipe() {
    const { getTrigger } = useTabTrigger({ name: TABS[0].name });
    const focusedIndex = TABS.findIndex((tab) => getTrigger(tab.name)?.isFocused);
    // A shared value keeps the gesture's identity. A new gesture renders every control that blocks it.
    const sharedFocusedIndex = useDerivedValue(() => focusedIndex);
    const offset = useSharedValue(0);

    const swipeGesture = useMemo(
        () =>
            Gesture.Pan()
                .maxPointers(1)
                .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
                .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
                .onUpdate(({ translationX }) => offset.set(translationX * FOLLOW_RATIO))
                .onEnd(({ translationX, velocityX }, isSuccess) => {
                    const distance = translationX + velocityX * FLICK_SECONDS;
                    if (isSuccess && Math.abs(distance) > SWITCH_DISTANCE) {
                        scheduleOnRN(showTab, sharedFocusedIndex.get() - Math.sign(distance));
                    }
                    offset.set(withTiming(0, { duration: 140 }));
                }),
        [offset, sharedFocusedIndex],
    );
    const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    return { swipeGesture, swipeStyle };
}
