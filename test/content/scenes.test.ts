import { isSlotChained } from '@/music/effects/effects';
import { PAD_INDEXES } from '@/music/padMask';
import { hasSteps } from '@/music/pattern';
import { listSceneHashes, type Scene, sceneSchema } from '@/music/scene';
import { BUILT_IN_SCENES } from '@content/factory';
import { CATALOGUE_DIRECTORY } from '@content/paths';
import { describe, expect, test } from '@jest/globals';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { convertToDecibels, measurePeak, measureRms } from '../support/analysis';
import { decodeSceneFile, type SceneFileContents } from '../support/sceneFiles';
import { createScenePlayer, PLAY, renderTimeline, STOP, tapPad } from '../support/scenePlayer';
import { DEFAULT_SAMPLE_RATE } from '../support/signals';
import { createTestSample } from '../support/testScenes';
import { decodeFactoryWav, isSeamless } from './factoryAudio';

/** Registers the file's audio as test samples, which the scene player can load. */
function createPlayableScene({ document, wavFiles }: SceneFileContents): Scene {
    const { scene } = document;
    const hashes = listSceneHashes(scene);
    const testHashes = wavFiles.map((wav) => createTestSample(decodeFactoryWav(wav)).hash);
    const pads = scene.pads.map(({ sample, ...pad }) => ({
        ...pad,
        sample: sample && { ...sample, hash: testHashes[hashes.indexOf(sample.hash)] },
    }));
    return { ...scene, pads };
}

function countBarFrames({ bpm }: Scene, bars: number): number {
    return Math.round((bars * 240 * DEFAULT_SAMPLE_RATE) / bpm);
}

const CATALOGUE_FILE_NAMES = readdirSync(CATALOGUE_DIRECTORY);
const CATALOGUE_FILES = CATALOGUE_FILE_NAMES.map((fileName) =>
    decodeSceneFile(readFileSync(path.join(CATALOGUE_DIRECTORY, fileName))),
);
const CATALOGUE_SCENES = CATALOGUE_FILES.map(createPlayableScene);
const [PERFORMANCE_SCENE, DRUM_MACHINE_SCENE] = BUILT_IN_SCENES;

test('there are two built-in scenes and six catalogue scenes', () => {
    expect([BUILT_IN_SCENES.length, CATALOGUE_SCENES.length]).toEqual([2, 6]);
});

test('each catalogue file is named by its scene id', () => {
    expect(CATALOGUE_FILE_NAMES).toEqual(CATALOGUE_SCENES.map(({ id }) => `${id}.beatslate`));
});

test.each(CATALOGUE_FILES)('$document.scene.name has seamless loops', ({ document, wavFiles }) => {
    const hashes = listSceneHashes(document.scene);
    const loops = document.scene.pads.flatMap(({ sample }) =>
        sample?.kind === 'loop' ? [sample] : [],
    );

    const loopsWithSeams = loops.filter(
        ({ hash }) => !decodeFactoryWav(wavFiles[hashes.indexOf(hash)]).every(isSeamless),
    );

    expect(loopsWithSeams).toEqual([]);
});

describe.each([...BUILT_IN_SCENES, ...CATALOGUE_SCENES])('$name', (scene) => {
    test('matches the scene schema', () => {
        expect(sceneSchema.parse(scene)).toEqual(scene);
    });

    test('has at most one chained slot', () => {
        expect(scene.effectSlots.filter(isSlotChained).length).toBeLessThanOrEqual(1);
    });

    test('plays above -24 dBFS RMS on Play', async () => {
        const { left } = await renderTimeline(scene, countBarFrames(scene, 1), [[0, PLAY]]);

        expect(convertToDecibels(measureRms(left))).toBeGreaterThan(-24);
    });

    test('is audible in every section', async () => {
        const player = await createScenePlayer(scene);

        const silentSections = scene.sections.filter((_, sectionIndex) => {
            player.apply(STOP, { type: 'cutEffectTails' }, { type: 'launchSection', sectionIndex });
            const { left } = player.render(countBarFrames(scene, 1));
            return convertToDecibels(measureRms(left)) < -36;
        });

        expect(silentSections).toEqual([]);
    });

    test('needs under 1 dB of limiting with every Loop pad on in variation B', async () => {
        // The lower master volume keeps the peaks under the limiter, where they can be measured.
        const masterVolume = 0.25;
        const fullScene = {
            ...scene,
            masterVolume,
            pads: scene.pads.map((pad) => ({ ...pad, variationIndex: 1 })),
            activePadIndexes: PAD_INDEXES.filter((index) => scene.pads[index].playMode === 'loop'),
        };

        const { left, right } = await renderTimeline(fullScene, countBarFrames(scene, 8), [
            [0, PLAY],
        ]);

        const peak = Math.max(measurePeak(left), measurePeak(right)) / masterVolume;
        expect(convertToDecibels(peak)).toBeLessThan(0.8);
    });
});

describe('the performance scene', () => {
    const loopPads = PERFORMANCE_SCENE.pads.filter(({ playMode }) => playMode === 'loop');

    test('has at least eight Loop pads that start on the next bar', () => {
        expect(
            loopPads.filter(({ startMode }) => startMode === 'nextBar').length,
        ).toBeGreaterThanOrEqual(8);
    });

    test('has steps only on Loop pads, so that one pad plays alone', () => {
        const sequencedPads = PERFORMANCE_SCENE.pads.filter((pad) => pad.patterns.some(hasSteps));

        expect(new Set(sequencedPads.map(({ playMode }) => playMode))).toEqual(new Set(['loop']));
    });

    test.each([0, 1, 2, 3])('sounds within 5 ms of a tap on pad index %i', async (padIndex) => {
        const { left } = await renderTimeline(PERFORMANCE_SCENE, 240, [[0, ...tapPad(padIndex)]]);

        expect(measurePeak(left)).toBeGreaterThan(0.02);
    });
});

describe('the drum-machine scene', () => {
    const { pads } = DRUM_MACHINE_SCENE;

    test('has both hats in one choke group', () => {
        expect(
            pads.filter(({ name }) => name.endsWith('Hat')).map(({ chokeGroup }) => chokeGroup),
        ).toEqual([1, 1]);
    });

    test('builds in variation B and breaks down in variation C', () => {
        const [stepCountA, stepCountB, stepCountC] = [0, 1, 2].map(
            (variationIndex) => pads.flatMap((pad) => pad.patterns[variationIndex].steps).length,
        );

        expect(stepCountB).toBeGreaterThan(stepCountA);
        expect(stepCountC).toBeLessThan(stepCountA);
    });
});
