import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { AppText } from '@/components/ui/AppText';
import type { PadPalette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { SEMITONES_PER_OCTAVE } from '@/music/sequencer/notes';
import { findActiveStep } from '@/music/sequencer/patternEdits';
import type { StepParameter } from '@/music/sequencer/stepParameters';
import type { StepAddress } from '@/music/sequencer/tracks';
import { offsetStepValue, setStepValue } from '@/stores/editing/sequencerStore';
import { convertValueToFraction } from '@/utils/valueRange';
import { ROOT_NOTE } from '@engine/protocol/limits';
import { memo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { PagedRow, type RowSpan } from './PagedRow';
import { beginLaneStroke } from './strokes';
import { usePatternValue } from './usePatternValue';

/** Drawn over all 128 notes, a melody would look flat. */
const DRAWN_NOTE_RANGE = {
    min: ROOT_NOTE - 1.5 * SEMITONES_PER_OCTAVE,
    max: ROOT_NOTE + 1.5 * SEMITONES_PER_OCTAVE,
    step: 1,
};

interface LaneProps {
    parameter: StepParameter;
    palette: PadPalette;
}

function LaneBar({
    parameter,
    palette,
    value,
    ...address
}: LaneProps & StepAddress & { value: number }) {
    const { tw } = useTheme();
    const fraction = convertValueToFraction(
        value,
        parameter.id === 'note' ? DRAWN_NOTE_RANGE : parameter,
    );
    const valueText = parameter.formatValue(value);
    const adjustableProps = createAdjustableProps({
        label: `${parameter.label} of step ${address.stepIndex + 1}`,
        valueText,
        fraction,
        onAdjust: (stepCount) =>
            setStepValue(address, parameter, offsetStepValue(parameter, value, stepCount)),
        onReset: () => setStepValue(address, parameter, parameter.defaultValue),
    });
    return (
        <View {...adjustableProps} style={[tw`flex-1 rounded-lg`, { outlineOffset: -2 }]}>
            <View style={{ flexGrow: 1 - fraction }} />
            <View
                style={[
                    tw`items-center justify-end border-t-[3px]`,
                    { flexGrow: fraction, backgroundColor: palette.tint, borderColor: palette.lit },
                ]}>
                <AppText
                    variant="caption"
                    color={palette.text}
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={{ letterSpacing: -0.4 }}>
                    {valueText}
                </AppText>
            </View>
        </View>
    );
}

const LaneCell = memo(function LaneCell(props: LaneProps & StepAddress) {
    const { padIndex, stepIndex, parameter } = props;
    const { tw } = useTheme();
    const step = usePatternValue(padIndex, (pattern) => findActiveStep(pattern, stepIndex));
    return (
        <View style={tw`flex-1`}>
            <View
                style={[
                    tw`absolute inset-0.5 overflow-hidden rounded-lg`,
                    step ? tw`bg-surface` : tw`border border-raised`,
                ]}>
                {step && <LaneBar {...props} value={parameter.getValue(step)} />}
            </View>
        </View>
    );
});

/** One value per step, as bars under a row of steps. */
export function LaneRow({
    parameter,
    palette,
    ...rowProps
}: LaneProps & RowSpan & { style?: StyleProp<ViewStyle> }) {
    const { padIndex } = rowProps;
    const { tw } = useTheme();
    const stepCount = usePatternValue(padIndex, (pattern) => pattern.length);

    const renderCell = (stepIndex: number) => {
        if (stepIndex >= stepCount) return <View key={stepIndex} style={tw`flex-1`} />;
        return (
            <LaneCell
                key={stepIndex}
                padIndex={padIndex}
                stepIndex={stepIndex}
                parameter={parameter}
                palette={palette}
            />
        );
    };
    return (
        <PagedRow
            {...rowProps}
            renderCell={renderCell}
            beginStroke={(point, gestureId) =>
                beginLaneStroke({ padIndex, parameter }, point, gestureId)
            }
        />
    );
}
