import { useTheme } from '@/hooks/useTheme';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }) {
    const { tw, colors } = useTheme();
    return (
        <View style={tw`grow items-center justify-center gap-3 p-6`}>
            <ActivityIndicator aria-label={label} size="large" color={colors.secondary} />
            <AppText aria-hidden variant="detail" tone="secondary">
                {label}
            </AppText>
        </View>
    );
}
