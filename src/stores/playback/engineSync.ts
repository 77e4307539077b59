import { createSectionStateCommands } from '@/music/sceneCommands';
import { applySection } from '@/music/song/song';
import { readStatusValue, sendCommands, subscribeToEngineEvent } from '@/services/audio/engine';
import { createSceneSync } from '@/services/audio/sceneSync';
import { amendSceneHistory, getScene, useSceneStore } from '@/stores/scenes/sceneStore';
import type { Unsubscribe } from '@engine/EngineHost';
import { useSampleLoadStore } from './sampleLoadStore';

/** The engine sets a section's mutes and variations itself. Launching is not an edit. */
function handleSectionStart(sectionIndex: number): void {
    const section = getScene().sections.at(sectionIndex);
    // The section was deleted while it was queued.
    if (!section) return sendCommands(...createSectionStateCommands(getScene()));
    amendSceneHistory((version) => {
        // A version from before a swap has its pads, and so this section, in another order.
        const ownSection = version.sections.at(sectionIndex);
        return applySection(version, ownSection?.name === section.name ? ownSection : section);
    });
}

/** Sends the open scene to a new engine, and then every change to it. */
export function startEngineSync(): Unsubscribe {
    const sync = createSceneSync(useSampleLoadStore.setState);
    sync.openScene(getScene());
    let isPreviousScenePlaying = false;

    const unsubscribeFromScene = useSceneStore.subscribe(({ scene, openCount }, previous) => {
        if (openCount !== previous.openCount) {
            isPreviousScenePlaying = readStatusValue('isPlaying') !== 0;
            sync.openScene(scene);
            // A section of the previous scene may have started without its event having arrived.
            sendCommands(...createSectionStateCommands(scene));
        } else if (scene !== previous.scene) {
            sync.updateScene(scene);
        }
    });
    const unsubscribeFromSections = subscribeToEngineEvent('sectionStarted', ({ sectionIndex }) => {
        if (!isPreviousScenePlaying) handleSectionStart(sectionIndex);
    });
    const unsubscribeFromClock = subscribeToEngineEvent('clockStopped', () => {
        isPreviousScenePlaying = false;
    });

    return () => {
        unsubscribeFromScene();
        unsubscribeFromSections();
        unsubscribeFromClock();
        sync.releaseSamples();
    };
}
