import { type CatalogueScene, remoteKeySchema } from '@/services/catalogue/CatalogueClient';
import { verifySceneFile } from '@/services/scenes/sceneFile';
import type { EngineHost } from '@engine/EngineHost';
import { createHash } from 'node:crypto';
import { createReadStream, type Stats } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

const EXTENSION = '.beatslate';

export interface PublishedScene {
    listing: CatalogueScene;
    path: string;
    /** From the content, so that every replica gives the same one. */
    etag: string;
    fileVersion: string;
}

export type ListPublishedScenes = () => Promise<PublishedScene[]>;

/** Changes when a file is replaced or written to. */
export function getFileVersion({ ino, size, mtimeMs, ctimeMs }: Stats): string {
    return [ino, size, mtimeMs, ctimeMs].join('/');
}

async function hashFile(path: string): Promise<string> {
    const hash = createHash('sha256');
    for await (const chunk of createReadStream(path)) hash.update(chunk);
    return hash.digest('hex');
}

async function validateFile(host: EngineHost, path: string, stats: Stats): Promise<PublishedScene> {
    if (!stats.isFile()) throw new Error('Expected a regular file');
    const remoteKey = basename(path, EXTENSION);
    if (!remoteKeySchema.safeParse(remoteKey).success) {
        throw new Error('Expected a name of up to 64 lowercase letters, digits and hyphens');
    }
    const { name, bpm } = await verifySceneFile(host, pathToFileURL(path).href);
    return {
        listing: { remoteKey, name, bpm, sizeBytes: stats.size },
        path,
        etag: `"${await hashFile(path)}"`,
        fileVersion: getFileVersion(stats),
    };
}

/** Each call sees the directory as it is now. A file is validated once for each of its versions. */
export function createSceneScanner(
    directory: string,
    host: EngineHost,
    logMessage: (message: string) => void,
): ListPublishedScenes {
    let resultsByFile = new Map<string, PublishedScene | null>();
    let runningScan: Promise<PublishedScene[]> | null = null;

    async function validateOrSkip(path: string, stats: Stats): Promise<PublishedScene | null> {
        return validateFile(host, path, stats).catch((error: Error) => {
            logMessage(`Skipped ${JSON.stringify(basename(path))}: ${error.message}`);
            return null;
        });
    }

    async function scanDirectory(): Promise<PublishedScene[]> {
        const fileNames = (await readdir(directory)).filter((name) => name.endsWith(EXTENSION));
        const results: typeof resultsByFile = new Map();
        for (const fileName of fileNames.sort()) {
            const path = join(directory, fileName);
            // The file may have been removed since readdir().
            const stats = await stat(path).catch(() => null);
            if (!stats) continue;
            const cacheKey = `${fileName}/${getFileVersion(stats)}`;
            const cachedResult = resultsByFile.get(cacheKey);
            const isCached = cachedResult !== undefined;
            results.set(cacheKey, isCached ? cachedResult : await validateOrSkip(path, stats));
        }
        resultsByFile = results;
        return [...results.values()].filter((scene) => scene !== null);
    }

    // Concurrent requests share one scan.
    return () => {
        runningScan ??= scanDirectory().finally(() => (runningScan = null));
        return runningScan;
    };
}
