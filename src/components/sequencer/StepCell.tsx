import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { pointerStyles } from '@/components/ui/pointerStyles';
import { useTheme } from '@/hooks/useTheme';
import type { PadColor } from '@/music/pad';
import { findActiveStep, STEPS_PER_PAGE } from '@/music/sequencer/patternEdits';
import { describeStep, formatStepContent, type PadSound } from '@/music/sequencer/stepParameters';
import { showPage } from '@/stores/editing/sequencerStore';
import { createActivationProps, SKIP_TAB_PROPS } from '@/utils/inputProps';
import { memo } from 'react';
import { View } from 'react-native';
import { toggleStep } from './strokes';
import { usePatternValue } from './usePatternValue';

interface StepCellProps extends PadSound {
    padIndex: number;
    stepIndex: number;
    color: PadColor;
    /** Every second beat is shaded, which groups the steps. */
    isShaded: boolean;
    /** A cell of the 16-track grid, which has no text and is not a tab stop. */
    isOverview: boolean;
    paintNote?: number;
}

/** The row handles touches; the cell handles screen readers and keys. */
export const StepCell = memo(function StepCell({
    padIndex,
    stepIndex,
    sample,
    keyboardMode,
    color,
    isShaded,
    isOverview,
    paintNote,
}: StepCellProps) {
    const { tw, colors, padColors } = useTheme();
    // Each cell subscribes to its own step, so that a stroke renders no other cell and no row.
    const step = usePatternValue(padIndex, (pattern) => findActiveStep(pattern, stepIndex));
    const labelPrefix = isOverview ? `Track ${padIndex + 1} step` : 'Step';
    const label = `${labelPrefix} ${stepIndex + 1}, ${describeStep(step, { sample, keyboardMode })}`;
    const content = step && formatStepContent(step, { sample, keyboardMode });
    const { lit, onLit } = padColors[color];
    const offColor = isShaded ? colors.surface : colors.step;
    // Following the playhead would hide the page that has the focus.
    const pinPage = () => showPage(padIndex, Math.floor(stepIndex / STEPS_PER_PAGE));
    const activationProps = createActivationProps(() => {
        pinPage();
        toggleStep({ padIndex, stepIndex }, paintNote);
    });
    return (
        <View
            accessible
            role="button"
            aria-label={label}
            {...activationProps}
            {...(isOverview && SKIP_TAB_PROPS)}
            onFocus={pinPage}
            style={tw`flex-1 rounded-[10px]`}>
            <View
                style={[
                    tw`absolute inset-0.5 items-center justify-center gap-0.5 rounded-lg`,
                    { backgroundColor: step ? lit : offColor },
                    // A browser cannot capture a pointer on a dot that the stroke has erased.
                    pointerStyles.none,
                ]}>
                {!isOverview && (
                    <AppText
                        variant="caption"
                        weight={step ? 'bold' : 'medium'}
                        color={step ? onLit : colors.secondary}
                        isTabular
                        isCompact>
                        {content ?? stepIndex + 1}
                    </AppText>
                )}
                {step && (
                    <View style={[tw`flex-row gap-0.5`, { left: step.nudge * 16 }]}>
                        {Array.from({ length: step.ratchetCount }, (_, hitIndex) => (
                            <View
                                key={hitIndex}
                                style={[
                                    tw`h-1.5 w-1.5 rounded-full border`,
                                    { borderColor: onLit },
                                    step.chancePercent === 100 && { backgroundColor: onLit },
                                ]}
                            />
                        ))}
                    </View>
                )}
                {step?.accent && (
                    <View style={tw`absolute top-0`}>
                        <Icon name="caret-up" size={10} color={onLit} />
                    </View>
                )}
            </View>
        </View>
    );
});
