import { PadPicker } from '@/components/pads/PadPicker';
import { navigateToPads, useExitAfterAction } from '@/components/scenes/useExitAfterAction';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useSceneSnapshot } from '@/hooks/useSceneSnapshot';
import { useTheme } from '@/hooks/useTheme';
import { findEmptyPadIndex } from '@/music/padEdits';
import { PAD_INDEXES } from '@/music/padMask';
import { listClockedPads, listPlayingPads } from '@/music/song/bounce';
import { setPadIncluded } from '@/music/song/song';
import { resampleToPad } from '@/stores/recording/resample';
import { PAD_COUNT } from '@engine/protocol/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { DEFAULT_LOOP_BARS, LoopLengthRow } from './LoopLengthRow';

const SOURCE_OPTIONS = [
    { value: 'master', label: 'Master' },
    { value: 'pads', label: 'Chosen pads' },
] as const;

const HINTS = {
    master: {
        ready: 'Turns the pads that are on, with their effects, into one seamless loop.',
        silent: 'Nothing is on. Start a Loop pad or enter some steps first.',
    },
    pads: {
        ready: 'Turns these pads, with their effects, into one seamless loop.',
        silent: 'Choose Loop pads or pads with steps to turn into one seamless loop.',
    },
};

export function ResampleSheet() {
    const { tw } = useTheme();
    const scene = useSceneSnapshot();
    const [source, setSource] = useState<'master' | 'pads'>('master');
    const [chosenIndexes, setChosenIndexes] = useState<number[]>([]);
    const [bars, setBars] = useState(DEFAULT_LOOP_BARS);
    const [targetPadIndex, setTargetPadIndex] = useState(
        () => findEmptyPadIndex(scene) ?? PAD_COUNT - 1,
    );
    const runAndClose = useExitAfterAction(navigateToPads);
    const clockedIndexes = listClockedPads(scene.pads);
    const sourcePadIndexes = source === 'pads' ? chosenIndexes : null;
    const isSilent = (sourcePadIndexes ?? listPlayingPads(scene)).length === 0;

    const toggleSourcePad = (padIndex: number) =>
        setChosenIndexes((indexes) =>
            setPadIncluded(indexes, padIndex, !indexes.includes(padIndex)),
        );
    const footer = (
        <Button
            label={`Resample to pad ${targetPadIndex + 1}`}
            size="large"
            disabled={isSilent}
            onPress={() =>
                void runAndClose(() => resampleToPad({ sourcePadIndexes, bars, targetPadIndex }))
            }
        />
    );
    return (
        <Sheet title="Resample" footer={footer}>
            <SegmentedControl
                label="Source"
                options={SOURCE_OPTIONS}
                value={source}
                onChange={setSource}
                style={tw`mx-5 my-1`}
            />
            <Hint text={HINTS[source][isSilent ? 'silent' : 'ready']} />
            {source === 'pads' && (
                <View style={tw`px-4.5`}>
                    <PadPicker
                        actionLabel="Include"
                        selectedIndexes={chosenIndexes}
                        disabledIndexes={PAD_INDEXES.filter(
                            (padIndex) => !clockedIndexes.includes(padIndex),
                        )}
                        onPick={toggleSourcePad}
                    />
                </View>
            )}
            <LoopLengthRow bars={bars} onChange={setBars} />
            <SectionHeader title="Onto pad" />
            <View style={tw`px-4.5`}>
                <PadPicker
                    actionLabel="Onto"
                    selectedIndexes={[targetPadIndex]}
                    onPick={setTargetPadIndex}
                />
            </View>
        </Sheet>
    );
}
