import { MAX_NAME_LENGTH, normalizeName } from '@/music/name';
import { createEmptyPad, getPadName } from '@/music/pad';
import { PAD_INDEXES } from '@/music/padMask';
import type { Sample, Slice } from '@/music/sample';
import type { Scene } from '@/music/scene';
import { updatePad } from '@/music/sceneEdits';
import { CHOKE_GROUP_COUNT } from '@engine/protocol/limits';

/**
 * One pad for each of up to 16 slices, in ascending order. Empty pads are taken first, then loaded
 * ones from pad 16 downwards, and the sliced pad itself last.
 */
export function chooseSlicePads({ pads }: Scene, sourceIndex: number): number[] {
    const otherIndexes = PAD_INDEXES.filter((padIndex) => padIndex !== sourceIndex);
    const emptyIndexes = otherIndexes.filter((padIndex) => !pads[padIndex].sample);
    const loadedIndexes = otherIndexes.filter((padIndex) => pads[padIndex].sample);
    return [...emptyIndexes, ...loadedIndexes.reverse(), sourceIndex]
        .slice(0, pads[sourceIndex].sample?.slices.length ?? 0)
        .sort((a, b) => a - b);
}

/** The lowest group that the fewest of the remaining pads use. */
function chooseChokeGroup({ pads }: Scene, targetIndexes: number[]): number {
    const remainingPads = pads.filter((_, padIndex) => !targetIndexes.includes(padIndex));
    const memberCounts = Array.from(
        { length: CHOKE_GROUP_COUNT },
        (_, index) => remainingPads.filter((pad) => pad.chokeGroup === index + 1).length,
    );
    return memberCounts.indexOf(Math.min(...memberCounts)) + 1;
}

/** It keeps `sourceBpm`, and so the loop's rate. */
function createSliceSample(sample: Sample, { startFrame, endFrame }: Slice): Sample {
    const envelopes = { volume: [], pan: [] };
    return { ...sample, kind: 'oneShot', bars: null, startFrame, endFrame, slices: [], envelopes };
}

/** The first slices replace the pads of `targetIndexes`, as One Shots in one choke group. */
export function sendSlicesToPads(
    scene: Scene,
    sourceIndex: number,
    targetIndexes: number[],
): Scene {
    const { sample, color, volume, pan, sends } = scene.pads[sourceIndex];
    if (!sample) return scene;
    const sourceName = getPadName(scene.pads[sourceIndex]);
    // "Take 1 2" would read as take 12.
    const separator = /\d$/.test(sourceName) ? ' #' : ' ';
    const shared = {
        color,
        volume,
        pan,
        sends,
        chokeGroup: chooseChokeGroup(scene, targetIndexes),
    };
    return sample.slices.slice(0, targetIndexes.length).reduce((edited, slice, sliceIndex) => {
        const padIndex = targetIndexes[sliceIndex];
        const suffix = `${separator}${sliceIndex + 1}`;
        return updatePad(edited, padIndex, {
            ...createEmptyPad(padIndex),
            ...shared,
            name: normalizeName(sourceName.slice(0, MAX_NAME_LENGTH - suffix.length)) + suffix,
            sample: createSliceSample(sample, slice),
        });
    }, scene);
}
