import { createContext, use } from 'react';
import type { GestureType } from 'react-native-gesture-handler';

/** Holds the pan gesture by which the tab frame changes tabs. */
export const SwipeContext = createContext<GestureType[]>([]);

/**
 * The arguments of `blocksExternalGesture` for a control whose touches must never swipe the
 * screen. Empty outside the tab frame.
 */
export function useSwipeGestures(): GestureType[] {
    return use(SwipeContext);
}
