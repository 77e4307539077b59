/** Replaces only the network, so the switches exercise the real timeout and clean-up code. */
import {
    createHttpCatalogueClient,
    type FetchResource,
} from '@/services/catalogue/httpCatalogueClient';
import { Asset } from 'expo-asset';
import everyFieldFile from '../test/fixtures/version-1.beatslate';
import sceneList from './standInScenes.json';
import { useSwitches } from './switches';

const BASE_URL = 'stand-in:';
const SCENE_FILES: Partial<Record<string, number>> = {
    '/scenes/every-field/file': everyFieldFile,
};

/** A download takes long enough to watch and to cancel. */
const CHUNK_COUNT = 20;
const CHUNK_INTERVAL_MS = 150;

/** Rejects if `signal` aborts first. Without `durationMs`, only an abort ends the wait. */
function waitUnlessAborted(signal: AbortSignal, durationMs?: number): Promise<void> {
    return new Promise((resolve, reject) => {
        signal.throwIfAborted();
        signal.addEventListener('abort', () => reject(signal.reason));
        if (durationMs !== undefined) setTimeout(resolve, durationMs);
    });
}

async function simulateLatency(signal: AbortSignal): Promise<void> {
    const isStalled = useSwitches.getState().catalogue === 'timeout';
    await waitUnlessAborted(signal, isStalled ? undefined : CHUNK_INTERVAL_MS);
}

function streamBytes(bytes: Uint8Array, signal: AbortSignal): ReadableStream<Uint8Array> {
    const chunkLength = Math.ceil(bytes.length / CHUNK_COUNT);
    let offset = 0;
    return new ReadableStream({
        async pull(controller) {
            await simulateLatency(signal);
            if (useSwitches.getState().catalogue === 'mid-download' && offset > bytes.length / 2) {
                throw new Error(`The stand-in connection dropped after ${offset} bytes`);
            }
            controller.enqueue(bytes.slice(offset, offset + chunkLength));
            offset += chunkLength;
            if (offset >= bytes.length) controller.close();
        },
    });
}

const fetchBundledResource: FetchResource = async (url, { signal }) => {
    await simulateLatency(signal);
    if (useSwitches.getState().catalogue === 'error') return new Response(null, { status: 503 });

    const path = url.slice(BASE_URL.length);
    if (path === '/scenes') return Response.json(sceneList);
    const assetModule = SCENE_FILES[path];
    if (assetModule === undefined) return new Response(null, { status: 404 });
    const asset = await fetch(Asset.fromModule(assetModule).uri);
    return new Response(streamBytes(new Uint8Array(await asset.arrayBuffer()), signal));
};

export const standInCatalogueClient = createHttpCatalogueClient(BASE_URL, fetchBundledResource);
