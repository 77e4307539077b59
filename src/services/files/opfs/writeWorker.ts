/** Safari before 26 has no createWritable(), and sync access handles exist only in workers. */
import { getFileHandle } from './handles';

export interface WriteRequest {
    path: string;
    bytes: Uint8Array;
    mode: 'replace' | 'append';
}

/** Null on success. */
export type WriteResponse = { name: string; message: string } | null;

// TypeScript declares these only in its WebWorker library, which conflicts with DOM.
interface WorkerFileHandle extends FileSystemFileHandle {
    createSyncAccessHandle(): Promise<{
        getSize(): number;
        truncate(size: number): void;
        write(bytes: Uint8Array, options: { at: number }): number;
        flush(): void;
        close(): void;
    }>;
}

async function writeFile({ path, bytes, mode }: WriteRequest): Promise<void> {
    const fileHandle = (await getFileHandle(path, { create: true })) as WorkerFileHandle;
    const accessHandle = await fileHandle.createSyncAccessHandle();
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
