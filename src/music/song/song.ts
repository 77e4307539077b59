/** Sections store which pads play, and the song chains them. */
import type { Pad } from '@/music/pad';
import { PAD_INDEXES } from '@/music/padMask';
import type { Scene, Section, SongEntry } from '@/music/scene';
import { applyChanges, type Changes, updateItem, updatePad } from '@/music/sceneEdits';
import { MAX_SONG_ENTRY_COUNT, SECTION_COUNT } from '@engine/protocol/limits';

const DEFAULT_ENTRY_BARS = 4;
/** One for each of the SECTION_COUNT sections. */
const DEFAULT_NAMES = ['Intro', 'Verse', 'Chorus', 'Break', 'Build', 'Drop', 'Bridge', 'Outro'];

export type PadStates = Omit<Section, 'name'>;

/** `scene.activePadIndexes` must be the Loop pads that are on now. */
export function capturePadStates({ pads, activePadIndexes }: Scene): PadStates {
    return {
        activePadIndexes,
        mutedPadIndexes: PAD_INDEXES.filter((padIndex) => pads[padIndex].mute),
        variationIndexes: pads.map((pad) => pad.variationIndex),
    };
}

/** Gives each pad the mute and the variation that the section stores. */
export function applySection(scene: Scene, section: Section): Scene {
    return section.variationIndexes.reduce((result, variationIndex, padIndex) => {
        const mute = section.mutedPadIndexes.includes(padIndex);
        return updatePad(result, padIndex, { mute, variationIndex });
    }, scene);
}

export function addSection(scene: Scene, padStates: PadStates): Scene {
    if (scene.sections.length >= SECTION_COUNT) return scene;
    const usedNames = scene.sections.map((section) => section.name);
    const [name] = DEFAULT_NAMES.filter((defaultName) => !usedNames.includes(defaultName));
    return { ...scene, sections: [...scene.sections, { name, ...padStates }] };
}

export function updateSection(
    scene: Scene,
    sectionIndex: number,
    changes: Changes<Section>,
): Scene {
    return applyChanges(scene, { sections: updateItem(scene.sections, sectionIndex, changes) });
}

/** Also removes the section's entries from the song. */
export function deleteSection(scene: Scene, sectionIndex: number): Scene {
    const renumberEntry = (entry: SongEntry) =>
        entry.sectionIndex > sectionIndex
            ? { ...entry, sectionIndex: entry.sectionIndex - 1 }
            : entry;
    return {
        ...scene,
        sections: scene.sections.filter((_, index) => index !== sectionIndex),
        song: scene.song.filter((entry) => entry.sectionIndex !== sectionIndex).map(renumberEntry),
    };
}

export function isPadOnInSection(section: PadStates, pad: Pad, padIndex: number): boolean {
    const isRunning = pad.playMode !== 'loop' || section.activePadIndexes.includes(padIndex);
    return isRunning && !section.mutedPadIndexes.includes(padIndex);
}

export function setPadIncluded(
    padIndexes: number[],
    padIndex: number,
    isIncluded: boolean,
): number[] {
    return PAD_INDEXES.filter((index) =>
        index === padIndex ? isIncluded : padIndexes.includes(index),
    );
}

/** A Loop pad is switched off by stopping it. Any other pad's steps always run, so it is muted. */
export function switchPadInSection(
    scene: Scene,
    sectionIndex: number,
    padIndex: number,
    isOn: boolean,
): Scene {
    const isLoopPad = scene.pads[padIndex].playMode === 'loop';
    return updateSection(scene, sectionIndex, ({ activePadIndexes, mutedPadIndexes }) => ({
        activePadIndexes: setPadIncluded(activePadIndexes, padIndex, isOn && isLoopPad),
        mutedPadIndexes: setPadIncluded(mutedPadIndexes, padIndex, !isOn && !isLoopPad),
    }));
}

export function appendSongEntry(scene: Scene, sectionIndex: number): Scene {
    if (scene.song.length >= MAX_SONG_ENTRY_COUNT) return scene;
    return { ...scene, song: [...scene.song, { sectionIndex, bars: DEFAULT_ENTRY_BARS }] };
}

export function setSongEntryBars(scene: Scene, entryIndex: number, bars: number): Scene {
    return applyChanges(scene, { song: updateItem(scene.song, entryIndex, { bars }) });
}

export function removeSongEntry(scene: Scene, entryIndex: number): Scene {
    return { ...scene, song: scene.song.filter((_, index) => index !== entryIndex) };
}

export function moveSongEntry(scene: Scene, entryIndex: number, newIndex: number): Scene {
    const { song } = removeSongEntry(scene, entryIndex);
    const entry = scene.song[entryIndex];
    return { ...scene, song: [...song.slice(0, newIndex), entry, ...song.slice(newIndex)] };
}

export function countSongBars(song: SongEntry[]): number {
    return song.reduce((barCount, entry) => barCount + entry.bars, 0);
}
