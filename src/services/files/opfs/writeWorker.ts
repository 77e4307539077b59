/** Safari before 26 has no createWritable(), and sync access handles exist only in workers. */
import { openSyncAccessHandle } from './syncAccess';

export interface WriteRequest {
    path: string;
    bytes: Uint8Array;
    mode: 'replace' | 'append';
}

/** Null on success. */
export type WriteResponse = { name: string; message: string } | null;

async function writeFile({ path, bytes, mode }: WriteRequest): Promise<void> {
    const accessHandle = await openSyncAccessHandle(path, 'readwrite');
    try {
        if (mode === 'replace') accessHandle.truncate(0);
        const writtenCount = accessHandle.write(bytes, { at: accessHandle.getSize() });
        if (writtenCount !== bytes.length) {
            const message = `Wrote ${writtenCount} of ${bytes.length} bytes to ${path}`;
            throw new DOMException(message, 'QuotaExceededError');
        }
        if (mode === 'replace') accessHandle.flush();
    } finally {
        accessHandle.close();
    }
}

self.onmessage = ({ data, ports: [port] }: MessageEvent<WriteRequest>) => {
    writeFile(data).then(
        () => port.postMessage(null satisfies WriteResponse),
        ({ name, message }: Error) => port.postMessage({ name, message } satisfies WriteResponse),
    );
};
