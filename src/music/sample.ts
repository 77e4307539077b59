import { ENUMS } from '@engine/protocol/enums';
import {
    ENVELOPE_STEP_COUNT,
    MAX_LOOP_BARS,
    MAX_SAMPLE_FRAMES,
    MAX_SAMPLE_RATE,
    MAX_STEP_COUNT,
} from '@engine/protocol/limits';
import { z } from 'zod';
import { nameSchema } from './name';

export const MAX_SLICE_COUNT = MAX_STEP_COUNT;

const sourceFrameSchema = z.int().min(0).max(MAX_SAMPLE_FRAMES);

/** What the library knows of one immutable audio file. */
export const soundSchema = z.object({
    /** SHA-256 of the WAV file, which is also its name in storage. */
    hash: z.string().regex(/^[0-9a-f]{64}$/),
    name: nameSchema,
    kind: z.enum(ENUMS.SampleKind),
    sourceType: z.enum(['builtin', 'imported', 'recorded', 'companion', 'downloaded']),
    sampleRate: z.int().min(1).max(MAX_SAMPLE_RATE),
    bitDepth: z.int().min(1).max(32),
    channels: z.literal([1, 2]),
    frames: z.int().min(1).max(MAX_SAMPLE_FRAMES),
    /** The loop's period. Handles and Cut can make it fractional. */
    bars: z.number().positive().max(MAX_LOOP_BARS).nullable(),
    /** Playback rate is scene BPM ÷ sourceBpm. Null ignores the tempo; slices keep their loop's. */
    sourceBpm: z.number().positive().max(100_000).nullable(),
});

const sliceSchema = z.object({
    /** Unique within the sample and stable while markers move, because steps refer to it. */
    id: z.int().min(0),
    startFrame: sourceFrameSchema,
    endFrame: sourceFrameSchema,
});

function createEnvelopeSchema(minValue: number) {
    const step = z.int().min(0).lt(ENVELOPE_STEP_COUNT);
    const value = z.number().min(minValue).max(1);
    return z.array(z.object({ step, value })).max(ENVELOPE_STEP_COUNT);
}

/** A sound with one pad's nondestructive edits. End frames are exclusive. */
export const sampleSchema = soundSchema
    .extend({
        gainDb: z.number().min(-24).max(24),
        /** Linear factor set by Normalize. */
        normalizeGain: z.number().positive().max(1e7),
        pan: z.number().min(-1).max(1),
        tuneSemis: z.int().min(-24).max(24),
        tuneCents: z.number().min(-50).max(50),
        attackMs: z.number().min(0).max(2000),
        /** 0 is off. */
        decayMs: z.number().min(0).max(5000),
        reversed: z.boolean(),
        keepPitch: z.boolean(),
        /** The range that Cut kept. The handles lie within it. */
        cutStartFrame: sourceFrameSchema,
        cutEndFrame: sourceFrameSchema,
        startFrame: sourceFrameSchema,
        endFrame: sourceFrameSchema,
        /** In order of position. */
        slices: z.array(sliceSchema).max(MAX_SLICE_COUNT),
        envelopes: z.object({ volume: createEnvelopeSchema(0), pan: createEnvelopeSchema(-1) }),
    })
    .refine(
        (sample) =>
            sample.cutStartFrame <= sample.startFrame &&
            sample.startFrame < sample.endFrame &&
            sample.endFrame <= sample.cutEndFrame &&
            sample.cutEndFrame <= sample.frames,
        'Expected cutStartFrame <= startFrame < endFrame <= cutEndFrame <= frames',
    );

export type Sound = z.infer<typeof soundSchema>;
export type Sample = z.infer<typeof sampleSchema>;
export type Slice = z.infer<typeof sliceSchema>;
export type EnvelopePoint = Sample['envelopes']['volume'][number];

export function createSample(sound: Sound): Sample {
    return {
        // Parsing drops the extra fields of a library entry.
        ...soundSchema.parse(sound),
        gainDb: 0,
        normalizeGain: 1,
        pan: 0,
        tuneSemis: 0,
        tuneCents: 0,
        attackMs: 0,
        decayMs: 0,
        reversed: false,
        keepPitch: false,
        cutStartFrame: 0,
        cutEndFrame: sound.frames,
        startFrame: 0,
        endFrame: sound.frames,
        slices: [],
        envelopes: { volume: [], pan: [] },
    };
}
