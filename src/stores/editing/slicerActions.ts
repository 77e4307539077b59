import { getPadName } from '@/music/pad';
import { hasSteps, VARIATION_NAMES } from '@/music/pattern';
import { MAX_SLICE_COUNT, type Sample } from '@/music/sample';
import { getSelectedPattern } from '@/music/sequencer/tracks';
import { chooseSlicePads, sendSlicesToPads } from '@/music/slicer/slicePads';
import {
    isReplayPattern,
    isTooLongForPattern,
    sendSlicesToPattern,
} from '@/music/slicer/slicePattern';
import { addMarker, findSliceIndex, listRegions, removeMarker } from '@/music/slicer/slices';
import { readStatusValue, sendCommands } from '@/services/audio/engine';
import {
    type DialogChoice,
    requestChoice,
    requestConfirmation,
} from '@/stores/overlays/dialogStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { auditionPad } from '@/stores/playback/audition';
import { editScene, getScene } from '@/stores/scenes/sceneStore';
import { formatCount } from '@/utils/format';
import { clampValue } from '@/utils/valueRange';
import { ENUMS } from '@engine/protocol/enums';
import { NONE } from '@engine/protocol/fields';
import { MAX_LOOP_BARS } from '@engine/protocol/limits';
import { editSample, getPadSample, reportMergedMarkers, useEditorStore } from './editorStore';

/** Plays the slice that holds `frame`, or else from `frame` to the next handle or end. */
export function auditionFromFrame(padIndex: number, frame: number): void {
    const sample = getPadSample(padIndex);
    if (!sample) return;
    const { slices, startFrame, endFrame, cutStartFrame, cutEndFrame } = sample;
    const focusFrame = clampValue(Math.round(frame), cutStartFrame, cutEndFrame - 1);
    const remainder = sample.reversed
        ? {
              startFrame: focusFrame < startFrame ? cutStartFrame : startFrame,
              endFrame: focusFrame + 1,
          }
        : { startFrame: focusFrame, endFrame: focusFrame < endFrame ? endFrame : cutEndFrame };
    auditionPad(padIndex, { range: slices[findSliceIndex(slices, focusFrame)] ?? remainder });
    useEditorStore.setState({ focusFrame });
}

export function addMarkerAtFrame(padIndex: number, frame: number): void {
    if (getPadSample(padIndex)?.slices.length === MAX_SLICE_COUNT) {
        showNotice(`A sample holds up to ${MAX_SLICE_COUNT} slices.`);
    }
    const focusFrame = Math.round(frame);
    editSample(padIndex, (sample) => addMarker(sample, focusFrame));
    useEditorStore.setState({ focusFrame });
}

function getSelectedSliceIndex({ slices }: Sample): number {
    return Math.max(0, findSliceIndex(slices, useEditorStore.getState().focusFrame ?? NONE));
}

/** At the playhead while the pad sounds, else in the middle of the selected slice. */
export function addMarkerAtPlayhead(padIndex: number): void {
    const sample = getPadSample(padIndex);
    if (!sample) return;
    const playheadFrame = readStatusValue('padPlayheadFrame', padIndex);
    const { startFrame, endFrame } = listRegions(sample)[getSelectedSliceIndex(sample)];
    addMarkerAtFrame(
        padIndex,
        playheadFrame === NONE ? (startFrame + endFrame) / 2 : playheadFrame,
    );
}

/** Removes the marker at which the selected slice starts to play. */
export function removeSelectedMarker(padIndex: number): void {
    editSample(padIndex, (sample) => {
        const markerIndex = getSelectedSliceIndex(sample) - (sample.reversed ? 0 : 1);
        return removeMarker(sample, clampValue(markerIndex, 0, sample.slices.length - 2));
    });
}

/** Resolves to the pads that the user lets the slices have; none after Cancel. */
async function confirmSlicePads(padIndexes: number[]): Promise<number[]> {
    const { pads } = getScene();
    const emptyIndexes = padIndexes.filter((padIndex) => !pads[padIndex].sample);
    const loadedPads = padIndexes.map((padIndex) => pads[padIndex]).filter((pad) => pad.sample);
    if (loadedPads.length === 0) return padIndexes;

    const padCountText = formatCount(loadedPads.length, 'pad');
    const choices: DialogChoice<'replace' | 'fill'>[] = [
        { value: 'replace', label: `Replace ${padCountText}`, variant: 'destructive' },
    ];
    if (emptyIndexes.length > 0) {
        choices.push({
            value: 'fill',
            label: `Only fill ${formatCount(emptyIndexes.length, 'empty pad')}`,
        });
    }
    const choice = await requestChoice({
        title: `Replace ${padCountText}?`,
        message: `The slices would replace ${loadedPads.map(getPadName).join(', ')}, steps included.`,
        choices,
    });
    return choice === null ? [] : { replace: padIndexes, fill: emptyIndexes }[choice];
}

/** Resolves to whether any slice was sent. */
export async function requestSlicesToPads(padIndex: number): Promise<boolean> {
    const sliceCount = getPadSample(padIndex)?.slices.length ?? 0;
    const targetIndexes = await confirmSlicePads(chooseSlicePads(getScene(), padIndex));
    if (targetIndexes.length === 0) return false;
    editScene((scene) => sendSlicesToPads(scene, padIndex, targetIndexes));
    if (targetIndexes.length < sliceCount) {
        showNotice(`The pads hold the first ${targetIndexes.length} of ${sliceCount} slices.`);
    }
    return true;
}

/** Resolves to whether the pattern was written. A Loop pad is turned on, so that Play plays it. */
export async function requestSlicesToPattern(padIndex: number): Promise<boolean> {
    const { pads, bpm } = getScene();
    const { sample, variationIndex, playMode } = pads[padIndex];
    if (!sample) return false;
    if (isTooLongForPattern(sample, bpm)) {
        const message = `A pattern holds up to ${MAX_LOOP_BARS} bars of slices. Move the handles closer.`;
        showNotice(message, { isError: true });
        return false;
    }
    const pattern = getSelectedPattern(pads[padIndex]);
    if (hasSteps(pattern) && !isReplayPattern(pattern, sample)) {
        const isConfirmed = await requestConfirmation({
            title: `Replace variation ${VARIATION_NAMES[variationIndex]}?`,
            message: 'Its steps give way to the slices, in their original order.',
            confirmLabel: 'Replace steps',
            isDestructive: true,
        });
        if (!isConfirmed) return false;
    }

    editScene((scene) => sendSlicesToPattern(scene, padIndex));
    if (
        playMode === 'loop' &&
        ENUMS.PadState[readStatusValue('padState', padIndex)] === 'stopped'
    ) {
        sendCommands({ type: 'joinLoopPad', padIndex, originBeats: 0 });
    }
    reportMergedMarkers(padIndex, sample);
    return true;
}
