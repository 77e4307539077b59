import { FONT_ASSETS } from '@/constants/fonts';
import { listSceneHashes } from '@/music/scene';
import { resolveAudioUri } from '@/services/audio-files/audioFiles';
import { collectAudioGarbage } from '@/services/audio-files/garbageCollection';
import { acquireStorageLock, type StorageLockStatus } from '@/services/files/storageLock';
import { startStepRecording } from '@/stores/editing/stepRecordingStore';
import { startLibrary } from '@/stores/library/libraryStore';
import { startAudioLifecycle } from '@/stores/playback/audioLifecycle';
import { startEngineSync } from '@/stores/playback/engineSync';
import { startRecordingList } from '@/stores/recording/recordingListStore';
import { recoverTakes } from '@/stores/recording/takePlacement';
import { startScenes } from '@/stores/scenes/sceneStartup';
import { getScene } from '@/stores/scenes/sceneStore';
import { loadAsync as loadFonts } from 'expo-font';
import { create } from 'zustand';

type StartupState = 'starting' | 'ready' | 'storageFailed' | Exclude<StorageLockStatus, 'acquired'>;

export const useStartupState = create<StartupState>(() => 'starting');

/** Work that the pads don't wait for. */
async function startBackgroundStores(): Promise<void> {
    await Promise.all([startLibrary(), startRecordingList(), recoverTakes()]);
    await collectAudioGarbage();
}

async function startStores(): Promise<StartupState> {
    try {
        await startScenes();
    } catch (error) {
        console.error(error);
        return 'storageFailed';
    }
    startEngineSync();
    startStepRecording();
    // A sample starts to decode once its file is located, which the first render would hold up.
    await Promise.allSettled(listSceneHashes(getScene()).map(resolveAudioUri));
    void startBackgroundStores();
    return 'ready';
}

async function startAudioAndStores(): Promise<StartupState> {
    const lockStatus = await acquireStorageLock();
    if (lockStatus !== 'acquired') return lockStatus;
    // The audio device and the engine start while the scene is read.
    startAudioLifecycle();
    return startStores();
}

export async function startApp(): Promise<void> {
    const [, state] = await Promise.all([
        // Without its fonts the app still works, in the system's typeface.
        Promise.allSettled([loadFonts(FONT_ASSETS)]),
        startAudioAndStores(),
    ]);
    useStartupState.setState(state);
}

export async function retryStartup(): Promise<void> {
    if (useStartupState.getState() !== 'storageFailed') return;
    useStartupState.setState('starting');
    useStartupState.setState(await startStores());
}
