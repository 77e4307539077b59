import { createAudioPolicy } from '@/services/audio-session/audioPolicy';
import type { BackgroundRecording } from '@/services/audio-session/AudioSession';
import { getServices } from '@/services/services';

interface ActiveRecording {
    kind: Exclude<BackgroundRecording, 'none'>;
    /** Ends the recording and keeps it. */
    finish(): Promise<void> | void;
}

/** Well under the shortest screen timeout, 15 s. */
const KEEP_AWAKE_INTERVAL_MS = 2000;

const activeRecordings = new Set<ActiveRecording>();
let policy: ReturnType<typeof createAudioPolicy> | undefined;

function getActiveRecording(): BackgroundRecording {
    if (activeRecordings.size === 0) return 'none';
    return [...activeRecordings].some(({ kind }) => kind === 'microphone')
        ? 'microphone'
        : 'session';
}

async function finishActiveRecordings(): Promise<void> {
    await Promise.all([...activeRecordings].map((recording) => recording.finish()));
}

/** Starts the output, and from then on follows the app's visibility and interruptions. */
export function startAudioLifecycle(): void {
    const { engineHost, audioSession } = getServices();
    policy = createAudioPolicy({
        engineHost,
        audioSession,
        getActiveRecording,
        finishActiveRecordings,
        reportError: (error) => console.warn('An audio session call failed', error),
    });
    audioSession.subscribeToEvents(policy.handleSessionEvent);
    setInterval(policy.updateKeepAwake, KEEP_AWAKE_INTERVAL_MS);
}

/**
 * Keeps audio running in the background until the returned function is called. Call it when the
 * recording is armed, while the app is still visible.
 */
export function registerActiveRecording(recording: ActiveRecording): () => void {
    activeRecordings.add(recording);
    policy?.handleRecordingChange();
    return () => {
        if (activeRecordings.delete(recording)) policy?.handleRecordingChange();
    };
}

/** For every touch on the app. Does nothing unless audio is interrupted. */
export function resumeInterruptedAudio(): void {
    policy?.handleTouch();
}
