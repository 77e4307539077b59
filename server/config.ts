import { CATALOGUE_DIRECTORY } from '@content/paths';
import { statSync } from 'node:fs';
import { z } from 'zod';

export interface ServerConfig {
    host: string;
    /** 0 picks a free port. */
    port: number;
    sceneDirectory: string;
}

const environmentSchema = z.object({
    // An empty HOST would listen on every interface.
    HOST: z.string().min(1).default('127.0.0.1'),
    PORT: z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(65_535)).default(8082),
    SCENE_DIRECTORY: z.string().min(1).default(CATALOGUE_DIRECTORY),
});

export function readServerConfig(environment: Partial<Record<string, string>>): ServerConfig {
    const { data, error } = environmentSchema.safeParse(environment);
    if (error) throw new Error(`Invalid environment:\n${z.prettifyError(error)}`);
    if (!statSync(data.SCENE_DIRECTORY, { throwIfNoEntry: false })?.isDirectory()) {
        throw new Error(`SCENE_DIRECTORY is not a directory: ${data.SCENE_DIRECTORY}`);
    }
    return { host: data.HOST, port: data.PORT, sceneDirectory: data.SCENE_DIRECTORY };
}
