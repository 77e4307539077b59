/** Runs the scene stores on a simulated device, with fresh module state at each launch. */
import type { Entitlements } from '@/services/entitlements/Entitlements';
import type { Services } from '@/services/services';
import type { ExportedFile } from '@/services/sharing/exportFile';
import { jest } from '@jest/globals';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import * as zod from 'zod';
import { createMMKV } from '../../__mocks__/react-native-mmkv';
import { injectFault } from '../support/faultyFileStore';
import { createNodeFileStore } from '../support/nodeFileStore';
import { createTestHost } from '../support/testHost';
import { createTestDirectory, createTestServices } from '../support/testServices';

/** What outlives the app's process. */
export function createDevice({ isOwned }: { isOwned: boolean }) {
    const store = {
        hasStore: true,
        isFull: jest.fn(async () => isOwned),
        restore: jest.fn(async () => isOwned),
        purchase: jest.fn<Entitlements['purchase']>(async () => 'purchased'),
        getPrice: async () => null,
        subscribeToChanges: jest.fn<Entitlements['subscribeToChanges']>(),
    };
    return { rootDirectory: createTestDirectory(), preferences: createMMKV(), store };
}

/** The user's side of dialogs, pickers and sheets. By default the user agrees to everything. */
function createUser() {
    return {
        requestText: jest.fn(async (): Promise<string | null> => 'My scene'),
        requestChoice: jest.fn(async (_request: object): Promise<string | null> => 'discard'),
        requestConfirmation: jest.fn(async () => true),
        showMessage: jest.fn<(text: { title: string; message: string }) => void>(),
        showNotice: jest.fn(),
        showErrorNotice: jest.fn(),
        navigate: jest.fn(),
        pickSceneFile: jest.fn<() => Promise<{ uri: string }>>(),
        pickWavFiles: jest.fn<() => Promise<{ name: string; uri: string }[]>>(),
        releasePickedFile: jest.fn(),
        shareFile: jest.fn<(file: ExportedFile) => void>(),
    };
}

/** Also kills the app that was launched before: none of its timers fires. */
export async function launchApp(
    device: ReturnType<typeof createDevice>,
    overrides: Partial<Services> = {},
) {
    const user = createUser();
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'performance'] });
    jest.clearAllTimers();
    jest.resetModules();
    // Stateless, and slow to evaluate again.
    jest.doMock('zod', () => zod);
    jest.doMock('react-native-mmkv', () => ({ createMMKV: () => device.preferences }));
    jest.doMock('expo-router', () => ({ router: user }));
    jest.doMock('@/stores/overlays/dialogStore', () => user);
    jest.doMock('@/stores/overlays/noticeStore', () => user);
    jest.doMock('@/services/pickers/pickFiles', () => user);
    jest.doMock('@/services/pickers/releasePickedFile', () => user);
    jest.doMock('@/services/sharing/shareFile', () => user);

    const modules = jest.requireActual<typeof import('./appModules')>('./appModules');
    const engineHost = createTestHost();
    const audioSession = { subscribeToEvents: jest.fn() } as unknown as Services['audioSession'];
    const fileStore = createNodeFileStore(device.rootDirectory);
    const entitlements = device.store;
    modules.installServices(
        createTestServices({ engineHost, audioSession, fileStore, entitlements, ...overrides }),
    );
    await modules.startScenes();
    await modules.refreshSceneLibrary();

    const listScenes = () => modules.useSceneLibrary.getState().summaries;
    return {
        ...modules,
        user,
        engineHost,
        listScenes,
        setBpm: (bpm: number) => modules.editScene((scene) => ({ ...scene, bpm })),
        hasUnsavedEdits: () => modules.selectHasUnsavedEdits(modules.useSceneStore.getState()),
        /** Needs startEngineSync(), which launchApp() leaves out because it loads every sample. */
        async renderOpenScene(frameCount: number) {
            await modules.waitForSceneSamples();
            await engineHost.startOutput();
            modules.sendCommands({ type: 'play', hasCountIn: false });
            return engineHost.render(frameCount);
        },
        importBytes(bytes: Buffer): Promise<boolean> {
            const filePath = path.join(createTestDirectory(), 'picked.beatslate');
            writeFileSync(filePath, bytes);
            user.pickSceneFile.mockResolvedValueOnce({ uri: pathToFileURL(filePath).href });
            return modules.importScene();
        },
    };
}

export function launchAppOnFullDisk(device: ReturnType<typeof createDevice>) {
    const fault = { semantics: 'phone', type: 'fullDisk', stepIndex: 0 } as const;
    const fileStore = injectFault(createNodeFileStore(device.rootDirectory), fault);
    return launchApp(device, { fileStore });
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;
