import { Chip } from '@/components/ui/Chip';
import { useTheme } from '@/hooks/useTheme';
import { EFFECT_NAMES } from '@/music/effects/effectText';
import type { EffectType } from '@engine/protocol/enums';

interface ChainChipProps {
    type: EffectType;
    chainIndex: number;
    isSelected: boolean;
    onPress: () => void;
}

/** One position of a slot's chain. While selected it offers the other types. */
export function ChainChip({ type, chainIndex, ...chipProps }: ChainChipProps) {
    const { tw } = useTheme();
    if (type === 'none') {
        return <Chip label="Chain" aria-label="Chain a second effect" icon="add" {...chipProps} />;
    }
    return (
        <Chip
            label={EFFECT_NAMES[type]}
            aria-label={`${chainIndex === 0 ? 'First' : 'Second'} effect, ${EFFECT_NAMES[type]}`}
            icon={chipProps.isSelected ? 'chevron-down' : undefined}
            style={tw`shrink`}
            {...chipProps}
        />
    );
}
