import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { SLOT_INDEXES } from '@/music/effects/effects';
import { splitIntoGroups } from '@/utils/groups';

// In points.
export const MASTER_WIDTH = 56;
export const BANK_COLUMN_WIDTH = 48;
export const PANEL_GAP = 6;
const BANK_ROW_HEIGHT = TOUCH_TARGET_SIZE + PANEL_GAP;
const STRIP_GAP = 1;
const KNOB_HEIGHT = 76;
/** The name, a fader of useful length, Mute and Solo. */
const STRIP_HEIGHT_WITHOUT_KNOBS = 285;
const MIN_HEIGHT_FOR_ONE_COLUMN = 290;
const MIN_HEIGHT_FOR_TWO_ROWS = 720;

/** Pan, or the index of the slot that the knob sends to. */
export type StripKnob = 'pan' | number;

function listKnobPages(stripHeight: number): StripKnob[][] {
    const spareKnobCount = Math.floor((stripHeight - STRIP_HEIGHT_WITHOUT_KNOBS) / KNOB_HEIGHT) - 1;
    const sendCount = [4, 2, 1].find((count) => count <= spareKnobCount);
    if (sendCount === undefined) return splitIntoGroups<StripKnob>(['pan', ...SLOT_INDEXES], 1);
    return splitIntoGroups(SLOT_INDEXES, sendCount).map((slotIndexes) => ['pan', ...slotIndexes]);
}

function countColumns(availableWidth: number, stripWidth: number): number {
    return [16, 8].find((count) => count * (stripWidth + STRIP_GAP) <= availableWidth) ?? 4;
}

/** Fits as many strips and knobs into the panel as keep their touch targets. */
export function planMixerLayout(width: number, height: number) {
    const stripsWidth = width - MASTER_WIDTH - PANEL_GAP;
    const columnCount = countColumns(stripsWidth, TOUCH_TARGET_SIZE);
    if (height >= MIN_HEIGHT_FOR_TWO_ROWS && height > width && columnCount >= 8) {
        return {
            bankSize: 16,
            columnCount: 8,
            isShort: false,
            knobPages: listKnobPages(height / 2),
        };
    }
    const stripHeight = columnCount === 16 ? height : height - BANK_ROW_HEIGHT;
    // A short strip puts its knob and buttons beside the fader, and the banks go to the side.
    const isShort = stripHeight < MIN_HEIGHT_FOR_ONE_COLUMN;
    const bankSize = isShort
        ? countColumns(stripsWidth - BANK_COLUMN_WIDTH - PANEL_GAP, 2 * TOUCH_TARGET_SIZE)
        : columnCount;
    return { bankSize, columnCount: bankSize, isShort, knobPages: listKnobPages(stripHeight) };
}
