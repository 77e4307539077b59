/** Slices tile the audio between the handles. A marker is the boundary between two of them. */
import { MAX_SLICE_COUNT, type Sample, type Slice } from '@/music/sample';
import { updateItem } from '@/music/sceneEdits';
import { areDeepEqual } from '@/utils/equality';
import { clampValue } from '@/utils/valueRange';
import type { Transient } from '@engine/jobs/analysisJobs';

export const DEFAULT_SENSITIVITY = 0.7;

const MIN_SLICE_SECONDS = 0.002;
/** A transient this near a handle belongs to the handle, and would only cut off a sliver. */
const HANDLE_MARGIN_SECONDS = 0.03;

function getMinSliceFrames({ sampleRate }: Sample): number {
    return Math.ceil(MIN_SLICE_SECONDS * sampleRate);
}

function getUnusedSliceId(slices: Slice[]): number {
    return Math.max(-1, ...slices.map(({ id }) => id)) + 1;
}

/** The slices, or the whole selection as one slice. */
export function listRegions({ slices, startFrame, endFrame }: Sample): Slice[] {
    return slices.length > 0 ? slices : [{ id: 0, startFrame, endFrame }];
}

/** -1 if no slice holds the frame. */
export function findSliceIndex(slices: Slice[], frame: number): number {
    return slices.findIndex(({ startFrame, endFrame }) => startFrame <= frame && frame < endFrame);
}

/** A single slice is no division, and is stored as none. */
function setSlices(sample: Sample, newSlices: Slice[]): Sample {
    const slices = newSlices.length > 1 ? newSlices : [];
    return areDeepEqual(slices, sample.slices) ? sample : { ...sample, slices };
}

/** Drops the slices outside the handles, and makes the outer ones end at the handles. */
export function fitSlicesToHandles(sample: Sample): Sample {
    const { startFrame, endFrame } = sample;
    const slices = sample.slices
        .filter((slice) => slice.endFrame > startFrame && slice.startFrame < endFrame)
        .map((slice, index, { length }) => ({
            id: slice.id,
            startFrame: index === 0 ? startFrame : slice.startFrame,
            endFrame: index === length - 1 ? endFrame : slice.endFrame,
        }));
    return setSlices(sample, slices);
}

/** The Nth slice keeps its id, so that a step keeps its slice number. */
function replaceMarkers(sample: Sample, markerFrames: number[]): Sample {
    const firstUnusedId = getUnusedSliceId(sample.slices);
    const slices = [sample.startFrame, ...markerFrames].map((startFrame, index) => ({
        id: sample.slices.at(index)?.id ?? firstUnusedId + index,
        startFrame,
        endFrame: markerFrames.at(index) ?? sample.endFrame,
    }));
    return setSlices(sample, slices);
}

export function sliceEqually(sample: Sample, requestedCount: number): Sample {
    const frameCount = sample.endFrame - sample.startFrame;
    const maxCount = Math.min(MAX_SLICE_COUNT, Math.floor(frameCount / getMinSliceFrames(sample)));
    const sliceCount = Math.max(1, Math.min(requestedCount, maxCount));
    const markerFrames = Array.from(
        { length: sliceCount - 1 },
        (_, index) => sample.startFrame + Math.round(((index + 1) * frameCount) / sliceCount),
    );
    return replaceMarkers(sample, markerFrames);
}

/** A `sensitivity` of 0 marks only the strongest transient between the handles, and 1 marks all. */
export function sliceAtTransients(
    sample: Sample,
    transients: Transient[],
    sensitivity: number,
): Sample {
    const marginFrames = HANDLE_MARGIN_SECONDS * sample.sampleRate;
    const candidates = transients
        .filter(({ frame }) => frame > sample.startFrame + marginFrames)
        .filter(({ frame }) => frame < sample.endFrame - marginFrames)
        .sort((a, b) => b.strength - a.strength);
    const markerFrames = candidates
        .filter(({ strength }) => strength >= candidates[0].strength * (1 - sensitivity) ** 3)
        .slice(0, MAX_SLICE_COUNT - 1)
        .map(({ frame }) => frame)
        .sort((a, b) => a - b);
    return replaceMarkers(sample, markerFrames);
}

/** The part that plays first keeps the id. Does nothing outside the handles or on a marker. */
export function addMarker(sample: Sample, frame: number): Sample {
    const slices = listRegions(sample);
    if (slices.length === MAX_SLICE_COUNT) return sample;
    const splitSlice = (slice: Slice): Slice[] => {
        const { id, startFrame, endFrame } = slice;
        if (Math.min(frame - startFrame, endFrame - frame) < getMinSliceFrames(sample)) {
            return [slice];
        }
        const newId = getUnusedSliceId(slices);
        return [
            { id: sample.reversed ? newId : id, startFrame, endFrame: frame },
            { id: sample.reversed ? id : newId, startFrame: frame, endFrame },
        ];
    };
    return setSlices(sample, slices.flatMap(splitSlice));
}

/** Marker N lies between slices N and N + 1. */
function hasMarker({ slices }: Sample, markerIndex: number): boolean {
    return markerIndex >= 0 && markerIndex < slices.length - 1;
}

/** The marker stops short of its neighbours. */
export function moveMarker(sample: Sample, markerIndex: number, requestedFrame: number): Sample {
    if (!hasMarker(sample, markerIndex)) return sample;
    const minFrame = sample.slices[markerIndex].startFrame + getMinSliceFrames(sample);
    const maxFrame = sample.slices[markerIndex + 1].endFrame - getMinSliceFrames(sample);
    if (minFrame > maxFrame) return sample;
    const frame = clampValue(Math.round(requestedFrame), minFrame, maxFrame);
    const slices = updateItem(sample.slices, markerIndex, { endFrame: frame });
    return setSlices(sample, updateItem(slices, markerIndex + 1, { startFrame: frame }));
}

/** The slice that plays first keeps its id, and plays on through the other. */
export function removeMarker(sample: Sample, markerIndex: number): Sample {
    if (!hasMarker(sample, markerIndex)) return sample;
    const slices = [...sample.slices];
    const [earlier, later] = slices.slice(markerIndex);
    const { id } = sample.reversed ? later : earlier;
    slices.splice(markerIndex, 2, { id, startFrame: earlier.startFrame, endFrame: later.endFrame });
    return setSlices(sample, slices);
}
