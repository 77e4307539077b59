import {
    getBarsSeconds,
    getSelectionSeconds,
    isAtLeastOneBar,
    setSampleKind,
} from '@/music/samples/loops';
import { removeUnknownSliceIds } from '@/music/sequencer/patternEdits';
import { hasTrackSteps } from '@/music/sequencer/tracks';
import type { PlayMode } from '@engine/protocol/enums';
import { createEmptyPad, type Pad } from './pad';
import { createSample, type Sample, type Sound } from './sample';
import type { Scene } from './scene';
import { updatePad } from './sceneEdits';

/** A loop that was trimmed on import ends before its file does. */
function createPadSample(sound: Sound): Sample {
    const sample = createSample(sound);
    if (sound.bars === null || sound.sourceBpm === null) return sample;
    const loopFrames = Math.round(getBarsSeconds(sound.bars, sound.sourceBpm) * sound.sampleRate);
    return { ...sample, endFrame: Math.min(sound.frames, loopFrames) };
}

/** A pad keeps its modes while it holds steps or the same kind of sound. */
function chooseModes(pad: Pad, sound: Sound): Partial<Pad> {
    if (pad.sample?.kind === sound.kind || hasTrackSteps(pad)) return {};
    return sound.kind === 'loop'
        ? { playMode: 'loop', startMode: 'nextBar' }
        : { playMode: 'oneShot', startMode: 'instant' };
}

export function assignSound(scene: Scene, padIndex: number, sound: Sound): Scene {
    return updatePad(scene, padIndex, (pad) => ({
        ...chooseModes(pad, sound),
        name: '',
        sample: createPadSample(sound),
        patterns: pad.patterns.map((pattern) => removeUnknownSliceIds(pattern, [])),
    }));
}

/** Resets whatever would keep the pad from playing the loop as it was recorded. */
export function assignPlainLoop(scene: Scene, padIndex: number, sound: Sound): Scene {
    const { patterns, pan, chokeGroup, keyboardMode } = createEmptyPad(padIndex);
    return updatePad(assignSound(scene, padIndex, sound), padIndex, {
        playMode: 'loop',
        startMode: 'nextBar',
        patterns,
        pan,
        chokeGroup,
        keyboardMode,
    });
}

export function findEmptyPadIndex(scene: Scene): number | null {
    const padIndex = scene.pads.findIndex((pad) => pad.sample === null);
    return padIndex < 0 ? null : padIndex;
}

/** Sounds beyond the last empty pad are left out. */
export function assignSoundsToEmptyPads(scene: Scene, sounds: Sound[]): Scene {
    return sounds.reduce((edited, sound) => {
        const padIndex = findEmptyPadIndex(edited);
        return padIndex === null ? edited : assignSound(edited, padIndex, sound);
    }, scene);
}

/** Loop mode turns a sample of about a bar or more into a loop, unless the pad loops its steps. */
export function setPlayMode(scene: Scene, padIndex: number, playMode: PlayMode): Scene {
    return updatePad(scene, padIndex, (pad) => {
        const { sample } = pad;
        const becomesLoop =
            sample &&
            playMode === 'loop' &&
            !hasTrackSteps(pad) &&
            isAtLeastOneBar(getSelectionSeconds(sample), sample.sourceBpm ?? scene.bpm);
        return {
            playMode,
            sample: becomesLoop ? setSampleKind(sample, 'loop', scene.bpm) : sample,
        };
    });
}

export function clearPad(scene: Scene, padIndex: number): Scene {
    return updatePad(scene, padIndex, ({ color }) => ({ ...createEmptyPad(padIndex), color }));
}

export function copyPad(scene: Scene, sourceIndex: number, targetIndex: number): Scene {
    return updatePad(scene, targetIndex, scene.pads[sourceIndex]);
}

/** Sections follow the pads, so the song sounds the same afterwards. */
export function swapPads(scene: Scene, firstIndex: number, secondIndex: number): Scene {
    const swappedIndexes = { [firstIndex]: secondIndex, [secondIndex]: firstIndex };
    const swapIndex = (padIndex: number) => swappedIndexes[padIndex] ?? padIndex;
    const swapItems = <T>(items: T[]) => items.map((_, padIndex) => items[swapIndex(padIndex)]);
    return {
        ...scene,
        pads: swapItems(scene.pads),
        activePadIndexes: scene.activePadIndexes.map(swapIndex),
        sections: scene.sections.map((section) => ({
            ...section,
            activePadIndexes: section.activePadIndexes.map(swapIndex),
            mutedPadIndexes: section.mutedPadIndexes.map(swapIndex),
            variationIndexes: swapItems(section.variationIndexes),
        })),
    };
}
