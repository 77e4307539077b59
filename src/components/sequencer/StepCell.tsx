import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { pointerStyles } from '@/components/ui/pointerStyles';
import { useTheme } from '@/hooks/useTheme';
import type { PadColor } from '@/music/pad';
import type { Step } from '@/music/pattern';
import { STEPS_PER_PAGE } from '@/music/sequencer/patternEdits';
import { showPage } from '@/stores/editing/sequencerStore';
import { createActivationProps, SKIP_TAB_PROPS } from '@/utils/inputProps';
import { memo } from 'react';
import { View } from 'react-native';
import { toggleStep } from './strokes';

interface StepCellProps {
    padIndex: number;
    stepIndex: number;
    /** Undefined if the step is off. */
    step: Step | undefined;
    label: string;
    /** The step's note or slice. */
    content: string | null;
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
    step,
    label,
    content,
    color,
    isShaded,
    isOverview,
    paintNote,
}: StepCellProps) {
    const { tw, colors, padColors } = useTheme();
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
