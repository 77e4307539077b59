import { createEmptyPad } from '@/music/pad';
import { createStep, EMPTY_PATTERN } from '@/music/pattern';
import { createSample, soundSchema } from '@/music/sample';
import { createEmptyScene, type Scene } from '@/music/scene';
import { verifySceneFile } from '@/services/scenes/sceneFile';
import { describe, expect, test } from '@jest/globals';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { measureLargestDifference, measurePeak } from '../support/analysis';
import {
    decodeSceneFile,
    encodeSceneFile,
    readVersion1Fixture,
    VERSION_1_PATH,
} from '../support/sceneFiles';
import { createTestHost } from '../support/testHost';
import { createDevice, launchApp, type TestApp } from './testApp';

const { document, wavFiles } = readVersion1Fixture();
const RENDER_FRAME_COUNT = 4 * 48_000;

async function launchWithSceneFile(bytes: Buffer) {
    const device = createDevice({ isOwned: true });
    const app = await launchApp(device);
    await app.importBytes(bytes);
    await app.openScene(app.listScenes()[0].id);
    app.startEngineSync();
    return { device, app };
}

async function exportOpenScene(app: TestApp, rootDirectory: string): Promise<Buffer> {
    await app.exportScene(app.getScene());
    return readFileSync(path.join(rootDirectory, app.user.shareFile.mock.calls[0][0].path));
}

function omitIdentity({ id, name, createdAt, updatedAt, ...contents }: Scene) {
    return contents;
}

describe('the version 1 fixture', () => {
    test('is never edited', () => {
        const hash = createHash('sha256').update(readFileSync(VERSION_1_PATH)).digest('hex');
        expect(hash).toBe('7a5295015ff4fa00d93fe53ace1d38f1c670e9601f8c090a103f60ef43585408');
    });

    test('opens with every value intact', async () => {
        const scene = await verifySceneFile(createTestHost(), pathToFileURL(VERSION_1_PATH).href);
        expect(scene).toMatchObject(document.scene);
    });

    test('moves every field away from its default', () => {
        const { scene } = document;
        const patterns = scene.pads.flatMap((pad) => pad.patterns);
        const samples = scene.pads.slice(0, 2).map((pad) => pad.sample!);
        const listUnusedKeys = <T extends object>(defaults: T, items: T[]) =>
            (Object.keys(defaults) as (keyof T)[]).filter((key) =>
                items.every(
                    (item) =>
                        JSON.stringify(item[key] ?? defaults[key]) ===
                        JSON.stringify(defaults[key]),
                ),
            );

        const emptyScene = createEmptyScene({ id: '', name: '', createdAt: '' });
        expect(listUnusedKeys(emptyScene, [scene])).toEqual(['source']);
        expect(listUnusedKeys(createEmptyPad(0), scene.pads)).toEqual([]);
        expect(
            listUnusedKeys(createSample(samples[1]), samples).filter(
                (key) => !(key in soundSchema.shape),
            ),
        ).toEqual([]);
        expect(listUnusedKeys(EMPTY_PATTERN, patterns)).toEqual([]);
        expect(
            listUnusedKeys(
                createStep(0),
                patterns.flatMap(({ steps }) => steps),
            ),
        ).toEqual([]);
    });
});

test('a scene survives save, restart, export and import, and renders the same samples', async () => {
    const { device, app } = await launchWithSceneFile(readFileSync(VERSION_1_PATH));
    const expectedAudio = await app.renderOpenScene(RENDER_FRAME_COUNT);
    expect(measurePeak(expectedAudio.left)).toBeGreaterThan(0.1);
    await app.saveSceneAs();

    const exportedFile = await exportOpenScene(await launchApp(device), device.rootDirectory);
    const { app: otherApp } = await launchWithSceneFile(exportedFile);

    expect(otherApp.getScene().name).toBe('My scene');
    expect(omitIdentity(otherApp.getScene())).toEqual(omitIdentity(document.scene));
    const audio = await otherApp.renderOpenScene(RENDER_FRAME_COUNT);
    expect(measureLargestDifference(audio.left, expectedAudio.left)).toBe(0);
    expect(measureLargestDifference(audio.right, expectedAudio.right)).toBe(0);
});

test('an exported file has the documented layout, byte for byte', async () => {
    const { device, app } = await launchWithSceneFile(readFileSync(VERSION_1_PATH));
    const exportedFile = await exportOpenScene(app, device.rootDirectory);
    const expectedFile = encodeSceneFile(decodeSceneFile(exportedFile).document, wavFiles);
    expect(exportedFile.equals(expectedFile)).toBe(true);
});

test('Save stores the Loop pads that are on', async () => {
    const scene = { ...document.scene, activePadIndexes: [0] };
    const { app } = await launchWithSceneFile(encodeSceneFile({ ...document, scene }, wavFiles));
    await app.renderOpenScene(128);
    app.sendCommands({ type: 'pressPad', padIndex: 1, velocity: 127 });
    app.engineHost.render(48_000);
    await app.saveScene();
    expect((await app.loadScene(app.getScene().id)).activePadIndexes).toEqual([0, 1]);
});
