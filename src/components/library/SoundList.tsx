import { filterByQuery } from '@/utils/search';
import type { ReactElement } from 'react';
import { LibraryList } from './LibraryList';
import { type ListedSound, StoredSoundRow } from './StoredSoundRow';

interface SoundListProps {
    sounds: ListedSound[];
    query: string;
    header?: ReactElement;
    emptyState?: ReactElement;
}

export function SoundList({ sounds, query, ...listProps }: SoundListProps) {
    return (
        <LibraryList
            items={filterByQuery(sounds, query, ({ name, category = '' }) => `${name} ${category}`)}
            query={query}
            getKey={(sound) => sound.hash}
            renderRow={(sound) => <StoredSoundRow sound={sound} />}
            {...listProps}
        />
    );
}
