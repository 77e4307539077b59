import { useTheme } from '@/hooks/useTheme';
import { selectPad } from '@/stores/editing/selectionStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { PagedRow, type RowSpan } from './PagedRow';
import { StepCell } from './StepCell';
import { beginPaintStroke } from './strokes';
import { usePatternValue } from './usePatternValue';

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
    const color = useScene((scene) => scene.pads[padIndex].color);
    const sample = useScene((scene) => scene.pads[padIndex].sample);
    const keyboardMode = useScene((scene) => scene.pads[padIndex].keyboardMode);
    const stepCount = usePatternValue(padIndex, (pattern) => pattern.length);
    const groupSize = usePatternValue(padIndex, (pattern) => (pattern.triplet ? 3 : 4));

    const renderCell = (stepIndex: number) => {
        if (stepIndex >= stepCount) return <View key={stepIndex} style={tw`flex-1`} />;
        return (
            <StepCell
                key={stepIndex}
                padIndex={padIndex}
                stepIndex={stepIndex}
                sample={sample}
                keyboardMode={keyboardMode}
                color={color}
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
