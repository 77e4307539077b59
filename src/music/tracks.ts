/** A track is a pad seen from the sequencer. Edits apply to its selected variation. */
import type { Pad } from './pad';
import type { Pattern, Step } from './pattern';
import { type PatternEdit, updateStep } from './patternEdits';
import type { Scene } from './scene';
import { updatePad, updatePattern } from './sceneEdits';

export interface StepAddress {
    padIndex: number;
    stepIndex: number;
    /** Defaults to the pad's selected variation. */
    variationIndex?: number;
}

export function getSelectedPattern(pad: Pad): Pattern {
    return pad.patterns[pad.variationIndex];
}

export function updateSelectedPattern(scene: Scene, padIndex: number, edit: PatternEdit): Scene {
    return updatePattern(scene, padIndex, scene.pads[padIndex].variationIndex, edit);
}

/** Giving a step a note turns keyboard mode on, since the note is otherwise ignored. */
export function updateTrackStep(
    scene: Scene,
    { padIndex, stepIndex, variationIndex = scene.pads[padIndex].variationIndex }: StepAddress,
    changes: Partial<Step>,
): Scene {
    const edited = updatePattern(scene, padIndex, variationIndex, (pattern) =>
        updateStep(pattern, stepIndex, changes),
    );
    return typeof changes.note === 'number'
        ? updatePad(edited, padIndex, { keyboardMode: true })
        : edited;
}

export function selectVariation(scene: Scene, padIndexes: number[], variationIndex: number): Scene {
    return padIndexes.reduce(
        (edited, padIndex) => updatePad(edited, padIndex, { variationIndex }),
        scene,
    );
}
