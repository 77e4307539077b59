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
    return (
        <View role="alert" style={tw`grow`}>
            <EmptyState
                icon={icon}
                action={onRetry && { label: 'Retry', onPress: onRetry }}
                {...text}
            />
        </View>
    );
}
