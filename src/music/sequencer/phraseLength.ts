/** Finds how many bars long a played phrase is. */
import { SIXTEENTHS_PER_BEAT } from '@/music/tempo/tempoDetection';
import { BEATS_PER_BAR } from '@engine/protocol/limits';
import type { PlayedNote } from './stepRecording';

const SIXTEENTHS_PER_BAR = SIXTEENTHS_PER_BEAT * BEATS_PER_BAR;
const MAX_PHRASE_BARS = 4;
/** The share of notes that must recur for a repeat with mistakes to count as one. */
const MIN_LOOSE_SIMILARITY = 0.7;

function getPosition(note: PlayedNote): number {
    return Math.round(note.positionBeats * SIXTEENTHS_PER_BEAT);
}

/** Both ends are included, because a player often closes with a part of the first chord. */
export function takeLastBars(notes: PlayedNote[], bars: number): PlayedNote[] {
    const startPosition = getPosition(notes[notes.length - 1]) - bars * SIXTEENTHS_PER_BAR;
    return notes.filter((note) => getPosition(note) >= startPosition);
}

/** The share of notes that recur `bars` away, where that lies within the playing; else 1. */
function measureSimilarity(notes: PlayedNote[], bars: number): number {
    const createKey = (note: PlayedNote, offset: number) =>
        `${note.padIndex}:${note.note}:${getPosition(note) + offset}`;
    const playedKeys = new Set(notes.map((note) => createKey(note, 0)));
    const period = bars * SIXTEENTHS_PER_BAR;
    const firstPosition = getPosition(notes[0]);
    const lastPosition = getPosition(notes[notes.length - 1]);
    const expectedKeys = notes.flatMap((note) =>
        [-period, period]
            .filter((offset) => getPosition(note) + offset >= firstPosition)
            .filter((offset) => getPosition(note) + offset < lastPosition)
            .map((offset) => createKey(note, offset)),
    );
    if (expectedKeys.length === 0) return 1;
    return expectedKeys.filter((key) => playedKeys.has(key)).length / expectedKeys.length;
}

/** 1, 2 or 4: the shortest loop that reproduces the last four bars of `allNotes`. */
export function detectPhraseBars(allNotes: PlayedNote[]): number {
    const notes = takeLastBars(allNotes, MAX_PHRASE_BARS);
    if (measureSimilarity(notes, 1) === 1) return 1;
    // Looping three bars as four would add a bar of silence, so a looser repeat is accepted.
    const isWithinThreeBars = takeLastBars(notes, 3).length === notes.length;
    return measureSimilarity(notes, 2) >= (isWithinThreeBars ? MIN_LOOSE_SIMILARITY : 1)
        ? 2
        : MAX_PHRASE_BARS;
}
