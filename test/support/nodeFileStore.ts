import type { FileStore } from '@/services/files/FileStore';
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** A FileStore over `rootDirectory`, for scripts and tests. */
export function createNodeFileStore(rootDirectory: string): FileStore {
    const resolvePath = (...segments: string[]) => join(rootDirectory, ...segments);

    async function listFileNames(directoryPath: string): Promise<string[]> {
        if (!existsSync(resolvePath(directoryPath))) return [];
        const entries = await fs.readdir(resolvePath(directoryPath), { withFileTypes: true });
        return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
    }

    return {
        resolveUri: (path) => pathToFileURL(resolvePath(path)).href,
        async createDirectory(path) {
            await fs.mkdir(resolvePath(path), { recursive: true });
        },
        async listFiles(directoryPath) {
            const names = await listFileNames(directoryPath);
            return Promise.all(
                names.map(async (name) => ({
                    name,
                    sizeBytes: (await fs.stat(resolvePath(directoryPath, name))).size,
                })),
            );
        },
        listFileNames,
        hasFile: async (path) => existsSync(resolvePath(path)),
        readText: (path) => fs.readFile(resolvePath(path), 'utf8'),
        writeText: (path, text) => fs.writeFile(resolvePath(path), text),
        appendBytes: (path, bytes) => fs.appendFile(resolvePath(path), bytes),
        moveFile: (sourcePath, destinationPath) =>
            fs.rename(resolvePath(sourcePath), resolvePath(destinationPath)),
        deleteFile: (path) => fs.rm(resolvePath(path), { force: true }),
        deleteDirectory: (path) => fs.rm(resolvePath(path), { force: true, recursive: true }),
    };
}
