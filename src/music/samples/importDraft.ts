/** A file between validation and the library, while the user confirms what it is. */
import { normalizeName } from '@/music/name';
import type { Sound } from '@/music/sample';
import type { HashedWavInfo, WavInfo } from '@engine/jobs/wavJobs';
import type { SampleKind } from '@engine/protocol/enums';
import { MAX_LOOP_BARS } from '@engine/protocol/limits';
import { suggestImport } from './importSuggestion';
import {
    countBars,
    createLoopTiming,
    exceedsLoopLimit,
    getBarsSeconds,
    getSoundSeconds,
    type LoopTiming,
    ONE_SHOT_TIMING,
    roundBars,
} from './loops';

export interface ImportDraft {
    name: string;
    seconds: number;
    kind: SampleKind;
    /** The tempo by which the bars are counted. */
    bpm: number;
    bars: number;
}

export function getSoundName(fileName: string): string {
    return normalizeName(fileName.replace(/\.wave?$/i, '')) || 'Untitled';
}

export function createImportDraft(fileName: string, info: WavInfo, sceneBpm: number): ImportDraft {
    const seconds = getSoundSeconds(info);
    const acidClues = {
        acidBpm: info.acid?.bpm ?? null,
        isAcidOneShot: Boolean(info.acid?.isOneShot),
    };
    const { kind, bpm } = suggestImport({ name: fileName, seconds, ...acidClues }, sceneBpm);
    return setDraftBpm({ name: getSoundName(fileName), seconds, kind }, bpm);
}

export function setDraftBpm(draft: Omit<ImportDraft, 'bpm' | 'bars'>, bpm: number): ImportDraft {
    return { ...draft, bpm, bars: roundBars(countBars(draft.seconds, bpm)) };
}

export function needsTrim({ kind, seconds, bpm }: ImportDraft): boolean {
    return kind === 'loop' && exceedsLoopLimit(countBars(seconds, bpm));
}

export function getDraftTiming(draft: ImportDraft): LoopTiming {
    if (draft.kind === 'oneShot') return ONE_SHOT_TIMING;
    if (!needsTrim(draft)) return createLoopTiming(draft.seconds, draft.bars);
    return createLoopTiming(getBarsSeconds(MAX_LOOP_BARS, draft.bpm), MAX_LOOP_BARS);
}

export function createImportedSound(
    draft: ImportDraft,
    { hash, sampleRate, bitDepth, channels, frames }: HashedWavInfo,
    sourceType: Sound['sourceType'],
): Sound {
    const { name } = draft;
    return {
        hash,
        name,
        sourceType,
        sampleRate,
        bitDepth,
        channels,
        frames,
        ...getDraftTiming(draft),
    };
}
