import { getPadName } from '@/music/pad';
import { useScene } from '@/stores/scenes/sceneStore';
import { useTheme } from './useTheme';

/** A pad's name and colours, without a render when its other fields change. */
export function usePadIdentity(padIndex: number) {
    const { padColors } = useTheme();
    const name = useScene((scene) => getPadName(scene.pads[padIndex]));
    const color = useScene((scene) => scene.pads[padIndex].color);
    const isEmpty = useScene((scene) => scene.pads[padIndex].sample === null);
    return {
        name,
        /** Tells empty pads apart. */
        spokenName: isEmpty ? `Pad ${padIndex + 1}` : name,
        palette: padColors[color],
        isEmpty,
    };
}
