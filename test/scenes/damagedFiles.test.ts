import { createSample } from '@/music/sample';
import { listSceneHashes } from '@/music/scene';
import { updateSample } from '@/music/sceneEdits';
import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { encodeSceneFile, readVersion1Fixture } from '../support/sceneFiles';
import { encodeWav } from '../support/signals';
import { createTestDirectory, listFilePaths } from '../support/testServices';
import { createDevice, launchApp } from './testApp';

const { document, wavFiles } = readVersion1Fixture();
const VALID_FILE = encodeSceneFile(document, wavFiles);

function encodeScene(scene: object, files = wavFiles): Buffer {
    return encodeSceneFile({ ...document, scene }, files);
}

function replaceByte(offset: number, value: number): Buffer {
    return Buffer.from(VALID_FILE).fill(value, offset, offset + 1);
}

/** Small on disk, but each sound lasts ten minutes once it is resampled. */
function encodeMemoryHungryScene(): Buffer {
    const format = { sampleRate: 10, channels: 2, frames: 6000 } as const;
    const files = [0.1, 0.2, 0.3].map((level) => {
        const channel = new Float32Array(format.frames).fill(level);
        return encodeWav([channel, channel], format);
    });
    const pads = document.scene.pads.map((pad, padIndex) => {
        const hash = createHash('sha256')
            .update(files[padIndex % files.length])
            .digest('hex');
        return {
            ...pad,
            sample: createSample({ ...document.scene.pads[2].sample!, ...format, hash }),
        };
    });
    return encodeScene({ ...document.scene, pads }, files);
}

test.each([
    ['empty', Buffer.alloc(0), /empty/],
    ['a WAV', wavFiles[0], /not a Beatslate scene/],
    ['cut off', VALID_FILE.subarray(0, -100), /cut off/],
    ['damaged in its audio', replaceByte(VALID_FILE.length - 2000, 0x55), /checksum/],
    ['damaged in its JSON', encodeSceneFile('{"format":', wavFiles), /settings are damaged/],
    ['too new', encodeSceneFile({ ...document, version: 99 }, wavFiles), /newer version/],
    ['out of range', encodeScene({ ...document.scene, bpm: 999 }), /scene\.bpm/],
    ['without a sound', encodeScene(document.scene, [wavFiles[0]]), /not contain its sound “Blip”/],
    [
        'wrong about a sound',
        encodeScene(updateSample(document.scene, 2, { frames: 1e6 })),
        /“Blip”/,
    ],
    ['past the JSON limit', encodeSceneFile(' '.repeat(5e6), wavFiles), /limit of 4 MB/],
    ['past the memory limit', encodeMemoryHungryScene(), /limit of 512 MB/],
])('a file that is %s is refused with its cause and changes nothing', async (_, bytes, cause) => {
    const device = createDevice({ isOwned: true });
    const app = await launchApp(device);
    const openScene = app.getScene();
    await app.importBytes(bytes);
    expect(app.user.showMessage.mock.calls).toEqual([
        [{ title: 'Scene could not be opened', message: expect.stringMatching(cause) }],
    ]);
    expect(app.getScene()).toBe(openScene);
    expect(listFilePaths(device.rootDirectory)).toEqual([]);
});

test('an oversized file is refused with the limit', async () => {
    const sizeBytes = 600 * 2 ** 20;
    const filePath = path.join(createTestDirectory(), 'sparse.beatslate');
    const header = Buffer.from(VALID_FILE);
    header.writeUInt32LE(sizeBytes - 8, 4);
    writeFileSync(filePath, header);
    truncateSync(filePath, sizeBytes);

    const app = await launchApp(createDevice({ isOwned: true }));
    const result = app.addSceneFile(pathToFileURL(filePath).href, {});
    await expect(result).rejects.toThrow('limit of 512 MB');
});

const JSON_TEXT = JSON.stringify(document);
const JSON_VALUES = [
    ...JSON_TEXT.matchAll(/(?<=[:[,])("[^"]*"|[-\d.]+|true|false|null|\[\])(?=[,\]}])/g),
];

const byteMutations = fc
    .tuple(
        fc.oneof(fc.nat(40), fc.nat(JSON_TEXT.length + 120), fc.nat(VALID_FILE.length - 1)),
        fc.nat(255),
    )
    .map(([offset, value]) => replaceByte(offset, value));
const truncations = fc.nat(VALID_FILE.length - 1).map((length) => VALID_FILE.subarray(0, length));
const valueMutations = fc
    .tuple(
        fc.constantFrom(...JSON_VALUES),
        fc.oneof(fc.jsonValue(), fc.nat(64), fc.double({ min: -1, max: 1 })),
    )
    .map(([{ index, 0: oldValue }, value]) => {
        const suffix = JSON_TEXT.slice(index + oldValue.length);
        return encodeSceneFile(
            JSON_TEXT.slice(0, index) + JSON.stringify(value) + suffix,
            wavFiles,
        );
    });

test('a mutated file either imports whole and plays, or is refused and leaves nothing', async () => {
    const device = createDevice({ isOwned: true });
    const app = await launchApp(device);
    app.registerAudioUser('library', async () => []);
    await app.openNewScene();
    app.startEngineSync();
    const filePath = path.join(createTestDirectory(), 'mutated.beatslate');
    let importCount = 0;

    const mutations = fc.oneof(byteMutations, truncations, {
        arbitrary: valueMutations,
        weight: 2,
    });
    const property = fc.asyncProperty(mutations, async (bytes) => {
        writeFileSync(filePath, bytes);
        const pathsBefore = listFilePaths(device.rootDirectory);
        const [result] = await Promise.allSettled([
            app.addSceneFile(pathToFileURL(filePath).href, {}),
        ]);
        if (result.status === 'rejected') {
            expect(result.reason.name).toBe('SceneFileError');
            expect(listFilePaths(device.rootDirectory)).toEqual(pathsBefore);
            return;
        }
        importCount++;
        const scene = await app.loadScene(result.value.id);
        expect(await app.listUnstoredHashes(listSceneHashes(scene))).toEqual([]);
        await app.openScene(scene.id);
        expect((await app.renderOpenScene(2048)).left.every(Number.isFinite)).toBe(true);
        await app.openNewScene();
        await app.deleteStoredScene(scene.id);
    });
    await fc.assert(property, { seed: 6, numRuns: 500 });
    expect(importCount).toBeGreaterThan(20);
});
