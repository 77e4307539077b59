/** Plays one session recording, streamed from its file. */
import { readStatusValue, sendCommands } from '@/services/audio/engine';
import { getRecordingUri } from '@/services/recordings/sessionFiles';
import { getServices } from '@/services/services';
import { showErrorNotice } from '@/stores/overlays/noticeStore';
import { createTaskQueue } from '@/utils/taskQueue';
import { createStreamId, streamRecording } from '@engine/jobs/recordingJobs';
import { create } from 'zustand';

interface PlayerState {
    recordingId: string | null;
    /** Null while paused. */
    streamId: number | null;
    /** Where the stream began, or where playing will resume. */
    startSeconds: number;
}

export const useRecordingPlayerStore = create<PlayerState>(() => ({
    recordingId: null,
    streamId: null,
    startSeconds: 0,
}));

// The playback ring has one writer, so a job starts only when the one before it has ended.
const enqueueJob = createTaskQueue();
let jobController = new AbortController();

/** Resolves once the file is closed. */
export function pauseRecording(): Promise<void> {
    if (useRecordingPlayerStore.getState().streamId !== null) {
        useRecordingPlayerStore.setState({
            streamId: null,
            startSeconds: readStatusValue('playbackSeconds'),
        });
        sendCommands({ type: 'stopPlayback' });
    }
    jobController.abort();
    return enqueueJob(async () => {});
}

/** Pauses, and sets where playing will resume. */
export function cueRecording(recordingId: string | null, startSeconds = 0): void {
    void pauseRecording();
    useRecordingPlayerStore.setState({ recordingId, startSeconds });
}

export function resumeRecording(): void {
    const {
        recordingId,
        startSeconds,
        streamId: currentStreamId,
    } = useRecordingPlayerStore.getState();
    if (recordingId === null || currentStreamId !== null) return;
    const stream = { streamId: createStreamId(), startSeconds };
    jobController = new AbortController();
    const { signal } = jobController;
    useRecordingPlayerStore.setState(stream);
    sendCommands({ type: 'stop' }, { type: 'startPlayback', ...stream });

    const uri = getRecordingUri(recordingId);
    enqueueJob(() => streamRecording(getServices().engineHost, uri, stream, { signal })).catch(
        (error) => {
            if (signal.aborted) return;
            cueRecording(recordingId);
            showErrorNotice(error);
        },
    );
}
