import { AppText } from '@/components/ui/AppText';
import { createLazySkiaComponent } from '@/components/ui/createLazySkiaComponent';
import { pointerStyles } from '@/components/ui/pointerStyles';
import type { PadPalette } from '@/constants/theme';
import { useDetailPeaks } from '@/hooks/useSampleAnalysis';
import { useTheme } from '@/hooks/useTheme';
import type { Sample } from '@/music/sample';
import {
    getFirstPlayedFrame,
    getPlayedFramesPerSecond,
    getSampleGain,
} from '@/music/samples/sampleEdits';
import { findSliceIndex } from '@/music/slicer/slices';
import { useEditorStore } from '@/stores/editing/editorStore';
import { useScene } from '@/stores/scenes/sceneStore';
import type { Peaks } from '@engine/jobs/analysisJobs';
import { NONE } from '@engine/protocol/fields';
import { memo } from 'react';
import { View } from 'react-native';
import { FrameAnchor, FrameSpan } from './FrameViews';
import { listRulerTicks } from './rulerTicks';
import { useVisibleRange } from './useVisibleRange';
import type { FrameAxis } from './viewport';

const WaveformCanvas = createLazySkiaComponent((canvases) => canvases.WaveformCanvas);

interface WaveformPlotProps {
    axis: FrameAxis;
    height: number;
    sample: Sample;
    overview: Peaks | null;
    palette: PadPalette;
}

interface RulerTickProps {
    axis: FrameAxis;
    frame: number;
    label: string;
}

const RulerTick = memo(function RulerTick({ axis, frame, label }: RulerTickProps) {
    const { tw } = useTheme();
    return (
        <FrameAnchor axis={axis} frame={frame} style={tw`justify-end border-l border-raised pl-1`}>
            <AppText variant="caption" weight="regular" tone="secondary" isTabular isCompact>
                {label}
            </AppText>
        </FrameAnchor>
    );
});

/** The picture under the handles: the ruler, the selected slice and the wave. */
export function WaveformPlot({ axis, height, sample, overview, palette }: WaveformPlotProps) {
    const { tw, scheme } = useTheme();
    const visibleRange = useVisibleRange(axis);
    const detail = useDetailPeaks(sample.hash, visibleRange, overview);
    const framesPerMs = useScene(({ bpm }) => getPlayedFramesPerSecond(sample, bpm) / 1000);
    const selectedIndex = useEditorStore(({ focusFrame }) =>
        findSliceIndex(sample.slices, focusFrame ?? NONE),
    );
    const selectedSlice = selectedIndex < 0 ? null : sample.slices[selectedIndex];
    const envelope = {
        firstFrame: getFirstPlayedFrame(sample),
        frameCount: sample.endFrame - sample.startFrame,
        attackFrames: sample.attackMs * framesPerMs,
        decayFrames: sample.decayMs * framesPerMs,
    };
    // Without an envelope the canvas ignores the handles, so dragging one does not redraw it.
    const hasEnvelope = sample.attackMs > 0 || sample.decayMs > 0;
    const shadeStyle = tw`bg-surface opacity-75`;

    return (
        <View aria-hidden style={[tw`absolute inset-0`, pointerStyles.none]}>
            {selectedSlice && (
                <FrameSpan
                    axis={axis}
                    startFrame={selectedSlice.startFrame}
                    endFrame={selectedSlice.endFrame}
                    style={{ backgroundColor: palette.tint }}
                />
            )}
            {listRulerTicks(sample, visibleRange).map(({ frame, label }, index) => (
                <RulerTick key={index} axis={axis} frame={frame} label={label} />
            ))}
            <WaveformCanvas
                axis={axis}
                height={height}
                overview={overview}
                detail={detail}
                gain={getSampleGain(sample)}
                envelope={hasEnvelope ? envelope : null}
                color={scheme === 'dark' ? palette.lit : palette.text}
            />
            <FrameSpan
                axis={axis}
                startFrame={-Infinity}
                endFrame={sample.startFrame}
                style={shadeStyle}
            />
            <FrameSpan
                axis={axis}
                startFrame={sample.endFrame}
                endFrame={Infinity}
                style={shadeStyle}
            />
        </View>
    );
}
