import { PAD_INDEXES } from '@/music/padMask';
import { createStep } from '@/music/pattern';
import { type Effect, NO_EFFECT, type Scene } from '@/music/scene';
import { updatePad } from '@/music/sceneEdits';
import {
    renderMix,
    type RenderRange,
    renderStems,
    RenderTooLongError,
} from '@/services/audio/renderScene';
import { BUILT_IN_SCENES } from '@content/factory';
import type { JobOptions } from '@engine/EngineHost';
import { describe, expect, test } from '@jest/globals';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { measureLargestDifference, measureLargestJump, measurePeak } from '../support/analysis';
import { decodeStereoWav, sumSignals } from '../support/exportedFiles';
import { PLAY, renderTimeline } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestHost } from '../support/testHost';
import {
    createTestPatterns,
    createTestSample,
    createTestScene,
    runWithTestAudio,
} from '../support/testScenes';
import {
    BAR,
    BEAT,
    CLICK,
    CLICK_LEVEL,
    createClicks,
    createClickTrack,
    createLoopPad,
    createLoopSample,
    createSection,
    findClickFrames,
    SECOND,
    STEP,
} from './fixtures';

const ONE_BAR: RenderRange = { kind: 'bars', bars: 1 };
const ONE_BAR_LOOP: RenderRange = { kind: 'loop', bars: 1 };
const ONE_BAR_SONG = { sections: [createSection(0)], song: [{ sectionIndex: 0, bars: 1 }] };
const ALL_STEMS = [
    ...[0, 1, 2, 3].map((index) => ({ kind: 'send' as const, index })),
    ...PAD_INDEXES.map((index) => ({ kind: 'pad' as const, index })),
];

const createUri = (directory: string, name: string) =>
    pathToFileURL(path.join(directory, name)).href;
const readWav = (uri: string) => decodeStereoWav(readFileSync(fileURLToPath(uri)));

function exportMix(scene: Scene, range: RenderRange, options?: JobOptions) {
    return runWithTestAudio(async (resolveAudioUri, directory) => {
        const uri = createUri(directory, 'mix');
        await renderMix(createTestHost(), { scene, range, resolveAudioUri }, uri, options);
        return readWav(uri);
    });
}

function exportStems(scene: Scene, range: RenderRange) {
    return runWithTestAudio(async (resolveAudioUri, directory) => {
        const stems = ALL_STEMS.map((stem) => ({
            ...stem,
            uri: createUri(directory, stem.kind + stem.index),
        }));
        const result = await renderStems(
            createTestHost(),
            { scene, range, resolveAudioUri },
            stems,
        );
        return {
            ...result,
            sum: sumSignals(result.audibleStems.map(({ uri }) => readWav(uri).left)),
        };
    });
}

/** Sends all of pad 1 to `effect`. */
function addEffect(scene: Scene, effect: Effect): Scene {
    return {
        ...scene,
        pads: [{ ...scene.pads[0], sends: [1, 0, 0, 0] }, ...scene.pads.slice(1)],
        effectSlots: [[effect, NO_EFFECT], ...scene.effectSlots.slice(1)],
    };
}

describe('bars', () => {
    test.each(BUILT_IN_SCENES)('of $name equal what Play gives', async (scene) => {
        const { left } = await exportMix(scene, ONE_BAR);
        // Modulation follows engine time, and the job starts to play after half a second.
        const live = await renderTimeline(scene, SECOND / 2 + left.length, [[SECOND / 2, PLAY]]);
        expect(left).toHaveLength((BAR * 120) / scene.bpm);
        expect(measureLargestDifference(left, live.left.subarray(SECOND / 2))).toBeLessThan(1e-6);
    });

    test('report progress and can be cancelled', async () => {
        const controller = new AbortController();
        const options = { signal: controller.signal, onProgress: () => controller.abort() };
        const exporting = exportMix(BUILT_IN_SCENES[0], { kind: 'bars', bars: 1000 }, options);
        await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
    });

    test('are refused beyond three hours', async () => {
        await expect(exportMix(createTestScene([]), { kind: 'bars', bars: 5401 })).rejects.toThrow(
            RenderTooLongError,
        );
    });

    test('fail if an audio file is missing', async () => {
        const scene = createTestScene([{ sample: { ...CLICK, hash: '0'.repeat(64) } }]);
        await expect(exportMix(scene, ONE_BAR)).rejects.toMatchObject({ code: 'readFailed' });
    });
});

describe('a song', () => {
    const scene = createTestScene([createClickTrack({ steps: [15] })], ONE_BAR_SONG);

    test('without a tail ends on its last bar line', async () => {
        expect((await exportMix(scene, { kind: 'song' })).left).toHaveLength(BAR);
    });

    test('goes on until its reverb has died away', async () => {
        const { left } = await exportMix(addEffect(scene, { type: 'reverb', x: 0.5, y: 1 }), {
            kind: 'song',
        });
        expect(measurePeak(left.subarray(BAR))).toBeGreaterThan(1e-4);
        expect(measurePeak(left.subarray(-STEP))).toBeLessThan(1e-5);
        expect(left.length).toBeLessThan(10 * SECOND);
    });

    test('fades out an echo that outlasts a minute', async () => {
        const endless = addEffect(scene, { type: 'delay', x: 1, y: 1 });
        const sample = createTestSample(createSine({ amplitude: 0.2 }));
        const { left } = await exportMix(updatePad(endless, 0, { sample }), { kind: 'song' });
        expect(left).toHaveLength(BAR + 60 * SECOND);
        expect(measurePeak(left.subarray(-100))).toBeLessThan(
            measurePeak(left.subarray(-SECOND)) / 100,
        );
    });
});

