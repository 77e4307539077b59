/** Exports the release: the web app into dist/web and the Hermes bundles into dist/phones. */
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { spawnExpo, waitForSuccess } from './processes';
import { listRoutePaths } from './routes';

const WEB_DIRECTORY = 'dist/web';
const PHONES_DIRECTORY = 'dist/phones';

async function exportPlatforms(platforms: string[], outputDirectory: string) {
    rmSync(outputDirectory, { recursive: true, force: true });
    const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
    await waitForSuccess(spawnExpo(['export', ...platformFlags, '--output-dir', outputDirectory]));
}

/** A plain static server has no fallback page, so each route's directory gets the entry page. */
function copyEntryPageToRoutes() {
    for (const routePath of listRoutePaths().filter((candidate) => candidate !== '/')) {
        cpSync(`${WEB_DIRECTORY}/index.html`, path.join(WEB_DIRECTORY, routePath, 'index.html'));
    }
}

async function buildRelease() {
    const { values } = parseArgs({ options: { 'web-only': { type: 'boolean' } } });
    await exportPlatforms(['web'], WEB_DIRECTORY);
    copyEntryPageToRoutes();
    if (!values['web-only']) await exportPlatforms(['android', 'ios'], PHONES_DIRECTORY);
}

void buildRelease();
