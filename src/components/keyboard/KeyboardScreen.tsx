import { PadSelector } from '@/components/pads/PadSelector';
import { EmptyTrack } from '@/components/sequencer/EmptyTrack';
import { PadPlayTools } from '@/components/sequencer/PadPlayTools';
import { BeatIndicator } from '@/components/transport/BeatIndicator';
import { HistoryButtons } from '@/components/transport/HistoryButtons';
import { PlayButton } from '@/components/transport/PlayButton';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import {
    formatNote,
    formatScale,
    PITCH_CLASS_NAMES,
    SEMITONES_PER_OCTAVE,
} from '@/music/sequencer/notes';
import { useSelectedPadIndex } from '@/stores/editing/selectionStore';
import { useSequencerStore } from '@/stores/editing/sequencerStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { ROOT_NOTE } from '@engine/protocol/limits';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Piano } from './Piano';
import { OCTAVE_COUNT } from './pianoLayout';
import { StepEntry } from './StepEntry';

/** How far the keys reach on either side of the sample's own pitch. */
const MAX_OCTAVE_DISTANCE = 3;

function KeyboardToolbar() {
    const { tw } = useTheme();
    const scale = useScene((scene) => scene.scaleLock);
    const lowestNote = useSequencerStore((state) => state.lowestKeyNote);
    return (
        <View style={tw`flex-row items-center gap-1.5 px-2`}>
            <Stepper
                label="octave"
                value={lowestNote}
                min={ROOT_NOTE - MAX_OCTAVE_DISTANCE * SEMITONES_PER_OCTAVE}
                max={ROOT_NOTE + (MAX_OCTAVE_DISTANCE - OCTAVE_COUNT) * SEMITONES_PER_OCTAVE}
                step={SEMITONES_PER_OCTAVE}
                formatValue={formatNote}
                onChange={(lowestKeyNote) => useSequencerStore.setState({ lowestKeyNote })}
            />
            <View style={tw`shrink grow flex-row`}>
                <Chip
                    icon={scale ? 'lock-closed' : undefined}
                    label={scale ? PITCH_CLASS_NAMES[scale.root] : 'Scale'}
                    aria-label={`Scale, ${scale ? formatScale(scale) : 'not locked'}`}
                    isSelected={scale !== null}
                    style={tw`shrink`}
                    onPress={() => router.navigate('/scale')}
                />
            </View>
            <PadPlayTools />
        </View>
    );
}

export function KeyboardScreen() {
    const { tw } = useTheme();
    const { isLandscape, isShort } = useLayout();
    const padIndex = useSelectedPadIndex();
    const hasSample = useScene((scene) => scene.pads[padIndex].sample !== null);
    const lowestNote = useSequencerStore((state) => state.lowestKeyNote);
    const headerControls = (
        <>
            {isShort && <KeyboardToolbar />}
            <HistoryButtons />
            <PlayButton />
        </>
    );
    return (
        <Screen isFullWidth title="Keyboard" headerRight={headerControls}>
            <BeatIndicator />
            <PadSelector />
            {hasSample ? (
                <View style={[tw`flex-1`, isShort ? tw`gap-1` : tw`gap-2 pt-1`]}>
                    <StepEntry padIndex={padIndex} />
                    {!isShort && <KeyboardToolbar />}
                    <Piano
                        // Remounting on rotation releases the held keys, which have moved.
                        key={isLandscape ? 'landscape' : 'portrait'}
                        padIndex={padIndex}
                        lowestNote={lowestNote}
                        isStacked={!isLandscape}
                        style={tw`mx-1 flex-3`}
                    />
                </View>
            ) : (
                <EmptyTrack padIndex={padIndex} />
            )}
        </Screen>
    );
}
