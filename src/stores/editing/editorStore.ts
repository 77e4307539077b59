/** The editor's view state, and its edits of one pad's sample. */
import type { Pad } from '@/music/pad';
import type { Sample } from '@/music/sample';
import {
    findBeatFrame,
    type Handle,
    moveHandle,
    normalizeSample,
} from '@/music/samples/sampleEdits';
import { updatePad } from '@/music/sceneEdits';
import { applySampleEdit } from '@/music/slicer/slicePattern';
import { DEFAULT_SENSITIVITY, listRegions, moveMarker } from '@/music/slicer/slices';
import { readPeak, readZeroCrossing } from '@/services/audio/sampleAnalysis';
import { runWithProgress } from '@/stores/overlays/jobProgressStore';
import { showErrorNotice, showNotice } from '@/stores/overlays/noticeStore';
import { editScene, type GestureId, getScene } from '@/stores/scenes/sceneStore';
import { formatCount } from '@/utils/format';
import { create } from 'zustand';

/** Half a period of 40 Hz. */
const MAX_ZERO_CROSSING_SECONDS = 0.0125;

export type EditorTool = 'shape' | 'slice' | 'lanes';

/** A handle, or the index of a slice marker. */
export type Boundary = Handle | number;

interface EditorState {
    tool: EditorTool;
    isSnapping: boolean;
    sensitivity: number;
    /** The source frame last touched. It selects a slice, and the zoom buttons centre on it. */
    focusFrame: number | null;
}

export const useEditorStore = create<EditorState>(() => ({
    tool: 'shape',
    isSnapping: true,
    sensitivity: DEFAULT_SENSITIVITY,
    focusFrame: null,
}));

type SampleEdit = (sample: Sample) => Sample;

export function getPadSample(padIndex: number): Sample | null {
    return getScene().pads[padIndex].sample;
}

/** Tells the user if the pad has fewer slices than `requestedSample`, which it was just given. */
export function reportMergedMarkers(padIndex: number, requestedSample: Sample): void {
    const sample = getPadSample(padIndex) ?? requestedSample;
    const mergedCount = listRegions(requestedSample).length - listRegions(sample).length;
    if (mergedCount === 0) return;
    showNotice(`Removed ${formatCount(mergedCount, 'marker')} that shared a step with another.`);
}

export function editSample(
    padIndex: number,
    edit: SampleEdit,
    gestureId: GestureId | null = null,
): void {
    const pad = getScene().pads[padIndex];
    if (!pad.sample) return;
    const sample = edit(pad.sample);
    editScene((scene) => updatePad(scene, padIndex, applySampleEdit(pad, sample)), gestureId);
    reportMergedMarkers(padIndex, sample);
}

let lastDrag: { gestureId: GestureId | null; originalPad: Pad; editedPad: Pad } | null = null;

/**
 * For a drag that can delete slices and their steps. Each move edits the pad as it was at
 * touch-down, so that dragging back restores them.
 */
export function editSampleFromDragStart(
    padIndex: number,
    edit: SampleEdit,
    gestureId: GestureId | null,
): void {
    const pad = getScene().pads[padIndex];
    const drag = gestureId !== null && lastDrag?.gestureId === gestureId ? lastDrag : null;
    const originalPad = drag?.editedPad === pad ? drag.originalPad : pad;
    if (!originalPad.sample) return;
    const changes = applySampleEdit(originalPad, edit(originalPad.sample));
    editScene((scene) => updatePad(scene, padIndex, changes), gestureId);
    lastDrag = { gestureId, originalPad, editedPad: getScene().pads[padIndex] };
}

interface BoundaryMove {
    padIndex: number;
    boundary: Boundary;
    /** How far snapping may pull the boundary. */
    snapFrames: number;
    gestureId: GestureId;
}

function getBoundaryFrame({ padIndex, boundary }: BoundaryMove): number | null {
    const sample = getPadSample(padIndex);
    const frame =
        typeof boundary === 'number' ? sample?.slices.at(boundary)?.endFrame : sample?.[boundary];
    return frame ?? null;
}

/** The beat or the end of the audio that holds a handle, if snapping is on and one is near. */
function findHandleSnapFrame(
    sample: Sample,
    { boundary, snapFrames }: BoundaryMove,
    frame: number,
) {
    if (typeof boundary === 'number' || !useEditorStore.getState().isSnapping) return null;
    const isAtLimit = frame <= sample.cutStartFrame || frame >= sample.cutEndFrame;
    return isAtLimit ? frame : findBeatFrame(sample, boundary, frame, snapFrames);
}

export function moveBoundary(move: BoundaryMove, frame: number): void {
    const { padIndex, boundary, gestureId } = move;
    const edit: SampleEdit = (sample) =>
        typeof boundary === 'number'
            ? moveMarker(sample, boundary, frame)
            : moveHandle(sample, boundary, findHandleSnapFrame(sample, move, frame) ?? frame);
    editSampleFromDragStart(padIndex, edit, gestureId);
    useEditorStore.setState({ focusFrame: getBoundaryFrame(move) });
}

/** Settles the boundary on the nearest zero crossing, within the move's undo entry. */
export async function finishBoundaryMove(move: BoundaryMove): Promise<void> {
    const sample = getPadSample(move.padIndex);
    const originalSample = lastDrag?.originalPad.sample ?? sample;
    lastDrag = null;
    // After a merge, the marker's index may name its neighbour.
    const isMarker = typeof move.boundary === 'number';
    if (isMarker && sample?.slices.length !== originalSample?.slices.length) return;
    const frame = getBoundaryFrame(move);
    if (!sample || frame === null || !useEditorStore.getState().isSnapping) return;
    if (findHandleSnapFrame(sample, move, frame) !== null) return;

    const maxFrames = Math.min(move.snapFrames, MAX_ZERO_CROSSING_SECONDS * sample.sampleRate);
    try {
        const crossingFrame = await readZeroCrossing(sample.hash, frame, Math.floor(maxFrames));
        if (getPadSample(move.padIndex) !== sample) return;
        moveBoundary({ ...move, snapFrames: 0 }, crossingFrame);
        lastDrag = null;
    } catch (error) {
        showErrorNotice(error);
    }
}

export async function normalizePadSample(padIndex: number): Promise<void> {
    const sample = getPadSample(padIndex);
    if (!sample) return;
    const isSameAudio = ({ hash, startFrame, endFrame }: Sample) =>
        hash === sample.hash && startFrame === sample.startFrame && endFrame === sample.endFrame;
    try {
        const peak = await runWithProgress('Normalizing', (options) =>
            readPeak(sample.hash, sample, options),
        );
        if (peak === null) return;
        if (peak === 0) showNotice('There is only silence between the handles.');
        editSample(padIndex, (current) =>
            isSameAudio(current) ? normalizeSample(current, peak) : current,
        );
    } catch (error) {
        showErrorNotice(error);
    }
}
