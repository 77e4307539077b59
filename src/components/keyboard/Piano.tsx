import { ACTIVATION_HOLD_MS } from '@/constants/input';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { SEMITONES_PER_OCTAVE } from '@/music/sequencer/notes';
import { useScene } from '@/stores/scenes/sceneStore';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
    Gesture,
    GestureDetector,
    PointerType,
    type TouchData,
} from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { PianoKey } from './PianoKey';
import { findKeyAt, layOutKeys } from './pianoLayout';
import { useComputerKeys } from './useComputerKeys';
import { useHeldKeys } from './useHeldKeys';

interface PianoProps {
    padIndex: number;
    lowestNote: number;
    isStacked: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Two multi-touch octaves. Keys reach the engine from the UI thread. */
export function Piano({ padIndex, lowestNote, isStacked, style }: PianoProps) {
    const { palette } = usePadIdentity(padIndex);
    const scale = useScene((scene) => scene.scaleLock);
    const { width, height, measureProps } = useMeasuredSize();
    const { notesByHolder, holdNote, releaseAllNotes } = useHeldKeys(padIndex);
    const keys = layOutKeys(lowestNote, isStacked, scale);
    useComputerKeys(lowestNote, holdNote);

    const holdKeyAt = ({ id, x, y }: TouchData) => {
        'worklet';
        const key = findKeyAt(keys, x / width, y / height);
        if (key) holdNote(id, key.playedNote);
    };
    const gesture = Gesture.Pan()
        .minDistance(0)
        .onTouchesDown(({ changedTouches, pointerType }) => {
            if (pointerType !== PointerType.KEY) changedTouches.forEach(holdKeyAt);
        })
        .onTouchesMove(({ changedTouches }) => {
            changedTouches
                .filter(({ id }) => notesByHolder.get()[id] !== undefined)
                .forEach(holdKeyAt);
        })
        .onTouchesUp(({ changedTouches }) => {
            for (const { id } of changedTouches) holdNote(id, undefined);
        })
        .onFinalize(() => releaseAllNotes());
    const playNote = (note: number) => {
        const holderId = `activation ${note}`;
        scheduleOnUI(holdNote, holderId, note);
        setTimeout(() => scheduleOnUI(holdNote, holderId, undefined), ACTIVATION_HOLD_MS);
    };

    return (
        <GestureDetector gesture={gesture}>
            <View role="group" aria-label="Piano" {...measureProps} style={style}>
                {keys.map((key, index) => (
                    <PianoKey
                        key={index}
                        layout={key}
                        palette={palette}
                        hasLabel={
                            scale
                                ? key.note === key.playedNote
                                : key.note % SEMITONES_PER_OCTAVE === 0
                        }
                        notesByHolder={notesByHolder}
                        onActivate={() => playNote(key.playedNote)}
                    />
                ))}
            </View>
        </GestureDetector>
    );
}
