import type { Unsubscribe } from '@engine/EngineHost';

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

/** The recording that may go on in the background. `microphone` covers a session too. */
export type BackgroundRecording = 'none' | 'session' | 'microphone';

export type AudioSessionEvent =
    | 'enteredBackground'
    | 'enteredForeground'
    /** A call, an alarm or another app took the output. Its end may never be reported. */
    | 'interruptionBegan'
    | 'interruptionEnded'
    | 'headphonesDisconnected'
    /** The route changed, and the open stream may not have been told (Android 9). */
    | 'outputInvalidated';

/** The operating system's side of audio. It reports and obeys; `audioPolicy` decides. */
export interface AudioSession {
    getMicrophonePermission(): Promise<MicrophonePermission>;
    /** Prompts unless the user has already decided. */
    requestMicrophonePermission(): Promise<MicrophonePermission>;
    /** Opens the app's page in the system settings. Null in a browser, which has no such call. */
    openSettings: (() => Promise<void>) | null;

    /** Resolves to false if the system refuses, as it does during a call. */
    acquireFocus(): Promise<boolean>;
    releaseFocus(): Promise<void>;
    setKeepAwake(isEnabled: boolean): Promise<void>;
    /** Android accepts a value other than `none` only while the app is visible. */
    setBackgroundRecording(recording: BackgroundRecording): Promise<void>;
    subscribeToEvents(listener: (event: AudioSessionEvent) => void): Unsubscribe;
}
