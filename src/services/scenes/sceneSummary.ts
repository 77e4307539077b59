import { nameSchema } from '@/music/name';
import { padSchema } from '@/music/pad';
import { type Scene, sceneSchema } from '@/music/scene';
import { z } from 'zod';

/** What lists and garbage collection need to know of a scene. */
export const sceneSummarySchema = z.object({
    id: z.string(),
    name: nameSchema,
    bpm: z.number(),
    source: sceneSchema.shape.source,
    updatedAt: z.string(),
    /** Null for an empty pad. */
    pads: z.array(z.object({ color: padSchema.shape.color, hash: z.string() }).nullable()),
});

export type SceneSummary = z.infer<typeof sceneSummarySchema>;

export function summarizeScene({ id, name, bpm, source, updatedAt, pads }: Scene): SceneSummary {
    const padSummaries = pads.map(({ color, sample }) => sample && { color, hash: sample.hash });
    return { id, name, bpm, source, updatedAt, pads: padSummaries };
}

export function listSummaryHashes(summary: SceneSummary): string[] {
    return summary.pads.flatMap((pad) => pad?.hash ?? []);
}
