import { TrackButton } from '@/components/pads/TrackButton';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/useTheme';
import { getPadName } from '@/music/pad';
import { PAD_INDEXES } from '@/music/padMask';
import { VARIATION_NAMES } from '@/music/pattern';
import { STEPS_PER_PAGE } from '@/music/sequencer/patternEdits';
import { useIsPadSelected } from '@/stores/editing/selectionStore';
import { auditionTrack } from '@/stores/editing/sequencerStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StepRow } from './StepRow';

function TrackHeader({ padIndex }: { padIndex: number }) {
    const { tw, colors, padColors } = useTheme();
    const pad = useScene((scene) => scene.pads[padIndex]);
    const isSelected = useIsPadSelected(padIndex);
    const palette = padColors[pad.color];
    const restingColor = pad.sample ? palette.text : colors.secondary;
    const textProps = { color: isSelected ? palette.onLit : restingColor, isCompact: true };
    return (
        <TrackButton
            padIndex={padIndex}
            onSelect={auditionTrack}
            style={tw`w-1/6 min-w-32 rounded-lg py-0.5 pr-1.5`}>
            <View
                style={[
                    tw`flex-1 flex-row items-center gap-1.5 rounded-lg px-2`,
                    pad.sample && { backgroundColor: palette.tint },
                    isSelected && { backgroundColor: palette.lit },
                ]}>
                <AppText
                    {...textProps}
                    variant="caption"
                    weight="regular"
                    isTabular
                    style={tw`min-w-4`}>
                    {padIndex + 1}
                </AppText>
                <AppText {...textProps} variant="caption" numberOfLines={1} style={tw`flex-1`}>
                    {getPadName(pad)}
                </AppText>
                <AppText {...textProps} variant="caption" weight="regular">
                    {VARIATION_NAMES[pad.variationIndex]}
                </AppText>
            </View>
        </TrackButton>
    );
}

/** All 16 tracks as one paintable grid. Each row turns its own pages. */
export function TrackGrid({ style }: { style: StyleProp<ViewStyle> }) {
    const { tw } = useTheme();
    return (
        <View role="group" aria-label="All tracks" style={style}>
            {PAD_INDEXES.map((padIndex) => (
                <View key={padIndex} style={tw`flex-1 flex-row`}>
                    <TrackHeader padIndex={padIndex} />
                    <StepRow
                        isOverview
                        padIndex={padIndex}
                        firstColumn={0}
                        columnCount={STEPS_PER_PAGE}
                        style={tw`flex-1`}
                    />
                </View>
            ))}
        </View>
    );
}
