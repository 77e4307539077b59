import { nameSchema } from '@/music/name';
import { z } from 'zod';

export const remoteKeySchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/);

export const catalogueSceneSchema = z.object({
    remoteKey: remoteKeySchema,
    name: nameSchema.min(1),
    bpm: z.number().positive(),
    sizeBytes: z.int().positive(),
});

export type CatalogueScene = z.infer<typeof catalogueSceneSchema>;

export interface CatalogueClient {
    list(signal?: AbortSignal): Promise<CatalogueScene[]>;
    /**
     * Resolves to the FileStore path of the scene file, in a temporary directory that the caller
     * discards. A download that fails or is aborted leaves no file.
     */
    download(
        remoteKey: string,
        onProgress: (receivedBytes: number) => void,
        signal?: AbortSignal,
    ): Promise<string>;
}
