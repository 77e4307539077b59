/** Turns played notes into steps, for live recording and for Capture. */
import {
    createStep,
    getStepsPerBar,
    type Pattern,
    type Step,
    type StepGrid,
} from '@/music/pattern';
import type { Scene } from '@/music/scene';
import type { MessageFields } from '@engine/protocol/fields';
import { BEATS_PER_BAR, MAX_RATCHET_COUNT } from '@engine/protocol/limits';
import type { SEQUENCER_EVENTS } from '@engine/protocol/sequencer';
import { updateTrackStep } from './tracks';

export type PlayedNote = MessageFields<typeof SEQUENCER_EVENTS.notePlayed>;

/** In steps. A repeat that is closer than this to a step is on the grid. */
const GRID_TOLERANCE = 0.1;

export function getStepsPerBeat(grid: StepGrid): number {
    return getStepsPerBar(grid) / BEATS_PER_BAR;
}

/** A hit is quantized. A note repeat between steps keeps its timing as a ratchet or a nudge. */
function getStepTiming(
    note: PlayedNote,
    pattern: Pattern,
    noteRepeat: StepGrid | null,
): Pick<Step, 'index'> & Partial<Step> {
    const { stepIndex, stepOffset } = note;
    if (!note.isRepeat || !noteRepeat || Math.abs(stepOffset) < GRID_TOLERANCE)
        return { index: stepIndex };
    const repeatsPerStep = getStepsPerBar(noteRepeat) / getStepsPerBar(pattern);
    if (!Number.isInteger(repeatsPerStep)) return { index: stepIndex, nudge: stepOffset };
    return {
        index: stepOffset > 0 ? stepIndex : (stepIndex + pattern.length - 1) % pattern.length,
        ratchetCount: Math.min(repeatsPerStep, MAX_RATCHET_COUNT),
    };
}

/** Replaces the step that `note` lands on. */
export function recordNote(scene: Scene, note: PlayedNote): Scene {
    const { padIndex, variationIndex, velocity } = note;
    const timing = getStepTiming(
        note,
        scene.pads[padIndex].patterns[variationIndex],
        scene.noteRepeat,
    );
    const step = createStep(timing.index, {
        ...timing,
        velocity,
        note: note.isKey ? note.note : null,
    });
    return updateTrackStep(scene, { padIndex, variationIndex, stepIndex: step.index }, step);
}

/** The clock position from which notes round into the next pass of `note`'s pattern. */
export function getPassEndBeats(scene: Scene, note: PlayedNote): number {
    const pattern = scene.pads[note.padIndex].patterns[note.variationIndex];
    const remainingSteps = pattern.length - 0.5 - (note.stepIndex + note.stepOffset);
    return note.positionBeats + remainingSteps / getStepsPerBeat(pattern);
}
