import { applySection } from '@/music/applySection';
import { subscribeToEngineEvent } from '@/services/audio/engine';
import { createSceneSync } from '@/services/audio/sceneSync';
import type { Unsubscribe } from '@engine/EngineHost';
import { useSampleLoadStore } from './sampleLoadStore';
import { amendSceneHistory, getScene, useSceneStore } from './sceneStore';

/** Sends the open scene to a new engine, and then every change to it. */
export function startEngineSync(): Unsubscribe {
    const sync = createSceneSync(useSampleLoadStore.setState);
    sync.openScene(getScene());

    const unsubscribeFromScene = useSceneStore.subscribe((state, previousState) => {
        if (state.openCount !== previousState.openCount) sync.openScene(state.scene);
        else if (state.scene !== previousState.scene) sync.updateScene(state.scene);
    });
    // The engine sets a section's mutes and variations itself. Launching is not an edit.
    const unsubscribeFromEngine = subscribeToEngineEvent('sectionStarted', ({ sectionIndex }) => {
        const section = getScene().sections.at(sectionIndex);
        if (section) amendSceneHistory((scene) => applySection(scene, section));
    });

    return () => {
        unsubscribeFromScene();
        unsubscribeFromEngine();
        sync.releaseSamples();
    };
}
