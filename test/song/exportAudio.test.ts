import { INITIAL_EFFECTS } from '@/music/effects/effects';
import { type Scene, sceneSchema } from '@/music/scene';
import { updatePad } from '@/music/sceneEdits';
import { assignResampledLoop, isolatePads } from '@/music/song/bounce';
import { addSection, capturePadStates } from '@/music/song/song';
import { resolveAudioUri } from '@/services/audio-files/audioFiles';
import { exportMix, exportStems, renderLoopSound } from '@/services/audio/exportAudio';
import { getServices } from '@/services/services';
import type { ExportedFile } from '@/services/sharing/exportFile';
import { describe, expect, test } from '@jest/globals';
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createNoise, createSlots, sliceSeconds } from '../effects/effectFixtures';
import {
    measureLargestDifference,
    measureLargestJump,
    measurePeak,
    measureToneAmplitude,
} from '../support/analysis';
import { decodeStereoWav, readZip, sumSignals } from '../support/exportedFiles';
import { PLAY, renderTimeline, tapPad } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestHost } from '../support/testHost';
import {
    createTestPatterns,
    createTestSample,
    createTestScene,
    runWithTestAudio,
} from '../support/testScenes';
import { installTestServices } from '../support/testServices';

const BAR_FRAMES = 96_000;
const SONG = { kind: 'song' } as const;
const ONE_BAR_LOOP = { kind: 'loop', bars: 1 } as const;

const LOOP_SCENE = createTestScene(
    [
        {
            name: 'Bäss/1',
            sample: createTestSample(createSine({ frequency: 100, seconds: 2, amplitude: 0.2 }), {
                kind: 'loop',
                bars: 1,
                sourceBpm: 120,
            }),
            playMode: 'loop',
            sends: [0, 0.5, 0, 0],
        },
        {
            name: 'Hit',
            sample: createTestSample(createNoise(0.02)),
            patterns: createTestPatterns({ steps: [15] }),
            sends: [1, 0, 0, 0],
        },
    ],
    {
        activePadIndexes: [0],
        masterVolume: 0.5,
        // The first echo of step 16 falls 0.125 s into the next bar.
        effectSlots: createSlots(
            [{ type: 'delay', x: 0.5, y: 0.2 }],
            [INITIAL_EFFECTS.distortion],
            [INITIAL_EFFECTS.reverb],
        ),
    },
);
const SCENE: Scene = {
    ...addSection(LOOP_SCENE, capturePadStates(LOOP_SCENE)),
    song: [{ sectionIndex: 0, bars: 1 }],
};

function runWithServices<Result>(run: () => Promise<Result>): Promise<Result> {
    return runWithTestAudio((resolveTestUri) => {
        installTestServices({
            engineHost: createTestHost(),
            resolveBundledAudioUri: async (hash) => resolveTestUri(hash),
        });
        return run();
    });
}

function getStoredPath(path: string): string {
    return fileURLToPath(getServices().fileStore.resolveUri(path));
}

async function readExport(write: () => Promise<ExportedFile>): Promise<Buffer> {
    return readFileSync(getStoredPath((await runWithServices(write)).path));
}

function resampleBar(scene: Scene) {
    return runWithServices(async () => {
        const sound = await renderLoopSound(scene, { name: 'Resample 1', bars: 1 }, {});
        const file = readFileSync(fileURLToPath(await resolveAudioUri(sound.hash)));
        return { sound, ...decodeStereoWav(file) };
    });
}

