import { Chip } from '@/components/ui/Chip';
import { Knob } from '@/components/ui/Knob';
import type { ValueControlProps } from '@/components/ui/useValueControl';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { cutToHandles, restoreCutAudio } from '@/music/samples/sampleEdits';
import { applyChanges } from '@/music/sceneEdits';
import { editSample, normalizePadSample } from '@/stores/editing/editorStore';
import { formatCount, formatDuration, formatSigned } from '@/utils/format';
import { formatPan, formatSpokenPan } from '@/utils/formatLevels';
import { View } from 'react-native';
import type { EditedPadProps } from './editedPad';

interface KnobDefinition extends Omit<ValueControlProps, 'value' | 'defaultValue' | 'onChange'> {
    field: 'gainDb' | 'pan' | 'tuneSemis' | 'tuneCents' | 'attackMs' | 'decayMs';
}

const TIME_RANGE = { min: 0, step: 1, keyStep: 10, exponent: 3 };

const KNOBS: KnobDefinition[] = [
    {
        field: 'gainDb',
        label: 'Gain',
        min: -24,
        max: 24,
        step: 0.1,
        keyStep: 0.5,
        formatValue: (gainDb) => `${formatSigned(gainDb, 1)} dB`,
    },
    {
        field: 'pan',
        label: 'Pan',
        min: -1,
        max: 1,
        step: 0.02,
        keyStep: 0.1,
        formatValue: formatPan,
        formatSpokenValue: formatSpokenPan,
    },
    {
        field: 'tuneSemis',
        label: 'Tune',
        min: -24,
        max: 24,
        step: 1,
        formatValue: (semitones) => `${formatSigned(semitones)} st`,
        formatSpokenValue: (semitones) => formatCount(semitones, 'semitone'),
    },
    {
        field: 'tuneCents',
        label: 'Fine',
        min: -50,
        max: 50,
        step: 1,
        formatValue: (cents) => `${formatSigned(cents)} ct`,
        formatSpokenValue: (cents) => formatCount(cents, 'cent'),
    },
    {
        field: 'attackMs',
        label: 'Attack',
        ...TIME_RANGE,
        max: 2000,
        formatValue: (ms) => formatDuration(ms / 1000),
    },
    {
        field: 'decayMs',
        label: 'Decay',
        ...TIME_RANGE,
        max: 5000,
        formatValue: (ms) => (ms === 0 ? 'Off' : formatDuration(ms / 1000)),
    },
];

function SampleKnob({
    padIndex,
    value,
    definition,
}: {
    padIndex: number;
    value: number;
    definition: KnobDefinition;
}) {
    const { tw } = useTheme();
    const { palette } = usePadIdentity(padIndex);
    const { field, ...knobProps } = definition;
    return (
        <Knob
            {...knobProps}
            value={value}
            defaultValue={0}
            color={palette.text}
            onChange={(newValue, gestureId) =>
                editSample(
                    padIndex,
                    (sample) => applyChanges(sample, { [field]: newValue }),
                    gestureId,
                )
            }
            style={tw`flex-1`}
        />
    );
}

export function ShapePanel({ padIndex, sample }: EditedPadProps) {
    const { tw } = useTheme();
    const { palette } = usePadIdentity(padIndex);
    const canCut = cutToHandles(sample) !== sample;
    const offersUncut = !canCut && restoreCutAudio(sample) !== sample;

    return (
        <View style={tw`gap-1`}>
            <View style={tw`min-h-22 flex-row items-center`}>
                {KNOBS.map((definition) => (
                    <SampleKnob
                        key={definition.field}
                        padIndex={padIndex}
                        value={sample[definition.field]}
                        definition={definition}
                    />
                ))}
            </View>
            <View style={tw`flex-row gap-1.5`}>
                <Chip
                    label="Reverse"
                    icon="swap-horizontal"
                    isSelected={sample.reversed}
                    palette={palette}
                    onPress={() =>
                        editSample(padIndex, (current) => ({
                            ...current,
                            reversed: !current.reversed,
                        }))
                    }
                    style={tw`shrink grow`}
                />
                <Chip
                    label="Normalize"
                    icon="resize"
                    onPress={() => void normalizePadSample(padIndex)}
                    style={tw`shrink grow`}
                />
                <Chip
                    label={offersUncut ? 'Uncut' : 'Cut'}
                    icon="cut-outline"
                    disabled={!canCut && !offersUncut}
                    onPress={() =>
                        editSample(padIndex, offersUncut ? restoreCutAudio : cutToHandles)
                    }
                    style={tw`shrink grow basis-20`}
                />
            </View>
        </View>
    );
}
