import { STEPS_PER_PAGE } from '@/music/sequencer/patternEdits';
import type { RowSpan } from './PagedRow';

/** Splits a page into one row of 16 steps, or two of 8 where 16 would be too narrow to touch. */
export function listRowSpans(padIndex: number, isWide: boolean): RowSpan[] {
    const columnCount = isWide ? STEPS_PER_PAGE : STEPS_PER_PAGE / 2;
    return (isWide ? [0] : [0, columnCount]).map((firstColumn) => ({
        padIndex,
        firstColumn,
        columnCount,
    }));
}
