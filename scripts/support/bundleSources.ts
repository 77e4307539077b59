import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Metro names sources from the repository root, with a leading slash.
const RELEASE_ENTRY = '/index.tsx';
const DEV_SOURCE = /^\/(dev|test|e2e|__mocks__)\//;

export function listSourceMapPaths(exportDirectory: string): string[] {
    return readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
        .filter((filePath) => filePath.endsWith('.map'))
        .map((filePath) => path.join(exportDirectory, filePath));
}

/** Throws unless the export's source maps name the release entry and no dev or test module. */
export function checkBundleSources(exportDirectory: string): void {
    const sources = listSourceMapPaths(exportDirectory).flatMap(
        (mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources,
    );
    const devSources = sources.filter((source) => DEV_SOURCE.test(source));
    if (devSources.length > 0) {
        throw new Error(`The bundles in ${exportDirectory} contain ${devSources.join(', ')}`);
    }
    if (!sources.includes(RELEASE_ENTRY)) {
        throw new Error(`No source map in ${exportDirectory} names ${RELEASE_ENTRY}`);
    }
}
