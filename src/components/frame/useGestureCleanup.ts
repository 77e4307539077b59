/** On phones, Gesture Handler releases an unmounted gesture by itself. */
export function useGestureCleanup(): void {}
