import { useTheme } from '@/hooks/useTheme';
import { MixerPanel } from './MixerPanel';

export function MixerScreen() {
    const { tw } = useTheme();
    return <MixerPanel style={tw`mx-2 mb-1 mt-1.5 flex-1`} />;
}
