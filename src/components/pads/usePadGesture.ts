import { useSwipeGestures } from '@/contexts/SwipeContext';
import { useTabListener } from '@/contexts/TabVisibilityContext';
import { resumeStatusPolling } from '@/hooks/useStatusPolling';
import { DEFAULT_VELOCITY } from '@/music/pattern';
import { getServices } from '@/services/services';
import { useScene } from '@/stores/scenes/sceneStore';
import { OPCODES } from '@engine/protocol/commands';
import { MAX_VELOCITY } from '@engine/protocol/limits';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { interpolate, makeMutable, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { handlePadLongPress, openSilentPad, selectTouchedPad } from './padActions';

const LONG_PRESS_MS = 500;
const MIN_POSITION_VELOCITY = 24;
const { pressPad, releasePad, cancelPadPress } = OPCODES;

// Shared by all pads: only a touch that was alone throughout may open another screen.
const touchedPadCount = makeMutable(0);
const isLoneTouch = makeMutable(false);

interface PadGestureOptions {
    /** False for an empty pad and in Edit mode. */
    isPlayable: boolean;
    height: number;
}

/** Sends touches to the engine from the UI thread, so a busy JS thread never delays a hit. */
export function usePadGesture(padIndex: number, { isPlayable, height }: PadGestureOptions) {
    const { sendCommand } = getServices().engineHost;
    const swipeGestures = useSwipeGestures();
    const hasPositionVelocity = useScene((scene) => scene.velocityFromPosition);
    const touch = useSharedValue<'none' | 'silent' | 'sounding'>('none');

    const finishTouch = useCallback(
        (opcode: number) => {
            'worklet';
            if (touch.get() === 'none') return;
            if (touch.get() === 'sounding') sendCommand(opcode, padIndex);
            resumeStatusPolling();
            touch.set('none');
            touchedPadCount.set(touchedPadCount.get() - 1);
        },
        [padIndex, sendCommand, touch],
    );
    // A pad that unmounts under a finger, on rotation, gets no touch-up.
    useEffect(() => () => scheduleOnUI(finishTouch, releasePad), [finishTouch]);
    useTabListener('hide', () => {
        // Hiding cancels the touch, which would undo its launch unless the release comes first.
        if (touch.get() === 'sounding') sendCommand(releasePad, padIndex);
        scheduleOnUI(finishTouch, releasePad);
    });

    // On phones, activating cancels the swipe, and a blocking relation would make iOS hold back
    // repeated hits until every finger has lifted.
    const press = Gesture.Manual()
        .blocksExternalGesture(...(Platform.OS === 'web' ? swipeGestures : []))
        .onTouchesDown(({ changedTouches, pointerType }, stateManager) => {
            // Keys reach the pad as an activation.
            if (pointerType === PointerType.KEY) return stateManager.fail();
            if (isPlayable) {
                const velocityRange = [MAX_VELOCITY, MIN_POSITION_VELOCITY];
                const velocity = hasPositionVelocity
                    ? interpolate(changedTouches[0].y / height, [0.2, 1], velocityRange, 'clamp')
                    : DEFAULT_VELOCITY;
                sendCommand(pressPad, padIndex, Math.round(velocity));
                resumeStatusPolling();
            }
            isLoneTouch.set(touchedPadCount.get() === 0);
            if (touch.get() === 'none') touchedPadCount.set(touchedPadCount.get() + 1);
            touch.set(isPlayable ? 'sounding' : 'silent');
            stateManager.activate();
            scheduleOnRN(selectTouchedPad, padIndex);
        })
        .onTouchesUp(({ numberOfTouches }, stateManager) => {
            if (numberOfTouches > 0) return;
            if (touch.get() === 'silent' && isLoneTouch.get())
                scheduleOnRN(openSilentPad, padIndex);
            finishTouch(releasePad);
            stateManager.end();
        })
        .onTouchesCancelled((_, stateManager) => {
            finishTouch(cancelPadPress);
            stateManager.fail();
        })
        .onFinalize(() => finishTouch(cancelPadPress));

    const longPress = Gesture.LongPress()
        .minDuration(LONG_PRESS_MS)
        .onStart(() => {
            if (touch.get() === 'none' || !isLoneTouch.get()) return;
            isLoneTouch.set(false);
            scheduleOnRN(handlePadLongPress, padIndex, touch.get() === 'sounding');
        });

    return Gesture.Simultaneous(press, longPress);
}
