/** Note names and scales. Notes are MIDI numbers, and 60 is C4. */
import type { Scale } from '@/music/scene';
import { MAX_NOTE } from '@engine/protocol/limits';

export const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
export const SEMITONES_PER_OCTAVE = 12;

export const SCALE_DEFINITIONS: Record<Scale['mode'], { name: string; intervals: number[] }> = {
    major: { name: 'Major', intervals: [0, 2, 4, 5, 7, 9, 11] },
    minor: { name: 'Minor', intervals: [0, 2, 3, 5, 7, 8, 10] },
    dorian: { name: 'Dorian', intervals: [0, 2, 3, 5, 7, 9, 10] },
    phrygian: { name: 'Phrygian', intervals: [0, 1, 3, 5, 7, 8, 10] },
    mixolydian: { name: 'Mixolydian', intervals: [0, 2, 4, 5, 7, 9, 10] },
    harmonicMinor: { name: 'Harmonic minor', intervals: [0, 2, 3, 5, 7, 8, 11] },
    majorPentatonic: { name: 'Major pentatonic', intervals: [0, 2, 4, 7, 9] },
    minorPentatonic: { name: 'Minor pentatonic', intervals: [0, 3, 5, 7, 10] },
    blues: { name: 'Blues', intervals: [0, 3, 5, 6, 7, 10] },
};

export function formatNote(note: number): string {
    const octave = Math.floor(note / SEMITONES_PER_OCTAVE) - 1;
    return `${PITCH_CLASS_NAMES[note % SEMITONES_PER_OCTAVE]}${octave}`;
}

export function formatScale({ root, mode }: Scale): string {
    return `${PITCH_CLASS_NAMES[root]} ${SCALE_DEFINITIONS[mode].name}`;
}

/** In ascending order. A null scale is chromatic. */
function listScaleNotes(scale: Scale | null): number[] {
    const notes = Array.from({ length: MAX_NOTE + 1 }, (_, note) => note);
    if (!scale) return notes;
    const { intervals } = SCALE_DEFINITIONS[scale.mode];
    return notes.filter((note) =>
        intervals.includes((note - scale.root + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE),
    );
}

/** The nearest note of the scale; the lower one in a tie. */
export function snapToScale(note: number, scale: Scale | null): number {
    return listScaleNotes(scale).reduce((nearest, candidate) =>
        Math.abs(candidate - note) < Math.abs(nearest - note) ? candidate : nearest,
    );
}

/** Moves by a signed number of scale degrees, and stops at the ends of the note range. */
export function transposeInScale(note: number, degreeCount: number, scale: Scale | null): number {
    const scaleNotes = listScaleNotes(scale);
    const notesAhead =
        degreeCount > 0
            ? scaleNotes.filter((candidate) => candidate > note)
            : scaleNotes.filter((candidate) => candidate < note).reverse();
    return notesAhead.slice(0, Math.abs(degreeCount)).at(-1) ?? note;
}
