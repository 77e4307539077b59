import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { formatSlotName } from '@/music/effects/effectText';
import { View } from 'react-native';
import type { StripKnob } from './mixerLayout';

interface KnobPageButtonProps {
    pages: StripKnob[][];
    pageIndex: number;
    onChange: (pageIndex: number) => void;
}

/** Steps every strip's knobs through pan and the sends, where they don't all fit. */
export function KnobPageButton({ pages, pageIndex, onChange }: KnobPageButtonProps) {
    const { tw } = useTheme();
    const nextPageIndex = (pageIndex + 1) % pages.length;
    const nextKnobNames = pages[nextPageIndex].map((knob) =>
        knob === 'pan' ? 'Pan' : formatSlotName(knob),
    );
    return (
        <Touchable
            aria-label={`Sends, show ${nextKnobNames.join(', ')}`}
            onPress={() => onChange(nextPageIndex)}
            style={tw`h-11 items-center justify-center gap-1.5 rounded-xl bg-raised`}>
            <AppText variant="caption" isCompact>
                Sends
            </AppText>
            <View style={tw`flex-row gap-1`}>
                {pages.map((_, index) => (
                    <View
                        key={index}
                        style={[
                            tw`h-1 w-1 rounded-full bg-primary`,
                            index !== pageIndex && tw`opacity-30`,
                        ]}
                    />
                ))}
            </View>
        </Touchable>
    );
}
