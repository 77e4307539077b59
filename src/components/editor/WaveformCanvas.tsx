import { useTheme } from '@/hooks/useTheme';
import type { Peaks } from '@engine/jobs/analysisJobs';
import { Canvas, Points } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { type FrameAxis, getFramesPerColumn, getFramesPerPoint } from './viewport';
import {
    type EnvelopeShape,
    listColumnLines,
    listColumns,
    listEnvelopePoints,
    listSampleDots,
    listSampleLines,
} from './waveformGeometry';

/** In points. Frames that are further apart get a dot each. */
const MIN_DOT_SPACING = 8;

interface WaveformCanvasProps {
    axis: FrameAxis;
    height: number;
    overview: Peaks | null;
    detail: Peaks | null;
    gain: number;
    envelope: EnvelopeShape | null;
    color: string;
}

// Points rather than paths: in a browser, each frame's path would stay in CanvasKit's heap.
export default function WaveformCanvas(props: WaveformCanvasProps) {
    const { axis, height, overview, detail, gain, envelope, color } = props;
    const { colors } = useTheme();
    const columns = useDerivedValue(() =>
        overview ? listColumns(axis, height, { overview, detail, gain }) : [],
    );
    const lines = useDerivedValue(() =>
        getFramesPerColumn(axis) > 1
            ? listColumnLines(columns.get())
            : listSampleLines(columns.get()),
    );
    const dots = useDerivedValue(() =>
        getFramesPerPoint(axis) * MIN_DOT_SPACING < 1 ? listSampleDots(columns.get()) : [],
    );
    const envelopePoints = useDerivedValue(() =>
        envelope ? listEnvelopePoints(axis, height, envelope) : [],
    );

    return (
        <Canvas style={{ width: axis.width, height }}>
            <Points points={lines} mode="lines" color={color} strokeWidth={2} strokeCap="square" />
            <Points points={dots} color={color} strokeWidth={6} strokeCap="round" />
            <Points
                points={envelopePoints}
                mode="polygon"
                color={colors.primary}
                strokeWidth={2}
                strokeCap="round"
            />
        </Canvas>
    );
}
