/** The mapping between source frames and the waveform's width. All functions are worklets. */
import type { FrameRange } from '@/music/samples/sampleEdits';
import { clampValue } from '@/utils/valueRange';
import type { SharedValue } from 'react-native-reanimated';

/** In points. The audio's ends lie this far inside the edges, where a finger can reach them. */
export const EDGE_INSET = 16;
const MIN_VISIBLE_FRAMES = 24;

/** The source frames between the insets. Both numbers can be fractional. */
interface Viewport {
    startFrame: number;
    frameCount: number;
}

export interface FrameAxis {
    viewport: SharedValue<Viewport>;
    /** The range that the viewport stays within. */
    bounds: FrameRange;
    width: number;
    /** A reversed sample is mirrored, so that it still plays from left to right. */
    isReversed: boolean;
}

function getInnerWidth({ width }: FrameAxis): number {
    'worklet';
    return Math.max(1, width - 2 * EDGE_INSET);
}

export function getFramesPerPoint(axis: FrameAxis): number {
    'worklet';
    return axis.viewport.get().frameCount / getInnerWidth(axis);
}

/** A power of two, so that columns keep their frames and don't shimmer during a pan. */
export function getFramesPerColumn(axis: FrameAxis): number {
    'worklet';
    return 2 ** Math.max(0, Math.round(Math.log2(getFramesPerPoint(axis))));
}

export function convertFrameToX(axis: FrameAxis, frame: number): number {
    'worklet';
    const x = EDGE_INSET + (frame - axis.viewport.get().startFrame) / getFramesPerPoint(axis);
    return axis.isReversed ? axis.width - x : x;
}

export function convertXToFrame(axis: FrameAxis, x: number): number {
    'worklet';
    const offset = (axis.isReversed ? axis.width - x : x) - EDGE_INSET;
    return axis.viewport.get().startFrame + offset * getFramesPerPoint(axis);
}

/** Scales by `factor` and puts `anchorFrame` at `anchorX`, as far as the bounds allow. */
export function moveViewport(
    axis: FrameAxis,
    factor: number,
    anchorFrame: number,
    anchorX: number,
): void {
    'worklet';
    const { viewport, bounds, width, isReversed } = axis;
    const maxFrameCount = bounds.endFrame - bounds.startFrame;
    const frameCount = clampValue(
        viewport.get().frameCount / factor,
        MIN_VISIBLE_FRAMES,
        maxFrameCount,
    );
    const anchorOffset = (isReversed ? width - anchorX : anchorX) - EDGE_INSET;
    const startFrame = anchorFrame - (anchorOffset / getInnerWidth(axis)) * frameCount;
    viewport.set({
        startFrame: clampValue(startFrame, bounds.startFrame, bounds.endFrame - frameCount),
        frameCount,
    });
}

export function zoomViewport(axis: FrameAxis, factor: number, focalX: number): void {
    'worklet';
    moveViewport(axis, factor, convertXToFrame(axis, focalX), focalX);
}

/** Moves the audio `distance` points to the right. */
export function panViewport(axis: FrameAxis, distance: number): void {
    'worklet';
    moveViewport(axis, 1, convertXToFrame(axis, 0), distance);
}
