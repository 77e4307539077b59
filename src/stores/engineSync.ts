import { createSectionStateCommands } from '@/music/sceneCommands';
import { applySection } from '@/music/song';
import { sendCommands, subscribeToEngineEvent } from '@/services/audio/engine';
import { createSceneSync } from '@/services/audio/sceneSync';
import type { Unsubscribe } from '@engine/EngineHost';
import { useSampleLoadStore } from './sampleLoadStore';
import { amendSceneHistory, getScene, useSceneStore } from './sceneStore';

/** The engine sets a section's mutes and variations itself. Launching is not an edit. */
function handleSectionStart({ sectionIndex }: { sectionIndex: number }): void {
    const section = getScene().sections.at(sectionIndex);
    if (section) amendSceneHistory((scene) => applySection(scene, section));
    // The section was deleted while it was queued.
    else sendCommands(...createSectionStateCommands(getScene()));
}

/** Sends the open scene to a new engine, and then every change to it. */
export function startEngineSync(): Unsubscribe {
    const sync = createSceneSync(useSampleLoadStore.setState);
    sync.openScene(getScene());

    const unsubscribeFromScene = useSceneStore.subscribe(({ scene, openCount }, previous) => {
        if (openCount !== previous.openCount) {
            sync.openScene(scene);
            // A section of the previous scene may have started without its event having arrived.
            sendCommands(...createSectionStateCommands(scene));
        } else if (scene !== previous.scene) {
            sync.updateScene(scene);
        }
    });
    const unsubscribeFromEngine = subscribeToEngineEvent('sectionStarted', handleSectionStart);

    return () => {
        unsubscribeFromScene();
        unsubscribeFromEngine();
        sync.releaseSamples();
    };
}
