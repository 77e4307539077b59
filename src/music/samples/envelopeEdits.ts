import type { EnvelopePoint, Sample } from '@/music/sample';
import { quantizeValue, type ValueRange } from '@/utils/valueRange';
import type { EnvelopeKind } from '@engine/protocol/enums';

export const ENVELOPE_RANGES: Record<EnvelopeKind, ValueRange> = {
    volume: { min: 0, max: 1, step: 0.01 },
    pan: { min: -1, max: 1, step: 0.02 },
};

function setEnvelope(sample: Sample, kind: EnvelopeKind, points: EnvelopePoint[]): Sample {
    return { ...sample, envelopes: { ...sample.envelopes, [kind]: points } };
}

export function clearEnvelope(sample: Sample, kind: EnvelopeKind): Sample {
    return sample.envelopes[kind].length === 0 ? sample : setEnvelope(sample, kind, []);
}

export function removeEnvelopePoint(sample: Sample, kind: EnvelopeKind, step: number): Sample {
    const points = sample.envelopes[kind].filter((point) => point.step !== step);
    const isUnchanged = points.length === sample.envelopes[kind].length;
    return isUnchanged ? sample : setEnvelope(sample, kind, points);
}

export function setEnvelopePoint(sample: Sample, kind: EnvelopeKind, point: EnvelopePoint): Sample {
    const { step } = point;
    const value = quantizeValue(point.value, ENVELOPE_RANGES[kind]);
    const oldPoints = sample.envelopes[kind];
    if (oldPoints.some((old) => old.step === step && old.value === value)) return sample;
    const points = [...oldPoints.filter((old) => old.step !== step), { step, value }];
    points.sort((a, b) => a.step - b.step);
    return setEnvelope(sample, kind, points);
}

/** Sets `to` and the positions between it and `from`, which a fast stroke skips. */
export function drawEnvelopeLine(
    sample: Sample,
    kind: EnvelopeKind,
    from: EnvelopePoint,
    to: EnvelopePoint,
): Sample {
    const stepCount = Math.abs(to.step - from.step);
    let drawn = setEnvelopePoint(sample, kind, to);
    for (let offset = 1; offset < stepCount; offset++) {
        drawn = setEnvelopePoint(drawn, kind, {
            step: from.step + offset * Math.sign(to.step - from.step),
            value: from.value + (offset / stepCount) * (to.value - from.value),
        });
    }
    return drawn;
}
