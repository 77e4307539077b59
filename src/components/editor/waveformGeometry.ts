/** The points that the waveform's canvas draws. All functions are worklets. */
import { clampValue } from '@/utils/valueRange';
import type { Peaks } from '@engine/jobs/analysisJobs';
import { convertFrameToX, convertXToFrame, type FrameAxis, getFramesPerColumn } from './viewport';

/** In points. Room above the wave for slice numbers, and below it for the ruler. */
const VERTICAL_INSET = 20;
/** Skia needs a direction to draw a line's caps, so silence gets this height. */
const MIN_COLUMN_HEIGHT = 0.01;
const DECAY_SEGMENT_COUNT = 48;

interface Point {
    x: number;
    y: number;
}

interface Column {
    top: Point;
    bottom: Point;
}

interface WaveformSource {
    overview: Peaks;
    detail: Peaks | null;
    gain: number;
}

/** Attack and decay as they fall on the audio, in source frames. */
export interface EnvelopeShape {
    firstFrame: number;
    frameCount: number;
    attackFrames: number;
    decayFrames: number;
}

function convertLevelToY(level: number, height: number): number {
    'worklet';
    return height / 2 - clampValue(level, -1, 1) * (height / 2 - VERTICAL_INSET);
}

function readExtremes(peaks: Peaks, startFrame: number, endFrame: number) {
    'worklet';
    const { values, framesPerBucket } = peaks;
    const startIndex = Math.floor((startFrame - peaks.startFrame) / framesPerBucket);
    const endIndex = Math.min(values.length / 2, (endFrame - peaks.startFrame) / framesPerBucket);
    let lowest = 1;
    let highest = -1;
    for (let index = startIndex; index < endIndex; index++) {
        lowest = Math.min(lowest, values[2 * index]);
        highest = Math.max(highest, values[2 * index + 1]);
    }
    return lowest <= highest ? { lowest, highest } : null;
}

/** About one column a point, whatever the file's length. The overview fills in for late detail. */
export function listColumns(
    axis: FrameAxis,
    height: number,
    { overview, detail, gain }: WaveformSource,
): Column[] {
    'worklet';
    const framesPerColumn = getFramesPerColumn(axis);
    const edgeFrames = [convertXToFrame(axis, 0), convertXToFrame(axis, axis.width)];
    const startFrame = Math.max(axis.bounds.startFrame, Math.min(...edgeFrames));
    const endFrame = Math.min(axis.bounds.endFrame, Math.max(...edgeFrames) + framesPerColumn);
    const columns: Column[] = [];
    for (
        let index = Math.floor(startFrame / framesPerColumn);
        index * framesPerColumn < endFrame;
        index++
    ) {
        const frame = index * framesPerColumn;
        const hasDetail = detail !== null && frame >= detail.startFrame && frame < detail.endFrame;
        const extremes = readExtremes(
            hasDetail ? detail : overview,
            frame,
            frame + framesPerColumn,
        );
        if (!extremes) continue;
        const x = convertFrameToX(axis, frame);
        columns.push({
            top: { x, y: convertLevelToY(extremes.highest * gain, height) },
            bottom: { x, y: convertLevelToY(extremes.lowest * gain, height) + MIN_COLUMN_HEIGHT },
        });
    }
    return columns;
}

/** Pairs of points: a vertical line for each column, lengthened to meet the column before it. */
export function listColumnLines(columns: Column[]): Point[] {
    'worklet';
    return columns.flatMap(({ top, bottom }, index) => {
        const previous = columns[Math.max(0, index - 1)];
        return [
            { x: top.x, y: Math.min(top.y, previous.bottom.y) },
            { x: top.x, y: Math.max(bottom.y, previous.top.y) },
        ];
    });
}

/** Pairs of points that join single frames: one line for mono, and two for stereo. */
export function listSampleLines(columns: Column[]): Point[] {
    'worklet';
    return columns
        .slice(1)
        .flatMap(({ top, bottom }, index) => [
            columns[index].top,
            top,
            columns[index].bottom,
            bottom,
        ]);
}

export function listSampleDots(columns: Column[]): Point[] {
    'worklet';
    return columns.flatMap(({ top, bottom }) => [top, bottom]);
}

/** The engine's curve: a linear rise, then a quadratic fall. */
export function listEnvelopePoints(axis: FrameAxis, height: number, shape: EnvelopeShape): Point[] {
    'worklet';
    const { firstFrame, frameCount, attackFrames, decayFrames } = shape;
    const createPoint = (offset: number) => {
        const decayLevel = decayFrames > 0 ? (1 - (offset - attackFrames) / decayFrames) ** 2 : 1;
        return {
            x: convertFrameToX(axis, firstFrame + (axis.isReversed ? -offset : offset)),
            y: convertLevelToY(offset < attackFrames ? offset / attackFrames : decayLevel, height),
        };
    };
    const peakOffset = Math.min(frameCount, attackFrames);
    const endOffset =
        decayFrames > 0 ? Math.min(frameCount, attackFrames + decayFrames) : frameCount;
    const points = [createPoint(0)];
    for (let segment = 0; segment <= DECAY_SEGMENT_COUNT; segment++) {
        points.push(
            createPoint(peakOffset + ((endOffset - peakOffset) * segment) / DECAY_SEGMENT_COUNT),
        );
    }
    return points;
}
