import { useTheme } from '@/hooks/useTheme';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TileTabProps {
    label: string;
    spokenLabel: string;
    isSelected: boolean;
    onPress: () => void;
    /** A small preview of the tab's content. */
    children: ReactNode;
}

export function TileTab({ label, spokenLabel, isSelected, onPress, children }: TileTabProps) {
    const { tw } = useTheme();
    return (
        <Touchable
            role="tab"
            aria-label={spokenLabel}
            aria-selected={isSelected}
            onPress={onPress}
            style={[
                tw`min-h-11 flex-1 items-center justify-center rounded-xl border`,
                isSelected ? tw`border-primary bg-raised` : tw`border-surface bg-surface`,
            ]}>
            <AppText
                variant="caption"
                tone={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}
                isCompact>
                {label}
            </AppText>
            {children}
        </Touchable>
    );
}
