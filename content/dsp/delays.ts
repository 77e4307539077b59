import {
    appendSilence,
    type Audio,
    type Clip,
    countFrames,
    type Curve,
    mixClips,
    mixToMono,
    SAMPLE_RATE,
    sampleCurve,
} from './audio';
import { applyFilter, limitBand } from './filter';

const ECHO_COUNT = 6;
const CHORUS_DELAY_SECONDS = 0.014;
const CHORUS_DEPTH_SECONDS = 0.0014;
const CHORUS_RATE_HZ = 0.6;

export interface Echo {
    beats: number;
    /** The gain of each repeat relative to the one before it. */
    feedback: number;
}

/** Repeats alternate between the sides and get darker. */
export function addEcho(dry: Audio, { beats, feedback }: Echo, bpm: number): Audio {
    const clips: Clip[] = [{ audio: dry }];
    let repeat = mixToMono(dry);
    for (let count = 1; count <= ECHO_COUNT; count++) {
        repeat = limitBand(repeat, 250, 4200);
        clips.push({
            audio: repeat,
            startFrame: countFrames((count * beats * 60) / bpm),
            gain: feedback ** count,
            pan: count % 2 === 1 ? -0.8 : 0.8,
        });
    }
    return mixClips(clips);
}

function applyVariableDelay(input: Float32Array, delaySeconds: Curve): Float32Array {
    const delays = sampleCurve(delaySeconds, input.length);
    const output = new Float32Array(input.length);
    for (let i = 0; i < input.length; i++) {
        const position = i - delays[i] * SAMPLE_RATE;
        if (position < 0) continue;
        const index = Math.floor(position);
        output[i] = input[index] + (input[index + 1] - input[index]) * (position - index);
    }
    return output;
}

/** Adds two delayed copies that detune in opposite directions. The low end stays mono. */
export function addChorus(dry: Audio, wetGain: number): Audio {
    const extended = appendSilence(mixToMono(dry), 2 * CHORUS_DELAY_SECONDS);
    const [send] = applyFilter(extended, 'highPass', 220);
    const wet = [CHORUS_DEPTH_SECONDS, -CHORUS_DEPTH_SECONDS].map((depth) =>
        applyVariableDelay(
            send,
            (seconds) =>
                CHORUS_DELAY_SECONDS + depth * Math.cos(2 * Math.PI * CHORUS_RATE_HZ * seconds),
        ),
    );
    return mixClips([{ audio: dry }, { audio: wet, gain: wetGain }]);
}
