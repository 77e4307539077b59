/** Exports the release: the web app into dist/web and the Hermes bundles into dist/phones. */
import { cpSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exportRelease } from './support/exportRelease';
import { listRoutePaths } from './support/routes';

const WEB_DIRECTORY = 'dist/web';
const PHONES_DIRECTORY = 'dist/phones';

/** A plain static server has no fallback page, so each route's directory gets the entry page. */
function copyEntryPageToRoutes() {
    for (const routePath of listRoutePaths().filter((candidate) => candidate !== '/')) {
        cpSync(`${WEB_DIRECTORY}/index.html`, path.join(WEB_DIRECTORY, routePath, 'index.html'));
    }
}

async function buildRelease() {
    const { values } = parseArgs({ options: { 'web-only': { type: 'boolean' } } });
    await exportRelease(['web'], WEB_DIRECTORY);
    copyEntryPageToRoutes();
    if (!values['web-only']) await exportRelease(['android', 'ios'], PHONES_DIRECTORY);
}

void buildRelease();
