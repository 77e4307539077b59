import type { FileUri } from '@engine/EngineHost';

export interface FileEntry {
    name: string;
    sizeBytes: number;
}

/** The app's private storage. Paths are relative to its root, which iOS moves between launches. */
export interface FileStore {
    /** The URI by which engine jobs address `path`. Never store it. */
    resolveUri(path: string): FileUri;
    /** Creates missing parents too. Does nothing if the directory exists. */
    createDirectory(path: string): Promise<void>;
    /** Returns no entries if the directory is missing. */
    listFiles(directoryPath: string): Promise<FileEntry[]>;
    /** As listFiles(), without a storage call for each file's size. */
    listFileNames(directoryPath: string): Promise<string[]>;
    hasFile(path: string): Promise<boolean>;
    readText(path: string): Promise<string>;
    /** Not atomic: a kill or a full disk can leave the file truncated. */
    writeText(path: string, text: string): Promise<void>;
    /** Creates the file if it is missing. */
    appendBytes(path: string, bytes: Uint8Array): Promise<void>;
    /** Not atomic: an existing destination is deleted before the rename. */
    moveFile(sourcePath: string, destinationPath: string): Promise<void>;
    /** Does nothing if the file is missing. */
    deleteFile(path: string): Promise<void>;
    /** Deletes the contents too. Does nothing if the directory is missing. */
    deleteDirectory(path: string): Promise<void>;
}

/** Thrown by a write that found no room. The message is for the user. */
export class StorageFullError extends Error {
    override name = 'StorageFullError';

    constructor() {
        super('Storage is full. Free up some space, then try again.');
    }
}
