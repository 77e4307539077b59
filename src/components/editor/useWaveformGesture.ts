import { triggerHaptic } from '@/components/ui/haptics';
import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useSwipeGestures } from '@/contexts/SwipeContext';
import { useGestureId } from '@/hooks/useGestureId';
import type { Sample } from '@/music/sample';
import { removeMarker } from '@/music/slicer/slices';
import {
    type Boundary,
    editSample,
    finishBoundaryMove,
    moveBoundary,
} from '@/stores/editing/editorStore';
import { addMarkerAtFrame, auditionFromFrame } from '@/stores/editing/slicerActions';
import { useEffect, useMemo } from 'react';
import {
    Gesture,
    type GestureType,
    PointerType,
    type TouchData,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { EditedPadProps } from './editedPad';
import {
    convertFrameToX,
    convertXToFrame,
    type FrameAxis,
    getFramesPerPoint,
    moveViewport,
    panViewport,
} from './viewport';

// Distances are in points.
const DRAG_THRESHOLD = 6;
const GRAB_DISTANCE = TOUCH_TARGET_SIZE / 2;
const SNAP_DISTANCE = 10;
const MARKER_REMOVAL_DISTANCE = 8;
const LONG_PRESS_MS = 400;

interface Grip {
    boundary: Boundary;
    frame: number;
}

interface Drag {
    boundary: Boundary;
    /** From the finger to the boundary, so that the boundary doesn't jump. */
    offsetX: number;
}

/** The audio between two fingers, which stays between them. */
interface Pinch {
    centerFrame: number;
    frameCount: number;
}

interface WaveformGestureOptions extends ReturnType<typeof useGestureId> {
    axis: FrameAxis;
    height: number;
    padIndex: number;
    swipeGestures: GestureType[];
    sharedGrips: SharedValue<Grip[]>;
    drag: SharedValue<Drag | null>;
    pinch: SharedValue<Pinch | null>;
}

function listGrips({ startFrame, endFrame, slices }: Sample): Grip[] {
    return [
        { boundary: 'startFrame', frame: startFrame },
        ...slices.slice(1).map((slice, index) => ({ boundary: index, frame: slice.startFrame })),
        { boundary: 'endFrame', frame: endFrame },
    ];
}

function findNearestGrip(
    axis: FrameAxis,
    grips: Grip[],
    x: number,
    maxDistance: number,
): Grip | null {
    'worklet';
    const getDistance = (grip: Grip) => Math.abs(convertFrameToX(axis, grip.frame) - x);
    const nearest = grips.reduce((a, b) => (getDistance(b) < getDistance(a) ? b : a));
    return getDistance(nearest) <= maxDistance ? nearest : null;
}

/** Gesture.Pinch would drop the first part of the movement, and the audio would slip. */
function measurePinch([first, second]: TouchData[]) {
    'worklet';
    const span = Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
    return { centerX: (first.x + second.x) / 2, span };
}

/**
 * One finger drags the nearest boundary, or else pans; two fingers pan and zoom. A tap plays, and
 * a hold adds or removes a marker.
 */
function createWaveformGesture(options: WaveformGestureOptions) {
    const { axis, height, padIndex, swipeGestures, getGestureId, finishGesture } = options;
    const { sharedGrips, drag, pinch } = options;
    const reportDrag = (boundary: Boundary, frame: number, snapFrames: number) =>
        moveBoundary({ padIndex, boundary, snapFrames, gestureId: getGestureId() }, frame);
    const finishDrag = (boundary: Boundary, snapFrames: number) => {
        void finishBoundaryMove({ padIndex, boundary, snapFrames, gestureId: getGestureId() });
        finishGesture();
    };
    const toggleMarker = (boundary: Boundary | null, frame: number) => {
        triggerHaptic();
        if (boundary === null) addMarkerAtFrame(padIndex, frame);
        if (typeof boundary === 'number')
            editSample(padIndex, (current) => removeMarker(current, boundary));
    };

    const pan = Gesture.Pan()
        .minDistance(DRAG_THRESHOLD)
        .averageTouches(true)
        .blocksExternalGesture(...swipeGestures)
        .onBegin(({ x, y }) => {
            pinch.set(null);
            const grips = sharedGrips.get();
            const handleGrips = [grips[0], grips[grips.length - 1]];
            // At the height of its knob, a handle wins over the markers that crowd it.
            const isAtKnobHeight = Math.abs(y - height / 2) <= GRAB_DISTANCE;
            const grip =
                (isAtKnobHeight ? findNearestGrip(axis, handleGrips, x, GRAB_DISTANCE) : null) ??
                findNearestGrip(axis, grips, x, GRAB_DISTANCE);
            drag.set(
                grip && { boundary: grip.boundary, offsetX: convertFrameToX(axis, grip.frame) - x },
            );
        })
        .onTouchesDown(({ allTouches }) => {
            if (allTouches.length !== 2) return;
            const { centerX, span } = measurePinch(allTouches);
            pinch.set({
                centerFrame: convertXToFrame(axis, centerX),
                frameCount: span * getFramesPerPoint(axis),
            });
        })
        .onTouchesMove(({ allTouches }) => {
            const held = pinch.get();
            if (!held || allTouches.length !== 2) return;
            const { centerX, span } = measurePinch(allTouches);
            moveViewport(
                axis,
                (span * getFramesPerPoint(axis)) / held.frameCount,
                held.centerFrame,
                centerX,
            );
        })
        .onStart(({ numberOfPointers }) => {
            if (numberOfPointers > 1) drag.set(null);
        })
        .onChange(({ x, changeX, numberOfPointers }) => {
            const current = drag.get();
            if (numberOfPointers > 1) return;
            if (!current) return panViewport(axis, changeX);
            const frame = convertXToFrame(axis, x + current.offsetX);
            scheduleOnRN(
                reportDrag,
                current.boundary,
                frame,
                SNAP_DISTANCE * getFramesPerPoint(axis),
            );
        })
        .onEnd(() => {
            const current = drag.get();
            if (current)
                scheduleOnRN(finishDrag, current.boundary, SNAP_DISTANCE * getFramesPerPoint(axis));
        });
    const longPress = Gesture.LongPress()
        .minDuration(LONG_PRESS_MS)
        .onStart(({ x, pointerType }) => {
            if (pointerType === PointerType.KEY || pinch.get()) return;
            const grip = findNearestGrip(axis, sharedGrips.get(), x, MARKER_REMOVAL_DISTANCE);
            scheduleOnRN(toggleMarker, grip && grip.boundary, convertXToFrame(axis, x));
        });
    const tap = Gesture.Tap().onStart(({ x, pointerType }) => {
        if (pointerType === PointerType.KEY || pinch.get()) return;
        scheduleOnRN(auditionFromFrame, padIndex, convertXToFrame(axis, x));
    });
    return Gesture.Race(pan, longPress, tap);
}

/** Edits reach the gesture through a shared value, so that a drag never rebuilds it. */
export function useWaveformGesture(
    axis: FrameAxis,
    height: number,
    { padIndex, sample }: EditedPadProps,
) {
    const swipeGestures = useSwipeGestures();
    const { getGestureId, finishGesture } = useGestureId();
    const sharedGrips = useSharedValue(listGrips(sample));
    const drag = useSharedValue<Drag | null>(null);
    const pinch = useSharedValue<Pinch | null>(null);
    useEffect(() => sharedGrips.set(listGrips(sample)), [sample, sharedGrips]);
    return useMemo(
        () =>
            createWaveformGesture({
                axis,
                height,
                padIndex,
                swipeGestures,
                getGestureId,
                finishGesture,
                sharedGrips,
                drag,
                pinch,
            }),
        [
            axis,
            height,
            padIndex,
            swipeGestures,
            getGestureId,
            finishGesture,
            sharedGrips,
            drag,
            pinch,
        ],
    );
}
