import { useTheme } from '@/hooks/useTheme';
import { type StyleProp, View, type ViewStyle } from 'react-native';

interface ProgressBarProps {
    /** The accessible name. */
    label: string;
    /** 0 to 1. */
    fraction: number;
    style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, style }: ProgressBarProps) {
    const { tw } = useTheme();
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[tw`h-1 overflow-hidden rounded-full bg-line`, style]}>
            <View style={[tw`h-full rounded-full bg-accent`, { width: `${percent}%` }]} />
        </View>
    );
}
