import { readStatusValue } from '@/services/audio/engine';
import { STATUS_LENGTH, STATUS_OFFSETS, type StatusField } from '@engine/protocol/status';
import { createContext, use, useState } from 'react';
import { makeMutable, type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** One shared value per number, so that an animation runs only when its own input changes. */
export type StatusValues = SharedValue<number>[];

export function createStatusValues(): StatusValues {
    return Array.from({ length: STATUS_LENGTH }, () => makeMutable(0));
}

export const appStatusValues = createStatusValues();

/** Each tab provides values of its own. */
export const StatusValuesContext = createContext(appStatusValues);

/** A status number for animations. It updates without a React render, and not in a hidden tab. */
export function useStatusSharedValue(field: StatusField, index = 0): SharedValue<number> {
    return use(StatusValuesContext)[STATUS_OFFSETS[field] + index];
}

/** A status number for deriving React state, which must be current when its tab is shown again. */
export function getStatusSharedValue(field: StatusField, index = 0): SharedValue<number> {
    return appStatusValues[STATUS_OFFSETS[field] + index];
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
