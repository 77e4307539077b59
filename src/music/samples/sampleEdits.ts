/** Handles, Cut and Normalize. Each edit returns its input if nothing changes. */
import type { Sample } from '@/music/sample';
import { applyChanges } from '@/music/sceneEdits';
import { SEMITONES_PER_OCTAVE } from '@/music/sequencer/notes';
import { fitSlicesToHandles } from '@/music/slicer/slices';
import { convertDbToGain } from '@/utils/decibels';
import { clampValue } from '@/utils/valueRange';
import { BEATS_PER_BAR, MAX_LOOP_BARS } from '@engine/protocol/limits';
import { getBarsSeconds, MIN_LOOP_SECONDS } from './loops';

export type Handle = 'startFrame' | 'endFrame';
export type FrameRange = Record<Handle, number>;

const NORMALIZED_PEAK_DB = -0.3;
/** Each handle is rounded to a frame, so a whole number of beats can be off by this much. */
const BEAT_TOLERANCE_FRAMES = 2;

/** Linear: the gain knob times the Normalize factor. */
export function getSampleGain({ normalizeGain, gainDb }: Sample): number {
    return normalizeGain * convertDbToGain(gainDb);
}

export function getTuneSemitones({ tuneSemis, tuneCents }: Sample): number {
    return tuneSemis + tuneCents / 100;
}

export function getFirstPlayedFrame({ reversed, startFrame, endFrame }: Sample): number {
    return reversed ? endFrame : startFrame;
}

/** The source frames that one second of output covers. */
export function getPlayedFramesPerSecond(sample: Sample, sceneBpm: number): number {
    const { sampleRate, sourceBpm, keepPitch } = sample;
    const pitchRate = 2 ** (getTuneSemitones(sample) / SEMITONES_PER_OCTAVE);
    if (sourceBpm === null) return sampleRate * pitchRate;
    return sampleRate * (sceneBpm / sourceBpm) * (keepPitch ? 1 : pitchRate);
}

/** Null unless the sample is a loop. */
export function getFramesPerBeat({ bars, sourceBpm, sampleRate }: Sample): number | null {
    if (bars === null || sourceBpm === null) return null;
    return getBarsSeconds(1 / BEATS_PER_BAR, sourceBpm) * sampleRate;
}

function recountBars(frameCount: number, framesPerBeat: number): number {
    const exactBeats = frameCount / framesPerBeat;
    const wholeBeats = Math.max(1, Math.round(exactBeats));
    const isWhole = Math.abs(exactBeats - wholeBeats) * framesPerBeat <= BEAT_TOLERANCE_FRAMES;
    return Math.min(MAX_LOOP_BARS, (isWhole ? wholeBeats : exactBeats) / BEATS_PER_BAR);
}

function clampHandle(sample: Sample, handle: Handle, frame: number): number {
    const { startFrame, endFrame, cutStartFrame, cutEndFrame } = sample;
    const framesPerBeat = getFramesPerBeat(sample);
    const minLength = framesPerBeat ? Math.ceil(MIN_LOOP_SECONDS * sample.sampleRate) : 1;
    const maxLength = Math.round(MAX_LOOP_BARS * BEATS_PER_BAR * (framesPerBeat ?? Infinity));
    const limitedFrame =
        handle === 'startFrame'
            ? endFrame - Math.max(minLength, Math.min(endFrame - frame, maxLength))
            : startFrame + Math.max(minLength, Math.min(frame - startFrame, maxLength));
    return clampValue(limitedFrame, cutStartFrame, cutEndFrame);
}

/** A loop keeps its rate, so its bars are recounted. Its handles stop at 8 bars apart. */
export function moveHandle(sample: Sample, handle: Handle, requestedFrame: number): Sample {
    const frame = clampHandle(sample, handle, Math.round(requestedFrame));
    if (frame === sample[handle]) return sample;
    const moved = { ...sample, [handle]: frame };
    const framesPerBeat = getFramesPerBeat(sample);
    const bars = framesPerBeat && recountBars(moved.endFrame - moved.startFrame, framesPerBeat);
    return fitSlicesToHandles({ ...moved, bars });
}

/**
 * The nearest frame that puts a loop's handle a whole number of beats from the other one, or null
 * if there is none within `maxDistanceFrames`.
 */
export function findBeatFrame(
    sample: Sample,
    handle: Handle,
    frame: number,
    maxDistanceFrames: number,
): number | null {
    const framesPerBeat = getFramesPerBeat(sample);
    if (framesPerBeat === null) return null;
    const [anchorFrame, signedBeatFrames] =
        handle === 'startFrame'
            ? [sample.endFrame, -framesPerBeat]
            : [sample.startFrame, framesPerBeat];
    const beatCount = Math.max(1, Math.round((frame - anchorFrame) / signedBeatFrames));
    const beatFrame = Math.round(anchorFrame + beatCount * signedBeatFrames);
    return Math.abs(beatFrame - frame) <= maxDistanceFrames ? beatFrame : null;
}

export function cutToHandles(sample: Sample): Sample {
    return applyChanges(sample, { cutStartFrame: sample.startFrame, cutEndFrame: sample.endFrame });
}

/** Brings back the audio that Cut hid. The handles stay where they are. */
export function restoreCutAudio(sample: Sample): Sample {
    return applyChanges(sample, { cutStartFrame: 0, cutEndFrame: sample.frames });
}

/** `sourcePeak` is the file's linear peak between the handles. Silence is left alone. */
export function normalizeSample(sample: Sample, sourcePeak: number): Sample {
    if (sourcePeak === 0) return sample;
    const normalizeGain = convertDbToGain(NORMALIZED_PEAK_DB) / sourcePeak;
    return applyChanges(sample, { normalizeGain, gainDb: 0 });
}
