/**
 * Session recordings: stereo WAVs and an index of their names. An entry is written before its audio
 * and the duration comes from the file, so a session that a kill cut short needs no repair.
 */
import { nameSchema } from '@/music/name';
import { createNumberedName } from '@/music/samples/takes';
import { readDocument, updateDocument } from '@/services/files/documents';
import { getFileName } from '@/services/files/paths';
import { getServices } from '@/services/services';
import { createId } from '@/utils/id';
import type { FileUri } from '@engine/EngineHost';
import { FILE_LIMITS } from '@engine/protocol/jobs';
import { z } from 'zod';

export const RECORDING_DIRECTORY = 'recordings';

const INDEX_PATH = `${RECORDING_DIRECTORY}/index.json`;
const BYTES_PER_FRAME = 6;
const BYTES_PER_MS = (FILE_LIMITS.RECORDING_SAMPLE_RATE * BYTES_PER_FRAME) / 1000;

const entrySchema = z.object({
    id: z.string().regex(/^[a-z0-9-]+$/),
    name: nameSchema,
    createdAt: z.iso.datetime(),
    /** Made in the demo, and purged at the next start unless the user upgrades. */
    isTemporary: z.boolean(),
});
const indexSchema = z.object({ version: z.literal(1), sessions: z.array(entrySchema) });

type SessionEntry = z.infer<typeof entrySchema>;

export interface Recording extends SessionEntry {
    durationMs: number;
    sizeBytes: number;
}

function getRecordingPath(id: string): string {
    return `${RECORDING_DIRECTORY}/${id}.wav`;
}

export function getRecordingUri(id: string): FileUri {
    return getServices().fileStore.resolveUri(getRecordingPath(id));
}

async function updateEntries(update: (entries: SessionEntry[]) => SessionEntry[]) {
    const { sessions } = await updateDocument(INDEX_PATH, indexSchema, (index) => ({
        version: 1 as const,
        sessions: update(index?.sessions ?? []),
    }));
    return sessions;
}

/** Newest first. */
export async function listRecordings(): Promise<Recording[]> {
    const index = await readDocument(INDEX_PATH, indexSchema);
    const files = await getServices().fileStore.listFiles(RECORDING_DIRECTORY);
    const sizesByName = new Map(files.map((file) => [file.name, file.sizeBytes]));
    return (index?.sessions ?? []).map((entry) => {
        const sizeBytes = sizesByName.get(getFileName(getRecordingPath(entry.id))) ?? 0;
        return { ...entry, sizeBytes, durationMs: Math.floor(sizeBytes / BYTES_PER_MS) };
    });
}

export async function createRecordingEntry(isTemporary: boolean): Promise<SessionEntry> {
    const [newEntry] = await updateEntries((entries) => {
        const name = createNumberedName(
            'Session',
            entries.map((entry) => entry.name),
        );
        return [
            { id: createId(), name, createdAt: new Date().toISOString(), isTemporary },
            ...entries,
        ];
    });
    return newEntry;
}

export async function updateRecordingEntry(id: string, changes: Partial<SessionEntry>) {
    await updateEntries((entries) =>
        entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
    );
}

/** The audio goes first, because on a full disk the index cannot be written until it has. */
export async function deleteRecordingFiles(id: string): Promise<void> {
    await getServices().fileStore.deleteFile(getRecordingPath(id));
    await updateEntries((entries) => entries.filter((entry) => entry.id !== id));
}
