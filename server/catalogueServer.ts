import { createNodeHost } from '@engine/node/createNodeHost';
import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createCatalogueApp } from './app';
import type { ServerConfig } from './config';
import { createSceneScanner } from './sceneDirectory';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface CatalogueServer {
    url: string;
    /** Stops listening, and gives running downloads SHUTDOWN_TIMEOUT_MS to finish. */
    close(): Promise<void>;
}

export async function startCatalogueServer(
    { host, port, sceneDirectory }: ServerConfig,
    logMessage: (message: string) => void,
): Promise<CatalogueServer> {
    const listScenes = createSceneScanner(sceneDirectory, createNodeHost(), logMessage);
    const sceneCount = (await listScenes()).length;
    const server = createServer(getRequestListener(createCatalogueApp(listScenes).fetch));
    await once(server.listen(port, host), 'listening');

    const urlHost = host.includes(':') ? `[${host}]` : host;
    const url = `http://${urlHost}:${(server.address() as AddressInfo).port}`;
    logMessage(`Catalogue of ${sceneCount} scenes listening on ${url}`);
    return {
        url,
        async close() {
            const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
            // A connection that becomes idle from now on would otherwise stay open for seconds.
            server.keepAliveTimeout = 1;
            await once(server.close(), 'close');
            clearTimeout(timer);
        },
    };
}
