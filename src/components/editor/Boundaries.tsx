import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/useTheme';
import { getFramesPerBeat, type Handle, moveHandle } from '@/music/samples/sampleEdits';
import { removeMarker } from '@/music/slicer/slices';
import {
    type Boundary,
    editSample,
    finishBoundaryMove,
    moveBoundary,
    useEditorStore,
} from '@/stores/editing/editorStore';
import { createGestureId } from '@/stores/editing/gestureIds';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { EditedPadProps } from './editedPad';
import { FrameAnchor } from './FrameViews';
import { formatPosition } from './rulerTicks';
import { type FrameAxis, getFramesPerPoint } from './viewport';

// In points.
const KEY_STEP_DISTANCE = 4;
const MIN_NUMBERED_SLICE_WIDTH = 18;

interface BoundariesProps extends EditedPadProps {
    axis: FrameAxis;
}

/** A key moves a boundary a few points at the current zoom, or a snapping loop's handle a beat. */
function createBoundaryProps(
    { padIndex, sample, axis }: BoundariesProps,
    boundary: Boundary,
    frame: number,
    label: string,
) {
    const { cutStartFrame, cutEndFrame, reversed } = sample;
    const fraction = (frame - cutStartFrame) / (cutEndFrame - cutStartFrame);
    const isMarker = typeof boundary === 'number';
    return createAdjustableProps({
        label,
        valueText: formatPosition(sample, frame),
        fraction: reversed ? 1 - fraction : fraction,
        onAdjust(stepCount) {
            const beatFrames =
                !isMarker && useEditorStore.getState().isSnapping ? getFramesPerBeat(sample) : null;
            const stepFrames =
                beatFrames ?? Math.max(1, KEY_STEP_DISTANCE * getFramesPerPoint(axis));
            const move = {
                padIndex,
                boundary,
                snapFrames: stepFrames / 2,
                gestureId: createGestureId(),
            };
            moveBoundary(move, frame + (reversed ? -stepCount : stepCount) * stepFrames);
            void finishBoundaryMove(move);
        },
        onReset: () =>
            editSample(padIndex, (current) =>
                isMarker
                    ? removeMarker(current, boundary)
                    : moveHandle(
                          current,
                          boundary,
                          boundary === 'startFrame' ? cutStartFrame : cutEndFrame,
                      ),
            ),
    });
}

function TrimHandle({
    handle,
    label,
    ...props
}: BoundariesProps & { handle: Handle; label: string }) {
    const { tw } = useTheme();
    const frame = props.sample[handle];
    return (
        <FrameAnchor
            axis={props.axis}
            frame={frame}
            {...createBoundaryProps(props, handle, frame, label)}
            style={tw`-ml-3 w-6 items-center justify-center rounded-lg`}>
            <View style={tw`absolute inset-y-0 w-0.5 rounded-full bg-primary`} />
            <View style={tw`h-10 w-3 items-center justify-center rounded-full bg-primary`}>
                <View style={tw`h-4 w-0.5 rounded-full bg-ground`} />
            </View>
        </FrameAnchor>
    );
}

/** A slice's number, and the marker at which it starts to play unless that is a handle. */
function SliceStart({ sliceIndex, ...props }: BoundariesProps & { sliceIndex: number }) {
    const { tw } = useTheme();
    const { axis, sample } = props;
    const { startFrame, endFrame } = sample.slices[sliceIndex];
    const [frame, markerIndex] = sample.reversed
        ? [endFrame, sliceIndex]
        : [startFrame, sliceIndex - 1];
    const hasMarker = frame > sample.startFrame && frame < sample.endFrame;
    const numberStyle = useAnimatedStyle(() => ({
        opacity: endFrame - startFrame < MIN_NUMBERED_SLICE_WIDTH * getFramesPerPoint(axis) ? 0 : 1,
    }));
    return (
        <FrameAnchor axis={axis} frame={frame} style={tw`w-8`}>
            {hasMarker && (
                <View
                    {...createBoundaryProps(
                        props,
                        markerIndex,
                        frame,
                        `Slice ${sliceIndex + 1} marker`,
                    )}
                    style={tw`absolute -left-2 bottom-4.5 top-1 w-4 items-center rounded`}>
                    <View style={tw`h-2 w-[3px] rounded-full bg-primary`} />
                    <View style={tw`w-px flex-1 bg-primary opacity-35`} />
                </View>
            )}
            <Animated.View aria-hidden style={[tw`pl-[3px]`, numberStyle]}>
                <AppText variant="caption" isCompact>
                    {sliceIndex + 1}
                </AppText>
            </Animated.View>
        </FrameAnchor>
    );
}

/** Handles and markers. The waveform's gesture moves them; they answer keys and screen readers. */
export function Boundaries(props: BoundariesProps) {
    const { slices, reversed } = props.sample;
    return (
        <>
            <TrimHandle
                {...props}
                handle={reversed ? 'endFrame' : 'startFrame'}
                label="Start handle"
            />
            {slices.map(({ id }, sliceIndex) => (
                <SliceStart key={id} {...props} sliceIndex={sliceIndex} />
            ))}
            <TrimHandle
                {...props}
                handle={reversed ? 'startFrame' : 'endFrame'}
                label="End handle"
            />
        </>
    );
}
