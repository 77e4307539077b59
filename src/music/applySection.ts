import type { Scene, Section } from './scene';
import { updatePad } from './sceneEdits';

/** Gives each pad the mute and the variation that the section stores. */
export function applySection(scene: Scene, section: Section): Scene {
    return section.variationIndexes.reduce((result, variationIndex, padIndex) => {
        const mute = section.mutedPadIndexes.includes(padIndex);
        return updatePad(result, padIndex, { mute, variationIndex });
    }, scene);
}
