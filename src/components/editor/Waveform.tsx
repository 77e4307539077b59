import { LoadingState } from '@/components/ui/LoadingState';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import type { Peaks } from '@engine/jobs/analysisJobs';
import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Boundaries } from './Boundaries';
import type { EditedPadProps } from './editedPad';
import { Playhead } from './Playhead';
import { useFrameAxis } from './useFrameAxis';
import { useWaveformGesture } from './useWaveformGesture';
import { useWheelZoom } from './useWheelZoom';
import { ViewportBar } from './ViewportBar';
import { WaveformHeader } from './WaveformHeader';
import { WaveformPlot } from './WaveformPlot';

export function Waveform({
    padIndex,
    sample,
    overview,
}: EditedPadProps & { overview: Peaks | null }) {
    const { tw } = useTheme();
    const { palette } = usePadIdentity(padIndex);
    const { width, height, measureProps } = useMeasuredSize();
    const cardRef = useRef<View>(null);
    const bounds = { startFrame: sample.cutStartFrame, endFrame: sample.cutEndFrame };
    const axis = useFrameAxis(bounds, width, sample.reversed, `${padIndex} ${sample.hash}`);
    const gesture = useWaveformGesture(axis, height, { padIndex, sample });
    useWheelZoom(cardRef, axis);

    return (
        <View ref={cardRef} style={tw`flex-1 overflow-hidden rounded-2xl bg-surface`}>
            <WaveformHeader axis={axis} sample={sample} overview={overview} palette={palette} />
            <GestureDetector gesture={gesture}>
                <View
                    role="group"
                    aria-label="Waveform"
                    {...measureProps}
                    style={tw`flex-1 overflow-hidden`}>
                    {!overview && <LoadingState label="Reading the sound" />}
                    {width > 0 && (
                        <>
                            <WaveformPlot
                                axis={axis}
                                height={height}
                                sample={sample}
                                overview={overview}
                                palette={palette}
                            />
                            <Boundaries axis={axis} padIndex={padIndex} sample={sample} />
                            <Playhead axis={axis} padIndex={padIndex} />
                        </>
                    )}
                </View>
            </GestureDetector>
            <ViewportBar axis={axis} />
        </View>
    );
}
