import { readStatusValue } from '@/services/audio/engine';
import { getServices } from '@/services/services';
import { STATUS_LENGTH, STATUS_OFFSETS, type StatusField } from '@engine/protocol/status';
import { useState } from 'react';
import {
    makeMutable,
    type SharedValue,
    useAnimatedReaction,
    useFrameCallback,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// One shared value per number, so that an animation runs only when its own input changes.
const statusValues = Array.from({ length: STATUS_LENGTH }, () => makeMutable(0));

/** A status number for animated styles and Skia. It updates without a React render. */
export function getStatusSharedValue(field: StatusField, index = 0): SharedValue<number> {
    return statusValues[STATUS_OFFSETS[field] + index];
}

/** A status number as React state. Only for values that change on a user's action. */
export function useStatusState(field: StatusField, index = 0): number {
    const sharedValue = getStatusSharedValue(field, index);
    const [value, setValue] = useState(() => readStatusValue(field, index));
    useAnimatedReaction(
        () => sharedValue.get(),
        (current) => scheduleOnRN(setValue, current),
        [sharedValue],
    );
    return value;
}

/** Copies the engine's status into the shared values once a frame, on the UI thread. */
export function useStatusPolling(): void {
    const { readStatus } = getServices().engineHost;
    useFrameCallback(() => {
        const status = readStatus();
        for (let offset = 0; offset < status.length; offset++) {
            const sharedValue = statusValues[offset];
            if (sharedValue.get() !== status[offset]) sharedValue.set(status[offset]);
        }
    });
}
