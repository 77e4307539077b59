import { Chip } from '@/components/ui/Chip';
import { useStatusState } from '@/hooks/useEngineStatus';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { hasSteps, VARIATION_NAMES } from '@/music/pattern';
import { switchVariation, useSequencerStore } from '@/stores/editing/sequencerStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { MarkedSegment } from './MarkedSegment';

/** The playing variation is filled. A queued one is outlined until the pattern ends. */
export function VariationSelector({ padIndex }: { padIndex: number }) {
    const { tw, colors } = useTheme();
    const { palette } = usePadIdentity(padIndex);
    const selectedIndex = useScene((scene) => scene.pads[padIndex].variationIndex);
    const areFilled = useScene(useShallow((scene) => scene.pads[padIndex].patterns.map(hasSteps)));
    const areTracksLinked = useSequencerStore((state) => state.areTracksLinked);
    const isClockRunning = useStatusState('isPlaying') === 1;
    const engineIndex = useStatusState('padVariationIndex', padIndex);
    const playingIndex = isClockRunning ? engineIndex : selectedIndex;

    return (
        <View style={tw`flex-row items-center`}>
            <View
                role="radiogroup"
                aria-label="Variation"
                style={tw`flex-row rounded-full bg-surface`}>
                {VARIATION_NAMES.map((name, index) => {
                    const isPlaying = index === playingIndex;
                    const isQueued = index === selectedIndex && !isPlaying;
                    const isFilled = areFilled[index];
                    const markerColor = isPlaying ? palette.onLit : palette.text;
                    return (
                        <MarkedSegment
                            key={name}
                            aria-label={`Variation ${name}, ${isFilled ? 'has steps' : 'empty'}${isQueued ? ', queued' : ''}`}
                            aria-checked={index === selectedIndex}
                            text={name}
                            textColor={isPlaying ? palette.onLit : colors.primary}
                            markerColor={isFilled ? markerColor : null}
                            onPress={() => switchVariation(padIndex, index)}>
                            <View
                                style={[
                                    tw`absolute inset-1 rounded-full`,
                                    isPlaying && { backgroundColor: palette.lit },
                                    isQueued && [
                                        tw`border-2 border-dashed`,
                                        { borderColor: palette.text },
                                    ],
                                ]}
                            />
                        </MarkedSegment>
                    );
                })}
            </View>
            <Chip
                label="All"
                aria-label="Switch all tracks"
                isSelected={areTracksLinked}
                style={tw`ml-1.5`}
                onPress={() => useSequencerStore.setState({ areTracksLinked: !areTracksLinked })}
            />
        </View>
    );
}
