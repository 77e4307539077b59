import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';

export function SectionHeader({ title }: { title: string }) {
    const { tw } = useTheme();
    return (
        <AppText
            role="heading"
            aria-level={2}
            variant="caption"
            tone="secondary"
            style={[tw`px-5 pb-2 pt-4 uppercase`, { letterSpacing: 0.8 }]}>
            {title}
        </AppText>
    );
}
