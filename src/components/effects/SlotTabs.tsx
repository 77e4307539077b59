import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TileTab } from '@/components/ui/TileTab';
import { useTheme } from '@/hooks/useTheme';
import { isSlotChained, SLOT_INDEXES } from '@/music/effects/effects';
import { describeSlotEffects, EFFECT_NAMES, formatSlotName } from '@/music/effects/effectText';
import { PAD_INDEXES } from '@/music/padMask';
import { useScene } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';

function SendBar({ padIndex, slotIndex }: { padIndex: number; slotIndex: number }) {
    const { tw, colors, padColors } = useTheme();
    const color = useScene((scene) => scene.pads[padIndex].color);
    const level = useScene(({ pads }) =>
        pads[padIndex].sample ? pads[padIndex].sends[slotIndex] : 0,
    );
    const backgroundColor = level > 0 ? padColors[color].lit : colors.line;
    return <View style={[tw`w-0.5 rounded-full`, { height: 2 + 10 * level, backgroundColor }]} />;
}

interface SlotTabsProps {
    selectedSlotIndex: number;
    onSelect: (slotIndex: number) => void;
}

function SlotTab({
    slotIndex,
    selectedSlotIndex,
    onSelect,
}: SlotTabsProps & { slotIndex: number }) {
    const { tw, colors } = useTheme();
    const type = useScene((scene) => scene.effectSlots[slotIndex][0].type);
    const isChained = useScene((scene) => isSlotChained(scene.effectSlots[slotIndex]));
    const description = useScene((scene) => describeSlotEffects(scene.effectSlots[slotIndex]));
    return (
        <TileTab
            label={type === 'none' ? description : EFFECT_NAMES[type]}
            spokenLabel={`${formatSlotName(slotIndex)}, ${description}`}
            isSelected={slotIndex === selectedSlotIndex}
            onPress={() => onSelect(slotIndex)}>
            <View style={tw`flex-row items-center gap-[3px]`}>
                <AppText variant="caption" tone="secondary" isTabular isCompact>
                    {slotIndex + 1}
                </AppText>
                <View style={tw`h-3 flex-row items-end gap-px`}>
                    {PAD_INDEXES.map((padIndex) => (
                        <SendBar key={padIndex} padIndex={padIndex} slotIndex={slotIndex} />
                    ))}
                </View>
                {isChained && <Icon name="link" size={10} color={colors.secondary} />}
            </View>
        </TileTab>
    );
}

/** Each tab shows its slot's effect and the level that each pad sends to it. */
export function SlotTabs(props: SlotTabsProps) {
    const { tw } = useTheme();
    return (
        <View role="tablist" aria-label="Effect sends" style={tw`flex-row gap-1.5`}>
            {SLOT_INDEXES.map((slotIndex) => (
                <SlotTab key={slotIndex} slotIndex={slotIndex} {...props} />
            ))}
        </View>
    );
}
