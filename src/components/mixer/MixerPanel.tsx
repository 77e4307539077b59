import { useTabListener } from '@/contexts/TabVisibilityContext';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import { PAD_INDEXES } from '@/music/padMask';
import { getSelectedPadIndex } from '@/stores/editing/selectionStore';
import { splitIntoGroups } from '@/utils/groups';
import { useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { BankTabs } from './BankTabs';
import { ChannelStrip } from './ChannelStrip';
import { KnobPageButton } from './KnobPageButton';
import { MasterStrip } from './MasterStrip';
import { MASTER_WIDTH, PANEL_GAP, planMixerLayout } from './mixerLayout';

function MixerControls({ width, height }: { width: number; height: number }) {
    const { tw } = useTheme();
    // A pad rather than a bank index, which would mean other pads after a rotation.
    const [visiblePadIndex, setVisiblePadIndex] = useState(getSelectedPadIndex);
    useTabListener('show', () => setVisiblePadIndex(getSelectedPadIndex()));
    const [requestedPageIndex, setRequestedPageIndex] = useState(0);
    const { bankSize, columnCount, isShort, knobPages } = planMixerLayout(width, height);
    const banks = splitIntoGroups(PAD_INDEXES, bankSize);
    const selectedBank = banks[Math.floor(visiblePadIndex / bankSize)];
    const pageIndex = requestedPageIndex % knobPages.length;
    const gapStyle = { gap: PANEL_GAP };
    return (
        <View style={[tw`flex-1 flex-row`, gapStyle]}>
            <View style={[tw`flex-1`, isShort && tw`flex-row`, gapStyle]}>
                {banks.length > 1 && (
                    <BankTabs
                        banks={banks}
                        selectedBank={selectedBank}
                        isVertical={isShort}
                        onSelect={(bank) => setVisiblePadIndex(bank[0])}
                    />
                )}
                {splitIntoGroups(selectedBank, columnCount).map((padIndexes, rowIndex) => (
                    <View
                        key={rowIndex}
                        style={tw`flex-1 flex-row gap-px overflow-hidden rounded-2xl`}>
                        {padIndexes.map((padIndex) => (
                            <ChannelStrip
                                key={padIndex}
                                padIndex={padIndex}
                                knobs={knobPages[pageIndex]}
                                isShort={isShort}
                            />
                        ))}
                    </View>
                ))}
            </View>
            <View style={[{ width: MASTER_WIDTH }, gapStyle]}>
                {knobPages.length > 1 && (
                    <KnobPageButton
                        pages={knobPages}
                        pageIndex={pageIndex}
                        onChange={setRequestedPageIndex}
                    />
                )}
                <MasterStrip />
            </View>
        </View>
    );
}

/** The pads' strips and the master, arranged for the room that `style` gives. */
export function MixerPanel({ style }: { style: StyleProp<ViewStyle> }) {
    const { width, height, measureProps } = useMeasuredSize();
    return (
        <View role="region" aria-label="Mixer" {...measureProps} style={style}>
            {width > 0 && <MixerControls width={width} height={height} />}
        </View>
    );
}
