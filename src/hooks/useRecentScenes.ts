import type { SceneSummary } from '@/services/scenes/sceneSummary';
import { useSceneLibrary } from '@/stores/scenes/sceneLibrary';

/** The stored scenes that were opened last, most recent first. */
export function useRecentScenes(maxCount: number): SceneSummary[] {
    const { recentIds, summaries } = useSceneLibrary();
    return recentIds
        .flatMap((id) => summaries.find((summary) => summary.id === id) ?? [])
        .slice(0, maxCount);
}