describe('a loop', () => {
    /** The second click is the tail of the first. */
    const doubleClick = createTestSample(createClicks(1, [0, BEAT + 100]));

    test('has its exact length, its tempo, and its tail at the start', async () => {
        const bpm = 127;
        const scene = createTestScene(
            [{ sample: doubleClick, patterns: createTestPatterns({ steps: [14] }) }],
            { bpm },
        );
        const wav = await exportMix(scene, ONE_BAR_LOOP);
        const frameCount = Math.round((BAR * 120) / bpm);
        const stepFrame = Math.round((frameCount * 14) / 16);
        expect(wav.left).toHaveLength(frameCount);
        expect(wav.bpm).toBe(bpm);
        expect(findClickFrames(wav.left)).toEqual([stepFrame + BEAT + 100 - frameCount, stepFrame]);
    });

    test('holds the tail of a note that lasts several passes', async () => {
        const sample = createTestSample(createClicks(6, [0, 2 * BAR + BEAT + 100]));
        const scene = createTestScene([{ sample, patterns: createTestPatterns({ steps: [14] }) }]);
        const wav = await exportMix(scene, ONE_BAR_LOOP);
        expect(findClickFrames(wav.left)).toEqual([2 * STEP + 100, 14 * STEP]);
    });

    test('holds the echoes that endless playing would build up', async () => {
        const scene = createTestScene([
            { ...createClickTrack({ steps: [14] }), sends: [1, 0, 0, 0] },
        ]);
        const delay: Effect = { type: 'delay', x: 0.85, y: 0.6 };
        const echoing: Scene = {
            ...scene,
            effectSlots: [[delay, NO_EFFECT], ...scene.effectSlots.slice(1)],
        };
        const { left: expected } = await exportMix(echoing, { kind: 'bars', bars: 10 });
        const { left } = await exportMix(echoing, ONE_BAR_LOOP);
        expect(measureLargestDifference(left, expected.subarray(-BAR))).toBeLessThan(
            CLICK_LEVEL / 1000,
        );
    });

    test('holds the first bar of a pattern of another length, and its outcomes of chance', async () => {
        const steps = [0, 1].map((index) => createStep(index, { chancePercent: 50 }));
        const scene = createTestScene([createClickTrack({ length: 3, steps })]);
        const expected = findClickFrames((await exportMix(scene, ONE_BAR)).left);
        expect(findClickFrames((await exportMix(scene, ONE_BAR_LOOP)).left)).toEqual(expected);
    });

    test('wraps an early step 1 to its end', async () => {
        const scene = createTestScene([
            createClickTrack({ steps: [createStep(0, { nudge: -0.5 })] }),
        ]);
        expect(findClickFrames((await exportMix(scene, ONE_BAR_LOOP)).left)).toEqual([
            BAR - STEP / 2,
        ]);
    });

    test('has no click at its seam through a phaser that is out of step with it', async () => {
        const sample = createLoopSample(createSine({ frequency: 100, seconds: 2 }), 1);
        const scene = createTestScene([createLoopPad(sample)], { activePadIndexes: [0] });
        const { left } = await exportMix(
            addEffect(scene, { type: 'phaser', x: 0.3, y: 1 }),
            ONE_BAR_LOOP,
        );
        const seam = Float32Array.of(...left.subarray(-1000), ...left.subarray(0, 1000));
        expect(measureLargestJump(seam)).toBeLessThan(
            2 * measureLargestJump(left.subarray(0, -1000)),
        );
    });
});

describe('stems', () => {
    test.each([ONE_BAR, ONE_BAR_LOOP])(
        'of $kind add up to a mix that the limiter leaves alone',
        async (range) => {
            const scene = { ...BUILT_IN_SCENES[0], masterVolume: 0.5 };
            const { sum, gain } = await exportStems(scene, range);
            expect(gain).toBe(1);
            expect(measurePeak(sum)).toBeGreaterThan(0.1);
            expect(
                measureLargestDifference(sum, (await exportMix(scene, range)).left),
            ).toBeLessThan(2e-6);
        },
    );

    test('are all turned down alike when one would clip', async () => {
        const createTrack = (index: number) =>
            createClickTrack({ steps: [createStep(index, { velocity: 127 })] });
        const scene = createTestScene([
            { ...createTrack(0), sample: { ...CLICK, gainDb: 20 } },
            createTrack(1),
        ]);
        const { sum, gain, audibleStems } = await exportStems(scene, ONE_BAR);
        expect(audibleStems).toMatchObject([
            { kind: 'pad', index: 0 },
            { kind: 'pad', index: 1 },
        ]);
        expect(sum[0] / gain).toBeCloseTo(10 * CLICK_LEVEL, 5);
        expect(sum[STEP] / gain).toBeCloseTo(CLICK_LEVEL, 5);
    });
});
