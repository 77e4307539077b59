import {
    applyEnvelope,
    type Audio,
    convertDbToGain,
    countFrames,
    fadeOut,
    mixClips,
    sliceAudio,
} from '../dsp/audio';
import { applyFilter } from '../dsp/filter';
import { measurePeak, normalizeLoudness, normalizePeak, saturateAudio } from '../dsp/level';
import type { SoundCategory } from '../factorySound';

const PEAK_CEILING = convertDbToGain(-1);

/** The loudness offsets make a kit of any sounds roughly balanced at equal pad volumes. */
export const CATEGORY_TARGETS: Record<SoundCategory, { loudnessDb: number; highPassHz: number }> = {
    Kicks: { loudnessDb: -12, highPassHz: 22 },
    Snares: { loudnessDb: -14, highPassHz: 80 },
    Claps: { loudnessDb: -16, highPassHz: 150 },
    Hats: { loudnessDb: -19, highPassHz: 300 },
    Cymbals: { loudnessDb: -18, highPassHz: 250 },
    Toms: { loudnessDb: -14, highPassHz: 40 },
    Percussion: { loudnessDb: -17, highPassHz: 80 },
    Basses: { loudnessDb: -13, highPassHz: 20 },
    Keys: { loudnessDb: -15, highPassHz: 40 },
    Plucks: { loudnessDb: -15, highPassHz: 60 },
    Leads: { loudnessDb: -15, highPassHz: 80 },
    Pads: { loudnessDb: -16, highPassHz: 50 },
    Stabs: { loudnessDb: -15, highPassHz: 110 },
    FX: { loudnessDb: -16, highPassHz: 22 },
    Loops: { loudnessDb: -14, highPassHz: 20 },
};

const ONSET_THRESHOLD_DB = -22;
const TAIL_THRESHOLD_DB = -54;
const PRE_ROLL_SECONDS = 0.001;
const FILTER_SETTLING_SECONDS = 0.5;
const FADE_OUT_SECONDS = 0.015;
const SOFT_CLIP_DRIVES = [0.7, 1, 1.4, 2, 2.8, 4];

/** Cuts the silence at both ends, with fades that leave the attack whole. */
function trimSilence(audio: Audio): Audio {
    const peak = measurePeak(audio);
    const onsetLevel = peak * convertDbToGain(ONSET_THRESHOLD_DB);
    const tailLevel = peak * convertDbToGain(TAIL_THRESHOLD_DB);
    const onsetFrame = Math.min(
        ...audio.map((channel) => channel.findIndex((value) => Math.abs(value) > onsetLevel)),
    );
    const lastFrame = Math.max(
        ...audio.map((channel) => channel.findLastIndex((value) => Math.abs(value) > tailLevel)),
    );
    const startFrame = Math.max(0, onsetFrame - countFrames(PRE_ROLL_SECONDS));
    const trimmed = fadeOut(sliceAudio(audio, startFrame, lastFrame + 1), FADE_OUT_SECONDS);
    if (startFrame === 0) return trimmed;
    return applyEnvelope(trimmed, (seconds) => Math.min(1, seconds / PRE_ROLL_SECONDS));
}

/** Subtracts the mean through a Hann window, so that both ends stay at zero. */
function removeDcOffset(channel: Float32Array): Float32Array {
    const mean = channel.reduce((sum, value) => sum + value, 0) / channel.length;
    return channel.map(
        (value, i) => value - mean * (1 - Math.cos((2 * Math.PI * i) / channel.length)),
    );
}

function limitPeak(audio: Audio): Audio {
    return measurePeak(audio) > PEAK_CEILING ? normalizePeak(audio, PEAK_CEILING) : audio;
}

/** Reaches `loudnessDb` under the ceiling, with the least soft clipping that allows it. */
function matchLoudness(audio: Audio, loudnessDb: number): Audio {
    let matched = normalizeLoudness(audio, loudnessDb);
    for (const drive of SOFT_CLIP_DRIVES) {
        if (measurePeak(matched) <= PEAK_CEILING) return matched;
        matched = normalizeLoudness(saturateAudio(audio, drive), loudnessDb);
    }
    return limitPeak(matched);
}

export function masterOneShot(audio: Audio, category: SoundCategory): Audio {
    const { loudnessDb, highPassHz } = CATEGORY_TARGETS[category];
    const trimmed = trimSilence(applyFilter(audio, 'highPass', highPassHz));
    return matchLoudness(trimmed, loudnessDb).map(removeDcOffset);
}

export function masterLoop(audio: Audio): Audio {
    const { loudnessDb, highPassHz } = CATEGORY_TARGETS.Loops;
    const frameCount = audio[0].length;
    // The filter first runs over the loop's end, so that its state is continuous at the seam.
    const leadInFrames = countFrames(FILTER_SETTLING_SECONDS);
    const leadIn = sliceAudio(audio, frameCount - leadInFrames, frameCount);
    const extended = mixClips([{ audio: leadIn }, { audio, startFrame: leadInFrames }]);
    const filtered = applyFilter(extended, 'highPass', highPassHz);
    const loop = sliceAudio(filtered, leadInFrames, leadInFrames + frameCount);
    return limitPeak(normalizeLoudness(loop, loudnessDb));
}
