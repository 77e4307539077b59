import { AppText } from '@/components/ui/AppText';
import { Fader } from '@/components/ui/Fader';
import { Icon, type IconSource } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { getPadName } from '@/music/pad';
import {
    EMPTY_PATTERN,
    hasSteps,
    type Pattern,
    STEP_LENGTHS,
    VARIATION_NAMES,
} from '@/music/pattern';
import { applyChanges } from '@/music/sceneEdits';
import {
    canDoublePattern,
    clearPattern,
    doublePattern,
    fillPattern,
    type PatternEdit,
    setTripletFeel,
    shiftPattern,
} from '@/music/sequencer/patternEdits';
import { getSelectedPattern } from '@/music/sequencer/tracks';
import { useSelectedPadIndex } from '@/stores/editing/selectionStore';
import {
    copySelectedPattern,
    editPattern,
    pasteCopiedPattern,
    useSequencerStore,
} from '@/stores/editing/sequencerStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { type GestureId, useScene } from '@/stores/scenes/sceneStore';
import { formatCount } from '@/utils/format';
import { navigateBack } from '@/utils/navigation';
import { MAX_STEP_COUNT } from '@engine/protocol/limits';
import { View } from 'react-native';
import { createFillIcon } from './toolIcons';

const FILLS = [2, 4].map((interval) => ({ interval, icon: createFillIcon(interval) }));
const STEP_LENGTH_OPTIONS = STEP_LENGTHS.map((value) => ({ value, label: value }));

function formatStepCount(stepCount: number): string {
    return formatCount(stepCount, 'step');
}

function ActionTile({
    icon,
    label,
    ...touchableProps
}: TouchableProps & { icon: IconSource; label: string }) {
    const { tw } = useTheme();
    return (
        <Touchable
            aria-label={label}
            style={tw`w-1/4 items-center gap-1 rounded-xl py-1.5`}
            {...touchableProps}>
            <View style={tw`h-12 w-12 items-center justify-center rounded-full bg-raised`}>
                <Icon name={icon} size={22} />
            </View>
            <AppText variant="caption" weight="medium" isCompact style={tw`text-center`}>
                {label}
            </AppText>
        </Touchable>
    );
}

/** Shifts keep the sheet open, since they are often repeated. The other actions close it. */
function PatternActions({ padIndex, pattern }: { padIndex: number; pattern: Pattern }) {
    const { tw } = useTheme();
    const copiedPattern = useSequencerStore((state) => state.copiedPattern);
    const isEmpty = !hasSteps(pattern);
    const applyEdit = (edit: PatternEdit) => {
        editPattern(padIndex, edit);
        navigateBack();
    };
    const shiftSteps = (direction: -1 | 1) =>
        editPattern(padIndex, (current) => shiftPattern(current, direction));
    const pastePattern = () => {
        pasteCopiedPattern(padIndex);
        navigateBack();
    };
    const copyPattern = () => {
        copySelectedPattern(padIndex);
        showNotice('Pattern copied');
        navigateBack();
    };
    return (
        <View style={tw`flex-row flex-wrap px-2`}>
            <ActionTile icon="copy-outline" label="Copy" onPress={copyPattern} />
            <ActionTile
                icon="clipboard-outline"
                label="Paste"
                disabled={!copiedPattern}
                onPress={pastePattern}
            />
            <ActionTile
                icon="duplicate-outline"
                label="Double"
                disabled={!canDoublePattern(pattern)}
                onPress={() => applyEdit(doublePattern)}
            />
            <ActionTile
                icon="trash-outline"
                label="Clear"
                disabled={pattern.steps.length === 0}
                onPress={() => applyEdit(clearPattern)}
            />
            <ActionTile
                icon="arrow-back"
                label="Shift left"
                disabled={isEmpty}
                onPress={() => shiftSteps(-1)}
            />
            <ActionTile
                icon="arrow-forward"
                label="Shift right"
                disabled={isEmpty}
                onPress={() => shiftSteps(1)}
            />
            {FILLS.map(({ interval, icon }) => (
                <ActionTile
                    key={interval}
                    icon={icon}
                    label={`Fill every ${interval}`}
                    onPress={() => applyEdit((current) => fillPattern(current, interval))}
                />
            ))}
        </View>
    );
}

export function PatternSheet() {
    const { tw, padColors } = useTheme();
    const padIndex = useSelectedPadIndex();
    const pad = useScene((scene) => scene.pads[padIndex]);
    const pattern = getSelectedPattern(pad);
    const changePattern = (changes: Partial<Pattern>, gestureId?: GestureId | null) =>
        editPattern(padIndex, (current) => applyChanges(current, changes), gestureId);
    const lengthProps = {
        value: pattern.length,
        min: 1,
        max: MAX_STEP_COUNT,
        step: 1,
        formatValue: formatStepCount,
        onChange: (length: number, gestureId?: GestureId | null) =>
            changePattern({ length }, gestureId),
    };
    return (
        <Sheet title={`Pattern ${VARIATION_NAMES[pad.variationIndex]} · ${getPadName(pad)}`}>
            <PatternActions padIndex={padIndex} pattern={pattern} />
            <SectionHeader title="Length" />
            <View style={tw`flex-row items-center gap-3 px-5`}>
                <Fader
                    {...lengthProps}
                    isBare
                    label="Pattern length"
                    defaultValue={EMPTY_PATTERN.length}
                    color={padColors[pad.color].lit}
                    style={tw`flex-1`}
                />
                <Stepper {...lengthProps} label="length" style={tw`min-w-38`} />
            </View>
            <SectionHeader title="Step length" />
            <SegmentedControl
                label="Step length"
                options={STEP_LENGTH_OPTIONS}
                value={pattern.stepLength}
                onChange={(stepLength) => changePattern({ stepLength })}
                style={tw`mx-5 mb-2`}
            />
            <ToggleRow
                label="Triplet feel"
                detail="Three steps in the time of two"
                value={pattern.triplet}
                onChange={(triplet) =>
                    editPattern(padIndex, (current) => setTripletFeel(current, triplet))
                }
            />
        </Sheet>
    );
}
