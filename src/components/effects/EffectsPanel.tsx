import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { useTabListener } from '@/contexts/TabVisibilityContext';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import { chooseEffectType, selectEffect, useSelectedEffect } from '@/stores/editing/effectStore';
import { useScene } from '@/stores/scenes/sceneStore';
import type { EffectType } from '@engine/protocol/enums';
import { useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { ChainChip } from './ChainChip';
import { EffectField } from './EffectField';
import { EffectPicker } from './EffectPicker';
import { SendGrid } from './SendGrid';
import { SlotTabs } from './SlotTabs';

// Panel sizes, in points, from which more is shown at once.
const MIN_HEIGHT_FOR_SENDS_BELOW = 470;
const MIN_WIDTH_FOR_SENDS_BESIDE = 560;
const MIN_WIDTH_FOR_TWO_FIELDS = 560;

type PanelView = 'field' | 'picker' | 'sends';

/** The four slots, and the selected one's chain, X/Y field and sends. */
export function EffectsPanel({ style }: { style: StyleProp<ViewStyle> }) {
    const { tw, colors } = useTheme();
    const { width, height, measureProps } = useMeasuredSize();
    const { slotIndex, chainIndex: selectedChainIndex } = useSelectedEffect();
    const types = useScene(
        useShallow((scene) => scene.effectSlots[slotIndex].map(({ type }) => type)),
    );
    const [requestedView, setRequestedView] = useState<PanelView>('field');
    useTabListener('show', () => setRequestedView('field'));

    const hasSendsBelow = height >= MIN_HEIGHT_FOR_SENDS_BELOW;
    const hasRoomForSends = hasSendsBelow || width >= MIN_WIDTH_FOR_SENDS_BESIDE;
    const isEmpty = types[0] === 'none';
    const isChained = types[1] !== 'none';
    const showsPicker = isEmpty || requestedView === 'picker';
    const showsOnlySends = !showsPicker && requestedView === 'sends' && !hasRoomForSends;
    const showsBothFields =
        !showsPicker && isChained && hasSendsBelow && width >= MIN_WIDTH_FOR_TWO_FIELDS;
    const chainIndex = !isEmpty && (isChained || showsPicker) ? selectedChainIndex : 0;
    const visibleChainIndexes = showsBothFields ? [0, 1] : [chainIndex];

    const showView = (view: PanelView, position = { slotIndex, chainIndex }) => {
        selectEffect(position);
        setRequestedView(view);
    };
    const chooseType = (type: EffectType) => {
        showView('field');
        void chooseEffectType({ slotIndex, chainIndex }, type);
    };
    const renderChip = (index: number) => {
        const isSelected = !showsOnlySends && visibleChainIndexes.includes(index);
        const opensPicker = isSelected ? !showsPicker : types[index] === 'none';
        return (
            <ChainChip
                type={types[index]}
                chainIndex={index}
                isSelected={isSelected}
                onPress={() =>
                    showView(opensPicker ? 'picker' : 'field', { slotIndex, chainIndex: index })
                }
            />
        );
    };

    return (
        <View role="region" aria-label="Effects" {...measureProps} style={[tw`gap-0.5`, style]}>
            <SlotTabs
                selectedSlotIndex={slotIndex}
                onSelect={(index) =>
                    showView(showsOnlySends ? 'sends' : 'field', {
                        slotIndex: index,
                        chainIndex: 0,
                    })
                }
            />
            {!isEmpty && (
                <View style={tw`flex-row items-center gap-0.5`}>
                    {renderChip(0)}
                    <Icon name="arrow-forward" size={14} color={colors.secondary} />
                    {renderChip(1)}
                    {!hasRoomForSends && (
                        <Chip
                            label="Sends"
                            isSelected={showsOnlySends}
                            onPress={() => showView(showsOnlySends ? 'field' : 'sends')}
                            style={tw`ml-auto`}
                        />
                    )}
                </View>
            )}
            <View style={[tw`flex-1 gap-2`, !hasSendsBelow && tw`flex-row`, isEmpty && tw`mt-1.5`]}>
                {showsPicker && (
                    <EffectPicker
                        slotIndex={slotIndex}
                        chainIndex={chainIndex}
                        onChoose={chooseType}
                    />
                )}
                {!showsPicker && !showsOnlySends && (
                    <View style={tw`flex-1 flex-row gap-2`}>
                        <EffectField slotIndex={slotIndex} chainIndex={visibleChainIndexes[0]} />
                        {showsBothFields && <EffectField slotIndex={slotIndex} chainIndex={1} />}
                    </View>
                )}
                {!isEmpty && (hasRoomForSends || showsOnlySends) && (
                    <SendGrid slotIndex={slotIndex} style={hasSendsBelow ? tw`h-48` : tw`flex-1`} />
                )}
            </View>
        </View>
    );
}
