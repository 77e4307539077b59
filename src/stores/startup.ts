import { listSceneHashes } from '@/music/scene';
import { resolveAudioUri } from '@/services/audio-files/audioFiles';
import { collectAudioGarbage } from '@/services/audio-files/garbageCollection';
import { startStepRecording } from '@/stores/editing/stepRecordingStore';
import { startLibrary } from '@/stores/library/libraryStore';
import { startAudioLifecycle } from '@/stores/playback/audioLifecycle';
import { startEngineSync } from '@/stores/playback/engineSync';
import { startRecordingList } from '@/stores/recording/recordingListStore';
import { recoverTakes } from '@/stores/recording/takePlacement';
import { startScenes } from '@/stores/scenes/sceneStartup';
import { getScene } from '@/stores/scenes/sceneStore';
import { create } from 'zustand';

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
