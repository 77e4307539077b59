import { createContext, use, useEffect } from 'react';
import { createStore } from 'zustand';

/** Whether the surrounding tab is shown. A store, so that switching tabs renders no control. */
export const TabVisibilityContext = createContext(createStore(() => true));

/** Calls `listener` when the surrounding tab, which stays mounted, is shown again or hidden. */
export function useTabListener(eventType: 'show' | 'hide', listener: () => void): void {
    const visibilityStore = use(TabVisibilityContext);
    useEffect(
        () =>
            visibilityStore.subscribe((isVisible) => {
                if (eventType === (isVisible ? 'show' : 'hide')) listener();
            }),
        [eventType, listener, visibilityStore],
    );
}
