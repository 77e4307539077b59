import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { type FileStore, StorageFullError } from './FileStore';

const LOW_DISK_SPACE_BYTES = 16 * 1024 * 1024;

function getFile(path: string): File {
    return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
    return new Directory(Paths.document, path);
}

function listDirectoryFiles(path: string): File[] {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

/** Native write errors carry only a localized message, so free space identifies a full disk. */
async function runWrite(write: () => void | Promise<void>): Promise<void> {
    try {
        await write();
    } catch (error) {
        throw Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES ? new StorageFullError() : error;
    }
}

// On iOS, File.write with `append` raises an Objective-C exception when the disk is full.
function appendToFile(file: File, bytes: Uint8Array): void {
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    try {
        handle.writeBytes(bytes);
    } finally {
        handle.close();
    }
}

/** The app's document directory. */
export function createFileStore(): FileStore {
    return {
        resolveUri: (path) => getFile(path).uri,
        createDirectory: (path) =>
            runWrite(() => {
                const directory = getDirectory(path);
                if (!directory.exists) directory.create({ intermediates: true });
            }),
        listFiles: async (directoryPath) =>
            listDirectoryFiles(directoryPath).map((file) => ({
                name: file.name,
                sizeBytes: file.size,
            })),
        listFileNames: async (directoryPath) =>
            listDirectoryFiles(directoryPath).map((file) => file.name),
        hasFile: async (path) => getFile(path).exists,
        readText: (path) => getFile(path).text(),
        writeText: (path, text) => runWrite(() => getFile(path).write(text)),
        appendBytes: (path, bytes) => runWrite(() => appendToFile(getFile(path), bytes)),
        moveFile: (sourcePath, destinationPath) =>
            runWrite(() => getFile(sourcePath).move(getFile(destinationPath), { overwrite: true })),
        async deleteFile(path) {
            const file = getFile(path);
            if (file.exists) file.delete();
        },
        async deleteDirectory(path) {
            const directory = getDirectory(path);
            if (directory.exists) directory.delete();
        },
    };
}
