import { subscribeToCommands } from '@/services/audio/engine';
import { getServices } from '@/services/services';
import { useCallback, useLayoutEffect } from 'react';
import { makeMutable, useAnimatedReaction, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { StatusValues } from './useEngineStatus';

/** Polling once a frame stops after this many polls without a change. */
const MAX_UNCHANGED_POLL_COUNT = 120;
/** Finds the changes that no command announces, such as sound at the microphone. */
const IDLE_POLL_INTERVAL_MS = 250;

const unchangedPollCount = makeMutable(0);

/** A worklet. Call it with each command that is sent without `sendCommands`. */
export function resumeStatusPolling(): void {
    'worklet';
    unchangedPollCount.set(0);
}

/** Copies the engine's status into `statusValues` on the UI thread, once a frame while it changes. */
export function useStatusPolling(statusValues: StatusValues, isEnabled = true): void {
    const { readStatus } = getServices().engineHost;
    const pollStatus = useCallback(() => {
        'worklet';
        const status = readStatus();
        let hasChanged = false;
        for (let offset = 0; offset < status.length; offset++) {
            if (statusValues[offset].get() === status[offset]) continue;
            statusValues[offset].set(status[offset]);
            hasChanged = true;
        }
        unchangedPollCount.set(hasChanged ? 0 : unchangedPollCount.get() + 1);
    }, [readStatus, statusValues]);

    const { setActive } = useFrameCallback(pollStatus, false);
    useAnimatedReaction(
        () => isEnabled && unchangedPollCount.get() < MAX_UNCHANGED_POLL_COUNT,
        (isActive, wasActive) => {
            if (isActive !== wasActive) scheduleOnRN(setActive, isActive);
        },
        [isEnabled],
    );

    useLayoutEffect(() => {
        if (!isEnabled) return;
        scheduleOnUI(pollStatus);
        const intervalId = setInterval(() => scheduleOnUI(pollStatus), IDLE_POLL_INTERVAL_MS);
        const unsubscribe = subscribeToCommands(() => scheduleOnUI(resumeStatusPolling));
        return () => {
            clearInterval(intervalId);
            unsubscribe();
        };
    }, [isEnabled, pollStatus]);
}
