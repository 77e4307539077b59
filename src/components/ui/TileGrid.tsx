import { useTheme } from '@/hooks/useTheme';
import { splitIntoGroups } from '@/utils/groups';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface TileGridProps extends ViewProps {
    columnCount: number;
    /** Keyed tiles that fill their cell with `flex-1`. */
    children: ReactElement[];
}

/** Equal rows that share any spare height. */
export function TileGrid({ columnCount, children, ...viewProps }: TileGridProps) {
    const { tw } = useTheme();
    return (
        <View {...viewProps}>
            {splitIntoGroups(children, columnCount).map((tiles, rowIndex) => (
                <View key={rowIndex} style={tw`grow flex-row`}>
                    {tiles}
                </View>
            ))}
        </View>
    );
}
