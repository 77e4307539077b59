import { findKeyAt, layOutKeys } from '@/components/keyboard/pianoLayout';
import { formatNote, snapToScale, transposeInScale } from '@/music/sequencer/notes';
import { describe, expect, it } from '@jest/globals';

const A_MINOR_PENTATONIC = { root: 9, mode: 'minorPentatonic' } as const;

describe('notes', () => {
    it('names note 60 C4', () => {
        expect([0, 59, 60, 61, 127].map(formatNote)).toEqual(['C-1', 'B3', 'C4', 'C#4', 'G9']);
    });

    it('snaps to the nearest note of the scale, downwards in a tie', () => {
        expect([60, 61, 65, 66].map((note) => snapToScale(note, A_MINOR_PENTATONIC))).toEqual([
            60, 60, 64, 67,
        ]);
    });

    it('transposes by scale degrees from a note outside the scale', () => {
        expect(
            [-1, 0, 1, 3].map((count) => transposeInScale(61, count, A_MINOR_PENTATONIC)),
        ).toEqual([60, 61, 62, 67]);
    });

    it('stops transposing at the ends of the note range', () => {
        expect([transposeInScale(126, 5, null), transposeInScale(0, -1, null)]).toEqual([127, 0]);
    });
});

describe('piano layout', () => {
    it.each([true, false])(
        'reaches all 24 keys near their front edge, isStacked %s',
        (isStacked) => {
            const keys = layOutKeys(48, isStacked, null);
            const notes = keys.map(
                (key) =>
                    findKeyAt(keys, key.left + key.width / 2, key.top + key.height * 0.9)?.note,
            );
            expect(notes).toEqual(Array.from({ length: 24 }, (_, index) => 48 + index));
        },
    );

    it('stacks the higher octave on top', () => {
        expect(findKeyAt(layOutKeys(48, true, null), 0.02, 0.1)?.note).toBe(60);
    });
});
