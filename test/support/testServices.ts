import { installServices, type Services } from '@/services/services';
import { getFactoryAudioPath } from '@content/paths';
import { afterAll } from '@jest/globals';
import { existsSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createNodeFileStore } from './nodeFileStore';

const testDirectories: string[] = [];

afterAll(() => {
    for (const directory of testDirectories) rmSync(directory, { recursive: true, force: true });
});

/** An empty directory that is deleted after the test file has run. */
export function createTestDirectory(): string {
    const directory = mkdtempSync(path.join(tmpdir(), 'beatslate-'));
    testDirectories.push(directory);
    return directory;
}

/** The relative path of every file under `directory`, sorted. */
export function listFilePaths(directory: string): string[] {
    return Array.from(readdirSync(directory, { recursive: true, encoding: 'utf8' }))
        .filter((entryPath) => statSync(path.join(directory, entryPath)).isFile())
        .sort();
}

/** Empty storage and the factory sounds. A test passes whichever other services it uses. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
    const services: Partial<Services> = {
        fileStore: overrides.fileStore ?? createNodeFileStore(createTestDirectory()),
        async resolveBundledAudioUri(hash) {
            const audioPath = getFactoryAudioPath(hash);
            return existsSync(audioPath) ? pathToFileURL(audioPath).href : null;
        },
        ...overrides,
    };
    return services as Services;
}

export function installTestServices(overrides?: Partial<Services>): Services {
    const services = createTestServices(overrides);
    installServices(services);
    return services;
}
