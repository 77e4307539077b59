import { useTheme } from '@/hooks/useTheme';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import type { SelectProps } from './SegmentedControl';
import { Touchable } from './Touchable';

/** Underlined tabs that scroll sideways when they overflow. */
export function TextTabs<Value>({ label, options, value, onChange, style }: SelectProps<Value>) {
    const { tw } = useTheme();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={[tw`shrink-0 grow-0`, style]}>
            <View role="tablist" aria-label={label} style={tw`flex-row px-2.5`}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <Touchable
                            key={option.label}
                            role="tab"
                            aria-label={option.spokenLabel ?? option.label}
                            aria-selected={isSelected}
                            onPress={() => onChange(option.value)}
                            style={tw`min-h-11 justify-end gap-2 px-2.5`}>
                            <AppText weight="semibold" tone={isSelected ? 'primary' : 'secondary'}>
                                {option.label}
                            </AppText>
                            <View style={[tw`h-0.5 rounded-full`, isSelected && tw`bg-primary`]} />
                        </Touchable>
                    );
                })}
            </View>
        </ScrollView>
    );
}
