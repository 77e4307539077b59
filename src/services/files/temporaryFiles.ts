import { getServices } from '@/services/services';
import { createId } from '@/utils/id';

const TEMPORARY_ROOT = 'temporary';

/** Returns the path of an empty directory that lasts until the next start at most. */
export async function createTemporaryDirectory(): Promise<string> {
    const path = `${TEMPORARY_ROOT}/${createId()}`;
    await getServices().fileStore.createDirectory(path);
    return path;
}

/** Deletes the directory, with whatever `task` left in it, when `task` settles. */
export async function runInTemporaryDirectory<T>(task: (path: string) => Promise<T>): Promise<T> {
    const path = await createTemporaryDirectory();
    try {
        return await task(path);
    } finally {
        await discardTemporaryDirectory(path);
    }
}

/** Never rejects, so that it hides no result. The next start deletes what it could not. */
export async function discardTemporaryDirectory(path: string): Promise<void> {
    await Promise.allSettled([getServices().fileStore.deleteDirectory(path)]);
}

/** Call at start-up, before anything creates a temporary directory. */
export function purgeTemporaryFiles(): Promise<void> {
    return discardTemporaryDirectory(TEMPORARY_ROOT);
}
