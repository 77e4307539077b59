import type { CatalogueClient } from '@/services/catalogue/CatalogueClient';
import { createHttpCatalogueClient } from '@/services/catalogue/httpCatalogueClient';
import { runWithIdleTimeout } from '@/services/catalogue/idleTimeout';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { createNodeFileStore } from '../support/nodeFileStore';
import { createTestDirectory, installTestServices, listFilePaths } from '../support/testServices';

const LISTING = { remoteKey: 'house-120', name: 'House Night', bpm: 120, sizeBytes: 8 };

let server: Server;
let client: CatalogueClient;
let rootDirectory: string;

beforeEach(async () => {
    rootDirectory = createTestDirectory();
    installTestServices({ fileStore: createNodeFileStore(rootDirectory) });
    server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    client = createHttpCatalogueClient(
        `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    );
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(() => {
    jest.useRealTimers();
    server.close().closeAllConnections();
});

async function acceptRequest(expectedPath: string): Promise<ServerResponse> {
    const [request, response] = await once(server, 'request');
    expect(request.url).toBe(expectedPath);
    return response;
}

describe('list', () => {
    test('returns the scenes', async () => {
        const result = client.list();
        (await acceptRequest('/scenes')).end(JSON.stringify([LISTING]));
        expect(await result).toEqual([LISTING]);
    });

    test.each([
        ['refuses', 503, '[]'],
        ['is a captive portal', 200, '<html>'],
        ['lists a key that is a path', 200, JSON.stringify([{ ...LISTING, remoteKey: '../x' }])],
    ])('rejects if the server %s', async (_, status, body) => {
        const result = client.list();
        (await acceptRequest('/scenes')).writeHead(status).end(body);
        await expect(result).rejects.toBeDefined();
    });

    test('rejects after 10 seconds without an answer', async () => {
        const result = client.list();
        await acceptRequest('/scenes');
        jest.advanceTimersByTime(10_000);
        await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    });

    test('rejects in a build that has no address', async () => {
        const result = createHttpCatalogueClient(undefined).list();
        await expect(result).rejects.toThrow('EXPO_PUBLIC_CATALOGUE_URL');
    });
});

describe('download', () => {
    /** Resolves once the client has stored the first half of an 8-byte file. */
    async function downloadFirstHalf(signal?: AbortSignal) {
        const onProgress = jest.fn();
        const firstProgress = new Promise((resolve) => onProgress.mockImplementation(resolve));
        const result = client.download(LISTING.remoteKey, onProgress, signal);
        const response = await acceptRequest('/scenes/house-120/file');
        response.writeHead(200, { 'Content-Length': 8 }).write('RIFF');
        await firstProgress;
        await setImmediate();
        return { result, response, onProgress };
    }

    test('streams into a file, with progress', async () => {
        const { result, response, onProgress } = await downloadFirstHalf();
        response.end('BSLT');
        expect(readFileSync(path.join(rootDirectory, await result), 'utf8')).toBe('RIFFBSLT');
        expect(onProgress.mock.calls).toEqual([[4], [8]]);
    });

    test('leaves no file if the connection drops', async () => {
        const { result, response } = await downloadFirstHalf();
        response.destroy();
        await expect(result).rejects.toBeDefined();
        expect(listFilePaths(rootDirectory)).toEqual([]);
    });

    test('leaves no file if the data stops for 10 seconds', async () => {
        const { result } = await downloadFirstHalf();
        jest.advanceTimersByTime(10_000);
        await expect(result).rejects.toMatchObject({ name: 'AbortError' });
        expect(listFilePaths(rootDirectory)).toEqual([]);
    });

    test('leaves no file if it is cancelled', async () => {
        const controller = new AbortController();
        const { result } = await downloadFirstHalf(controller.signal);
        controller.abort();
        await expect(result).rejects.toMatchObject({ name: 'AbortError' });
        expect(listFilePaths(rootDirectory)).toEqual([]);
    });
});

test('the idle timeout spares a request that is slow but steady', async () => {
    const isAborted = runWithIdleTimeout(10_000, undefined, async ({ signal, waitFor }) => {
        for (let chunkIndex = 0; chunkIndex < 5; chunkIndex++) {
            await waitFor(new Promise((resolve) => setTimeout(resolve, 9000)));
        }
        return signal.aborted;
    });
    await jest.advanceTimersByTimeAsync(45_000);
    expect(await isAborted).toBe(false);
});
