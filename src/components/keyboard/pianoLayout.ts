import type { Scale } from '@/music/scene';
import { SEMITONES_PER_OCTAVE, snapToScale } from '@/music/sequencer/notes';

export const OCTAVE_COUNT = 2;

const WHITE_KEYS_PER_OCTAVE = 7;
const BLACK_KEY_WIDTH = 0.72;
const BLACK_KEY_HEIGHT = 0.56;
/** The centre of each pitch class, in white-key widths. Black keys sit on the whole numbers. */
const KEY_CENTRES = [0.5, 1, 1.5, 2, 2.5, 3.5, 4, 4.5, 5, 5.5, 6, 6.5];

/** Positions and sizes are fractions of the piano. */
export interface PianoKeyLayout {
    note: number;
    /** Differs from `note` if the scale lock excludes it. */
    playedNote: number;
    isBlack: boolean;
    left: number;
    top: number;
    width: number;
    height: number;
}

/** The keys in ascending pitch. When stacked, the higher octave lies above the lower one. */
export function layOutKeys(
    lowestNote: number,
    isStacked: boolean,
    scale: Scale | null,
): PianoKeyLayout[] {
    const rowHeight = isStacked ? 1 / OCTAVE_COUNT : 1;
    const octaveWidth = isStacked ? 1 : 1 / OCTAVE_COUNT;
    const whiteWidth = octaveWidth / WHITE_KEYS_PER_OCTAVE;
    return Array.from({ length: OCTAVE_COUNT * SEMITONES_PER_OCTAVE }, (_, semitone) => {
        const octave = Math.floor(semitone / SEMITONES_PER_OCTAVE);
        const centre = KEY_CENTRES[semitone % SEMITONES_PER_OCTAVE];
        const isBlack = Number.isInteger(centre);
        const width = whiteWidth * (isBlack ? BLACK_KEY_WIDTH : 1);
        const note = lowestNote + semitone;
        return {
            note,
            playedNote: snapToScale(note, scale),
            isBlack,
            left: (isStacked ? 0 : octave * octaveWidth) + centre * whiteWidth - width / 2,
            top: isStacked ? 1 - (octave + 1) * rowHeight : 0,
            width,
            height: rowHeight * (isBlack ? BLACK_KEY_HEIGHT : 1),
        };
    });
}

/** The key at a point, given in fractions of the piano. Black keys cover white ones. */
export function findKeyAt(
    keys: PianoKeyLayout[],
    x: number,
    y: number,
): PianoKeyLayout | undefined {
    'worklet';
    const hits = keys.filter(
        (key) =>
            x >= key.left && x <= key.left + key.width && y >= key.top && y <= key.top + key.height,
    );
    return hits.find((key) => key.isBlack) ?? hits[0];
}
