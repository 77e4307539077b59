/** What a pad does on the JS thread. Touches that make sound are in usePadGesture. */
import { triggerHaptic } from '@/components/ui/haptics';
import { ACTIVATION_HOLD_MS } from '@/constants/input';
import { DEFAULT_VELOCITY } from '@/music/pattern';
import { sendCommands } from '@/services/audio/engine';
import { isGestureInProgress } from '@/stores/editing/gestureIds';
import { useIsEditingPads } from '@/stores/editing/padEditModeStore';
import { selectPad } from '@/stores/editing/selectionStore';
import { getScene } from '@/stores/scenes/sceneStore';
import { router } from 'expo-router';

/** Waits a frame: in a browser, rendering the selection would delay the other fingers of a chord. */
export function selectTouchedPad(padIndex: number): void {
    requestAnimationFrame(() => selectPad(padIndex));
}

export function openPadSettings(padIndex: number): void {
    selectPad(padIndex);
    router.navigate('/pad-settings');
}

/** A tap on an empty pad, or on any pad in Edit mode. */
export function openSilentPad(padIndex: number): void {
    selectPad(padIndex);
    router.navigate(useIsEditingPads.getState() ? '/pad-settings' : '/library');
}

export function handlePadLongPress(padIndex: number, isSounding: boolean): void {
    const isHeldToPlay =
        isSounding && (getScene().pads[padIndex].playMode === 'direct' || isRepeating(padIndex));
    if (isHeldToPlay || isGestureInProgress()) return;
    if (isSounding) sendCommands({ type: 'cancelPadPress', padIndex });
    triggerHaptic();
    openPadSettings(padIndex);
}

function isRepeating(padIndex: number): boolean {
    const { noteRepeat, pads } = getScene();
    return noteRepeat !== null && pads[padIndex].playMode !== 'loop';
}

/** A screen reader's double tap, or Enter on the focused pad. */
export function activatePad(padIndex: number): void {
    const { sample, playMode } = getScene().pads[padIndex];
    if (!sample || useIsEditingPads.getState()) return openSilentPad(padIndex);
    selectPad(padIndex);
    sendCommands({ type: 'pressPad', padIndex, velocity: DEFAULT_VELOCITY });
    const holdMs = playMode === 'direct' ? ACTIVATION_HOLD_MS : 0;
    setTimeout(() => sendCommands({ type: 'releasePad', padIndex }), holdMs);
}
