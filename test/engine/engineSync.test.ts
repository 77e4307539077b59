import { swapPads } from '@/music/padEdits';
import { createSample } from '@/music/sample';
import { listSceneHashes, type Scene } from '@/music/scene';
import { updatePad, updateSample } from '@/music/sceneEdits';
import { deleteSection } from '@/music/song/song';
import { readStatusValue, sendCommands } from '@/services/audio/engine';
import { acquireSample } from '@/services/audio/sampleSlots';
import { startEngineSync } from '@/stores/playback/engineSync';
import { useSampleLoadStore, waitForSceneSamples } from '@/stores/playback/sampleLoadStore';
import {
    editScene,
    getScene,
    replaceScene,
    selectHasUnsavedEdits,
    undoEdit,
    useSceneStore,
} from '@/stores/scenes/sceneStore';
import { BUILT_IN_SCENES, FACTORY_SOUNDS } from '@content/factory';
import type { ManualHost } from '@engine/node/createNodeHost';
import { SAMPLE_SLOT_COUNT } from '@engine/protocol/limits';
import { MIXER_LATENCY_FRAMES } from '@engine/protocol/mixer';
import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { setImmediate } from 'node:timers/promises';
import { measureLargestDifference, measurePeak } from '../support/analysis';
import { PLAY, renderTimeline } from '../support/scenePlayer';
import { createTestHost } from '../support/testHost';
import { createTestScene } from '../support/testScenes';
import { installTestServices } from '../support/testServices';
import { BAR, BEAT, createClickTrack, createSection, MILLISECOND } from './fixtures';

const [FIRST_SCENE, SECOND_SCENE] = BUILT_IN_SCENES;
const MISSING_HASH = '0'.repeat(64);

let host: ManualHost;
let stopEngineSync: () => void;

beforeEach(() => {
    host = createTestHost();
    installTestServices({ engineHost: host });
    replaceScene(createTestScene([]));
    stopEngineSync = startEngineSync();
});

afterEach(() => stopEngineSync());

async function openScene(scene: Scene) {
    replaceScene(scene);
    await waitForSceneSamples();
}

function isSlotAudible(sampleSlot: number): boolean {
    sendCommands({ type: 'stopPreview' });
    host.render(BEAT);
    sendCommands({ type: 'startPreview', sampleSlot, sourceBpm: 0 });
    return measurePeak(host.render(BEAT).left) > 0;
}

