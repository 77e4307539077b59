import {
    createTemporaryDirectory,
    discardTemporaryDirectory,
} from '@/services/files/temporaryFiles';
import { getServices } from '@/services/services';
import type { FileUri } from '@engine/EngineHost';
import { createSafeFileName } from './fileName';

const EXPORT_TYPES = {
    wav: { mimeType: 'audio/wav', uti: 'com.microsoft.waveform-audio' },
    zip: { mimeType: 'application/zip', uti: 'public.zip-archive' },
    beatslate: { mimeType: 'application/octet-stream', uti: 'public.data' },
};

/** A receiving app or a download can go on reading after the share sheet has closed. */
const EXPORT_RETENTION_MS = 30 * 60_000;

export interface ExportedFile {
    path: string;
    mimeType: string;
    /** Apple's Uniform Type Identifier. */
    uti: string;
}

const expiryTimesByDirectory = new Map<string, number>();

async function discardExpiredExports(): Promise<void> {
    for (const [directory, expiryTime] of expiryTimesByDirectory) {
        if (expiryTime > Date.now()) continue;
        expiryTimesByDirectory.delete(directory);
        await discardTemporaryDirectory(directory);
    }
}

/** Has `write` fill a temporary file named after `name`, for shareFile(). A failure leaves none. */
export async function writeExportFile(
    name: string,
    extension: keyof typeof EXPORT_TYPES,
    write: (uri: FileUri) => Promise<unknown>,
): Promise<ExportedFile> {
    await discardExpiredExports();
    const directory = await createTemporaryDirectory();
    const path = `${directory}/${createSafeFileName(name, extension)}`;
    try {
        await write(getServices().fileStore.resolveUri(path));
    } catch (error) {
        await discardTemporaryDirectory(directory);
        throw error;
    }
    expiryTimesByDirectory.set(directory, Date.now() + EXPORT_RETENTION_MS);
    return { path, ...EXPORT_TYPES[extension] };
}
