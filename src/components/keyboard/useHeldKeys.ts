import { DEFAULT_VELOCITY } from '@/music/pattern';
import { getServices } from '@/services/services';
import { OPCODES } from '@engine/protocol/commands';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

/** Tracks which note each finger holds, on the UI thread. Leaving the screen releases them all. */
export function useHeldKeys(padIndex: number) {
    const { sendCommand } = getServices().engineHost;
    const notesByHolder = useSharedValue<Record<string, number | undefined>>({});

    /** A worklet. Moves a finger or computer key to `note`; undefined lifts it. */
    const holdNote = useCallback(
        (holderId: string | number, note: number | undefined) => {
            'worklet';
            const previousNote = notesByHolder.get()[holderId];
            if (note === previousNote) return;
            const heldNotes = { ...notesByHolder.get(), [holderId]: note };
            notesByHolder.set(heldNotes);
            if (previousNote !== undefined && !Object.values(heldNotes).includes(previousNote)) {
                sendCommand(OPCODES.releaseKey, padIndex, previousNote);
            }
            if (note !== undefined) sendCommand(OPCODES.pressKey, padIndex, note, DEFAULT_VELOCITY);
        },
        [notesByHolder, padIndex, sendCommand],
    );
    const releaseAllNotes = useCallback(() => {
        'worklet';
        for (const holderId of Object.keys(notesByHolder.get())) holdNote(holderId, undefined);
    }, [holdNote, notesByHolder]);

    useFocusEffect(useCallback(() => () => scheduleOnUI(releaseAllNotes), [releaseAllNotes]));

    return { notesByHolder, holdNote, releaseAllNotes };
}
