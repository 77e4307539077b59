import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { pointerStyles } from './pointerStyles';

interface WindowOverlayProps {
    /** Hides the rest of the window from VoiceOver. */
    isModal: boolean;
    children: ReactNode;
}

/** Draws above every route. iOS presents sheets outside the root view, so it needs the window. */
export function WindowOverlay({ isModal, children }: WindowOverlayProps) {
    const overlay = (
        <View style={[StyleSheet.absoluteFill, pointerStyles.childrenOnly]}>{children}</View>
    );
    if (Platform.OS !== 'ios') return overlay;
    return (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
            {overlay}
        </FullWindowOverlay>
    );
}
