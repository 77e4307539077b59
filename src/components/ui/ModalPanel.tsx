import { useModalKeys } from '@/hooks/useModalKeys';
import { useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ModalPanelProps extends ViewProps {
    label: string;
    /** False while another route covers the panel. */
    isActive?: boolean;
    onDismiss: () => void;
}

/** The dialog semantics of sheets and dialogs: focus, Escape, Back and VoiceOver's scrub. */
export function ModalPanel({
    label,
    isActive = true,
    onDismiss,
    style,
    ...viewProps
}: ModalPanelProps) {
    const panelRef = useRef<View>(null);
    useModalKeys(panelRef, isActive, onDismiss);
    return (
        <View
            ref={panelRef}
            role="dialog"
            aria-label={label}
            aria-modal={isActive}
            tabIndex={-1}
            onAccessibilityEscape={onDismiss}
            style={[{ outlineStyle: 'solid', outlineWidth: 0 }, style]}
            {...viewProps}
        />
    );
}
