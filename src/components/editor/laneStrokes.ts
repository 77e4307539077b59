import type { Stroke } from '@/components/sequencer/useStrokeGesture';
import type { EnvelopePoint } from '@/music/sample';
import {
    drawEnvelopeLine,
    ENVELOPE_RANGES,
    removeEnvelopePoint,
} from '@/music/samples/envelopeEdits';
import { editSample, getPadSample } from '@/stores/editing/editorStore';
import type { GestureId } from '@/stores/scenes/sceneStore';
import { clampValue, convertFractionToValue, convertValueToFraction } from '@/utils/valueRange';
import type { EnvelopeKind } from '@engine/protocol/enums';
import { ENVELOPE_STEP_COUNT } from '@engine/protocol/limits';
import { EDGE_INSET } from './viewport';

// In points.
const VERTICAL_INSET = 10;
const POINT_HIT_DISTANCE = 10;
const MAX_TAP_DISTANCE = 4;

interface Lane {
    padIndex: number;
    kind: EnvelopeKind;
    width: number;
    height: number;
}

interface Position {
    x: number;
    y: number;
}

function getStepWidth({ width }: Lane): number {
    return (width - 2 * EDGE_INSET) / ENVELOPE_STEP_COUNT;
}

export function convertPointToPosition(lane: Lane, { step, value }: EnvelopePoint): Position {
    const fraction = convertValueToFraction(value, ENVELOPE_RANGES[lane.kind]);
    return {
        x: EDGE_INSET + step * getStepWidth(lane),
        y: VERTICAL_INSET + (1 - fraction) * (lane.height - 2 * VERTICAL_INSET),
    };
}

function convertPositionToPoint(lane: Lane, { x, y }: Position): EnvelopePoint {
    const fraction = 1 - (y - VERTICAL_INSET) / (lane.height - 2 * VERTICAL_INSET);
    return {
        step: clampValue(
            Math.round((x - EDGE_INSET) / getStepWidth(lane)),
            0,
            ENVELOPE_STEP_COUNT - 1,
        ),
        value: convertFractionToValue(fraction, ENVELOPE_RANGES[lane.kind]),
    };
}

/** A stroke sets each position that it passes. A tap on an existing point removes that point. */
export function beginLaneStroke(
    lane: Lane,
    origin: Position,
    gestureId: GestureId,
): Stroke<Position> {
    const { padIndex, kind } = lane;
    let lastPoint = convertPositionToPoint(lane, origin);
    let isTapOnPoint = getPadSample(padIndex)?.envelopes[kind].some(
        (point) =>
            point.step === lastPoint.step &&
            Math.abs(convertPointToPosition(lane, point).y - origin.y) <= POINT_HIT_DISTANCE,
    );

    function drawTo(position: Position): void {
        isTapOnPoint &&=
            Math.hypot(position.x - origin.x, position.y - origin.y) <= MAX_TAP_DISTANCE;
        if (isTapOnPoint) return;
        const point = convertPositionToPoint(lane, position);
        editSample(
            padIndex,
            (sample) => drawEnvelopeLine(sample, kind, lastPoint, point),
            gestureId,
        );
        lastPoint = point;
    }

    drawTo(origin);
    return {
        move: drawTo,
        end(isCancelled) {
            if (!isTapOnPoint || isCancelled) return;
            editSample(
                padIndex,
                (sample) => removeEnvelopePoint(sample, kind, lastPoint.step),
                gestureId,
            );
        },
    };
}
