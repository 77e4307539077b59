/** Serves the scene catalogue. HOST, PORT and SCENE_DIRECTORY configure it. */
import { startCatalogueServer } from './catalogueServer';
import { readServerConfig } from './config';

function waitForShutdownSignal(): Promise<unknown> {
    return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
    const shutdownSignal = waitForShutdownSignal();
    const server = await startCatalogueServer(readServerConfig(process.env), console.log);
    await shutdownSignal;
    await server.close();
}

runServer().catch((error: Error) => {
    console.error(`The catalogue server failed: ${error.message}`);
    process.exitCode = 1;
});
