/** On phones, Gesture Handler releases an unmounted gesture by itself. */
export function useGestureCleanup(): void {}

/** On phones, a hidden tab's views are detached, which cancels their gestures. */
export function cancelHiddenGestures(): void {}
