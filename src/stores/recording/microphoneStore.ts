import { getServices } from '@/services/services';
import type { DeviceState } from '@engine/EngineHost';
import { create } from 'zustand';

type MicrophoneState = DeviceState['input'];

/** `closed` also covers the wait for permission. */
export const useMicrophoneState = create<MicrophoneState>(() => 'closed');

let userCount = 0;

async function openMicrophone(mayPrompt: boolean): Promise<MicrophoneState> {
    const { audioSession, engineHost } = getServices();
    const permission = await (mayPrompt
        ? audioSession.requestMicrophonePermission()
        : audioSession.getMicrophonePermission());
    if (userCount === 0) return 'closed';
    if (permission === 'denied') {
        useMicrophoneState.setState('denied');
    } else if (permission === 'granted' || mayPrompt) {
        await engineHost.openInput();
        useMicrophoneState.setState(engineHost.getDeviceState().input);
    }
    return useMicrophoneState.getState();
}

/** After a refusal, or once a missing microphone has been plugged in. */
export async function retryMicrophone(): Promise<void> {
    await openMicrophone(true);
}

/** Asks for permission, and keeps the microphone open until every user has released it. */
export function acquireMicrophone() {
    const { audioSession, engineHost } = getServices();
    userCount++;
    const unsubscribeFromDevice = engineHost.subscribeToDeviceState(({ input }) => {
        // A refused microphone is never opened, so the device only knows it as closed.
        const isStillDenied = input === 'closed' && useMicrophoneState.getState() === 'denied';
        if (!isStillDenied) useMicrophoneState.setState(input);
    });
    // The user may have changed the permission in the system's settings.
    const unsubscribeFromSession = audioSession.subscribeToEvents((event) => {
        if (event === 'enteredForeground') void openMicrophone(false);
    });

    return {
        pendingState: openMicrophone(true),
        release(): void {
            unsubscribeFromDevice();
            unsubscribeFromSession();
            if (--userCount > 0) return;
            useMicrophoneState.setState('closed');
            void engineHost.closeInput();
        },
    };
}
