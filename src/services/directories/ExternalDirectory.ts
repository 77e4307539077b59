import type { FileUri } from '@engine/EngineHost';

/** Each purpose remembers its own granted directory. */
export type DirectoryPurpose = 'companion' | 'device';

export interface ExternalFile {
    name: string;
    /** Resolves to a URI that engine jobs can read. Pass it to releasePickedFile() afterwards. */
    openUri(): Promise<FileUri>;
}

/** A directory outside the app that the user has granted access to. */
export interface ExternalDirectory {
    name: string;
    listEntries(): Promise<{ directories: ExternalDirectory[]; files: ExternalFile[] }>;
}
