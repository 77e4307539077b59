import { requireAudioSessionModule } from '@modules/audio-session/src/AudioSessionModule';
import { AppState, Linking, Platform } from 'react-native';
import type { AudioSession } from './AudioSession';

export function createAudioSession(): AudioSession {
    const nativeModule = requireAudioSessionModule();
    const getMicrophonePermission = async () =>
        (await nativeModule.getMicrophonePermission()).status;

    return {
        getMicrophonePermission,
        async requestMicrophonePermission() {
            // Android pauses the activity for any request, which would stop playback.
            if ((await getMicrophonePermission()) === 'granted') return 'granted';
            return (await nativeModule.requestMicrophonePermission()).status;
        },
        openSettings: () => Linking.openSettings(),
        acquireFocus: () => nativeModule.acquireFocus(),
        releaseFocus: () => nativeModule.releaseFocus(),
        setKeepAwake: (isEnabled) => nativeModule.setKeepAwake(isEnabled),
        async setBackgroundRecording(recording) {
            if (recording === 'none') await nativeModule.stopRecordingService?.();
            else await nativeModule.startRecordingService?.(recording === 'microphone');
        },
        subscribeToEvents(listener) {
            const subscriptions = [
                nativeModule.addListener('onSessionEvent', (event) => listener(event.type)),
                // iOS's `inactive` (Control Centre, a system prompt) leaves the app visible.
                AppState.addEventListener('change', (appState) => {
                    if (appState === 'active') listener('enteredForeground');
                    // Android reports `background` under a prompt too, so its module sends this.
                    if (appState === 'background' && Platform.OS === 'ios') {
                        listener('enteredBackground');
                    }
                }),
            ];
            return () => subscriptions.forEach((subscription) => subscription.remove());
        },
    };
}
