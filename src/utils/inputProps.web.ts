import type { KeyboardEvent, MouseEvent, SyntheticEvent } from 'react';
import { moveFocusByArrowKey } from './arrowFocus.web';
import type { KeyHandler } from './inputProps';

function preventDefault(event: SyntheticEvent): void {
    if (event.cancelable) event.preventDefault();
}

function createFocusableProps(handleKeyEvent: (event: KeyboardEvent<HTMLElement>) => boolean) {
    return {
        tabIndex: 0,
        onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
            // With these modifiers, an arrow key is the browser's Back or Forward.
            if (event.altKey || event.metaKey || !handleKeyEvent(event)) return;
            event.preventDefault();
            event.stopPropagation();
        },
        // A pointer never moves the focus, so Space stays play/stop after a click.
        onMouseDown: preventDefault,
        // Suppresses the emulated mouse events, which would hit whatever the touch opened.
        onTouchEnd: preventDefault,
    };
}

export function createKeyProps(handleKey: KeyHandler) {
    return createFocusableProps(({ key }) => handleKey(key));
}

export function createActivationProps(onActivate: () => void) {
    return {
        ...createFocusableProps(({ key, repeat, currentTarget }) => {
            if (key !== 'Enter' && key !== ' ') return moveFocusByArrowKey(currentTarget, key);
            if (!repeat) onActivate();
            return true;
        }),
        // A click without pointer events has a `detail` of 0. Gestures handle all others.
        onClick: (event: MouseEvent) => {
            event.stopPropagation();
            if (event.detail === 0) onActivate();
        },
    };
}

export const SKIP_TAB_PROPS = { tabIndex: -1 };
