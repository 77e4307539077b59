import { useTheme } from '@/hooks/useTheme';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { AppText } from './AppText';
import { ModalPanel } from './ModalPanel';
import { Scrim } from './Scrim';
import { WindowOverlay } from './WindowOverlay';

interface DialogProps {
    title: string;
    message?: string;
    onCancel: () => void;
    children: ReactNode;
}

/** A centred question. A touch outside it does nothing, so a stray one loses no input. */
export function Dialog({ title, message, onCancel, children }: DialogProps) {
    const { tw } = useTheme();
    return (
        <WindowOverlay isModal>
            <KeyboardAvoidingView
                behavior="padding"
                style={tw`flex-1 items-center justify-center px-6`}>
                <Scrim />
                <ModalPanel
                    role="alertdialog"
                    label={title}
                    onDismiss={onCancel}
                    style={tw`my-6 w-full max-w-90 shrink rounded-[20px] border border-raised bg-surface`}>
                    <ScrollView
                        keyboardShouldPersistTaps="always"
                        style={tw`grow-0`}
                        contentContainerStyle={tw`gap-2 p-5`}>
                        <AppText
                            role="heading"
                            variant="heading"
                            style={[tw`text-center`, !message && tw`mb-2`]}>
                            {title}
                        </AppText>
                        {message ? (
                            <AppText variant="detail" tone="secondary" style={tw`mb-2 text-center`}>
                                {message}
                            </AppText>
                        ) : null}
                        {children}
                    </ScrollView>
                </ModalPanel>
            </KeyboardAvoidingView>
        </WindowOverlay>
    );
}
