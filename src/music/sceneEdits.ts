/** The building blocks of edits. Each returns its input unchanged if nothing differs. */
import type { Pad } from './pad';
import { hasSteps, type Pattern } from './pattern';
import type { Sample } from './sample';
import type { Scene } from './scene';

export type SceneEdit = (scene: Scene) => Scene;

/** The changed fields, or a function that derives them from the current value. */
export type Changes<T> = Partial<T> | ((current: T) => Partial<T>);

export function applyChanges<T extends object>(current: T, changes: Changes<T>): T {
    const fields = typeof changes === 'function' ? changes(current) : changes;
    const keys = Object.keys(fields) as (keyof T)[];
    return keys.every((key) => fields[key] === current[key]) ? current : { ...current, ...fields };
}

export function replaceItem<T>(items: T[], index: number, item: T): T[] {
    return items[index] === item ? items : items.map((old, i) => (i === index ? item : old));
}

export function updateItem<T extends object>(items: T[], index: number, changes: Changes<T>): T[] {
    return replaceItem(items, index, applyChanges(items[index], changes));
}

export function updatePad(scene: Scene, padIndex: number, changes: Changes<Pad>): Scene {
    return applyChanges(scene, { pads: updateItem(scene.pads, padIndex, changes) });
}

export function updateSample(scene: Scene, padIndex: number, changes: Changes<Sample>): Scene {
    return updatePad(scene, padIndex, ({ sample }) => ({
        sample: sample && applyChanges(sample, changes),
    }));
}

function selectVariationInSections(scene: Scene, padIndex: number, variationIndex: number): Scene {
    const sections = scene.sections.map((section) =>
        applyChanges(section, {
            variationIndexes: replaceItem(section.variationIndexes, padIndex, variationIndex),
        }),
    );
    return { ...scene, sections };
}

/**
 * A Loop pad without steps plays its sample in any variation. Its first steps go to every section,
 * since the other variations are silent from then on.
 */
export function updatePattern(
    scene: Scene,
    padIndex: number,
    variationIndex: number,
    changes: Changes<Pattern>,
): Scene {
    const pad = scene.pads[padIndex];
    const patterns = updateItem(pad.patterns, variationIndex, changes);
    const edited = updatePad(scene, padIndex, { patterns });
    const hasFirstSteps = !pad.patterns.some(hasSteps) && patterns.some(hasSteps);
    return pad.playMode === 'loop' && hasFirstSteps
        ? selectVariationInSections(edited, padIndex, variationIndex)
        : edited;
}

/** Empties the pads that hold this audio file. Their steps and levels stay. */
export function removeSound(scene: Scene, hash: string): Scene {
    return scene.pads.reduce(
        (edited, pad, padIndex) =>
            pad.sample?.hash === hash
                ? updatePad(edited, padIndex, { name: '', sample: null, solo: false })
                : edited,
        scene,
    );
}
