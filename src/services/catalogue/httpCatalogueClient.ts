import {
    createTemporaryDirectory,
    discardTemporaryDirectory,
} from '@/services/files/temporaryFiles';
import { getServices } from '@/services/services';
import { FILE_LIMITS } from '@engine/protocol/jobs';
import { z } from 'zod';
import { type CatalogueClient, catalogueSceneSchema } from './CatalogueClient';
import { type IdleTimeout, runWithIdleTimeout } from './idleTimeout';

const IDLE_TIMEOUT_MS = 10_000;
const MAX_SCENE_FILE_BYTES = FILE_LIMITS.MAX_CONTAINER_MEGABYTES * FILE_LIMITS.BYTES_PER_MEGABYTE;

export type FetchResource = (url: string, init: { signal: AbortSignal }) => Promise<Response>;

async function saveBody(
    response: Response,
    path: string,
    timeout: IdleTimeout,
    onProgress: (receivedBytes: number) => void,
): Promise<void> {
    if (!response.body) throw new Error(`The response from ${response.url} has no body`);
    const reader = response.body.getReader();
    let receivedBytes = 0;
    while (true) {
        const { done, value } = await timeout.waitFor(reader.read());
        if (done) return;
        receivedBytes += value.length;
        if (receivedBytes > MAX_SCENE_FILE_BYTES) {
            throw new Error(`${response.url} is larger than ${MAX_SCENE_FILE_BYTES} bytes`);
        }
        await getServices().fileStore.appendBytes(path, value);
        onProgress(receivedBytes);
    }
}

/** Without a `baseUrl` every request fails, as it does offline. */
export function createHttpCatalogueClient(
    baseUrl: string | undefined,
    fetchResource: FetchResource = fetch,
): CatalogueClient {
    async function sendRequest(path: string, timeout: IdleTimeout): Promise<Response> {
        if (!baseUrl) throw new Error('This build has no EXPO_PUBLIC_CATALOGUE_URL');
        const url = baseUrl.replace(/\/+$/, '') + path;
        const response = await timeout.waitFor(fetchResource(url, { signal: timeout.signal }));
        if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
        return response;
    }

    return {
        list: (signal) =>
            runWithIdleTimeout(IDLE_TIMEOUT_MS, signal, async (timeout) => {
                const response = await sendRequest('/scenes', timeout);
                return z.array(catalogueSceneSchema).parse(await timeout.waitFor(response.json()));
            }),

        download: (remoteKey, onProgress, signal) =>
            runWithIdleTimeout(IDLE_TIMEOUT_MS, signal, async (timeout) => {
                const filePath = `/scenes/${encodeURIComponent(remoteKey)}/file`;
                const response = await sendRequest(filePath, timeout);
                const directory = await createTemporaryDirectory();
                const outputPath = `${directory}/download.beatslate`;
                try {
                    await saveBody(response, outputPath, timeout, onProgress);
                    return outputPath;
                } catch (error) {
                    await discardTemporaryDirectory(directory);
                    throw error;
                }
            }),
    };
}
