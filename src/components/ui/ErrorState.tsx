import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
    title: string;
    message?: string;
    icon?: IconName;
    onRetry?: () => void;
}

export function ErrorState({ icon = 'alert-circle-outline', onRetry, ...text }: ErrorStateProps) {
    const { tw } = useTheme();
    useAnnouncement(text.title);
    return (
        <View role="alert" style={tw`shrink grow`}>
            <EmptyState
                icon={icon}
                action={onRetry && { label: 'Retry', onPress: onRetry }}
                {...text}
            />
        </View>
    );
}
