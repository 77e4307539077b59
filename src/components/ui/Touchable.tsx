import { useTheme } from '@/hooks/useTheme';
import { createActivationProps, SKIP_TAB_PROPS } from '@/utils/inputProps';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { triggerHaptic } from './haptics';

const MAX_TAP_DISTANCE = 14;
/** In a browser, an abandoned tap's timer keeps its unmounted screen in memory for this long. */
const MAX_TAP_DURATION_MS = 10_000;

export interface TouchableProps extends ViewProps {
    onPress?: () => void;
    /** Called on touch-down, for actions whose timing matters. */
    onPressIn?: () => void;
    /** Replaces `onPress` after 500 ms. */
    onLongPress?: () => void;
    disabled?: boolean;
}

/**
 * The base of every button. It uses gestures because React Native's Pressable tracks one finger
 * per screen, and would not respond while another finger holds a pad.
 */
export function Touchable({
    onPress,
    onPressIn,
    onLongPress,
    disabled = false,
    role = 'button',
    style,
    ...viewProps
}: TouchableProps) {
    const { tw } = useTheme();
    const [isPressed, setIsPressed] = useState(false);

    // Keys are left to createActivationProps, which also stops them from reaching the shortcuts.
    const tap = Gesture.Tap()
        .runOnJS(true)
        .enabled(!disabled)
        .maxDistance(MAX_TAP_DISTANCE)
        .maxDuration(MAX_TAP_DURATION_MS)
        .onBegin(({ pointerType }) => {
            setIsPressed(true);
            if (pointerType !== PointerType.KEY) onPressIn?.();
        })
        .onStart(({ pointerType }) => {
            if (pointerType === PointerType.KEY) return;
            triggerHaptic();
            onPress?.();
        })
        .onFinalize(() => setIsPressed(false));
    const longPress = Gesture.LongPress()
        .runOnJS(true)
        .enabled(!disabled)
        .onStart(() => {
            triggerHaptic();
            onLongPress?.();
        });
    const activationProps = createActivationProps(() => {
        onPressIn?.();
        onPress?.();
    });
    // A group of radios or tabs is one tab stop, and arrow keys move within it.
    const isUnselectedOption =
        (role === 'radio' && !viewProps['aria-checked']) ||
        (role === 'tab' && !viewProps['aria-selected']);

    return (
        <GestureDetector
            gesture={onLongPress ? Gesture.Race(longPress, tap) : tap}
            touchAction="manipulation">
            <View
                accessible
                role={role}
                aria-disabled={disabled}
                {...(disabled ? null : activationProps)}
                {...(isUnselectedOption && SKIP_TAB_PROPS)}
                {...viewProps}
                style={[
                    { cursor: disabled ? 'auto' : 'pointer' },
                    style,
                    isPressed && tw`opacity-60`,
                    disabled && tw`opacity-40`,
                ]}
            />
        </GestureDetector>
    );
}
