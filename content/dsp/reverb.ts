import {
    appendSilence,
    type Audio,
    countFrames,
    createSilence,
    mixClips,
    mixToMono,
    SAMPLE_RATE,
} from './audio';
import { createDecay } from './envelopes';
import { limitBand } from './filter';
import { measureLoudnessDb, normalizeLoudness } from './level';

/** Prime lengths in frames, so that no two paths share an echo period. */
const DIFFUSER_LENGTHS = [229, 173, 613, 449];
const LINE_LENGTHS = [1433, 1777, 2111, 2531, 2969, 3413, 3877, 4409];
const DAMPING = 0.3;
const PRE_DELAY_SECONDS = 0.012;

export interface Reverb {
    decaySeconds: number;
    /** Loudness of the reverb relative to the dry sound. */
    levelDb: number;
}

function applyAllPass(input: Float32Array, delayFrames: number): Float32Array {
    const output = new Float32Array(input.length);
    for (let i = 0; i < input.length; i++) {
        const delayed =
            i < delayFrames ? 0 : input[i - delayFrames] + 0.7 * output[i - delayFrames];
        output[i] = delayed - 0.7 * input[i];
    }
    return output;
}

/** A feedback delay network with a Householder matrix. Odd and even lines feed opposite sides. */
function renderTail(input: Float32Array, decaySeconds: number): Audio {
    const lineCount = LINE_LENGTHS.length;
    const lines = LINE_LENGTHS.map((length) => new Float32Array(length));
    const gains = LINE_LENGTHS.map((length) => createDecay(decaySeconds)(length / SAMPLE_RATE));
    const taps = new Float64Array(lineCount);
    const output = createSilence(2, input.length);
    for (let frame = 0; frame < input.length; frame++) {
        let sum = 0;
        for (let i = 0; i < lineCount; i++) {
            const delayed = lines[i][frame % LINE_LENGTHS[i]] * gains[i];
            taps[i] = delayed + DAMPING * (taps[i] - delayed);
            sum += taps[i];
            output[i % 2][frame] += i % 4 < 2 ? taps[i] : -taps[i];
        }
        const feed = input[frame] - (2 / lineCount) * sum;
        for (let i = 0; i < lineCount; i++) {
            lines[i][frame % LINE_LENGTHS[i]] = feed + taps[(i + 3) % lineCount];
        }
    }
    return output;
}

export function addReverb(dry: Audio, { decaySeconds, levelDb }: Reverb): Audio {
    // Low frequencies in a reverb mask the kick and the bass.
    const [send] = limitBand(appendSilence(mixToMono(dry), decaySeconds), 280, 9000);
    const tail = renderTail(DIFFUSER_LENGTHS.reduce(applyAllPass, send), decaySeconds);
    const wet = normalizeLoudness(tail, measureLoudnessDb(dry) + levelDb);
    return mixClips([{ audio: dry }, { audio: wet, startFrame: countFrames(PRE_DELAY_SECONDS) }]);
}
