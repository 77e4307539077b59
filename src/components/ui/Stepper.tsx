import { useTheme } from '@/hooks/useTheme';
import { clampValue, convertValueToFraction } from '@/utils/valueRange';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
    /** The accessible name. The buttons are "Decrease <label>" and "Increase <label>". */
    label: string;
    value: number;
    min: number;
    max: number;
    step?: number;
    formatValue?: (value: number) => string;
    onChange: (value: number) => void;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Stepper({
    label,
    value,
    min,
    max,
    step = 1,
    formatValue = String,
    onChange,
    disabled = false,
    style,
}: StepperProps) {
    const { tw } = useTheme();
    const valueText = formatValue(value);
    const adjustValue = (stepCount: number) =>
        onChange(clampValue(value + stepCount * step, min, max));
    const adjustableProps = createAdjustableProps({
        label,
        valueText,
        fraction: convertValueToFraction(value, { min, max, step }),
        onAdjust: adjustValue,
        disabled,
    });
    return (
        <View style={[tw`flex-row items-center rounded-full bg-raised`, style]}>
            <IconButton
                icon="remove"
                label={`Decrease ${label}`}
                iconSize={20}
                disabled={disabled || value <= min}
                onPress={() => adjustValue(-1)}
            />
            <View {...adjustableProps} style={tw`min-h-11 min-w-6 shrink grow justify-center`}>
                <AppText
                    variant="label"
                    tone={disabled ? 'secondary' : 'primary'}
                    numberOfLines={1}
                    isTabular
                    isCompact
                    style={tw`text-center`}>
                    {valueText}
                </AppText>
            </View>
            <IconButton
                icon="add"
                label={`Increase ${label}`}
                iconSize={20}
                disabled={disabled || value >= max}
                onPress={() => adjustValue(1)}
            />
        </View>
    );
}
