import { listSceneHashes, type Scene } from '@/music/scene';
import { createActivePadsCommand, createSceneCommands } from '@/music/sceneCommands';
import type { Command } from '@engine/protocol/commands';
import { NONE } from '@engine/protocol/fields';
import { sendCommands } from './engine';
import { acquireSample, type SampleLease } from './sampleSlots';

export interface SampleLoads {
    loadingHashes: string[];
    /** The user's message for each audio file that could not be loaded. */
    errorsByHash: Record<string, string | undefined>;
}

interface SceneSample {
    lease: SampleLease;
    isLoading: boolean;
    error: Error | null;
}

/** Keeps the engine's copy of one scene, and its samples, equal to the document. */
export function createSceneSync(onLoadsChange: (loads: SampleLoads) => void) {
    const samples = new Map<string, SceneSample>();
    let engineScene: Scene | null = null;

    function reportLoads() {
        const loads: SampleLoads = { loadingHashes: [], errorsByHash: {} };
        for (const [hash, { isLoading, error }] of samples) {
            if (isLoading) loads.loadingHashes.push(hash);
            if (error) loads.errorsByHash[hash] = error.message;
        }
        onLoadsChange(loads);
    }

    async function loadSceneSample(hash: string) {
        const sample: SceneSample = { lease: acquireSample(hash), isLoading: true, error: null };
        // Releasing after acquiring keeps the slot, which pads may already name.
        samples.get(hash)?.lease.release();
        samples.set(hash, sample);
        sample.error = await sample.lease.loadError;
        sample.isLoading = false;
        if (samples.get(hash) === sample) reportLoads();
    }

    function releaseSceneSample(hash: string) {
        samples.get(hash)?.lease.release();
        samples.delete(hash);
    }

    function sendScene(scene: Scene, leadingCommands: Command[]) {
        const hashes = listSceneHashes(scene);
        const addedHashes = hashes.filter((hash) => !samples.has(hash));
        const removedHashes = [...samples.keys()].filter((hash) => !hashes.includes(hash));
        for (const hash of addedHashes) void loadSceneSample(hash);

        const getSlot = (hash: string) => samples.get(hash)?.lease.slot ?? NONE;
        const commands = [...leadingCommands, ...createSceneCommands(engineScene, scene, getSlot)];
        engineScene = scene;
        if (commands.length > 0) sendCommands(...commands);

        removedHashes.forEach(releaseSceneSample);
        if (addedHashes.length > 0 || removedHashes.length > 0) reportLoads();
    }

    return {
        /** Stops playback, and sets the pads that Play starts. Files that failed are tried again. */
        openScene(scene: Scene): void {
            sendScene(scene, [{ type: 'stop' }, { type: 'cutEffectTails' }]);
            sendCommands(createActivePadsCommand(scene));
            for (const [hash, { error }] of [...samples]) if (error) void loadSceneSample(hash);
            reportLoads();
        },
        /** Sends what has changed, and leaves playback running. */
        updateScene: (scene: Scene): void => sendScene(scene, []),
        releaseSamples(): void {
            [...samples.keys()].forEach(releaseSceneSample);
            reportLoads();
        },
    };
}
