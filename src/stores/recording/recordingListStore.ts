import {
    deleteRecordingFiles,
    listRecordings,
    type Recording,
    updateRecordingEntry,
} from '@/services/recordings/sessionFiles';
import { getIsFullEdition, subscribeToEdition } from '@/stores/editions/editionStore';
import { createTaskQueue } from '@/utils/taskQueue';
import { create } from 'zustand';

interface RecordingListState {
    loadState: 'loading' | 'ready' | 'failed';
    recordings: Recording[];
}

export const useRecordingListStore = create<RecordingListState>(() => ({
    loadState: 'loading',
    recordings: [],
}));

const enqueueChange = createTaskQueue();

async function readRecordings(): Promise<void> {
    try {
        const recordings = (await listRecordings()).filter(({ durationMs }) => durationMs > 0);
        useRecordingListStore.setState({ loadState: 'ready', recordings });
    } catch {
        useRecordingListStore.setState({ loadState: 'failed' });
    }
}

/** Never rejects: a failure shows in `loadState`. */
export function refreshRecordings(): Promise<void> {
    return enqueueChange(readRecordings);
}

/** Runs one change at a time, and then updates the list whether or not it succeeded. */
export function changeRecordings<T>(change: () => Promise<T>): Promise<T> {
    return enqueueChange(() => change().finally(readRecordings));
}

async function clearTemporaryMarks(): Promise<void> {
    if (!getIsFullEdition()) return;
    for (const { id, isTemporary } of await listRecordings()) {
        if (isTemporary) await updateRecordingEntry(id, { isTemporary: false });
    }
}

async function purgeRecordings(): Promise<void> {
    await clearTemporaryMarks();
    for (const { id, isTemporary, durationMs } of await listRecordings()) {
        if (isTemporary || durationMs === 0) await deleteRecordingFiles(id);
    }
}

/** Call at start-up, before a session can begin. The next start repeats whatever fails. */
export async function startRecordingList(): Promise<void> {
    subscribeToEdition(() => void Promise.allSettled([changeRecordings(clearTemporaryMarks)]));
    await Promise.allSettled([changeRecordings(purgeRecordings)]);
}
