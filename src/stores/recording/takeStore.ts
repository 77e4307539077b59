/** Records one microphone take at a time, onto the selected pad. */
import { findEmptyPadIndex } from '@/music/padEdits';
import type { Sound } from '@/music/sample';
import { sendCommands, subscribeToEngineEvent } from '@/services/audio/engine';
import type { LoopTakeLength } from '@/services/recordings/takeFiles';
import { getServices } from '@/services/services';
import { assignSoundToPad } from '@/stores/editing/padAssignment';
import { getSelectedPadIndex, selectPad } from '@/stores/editing/selectionStore';
import { setIsRecordingLoop } from '@/stores/editing/stepRecordingStore';
import { getIsFullEdition } from '@/stores/editions/editionStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { registerActiveRecording } from '@/stores/playback/audioLifecycle';
import { stopAudition } from '@/stores/playback/audition';
import { setTempoLocked } from '@/stores/playback/transportStore';
import { createOpenSceneCheck, getScene } from '@/stores/scenes/sceneStore';
import { getSetting } from '@/stores/settingsStore';
import { getErrorMessage } from '@/utils/errors';
import { create } from 'zustand';
import { captureLinearTake, captureLoopTake } from './takeCapture';
import { addTakeToLibrary, handLoopToPad } from './takePlacement';

interface TakeState {
    phase: 'idle' | 'recording' | 'saving';
    lastTake: { sound: Sound; padIndex: number } | null;
}

export const useTakeStore = create<TakeState>(() => ({ phase: 'idle', lastTake: null }));

export function clearLastTake(): void {
    useTakeStore.setState({ lastTake: null });
}

/** Ends the take and keeps it. */
export function finishTake(): void {
    if (useTakeStore.getState().phase !== 'recording') return;
    useTakeStore.setState({ phase: 'saving' });
    sendCommands({ type: 'finishTake' });
}

/** Ties the take to the rest of the app until the returned function is called. */
function guardTake(isLoop: boolean): () => void {
    const unregister = registerActiveRecording({ kind: 'microphone', finish: finishTake });
    const unsubscribe = getServices().engineHost.subscribeToDeviceState(({ input, output }) => {
        if (input === 'unavailable' || input === 'denied' || output === 'failed') finishTake();
    });
    setTempoLocked(isLoop);
    setIsRecordingLoop(isLoop);
    return () => {
        setTempoLocked(false);
        setIsRecordingLoop(false);
        unsubscribe();
        unregister();
    };
}

async function keepTake(loop: LoopTakeLength | null, padIndex: number) {
    const isSceneStillOpen = createOpenSceneCheck();
    let hasClockStopped = false;
    const unsubscribe = subscribeToEngineEvent('clockStopped', () => (hasClockStopped = true));
    try {
        const wasStartedInDemo = !getIsFullEdition();
        const path = await (loop
            ? captureLoopTake({ ...loop, padIndex, isTemporary: wasStartedInDemo })
            : captureLinearTake({ isTemporary: wasStartedInDemo }));
        // A take also ends by itself, at its length limit or when storage fails.
        finishTake();
        const namePrefix = loop ? 'Loop' : 'Take';
        const sound = await addTakeToLibrary({ path, namePrefix, loop, wasStartedInDemo });
        if (!sound) return;
        if (!isSceneStillOpen()) return showNotice(`${sound.name} is in the library.`);
        const isAssigned = await (loop
            ? handLoopToPad(padIndex, sound, () => !hasClockStopped)
            : assignSoundToPad(padIndex, sound));
        if (!isAssigned) return;
        useTakeStore.setState({ lastTake: { sound, padIndex } });
    } finally {
        unsubscribe();
    }
}

/** Records in the chosen mode. Resolves once the take has ended and is on its pad. */
export async function recordTake(): Promise<void> {
    if (useTakeStore.getState().phase !== 'idle') return;
    useTakeStore.setState({ phase: 'recording', lastTake: null });
    const padIndex = getSelectedPadIndex();
    const bars = getSetting('recordBars');
    const loop = getSetting('recordMode') === 'loopSync' ? { bars, bpm: getScene().bpm } : null;

    // The microphone would pick up the last take.
    stopAudition();
    const releaseGuards = guardTake(loop !== null);
    try {
        await keepTake(loop, padIndex);
    } catch (error) {
        showNotice(`The take could not be saved. ${getErrorMessage(error)}`, { isError: true });
    }
    sendCommands({ type: 'finishTake' }, { type: 'releaseLoop' });
    releaseGuards();
    useTakeStore.setState({ phase: 'idle' });
}

/** Aims the next take at an empty pad, if there is one, so that it replaces nothing. */
export function selectEmptyPad(): void {
    selectPad(findEmptyPadIndex(getScene()) ?? getSelectedPadIndex());
}
