/** The per-step values that lanes and the step sheet edit, each seen as an integer range. */
import type { Pad } from '@/music/pad';
import { DEFAULT_VELOCITY, type Step } from '@/music/pattern';
import { formatSigned } from '@/utils/format';
import { MAX_NOTE, MAX_RATCHET_COUNT, MAX_VELOCITY, ROOT_NOTE } from '@engine/protocol/limits';
import { formatNote } from './notes';

export type StepParameterId =
    'velocity' | 'accent' | 'note' | 'slice' | 'chance' | 'ratchet' | 'nudge';

export interface StepParameter {
    id: StepParameterId;
    label: string;
    /** A level is drawn at the finger's height; a choice moves one item at a time. */
    kind: 'level' | 'toggle' | 'choice';
    min: number;
    max: number;
    step: number;
    defaultValue: number;
    getValue: (step: Step) => number;
    createChanges: (value: number) => Partial<Step>;
    formatValue: (value: number) => string;
}

const VELOCITY: StepParameter = {
    id: 'velocity',
    label: 'Velocity',
    kind: 'level',
    min: 0,
    max: MAX_VELOCITY,
    step: 1,
    defaultValue: DEFAULT_VELOCITY,
    getValue: (step) => step.velocity,
    createChanges: (velocity) => ({ velocity }),
    formatValue: String,
};

const ACCENT: StepParameter = {
    id: 'accent',
    label: 'Accent',
    kind: 'toggle',
    min: 0,
    max: 1,
    step: 1,
    defaultValue: 0,
    getValue: (step) => Number(step.accent),
    createChanges: (value) => ({ accent: value === 1 }),
    formatValue: (value) => (value === 1 ? 'On' : 'Off'),
};

const CHANCE: StepParameter = {
    id: 'chance',
    label: 'Chance',
    kind: 'level',
    min: 0,
    max: 100,
    step: 5,
    defaultValue: 100,
    getValue: (step) => step.chancePercent,
    createChanges: (chancePercent) => ({ chancePercent }),
    formatValue: (percent) => `${percent}%`,
};

const RATCHET: StepParameter = {
    id: 'ratchet',
    label: 'Ratchet',
    kind: 'level',
    min: 1,
    max: MAX_RATCHET_COUNT,
    step: 1,
    defaultValue: 1,
    getValue: (step) => step.ratchetCount,
    createChanges: (ratchetCount) => ({ ratchetCount }),
    formatValue: (count) => `×${count}`,
};

const NUDGE: StepParameter = {
    id: 'nudge',
    label: 'Nudge',
    kind: 'level',
    min: -50,
    max: 50,
    step: 5,
    defaultValue: 0,
    getValue: (step) => Math.round(step.nudge * 100),
    createChanges: (percent) => ({ nudge: percent / 100 }),
    formatValue: (percent) => `${formatSigned(percent)}%`,
};

export type PadSound = Pick<Pad, 'sample' | 'keyboardMode'>;

export function createNoteParameter({ keyboardMode }: PadSound): StepParameter {
    return {
        id: 'note',
        label: 'Note',
        kind: 'choice',
        min: 0,
        max: MAX_NOTE,
        step: 1,
        defaultValue: ROOT_NOTE,
        getValue: (step) => (keyboardMode ? (step.note ?? ROOT_NOTE) : ROOT_NOTE),
        createChanges: (note) => ({ note }),
        formatValue: formatNote,
    };
}

/** The value is the slice's number, counted from 1; 0 is the whole sample. */
function createSliceParameter({ sample }: PadSound): StepParameter {
    const slices = sample?.slices ?? [];
    return {
        id: 'slice',
        label: 'Slice',
        kind: 'choice',
        min: 0,
        max: slices.length,
        step: 1,
        defaultValue: 0,
        getValue: (step) => slices.findIndex((slice) => slice.id === step.sliceId) + 1,
        createChanges: (sliceNumber) => ({ sliceId: slices[sliceNumber - 1]?.id ?? null }),
        formatValue: (sliceNumber) => (sliceNumber === 0 ? 'All' : `S${sliceNumber}`),
    };
}

/** Slice is listed only for a sliced sample. */
export function listStepParameters(pad: PadSound): StepParameter[] {
    return [
        VELOCITY,
        ACCENT,
        createNoteParameter(pad),
        createSliceParameter(pad),
        CHANCE,
        RATCHET,
        NUDGE,
    ].filter(({ min, max }) => max > min);
}

/** What a step that is on shows in its cell: its slice, else its note in keyboard mode. */
export function formatStepContent(step: Step, pad: PadSound): string | null {
    const slice = createSliceParameter(pad);
    if (slice.getValue(step) !== slice.defaultValue) return slice.formatValue(slice.getValue(step));
    return pad.keyboardMode ? formatNote(step.note ?? ROOT_NOTE) : null;
}

/** The spoken state of a step: on or off, then every value that is not its default. */
export function describeStep(step: Step | undefined, pad: PadSound): string {
    if (!step?.on) return 'off';
    const details = listStepParameters(pad)
        .filter(({ getValue, defaultValue }) => getValue(step) !== defaultValue)
        .map(({ id, kind, getValue, formatValue }) =>
            kind === 'toggle' ? id : `${id} ${formatValue(getValue(step))}`,
        );
    return ['on', ...details].join(', ');
}
