import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { finished } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import { encodeSceneFile, readVersion1Fixture } from '../support/sceneFiles';
import { createSine, encodeWav } from '../support/signals';
import { createTestDirectory } from '../support/testServices';

const DOWNLOAD_COUNT = 200;

const { document, wavFiles } = readVersion1Fixture();
const LARGE_FILE = encodeSceneFile(document, [
    ...wavFiles,
    encodeWav([createSine({ seconds: 28 })]),
]);
const sceneDirectory = createTestDirectory();
writeFileSync(path.join(sceneDirectory, 'large.beatslate'), LARGE_FILE);

let server: ChildProcess;
let serverUrl: string;
let errorOutput: string;

beforeEach(async () => {
    const preloadUrl = pathToFileURL(path.join(__dirname, 'reportMemory.ts')).href;
    server = fork('server/main.ts', {
        execArgv: ['--import', 'tsx', '--import', preloadUrl],
        env: { ...process.env, HOST: '127.0.0.1', PORT: '0', SCENE_DIRECTORY: sceneDirectory },
        silent: true,
    });
    errorOutput = '';
    server.stderr!.on('data', (text) => (errorOutput += text));
    serverUrl = /http:\S+/.exec(String(await once(server.stdout!, 'data')))![0];
});

afterEach(() => void server.kill('SIGKILL'));

/** Resolves once the headers have arrived. The body waits until it is read. */
function startDownload(): Promise<IncomingMessage> {
    return new Promise((resolve, reject) => {
        get(`${serverUrl}/scenes/large/file`, { agent: false }, resolve).on('error', reject);
    });
}

async function countBodyBytes(response: IncomingMessage): Promise<number> {
    let byteCount = 0;
    await finished(response.on('data', (chunk) => (byteCount += chunk.length)));
    return byteCount;
}

async function readPeakMemoryBytes(): Promise<number> {
    server.send('report');
    return (await once(server, 'message'))[0];
}

test('200 simultaneous downloads of 4 MB take less than 1 MB of memory each', async () => {
    const initialBytes = await readPeakMemoryBytes();
    const responses = await Promise.all(Array.from({ length: DOWNLOAD_COUNT }, startDownload));
    const byteCounts = await Promise.all(responses.map(countBodyBytes));
    expect(byteCounts).toEqual(Array(DOWNLOAD_COUNT).fill(LARGE_FILE.length));
    expect((await readPeakMemoryBytes()) - initialBytes).toBeLessThan(DOWNLOAD_COUNT * 1e6);
});

test('dropped downloads log no error and do not delay a shutdown', async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, startDownload));
    for (const response of responses) response.destroy();
    expect(await countBodyBytes(await startDownload())).toBe(LARGE_FILE.length);
    server.kill('SIGINT');
    expect([...(await once(server, 'close')), errorOutput]).toEqual([0, null, '']);
});

test('SIGTERM lets a running download finish', async () => {
    const response = await startDownload();
    const exit = once(server, 'exit');
    server.kill('SIGTERM');
    expect(await countBodyBytes(response)).toBe(LARGE_FILE.length);
    expect(await exit).toEqual([0, null]);
});
