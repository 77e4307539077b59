/** Microphone takes, from when they are recorded until they are among the library's files. */
import type { Sound } from '@/music/sample';
import { createTemporaryDirectory } from '@/services/files/temporaryFiles';
import { getServices } from '@/services/services';
import { createId } from '@/utils/id';
import { JobError, type JobErrorCode } from '@engine/jobs/JobError';
import { importWav } from '@engine/jobs/wavJobs';

const TAKE_DIRECTORY = 'takes';
/** What a take reads as if it ended before any audio was written. */
const EMPTY_TAKE_ERRORS: JobErrorCode[] = ['emptyFile', 'notWav', 'missingAudio'];

export interface LoopTakeLength {
    bars: number;
    bpm: number;
}

/** After a kill, listUnstoredTakePaths() finds the take unless it is temporary. */
export async function createTakePath(isTemporary: boolean): Promise<string> {
    if (isTemporary) return `${await createTemporaryDirectory()}/take.wav`;
    await getServices().fileStore.createDirectory(TAKE_DIRECTORY);
    return `${TAKE_DIRECTORY}/${createId()}.wav`;
}

export async function listUnstoredTakePaths(): Promise<string[]> {
    const files = await getServices().fileStore.listFiles(TAKE_DIRECTORY);
    return files.map((file) => `${TAKE_DIRECTORY}/${file.name}`);
}

/** Hashes the take. One without audio is deleted, and gives null. */
export async function readTakeSound(
    path: string,
    name: string,
    loop: LoopTakeLength | null,
): Promise<Sound | null> {
    const { engineHost, fileStore } = getServices();
    const info = await importWav(engineHost, fileStore.resolveUri(path), null).catch((error) => {
        if (error instanceof JobError && EMPTY_TAKE_ERRORS.includes(error.code)) return null;
        throw error;
    });
    if (!info) {
        await fileStore.deleteFile(path);
        return null;
    }
    const { acid, ...format } = info;
    return {
        ...format,
        name,
        sourceType: 'recorded',
        kind: loop ? 'loop' : 'oneShot',
        bars: loop?.bars ?? null,
        sourceBpm: loop?.bpm ?? null,
    };
}
