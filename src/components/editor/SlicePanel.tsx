import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Knob } from '@/components/ui/Knob';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTransients } from '@/hooks/useSampleAnalysis';
import { useTheme } from '@/hooks/useTheme';
import { MAX_SLICE_COUNT } from '@/music/sample';
import {
    DEFAULT_SENSITIVITY,
    listRegions,
    sliceAtTransients,
    sliceEqually,
} from '@/music/slicer/slices';
import {
    editSampleFromDragStart,
    getPadSample,
    useEditorStore,
} from '@/stores/editing/editorStore';
import { useSequencerStore } from '@/stores/editing/sequencerStore';
import {
    addMarkerAtPlayhead,
    removeSelectedMarker,
    requestSlicesToPads,
    requestSlicesToPattern,
} from '@/stores/editing/slicerActions';
import { showErrorNotice, showNotice } from '@/stores/overlays/noticeStore';
import type { GestureId } from '@/stores/scenes/sceneStore';
import { formatPercent } from '@/utils/formatLevels';
import { router } from 'expo-router';
import { View } from 'react-native';
import type { EditedPadProps } from './editedPad';

const EQUAL_SLICE_COUNTS = [4, 8, 16, 32];

async function sendAndShowPads(padIndex: number): Promise<void> {
    if (await requestSlicesToPads(padIndex)) router.navigate('/');
}

async function sendAndShowPattern(padIndex: number): Promise<void> {
    if (!(await requestSlicesToPattern(padIndex))) return;
    useSequencerStore.setState({ laneId: 'slice' });
    router.navigate('/sequencer');
}

function AutoSliceControls({ padIndex, sample }: EditedPadProps) {
    const { tw } = useTheme();
    const { palette } = usePadIdentity(padIndex);
    const { data: transients = [], isPending, error } = useTransients(sample.hash);
    const sensitivity = useEditorStore((state) => state.sensitivity);
    const hasSlices = sample.slices.length > 0;

    const applySensitivity = (value: number, gestureId: GestureId | null) => {
        useEditorStore.setState({ sensitivity: value });
        editSampleFromDragStart(
            padIndex,
            (current) => sliceAtTransients(current, transients, value),
            gestureId,
        );
    };
    const applySliceCount = (count: number, gestureId: GestureId | null) =>
        editSampleFromDragStart(padIndex, (current) => sliceEqually(current, count), gestureId);
    const markTransients = () => {
        if (error) return showErrorNotice(error);
        applySensitivity(sensitivity, null);
        if (getPadSample(padIndex)?.slices.length === 0) {
            showNotice(
                'No separate hits here. Divide it equally, or hold the wave to add a marker.',
            );
        }
    };

    return (
        <View style={tw`flex-row items-center gap-1`}>
            <Knob
                label="Sensitivity"
                min={0}
                max={1}
                step={0.01}
                keyStep={0.05}
                value={sensitivity}
                defaultValue={DEFAULT_SENSITIVITY}
                formatValue={formatPercent}
                color={palette.text}
                disabled={isPending || error !== null}
                onChange={applySensitivity}
                style={tw`min-w-19`}
            />
            <Knob
                label="Divide"
                min={1}
                max={MAX_SLICE_COUNT}
                step={1}
                exponent={2}
                value={listRegions(sample).length}
                defaultValue={1}
                formatValue={(count) => (count === 1 ? 'Off' : String(count))}
                color={palette.text}
                onChange={applySliceCount}
                style={tw`w-14`}
            />
            <View style={tw`flex-1`}>
                <View style={tw`flex-row gap-1`}>
                    <Chip
                        label={isPending ? 'Listening…' : 'Transients'}
                        isSelected={
                            hasSlices &&
                            sliceAtTransients(sample, transients, sensitivity) === sample
                        }
                        palette={palette}
                        disabled={isPending}
                        onPress={markTransients}
                        style={tw`shrink grow`}
                    />
                    <IconButton
                        icon="trash-outline"
                        iconSize={18}
                        label="Clear slices"
                        disabled={!hasSlices}
                        onPress={() => applySliceCount(1, null)}
                    />
                </View>
                <View style={tw`flex-row gap-1`}>
                    {EQUAL_SLICE_COUNTS.map((count) => (
                        <Chip
                            key={count}
                            label={String(count)}
                            aria-label={`${count} equal slices`}
                            isSelected={
                                sample.slices.length === count &&
                                sliceEqually(sample, count) === sample
                            }
                            palette={palette}
                            onPress={() => applySliceCount(count, null)}
                            style={tw`grow`}
                        />
                    ))}
                </View>
            </View>
        </View>
    );
}

export function SlicePanel({ padIndex, sample }: EditedPadProps) {
    const { tw } = useTheme();
    const isUnsliced = sample.slices.length === 0;
    return (
        <View style={tw`gap-1`}>
            <AutoSliceControls padIndex={padIndex} sample={sample} />
            <View style={tw`flex-row gap-1.5`}>
                <IconButton
                    icon="add"
                    label="Add marker"
                    variant="filled"
                    onPressIn={() => addMarkerAtPlayhead(padIndex)}
                />
                <IconButton
                    icon="remove"
                    label="Remove marker"
                    variant="filled"
                    disabled={isUnsliced}
                    onPress={() => removeSelectedMarker(padIndex)}
                />
                <Button
                    label="To pattern"
                    isCompact
                    variant="secondary"
                    disabled={isUnsliced}
                    onPress={() => void sendAndShowPattern(padIndex)}
                    style={tw`flex-1`}
                />
                <Button
                    label="To pads"
                    isCompact
                    disabled={isUnsliced}
                    onPress={() => void sendAndShowPads(padIndex)}
                    style={tw`flex-1`}
                />
            </View>
        </View>
    );
}
