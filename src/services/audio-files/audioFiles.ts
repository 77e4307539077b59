/** Immutable WAV files, named by the SHA-256 of their bytes. */
import { getServices } from '@/services/services';
import { createTaskQueue } from '@/utils/taskQueue';
import type { FileUri } from '@engine/EngineHost';
import { AUDIO_DIRECTORY, getAudioPath } from './audioPaths';
import { retainAudioFile, suspendAudioCollection } from './garbageCollection';

/** The message is for the user. */
export class MissingAudioError extends Error {
    override name = 'MissingAudioError';

    constructor(readonly hash: string) {
        super('A sound file is missing from this device.');
    }
}

// Two moves to one path must not overlap, because the second would delete the first's file.
const enqueueMove = createTaskQueue();

/** The stored file, else the one that ships with the app. Rejects with MissingAudioError. */
export async function resolveAudioUri(hash: string): Promise<FileUri> {
    const { fileStore, resolveBundledAudioUri } = getServices();
    const path = getAudioPath(hash);
    if (await fileStore.hasFile(path)) return fileStore.resolveUri(path);
    const bundledUri = await resolveBundledAudioUri(hash);
    if (bundledUri === null) throw new MissingAudioError(hash);
    return bundledUri;
}

/** Moves the whole WAV file at `sourcePath`, whose hash is `hash`, among the audio files. */
export function adoptAudioFile(sourcePath: string, hash: string): Promise<void> {
    const { fileStore } = getServices();
    const moveUnlessStored = async () => {
        if (await fileStore.hasFile(getAudioPath(hash))) return fileStore.deleteFile(sourcePath);
        await fileStore.createDirectory(AUDIO_DIRECTORY);
        await fileStore.moveFile(sourcePath, getAudioPath(hash));
    };
    retainAudioFile(hash);
    return suspendAudioCollection(() => enqueueMove(moveUnlessStored));
}
