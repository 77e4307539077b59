import { MAX_NOTE, MAX_RATCHET_COUNT, MAX_STEP_COUNT, MAX_VELOCITY } from '@engine/protocol/limits';
import { z } from 'zod';

export const STEP_LENGTHS = ['1/4', '1/8', '1/16', '1/32'] as const;
export const VARIATION_NAMES = ['A', 'B', 'C', 'D'] as const;
export const DEFAULT_VELOCITY = 100;

const STEPS_PER_BAR = { '1/4': 4, '1/8': 8, '1/16': 16, '1/32': 32 };

const stepSchema = z.object({
    index: z.int().min(0).lt(MAX_STEP_COUNT),
    on: z.boolean(),
    velocity: z.int().min(0).max(MAX_VELOCITY),
    accent: z.boolean(),
    /** Applies in keyboard mode. Null is the sample's own pitch. */
    note: z.int().min(0).max(MAX_NOTE).nullable(),
    sliceId: z.int().min(0).nullable(),
    chancePercent: z.int().min(0).max(100),
    ratchetCount: z.int().min(1).max(MAX_RATCHET_COUNT),
    /** Offset from the grid, in steps. */
    nudge: z.number().min(-0.5).max(0.5),
});

export const stepGridSchema = z.object({ stepLength: z.enum(STEP_LENGTHS), triplet: z.boolean() });

export const patternSchema = stepGridSchema.extend({
    length: z.int().min(1).max(MAX_STEP_COUNT),
    /** Sparse and ordered by index. Steps past `length` are kept but not played. */
    steps: z
        .array(stepSchema)
        .refine(
            (steps) => steps.every((step, i) => i === 0 || steps[i - 1].index < step.index),
            'Expected steps in ascending index order',
        ),
});

export type Step = z.infer<typeof stepSchema>;
export type StepGrid = z.infer<typeof stepGridSchema>;
export type StepLength = StepGrid['stepLength'];
export type Pattern = z.infer<typeof patternSchema>;

export const EMPTY_PATTERN: Pattern = { stepLength: '1/16', triplet: false, length: 16, steps: [] };

export function createStep(index: number, overrides: Partial<Step> = {}): Step {
    return {
        on: true,
        velocity: DEFAULT_VELOCITY,
        accent: false,
        note: null,
        sliceId: null,
        chancePercent: 100,
        ratchetCount: 1,
        nudge: 0,
        ...overrides,
        index,
    };
}

export function getStepsPerBar({ stepLength, triplet }: StepGrid): number {
    return STEPS_PER_BAR[stepLength] * (triplet ? 1.5 : 1);
}

export function hasSteps(pattern: Pattern): boolean {
    return pattern.steps.some((step) => step.on && step.index < pattern.length);
}
