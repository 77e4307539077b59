/** Deletes audio files that nothing uses. In any doubt it deletes nothing. */
import { getServices } from '@/services/services';
import { createTaskQueue } from '@/utils/taskQueue';
import { AUDIO_DIRECTORY, getAudioPath, parseAudioFileName } from './audioPaths';

/** Collection does nothing until all of these have registered. */
const AUDIO_USER_NAMES = ['scenes', 'library'] as const;

type AudioUserName = (typeof AUDIO_USER_NAMES)[number];

/** Must reject if it cannot tell, for example because its index is unreadable. */
type ListUsedHashes = () => Promise<string[]>;

const audioUsers = new Map<AudioUserName, ListUsedHashes>();
/** Added since the app started, and perhaps not yet in any index, like a file in the import sheet. */
const retainedHashes = new Set<string>();
const enqueueDeletion = createTaskQueue();
let suspensionCount = 0;
/** Changes whenever the hashes that a running collection has listed may be out of date. */
let generation = 0;

export function registerAudioUser(name: AudioUserName, listUsedHashes: ListUsedHashes): void {
    audioUsers.set(name, listUsedHashes);
}

/** Protects a file until the next start, or until collectAudioGarbage() is given its hash. */
export function retainAudioFile(hash: string): void {
    retainedHashes.add(hash);
}

/** No audio file is deleted while `task` runs. */
export async function suspendAudioCollection<T>(task: () => Promise<T>): Promise<T> {
    suspensionCount++;
    generation++;
    try {
        // Waits for a deletion that has already begun.
        await enqueueDeletion(async () => {});
        return await task();
    } finally {
        suspensionCount--;
    }
}

async function listUnusedHashes(): Promise<string[]> {
    const fileNames = await getServices().fileStore.listFileNames(AUDIO_DIRECTORY);
    const hashLists = await Promise.all([...audioUsers.values()].map((listHashes) => listHashes()));
    const usedHashes = new Set([...hashLists.flat(), ...retainedHashes]);
    return fileNames
        .flatMap((fileName) => parseAudioFileName(fileName) ?? [])
        .filter((hash) => !usedHashes.has(hash));
}

/** `releasedHashes` are the files of whatever the caller has just deleted. Never rejects. */
export async function collectAudioGarbage(releasedHashes: string[] = []): Promise<void> {
    const startGeneration = ++generation;
    if (suspensionCount > 0 || audioUsers.size < AUDIO_USER_NAMES.length) return;
    for (const hash of releasedHashes) retainedHashes.delete(hash);
    try {
        for (const hash of await listUnusedHashes()) {
            if (generation !== startGeneration) return;
            await enqueueDeletion(() => getServices().fileStore.deleteFile(getAudioPath(hash)));
        }
    } catch {
        // The files stay until a later collection can tell that they are unused.
    }
}
