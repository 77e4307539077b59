/** Records the master output as a live session. */
import { sendCommands } from '@/services/audio/engine';
import { createRecordingEntry, getRecordingUri } from '@/services/recordings/sessionFiles';
import { getServices } from '@/services/services';
import { getIsFullEdition } from '@/stores/editions/editionStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { registerActiveRecording } from '@/stores/playback/audioLifecycle';
import { getErrorMessage } from '@/utils/errors';
import { createStreamId, type RecordResult, recordStream } from '@engine/jobs/recordingJobs';
import { FILE_LIMITS } from '@engine/protocol/jobs';
import { router } from 'expo-router';
import { create } from 'zustand';
import { changeRecordings, refreshRecordings } from './recordingListStore';

interface SessionState {
    /** `finishing` lasts until the effect tails have been captured and the file is closed. */
    phase: 'idle' | 'recording' | 'finishing';
    recordingId: string | null;
}

const IDLE_SESSION: SessionState = { phase: 'idle', recordingId: null };
const { MAX_SESSION_SECONDS, RECORDING_SAMPLE_RATE } = FILE_LIMITS;

export const useSessionStore = create(() => IDLE_SESSION);

function describeResult(name: string, { frames, hasGap }: RecordResult): string {
    if (frames === 0) return 'Nothing was recorded.';
    const sentences = [
        getIsFullEdition() ? `${name} is saved.` : `${name} lasts until the demo closes.`,
        frames === MAX_SESSION_SECONDS * RECORDING_SAMPLE_RATE &&
            `It reached the limit of ${MAX_SESSION_SECONDS / 3600} hours.`,
        hasGap && 'Storage was too slow, so part of it is missing.',
    ];
    return sentences.filter(Boolean).join(' ');
}

function finishSession(keepsTails: boolean): void {
    useSessionStore.setState({ phase: 'finishing' });
    sendCommands({ type: 'finishSession', keepsTails });
}

async function writeSession(streamId: number): Promise<void> {
    const { id, name } = await changeRecordings(() => createRecordingEntry(!getIsFullEdition()));
    useSessionStore.setState({ recordingId: id });
    const action = { label: 'Open', onPress: () => router.navigate('/recordings') };
    try {
        const job = { type: 'recordSession', streamId } as const;
        const result = await recordStream(getServices().engineHost, job, getRecordingUri(id));
        showNotice(describeResult(name, result), { action, isError: result.hasGap });
    } catch (error) {
        const message = `Recording stopped. ${getErrorMessage(error)} ${name} is kept up to there.`;
        showNotice(message, { action, isError: true });
    }
}

async function recordSession(): Promise<void> {
    if (getServices().engineHost.getDeviceState().output === 'failed') {
        return showNotice('Recording cannot start while the sound is off.', { isError: true });
    }
    const streamId = createStreamId();
    useSessionStore.setState({ phase: 'recording' });
    const unregister = registerActiveRecording({
        kind: 'session',
        finish: () => finishSession(false),
    });
    // The engine's ring holds the audio until the file is open.
    sendCommands({ type: 'startSession', streamId });
    try {
        await writeSession(streamId);
    } catch (error) {
        showNotice(`Recording could not start. ${getErrorMessage(error)}`, { isError: true });
    }
    finishSession(false);
    await refreshRecordings();
    unregister();
    useSessionStore.setState(IDLE_SESSION);
}

/** The transport's record button. A tap while the tails ring out ends the session at once. */
export async function toggleSessionRecording(): Promise<void> {
    const { phase } = useSessionStore.getState();
    if (phase === 'idle') await recordSession();
    else finishSession(phase === 'recording');
}
