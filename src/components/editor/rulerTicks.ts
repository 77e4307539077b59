import type { Sample } from '@/music/sample';
import { getFirstPlayedFrame, getFramesPerBeat } from '@/music/samples/sampleEdits';
import { formatClockTime } from '@/utils/format';
import type { PeakRange } from '@engine/jobs/analysisJobs';
import { BEATS_PER_BAR } from '@engine/protocol/limits';

/** In columns of about a point. */
const MIN_BEAT_SPACING = 44;
const MIN_TIME_SPACING = 80;

interface RulerScale {
    originFrame: number;
    intervalFrames: number;
    formatTick: (tickIndex: number) => string;
}

/** `1.25 s`, or `2:01.25` from a minute. */
function formatSeconds(seconds: number, fractionDigits: number): string {
    const text = seconds.toFixed(fractionDigits);
    return Number(text) < 60 ? `${text} s` : text.replace(/^\d+/, formatClockTime(Number(text)));
}

function getLeftmostFrame({ reversed, cutStartFrame, cutEndFrame }: Sample): number {
    return reversed ? cutEndFrame : cutStartFrame;
}

/** The time from the waveform's left end. */
export function formatPosition(sample: Sample, frame: number): string {
    return formatSeconds(Math.abs(frame - getLeftmostFrame(sample)) / sample.sampleRate, 3);
}

function createTimeScale(sample: Sample, framesPerColumn: number): RulerScale {
    const minSeconds = (MIN_TIME_SPACING * framesPerColumn) / sample.sampleRate;
    const decade = 10 ** Math.floor(Math.log10(minSeconds));
    const seconds = decade * ([1, 2, 5].find((multiple) => multiple * decade >= minSeconds) ?? 10);
    const fractionDigits = Math.max(0, Math.ceil(-Math.log10(seconds)));
    return {
        originFrame: getLeftmostFrame(sample),
        intervalFrames: seconds * sample.sampleRate,
        formatTick: (tickIndex) => formatSeconds(tickIndex * seconds, fractionDigits),
    };
}

/** Bars and beats for a loop, until the zoom leaves too few of them in view. */
function createScale(sample: Sample, framesPerColumn: number): RulerScale {
    const framesPerBeat = getFramesPerBeat(sample) ?? Infinity;
    const minBeats = (MIN_BEAT_SPACING * framesPerColumn) / framesPerBeat;
    if (minBeats < 1 / 8) return createTimeScale(sample, framesPerColumn);
    const beatsPerTick = 2 ** Math.max(0, Math.ceil(Math.log2(minBeats)));
    return {
        originFrame: getFirstPlayedFrame(sample),
        intervalFrames: beatsPerTick * framesPerBeat,
        formatTick(tickIndex) {
            const beats = tickIndex * beatsPerTick;
            return beats < 0
                ? ''
                : `${Math.floor(beats / BEATS_PER_BAR) + 1}.${(beats % BEATS_PER_BAR) + 1}`;
        },
    };
}

export function listRulerTicks(sample: Sample, range: PeakRange) {
    const { originFrame, intervalFrames, formatTick } = createScale(sample, range.framesPerBucket);
    const signedInterval = sample.reversed ? -intervalFrames : intervalFrames;
    const edgeIndexes = [Math.max(range.startFrame, sample.cutStartFrame), range.endFrame].map(
        (frame) => (frame - originFrame) / signedInterval,
    );
    if (sample.reversed) edgeIndexes.reverse();
    const firstIndex = Math.ceil(edgeIndexes[0]);
    // Rounding leaves out a last tick whose label would not fit.
    const tickCount = Math.max(0, Math.round(edgeIndexes[1]) - firstIndex);
    return Array.from({ length: tickCount }, (_, offset) => ({
        frame: originFrame + (firstIndex + offset) * signedInterval,
        label: formatTick(firstIndex + offset),
    }));
}
