import { Gesture, PointerType } from 'react-native-gesture-handler';
import { triggerHaptic } from './haptics';

const MAX_DOUBLE_TAP_DELAY_MS = 400;
/** In points. Two taps further apart, or two short drags, are not a double tap. */
const MAX_DOUBLE_TAP_DISTANCE = 24;

/** The double tap that restores a control's default. */
export function createResetGesture(onReset: () => void) {
    return Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
        .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
        .onStart(({ pointerType }) => {
            if (pointerType === PointerType.KEY) return;
            triggerHaptic();
            onReset();
        });
}
