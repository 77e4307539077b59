import { useTheme } from '@/hooks/useTheme';
import { View, type ViewProps } from 'react-native';

export function Card({ style, ...viewProps }: ViewProps) {
    const { tw } = useTheme();
    return <View style={[tw`rounded-2xl bg-surface p-4`, style]} {...viewProps} />;
}
