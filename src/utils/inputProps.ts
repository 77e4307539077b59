/** View props for input that is not a touch: screen readers and hardware keyboards. */
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Receives a `KeyboardEvent.key` value and returns whether it handled the key. */
export type KeyHandler = (key: string) => boolean;

/** Makes a view focusable. Phones deliver adjustment keys as accessibility actions. */
export function createKeyProps(_handleKey: KeyHandler): ViewProps {
    return { focusable: true };
}

/** Makes a view focusable and activatable by a screen reader, Enter or Space. */
export function createActivationProps(onActivate: () => void): ViewProps {
    const props = {
        focusable: true,
        onAccessibilityTap: onActivate,
        // Android reports TalkBack and keyboard activation as a click that has no pointerType.
        onClick: (event: GestureResponderEvent) => {
            event.stopPropagation();
            if (!('pointerType' in event.nativeEvent)) onActivate();
        },
    };
    return props;
}

/** Leaves a control out of a browser's tab order. On Android that would disable its activation. */
export const SKIP_TAB_PROPS: ViewProps = {};
