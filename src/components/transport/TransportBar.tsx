import { RecordSessionButton } from '@/components/recorder/RecordSessionButton';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { useSampleLoadStore } from '@/stores/playback/sampleLoadStore';
import { View } from 'react-native';
import { BeatIndicator } from './BeatIndicator';
import { HistoryButtons } from './HistoryButtons';
import { PlayButton } from './PlayButton';
import { SceneMenuButton } from './SceneMenuButton';
import { TapTempoButton } from './TapTempoButton';
import { TempoButton } from './TempoButton';

/** In points. Narrower bars leave the scene's name to the pad screen. */
export const MIN_WIDTH_FOR_SCENE_NAME = 560;

export function TransportBar() {
    const { tw } = useTheme();
    const { width } = useLayout();
    const isLoadingSamples = useSampleLoadStore((state) => state.loadingHashes.length > 0);
    const isWide = width >= MIN_WIDTH_FOR_SCENE_NAME;

    return (
        <View role="region" aria-label="Transport" aria-busy={isLoadingSamples}>
            <View
                style={[tw`h-13 flex-row items-center`, isWide ? tw`gap-2 px-3` : tw`gap-1 px-2`]}>
                <View style={tw`min-w-11 flex-1 flex-row`}>
                    <SceneMenuButton hasName={isWide} />
                </View>
                <HistoryButtons />
                <View style={tw`flex-row items-center rounded-full bg-raised`}>
                    <TempoButton />
                    <View style={tw`h-5 w-px bg-line`} />
                    <TapTempoButton />
                </View>
                <RecordSessionButton />
                <PlayButton />
            </View>
            <BeatIndicator />
        </View>
    );
}
