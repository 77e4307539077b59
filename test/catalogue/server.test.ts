import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type CatalogueServer, startCatalogueServer } from '../../server/catalogueServer';
import { readServerConfig } from '../../server/config';
import { encodeSceneFile, readVersion1Fixture, VERSION_1_PATH } from '../support/sceneFiles';
import { createTestDirectory } from '../support/testServices';

const SCENE_FILE = readFileSync(VERSION_1_PATH);
const LISTING = { remoteKey: 'first', name: 'Every Field', bpm: 127, sizeBytes: SCENE_FILE.length };

let sceneDirectory: string;
let server: CatalogueServer;
const logMessage = jest.fn();

const getFilePath = (fileName: string) => path.join(sceneDirectory, fileName);
const sendRequest = (urlPath: string, init?: RequestInit) => fetch(server.url + urlPath, init);
const fetchList = async () => (await sendRequest('/scenes')).json();

beforeEach(async () => {
    sceneDirectory = createTestDirectory();
    copyFileSync(VERSION_1_PATH, getFilePath('first.beatslate'));
    const config = readServerConfig({ PORT: '0', SCENE_DIRECTORY: sceneDirectory });
    server = await startCatalogueServer(config, logMessage);
    logMessage.mockClear();
});

afterEach(() => server.close());

test('listens on loopback by default', () => {
    expect(new URL(server.url).hostname).toBe('127.0.0.1');
});

test('lists each scene with exactly its key, name, BPM and size', async () => {
    expect(await fetchList()).toEqual([LISTING]);
});

test('serves a scene file with its length, and for any origin and cache', async () => {
    const response = await sendRequest('/scenes/first/file');
    expect(Object.fromEntries(response.headers)).toMatchObject({
        'content-length': String(SCENE_FILE.length),
        'access-control-allow-origin': '*',
        'cache-control': expect.stringContaining('public'),
    });
    expect(SCENE_FILE.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test.each(['/scenes', '/scenes/first/file'])('revalidates %s by its ETag', async (urlPath) => {
    const etag = (await sendRequest(urlPath, { method: 'HEAD' })).headers.get('ETag')!;
    const response = await sendRequest(urlPath, { headers: { 'If-None-Match': etag } });
    expect(response.status).toBe(304);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test('gives a replaced file a new ETag', async () => {
    const fetchEtag = async () =>
        (await sendRequest('/scenes/first/file', { method: 'HEAD' })).headers.get('ETag');
    const oldEtag = await fetchEtag();
    const { document, wavFiles } = readVersion1Fixture();
    const newDocument = { ...document, scene: { ...document.scene, bpm: 90 } };
    writeFileSync(getFilePath('first.beatslate'), encodeSceneFile(newDocument, wavFiles));
    expect([oldEtag, null]).not.toContain(await fetchEtag());
});

test('follows the files that are added and removed while it runs', async () => {
    copyFileSync(VERSION_1_PATH, getFilePath('second.beatslate'));
    rmSync(getFilePath('first.beatslate'));
    expect(await fetchList()).toEqual([{ ...LISTING, remoteKey: 'second' }]);
});

test.each([
    ['cut.beatslate', SCENE_FILE.subarray(0, 20_000), /cut off/],
    ['Not A Key.beatslate', SCENE_FILE, /lowercase/],
])('skips %s with one log line', async (fileName, bytes, expectedCause) => {
    writeFileSync(getFilePath(fileName), bytes);
    await fetchList();
    expect(await fetchList()).toEqual([LISTING]);
    expect(logMessage.mock.calls).toEqual([[expect.stringMatching(expectedCause)]]);
});

test.each(['unknown', 'cut', 'notes.txt', 'first.beatslate', '.%2Ffirst'])(
    'does not serve the unlisted key %s',
    async (remoteKey) => {
        writeFileSync(getFilePath('cut.beatslate'), SCENE_FILE.subarray(0, 20_000));
        writeFileSync(getFilePath('notes.txt'), 'Private');
        expect((await sendRequest(`/scenes/${remoteKey}/file`)).status).toBe(404);
    },
);

test('reports its health', async () => {
    expect(await (await sendRequest('/health')).json()).toEqual({ status: 'ok', sceneCount: 1 });
});

test.each([
    ['HOST', ''],
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['SCENE_DIRECTORY', VERSION_1_PATH],
])('refuses an invalid %s by name', (name, value) => {
    const environment = { SCENE_DIRECTORY: sceneDirectory, [name]: value };
    expect(() => readServerConfig(environment)).toThrow(name);
});
