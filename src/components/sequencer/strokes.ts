/** What a finger does on steps and on lanes. */
import { triggerHaptic } from '@/components/ui/haptics';
import type { Step } from '@/music/pattern';
import { getStep } from '@/music/sequencer/patternEdits';
import type { StepParameter } from '@/music/sequencer/stepParameters';
import { type StepAddress, updateTrackStep } from '@/music/sequencer/tracks';
import { getPattern, offsetStepValue, setStepValue } from '@/stores/editing/sequencerStore';
import { editScene, type GestureId } from '@/stores/scenes/sceneStore';
import { convertFractionToValue } from '@/utils/valueRange';
import { ROOT_NOTE } from '@engine/protocol/limits';
import { router } from 'expo-router';
import type { RowPoint } from './PagedRow';
import type { Stroke } from './useStrokeGesture';

const LONG_PRESS_MS = 500;
const DOUBLE_TAP_MS = 400;
/** The vertical distance, in points, from one note or slice to the next. */
const CHOICE_SPACING = 12;
/** In points. */
const MAX_TAP_DISTANCE = 8;

let lastLaneTap: { laneKey: string; y: number; timeMs: number } | null = null;

/** The pattern's steps between two points. A fast finger skips columns between two events. */
function listCrossedSteps(padIndex: number, from: RowPoint, to: RowPoint): Step[] {
    const pattern = getPattern(padIndex);
    const firstIndex = Math.min(from.stepIndex, to.stepIndex);
    const length = Math.abs(to.stepIndex - from.stepIndex) + 1;
    return Array.from({ length }, (_, offset) => getStep(pattern, firstIndex + offset)).filter(
        (step) => step.index < pattern.length,
    );
}

/** With a `note`, a step that holds another note takes it instead of turning off. */
function createToggleChanges({ padIndex, stepIndex }: StepAddress, note?: number): Partial<Step> {
    const step = getStep(getPattern(padIndex), stepIndex);
    if (note === undefined) return { on: !step.on };
    return step.on && (step.note ?? ROOT_NOTE) === note ? { on: false } : { on: true, note };
}

export function toggleStep(address: StepAddress, note?: number): void {
    editScene((scene) => updateTrackStep(scene, address, createToggleChanges(address, note)));
}

/** A tap toggles a step, a drag spreads that change, and a hold opens the step's sheet. */
export function beginPaintStroke(
    { padIndex, note }: { padIndex: number; note?: number },
    start: RowPoint,
    gestureId: GestureId,
): Stroke<RowPoint> {
    const changes = createToggleChanges({ padIndex, stepIndex: start.stepIndex }, note);
    let previous = start;
    let phase: 'pressed' | 'painting' | 'held' = 'pressed';

    const paintTo = (point: RowPoint) => {
        for (const { index: stepIndex } of listCrossedSteps(padIndex, previous, point)) {
            editScene(
                (scene) => updateTrackStep(scene, { padIndex, stepIndex }, changes),
                gestureId,
            );
        }
        previous = point;
        triggerHaptic();
    };
    const longPressTimer = setTimeout(() => {
        if (phase !== 'pressed' || start.stepIndex >= getPattern(padIndex).length) return;
        phase = 'held';
        triggerHaptic();
        router.navigate({ pathname: '/step', params: { number: start.stepIndex + 1 } });
    }, LONG_PRESS_MS);

    return {
        move: (point) => {
            if (phase === 'held' || point.stepIndex === previous.stepIndex) return;
            phase = 'painting';
            paintTo(point);
        },
        end: (isCancelled) => {
            clearTimeout(longPressTimer);
            if (phase === 'pressed' && !isCancelled) paintTo(start);
        },
    };
}

/** Changes the values of steps that are on. A double tap restores the default. */
export function beginLaneStroke(
    { padIndex, parameter }: { padIndex: number; parameter: StepParameter },
    start: RowPoint,
    gestureId: GestureId,
): Stroke<RowPoint> {
    const startValue = parameter.getValue(getStep(getPattern(padIndex), start.stepIndex));
    const writeValues = (from: RowPoint, to: RowPoint, getValue: (stepIndex: number) => number) => {
        for (const { on, index: stepIndex } of listCrossedSteps(padIndex, from, to)) {
            if (on)
                setStepValue({ padIndex, stepIndex }, parameter, getValue(stepIndex), gestureId);
        }
    };
    const applySegment = {
        level: (from: RowPoint, to: RowPoint) =>
            writeValues(from, to, (stepIndex) => {
                const share = (stepIndex - to.stepIndex) / (from.stepIndex - to.stepIndex || 1);
                return convertFractionToValue(
                    to.level + (from.level - to.level) * share,
                    parameter,
                );
            }),
        toggle: (from: RowPoint, to: RowPoint) => writeValues(from, to, () => 1 - startValue),
        choice: (_from: RowPoint, to: RowPoint) =>
            writeValues(start, start, () =>
                offsetStepValue(
                    parameter,
                    startValue,
                    Math.round((start.y - to.y) / CHOICE_SPACING),
                ),
            ),
    }[parameter.kind];

    const laneKey = `${padIndex}:${parameter.id}:${start.stepIndex}`;
    const isNearStart = (y: number) => Math.abs(y - start.y) <= MAX_TAP_DISTANCE;
    const isSecondTap =
        lastLaneTap?.laneKey === laneKey &&
        isNearStart(lastLaneTap.y) &&
        Date.now() - lastLaneTap.timeMs < DOUBLE_TAP_MS;
    let previous = start;
    let isTap = parameter.kind !== 'toggle';
    applySegment(start, start);

    return {
        move: (point) => {
            isTap &&= point.stepIndex === start.stepIndex && isNearStart(point.y);
            applySegment(previous, point);
            previous = point;
        },
        end: (isCancelled) => {
            if (isTap && isSecondTap && !isCancelled)
                writeValues(start, start, () => parameter.defaultValue);
            lastLaneTap =
                isTap && !isSecondTap ? { laneKey, y: start.y, timeMs: Date.now() } : null;
        },
    };
}
