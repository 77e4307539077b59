import { readStatusValue } from '@/services/audio/engine';
import type { StatusField } from '@engine/protocol/status';
import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getStatusSharedValue } from './useEngineStatus';

/** Counts the whole `step`s in a continuous status value, so text renders only when it changes. */
export function useCoarseStatus(field: StatusField, step: number): number {
    const sharedValue = getStatusSharedValue(field);
    const [stepCount, setStepCount] = useState(() => Math.floor(readStatusValue(field) / step));
    useAnimatedReaction(
        () => Math.floor(sharedValue.get() / step),
        (current, previous) => {
            if (current !== previous) scheduleOnRN(setStepCount, current);
        },
        [sharedValue, step],
    );
    return stepCount;
}
