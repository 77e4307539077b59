/** Exports the dev entry as an optimised bundle and serves it on PORT for the browser tests. */
import { spawnExpo, waitForSuccess } from '../../scripts/support/processes';
import { serveDirectory } from './staticServer';

async function serveDevExport() {
    await waitForSuccess(spawnExpo(['export', '--platform', 'web'], { cwd: 'dev' }));
    await serveDirectory('dev/dist', { port: Number(process.env.PORT), hasFallbackPage: true });
}

void serveDevExport();
