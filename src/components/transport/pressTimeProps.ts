import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Reports each touch-down with the hardware's timestamp, which a busy JS thread can't delay. */
export function createPressTimeProps(onPress: (timeMs: number) => void): ViewProps {
    return { onTouchStart: (event: GestureResponderEvent) => onPress(event.nativeEvent.timestamp) };
}
