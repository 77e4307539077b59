import { createContext, use } from 'react';
import type { GestureType } from 'react-native-gesture-handler';

/** The pan gesture by which the tab frame changes tabs. */
export const SwipeContext = createContext<GestureType | null>(null);

/**
 * The arguments of `blocksExternalGesture` for a control whose touches must never swipe the
 * screen. Empty outside the tab frame.
 */
export function useSwipeGestures(): GestureType[] {
    const swipeGesture = use(SwipeContext);
    return swipeGesture ? [swipeGesture] : [];
}
