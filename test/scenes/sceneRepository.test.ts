import { listSceneHashes, type Scene } from '@/music/scene';
import { removeSound } from '@/music/sceneEdits';
import { getAudioPath } from '@/services/audio-files/audioPaths';
import { purgeTemporaryFiles } from '@/services/files/temporaryFiles';
import { unpackSceneIntoStore } from '@/services/scenes/scenePacking';
import { createSceneRepository, type SceneRepository } from '@/services/scenes/sceneRepository';
import { summarizeScene } from '@/services/scenes/sceneSummary';
import { createNodeHost } from '@engine/node/createNodeHost';
import { NODE_FILE_SYSTEM } from '@engine/node/nodeFileSystem';
import { describe, expect, jest, test } from '@jest/globals';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import {
    type Fault,
    FAULT_CASES,
    type FaultyFileStore,
    injectFault,
    runWithEachFault,
} from '../support/faultyFileStore';
import { createNodeFileStore } from '../support/nodeFileStore';
import { readVersion1Fixture, VERSION_1_PATH } from '../support/sceneFiles';
import { createTestDirectory, installTestServices, listFilePaths } from '../support/testServices';

const { document, wavFiles } = readVersion1Fixture();
const NEW_SCENE = document.scene;
const HASHES = listSceneHashes(NEW_SCENE);
const OLD_SCENE = removeSound({ ...NEW_SCENE, bpm: 80 }, HASHES[1]);

const bundleDirectory = createTestDirectory();
HASHES.forEach((hash, index) => writeFileSync(path.join(bundleDirectory, hash), wavFiles[index]));

let faultyStore: FaultyFileStore;

/** The writes of engine jobs count as steps too. */
const engineHost = createNodeHost({
    fileSystem: {
        ...NODE_FILE_SYSTEM,
        async openOutput(uri) {
            faultyStore.beginStep('write');
            const file = await NODE_FILE_SYSTEM.openOutput(uri);
            return {
                ...file,
                transferBytes(bytes, offset) {
                    faultyStore.beginStep('write');
                    return file.transferBytes(bytes, offset);
                },
            };
        },
    },
});

function startWithFault(rootDirectory: string, fault: Fault): SceneRepository {
    faultyStore = injectFault(createNodeFileStore(rootDirectory), fault);
    installTestServices({
        engineHost,
        fileStore: faultyStore,
        resolveBundledAudioUri: async (hash) =>
            pathToFileURL(path.join(bundleDirectory, hash)).href,
    });
    return createSceneRepository();
}

async function expectWholeScene(
    repository: SceneRepository,
    rootDirectory: string,
    allowedScenes: (Scene | null)[],
): Promise<void> {
    const scene = await repository.readScene(NEW_SCENE.id);
    expect(allowedScenes).toContainEqual(scene);
    const summaries = scene ? [summarizeScene(scene)] : [];
    expect(await repository.listScenes()).toEqual({ summaries, unreadableIds: [] });
    for (const hash of scene ? listSceneHashes(scene) : []) {
        const storedWav = readFileSync(path.join(rootDirectory, getAudioPath(hash)));
        expect(storedWav.equals(wavFiles[HASHES.indexOf(hash)])).toBe(true);
    }
}

const OPERATIONS = [
    {
        name: 'a save',
        oldScene: OLD_SCENE,
        run: (repository: SceneRepository) => repository.writeScene(NEW_SCENE),
    },
    {
        name: 'an import',
        oldScene: null,
        run: async (repository: SceneRepository) =>
            repository.writeScene(await unpackSceneIntoStore(pathToFileURL(VERSION_1_PATH).href)),
    },
];

describe.each(FAULT_CASES)('a $type fault with $semantics semantics', (faultCase) => {
    test.each(OPERATIONS)(
        'at any step of $name leaves the old state or the new',
        async (operation) => {
            const noFault = { ...faultCase, stepIndex: Infinity };
            const faultCount = await runWithEachFault(faultCase, async (fault) => {
                const rootDirectory = createTestDirectory();
                if (operation.oldScene) {
                    await startWithFault(rootDirectory, noFault).writeScene(operation.oldScene);
                    // The next start puts the old scene into the index.
                    await startWithFault(rootDirectory, noFault).listScenes();
                }

                const repository = startWithFault(rootDirectory, fault);
                const attemptStore = faultyStore;
                const [{ status }] = await Promise.allSettled([operation.run(repository)]);
                const allowedScenes = [
                    NEW_SCENE,
                    ...(status === 'rejected' ? [operation.oldScene] : []),
                ];
                await expectWholeScene(repository, rootDirectory, allowedScenes);

                const restartedRepository = startWithFault(rootDirectory, noFault);
                await purgeTemporaryFiles();
                await expectWholeScene(restartedRepository, rootDirectory, allowedScenes);
                expect(listFilePaths(rootDirectory).join()).not.toContain('temporary');
                return attemptStore;
            });
            expect(faultCount).toBeGreaterThan(15);
        },
    );
});

describe('the index', () => {
    async function startWithIndexedScenes(sceneCount: number) {
        const rootDirectory = createTestDirectory();
        mkdirSync(path.join(rootDirectory, 'scenes'));
        for (let index = 0; index < sceneCount; index++) {
            const json = JSON.stringify({ ...document, scene: { ...NEW_SCENE, id: `s${index}` } });
            writeFileSync(path.join(rootDirectory, `scenes/s${index}.json`), json);
        }
        const { fileStore } = installTestServices({
            fileStore: createNodeFileStore(rootDirectory),
        });
        await createSceneRepository().listScenes();
        return fileStore;
    }

    test('spares a start from reading 500 scenes, except those saved in the last run', async () => {
        const fileStore = await startWithIndexedScenes(500);
        await createSceneRepository().writeScene({ ...NEW_SCENE, id: 's7' });
        const readText = jest.spyOn(fileStore, 'readText');
        expect((await createSceneRepository().listScenes()).summaries).toHaveLength(500);
        expect(readText.mock.calls).toEqual([['scene-index.json'], ['scenes/s7.json']]);
    });

    test('is rebuilt if it is damaged', async () => {
        await (await startWithIndexedScenes(3)).writeText('scene-index.json', '[{"id":');
        expect((await createSceneRepository().listScenes()).summaries).toHaveLength(3);
    });
});
