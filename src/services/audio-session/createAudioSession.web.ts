import type { AudioSession, MicrophonePermission } from './AudioSession';

async function getMicrophonePermission(): Promise<MicrophonePermission> {
    try {
        const { state } = await navigator.permissions.query({ name: 'microphone' });
        return state === 'prompt' ? 'undetermined' : state;
    } catch {
        // Not every browser can query this permission.
        return 'undetermined';
    }
}

/** A browser prompts only when a stream is opened. */
async function requestMicrophonePermission(): Promise<MicrophonePermission> {
    if ((await getMicrophonePermission()) === 'granted') return 'granted';
    try {
        const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
        stream.getTracks().forEach((track) => track.stop());
        return 'granted';
    } catch (error) {
        // Any other error means that there was no microphone to ask about.
        const isRefusal = error instanceof DOMException && error.name === 'NotAllowedError';
        return isRefusal ? 'denied' : 'undetermined';
    }
}

/** A page has no audio focus, and may keep sounding while hidden without declaring it. */
export function createAudioSession(): AudioSession {
    let wakeLock: WakeLockSentinel | undefined;

    return {
        getMicrophonePermission,
        requestMicrophonePermission,
        openSettings: null,
        acquireFocus: async () => true,
        releaseFocus: async () => {},
        async setKeepAwake(isEnabled) {
            await wakeLock?.release();
            // The API is absent over plain HTTP, and refuses a hidden page or a low battery.
            wakeLock = isEnabled
                ? await navigator.wakeLock?.request().catch(() => undefined)
                : undefined;
        },
        setBackgroundRecording: async () => {},
        subscribeToEvents(listener) {
            const reportVisibility = () =>
                listener(document.hidden ? 'enteredBackground' : 'enteredForeground');
            document.addEventListener('visibilitychange', reportVisibility);
            return () => document.removeEventListener('visibilitychange', reportVisibility);
        },
    };
}
