import type { DirectoryPurpose, ExternalDirectory, ExternalFile } from './ExternalDirectory';

// The File System Access API, which TypeScript's DOM library omits.
type GrantedHandle = FileSystemDirectoryHandle & { requestPermission(): Promise<PermissionState> };
declare const showDirectoryPicker: (options: { id: string }) => Promise<GrantedHandle>;

/** A handle can be stored only in IndexedDB. */
const DATABASE_NAME = 'granted-directories';
const STORE_NAME = 'handles';

function waitForRequest<T>(request: IDBRequest<T>): Promise<T> {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}

async function openHandleStore(): Promise<IDBObjectStore> {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    const database = await waitForRequest(request);
    return database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
}

async function listHandleEntries(handle: FileSystemDirectoryHandle) {
    const directories: ExternalDirectory[] = [];
    const files: ExternalFile[] = [];
    for await (const entry of handle.values()) {
        const { name } = entry;
        if (entry.kind === 'directory') {
            directories.push({ name, listEntries: () => listHandleEntries(entry) });
        } else {
            files.push({ name, openUri: async () => URL.createObjectURL(await entry.getFile()) });
        }
    }
    return { directories, files };
}

function wrapGrantedHandle(handle: GrantedHandle): ExternalDirectory {
    return {
        name: handle.name,
        async listEntries() {
            await handle.requestPermission();
            return listHandleEntries(handle);
        },
    };
}

export async function pickDirectory(purpose: DirectoryPurpose): Promise<ExternalDirectory> {
    const handle = await showDirectoryPicker({ id: purpose });
    await waitForRequest((await openHandleStore()).put(handle, purpose));
    return wrapGrantedHandle(handle);
}

export async function restoreDirectory(
    purpose: DirectoryPurpose,
): Promise<ExternalDirectory | null> {
    const handle = await waitForRequest<GrantedHandle | undefined>(
        (await openHandleStore()).get(purpose),
    );
    return handle ? wrapGrantedHandle(handle) : null;
}
