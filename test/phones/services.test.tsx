import { createAudioSession } from '@/services/audio-session/createAudioSession';
import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { createStoreEntitlements } from '@modules/store-billing/src/createStoreEntitlements';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import { installNativeModules } from './nativeModules';

let modules: ReturnType<typeof installNativeModules>;

beforeEach(() => {
    jest.clearAllMocks();
    modules = installNativeModules();
});

function changeAppState(appState: AppStateStatus) {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener(appState);
}

describe('the audio session', () => {
    it('does not request a permission that is already granted', async () => {
        expect(await createAudioSession().requestMicrophonePermission()).toBe('granted');
        expect(modules.AudioSession.requestMicrophonePermission).not.toHaveBeenCalled();
    });

    it("returns the user's answer to a request", async () => {
        modules.AudioSession.getMicrophonePermission.mockResolvedValue({ status: 'undetermined' });
        modules.AudioSession.requestMicrophonePermission.mockResolvedValue({ status: 'denied' });
        expect(await createAudioSession().requestMicrophonePermission()).toBe('denied');
    });

    it('forwards native events', () => {
        const listener = jest.fn();
        createAudioSession().subscribeToEvents(listener);
        modules.AudioSession.emit('onSessionEvent', { type: 'interruptionBegan' });
        expect(listener.mock.calls).toEqual([['interruptionBegan']]);
    });

    it('does not count a system prompt as leaving the screen', () => {
        const listener = jest.fn();
        createAudioSession().subscribeToEvents(listener);
        changeAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
        expect(listener).not.toHaveBeenCalled();
    });

    it('reports leaving the screen and returning', () => {
        const listener = jest.fn();
        createAudioSession().subscribeToEvents(listener);
        changeAppState('background');
        if (Platform.OS === 'android') {
            modules.AudioSession.emit('onSessionEvent', { type: 'enteredBackground' });
        }
        changeAppState('active');
        expect(listener.mock.calls).toEqual([['enteredBackground'], ['enteredForeground']]);
    });

    it('starts a service on Android only, with the microphone type only for a take', async () => {
        await createAudioSession().setBackgroundRecording('session');
        await createAudioSession().setBackgroundRecording('microphone');
        expect(modules.AudioSession.startRecordingService?.mock.calls).toEqual(
            Platform.select({ android: [[false], [true]] }),
        );
    });
});

describe('store entitlements', () => {
    it('syncs with the App Store, which prompts for sign-in, only to restore', async () => {
        modules.StoreBilling.isOwned.mockResolvedValue(true);
        await createStoreEntitlements().isFull();
        expect(await createStoreEntitlements().restore()).toBe(true);
        expect(modules.StoreBilling.syncPurchases?.mock.calls.length).toBe(
            Platform.select({ ios: 1 }),
        );
    });

    it('reports a change after a store update and on returning to the app', () => {
        const listener = jest.fn();
        createStoreEntitlements().subscribeToChanges(listener);
        modules.StoreBilling.emit('onPurchasesChanged');
        changeAppState('background');
        changeAppState('active');
        expect(listener).toHaveBeenCalledTimes(2);
    });
});
