import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useTheme } from '@/hooks/useTheme';
import type { EffectPosition } from '@/music/effects/effects';
import { EFFECT_NAMES, formatSlotName } from '@/music/effects/effectText';
import { useScene } from '@/stores/scenes/sceneStore';
import { type EffectType, ENUMS } from '@engine/protocol/enums';
import { View } from 'react-native';

const AUDIBLE_TYPES = ENUMS.EffectType.filter((type) => type !== 'none');

interface EffectPickerProps extends EffectPosition {
    onChoose: (type: EffectType) => void;
}

/** Takes the field's place rather than opening a sheet, so that the pads stay playable. */
export function EffectPicker({ slotIndex, chainIndex, onChoose }: EffectPickerProps) {
    const { tw } = useTheme();
    const currentType = useScene((scene) => scene.effectSlots[slotIndex][chainIndex].type);
    const types: EffectType[] = currentType === 'none' ? AUDIBLE_TYPES : [...AUDIBLE_TYPES, 'none'];
    return (
        <Card style={tw`flex-1 items-center justify-center gap-2 p-2`}>
            <AppText variant="label" tone="secondary" isCompact>
                {chainIndex === 0
                    ? `Choose an effect for ${formatSlotName(slotIndex)}`
                    : 'Choose a second effect to chain'}
            </AppText>
            <View style={tw`max-w-80 flex-row flex-wrap justify-center gap-x-2`}>
                {types.map((type) => (
                    <Chip
                        key={type}
                        label={EFFECT_NAMES[type]}
                        isSelected={type === currentType}
                        onPress={() => onChoose(type)}
                        style={tw`min-w-22`}
                    />
                ))}
            </View>
        </Card>
    );
}
