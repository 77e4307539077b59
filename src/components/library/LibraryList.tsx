import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

interface LibraryListProps<Item> {
    items: Item[];
    query: string;
    getKey: (item: Item) => string;
    renderRow: (item: Item) => ReactElement;
    header?: ReactElement;
    /** Shown when there are no items and no search. */
    emptyState?: ReactElement;
}

export function LibraryList<Item>({
    items,
    query,
    getKey,
    renderRow,
    header,
    emptyState,
}: LibraryListProps<Item>) {
    const { tw } = useTheme();
    const noMatchesState = (
        <EmptyState icon="search" title="No matches" message="Try another word, or another tab." />
    );
    return (
        <FlatList
            data={items}
            keyExtractor={getKey}
            renderItem={({ item }) => renderRow(item)}
            ListHeaderComponent={header}
            ListEmptyComponent={query.trim() ? noMatchesState : emptyState}
            initialNumToRender={10}
            // Larger batches drop frames, and smaller ones fall behind a hard fling.
            maxToRenderPerBatch={6}
            updateCellsBatchingPeriod={16}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow`}
        />
    );
}
