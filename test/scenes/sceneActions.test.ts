import { listSceneHashes } from '@/music/scene';
import { BUILT_IN_SCENES } from '@content/factory';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { VERSION_1_PATH } from '../support/sceneFiles';
import { createTestDirectory, listFilePaths } from '../support/testServices';
import { createDevice, launchApp, launchAppOnFullDisk, type TestApp } from './testApp';

let device: ReturnType<typeof createDevice>;
let app: TestApp;

beforeEach(async () => {
    device = createDevice({ isOwned: true });
    app = await launchApp(device);
});

describe('a fresh install', () => {
    test('opens the first built-in scene and stores nothing', () => {
        expect(app.getScene()).toEqual(BUILT_IN_SCENES[0]);
        expect(listFilePaths(device.rootDirectory)).toEqual([]);
    });

    test('saves a built-in scene as a new scene', async () => {
        app.setBpm(99);
        await app.saveScene();
        expect(app.listScenes()).toMatchObject([{ name: 'My scene', source: 'user', bpm: 99 }]);
        expect(await app.loadScene(BUILT_IN_SCENES[0].id)).toEqual(BUILT_IN_SCENES[0]);
    });

    test('copies the factory sounds of a saved scene', async () => {
        await app.saveScene();
        expect(await app.listUnstoredHashes(listSceneHashes(BUILT_IN_SCENES[0]))).toEqual([]);
    });

    test('writes nothing if the user cancels the name', async () => {
        app.user.requestText.mockResolvedValue(null);
        expect(await app.saveScene()).toBe(false);
        expect(listFilePaths(device.rootDirectory)).toEqual([]);
    });
});

describe('with a stored scene open', () => {
    beforeEach(async () => {
        await app.importBytes(readFileSync(VERSION_1_PATH));
        await app.openScene(app.listScenes()[0].id);
    });

    test('Save replaces it, and the next start opens it', async () => {
        app.setBpm(99);
        await app.saveScene();
        app = await launchApp(device);
        expect(app.listScenes()).toHaveLength(1);
        expect(app.getScene()).toMatchObject({ name: 'Every Field', bpm: 99 });
    });

    test('Save As leaves the original as it was', async () => {
        app.setBpm(99);
        await app.saveSceneAs();
        expect(app.listScenes()).toMatchObject([
            { name: 'My scene', bpm: 99 },
            { name: 'Every Field', bpm: 127 },
        ]);
    });

    test('undo after Save As stays in the new scene', async () => {
        app.setBpm(99);
        await app.saveSceneAs();
        app.undoEdit();
        expect(app.getScene()).toMatchObject({ id: app.listScenes()[0].id, bpm: 127 });
    });

    test('an edit made during a save stays unsaved', async () => {
        const { fileStore } = app.getServices();
        const { moveFile } = fileStore;
        fileStore.moveFile = (...paths) => {
            app.setBpm(140);
            return moveFile(...paths);
        };
        await app.saveScene();
        expect(app.listScenes()).toMatchObject([{ bpm: 127 }]);
        expect([app.getScene().bpm, app.hasUnsavedEdits()]).toEqual([140, true]);
    });

    test('a save on a full disk says so and keeps the edits', async () => {
        app = await launchAppOnFullDisk(device);
        app.setBpm(99);
        expect(await app.saveScene()).toBe(false);
        expect(app.user.showMessage).toHaveBeenCalledWith({
            title: 'Scene could not be saved',
            message: expect.stringContaining('Storage is full'),
        });
        expect(app.hasUnsavedEdits()).toBe(true);
    });

    test('a missing sound file does not prevent a save', async () => {
        rmSync(path.join(device.rootDirectory, 'audio'), { recursive: true });
        expect(await app.saveScene()).toBe(true);
    });

    test('Rename stores the name but not the unsaved edits', async () => {
        app.setBpm(99);
        await app.renameScene(app.getScene());
        expect(app.listScenes()).toMatchObject([{ name: 'My scene', bpm: 127 }]);
        expect(app.getScene()).toMatchObject({ name: 'My scene', bpm: 99 });
    });

    test('Duplicate adds a scene', async () => {
        await app.duplicateScene(app.getScene());
        expect(app.listScenes()).toMatchObject([
            { name: 'Every Field copy' },
            { name: 'Every Field' },
        ]);
    });

    test('importing the same file again replaces nothing', async () => {
        app.setBpm(99);
        await app.saveScene();
        await app.importBytes(readFileSync(VERSION_1_PATH));
        expect(app.listScenes()).toMatchObject([{ bpm: 127 }, { bpm: 99 }]);
    });

    test('Delete closes it', async () => {
        await app.deleteScene(app.getScene());
        expect([app.listScenes(), app.getScene().id]).toEqual([[], BUILT_IN_SCENES[0].id]);
    });

    test.each([
        { choice: null, expectedOpenBpm: 99, expectedStoredBpm: 127 },
        { choice: 'discard', expectedOpenBpm: 120, expectedStoredBpm: 127 },
        { choice: 'save', expectedOpenBpm: 120, expectedStoredBpm: 99 },
    ])('leaving it with edits obeys the choice $choice', async (testCase) => {
        app.setBpm(99);
        app.user.requestChoice.mockResolvedValue(testCase.choice);
        await app.openNewScene();
        expect(app.getScene().bpm).toBe(testCase.expectedOpenBpm);
        expect(app.listScenes()).toMatchObject([{ bpm: testCase.expectedStoredBpm }]);
    });

    test('its sounds are found after the storage root has moved', async () => {
        const movedDirectory = path.join(createTestDirectory(), 'moved');
        renameSync(device.rootDirectory, movedDirectory);
        app = await launchApp({ ...device, rootDirectory: movedDirectory });
        expect(app.getScene().name).toBe('Every Field');
        expect(await app.listUnstoredHashes(listSceneHashes(app.getScene()))).toEqual([]);
    });

    test('if it is damaged, the next start says so and opens a built-in scene', async () => {
        writeFileSync(path.join(device.rootDirectory, `scenes/${app.getScene().id}.json`), '{"for');
        app = await launchApp(device);
        expect(app.getScene().id).toBe(BUILT_IN_SCENES[0].id);
        expect(app.user.showNotice.mock.calls[0][0]).toMatch(/^Scene could not be opened/);
    });

    test('a sound is listed with the pads that use it, until it is cleared', async () => {
        const { id, pads } = app.getScene();
        const hash = pads[2].sample!.hash;
        const expectedUse = { sceneId: id, sceneName: 'Every Field', padIndexes: [2, 15] };
        expect(await app.listSoundUses(hash)).toEqual([expectedUse]);
        await app.clearSoundFromSavedScenes(hash);
        expect(listSceneHashes(await app.loadScene(id))).toEqual([pads[0].sample!.hash]);
    });
});
