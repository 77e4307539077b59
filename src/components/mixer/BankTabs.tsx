import { TileTab } from '@/components/ui/TileTab';
import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import { LevelMeter } from './LevelMeter';
import { BANK_COLUMN_WIDTH, PANEL_GAP } from './mixerLayout';

/** Less than half a point of a bank's small meters. */
const METER_STEP_DB = 1.5;

function PadMeter({ padIndex }: { padIndex: number }) {
    const { tw } = useTheme();
    const { palette } = usePadIdentity(padIndex);
    const level = useStatusSharedValue('padLevel', padIndex);
    return (
        <LevelMeter
            level={level}
            color={palette.lit}
            stepDb={METER_STEP_DB}
            style={[tw`h-3.5`, { backgroundColor: palette.tint }]}
        />
    );
}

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
                                <PadMeter key={padIndex} padIndex={padIndex} />
                            ))}
                        </View>
                    </TileTab>
                );
            })}
        </View>
    );
}
