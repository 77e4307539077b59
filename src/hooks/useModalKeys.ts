import { type RefObject, useEffect } from 'react';
import { BackHandler, type View } from 'react-native';

/** While `isActive`, Android's Back calls `onDismiss`. */
export function useModalKeys(
    _panelRef: RefObject<View | null>,
    isActive: boolean,
    onDismiss: () => void,
): void {
    useEffect(() => {
        if (!isActive) return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onDismiss();
            return true;
        });
        return () => subscription.remove();
    }, [isActive, onDismiss]);
}
