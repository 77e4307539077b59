import { AppText } from '@/components/ui/AppText';
import { TileGrid } from '@/components/ui/TileGrid';
import { useValueControl } from '@/components/ui/useValueControl';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { formatSlotName } from '@/music/effects/effectText';
import { PAD_INDEXES } from '@/music/padMask';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { type SendProps, useSendControl } from './useSendControl';

const DRAG_GEOMETRY = { axis: 'both', travel: 120 } as const;

function SendTile(props: SendProps) {
    const { tw, colors } = useTheme();
    const { name, palette, isEmpty } = usePadIdentity(props.padIndex);
    const control = useSendControl(props);
    const { fraction, valueText, gesture, adjustableProps } = useValueControl(
        control,
        DRAG_GEOMETRY,
    );
    const fillStyle = useAnimatedStyle(() => ({ width: `${100 * fraction.get()}%` }));
    const fillColors = isEmpty
        ? { backgroundColor: colors.raised, borderColor: colors.line }
        : { backgroundColor: palette.tint, borderColor: palette.lit };
    return (
        <GestureDetector gesture={gesture}>
            <View {...adjustableProps} style={tw`min-h-11 flex-1 rounded-xl p-0.5`}>
                <View style={tw`flex-1 justify-center overflow-hidden rounded-lg bg-surface`}>
                    <View style={tw`absolute inset-0 border-b-[3px] border-line`} />
                    <Animated.View
                        style={[
                            tw`absolute inset-y-0 left-0 border-b-[3px]`,
                            fillColors,
                            fillStyle,
                        ]}
                    />
                    <View style={tw`px-2 pb-0.5`}>
                        <AppText
                            variant="caption"
                            color={isEmpty ? colors.secondary : palette.text}
                            numberOfLines={1}
                            isCompact>
                            {name}
                        </AppText>
                        <AppText
                            variant="caption"
                            tone={control.value > 0 ? 'primary' : 'secondary'}
                            isTabular
                            isCompact>
                            {valueText}
                        </AppText>
                    </View>
                </View>
            </View>
        </GestureDetector>
    );
}

/** Every pad's send to one slot, laid out like the pads. */
export function SendGrid({ slotIndex, style }: { slotIndex: number; style: StyleProp<ViewStyle> }) {
    const { tw } = useTheme();
    return (
        <TileGrid
            role="group"
            aria-label={`${formatSlotName(slotIndex)} levels`}
            columnCount={4}
            style={[tw`-m-0.5`, style]}>
            {PAD_INDEXES.map((padIndex) => (
                <SendTile key={padIndex} padIndex={padIndex} slotIndex={slotIndex} />
            ))}
        </TileGrid>
    );
}
