/** Runs the dev entry and, on the next port, the catalogue server. Ending either ends both. */
import { parseArgs } from 'node:util';
import { spawnExpo, spawnScript } from './support/processes';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });
const cataloguePort = Number(values.port) + 1;

const children = [
    spawnScript('server/main.ts', { env: { HOST: '127.0.0.1', PORT: String(cataloguePort) } }),
    spawnExpo(['start', 'dev', '--port', values.port], {
        env: { EXPO_PUBLIC_CATALOGUE_URL: `http://127.0.0.1:${cataloguePort}` },
    }),
];

function stopChildren() {
    for (const child of children) child.kill();
}

for (const child of children) {
    child.on('exit', (exitCode) => {
        process.exitCode ??= exitCode ?? 0;
        stopChildren();
    });
}
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
