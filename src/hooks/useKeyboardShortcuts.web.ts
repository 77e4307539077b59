import { DEFAULT_VELOCITY } from '@/music/pattern';
import { sendCommands } from '@/services/audio/engine';
import { selectPad } from '@/stores/editing/selectionStore';
import { getIsDialogOpen } from '@/stores/overlays/dialogStore';
import { togglePlayback } from '@/stores/playback/transportStore';
import { redoEdit, undoEdit } from '@/stores/scenes/sceneStore';
import { getSetting } from '@/stores/settingsStore';
import { useEffect } from 'react';

/** Physical keys by pad index, so the block keeps its shape on any keyboard layout. */
const PAD_KEY_CODES = [
    ...[...'1234'].map((digit) => `Digit${digit}`),
    ...[...'QWERASDFZXCV'].map((letter) => `Key${letter}`),
];

const heldPadIndexes = new Set<number>();

function pressPad(padIndex: number): void {
    heldPadIndexes.add(padIndex);
    sendCommands({ type: 'pressPad', padIndex, velocity: DEFAULT_VELOCITY });
    selectPad(padIndex);
}

function findShortcutAction(event: KeyboardEvent): (() => void) | null {
    if (event.target instanceof HTMLInputElement || event.altKey) return null;
    if (event.ctrlKey || event.metaKey) {
        // A dialog's answer applies to the scene as it was when the dialog opened.
        if (event.key.toLowerCase() !== 'z' || getIsDialogOpen()) return null;
        return event.shiftKey ? redoEdit : undoEdit;
    }
    if (event.code === 'Space') return togglePlayback;
    const padIndex = PAD_KEY_CODES.indexOf(event.code);
    return padIndex >= 0 && getSetting('arePadKeysEnabled') ? () => pressPad(padIndex) : null;
}

function handleKeyDown(event: KeyboardEvent): void {
    const runAction = findShortcutAction(event);
    if (!runAction) return;
    event.preventDefault();
    if (!event.repeat) runAction();
}

function handleKeyUp(event: KeyboardEvent): void {
    const padIndex = PAD_KEY_CODES.indexOf(event.code);
    if (heldPadIndexes.delete(padIndex)) sendCommands({ type: 'releasePad', padIndex });
}

/** A window without the focus receives no keyup events. */
function releaseHeldPads(): void {
    for (const padIndex of heldPadIndexes) sendCommands({ type: 'releasePad', padIndex });
    heldPadIndexes.clear();
}

export function useKeyboardShortcuts(): void {
    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        window.addEventListener('keydown', handleKeyDown, { signal });
        window.addEventListener('keyup', handleKeyUp, { signal, capture: true });
        window.addEventListener('blur', releaseHeldPads, { signal });
        return () => controller.abort();
    }, []);
}
