import { PadGrid } from '@/components/pads/PadGrid';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import { EffectsPanel } from './EffectsPanel';

/** One hand on the field and one on the pads. */
export function EffectsScreen() {
    const { tw } = useTheme();
    const { isLandscape } = useLayout();
    return (
        <View
            style={[
                tw`flex-1 px-2 pb-0.5 pt-1.5`,
                isLandscape ? tw`flex-row-reverse gap-2` : tw`gap-1.5`,
            ]}>
            <EffectsPanel style={isLandscape ? tw`w-[58%] py-1` : tw`h-[60%]`} />
            <PadGrid style={tw`-mx-0.5`} />
        </View>
    );
}
