import { Fader } from '@/components/ui/Fader';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useTheme } from '@/hooks/useTheme';
import { getPadName } from '@/music/pad';
import { getStep } from '@/music/sequencer/patternEdits';
import { listStepParameters, type StepParameter } from '@/music/sequencer/stepParameters';
import { getSelectedPattern, type StepAddress } from '@/music/sequencer/tracks';
import { useSelectedPadIndex } from '@/stores/editing/selectionStore';
import { offsetStepValue, setStepValue } from '@/stores/editing/sequencerStore';
import { type GestureId, useScene } from '@/stores/scenes/sceneStore';
import { clampValue } from '@/utils/valueRange';
import { toggleStep } from './strokes';

interface ParameterControlProps {
    address: StepAddress;
    parameter: StepParameter;
    value: number;
    color: string;
}

function ParameterControl({ address, parameter, value, color }: ParameterControlProps) {
    const { tw } = useTheme();
    const { label, min, max, step, formatValue } = parameter;
    const valueProps = { label, min, max, step, formatValue, value };
    const changeValue = (newValue: number, gestureId?: GestureId | null) =>
        setStepValue(address, parameter, newValue, gestureId);
    switch (parameter.kind) {
        case 'level':
            return (
                <Fader
                    {...valueProps}
                    defaultValue={parameter.defaultValue}
                    color={color}
                    onChange={changeValue}
                    style={tw`mx-5 mt-1`}
                />
            );
        case 'toggle':
            return (
                <ToggleRow
                    label={label}
                    value={value === 1}
                    onChange={(isOn) => changeValue(Number(isOn))}
                />
            );
        case 'choice':
            return (
                <Row
                    label={label}
                    trailing={
                        <Stepper
                            {...valueProps}
                            onChange={(newValue) =>
                                changeValue(offsetStepValue(parameter, value, newValue - value))
                            }
                            style={tw`mr-2 min-w-32`}
                        />
                    }
                />
            );
    }
}

/** `stepNumber` counts from 1. It comes from the address, so it may be out of range or NaN. */
export function StepSheet({ stepNumber }: { stepNumber: number }) {
    const { padColors } = useTheme();
    const padIndex = useSelectedPadIndex();
    const pad = useScene((scene) => scene.pads[padIndex]);
    const pattern = getSelectedPattern(pad);
    const stepIndex = clampValue(Math.round(stepNumber) || 1, 1, pattern.length) - 1;
    const step = getStep(pattern, stepIndex);
    const address = { padIndex, stepIndex };
    return (
        <Sheet title={`Step ${stepIndex + 1} · ${getPadName(pad)}`}>
            <ToggleRow
                label="Play this step"
                value={step.on}
                onChange={() => toggleStep(address)}
            />
            {listStepParameters(pad).map((parameter) => (
                <ParameterControl
                    key={parameter.id}
                    address={address}
                    parameter={parameter}
                    value={parameter.getValue(step)}
                    color={padColors[pad.color].lit}
                />
            ))}
        </Sheet>
    );
}
