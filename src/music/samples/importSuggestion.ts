/** Guesses whether an imported file is a loop, and at what tempo. The user can correct both. */
import type { SampleKind } from '@engine/protocol/enums';
import { MAX_BPM, MIN_BPM } from '@engine/protocol/limits';
import { BAR_TOLERANCE, countBars, isAtLeastOneBar } from './loops';

/** Longer audio without a stated tempo is more likely a song or a field recording than a loop. */
const MAX_UNLABELLED_LOOP_BARS = 32;
const LOOP_WORDS = /loop|break|groove|bpm/i;
const ONE_SHOT_WORDS = /shot|kick|snare|clap|crash|cymbal|(^|[^a-z])(hat|hit|rim|tom|ride|stab)/i;

interface ImportClues {
    name: string;
    seconds: number;
    /** From the ACID chunk, if the file has one. */
    acidBpm: number | null;
    isAcidOneShot: boolean;
}

interface ImportSuggestion {
    kind: SampleKind;
    bpm: number;
}

function isWholeBarCount(seconds: number, bpm: number): boolean {
    const exactBars = countBars(seconds, bpm);
    const wholeBars = Math.max(1, Math.round(exactBars));
    return Math.abs(exactBars / wholeBars - 1) <= BAR_TOLERANCE;
}

/** Numbers in a file name, those marked "bpm" first. */
function listNameNumbers(name: string): number[] {
    const markedNumbers = name.match(/\d+(\.\d+)?(?=[\s_-]*bpm)/gi) ?? [];
    const allNumbers = name.match(/\d+(\.\d+)?/g) ?? [];
    return [...markedNumbers, ...allNumbers].map(Number);
}

function findStatedBpm({ name, seconds, acidBpm }: ImportClues): number | undefined {
    return [acidBpm ?? 0, ...listNameNumbers(name)].find(
        (bpm) => bpm >= MIN_BPM && bpm <= MAX_BPM && isWholeBarCount(seconds, bpm),
    );
}

function isProbablyLoop(clues: ImportClues, sceneBpm: number): boolean {
    const { name, seconds } = clues;
    if (LOOP_WORDS.test(name) && isAtLeastOneBar(seconds, MAX_BPM)) return true;
    if (clues.isAcidOneShot) return false;
    if (findStatedBpm(clues) !== undefined) return true;
    return (
        !ONE_SHOT_WORDS.test(name) &&
        isWholeBarCount(seconds, sceneBpm) &&
        countBars(seconds, sceneBpm) <= MAX_UNLABELLED_LOOP_BARS
    );
}

export function suggestImport(clues: ImportClues, sceneBpm: number): ImportSuggestion {
    return {
        kind: isProbablyLoop(clues, sceneBpm) ? 'loop' : 'oneShot',
        bpm: findStatedBpm(clues) ?? sceneBpm,
    };
}
