import { assignSound } from '@/music/padEdits';
import type { Sound } from '@/music/sample';
import { updatePad } from '@/music/sceneEdits';
import { expect, test } from '@jest/globals';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createSine, encodeWav } from '../support/signals';
import { createTestSample } from '../support/testScenes';
import { createTestDirectory } from '../support/testServices';
import { createDevice, launchApp, launchAppOnFullDisk, type TestApp } from './testApp';

const AUDIO = createSine({ seconds: 0.01 });
const SOUND: Sound = createTestSample(AUDIO);

async function launchLibrary(device: ReturnType<typeof createDevice>, launch = launchApp) {
    const app = await launch(device);
    await app.startLibrary();
    await app.collectAudioGarbage();
    return app;
}

async function addSound(app: TestApp, { isTemporary }: { isTemporary: boolean }): Promise<void> {
    const wavPath = path.join(createTestDirectory(), 'sine.wav');
    writeFileSync(wavPath, encodeWav([AUDIO]));
    await app.addAudioFile(pathToFileURL(wavPath).href);
    await app.addLibrarySounds([SOUND], { isTemporary });
}

async function readSoundState(app: TestApp) {
    return {
        isListed: app.useLibraryStore.getState().sounds.some(({ hash }) => hash === SOUND.hash),
        isStored: (await app.listUnstoredHashes([SOUND.hash])).length === 0,
    };
}

async function recordInDemo() {
    const device = createDevice({ isOwned: false });
    const app = await launchLibrary(device);
    await addSound(app, { isTemporary: true });
    return { device, app };
}

async function upgradeAndRestart(app: TestApp, device: ReturnType<typeof createDevice>) {
    device.store.isFull.mockResolvedValue(true);
    await app.purchaseFullEdition();
    await app.loadLibrary();
    return launchLibrary(device);
}

async function saveSceneWithSound(): Promise<TestApp> {
    const app = await launchLibrary(createDevice({ isOwned: true }));
    await addSound(app, { isTemporary: false });
    await app.openNewScene();
    app.editScene((scene) => updatePad(assignSound(scene, 0, SOUND), 0, { solo: true }));
    await app.saveScene();
    return app;
}

test('upgrading keeps a demo take', async () => {
    const { device, app } = await recordInDemo();
    const fullApp = await upgradeAndRestart(app, device);
    expect(await readSoundState(fullApp)).toEqual({ isListed: true, isStored: true });
});

test('a purged demo take is not listed again after an upgrade', async () => {
    const { device } = await recordInDemo();
    const fullApp = await upgradeAndRestart(await launchLibrary(device), device);
    expect(await readSoundState(fullApp)).toEqual({ isListed: false, isStored: false });
});

test('a demo take keeps its file until the index can be written without it', async () => {
    const { device } = await recordInDemo();
    const app = await launchLibrary(device, launchAppOnFullDisk);
    expect(await readSoundState(app)).toEqual({ isListed: true, isStored: true });
});

test('deleting a sound frees its file although the undo history and the draft held it', async () => {
    const app = await saveSceneWithSound();
    app.setBpm(99);
    await app.syncDraft();
    await app.deleteLibrarySound(SOUND.hash);
    expect(await readSoundState(app)).toEqual({ isListed: false, isStored: false });
});

test('deleting a sound leaves a saved scene saved and equal to its file', async () => {
    const app = await saveSceneWithSound();
    await app.deleteLibrarySound(SOUND.hash);
    expect(app.hasUnsavedEdits()).toBe(false);
    expect(app.getScene()).toEqual(await app.loadScene(app.getScene().id));
});

test('deleting the sound of a soloed pad does not leave the other pads silenced', async () => {
    const app = await saveSceneWithSound();
    await app.deleteLibrarySound(SOUND.hash);
    expect(app.getScene().pads[0]).toMatchObject({ sample: null, solo: false });
});

test("a cancelled import releases the picker's copies of the files that it did not read", async () => {
    const app = await launchLibrary(createDevice({ isOwned: false }));
    const files = ['first.wav', 'second.wav'].map((name) => ({
        name,
        uri: pathToFileURL(path.join(createTestDirectory(), name)).href,
    }));
    app.user.pickWavFiles.mockResolvedValue(files);
    app.user.navigate.mockImplementation(app.endImport);
    await app.pickAndImportWavs();
    expect(app.user.releasePickedFile).toHaveBeenCalledWith(files[1].uri);
});

test('a file picker that fails is reported', async () => {
    const app = await launchLibrary(createDevice({ isOwned: false }));
    const error = new Error('No space left on device');
    app.user.pickWavFiles.mockRejectedValue(error);
    await app.pickAndImportWavs();
    expect(app.user.showErrorNotice).toHaveBeenCalledWith(error);
});
