import { ENUMS } from '@engine/protocol/enums';
import {
    EFFECT_SLOT_COUNT,
    MAX_BPM,
    MAX_SONG_ENTRY_BARS,
    MAX_SONG_ENTRY_COUNT,
    MAX_SWING,
    MIN_BPM,
    PAD_COUNT,
    SECTION_COUNT,
} from '@engine/protocol/limits';
import { z } from 'zod';
import { nameSchema } from './name';
import { createEmptyPad, padSchema, variationIndexSchema } from './pad';
import { stepGridSchema } from './pattern';

export const SCALE_MODES = [
    'major',
    'minor',
    'dorian',
    'phrygian',
    'mixolydian',
    'harmonicMinor',
    'majorPentatonic',
    'minorPentatonic',
    'blues',
] as const;

const unitSchema = z.number().min(0).max(1);
const padIndexesSchema = z.array(z.int().min(0).lt(PAD_COUNT)).max(PAD_COUNT);

const effectSchema = z.object({ type: z.enum(ENUMS.EffectType), x: unitSchema, y: unitSchema });
/** The leading effect, then the chained one. */
const effectSlotSchema = z.tuple([effectSchema, effectSchema]);

const sectionSchema = z.object({
    name: nameSchema,
    activePadIndexes: padIndexesSchema,
    mutedPadIndexes: padIndexesSchema,
    variationIndexes: z.array(variationIndexSchema).length(PAD_COUNT),
});

const songEntrySchema = z.object({
    sectionIndex: z.int().min(0).lt(SECTION_COUNT),
    bars: z.int().min(1).max(MAX_SONG_ENTRY_BARS),
});

const scaleSchema = z.object({
    /** Pitch class: 0 is C. */
    root: z.int().min(0).max(11),
    mode: z.enum(SCALE_MODES),
});

export const sceneSchema = z
    .object({
        id: z.string().regex(/^[a-z0-9][a-z0-9-]{0,79}$/),
        name: nameSchema.min(1),
        bpm: z.number().min(MIN_BPM).max(MAX_BPM),
        swing: z.number().min(0).max(MAX_SWING),
        source: z.enum(['builtin', 'downloaded', 'user']),
        createdAt: z.iso.datetime(),
        updatedAt: z.iso.datetime(),
        masterVolume: unitSchema,
        pads: z.array(padSchema).length(PAD_COUNT),
        /** The Loop pads that Play starts. Written on save, since launching is not an edit. */
        activePadIndexes: padIndexesSchema,
        effectSlots: z.array(effectSlotSchema).length(EFFECT_SLOT_COUNT),
        sections: z.array(sectionSchema).max(SECTION_COUNT),
        song: z.array(songEntrySchema).max(MAX_SONG_ENTRY_COUNT),
        chanceSeed: z.int32().min(0),
        noteRepeat: stepGridSchema.nullable(),
        velocityFromPosition: z.boolean(),
        scaleLock: scaleSchema.nullable(),
    })
    .refine(
        (scene) => scene.song.every((entry) => entry.sectionIndex < scene.sections.length),
        'Expected each song entry to have the sectionIndex of an existing section',
    );

export type Scene = z.infer<typeof sceneSchema>;
export type Effect = z.infer<typeof effectSchema>;
export type EffectSlot = z.infer<typeof effectSlotSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type SongEntry = z.infer<typeof songEntrySchema>;
export type Scale = z.infer<typeof scaleSchema>;

export const DEFAULT_BPM = 120;
export const NO_EFFECT: Effect = { type: 'none', x: 0.5, y: 0.5 };

export function createEmptyScene(identity: Pick<Scene, 'id' | 'name' | 'createdAt'>): Scene {
    return {
        ...identity,
        updatedAt: identity.createdAt,
        source: 'user',
        bpm: DEFAULT_BPM,
        swing: 0,
        masterVolume: 1,
        pads: Array.from({ length: PAD_COUNT }, (_, padIndex) => createEmptyPad(padIndex)),
        activePadIndexes: [],
        effectSlots: Array.from({ length: EFFECT_SLOT_COUNT }, () => [NO_EFFECT, NO_EFFECT]),
        sections: [],
        song: [],
        chanceSeed: 1,
        noteRepeat: null,
        velocityFromPosition: false,
        scaleLock: null,
    };
}

/** The distinct audio files that a scene uses. */
export function listSceneHashes(scene: Scene): string[] {
    return [...new Set(scene.pads.flatMap((pad) => (pad.sample ? [pad.sample.hash] : [])))];
}
