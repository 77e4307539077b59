import { type FileEntry, type FileStore, StorageFullError } from './FileStore';
import { getDirectoryHandle, getFile, getFileHandle } from './opfs/handles';
import type { WriteRequest, WriteResponse } from './opfs/writeWorker';
import { getFileName, getParentPath } from './paths';

// Missing from TypeScript's DOM library. Safari implements only this overload of move().
interface MovableFileHandle extends FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function catchNotFound<T>(operation: Promise<T>): Promise<T | undefined> {
    try {
        return await operation;
    } catch (error) {
        if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
        throw error;
    }
}

function throwWriteError(error: Error): never {
    throw error.name === 'QuotaExceededError' ? new StorageFullError() : error;
}

async function listFileHandles(directoryPath: string): Promise<FileSystemFileHandle[]> {
    const directory = await catchNotFound(getDirectoryHandle(directoryPath));
    if (!directory) return [];
    const handles: FileSystemFileHandle[] = [];
    for await (const handle of directory.values()) {
        if (handle.kind === 'file') handles.push(handle);
    }
    return handles;
}

async function listFiles(directoryPath: string): Promise<FileEntry[]> {
    const handles = await listFileHandles(directoryPath);
    // A file can be moved or deleted while the directory is being listed.
    const files = await Promise.all(handles.map((handle) => catchNotFound(handle.getFile())));
    return files.flatMap((file) => (file ? [{ name: file.name, sizeBytes: file.size }] : []));
}

async function deleteEntry(path: string): Promise<void> {
    const parent = await catchNotFound(getDirectoryHandle(getParentPath(path)));
    if (parent) await catchNotFound(parent.removeEntry(getFileName(path), { recursive: true }));
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const source = (await getFileHandle(sourcePath)) as MovableFileHandle;
    const directory = await getDirectoryHandle(getParentPath(destinationPath));
    // Browsers differ on whether move() overwrites.
    await deleteEntry(destinationPath);
    await source.move(directory, getFileName(destinationPath)).catch(throwWriteError);
}

function startWriteWorker(): (request: WriteRequest) => Promise<void> {
    const worker = new Worker(new URL('./opfs/writeWorker', window.location.href));
    const pendingResolvers = new Set<(response: WriteResponse) => void>();
    let workerFailure: WriteResponse = null;
    worker.onerror = () => {
        workerFailure = { name: 'Error', message: 'The write worker failed' };
        for (const resolve of pendingResolvers) resolve(workerFailure);
    };

    async function sendRequest(request: WriteRequest): Promise<WriteResponse> {
        if (workerFailure) return workerFailure;
        const { port1, port2 } = new MessageChannel();
        worker.postMessage(request, [port2]);
        return new Promise((resolve) => {
            pendingResolvers.add(resolve);
            port1.onmessage = ({ data }) => {
                pendingResolvers.delete(resolve);
                port1.close();
                resolve(data);
            };
        });
    }

    let persistenceRequest: Promise<boolean> | undefined;
    return async (request) => {
        // Asks the browser not to evict the files. Firefox prompts, so it waits for a first write.
        persistenceRequest ??= navigator.storage.persist();
        const failure = await sendRequest(request);
        if (failure) throwWriteError(new DOMException(failure.message, failure.name));
    };
}

/** The browser's origin private file system (OPFS). */
export function createFileStore(): FileStore {
    const writeFile = startWriteWorker();
    return {
        resolveUri: (path) => `opfs:/${path}`,
        async createDirectory(path) {
            await getDirectoryHandle(path, { create: true }).catch(throwWriteError);
        },
        listFiles,
        listFileNames: async (path) => (await listFileHandles(path)).map(({ name }) => name),
        hasFile: async (path) => (await catchNotFound(getFileHandle(path))) !== undefined,
        readText: async (path) => (await getFile(path)).text(),
        writeText: (path, text) =>
            writeFile({ path, bytes: new TextEncoder().encode(text), mode: 'replace' }),
        appendBytes: (path, bytes) => writeFile({ path, bytes, mode: 'append' }),
        moveFile,
        deleteFile: deleteEntry,
        deleteDirectory: deleteEntry,
    };
}