describe('the scene sync', () => {
    test('stops playback when another scene opens, which then plays as on a new engine', async () => {
        const scene = { ...SECOND_SCENE, effectSlots: createTestScene([]).effectSlots };
        await openScene(FIRST_SCENE);
        sendCommands({ type: 'launchSection', sectionIndex: 1 });
        host.render(BEAT);
        await openScene(scene);
        expect(readStatusValue('isPlaying')).toBe(0);

        host.render(BAR);
        sendCommands(PLAY);
        host.render(MIXER_LATENCY_FRAMES);
        const expected = await renderTimeline(scene, BAR, [[0, PLAY]]);
        expect(measureLargestDifference(host.render(BAR).left, expected.left)).toBeLessThan(1e-6);
    });

    test('keeps playing through an edit and its undo', async () => {
        await openScene(FIRST_SCENE);
        sendCommands(PLAY);
        editScene((scene) => ({ ...scene, bpm: 60 }));
        host.render(BEAT);
        undoEdit();
        host.render(BEAT);
        expect(readStatusValue('positionBeats')).toBe(1.5);
    });

    test('starts a loop that was launched while its sample was loading', async () => {
        replaceScene({ ...FIRST_SCENE, activePadIndexes: [0] });
        sendCommands(PLAY);
        expect(useSampleLoadStore.getState().loadingHashes).toEqual(listSceneHashes(FIRST_SCENE));
        expect(measurePeak(host.render(BEAT).left)).toBe(0);
        await waitForSceneSamples();
        expect(measurePeak(host.render(BEAT).left)).toBeGreaterThan(0.01);
    });

    test('reports a missing file by its hash, until no pad uses it', async () => {
        await openScene(updateSample(FIRST_SCENE, 0, { hash: MISSING_HASH }));
        expect(useSampleLoadStore.getState().errorsByHash).toEqual({
            [MISSING_HASH]: expect.stringContaining('missing'),
        });
        editScene((scene) => updatePad(scene, 0, { sample: null }));
        expect(useSampleLoadStore.getState().errorsByHash).toEqual({});
    });

    test('writes a started section into the document, but not as an edit', async () => {
        await openScene(
            createTestScene([], { sections: [createSection(2, { mutedPadIndexes: [3] })] }),
        );
        sendCommands({ type: 'launchSection', sectionIndex: 0 });
        host.render(1);
        expect(getScene().pads[3]).toMatchObject({ mute: true, variationIndex: 2 });
        expect(selectHasUnsavedEdits(useSceneStore.getState())).toBe(false);
    });

    test('leaves no hidden mute after a section that was deleted while it was queued', async () => {
        const sections = [createSection(0, { mutedPadIndexes: [0] })];
        const track = {
            ...createClickTrack({ steps: [8] }),
            sample: createSample(FACTORY_SOUNDS[0]),
        };
        await openScene(createTestScene([track], { sections }));
        sendCommands(PLAY);
        host.render(BEAT);
        sendCommands({ type: 'launchSection', sectionIndex: 0 });
        editScene((scene) => deleteSection(scene, 0));
        host.render(BAR);
        expect(measurePeak(host.render(BAR).left)).toBeGreaterThan(0.01);
    });

    test('ignores a section that the previous scene was starting', async () => {
        const sections = [createSection(0, { mutedPadIndexes: [3] })];
        await openScene(createTestScene([], { sections }));
        sendCommands(PLAY);
        host.render(BEAT);
        sendCommands({ type: 'launchSection', sectionIndex: 0 });
        host.render(3 * BEAT - MILLISECOND);
        await openScene(createTestScene([], { sections }));
        host.render(BEAT);
        expect(getScene().pads[3].mute).toBe(false);
    });

    test("keeps a section's mute with its pad when a swap is undone", async () => {
        const sections = [createSection(0, { mutedPadIndexes: [0] })];
        await openScene(createTestScene([], { sections }));
        editScene((scene) => swapPads(scene, 0, 1));
        sendCommands({ type: 'launchSection', sectionIndex: 0 });
        host.render(1);
        undoEdit();
        expect(getScene().pads.slice(0, 2)).toMatchObject([{ mute: true }, { mute: false }]);
    });
});

describe('sample slots', () => {
    const { hash } = FACTORY_SOUNDS[0];

    test('a sample stays loaded until its last lease is released', async () => {
        const [first, second] = [acquireSample(hash), acquireSample(hash)];
        await first.loadError;
        first.release();
        first.release();
        expect(isSlotAudible(second.slot)).toBe(true);
        second.release();
        expect(isSlotAudible(second.slot)).toBe(false);
    });

    test('slots of cancelled loads are used again', async () => {
        for (let index = 0; index < 2 * SAMPLE_SLOT_COUNT; index++) {
            const cancelledLease = acquireSample(hash);
            await setImmediate();
            cancelledLease.release();
            await cancelledLease.loadError;
        }
        const lease = acquireSample(hash);
        expect(await lease.loadError).toBeNull();
        lease.release();
    });

    test('a new lease retries a load that failed', async () => {
        const failedLease = acquireSample(hash, () => Promise.reject(new Error('Unavailable')));
        expect(await failedLease.loadError).toMatchObject({ message: 'Unavailable' });
        const lease = acquireSample(hash);
        await lease.loadError;
        expect(isSlotAudible(failedLease.slot)).toBe(true);
        failedLease.release();
        lease.release();
    });
});
