import { type RefObject, useEffect, useEffectEvent } from 'react';

const FOCUSABLE_SELECTOR = '[tabindex="0"], input, textarea, a[href]';

/** Open panels, topmost last. */
const panelStack: HTMLElement[] = [];

function wrapFocus(panel: HTMLElement, event: KeyboardEvent): void {
    const elements = [...panel.querySelectorAll<HTMLElement>(FOCUSABLE_SELECTOR)];
    if (event.shiftKey) elements.reverse();
    const focused = document.activeElement;
    const isAtEnd = focused === elements.at(-1) || focused === panel || !panel.contains(focused);
    if (!isAtEnd) return;
    event.preventDefault();
    elements[0]?.focus();
}

/** While `isActive`, keeps the focus inside the panel, and Escape calls `onDismiss`. */
export function useModalKeys(
    panelRef: RefObject<HTMLElement | null>,
    isActive: boolean,
    onDismiss: () => void,
): void {
    const dismissPanel = useEffectEvent(onDismiss);
    useEffect(() => {
        const panel = panelRef.current;
        if (!isActive || !panel) return;
        const previousElement = document.activeElement as HTMLElement | null;
        const handleKeyDown = (event: KeyboardEvent) => {
            if (panelStack.at(-1) !== panel) return;
            if (event.key === 'Tab') wrapFocus(panel, event);
            if (event.key !== 'Escape') return;
            event.stopImmediatePropagation();
            dismissPanel();
        };
        panelStack.push(panel);
        if (!panel.contains(previousElement)) panel.focus({ preventScroll: true });
        // Captured, because text inputs stop the propagation of their key events.
        document.addEventListener('keydown', handleKeyDown, true);
        return () => {
            document.removeEventListener('keydown', handleKeyDown, true);
            panelStack.splice(panelStack.indexOf(panel), 1);
            previousElement?.focus({ preventScroll: true });
        };
    }, [panelRef, isActive]);
}
