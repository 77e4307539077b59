/** Synchronous file access, which browsers allow only in a Worker. */
import { getFileHandle } from './handles';

// TypeScript declares these only in its WebWorker library, which conflicts with DOM.
export interface SyncAccessHandle {
    getSize(): number;
    read(bytes: Uint8Array, options: { at: number }): number;
    write(bytes: Uint8Array, options: { at: number }): number;
    truncate(size: number): void;
    flush(): void;
    close(): void;
}
interface WorkerFileHandle extends FileSystemFileHandle {
    createSyncAccessHandle(options: { mode: AccessMode }): Promise<SyncAccessHandle>;
}
export type AccessMode = 'read-only' | 'readwrite';

/** Chromium never settles createSyncAccessHandle() if the file handle is garbage collected first. */
const openingFileHandles = new Set<WorkerFileHandle>();

/** Mode 'readwrite' creates a missing file. */
export async function openSyncAccessHandle(
    path: string,
    mode: AccessMode,
): Promise<SyncAccessHandle> {
    const create = mode === 'readwrite';
    const fileHandle = (await getFileHandle(path, { create })) as WorkerFileHandle;
    openingFileHandles.add(fileHandle);
    try {
        return await fileHandle.createSyncAccessHandle({ mode });
    } finally {
        openingFileHandles.delete(fileHandle);
    }
}
