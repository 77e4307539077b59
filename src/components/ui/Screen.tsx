import { useDocumentTitle } from '@/hooks/useDocumentTitle';
import { useTheme } from '@/hooks/useTheme';
import { navigateBack } from '@/utils/navigation';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
    title: string;
    children: ReactNode;
    /** Controls at the trailing edge of the header. */
    headerRight?: ReactNode;
    /** Stays in view below the content. */
    footer?: ReactNode;
    /** Wraps the content in a scroll view. Lists scroll themselves. */
    isScrollable?: boolean;
    /** Lifts the width limit, for instruments and multi-column layouts. */
    isFullWidth?: boolean;
}

/** The frame of a pushed route. Content is edge to edge, as rows expect. */
export function Screen({
    title,
    children,
    headerRight,
    footer,
    isScrollable = false,
    isFullWidth = false,
}: ScreenProps) {
    const { tw } = useTheme();
    useDocumentTitle(title);
    return (
        <KeyboardAvoidingView role="main" behavior="padding" style={tw`flex-1 bg-ground`}>
            <SafeAreaView style={[tw`w-full flex-1 self-center`, !isFullWidth && tw`max-w-200`]}>
                <View style={tw`min-h-14 flex-row items-center gap-1 pl-1 pr-3`}>
                    <IconButton
                        icon="chevron-back"
                        label="Back"
                        iconSize={24}
                        onPress={navigateBack}
                    />
                    <AppText
                        role="heading"
                        variant="title"
                        numberOfLines={1}
                        isCompact
                        style={tw`flex-1`}>
                        {title}
                    </AppText>
                    {headerRight}
                </View>
                {isScrollable ? (
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={tw`grow pb-6`}>
                        {children}
                    </ScrollView>
                ) : (
                    <View style={tw`flex-1`}>{children}</View>
                )}
                {footer && <View style={tw`gap-2 border-t border-raised px-5 py-3`}>{footer}</View>}
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}
