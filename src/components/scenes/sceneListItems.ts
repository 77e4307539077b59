import type { SceneListing } from '@/services/scenes/sceneRepository';
import type { SceneSummary } from '@/services/scenes/sceneSummary';
import { BUILT_IN_SUMMARIES } from '@/stores/scenes/sceneLibrary';
import { filterByQuery } from '@/utils/search';

export type SceneListItem = { key: string } & (
    | { type: 'header'; title: string }
    | { type: 'scene'; summary: SceneSummary }
    | { type: 'unreadable'; id: string }
);

function addHeader(title: string, items: SceneListItem[]): SceneListItem[] {
    return items.length === 0 ? [] : [{ key: title, type: 'header', title }, ...items];
}

/** The scene browser's rows. A search leaves out the recent scenes, which would repeat. */
export function createSceneListItems(
    { summaries, unreadableIds }: SceneListing,
    recentScenes: SceneSummary[],
    query: string,
): SceneListItem[] {
    const createSection = (title: string, scenes: SceneSummary[]) =>
        addHeader(
            title,
            filterByQuery(scenes, query, ({ name }) => name).map((summary) => ({
                key: `${title}/${summary.id}`,
                type: 'scene',
                summary,
            })),
        );
    const filterBySource = (source: SceneSummary['source']) =>
        summaries.filter((summary) => summary.source === source);

    const matches = [
        ...createSection('Built-in', BUILT_IN_SUMMARIES),
        ...createSection('Downloaded', filterBySource('downloaded')),
        ...createSection('Your scenes', filterBySource('user')),
    ];
    if (query.trim()) return matches;
    return [
        ...createSection('Recent', recentScenes),
        ...matches,
        ...addHeader(
            'Could not be read',
            unreadableIds.map((id) => ({ key: id, type: 'unreadable', id })),
        ),
    ];
}
