import { type Audio, CONTROL_INTERVAL_FRAMES, type Curve, SAMPLE_RATE } from './audio';

const MAX_CUTOFF_HZ = 20_000;

/** Added to a filter's input, so that its state never decays into slow subnormal numbers. */
export const SUBNORMAL_GUARD = 1e-20;

type FilterMode = 'lowPass' | 'bandPass' | 'highPass';

function filterChannel(input: Float32Array, mode: FilterMode, cutoffHz: number | Curve, q: number) {
    const output = new Float32Array(input.length);
    const isFixed = typeof cutoffHz === 'number';
    const intervalFrames = isFixed ? input.length : CONTROL_INTERVAL_FRAMES;
    const damping = 1 / q;
    const lowGain = mode === 'lowPass' ? 1 : 0;
    const bandGain = mode === 'bandPass' ? damping : 0;
    const highGain = mode === 'highPass' ? 1 : 0;
    let bandState = 0;
    let lowState = 0;
    for (let startFrame = 0; startFrame < input.length; startFrame += intervalFrames) {
        const hz = Math.min(MAX_CUTOFF_HZ, isFixed ? cutoffHz : cutoffHz(startFrame / SAMPLE_RATE));
        const gain = Math.tan((Math.PI * hz) / SAMPLE_RATE);
        const scale = 1 / (1 + gain * (gain + damping));
        const endFrame = Math.min(input.length, startFrame + intervalFrames);
        for (let i = startFrame; i < endFrame; i++) {
            const feedback = (gain + damping) * bandState + lowState;
            const high = (input[i] + SUBNORMAL_GUARD - feedback) * scale;
            const band = gain * high + bandState;
            const low = gain * band + lowState;
            bandState = gain * high + band;
            lowState = gain * band + low;
            output[i] = lowGain * low + bandGain * band + highGain * high;
        }
    }
    return output;
}

/** A 12 dB/octave trapezoidal state-variable filter. The band-pass has unity gain at its centre. */
export function applyFilter(
    audio: Audio,
    mode: FilterMode,
    cutoffHz: number | Curve,
    q = Math.SQRT1_2,
): Audio {
    return audio.map((channel) => filterChannel(channel, mode, cutoffHz, q));
}

export function limitBand(audio: Audio, lowHz: number, highHz: number | Curve): Audio {
    return applyFilter(applyFilter(audio, 'highPass', lowHz), 'lowPass', highHz);
}
