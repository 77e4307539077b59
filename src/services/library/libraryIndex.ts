/** The stored list of the user's own sounds, newest first, one entry per audio file. */
import { soundSchema } from '@/music/sample';
import { readDocument, writeDocument } from '@/services/files/documents';
import { z } from 'zod';

const INDEX_PATH = 'library/index.json';
const INDEX_VERSION = 1;

const librarySoundSchema = soundSchema.extend({
    createdAt: z.iso.datetime(),
    /** Marks a take made in the demo, which lasts until the next start. */
    isTemporary: z.boolean(),
});

const indexSchema = z.object({
    version: z.literal(INDEX_VERSION),
    sounds: z.array(librarySoundSchema),
});

export type LibrarySound = z.infer<typeof librarySoundSchema>;

/** Throws for an invalid entry, which would make the whole index unreadable. */
export function createLibrarySound(fields: Omit<LibrarySound, 'createdAt'>): LibrarySound {
    return librarySoundSchema.parse({ ...fields, createdAt: new Date().toISOString() });
}

export async function readLibraryIndex(): Promise<LibrarySound[]> {
    return (await readDocument(INDEX_PATH, indexSchema))?.sounds ?? [];
}

export function writeLibraryIndex(sounds: LibrarySound[]): Promise<void> {
    return writeDocument(INDEX_PATH, { version: INDEX_VERSION, sounds });
}
