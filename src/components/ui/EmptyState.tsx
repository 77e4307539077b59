import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    /** Says what to do next. */
    message?: string;
    action?: { label: string; onPress: () => void };
    /** Further actions. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
    const { tw, colors } = useTheme();
    const { isShort } = useLayout();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow items-center justify-center gap-2 px-8 py-6`}>
            {!isShort && (
                <View style={tw`mb-2 h-20 w-20 items-center justify-center rounded-full bg-raised`}>
                    <Icon name={icon} size={36} color={colors.secondary} />
                </View>
            )}
            <AppText role="heading" aria-level={2} variant="title" style={tw`text-center`}>
                {title}
            </AppText>
            {message ? (
                <AppText weight="regular" tone="secondary" style={tw`max-w-90 text-center`}>
                    {message}
                </AppText>
            ) : null}
            {action && <Button variant="inverse" size="large" style={tw`mt-3`} {...action} />}
            {children}
        </ScrollView>
    );
}
