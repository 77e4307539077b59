/** A sketch of what each effect does, drawn behind its X/Y field. Not a measurement. */
import type { FieldPoint } from '@/components/ui/XYFieldCanvas';

function drawDecay({ x, y }: FieldPoint, position: number): number {
    'worklet';
    const attack = 1 - Math.exp(-position * 90);
    return (0.08 + 0.92 * y) * attack * Math.exp(-position / (0.08 + 0.8 * x * x));
}

function drawEchoes({ x, y }: FieldPoint, position: number): number {
    'worklet';
    const spacing = 0.075 + 0.25 * x;
    const echoIndex = Math.max(0, Math.round((position - 0.06) / spacing));
    const distance = position - 0.06 - echoIndex * spacing;
    return 0.9 * (0.1 + 0.85 * y) ** echoIndex * Math.exp(-((distance / 0.018) ** 2));
}

function drawSweep({ x, y }: FieldPoint, position: number): number {
    'worklet';
    return 0.5 + 0.42 * y * Math.sin(2 * Math.PI * (1 + 7 * x * x) * (position - 0.5));
}

function drawResponse({ x, y }: FieldPoint, position: number): number {
    'worklet';
    const distancePastCutoff = x < 0.5 ? position - (0.12 + 2.4 * x) : 2.4 * x - 1.52 - position;
    const ratio = 2 ** (7 * distancePastCutoff);
    const damping = 1.41 * 8 ** -y;
    const gain = 1 / Math.hypot(1 - ratio * ratio, damping * ratio);
    return Math.max(0, 0.58 + 0.5 * Math.log10(gain));
}

function drawClippedWave({ x, y }: FieldPoint, position: number): number {
    'worklet';
    const angle = 4 * Math.PI * position;
    const drive = 0.6 * 16 ** x;
    const clipped = Math.tanh(drive * Math.sin(angle)) / Math.tanh(drive);
    return 0.5 + 0.36 * clipped + 0.04 * y * Math.sin(9 * angle);
}

export const EFFECT_CURVES = {
    reverb: drawDecay,
    delay: drawEchoes,
    phaser: drawSweep,
    filter: drawResponse,
    distortion: drawClippedWave,
};
