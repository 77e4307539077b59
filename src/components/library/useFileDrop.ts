import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Imports files dropped on a pad and returns whether one hovers over it. Phones have no drops. */
export function useFileDrop(_viewRef: RefObject<View | null>, _padIndex: number): boolean {
    return false;
}
