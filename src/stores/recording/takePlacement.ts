/** Puts finished microphone takes in the library and on pads. */
import { assignPlainLoop } from '@/music/padEdits';
import type { Sound } from '@/music/sample';
import { adoptAudioFile } from '@/services/audio-files/audioFiles';
import { readStatusValue, sendCommands } from '@/services/audio/engine';
import { acquireSample } from '@/services/audio/sampleSlots';
import {
    listUnstoredTakePaths,
    type LoopTakeLength,
    readTakeSound,
} from '@/services/recordings/takeFiles';
import { editWithinLimit } from '@/stores/editing/padAssignment';
import { getIsFullEdition } from '@/stores/editions/editionStore';
import { addLibrarySounds, createSoundName } from '@/stores/library/libraryStore';

interface FinishedTake {
    path: string;
    namePrefix: string;
    loop: LoopTakeLength | null;
    wasStartedInDemo: boolean;
}

/** Resolves to null if the take holds no audio. */
export async function addTakeToLibrary(take: FinishedTake): Promise<Sound | null> {
    const name = await createSoundName(take.namePrefix);
    const sound = await readTakeSound(take.path, name, take.loop);
    if (!sound) return null;
    const isTemporary = take.wasStartedInDemo && !getIsFullEdition();
    // The file moves last, so that after a failure here the next start still finds it.
    await addLibrarySounds([sound], { isTemporary });
    await adoptAudioFile(take.path, sound.hash);
    return sound;
}

/**
 * Call at start-up, before a take can begin. Keeps the takes that a kill cut short; one that fails
 * now is tried again at the next start.
 */
export async function recoverTakes(): Promise<void> {
    try {
        for (const path of await listUnstoredTakePaths()) {
            await addTakeToLibrary({
                path,
                namePrefix: 'Recovered take',
                loop: null,
                wasStartedInDemo: false,
            });
        }
    } catch (error) {
        console.warn('A take could not be recovered', error);
    }
}

/** The sample is loaded first, so that the pad can take over from the looper without a gap. */
export async function handLoopToPad(
    padIndex: number,
    sound: Sound,
    isLooperPlaying: () => boolean,
): Promise<boolean> {
    const lease = acquireSample(sound.hash);
    await lease.loadError;
    const isAssigned = await editWithinLimit((scene) => assignPlainLoop(scene, padIndex, sound));
    lease.release();
    if (!isAssigned) return false;

    if (isLooperPlaying()) {
        const originBeats = readStatusValue('loopOriginBeats');
        sendCommands({ type: 'joinLoopPad', padIndex, originBeats }, { type: 'releaseLoop' });
    } else if (readStatusValue('isPlaying') === 0) {
        sendCommands({ type: 'joinLoopPad', padIndex, originBeats: 0 });
    }
    return true;
}
