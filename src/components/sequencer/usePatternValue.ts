import type { Pattern } from '@/music/pattern';
import { getSelectedPattern } from '@/music/sequencer/tracks';
import { useScene } from '@/stores/scenes/sceneStore';

/** A value derived from a track's pattern, without a render for each edit to its steps. */
export function usePatternValue<T>(padIndex: number, selector: (pattern: Pattern) => T): T {
    return useScene((scene) => selector(getSelectedPattern(scene.pads[padIndex])));
}
