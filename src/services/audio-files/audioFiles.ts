/** Immutable WAV files, named by the SHA-256 of their bytes. */
import { runInTemporaryDirectory } from '@/services/files/temporaryFiles';
import { getServices } from '@/services/services';
import { createTaskQueue } from '@/utils/taskQueue';
import type { FileUri, JobOptions } from '@engine/EngineHost';
import { type HashedWavInfo, importWav } from '@engine/jobs/wavJobs';
import { AUDIO_DIRECTORY, getAudioPath } from './audioPaths';
import { retainAudioFile, suspendAudioCollection } from './garbageCollection';

// Two moves to one path must not overlap, because the second would delete the first's file.
const enqueueMove = createTaskQueue();

/** The stored file, else the one that ships with the app. A rejection's message is for the user. */
export async function resolveAudioUri(hash: string): Promise<FileUri> {
    const { fileStore, resolveBundledAudioUri } = getServices();
    const path = getAudioPath(hash);
    if (await fileStore.hasFile(path)) return fileStore.resolveUri(path);
    const bundledUri = await resolveBundledAudioUri(hash);
    if (bundledUri === null) throw new Error('A sound file is missing from this device.');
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

/** Validates the WAV at `uri` and stores a copy. Rejects with JobError, leaving no file. */
export function addAudioFile(uri: FileUri, options?: JobOptions): Promise<HashedWavInfo> {
    const { engineHost, fileStore } = getServices();
    return runInTemporaryDirectory(async (directory) => {
        const copyPath = `${directory}/import.wav`;
        const wavInfo = await importWav(engineHost, uri, fileStore.resolveUri(copyPath), options);
        await adoptAudioFile(copyPath, wavInfo.hash);
        return wavInfo;
    });
}

export async function listUnstoredHashes(hashes: string[]): Promise<string[]> {
    const { fileStore } = getServices();
    const areStored = await Promise.all(
        hashes.map((hash) => fileStore.hasFile(getAudioPath(hash))),
    );
    return hashes.filter((_, index) => !areStored[index]);
}

/**
 * Stores those of `hashes` that exist only in the app's bundle, which an update may change. A file
 * that is missing altogether is skipped, so that it does not keep the user from saving.
 */
export async function storeBundledAudio(hashes: string[], options: JobOptions = {}): Promise<void> {
    const unstoredHashes = await listUnstoredHashes(hashes);
    for (const [index, hash] of unstoredHashes.entries()) {
        const uri = await getServices().resolveBundledAudioUri(hash);
        if (uri !== null) await addAudioFile(uri, { signal: options.signal });
        options.onProgress?.((index + 1) / unstoredHashes.length);
    }
}
