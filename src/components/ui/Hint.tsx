import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';

/** An explanation between the rows of a screen or sheet. */
export function Hint({ text }: { text: string }) {
    const { tw } = useTheme();
    return (
        <AppText variant="detail" tone="secondary" style={tw`px-5 py-2`}>
            {text}
        </AppText>
    );
}
