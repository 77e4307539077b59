import { listSceneHashes } from '@/music/scene';
import { resolveAudioUri } from '@/services/audio-files/audioFiles';
import { collectAudioGarbage } from '@/services/audio-files/garbageCollection';
import { create } from 'zustand';
import { startAudioLifecycle } from './audioLifecycle';
import { startEngineSync } from './engineSync';
import { startLibrary } from './libraryStore';
import { startRecordingList } from './recordingListStore';
import { startScenes } from './sceneStartup';
import { getScene } from './sceneStore';
import { startStepRecording } from './stepRecordingStore';
import { recoverTakes } from './takePlacement';

type StartupState = 'idle' | 'starting' | 'ready' | 'failed';

export const useStartupState = create<StartupState>(() => 'idle');

/** Work that the pads don't wait for. */
async function startBackgroundStores(): Promise<void> {
    await Promise.all([startLibrary(), startRecordingList(), recoverTakes()]);
    await collectAudioGarbage();
}

/** Runs once, or again after a failure. */
export async function startApp(): Promise<void> {
    const state = useStartupState.getState();
    if (state === 'starting' || state === 'ready') return;
    useStartupState.setState('starting');
    // The audio device and the engine start while the scene is read.
    if (state === 'idle') startAudioLifecycle();
    try {
        await startScenes();
    } catch (error) {
        console.error(error);
        return useStartupState.setState('failed');
    }
    startEngineSync();
    startStepRecording();
    // A sample starts to decode once its file is located, which the first render would hold up.
    await Promise.allSettled(listSceneHashes(getScene()).map(resolveAudioUri));
    useStartupState.setState('ready');
    await startBackgroundStores();
}
