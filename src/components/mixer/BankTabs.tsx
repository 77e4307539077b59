import { TileTab } from '@/components/ui/TileTab';
import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import { BANK_COLUMN_WIDTH, PANEL_GAP } from './mixerLayout';
import { PadMeter } from './PadMeter';

interface BankTabsProps {
    /** The pad indexes of each bank. */
    banks: number[][];
    selectedBank: number[];
    isVertical: boolean;
    onSelect: (bank: number[]) => void;
}

/** Chooses the strips in view. Its meters show the pads that are out of view. */
export function BankTabs({ banks, selectedBank, isVertical, onSelect }: BankTabsProps) {
    const { tw } = useTheme();
    return (
        <View
            role="tablist"
            aria-label="Mixer banks"
            style={[{ gap: PANEL_GAP }, isVertical ? { width: BANK_COLUMN_WIDTH } : tw`flex-row`]}>
            {banks.map((bank) => {
                const padNumbers = [bank[0] + 1, bank[0] + bank.length];
                return (
                    <TileTab
                        key={bank[0]}
                        label={padNumbers.join('–')}
                        spokenLabel={`Pads ${padNumbers.join(' to ')}`}
                        isSelected={bank === selectedBank}
                        onPress={() => onSelect(bank)}>
                        <View style={[tw`mt-0.5 flex-row`, isVertical ? tw`gap-px` : tw`gap-1`]}>
                            {bank.map((padIndex) => (
                                <PadMeter key={padIndex} padIndex={padIndex} style={tw`h-3.5`} />
                            ))}
                        </View>
                    </TileTab>
                );
            })}
        </View>
    );
}
