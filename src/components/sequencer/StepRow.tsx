import { useTheme } from '@/hooks/useTheme';
import { getStep } from '@/music/sequencer/patternEdits';
import { describeStep, formatStepContent } from '@/music/sequencer/stepParameters';
import { getSelectedPattern } from '@/music/sequencer/tracks';
import { selectPad } from '@/stores/editing/selectionStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { PagedRow, type RowSpan } from './PagedRow';
import { StepCell } from './StepCell';
import { beginPaintStroke } from './strokes';

interface StepRowProps extends RowSpan {
    /** A row of the 16-track grid. */
    isOverview?: boolean;
    /** The note that painted steps receive. */
    paintNote?: number;
    style?: StyleProp<ViewStyle>;
}

export function StepRow({ isOverview = false, paintNote, ...rowProps }: StepRowProps) {
    const { padIndex } = rowProps;
    const { tw } = useTheme();
    const pad = useScene((scene) => scene.pads[padIndex]);
    const pattern = getSelectedPattern(pad);
    const groupSize = pattern.triplet ? 3 : 4;
    const labelPrefix = isOverview ? `Track ${padIndex + 1} step` : 'Step';

    const renderCell = (stepIndex: number) => {
        if (stepIndex >= pattern.length) return <View key={stepIndex} style={tw`flex-1`} />;
        const step = getStep(pattern, stepIndex);
        return (
            <StepCell
                key={stepIndex}
                padIndex={padIndex}
                stepIndex={stepIndex}
                step={step.on ? step : undefined}
                label={`${labelPrefix} ${stepIndex + 1}, ${describeStep(step, pad)}`}
                content={step.on ? formatStepContent(step, pad) : null}
                color={pad.color}
                isShaded={Math.floor(stepIndex / groupSize) % 2 === 1}
                isOverview={isOverview}
                paintNote={paintNote}
            />
        );
    };
    return (
        <PagedRow
            {...rowProps}
            playheadStyle={isOverview ? tw`bg-primary/25` : tw`border-2 border-primary`}
            renderCell={renderCell}
            beginStroke={(point, gestureId) => {
                selectPad(padIndex);
                return beginPaintStroke({ padIndex, note: paintNote }, point, gestureId);
            }}
        />
    );
}
