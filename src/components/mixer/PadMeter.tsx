import { getStatusSharedValue } from '@/hooks/useEngineStatus';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import type { StyleProp, ViewStyle } from 'react-native';
import { LevelMeter } from './LevelMeter';

export function PadMeter({ padIndex, style }: { padIndex: number; style: StyleProp<ViewStyle> }) {
    const { palette } = usePadIdentity(padIndex);
    const level = getStatusSharedValue('padLevel', padIndex);
    return <LevelMeter level={level} color={palette.lit} style={style} />;
}
