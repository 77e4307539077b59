/** Records one microphone take at a time, onto the selected pad. */
import { findEmptyPadIndex } from '@/music/padEdits';
import type { Sound } from '@/music/sample';
import { sendCommands, subscribeToEngineEvent } from '@/services/audio/engine';
import { createTakePath, type LoopTakeLength } from '@/services/recordings/takeFiles';
import { getServices } from '@/services/services';
import { assignSoundToPad } from '@/stores/editing/padAssignment';
import { getSelectedPadIndex, selectPad } from '@/stores/editing/selectionStore';
import { setIsRecordingLoop } from '@/stores/editing/stepRecordingStore';
import { getIsFullEdition } from '@/stores/editions/editionStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { registerActiveRecording } from '@/stores/playback/audioLifecycle';
import { setTempoLocked } from '@/stores/playback/transportStore';
import { createOpenSceneCheck, getScene } from '@/stores/scenes/sceneStore';
import { getSetting } from '@/stores/settingsStore';
import { getErrorMessage } from '@/utils/errors';
import { createStreamId, type RecordJobArguments, recordStream } from '@engine/jobs/recordingJobs';
import { FILE_LIMITS } from '@engine/protocol/jobs';
import { MAX_SAMPLE_SECONDS } from '@engine/protocol/limits';
import { create } from 'zustand';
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

/** Never rejects, because a file whose writing failed still holds the audio up to there. */
async function writeTake(
    streamId: number,
    loop: LoopTakeLength | null,
    path: string,
): Promise<void> {
    const { engineHost, fileStore } = getServices();
    const job: RecordJobArguments = loop
        ? { type: 'recordLoop', streamId, ...loop }
        : { type: 'recordTake', streamId };
    try {
        const { frames, hasGap } = await recordStream(engineHost, job, fileStore.resolveUri(path));
        if (frames === MAX_SAMPLE_SECONDS * FILE_LIMITS.RECORDING_SAMPLE_RATE) {
            showNotice(`The take reached the limit of ${MAX_SAMPLE_SECONDS / 60} minutes.`);
        }
        if (hasGap)
            showNotice('Storage was too slow, so part of the take is missing.', { isError: true });
    } catch (error) {
        showNotice(`Recording stopped. ${getErrorMessage(error)}`, { isError: true });
    }
    finishTake();
}

async function keepTake(streamId: number, loop: LoopTakeLength | null, padIndex: number) {
    const isSceneStillOpen = createOpenSceneCheck();
    let hasClockStopped = false;
    const unsubscribe = subscribeToEngineEvent('clockStopped', () => (hasClockStopped = true));
    try {
        const wasStartedInDemo = !getIsFullEdition();
        const path = await createTakePath(wasStartedInDemo);
        await writeTake(streamId, loop, path);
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
    const streamId = createStreamId();
    const padIndex = getSelectedPadIndex();
    const mode = getSetting('recordMode');
    const bars = getSetting('recordBars');
    const loop = mode === 'loopSync' ? { bars, bpm: getScene().bpm } : null;

    const releaseGuards = guardTake(loop !== null);
    sendCommands(
        { type: 'setLatencyOffset', offsetMs: getSetting('latencyOffsetMs') },
        { type: 'startTake', streamId, mode, bars, padIndex },
        ...(loop ? [{ type: 'play', hasCountIn: true } as const] : []),
    );
    try {
        await keepTake(streamId, loop, padIndex);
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
