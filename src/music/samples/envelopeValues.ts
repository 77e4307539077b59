import type { EnvelopePoint } from '@/music/sample';
import type { EnvelopeKind } from '@engine/protocol/enums';
import { ENVELOPE_STEP_COUNT } from '@engine/protocol/limits';

const NEUTRAL_ENVELOPE_VALUES: Record<EnvelopeKind, number> = { volume: 1, pan: 0 };

/** A lane's value at each of its 16 positions: linear between points, and around the loop's end. */
export function getEnvelopeValues(kind: EnvelopeKind, points: readonly EnvelopePoint[]): number[] {
    const wrappedPoints = [-ENVELOPE_STEP_COUNT, 0, ENVELOPE_STEP_COUNT]
        .flatMap((offset) => points.map(({ step, value }) => ({ step: step + offset, value })))
        .sort((a, b) => a.step - b.step);
    return Array.from({ length: ENVELOPE_STEP_COUNT }, (_, step) => {
        if (points.length === 0) return NEUTRAL_ENVELOPE_VALUES[kind];
        const nextIndex = wrappedPoints.findIndex((point) => point.step > step);
        const [previous, next] = [wrappedPoints[nextIndex - 1], wrappedPoints[nextIndex]];
        const fraction = (step - previous.step) / (next.step - previous.step);
        return previous.value + fraction * (next.value - previous.value);
    });
}
