/** The pattern that replays a sliced sample, and how patterns follow edits of the slices. */
import type { Pad } from '@/music/pad';
import {
    createStep,
    getStepsPerBar,
    type Pattern,
    type Step,
    type StepGrid,
} from '@/music/pattern';
import type { Sample, Slice } from '@/music/sample';
import {
    countBars,
    exceedsLoopLimit,
    getPitchShiftSemitones,
    getSelectionSeconds,
    INAUDIBLE_SEMITONES,
    isAtLeastOneBar,
    setSampleKind,
} from '@/music/samples/loops';
import { DEFAULT_BPM, type Scene } from '@/music/scene';
import { updatePad, updatePattern } from '@/music/sceneEdits';
import { areDeepEqual } from '@/utils/equality';
import { MAX_LOOP_BARS, MAX_STEP_COUNT, MAX_VELOCITY } from '@engine/protocol/limits';
import { removeMarker } from './slices';

/** In order of preference. */
const GRIDS: StepGrid[] = [false, true].flatMap((triplet) =>
    (['1/16', '1/8', '1/32'] as const).map((stepLength) => ({ stepLength, triplet })),
);

function convertFramesToBars({ sampleRate, sourceBpm }: Sample, frameCount: number): number {
    return countBars(frameCount / sampleRate, sourceBpm ?? DEFAULT_BPM);
}

/** A loop's own period. Any other sample repeats on a bar line. */
function getPatternBars(sample: Sample): number {
    const exactBars = convertFramesToBars(sample, sample.endFrame - sample.startFrame);
    return sample.bars ?? Math.min(MAX_LOOP_BARS, Math.ceil(exactBars));
}

/** Where a slice starts to sound, in steps from the start of the selection. */
function getOnsetSteps(sample: Sample, slice: Slice, grid: StepGrid): number {
    const frameCount = sample.reversed
        ? sample.endFrame - slice.endFrame
        : slice.startFrame - sample.startFrame;
    return convertFramesToBars(sample, frameCount) * getStepsPerBar(grid);
}

/** Where slices share their nearest step, the longest one gets it. */
function placeSlices(sample: Sample, grid: StepGrid): Pattern {
    const length = Math.ceil(getPatternBars(sample) * getStepsPerBar(grid));
    const getFrameCount = (slice: Slice) => slice.endFrame - slice.startFrame;
    const stepsByIndex = new Map<number, Step>();
    for (const slice of [...sample.slices].sort((a, b) => getFrameCount(a) - getFrameCount(b))) {
        const onsetSteps = getOnsetSteps(sample, slice, grid);
        const index = Math.round(onsetSteps);
        const values = { sliceId: slice.id, nudge: onsetSteps - index, velocity: MAX_VELOCITY };
        if (index >= 0 && index < length) stepsByIndex.set(index, createStep(index, values));
    }
    return { ...grid, length, steps: [...stepsByIndex.values()].sort((a, b) => a.index - b.index) };
}

/** Uses the grid that gives the most slices a step of their own. */
function createReplayPattern(sample: Sample): Pattern {
    return GRIDS.map((grid) => placeSlices(sample, grid))
        .filter(({ length }) => length <= MAX_STEP_COUNT)
        .reduce((best, pattern) => (pattern.steps.length > best.steps.length ? pattern : best));
}

/** True for a pattern that sendSlicesToPattern() wrote and that nobody has changed since. */
export function isReplayPattern(pattern: Pattern, sample: Sample): boolean {
    const usesSlices = pattern.steps.some((step) => step.sliceId !== null);
    return usesSlices && areDeepEqual(pattern, createReplayPattern(sample));
}

/** Joins each slice that lacks a step of its own to the one that plays before it. */
function mergeCrowdedSlices(sample: Sample): Sample {
    const pattern = createReplayPattern(sample);
    const stepIndexes = sample.slices.map((slice) =>
        Math.round(getOnsetSteps(sample, slice, pattern)),
    );
    let merged = sample;
    // Descending, so that a removal leaves the remaining marker indexes valid.
    for (let markerIndex = stepIndexes.length - 2; markerIndex >= 0; markerIndex--) {
        const [before, after] = stepIndexes.slice(markerIndex);
        const isCrowded = before === after || Math.max(before, after) >= pattern.length;
        if (isCrowded) merged = removeMarker(merged, markerIndex);
    }
    return merged;
}

/** Such a step would otherwise play the whole sample. */
function removeOrphanedSteps(pattern: Pattern, { slices }: Sample): Pattern {
    const steps = pattern.steps.filter(
        ({ sliceId }) => sliceId === null || slices.some(({ id }) => id === sliceId),
    );
    return steps.length === pattern.steps.length ? pattern : { ...pattern, steps };
}

/**
 * Gives a pad an edit of its sample. A pattern that replayed the old slices replays the new, which
 * are merged where they share a step, since one of them would otherwise leave a gap.
 */
export function applySampleEdit(pad: Pad, editedSample: Sample): Pad {
    const oldSample = pad.sample;
    if (!oldSample || editedSample === oldSample) return pad;
    const { slices, reversed, bars } = editedSample;
    const hasNewLength = bars !== null && bars !== oldSample.bars;
    if (slices === oldSample.slices && reversed === oldSample.reversed && !hasNewLength) {
        return { ...pad, sample: editedSample };
    }
    const isReplayed = pad.patterns.some((pattern) => isReplayPattern(pattern, oldSample));
    const sample = isReplayed ? mergeCrowdedSlices(editedSample) : editedSample;
    if (areDeepEqual(sample, oldSample)) return pad;
    const patterns = pad.patterns.map((pattern) =>
        isReplayPattern(pattern, oldSample)
            ? createReplayPattern(sample)
            : removeOrphanedSteps(pattern, sample),
    );
    return { ...pad, sample, patterns };
}

export function isTooLongForPattern(sample: Sample, sceneBpm: number): boolean {
    return exceedsLoopLimit(countBars(getSelectionSeconds(sample), sample.sourceBpm ?? sceneBpm));
}

/**
 * Steps follow the tempo, so slices must too. Less than about a bar is not stretched to one, and a
 * one-shot that is stretched to whole bars keeps its pitch.
 */
function syncToTempo(sample: Sample, sceneBpm: number): Sample {
    const sourceBpm = sample.sourceBpm ?? sceneBpm;
    const synced = { ...sample, sourceBpm };
    if (!isAtLeastOneBar(getSelectionSeconds(sample), sourceBpm)) return synced;
    const loop = setSampleKind(synced, 'loop', sceneBpm);
    const semitones = getPitchShiftSemitones(loop.sourceBpm ?? sourceBpm, sourceBpm);
    return Math.abs(semitones) < INAUDIBLE_SEMITONES ? loop : { ...loop, keepPitch: true };
}

/** Replaces the pad's selected variation. Each step's nudge is its slice's offset from the grid. */
export function sendSlicesToPattern(scene: Scene, padIndex: number): Scene {
    const pad = scene.pads[padIndex];
    if (!pad.sample?.slices.length || isTooLongForPattern(pad.sample, scene.bpm)) return scene;
    const sample = mergeCrowdedSlices(syncToTempo(pad.sample, scene.bpm));
    const { patterns } = applySampleEdit(pad, sample);
    const edited = updatePad(scene, padIndex, { sample, patterns });
    return updatePattern(edited, padIndex, pad.variationIndex, createReplayPattern(sample));
}
