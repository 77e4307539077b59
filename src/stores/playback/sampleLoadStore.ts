import type { SampleLoads } from '@/services/audio/sceneSync';
import { create } from 'zustand';

/** The open scene's audio files that are not playable: still loading, or failed. */
export const useSampleLoadStore = create<SampleLoads>(() => ({
    loadingHashes: [],
    errorsByHash: {},
}));

/** Resolves once each audio file of the open scene has loaded or failed. */
export function waitForSceneSamples(): Promise<void> {
    return new Promise((resolve) => {
        const unsubscribe = useSampleLoadStore.subscribe(resolveIfSettled);
        function resolveIfSettled({ loadingHashes }: SampleLoads) {
            if (loadingHashes.length > 0) return;
            unsubscribe();
            resolve();
        }
        resolveIfSettled(useSampleLoadStore.getState());
    });
}
