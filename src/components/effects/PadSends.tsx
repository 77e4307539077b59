import { Knob } from '@/components/ui/Knob';
import { useTheme } from '@/hooks/useTheme';
import { isSlotChained, SLOT_INDEXES } from '@/music/effects/effects';
import { EFFECT_NAMES } from '@/music/effects/effectText';
import { useScene } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';
import { type SendProps, useSendControl } from './useSendControl';

function NamedSendKnob({ padIndex, slotIndex }: SendProps) {
    const { tw } = useTheme();
    const control = useSendControl({ padIndex, slotIndex });
    const type = useScene((scene) => scene.effectSlots[slotIndex][0].type);
    const isChained = useScene((scene) => isSlotChained(scene.effectSlots[slotIndex]));
    const effectLabel = `${EFFECT_NAMES[type]}${isChained ? ' +' : ''}`;
    return (
        <Knob
            {...control}
            label={type === 'none' ? control.label : effectLabel}
            style={tw`flex-1`}
        />
    );
}

/** One pad's four sends, each named after its slot's effect. */
export function PadSends({ padIndex }: { padIndex: number }) {
    const { tw } = useTheme();
    return (
        <View style={tw`flex-row`}>
            {SLOT_INDEXES.map((slotIndex) => (
                <NamedSendKnob key={slotIndex} padIndex={padIndex} slotIndex={slotIndex} />
            ))}
        </View>
    );
}
