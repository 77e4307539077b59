/**
 * Crash-safe JSON files. A write goes to `<path>.new` and is then moved into place, so `<path>` is
 * always whole. The move is not atomic: if `<path>` is missing, a whole `<path>.new` is the document.
 */
import { getServices } from '@/services/services';
import { parseJson } from '@/utils/json';
import { createTaskQueue, type EnqueueTask } from '@/utils/taskQueue';
import type { z } from 'zod';
import { getParentPath } from './paths';

const PENDING_SUFFIX = '.new';

const queuesByPath = new Map<string, EnqueueTask>();

function runExclusively<T>(path: string, task: () => Promise<T>): Promise<T> {
    const enqueueTask = queuesByPath.get(path) ?? createTaskQueue();
    queuesByPath.set(path, enqueueTask);
    return enqueueTask(task);
}

async function readPendingText(path: string): Promise<string | null> {
    const { fileStore } = getServices();
    if (!(await fileStore.hasFile(path + PENDING_SUFFIX))) return null;
    const text = await fileStore.readText(path + PENDING_SUFFIX);
    // No proper prefix of a JSON object or array parses, so this detects truncation.
    return parseJson(text) === undefined ? null : text;
}

async function readCurrentText(path: string): Promise<string | null> {
    const { fileStore } = getServices();
    return (await fileStore.hasFile(path)) ? fileStore.readText(path) : readPendingText(path);
}

/** Escapes non-ASCII text: iOS cannot read a file that was cut inside a UTF-8 sequence. */
function serializeDocument(value: object): string {
    return JSON.stringify(value).replace(
        /[\u0080-\uffff]/g,
        (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

async function replaceDocument(path: string, value: object): Promise<void> {
    const { fileStore } = getServices();
    const pendingPath = path + PENDING_SUFFIX;
    if (!(await fileStore.hasFile(path))) {
        await fileStore.createDirectory(getParentPath(path));
        // An interrupted move leaves the only copy where this write is about to go.
        if ((await readPendingText(path)) !== null) await fileStore.moveFile(pendingPath, path);
    }
    await fileStore.writeText(pendingPath, serializeDocument(value));
    await fileStore.moveFile(pendingPath, path);
}

function parseDocument<T>(text: string | null, schema: z.ZodType<T>): T | null {
    return text === null ? null : schema.parse(JSON.parse(text));
}

/** Resolves to null if there is no such document. */
export function readDocumentText(path: string): Promise<string | null> {
    return runExclusively(path, () => readCurrentText(path));
}

/** Resolves to null if there is no such document, and rejects if it does not match `schema`. */
export async function readDocument<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
    return parseDocument(await readDocumentText(path), schema);
}

/** Creates missing directories. Writes to one path apply in the order of their calls. */
export function writeDocument(path: string, value: object): Promise<void> {
    return runExclusively(path, () => replaceDocument(path, value));
}

/** Reads, updates and writes as one step. Rejects rather than overwrite an unreadable document. */
export function updateDocument<T extends object>(
    path: string,
    schema: z.ZodType<T>,
    update: (current: T | null) => T,
): Promise<T> {
    return runExclusively(path, async () => {
        const value = update(parseDocument(await readCurrentText(path), schema));
        await replaceDocument(path, value);
        return value;
    });
}

export function deleteDocument(path: string): Promise<void> {
    return runExclusively(path, async () => {
        const { fileStore } = getServices();
        // In the other order, a kill would turn the pending file into the document.
        await fileStore.deleteFile(path + PENDING_SUFFIX);
        await fileStore.deleteFile(path);
    });
}

/** Includes documents whose first write was interrupted; reading those gives null. */
export async function listDocumentNames(directoryPath: string): Promise<string[]> {
    const fileNames = await getServices().fileStore.listFileNames(directoryPath);
    const names = fileNames.map((name) =>
        name.endsWith(PENDING_SUFFIX) ? name.slice(0, -PENDING_SUFFIX.length) : name,
    );
    return [...new Set(names)];
}
