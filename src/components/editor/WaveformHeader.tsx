import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { createToggleProps } from '@/components/ui/toggleProps';
import type { PadPalette } from '@/constants/theme';
import { useSourcePeak } from '@/hooks/useSampleAnalysis';
import { useTheme } from '@/hooks/useTheme';
import type { Sample } from '@/music/sample';
import { getSelectionSeconds } from '@/music/samples/loops';
import { getFirstPlayedFrame, getSampleGain } from '@/music/samples/sampleEdits';
import { useEditorStore } from '@/stores/editing/editorStore';
import { convertGainToDb } from '@/utils/decibels';
import { formatCount, formatDuration, formatSigned } from '@/utils/format';
import type { Peaks } from '@engine/jobs/analysisJobs';
import { View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { convertFrameToX, convertXToFrame, type FrameAxis, moveViewport } from './viewport';
import { ZoomInIcon, ZoomOutIcon } from './zoomIcons';

const ZOOM_FACTOR = 3;

interface WaveformHeaderProps {
    axis: FrameAxis;
    sample: Sample;
    overview: Peaks | null;
    palette: PadPalette;
}

/** Centres on `focusFrame` if that is in view. A `factor` of 0 shows everything. */
function zoomToFrame(axis: FrameAxis, factor: number, focusFrame: number): void {
    'worklet';
    const centerX = axis.width / 2;
    const isVisible = Math.abs(convertFrameToX(axis, focusFrame) - centerX) <= centerX;
    moveViewport(axis, factor, isVisible ? focusFrame : convertXToFrame(axis, centerX), centerX);
}

function formatPeak(peak: number | null): string {
    if (peak === null) return 'Measuring peak…';
    return peak === 0 ? 'Silence' : `Peak ${formatSigned(convertGainToDb(peak), 1)} dBFS`;
}

function describeSelection(sample: Sample): string {
    return [
        sample.bars !== null && formatCount(sample.bars, 'bar'),
        formatDuration(getSelectionSeconds(sample)),
        sample.slices.length > 0 && formatCount(sample.slices.length, 'slice'),
    ]
        .filter(Boolean)
        .join(' · ');
}

export function WaveformHeader({ axis, sample, overview, palette }: WaveformHeaderProps) {
    const { tw, colors } = useTheme();
    const isSnapping = useEditorStore((state) => state.isSnapping);
    const sourcePeak = useSourcePeak(sample, overview);
    const peak = sourcePeak && sourcePeak * getSampleGain(sample);
    const firstFrame = getFirstPlayedFrame(sample);
    const zoomBy = (factor: number) => {
        const focusFrame = useEditorStore.getState().focusFrame ?? firstFrame;
        scheduleOnUI(zoomToFrame, axis, factor, focusFrame);
    };

    return (
        <View style={tw`flex-row items-center py-1 pl-4 pr-1`}>
            <View style={tw`flex-1`}>
                <AppText
                    variant="label"
                    tone={peak !== null && peak > 1 ? 'accentText' : 'primary'}
                    numberOfLines={1}
                    isTabular
                    isCompact>
                    {formatPeak(peak)}
                </AppText>
                <AppText
                    variant="caption"
                    weight="medium"
                    tone="secondary"
                    numberOfLines={1}
                    isTabular
                    isCompact>
                    {describeSelection(sample)}
                </AppText>
            </View>
            <IconButton
                icon={isSnapping ? 'magnet' : 'magnet-outline'}
                label="Snap"
                color={isSnapping ? palette.text : colors.secondary}
                {...createToggleProps(isSnapping)}
                onPress={() => useEditorStore.setState({ isSnapping: !isSnapping })}
                style={isSnapping && { backgroundColor: palette.tint }}
            />
            <IconButton
                icon={ZoomOutIcon}
                label="Zoom out"
                onPress={() => zoomBy(1 / ZOOM_FACTOR)}
                onLongPress={() => zoomBy(0)}
            />
            <IconButton icon={ZoomInIcon} label="Zoom in" onPress={() => zoomBy(ZOOM_FACTOR)} />
        </View>
    );
}
