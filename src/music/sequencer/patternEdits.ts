/** Operations on one pattern. Each returns its input if nothing changes. */
import { createStep, type Pattern, type Step } from '@/music/pattern';
import type { Slice } from '@/music/sample';
import { applyChanges } from '@/music/sceneEdits';
import { MAX_STEP_COUNT } from '@engine/protocol/limits';

export const STEPS_PER_PAGE = 16;
export const MAX_PAGE_COUNT = MAX_STEP_COUNT / STEPS_PER_PAGE;

export type PatternEdit = (pattern: Pattern) => Pattern;

export function countPages(pattern: Pattern): number {
    return Math.ceil(pattern.length / STEPS_PER_PAGE);
}

export function hasStepsOnPage({ steps, length }: Pattern, pageIndex: number): boolean {
    return steps.some(
        ({ on, index }) => on && index < length && Math.floor(index / STEPS_PER_PAGE) === pageIndex,
    );
}

function findStep(pattern: Pattern, stepIndex: number): Step | undefined {
    return pattern.steps.find((step) => step.index === stepIndex);
}

export function findActiveStep(pattern: Pattern, stepIndex: number): Step | undefined {
    const step = findStep(pattern, stepIndex);
    return step?.on ? step : undefined;
}

/** A step that was never written is off and has the default values. */
export function getStep(pattern: Pattern, stepIndex: number): Step {
    return findStep(pattern, stepIndex) ?? createStep(stepIndex, { on: false });
}

function replaceSteps(pattern: Pattern, steps: Step[]): Pattern {
    return { ...pattern, steps: [...steps].sort((a, b) => a.index - b.index) };
}

export function updateStep(pattern: Pattern, stepIndex: number, changes: Partial<Step>): Pattern {
    const oldStep = getStep(pattern, stepIndex);
    const newStep = applyChanges(oldStep, changes);
    if (newStep === oldStep) return pattern;
    return replaceSteps(pattern, [...pattern.steps.filter((step) => step !== oldStep), newStep]);
}

/** Removes every step, hidden ones included, and keeps the length and the grid. */
export function clearPattern(pattern: Pattern): Pattern {
    return pattern.steps.length === 0 ? pattern : { ...pattern, steps: [] };
}

/** A step whose slice is not among `slices` plays the whole sample instead. */
export function removeUnknownSliceIds(pattern: Pattern, slices: Slice[]): Pattern {
    return pattern.steps
        .filter((step) => !slices.some(({ id }) => id === step.sliceId))
        .reduce((edited, step) => updateStep(edited, step.index, { sliceId: null }), pattern);
}

/** Lengthens the pattern to `length` steps, filled with repeats of what it plays now. */
export function repeatPattern(pattern: Pattern, length: number): Pattern {
    const repeatedSteps = Array.from({ length }, (_, index) => {
        const source = findStep(pattern, index % pattern.length);
        return source ? [{ ...source, index }] : [];
    }).flat();
    const hiddenSteps = pattern.steps.filter((step) => step.index >= length);
    return { ...pattern, length, steps: [...repeatedSteps, ...hiddenSteps] };
}

export function canDoublePattern(pattern: Pattern): boolean {
    return pattern.length * 2 <= MAX_STEP_COUNT;
}

export function doublePattern(pattern: Pattern): Pattern {
    return canDoublePattern(pattern) ? repeatPattern(pattern, pattern.length * 2) : pattern;
}

/** Rotates the played steps by one position. Hidden steps stay where they are. */
export function shiftPattern(pattern: Pattern, direction: -1 | 1): Pattern {
    const { steps, length } = pattern;
    if (!steps.some((step) => step.index < length)) return pattern;
    const shiftStep = (step: Step) => ({
        ...step,
        index: (step.index + direction + length) % length,
    });
    return replaceSteps(
        pattern,
        steps.map((step) => (step.index < length ? shiftStep(step) : step)),
    );
}

/** Turns on every `interval`th step from the first, and turns the others off. */
export function fillPattern(pattern: Pattern, interval: number): Pattern {
    let filled = pattern;
    for (let stepIndex = 0; stepIndex < pattern.length; stepIndex++) {
        filled = updateStep(filled, stepIndex, { on: stepIndex % interval === 0 });
    }
    return filled;
}

/**
 * Switches between straight and triplet steps. Where the same duration is a valid step count on
 * the new grid, the steps move so that those on the beat stay on it.
 */
export function setTripletFeel(pattern: Pattern, triplet: boolean): Pattern {
    if (triplet === pattern.triplet) return pattern;
    const scaleCount = (count: number) => (triplet ? (count * 3) / 2 : (count * 2) / 3);
    const length = scaleCount(pattern.length);
    if (!Number.isInteger(length) || length > MAX_STEP_COUNT) return { ...pattern, triplet };

    // Opposite roundings make straight → triplet → straight lossless.
    const roundIndex = triplet ? Math.ceil : Math.floor;
    const steps = pattern.steps
        .filter((step) => step.on)
        .map((step) => ({ ...step, index: roundIndex(scaleCount(step.index)) }))
        .filter(({ index }, i, moved) => index < MAX_STEP_COUNT && index !== moved[i - 1]?.index);
    return { ...pattern, triplet, length, steps };
}
