import type { KeyboardEvent, MouseEvent, SyntheticEvent } from 'react';
import type { KeyHandler } from './inputProps';

function preventDefault(event: SyntheticEvent): void {
    if (event.cancelable) event.preventDefault();
}

export function createKeyProps(handleKey: KeyHandler) {
    return {
        tabIndex: 0,
        onKeyDown: (event: KeyboardEvent) => {
            if (!handleKey(event.key, event.repeat)) return;
            event.preventDefault();
            event.stopPropagation();
        },
        // A pointer never moves the focus, so Space stays play/stop after a click.
        onMouseDown: preventDefault,
        // Suppresses the emulated mouse events, which would hit whatever the touch opened.
        onTouchEnd: preventDefault,
    };
}

export function createActivationProps(onActivate: () => void) {
    return {
        ...createKeyProps((key, isRepeat) => {
            if (key !== 'Enter' && key !== ' ') return false;
            if (!isRepeat) onActivate();
            return true;
        }),
        // A screen reader's click has a `detail` of 0. Gestures handle real pointers.
        onClick: (event: MouseEvent) => {
            event.stopPropagation();
            if (event.detail === 0) onActivate();
        },
    };
}
