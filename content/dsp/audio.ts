export const SAMPLE_RATE = 48_000;

/** One or two channels of equal length. Functions return new audio unless they take a `target`. */
export type Audio = Float32Array[];

/** A value as a function of time in seconds. */
export type Curve = (seconds: number) => number;

/** Curves are evaluated at this interval (0.33 ms), which is much cheaper than every frame. */
export const CONTROL_INTERVAL_FRAMES = 16;

export function countFrames(seconds: number): number {
    return Math.round(seconds * SAMPLE_RATE);
}

export function getDurationSeconds(audio: Audio): number {
    return audio[0].length / SAMPLE_RATE;
}

export function convertDbToGain(db: number): number {
    return 10 ** (db / 20);
}

export function createSilence(channelCount: number, frameCount: number): Audio {
    return Array.from({ length: channelCount }, () => new Float32Array(frameCount));
}

/** Returns one value per frame, interpolated linearly between control points. */
export function sampleCurve(curve: Curve, frameCount: number): Float32Array {
    const values = new Float32Array(frameCount);
    let startValue = curve(0);
    for (let startFrame = 0; startFrame < frameCount; startFrame += CONTROL_INTERVAL_FRAMES) {
        const endValue = curve((startFrame + CONTROL_INTERVAL_FRAMES) / SAMPLE_RATE);
        const slope = (endValue - startValue) / CONTROL_INTERVAL_FRAMES;
        const length = Math.min(CONTROL_INTERVAL_FRAMES, frameCount - startFrame);
        for (let i = 0; i < length; i++) values[startFrame + i] = startValue + slope * i;
        startValue = endValue;
    }
    return values;
}

export function applyEnvelope(audio: Audio, envelope: Curve): Audio {
    const gains = sampleCurve(envelope, audio[0].length);
    return audio.map((input) => {
        const output = new Float32Array(input.length);
        for (let i = 0; i < input.length; i++) output[i] = input[i] * gains[i];
        return output;
    });
}

interface Placement {
    startFrame?: number;
    gain?: number;
    /** -1 to 1, at constant power with unity gain in the centre. Needs a stereo target. */
    pan?: number;
}

/** Adds `source` to `target`, dropping the frames past the end of `target`. */
export function mixInto(target: Audio, source: Audio, placement: Placement = {}): void {
    const { startFrame = 0, gain = 1, pan = 0 } = placement;
    target.forEach((output, channelIndex) => {
        const input = source[channelIndex % source.length];
        const channelGain = gain * Math.sqrt(channelIndex === 0 ? 1 - pan : 1 + pan);
        const length = Math.min(input.length, output.length - startFrame);
        for (let i = 0; i < length; i++) output[startFrame + i] += input[i] * channelGain;
    });
}

export interface Clip extends Placement {
    audio: Audio;
}

/** The result is stereo if any clip is stereo or panned, and ends with the last clip. */
export function mixClips(clips: Clip[]): Audio {
    const isStereo = clips.some((clip) => clip.audio.length === 2 || clip.pan);
    const endFrames = clips.map(({ audio, startFrame = 0 }) => startFrame + audio[0].length);
    const mix = createSilence(isStereo ? 2 : 1, Math.max(...endFrames));
    for (const clip of clips) mixInto(mix, clip.audio, clip);
    return mix;
}

export function applyGain(audio: Audio, gain: number): Audio {
    return mixClips([{ audio, gain }]);
}

export function mixToMono(audio: Audio): Audio {
    return mixClips(audio.map((channel) => ({ audio: [channel], gain: 1 / audio.length })));
}

export function appendSilence(audio: Audio, seconds: number): Audio {
    const extended = createSilence(audio.length, audio[0].length + countFrames(seconds));
    mixInto(extended, audio);
    return extended;
}

export function sliceAudio(audio: Audio, startFrame: number, endFrame: number): Audio {
    return audio.map((channel) => channel.subarray(startFrame, endFrame));
}

export function reverseAudio(audio: Audio): Audio {
    return audio.map((channel) => channel.slice().reverse());
}

/** Ends the audio at `endSeconds` at the latest, with a half-cosine fade to zero. */
export function fadeOut(audio: Audio, fadeSeconds: number, endSeconds = Infinity): Audio {
    const durationSeconds = Math.min(endSeconds, getDurationSeconds(audio));
    return applyEnvelope(sliceAudio(audio, 0, countFrames(durationSeconds)), (seconds) => {
        const remaining = Math.max(0, Math.min(1, (durationSeconds - seconds) / fadeSeconds));
        return 0.5 - 0.5 * Math.cos(Math.PI * remaining);
    });
}
