import type { ValueControlProps } from '@/components/ui/useValueControl';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { formatSlotName } from '@/music/effects/effectText';
import { changePadSend } from '@/stores/editing/effectStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { formatPercent } from '@/utils/formatLevels';

export interface SendProps {
    padIndex: number;
    slotIndex: number;
}

/** The props of any control that sets one pad's send to one slot. */
export function useSendControl({ padIndex, slotIndex }: SendProps): ValueControlProps {
    const { spokenName, palette } = usePadIdentity(padIndex);
    const level = useScene((scene) => scene.pads[padIndex].sends[slotIndex]);
    const label = formatSlotName(slotIndex);
    return {
        label,
        spokenLabel: `${spokenName} ${label.toLowerCase()}`,
        value: level,
        min: 0,
        max: 1,
        step: 0.01,
        keyStep: 0.05,
        defaultValue: 0,
        color: palette.lit,
        formatValue: formatPercent,
        onChange: (value, gestureId) => void changePadSend(padIndex, slotIndex, value, gestureId),
    };
}
