import { useTheme } from '@/hooks/useTheme';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SelectOption<Value> {
    value: Value;
    label: string;
    /** The accessible name, where `label` is an abbreviation. */
    spokenLabel?: string;
}

export interface SelectProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: readonly SelectOption<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
    disabled,
    style,
}: SelectProps<Value> & { disabled?: boolean }) {
    const { tw } = useTheme();
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[tw`flex-row rounded-full bg-raised`, style]}>
            {options.map((option) => {
                const isChecked = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-label={option.spokenLabel ?? option.label}
                        aria-checked={isChecked}
                        disabled={disabled}
                        onPress={() => onChange(option.value)}
                        style={tw`min-h-11 min-w-11 shrink grow rounded-full p-1`}>
                        <View
                            style={[
                                tw`grow items-center justify-center rounded-full px-2`,
                                isChecked && tw`bg-selection`,
                            ]}>
                            <AppText
                                variant="label"
                                tone={isChecked ? 'primary' : 'secondary'}
                                numberOfLines={1}
                                isCompact>
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
