import { sendCommands } from '@/services/audio/engine';
import { getScene } from '@/stores/scenes/sceneStore';
import { NONE } from '@engine/protocol/fields';
import { ROOT_NOTE } from '@engine/protocol/limits';

interface AuditionOptions {
    /** In source frames. Defaults to the range between the handles. */
    range?: { startFrame: number; endFrame: number };
    note?: number;
    maxSeconds?: number;
}

/** Plays a pad's sample once, without launching or recording anything. */
export function auditionPad(
    padIndex: number,
    { range, note = ROOT_NOTE, maxSeconds = Infinity }: AuditionOptions = {},
): void {
    const { sample } = getScene().pads[padIndex];
    if (!sample) return;
    if (!range && maxSeconds === Infinity) {
        // Without frames, the voice follows the handles while it sounds.
        sendCommands({ type: 'auditionPad', padIndex, note, startFrame: NONE, endFrame: NONE });
        return;
    }
    const bounds = range ?? sample;
    const frameCount = Math.min(
        bounds.endFrame - bounds.startFrame,
        Math.round(maxSeconds * sample.sampleRate),
    );
    const startFrame = sample.reversed ? bounds.endFrame - frameCount : bounds.startFrame;
    sendCommands({
        type: 'auditionPad',
        padIndex,
        note,
        startFrame,
        endFrame: startFrame + frameCount,
    });
}

export function stopAudition(): void {
    sendCommands({ type: 'stopAudition' });
}
