import type {
    AudioSession,
    AudioSessionEvent,
    MicrophonePermission,
} from '@/services/audio-session/AudioSession';
import { createListenerSet } from '@engine/listeners';
import { createNodeHost } from '@engine/node/createNodeHost';
import { NODE_FILE_SYSTEM } from '@engine/node/nodeFileSystem';
import { expect, it, jest } from '@jest/globals';
import { setImmediate } from 'node:timers/promises';
import { createDevice, launchApp } from '../scenes/testApp';
import { createNodeFileStore } from '../support/nodeFileStore';
import { createSine } from '../support/signals';
import { createTestPatterns, createTestScene } from '../support/testScenes';

const SAMPLE_RATE = 48_000;
const TAKE_BYTES_PER_FRAME = 3;

function createAudioSession() {
    const events = createListenerSet<AudioSessionEvent>();
    const getPermission = jest.fn(async (): Promise<MicrophonePermission> => 'granted');
    const audioSession: AudioSession = {
        getMicrophonePermission: getPermission,
        requestMicrophonePermission: getPermission,
        openSettings: null,
        acquireFocus: async () => true,
        releaseFocus: async () => {},
        setKeepAwake: async () => {},
        setBackgroundRecording: async () => {},
        subscribeToEvents: events.subscribe,
    };
    return { audioSession, getPermission, emitEvent: events.notify };
}

async function launchRecorder(device = createDevice({ isOwned: true }), host = createNodeHost()) {
    const { audioSession, ...system } = createAudioSession();
    const app = {
        ...(await launchApp(device, { audioSession, engineHost: host })),
        ...jest.requireActual<typeof import('./recordingModules')>('./recordingModules'),
    };
    app.replaceScene(
        createTestScene([{ patterns: createTestPatterns({ steps: [0] }) }], { bpm: 240 }),
    );
    app.startAudioLifecycle();
    app.startEngineSync();
    await Promise.all([app.startLibrary(), app.startRecordingList()]);

    return {
        ...app,
        ...system,
        host,
        listRecordings: () => app.useRecordingListStore.getState().recordings,
        renderSeconds: (seconds: number) =>
            host.render(seconds * SAMPLE_RATE, 128, createSine({ seconds })),
    };
}

async function recordOneBarLoop(app: Awaited<ReturnType<typeof launchRecorder>>) {
    app.updateSettings({ recordMode: 'loopSync', recordBars: 1 });
    const take = app.recordTake();
    app.renderSeconds(3);
    app.finishTake();
    app.renderSeconds(1);
    await take;
}

async function waitForTakeBytes(rootDirectory: string, byteCount: number) {
    const fileStore = createNodeFileStore(rootDirectory);
    while (!(await fileStore.listFiles('takes')).some((file) => file.sizeBytes >= byteCount)) {
        await setImmediate();
    }
}

it('ends a session and a take at an interruption, and keeps both', async () => {
    const app = await launchRecorder();
    const recordings = [app.toggleSessionRecording(), app.recordTake()];
    app.renderSeconds(1);

    app.emitEvent('interruptionBegan');
    await Promise.all(recordings);

    expect(app.listRecordings()).toMatchObject([{ name: 'Session 1', durationMs: 1000 }]);
    expect(app.getScene().pads[0].sample).toMatchObject({ name: 'Take 1', frames: SAMPLE_RATE });
});

it('runs the output in the background only until the session ends', async () => {
    const app = await launchRecorder();
    const session = app.toggleSessionRecording();
    app.emitEvent('enteredBackground');
    await setImmediate();
    expect(app.host.getDeviceState().output).toBe('running');

    await app.toggleSessionRecording();
    app.renderSeconds(1);
    await session;
    await setImmediate();

    expect(app.host.getDeviceState().output).toBe('stopped');
});

it('keeps a session of the full version after the entitlement is lost', async () => {
    const device = createDevice({ isOwned: true });
    const app = await launchRecorder(device);
    const session = app.toggleSessionRecording();
    app.renderSeconds(1);
    app.emitEvent('interruptionBegan');
    await session;

    device.store.isFull.mockResolvedValue(false);
    const demo = await launchRecorder(device);

    expect(demo.getIsFullEdition()).toBe(false);
    expect(demo.listRecordings()).toHaveLength(1);
});