describe('export', () => {
    test('the song equals live playback and keeps its last echo', async () => {
        const { left } = decodeStereoWav(await readExport(() => exportMix(SCENE, SONG, {})));
        const live = await renderTimeline(SCENE, left.length, [
            [0, { type: 'playSong', entryIndex: 0 }],
        ]);
        expect(measureLargestDifference(left, live.left)).toBeLessThan(2e-5);
        expect(measurePeak(sliceSeconds(left, 2.125, 2.145))).toBeGreaterThan(0.05);
    });

    test('stems are named after the pads and sends that sound', async () => {
        const files = readZip(await readExport(() => exportStems(SCENE, SONG, {})));
        expect([...files.keys()]).toEqual([
            '01 Bäss 1.wav',
            '02 Hit.wav',
            'Send 1 Delay.wav',
            'Send 2 Distortion.wav',
        ]);
    });

    test.each([SONG, ONE_BAR_LOOP])('the stems of a $kind add up to its mix', async (range) => {
        const mix = decodeStereoWav(await readExport(() => exportMix(SCENE, range, {})));
        const files = readZip(await readExport(() => exportStems(SCENE, range, {})));
        const stems = [...files.values()].map((file) => decodeStereoWav(file).right);
        expect(stems.map((stem) => stem.length)).toEqual(Array(4).fill(mix.right.length));
        expect(measureLargestDifference(sumSignals(stems), mix.right)).toBeLessThan(1e-6);
    });

    test('a pad keeps its own stem when a filter replaces all of it', async () => {
        const scene = { ...SCENE, effectSlots: createSlots([INITIAL_EFFECTS.filter]) };
        const filtered = readZip(await readExport(() => exportStems(scene, ONE_BAR_LOOP, {})));
        const unfiltered = readZip(await readExport(() => exportStems(SCENE, ONE_BAR_LOOP, {})));
        const [actual, expected] = [filtered, unfiltered].map(
            (files) => decodeStereoWav([...files.values()][1]).left,
        );
        expect(measureLargestDifference(actual, expected)).toBe(0);
    });

    test('a loop has its exact length and states its tempo', async () => {
        const file = await readExport(() => exportMix({ ...SCENE, bpm: 127 }, ONE_BAR_LOOP, {}));
        const { left, bpm } = decodeStereoWav(file);
        expect([left.length, bpm]).toEqual([90_709, 127]);
    });

    test('Cancel leaves no file behind', async () => {
        const controller = new AbortController();
        const options = { signal: controller.signal, onProgress: () => controller.abort() };
        const scene = { ...SCENE, song: [{ sectionIndex: 0, bars: 64 }] };
        await expect(readExport(() => exportStems(scene, SONG, options))).rejects.toThrow(
            'Cancelled',
        );
        expect(readdirSync(getStoredPath('temporary'))).toEqual([]);
    });

    test('stems past the size limit are refused before rendering', async () => {
        const scene = { ...SCENE, song: Array(32).fill({ sectionIndex: 0, bars: 64 }) };
        await expect(readExport(() => exportStems(scene, SONG, {}))).rejects.toThrow('3.00 GB');
    });
});

describe('resample', () => {
    test('chosen pads leave the others out, and their echo wraps to the start', async () => {
        const { left } = await resampleBar(isolatePads(SCENE, [1]));
        expect(measureToneAmplitude(left, 100)).toBeLessThan(1e-4);
        expect(measurePeak(sliceSeconds(left, 0.125, 0.145))).toBeGreaterThan(0.05);
    });

    test('a chosen pad sounds though it is stopped, muted and another is soloed', async () => {
        const silenced = updatePad(updatePad(SCENE, 0, { mute: true }), 1, { solo: true });
        const { left } = await resampleBar(isolatePads({ ...silenced, activePadIndexes: [] }, [0]));
        expect(measureToneAmplitude(left, 100)).toBeGreaterThan(0.1);
    });

    test('a reverberating tone has no click at the seam', async () => {
        const scene = updatePad({ ...SCENE, bpm: 127 }, 0, { sends: [0, 0, 1, 0] });
        const { left } = await resampleBar(isolatePads(scene, [0]));
        const seam = Float32Array.of(...left.subarray(-2400), ...left.subarray(0, 2400));
        expect(measureLargestJump(seam)).toBeLessThan(
            1.2 * measureLargestJump(sliceSeconds(left, 0.1, 1.7)),
        );
    });

    test('the new pad plays what the master played, whatever the pad held before', async () => {
        const { sound, left, right } = await resampleBar(SCENE);
        const { hash } = createTestSample([left, right]);
        const scene = sceneSchema.parse(assignResampledLoop(SCENE, 1, { ...sound, hash }));
        const resampled = await renderTimeline(scene, 2 * BAR_FRAMES, [[0, ...tapPad(1)]]);
        const original = await renderTimeline(SCENE, 2 * BAR_FRAMES, [[0, PLAY]]);
        const [actual, expected] = [resampled, original].map((audio) =>
            audio.left.subarray(BAR_FRAMES),
        );
        expect(measureLargestDifference(actual, expected)).toBeLessThan(1e-4);
    });

    test('silence is refused', async () => {
        await expect(resampleBar(isolatePads(SCENE, []))).rejects.toThrow('Nothing sounds');
    });
});
