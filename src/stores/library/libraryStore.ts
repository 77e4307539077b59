import type { Sound } from '@/music/sample';
import { createNumberedName } from '@/music/samples/takes';
import { registerAudioUser } from '@/services/audio-files/garbageCollection';
import {
    createLibrarySound,
    type LibrarySound,
    readLibraryIndex,
    writeLibraryIndex,
} from '@/services/library/libraryIndex';
import { getIsFullEdition, subscribeToEdition } from '@/stores/editions/editionStore';
import { createTaskQueue } from '@/utils/taskQueue';
import { create } from 'zustand';

interface LibraryState {
    loadState: 'loading' | 'ready' | 'failed';
    sounds: LibrarySound[];
}

export const useLibraryStore = create<LibraryState>(() => ({ loadState: 'loading', sounds: [] }));

const enqueueTask = createTaskQueue();

function clearTemporaryMarks(sounds: LibrarySound[]): LibrarySound[] {
    if (!sounds.some((sound) => sound.isTemporary)) return sounds;
    return sounds.map((sound) => ({ ...sound, isTemporary: false }));
}

/** Sounds stay until the index is written without them, so it never names a deleted file. */
async function purgeTemporarySounds(sounds: LibrarySound[]): Promise<LibrarySound[]> {
    const lastingSounds = sounds.filter((sound) => !sound.isTemporary);
    if (getIsFullEdition() || lastingSounds.length === sounds.length) return sounds;
    try {
        await writeLibraryIndex(lastingSounds);
        return lastingSounds;
    } catch {
        return sounds;
    }
}

/** Reads the index on first use. Marked takes in it are from an earlier run of the demo. */
async function readSounds(): Promise<LibrarySound[]> {
    const { loadState, sounds: cachedSounds } = useLibraryStore.getState();
    if (loadState === 'ready') return cachedSounds;
    try {
        const sounds = await purgeTemporarySounds(await readLibraryIndex());
        useLibraryStore.setState({ loadState: 'ready', sounds });
        return sounds;
    } catch (error) {
        useLibraryStore.setState({ loadState: 'failed' });
        throw error;
    }
}

/** The list changes only once the index is written. An unreadable index is never overwritten. */
function updateSounds(update: (sounds: LibrarySound[]) => LibrarySound[]): Promise<void> {
    return enqueueTask(async () => {
        const previousSounds = await readSounds();
        const sounds = update(previousSounds);
        if (sounds === previousSounds) return;
        await writeLibraryIndex(sounds);
        useLibraryStore.setState({ sounds });
    });
}

/** Never rejects: a failed read shows in `loadState`, and the next start repeats a failed write. */
export function loadLibrary(): Promise<void> {
    const keepTakesIfFull = (sounds: LibrarySound[]) =>
        getIsFullEdition() ? clearTemporaryMarks(sounds) : sounds;
    return updateSounds(keepTakesIfFull).catch(() => undefined);
}

export function startLibrary(): Promise<void> {
    registerAudioUser('library', async () =>
        (await enqueueTask(readSounds)).map(({ hash }) => hash),
    );
    subscribeToEdition(() => void loadLibrary());
    return loadLibrary();
}

/** A sound replaces the entry for the same audio file, but never makes a lasting one temporary. */
export function addLibrarySounds(newSounds: Sound[], { isTemporary = false } = {}): Promise<void> {
    return updateSounds((sounds) => {
        const lastingHashes = new Set(sounds.flatMap((old) => (old.isTemporary ? [] : old.hash)));
        const soundsByHash = new Map(newSounds.map((sound) => [sound.hash, sound]));
        const entries = [...soundsByHash.values()].map((sound) =>
            createLibrarySound({
                ...sound,
                isTemporary: isTemporary && !lastingHashes.has(sound.hash),
            }),
        );
        return [...entries, ...sounds.filter((sound) => !soundsByHash.has(sound.hash))];
    });
}

/** The next free name such as "Take 3". Waits for the library to load. */
export async function createSoundName(prefix: string): Promise<string> {
    const sounds = await enqueueTask(readSounds);
    return createNumberedName(
        prefix,
        sounds.map(({ name }) => name),
    );
}

export function renameLibrarySound(hash: string, name: string): Promise<void> {
    return updateSounds((sounds) =>
        sounds.map((sound) => (sound.hash === hash ? { ...sound, name } : sound)),
    );
}

export function removeLibrarySound(hash: string): Promise<void> {
    return updateSounds((sounds) => sounds.filter((sound) => sound.hash !== hash));
}
