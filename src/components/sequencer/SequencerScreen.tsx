import { PadSelector } from '@/components/pads/PadSelector';
import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/hooks/useLayout';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { hasTrackSteps } from '@/music/sequencer/tracks';
import { useSelectedPadIndex } from '@/stores/editing/selectionStore';
import { auditionTrack } from '@/stores/editing/sequencerStore';
import { View } from 'react-native';
import { PadPlayTools } from './PadPlayTools';
import { TrackEditor } from './TrackEditor';
import { TrackGrid } from './TrackGrid';

export function SequencerScreen() {
    const { tw } = useTheme();
    const { isTablet, isLandscape } = useLayout();
    const padIndex = useSelectedPadIndex();
    const padName = usePadIdentity(padIndex).name;

    if (!isTablet) {
        return (
            <View style={tw`flex-1`}>
                <PadSelector hasMarker={hasTrackSteps} onSelect={auditionTrack} />
                <TrackEditor padIndex={padIndex} isWide={isLandscape} />
            </View>
        );
    }
    return (
        <View style={[tw`flex-1 gap-3 p-2`, isLandscape && tw`flex-row`]}>
            <TrackGrid style={tw`flex-1 px-1`} />
            <View style={isLandscape ? tw`w-94` : tw`h-1/3 min-h-72`}>
                <View style={tw`flex-row items-center pl-3 pr-2`}>
                    <AppText
                        role="heading"
                        variant="heading"
                        numberOfLines={1}
                        isCompact
                        style={tw`flex-1`}>
                        {padName}
                    </AppText>
                    <PadPlayTools />
                </View>
                <TrackEditor padIndex={padIndex} isWide={!isLandscape} />
            </View>
        </View>
    );
}
