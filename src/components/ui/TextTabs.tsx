import { useTheme } from '@/hooks/useTheme';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import type { SelectProps } from './SegmentedControl';
import { Touchable } from './Touchable';

interface TextTabsProps<Value> extends SelectProps<Value> {
    /** Smaller tabs that spread over the width, for instrument screens. */
    isCompact?: boolean;
}

/** Underlined tabs that scroll sideways when they overflow. */
export function TextTabs<Value>({
    label,
    options,
    value,
    onChange,
    isCompact = false,
    style,
}: TextTabsProps<Value>) {
    const { tw } = useTheme();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={tw`grow`}
            style={[tw`shrink-0 grow-0`, style]}>
            <View
                role="tablist"
                aria-label={label}
                style={isCompact ? tw`max-w-140 grow flex-row` : tw`flex-row px-2.5`}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <Touchable
                            key={option.label}
                            role="tab"
                            aria-label={option.spokenLabel ?? option.label}
                            aria-selected={isSelected}
                            onPress={() => onChange(option.value)}
                            style={[
                                tw`min-h-11 min-w-11 justify-end gap-2 rounded-xl`,
                                isCompact ? tw`grow px-1.25 pb-1` : tw`px-2.5`,
                            ]}>
                            <AppText
                                variant={isCompact ? 'label' : 'body'}
                                isCompact={isCompact}
                                style={tw`text-center`}
                                weight="semibold"
                                tone={isSelected ? 'primary' : 'secondary'}>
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
