import { createEmptyPad } from '@/music/pad';
import { assignSound } from '@/music/padEdits';
import type { Sound } from '@/music/sample';
import type { Scene } from '@/music/scene';
import { updatePad } from '@/music/sceneEdits';

export const LOOP_TAKE_BARS = [1, 2, 4, 8] as const;

/** "Take 3", if "Take 2" has the highest number among `existingNames`. */
export function createNumberedName(prefix: string, existingNames: string[]): string {
    const pattern = new RegExp(`^${prefix} (\\d{1,6})$`);
    const getNumber = (name: string) => Number(pattern.exec(name)?.[1] ?? 0);
    const highestNumber = existingNames.reduce(
        (highest, name) => Math.max(highest, getNumber(name)),
        0,
    );
    return `${prefix} ${highestNumber + 1}`;
}

/** Resets whatever would keep the pad from playing the take as the looper did. */
export function assignLoopTake(scene: Scene, padIndex: number, sound: Sound): Scene {
    const { patterns, pan, chokeGroup, keyboardMode } = createEmptyPad(padIndex);
    return updatePad(assignSound(scene, padIndex, sound), padIndex, {
        playMode: 'loop',
        startMode: 'nextBar',
        patterns,
        pan,
        chokeGroup,
        keyboardMode,
    });
}