it('lists what a session wrote before the disk filled, and says what happened', async () => {
    const diskSize = 2 * 6 * SAMPLE_RATE;
    const openOutput: typeof NODE_FILE_SYSTEM.openOutput = async (uri) => {
        const file = await NODE_FILE_SYSTEM.openOutput(uri);
        return {
            ...file,
            transferBytes: (bytes, offset) =>
                file.transferBytes(bytes.subarray(0, diskSize - offset), offset),
        };
    };
    const app = await launchRecorder(
        undefined,
        createNodeHost({ fileSystem: { ...NODE_FILE_SYSTEM, openOutput } }),
    );
    const session = app.toggleSessionRecording();
    app.renderSeconds(3);
    await session;

    expect(app.listRecordings()).toMatchObject([{ durationMs: 2000 }]);
    expect(app.user.showNotice).toHaveBeenLastCalledWith(
        expect.stringContaining('Storage may be full'),
        expect.objectContaining({ isError: true }),
    );
});

it('keeps a take off the pads of a scene that opened while it was being saved', async () => {
    const app = await launchRecorder();
    const take = app.recordTake();
    app.renderSeconds(1);
    app.finishTake();
    app.replaceScene(createTestScene([]));
    app.renderSeconds(1);
    await take;

    expect(app.getScene().pads[0].sample).toBeNull();
    expect(app.useLibraryStore.getState().sounds).toMatchObject([{ name: 'Take 1' }]);
});

it('locks the tempo only while a loop is being recorded', async () => {
    const app = await launchRecorder();
    app.updateSettings({ recordMode: 'loopSync' });
    const take = app.recordTake();
    app.setTempo(100);
    expect(app.getScene().bpm).toBe(240);

    app.finishTake();
    app.renderSeconds(1);
    await take;
    app.setTempo(100);

    expect(app.getScene().bpm).toBe(100);
});

it("replaces a pad's steps with a loop take in one undo step", async () => {
    const app = await launchRecorder();
    const initialScene = app.getScene();
    await recordOneBarLoop(app);

    const [pad] = app.getScene().pads;
    expect(pad).toMatchObject({ playMode: 'loop', sample: { bars: 1, sourceBpm: 240 } });
    expect(pad.patterns[0].steps).toEqual([]);
    app.undoEdit();
    expect(app.getScene()).toBe(initialScene);
});

it('recovers the laps of a loop take that was open when the app was killed', async () => {
    const device = createDevice({ isOwned: true });
    const app = await launchRecorder(device);
    app.updateSettings({ recordMode: 'loopSync', recordBars: 1 });
    void app.recordTake();
    // A bar of count-in, then three laps of one second.
    app.renderSeconds(4);
    await waitForTakeBytes(device.rootDirectory, 2.5 * SAMPLE_RATE * TAKE_BYTES_PER_FRAME);

    const restartedApp = await launchRecorder(device);
    await restartedApp.recoverTakes();

    const [sound] = restartedApp.useLibraryStore.getState().sounds;
    expect(sound.name).toBe('Recovered take 1');
    expect(sound.frames).toBeGreaterThan(2 * SAMPLE_RATE);
});

it('writes no backup of a loop take in the demo', async () => {
    const openOutput = jest.fn(NODE_FILE_SYSTEM.openOutput);
    const host = createNodeHost({ fileSystem: { ...NODE_FILE_SYSTEM, openOutput } });
    const app = await launchRecorder(createDevice({ isOwned: false }), host);
    await recordOneBarLoop(app);

    expect(openOutput).toHaveBeenCalledTimes(1);
    expect(app.useLibraryStore.getState().sounds).toMatchObject([
        { name: 'Loop 1', frames: SAMPLE_RATE, isTemporary: true },
    ]);
});

it('leaves nothing to recover after a finished loop take', async () => {
    const app = await launchRecorder();
    await recordOneBarLoop(app);

    await app.recoverTakes();

    expect(app.useLibraryStore.getState().sounds).toMatchObject([{ name: 'Loop 1' }]);
});

it('sets the offset to the part of the measured round trip that the device does not report', async () => {
    const app = await launchRecorder();
    await app.host.changeDevice({ outputLatencySeconds: 0.02, inputLatencySeconds: 0.01 });
    const calibration = app.calibrateLatency({});
    await setImmediate();
    let echo: Float32Array | undefined;
    for (let count = 0; count < 50; count++)
        echo = app.host.render(0.08 * SAMPLE_RATE, 128, echo).left;

    expect(await calibration).toEqual({ outcome: 'measured', roundTripMs: 80, offsetMs: 50 });
    expect(app.getSetting('latencyOffsetMs')).toBe(50);
    expect(app.host.getDeviceState().input).toBe('closed');
});

it('opens a refused microphone on returning from the settings that allowed it', async () => {
    const app = await launchRecorder();
    app.getPermission.mockResolvedValueOnce('denied');
    expect(await app.acquireMicrophone().pendingState).toBe('denied');
    expect(app.host.getDeviceState().input).toBe('closed');

    app.emitEvent('enteredForeground');
    await setImmediate();

    expect(app.useMicrophoneState.getState()).toBe('open');
});
