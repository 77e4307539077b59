import { PadPicker } from '@/components/pads/PadPicker';
import { PadSelector } from '@/components/pads/PadSelector';
import { AppText } from '@/components/ui/AppText';
import { pointerStyles } from '@/components/ui/pointerStyles';
import { useLayout } from '@/hooks/useLayout';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { PAD_INDEXES } from '@/music/padMask';
import { selectPad, useSelectedPadIndex } from '@/stores/editing/selectionStore';
import { useTakeStore } from '@/stores/recording/takeStore';
import { View } from 'react-native';

/** In points. Shorter windows choose from one scrolling row. */
const MIN_HEIGHT_FOR_GRID = 780;

/** Chooses the pad that the next take goes to. */
export function TakeTarget() {
    const { tw } = useTheme();
    const { height } = useLayout();
    const padIndex = useSelectedPadIndex();
    const { name, isEmpty } = usePadIdentity(padIndex);
    const isBusy = useTakeStore((state) => state.phase !== 'idle');
    return (
        <View style={[tw`gap-1`, isBusy && pointerStyles.none]}>
            <View style={tw`flex-row items-baseline justify-between gap-3 px-1`}>
                <AppText variant="label" isCompact>
                    Record to pad {padIndex + 1}
                </AppText>
                <AppText
                    variant="detail"
                    tone="secondary"
                    numberOfLines={1}
                    isCompact
                    style={tw`shrink`}>
                    {isEmpty ? 'Empty pad' : `Replaces ${name}`}
                </AppText>
            </View>
            {height >= MIN_HEIGHT_FOR_GRID ? (
                <PadPicker
                    actionLabel="Record to"
                    selectedIndexes={[padIndex]}
                    disabledIndexes={
                        isBusy ? PAD_INDEXES.filter((index) => index !== padIndex) : []
                    }
                    onPick={selectPad}
                />
            ) : (
                <PadSelector style={tw`-mx-2`} />
            )}
        </View>
    );
}
