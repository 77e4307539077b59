/** The page's side of the browser's write worker. */
import { createFileStore } from '@/services/files/createFileStore.web';
import { expect, it } from '@jest/globals';
import { Session } from 'node:inspector/promises';

const WRITE_COUNT = 20_000;
/** Less than one closure. */
const MAX_BYTES_PER_WRITE = 50;

async function measureHeapBytes(): Promise<number> {
    const session = new Session();
    session.connect();
    await session.post('HeapProfiler.collectGarbage');
    session.disconnect();
    return process.memoryUsage().heapUsed;
}

function startFileStore({ isWorkerResponsive }: { isWorkerResponsive: boolean }) {
    const worker = {
        onerror() {},
        postMessage(_request: unknown, [port]: MessagePort[]) {
            if (isWorkerResponsive) port.postMessage(null);
            port.close();
        },
    };
    Object.assign(globalThis, {
        window: { location: { href: 'http://localhost/' } },
        navigator: { storage: { persist: async () => true } },
        Worker: function () {
            return worker;
        },
    });
    return { fileStore: createFileStore(), worker };
}

it('keeps nothing of a finished write', async () => {
    const { fileStore } = startFileStore({ isWorkerResponsive: true });
    const initialBytes = await measureHeapBytes();

    for (let index = 0; index < WRITE_COUNT; index++) await fileStore.writeText('draft', 'text');

    const growthBytes = (await measureHeapBytes()) - initialBytes;
    expect(growthBytes / WRITE_COUNT).toBeLessThan(MAX_BYTES_PER_WRITE);
});

it('rejects a pending write when the worker fails', async () => {
    const { fileStore, worker } = startFileStore({ isWorkerResponsive: false });
    const pendingWrite = fileStore.writeText('draft', 'text');

    worker.onerror();

    await expect(pendingWrite).rejects.toThrow('The write worker failed');
});

it('rejects a write after the worker has failed', async () => {
    const { fileStore, worker } = startFileStore({ isWorkerResponsive: false });

    worker.onerror();

    await expect(fileStore.writeText('draft', 'text')).rejects.toThrow('The write worker failed');
});
