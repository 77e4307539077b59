/** A track is a pad seen from the sequencer. Edits apply to its selected variation. */
import type { Pad } from '@/music/pad';
import { hasSteps, type Pattern, type Step } from '@/music/pattern';
import type { Scene } from '@/music/scene';
import { updatePad, updatePattern } from '@/music/sceneEdits';
import { type PatternEdit, removeUnknownSliceIds, updateStep } from './patternEdits';

export interface StepAddress {
    padIndex: number;
    stepIndex: number;
    /** Defaults to the pad's selected variation. */
    variationIndex?: number;
}

export function getSelectedPattern(pad: Pad): Pattern {
    return pad.patterns[pad.variationIndex];
}

/** Whether any variation has steps. */
export function hasTrackSteps(pad: Pad): boolean {
    return pad.patterns.some(hasSteps);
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

/** `pattern` may come from a pad with other slices, or from one in keyboard mode. */
export function pastePattern(scene: Scene, padIndex: number, pattern: Pattern): Scene {
    const slices = scene.pads[padIndex].sample?.slices ?? [];
    const edited = updateSelectedPattern(scene, padIndex, () =>
        removeUnknownSliceIds(pattern, slices),
    );
    const hasNotes = pattern.steps.some((step) => step.on && step.note !== null);
    return hasNotes ? updatePad(edited, padIndex, { keyboardMode: true }) : edited;
}

/** The selected variation as it sounds: outside keyboard mode, its notes are left out. */
export function copyPattern(pad: Pad): Pattern {
    const pattern = getSelectedPattern(pad);
    if (pad.keyboardMode) return pattern;
    return { ...pattern, steps: pattern.steps.map((step) => ({ ...step, note: null })) };
}

export function selectVariation(scene: Scene, padIndexes: number[], variationIndex: number): Scene {
    return padIndexes.reduce(
        (edited, padIndex) => updatePad(edited, padIndex, { variationIndex }),
        scene,
    );
}
