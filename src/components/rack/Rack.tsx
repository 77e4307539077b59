import { EffectsPanel } from '@/components/effects/EffectsPanel';
import { MixerPanel } from '@/components/mixer/MixerPanel';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The window height, in points, from which the mixer fits under the effects in landscape. */
const MIN_HEIGHT_FOR_MIXER = 740;

/** Adds the effects, then the mixer, around `pads` as far as the window has room. */
export function Rack({ pads }: { pads: ReactNode }) {
    const { tw } = useTheme();
    const { height, isLandscape, isTablet, isRack } = useLayout();
    const hasMixer = isRack || (isLandscape && height >= MIN_HEIGHT_FOR_MIXER);
    const portraitPanelsStyle = hasMixer ? tw`h-3/5 min-h-130` : tw`h-2/5 min-h-70`;
    // The pads keep their position in the tree, so that a rotation does not remount them.
    return (
        <View style={[tw`flex-1`, isLandscape && tw`flex-row-reverse`]}>
            {(isLandscape || isTablet) && (
                <View
                    style={[
                        tw`gap-2 pr-2 pt-2`,
                        isLandscape ? tw`w-[55%] pb-2` : [tw`pl-2`, portraitPanelsStyle],
                    ]}>
                    <EffectsPanel style={hasMixer ? tw`h-[45%] min-h-67` : tw`flex-1`} />
                    {hasMixer && <MixerPanel style={tw`flex-1`} />}
                </View>
            )}
            <View style={tw`flex-1`}>{pads}</View>
        </View>
    );
}
