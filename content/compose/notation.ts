/**
 * The notation of both audio loops and step patterns. A phrase is a list of bars, separated by `|`
 * or line breaks. A bar has one symbol per step, then optionally a colon and one pitch per hit:
 *
 *     x_.x ..o. X___ .... : C2 C2 G2 Eb3+G3
 *
 * `.` is a rest, `_` holds the previous note, and HIT_SYMBOLS lists the hits. The last pitch of a
 * bar repeats. `#3` in place of a pitch selects slice 3.
 */
import { DEFAULT_VELOCITY, type Step } from '@/music/pattern';

export const STEPS_PER_BAR = 16;

const SOFT_VELOCITY = 68;
const GHOST_VELOCITY = 36;

type Articulation = Pick<Step, 'velocity'> & Partial<Step>;

const HIT_SYMBOLS: Record<string, Articulation | undefined> = {
    X: { velocity: DEFAULT_VELOCITY, accent: true },
    x: { velocity: DEFAULT_VELOCITY },
    o: { velocity: SOFT_VELOCITY },
    '-': { velocity: GHOST_VELOCITY },
    '?': { velocity: GHOST_VELOCITY, chancePercent: 50 },
    2: { velocity: SOFT_VELOCITY, ratchetCount: 2 },
    3: { velocity: SOFT_VELOCITY, ratchetCount: 3 },
    4: { velocity: SOFT_VELOCITY, ratchetCount: 4 },
};

const PITCH_CLASSES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS: Record<string, number> = { b: -1, '': 0, '#': 1 };

export interface Hit {
    stepIndex: number;
    stepCount: number;
    articulation: Articulation;
    notes: number[];
    sliceId: number | null;
}

interface Phrase {
    stepCount: number;
    hits: Hit[];
}

/** Returns the MIDI note number: `C4` is 60. */
export function parseNote(text: string): number {
    const match = /^([A-G])([b#]?)(\d)$/.exec(text);
    if (!match) throw new Error(`Expected a note such as "Eb3", received "${text}"`);
    const [, letter, accidental, octave] = match;
    return 12 * (Number(octave) + 1) + PITCH_CLASSES[letter] + ACCIDENTALS[accidental];
}

export function parseChord(text: string): number[] {
    return text.split('+').map(parseNote);
}

function parsePitch(text: string | undefined): Pick<Hit, 'notes' | 'sliceId'> {
    if (text?.startsWith('#')) return { notes: [], sliceId: Number(text.slice(1)) };
    return { notes: text ? parseChord(text) : [], sliceId: null };
}

function appendBar(phrase: Phrase, bar: string): void {
    const [rhythm, pitchList = ''] = bar.split(':');
    const symbols = rhythm.replace(/\s/g, '');
    const pitches: string[] = pitchList.match(/\S+/g) ?? [];
    if (symbols.length !== STEPS_PER_BAR) {
        throw new Error(`Expected ${STEPS_PER_BAR} steps, received ${symbols.length} in "${bar}"`);
    }

    let pitch: string | undefined;
    for (const symbol of symbols) {
        const stepIndex = phrase.stepCount++;
        const articulation = HIT_SYMBOLS[symbol];
        const lastHit = phrase.hits.at(-1);
        if (articulation) {
            pitch = pitches.shift() ?? pitch;
            phrase.hits.push({ stepIndex, stepCount: 1, articulation, ...parsePitch(pitch) });
        } else if (
            symbol === '_' &&
            lastHit &&
            lastHit.stepIndex + lastHit.stepCount === stepIndex
        ) {
            lastHit.stepCount++;
        } else if (symbol !== '.') {
            throw new Error(`Unexpected symbol "${symbol}" in "${bar}"`);
        }
    }
    if (pitches.length > 0) throw new Error(`More pitches than hits in "${bar}"`);
}

export function parsePhrase(text: string): Phrase {
    const phrase: Phrase = { stepCount: 0, hits: [] };
    const bars = text.split(/[|\n]/).map((bar) => bar.trim());
    for (const bar of bars.filter(Boolean)) appendBar(phrase, bar);
    return phrase;
}

export const REST = '.... .... .... ....';

/** A four-bar phrase: `bar` three times, then `fill`. */
export function appendFill(bar: string, fill: string): string {
    return [bar, bar, bar, fill].join('|');
}

/** One hit at the start of four bars, as a crash plays. */
export const FIRST_DOWNBEAT = ['x... .... .... ....', REST, REST, REST].join('|');
