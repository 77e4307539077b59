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

/** Other names that musicians search by, for sounds whose own text matches the pattern. */
const SYNONYMS: [RegExp, string][] = [
    [/\bhats?\b/i, 'hi-hats hihats'],
    [/\b(voice|choir)\b/i, 'vocals vox'],
    [/\b(kick|snare|clap|hat|cymbal|tom)s?\b/i, 'drums'],
    [/\bfx\b/i, 'effects'],
];

function getSearchText({ name, category = '' }: ListedSound): string {
    const text = `${name} ${category}`;
    const synonyms = SYNONYMS.filter(([pattern]) => pattern.test(text)).map(([, words]) => words);
    return [text, ...synonyms].join(' ');
}

export function SoundList({ sounds, query, ...listProps }: SoundListProps) {
    return (
        <LibraryList
            items={filterByQuery(sounds, query, getSearchText)}
            query={query}
            getKey={(sound) => sound.hash}
            renderRow={(sound) => <StoredSoundRow sound={sound} />}
            {...listProps}
        />
    );
}
