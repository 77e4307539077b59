import type { DirectoryPurpose, ExternalDirectory } from '@/services/directories/ExternalDirectory';
import { pickDirectory, restoreDirectory } from '@/services/directories/grantedDirectories';
import { createId } from '@/utils/id';
import { create } from 'zustand';

export type DirectoryGrant =
    | { state: 'unknown' | 'absent' | 'refused' }
    | { state: 'granted'; id: string; directory: ExternalDirectory };

const useDirectoryStore = create<Record<DirectoryPurpose, DirectoryGrant>>(() => ({
    companion: { state: 'unknown' },
    device: { state: 'unknown' },
}));

export function useDirectoryGrant(purpose: DirectoryPurpose): DirectoryGrant {
    return useDirectoryStore((grants) => grants[purpose]);
}

function setGrant(purpose: DirectoryPurpose, grant: DirectoryGrant): void {
    useDirectoryStore.setState({ [purpose]: grant });
}

export async function loadDirectoryGrant(purpose: DirectoryPurpose): Promise<void> {
    if (useDirectoryStore.getState()[purpose].state !== 'unknown') return;
    const directory = await restoreDirectory(purpose).catch(() => null);
    setGrant(
        purpose,
        directory ? { state: 'granted', id: createId(), directory } : { state: 'absent' },
    );
}

/** Cancelling the picker keeps a directory that is already granted. */
export async function chooseDirectory(purpose: DirectoryPurpose): Promise<void> {
    try {
        setGrant(purpose, {
            state: 'granted',
            id: createId(),
            directory: await pickDirectory(purpose),
        });
    } catch {
        const isGranted = useDirectoryStore.getState()[purpose].state === 'granted';
        if (!isGranted) setGrant(purpose, { state: 'refused' });
    }
}
