import { assignSound, clearPad } from '@/music/padEdits';
import { beforeEach, expect, test } from '@jest/globals';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { readVersion1Fixture, VERSION_1_PATH } from '../support/sceneFiles';
import { createSine, encodeWav } from '../support/signals';
import { createTestDirectory, listFilePaths } from '../support/testServices';
import { createDevice, launchApp, type TestApp } from './testApp';

const { pads } = readVersion1Fixture().document.scene;
const [LOOP, HIT] = [pads[0].sample!, pads[2].sample!];
const BOTH_HASHES = [LOOP.hash, HIT.hash].sort();

let device: ReturnType<typeof createDevice>;
let app: TestApp;

async function launchWithLibrary(listLibraryHashes = async (): Promise<string[]> => []) {
    app = await launchApp(device);
    app.registerAudioUser('library', listLibraryHashes);
}

function listStoredHashes(): string[] {
    return listFilePaths(path.join(device.rootDirectory, 'audio')).map((name) => name.slice(0, -4));
}

const deleteFirstScene = () => app.deleteScene(app.listScenes()[0]);

async function addUnusedFile(): Promise<string> {
    const wavPath = path.join(createTestDirectory(), 'sine.wav');
    writeFileSync(wavPath, encodeWav([createSine({ seconds: 0.01 })]));
    return (await app.addAudioFile(pathToFileURL(wavPath).href)).hash;
}

beforeEach(async () => {
    device = createDevice({ isOwned: true });
    await launchWithLibrary();
    await app.importBytes(readFileSync(VERSION_1_PATH));
});

test('deleting a scene deletes the files that only it used', async () => {
    await launchWithLibrary(async () => [HIT.hash]);
    await deleteFirstScene();
    expect(listStoredHashes()).toEqual([HIT.hash]);
});

test('files that another scene uses stay', async () => {
    await app.duplicateScene(app.listScenes()[0]);
    await deleteFirstScene();
    expect(listStoredHashes()).toEqual(BOTH_HASHES);
});

test('a file that only an undo step uses stays', async () => {
    app.editScene((scene) => assignSound(scene, 0, HIT));
    app.editScene((scene) => clearPad(scene, 0));
    await deleteFirstScene();
    expect(listStoredHashes()).toEqual([HIT.hash]);
});

test('a file that only the draft uses stays', async () => {
    await app.writeDraft(assignSound(app.getScene(), 0, HIT));
    await deleteFirstScene();
    expect(listStoredHashes()).toEqual([HIT.hash]);
});

test('nothing is deleted if the library cannot be read', async () => {
    await launchWithLibrary(() => Promise.reject(new Error('Unreadable')));
    await deleteFirstScene();
    expect(listStoredHashes()).toEqual(BOTH_HASHES);
});

test('nothing is deleted before the library has registered', async () => {
    app = await launchApp(device);
    await deleteFirstScene();
    expect(listStoredHashes()).toEqual(BOTH_HASHES);
});

test('nothing is deleted while a scene is unreadable', async () => {
    const document = JSON.stringify({ format: 'beatslate-scene', version: 99 });
    writeFileSync(path.join(device.rootDirectory, 'scenes/from-the-future.json'), document);
    await launchWithLibrary();
    await deleteFirstScene();
    expect(listStoredHashes()).toEqual(BOTH_HASHES);
});

test('a collection spares a scene that is imported while it runs', async () => {
    await launchWithLibrary(async () => {
        await app.importBytes(readFileSync(VERSION_1_PATH));
        return [];
    });
    await deleteFirstScene();
    expect(listStoredHashes()).toEqual(BOTH_HASHES);
});

test('a new file that nothing uses yet stays until the next start', async () => {
    const hash = await addUnusedFile();
    await app.collectAudioGarbage();
    expect(listStoredHashes()).toContain(hash);

    await launchWithLibrary();
    await app.collectAudioGarbage();
    expect(listStoredHashes()).toEqual(BOTH_HASHES);
});

test('a new file goes once it is released', async () => {
    await app.collectAudioGarbage([await addUnusedFile()]);
    expect(listStoredHashes()).toEqual(BOTH_HASHES);
});
