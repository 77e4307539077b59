import { useTheme } from '@/hooks/useTheme';
import { MixerPanel } from './MixerPanel';

export function MixerScreen() {
    const { tw } = useTheme();
    return <MixerPanel style={tw`mx-2 mb-2 flex-1`} />;
}
