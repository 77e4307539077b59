import type { Sample } from '@/music/sample';
import { getSelectionSeconds } from '@/music/samples/loops';
import { moveHandle } from '@/music/samples/sampleEdits';
import type { Scene } from '@/music/scene';
import { updateTrackStep } from '@/music/sequencer/tracks';
import { chooseSlicePads, sendSlicesToPads } from '@/music/slicer/slicePads';
import { sendSlicesToPattern } from '@/music/slicer/slicePattern';
import { addMarker, moveMarker, removeMarker, sliceEqually } from '@/music/slicer/slices';
import { describe, expect, test } from '@jest/globals';
import {
    BAR,
    CLICK,
    CONSTANT,
    createLoopPad,
    createLoopSample,
    MILLISECOND,
    SECOND,
} from '../engine/fixtures';
import { findOnsetFrames, measureFrequency, measurePeak } from '../support/analysis';
import { createScenePlayer, PLAY, pressPad, renderTimeline } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestSample, createTestScene } from '../support/testScenes';
import { createSampleEdit, getSample } from './editorFixtures';
import { createToneHits, listHeardHits } from './toneHits';

const FILE_SAMPLE_RATE = 44_100;
/** One bar at 120 BPM, played loosely. */
const HIT_SECONDS = [0, 0.281, 0.487, 0.811, 1.013, 1.457, 1.79];

function createSlicedLoop(
    hitSeconds = HIT_SECONDS,
    changes: Partial<Sample> = {},
    bars = 1,
): Sample {
    const audio = createToneHits(2 * bars, hitSeconds, FILE_SAMPLE_RATE);
    return hitSeconds.reduce(
        (sample, seconds) => addMarker(sample, Math.round(seconds * FILE_SAMPLE_RATE)),
        createLoopSample(audio, bars, { sampleRate: FILE_SAMPLE_RATE, ...changes }),
    );
}

function createLoopScene(sample: Sample, changes: Partial<Scene> = {}): Scene {
    return createTestScene([createLoopPad(sample)], { activePadIndexes: [0], ...changes });
}

async function renderOnsetFrames(scene: Scene): Promise<number[]> {
    const passFrames = ((getSample(scene).bars ?? 1) * BAR * 120) / scene.bpm;
    const { left } = await renderTimeline(scene, Math.round(1.97 * passFrames), [[0, PLAY]]);
    return findOnsetFrames(left, { threshold: 0.05 });
}

/** Compares a scene whose first pad plays a pattern with the same pad playing its audio loop. */
async function expectLoopOnsets(scene: Scene) {
    const loopFrames = await renderOnsetFrames(
        createLoopScene(getSample(scene), { bpm: scene.bpm }),
    );
    const patternFrames = await renderOnsetFrames(scene);
    expect(scene.pads[0].patterns[0].steps).toHaveLength(getSample(scene).slices.length);
    expect(patternFrames).toHaveLength(loopFrames.length);
    expect(loopFrames.length).toBeGreaterThan(4);
    const errorFrames = patternFrames.map((frame, index) => Math.abs(frame - loopFrames[index]));
    expect(Math.max(...errorFrames)).toBeLessThan(MILLISECOND);
}

describe('a slice pattern keeps the onsets of its loop within 1 ms', () => {
    const scene = sendSlicesToPattern(createLoopScene(createSlicedLoop()), 0);

    test.each([40, 93, 120, 127.5, 240])('at %d BPM', (bpm) => expectLoopOnsets({ ...scene, bpm }));

    test('with swing', () => expectLoopOnsets({ ...scene, swing: 40 }));

    test.each<[string, Sample]>([
        ['when reversed', createSlicedLoop(HIT_SECONDS, { reversed: true })],
        ['with two hits near one sixteenth', createSlicedLoop([0, 0.46, 0.54, 1.5])],
        ['with two hits near one step of every grid', createSlicedLoop([0, 3.96, 4.04, 9], {}, 8)],
        ['with a hit just before its end', createSlicedLoop([0, 3, 6, 7.95], {}, 4)],
    ])('%s', (_, sample) => expectLoopOnsets(sendSlicesToPattern(createLoopScene(sample), 0)));

    test.each<[string, (sample: Sample) => Sample]>([
        ['a marker moves', (sample) => moveMarker(sample, 2, 0.7 * FILE_SAMPLE_RATE)],
        ['a marker is removed', (sample) => removeMarker(sample, 1)],
        ['it is sliced anew', (sample) => sliceEqually(sample, 3)],
        ['a handle moves', (sample) => moveHandle(sample, 'endFrame', 1.5 * FILE_SAMPLE_RATE)],
        ['Reverse', (sample) => ({ ...sample, reversed: true })],
    ])('after %s', (_, edit) => expectLoopOnsets(createSampleEdit(edit)(scene)));
});

describe('sending slices to a pattern', () => {
    test('prefers a finer grid to losing a marker', () => {
        const scene = sendSlicesToPattern(createLoopScene(createSlicedLoop([0, 0.46, 0.54])), 0);
        expect(scene.pads[0].patterns[0]).toMatchObject({ stepLength: '1/32', length: 32 });
    });

    test('makes a one-shot of two bars a loop', () => {
        const scene = sendSlicesToPattern(
            createTestScene([{ sample: sliceEqually(CONSTANT, 4) }]),
            0,
        );
        expect(getSample(scene)).toMatchObject({ kind: 'loop', bars: 2, sourceBpm: 120 });
    });

    test('keeps the pitch of a one-shot that it stretches to two bars', async () => {
        const sample = sliceEqually(
            createTestSample(createSine({ frequency: 440, seconds: 2.9 })),
            4,
        );
        const player = await createScenePlayer(
            sendSlicesToPattern(createTestScene([{ sample }]), 0),
        );
        player.apply(PLAY);
        expect(measureFrequency(player.host.render(SECOND / 2).left)).toBeCloseTo(440, -1);
    });

    test('does not stretch a short one-shot', () => {
        const sample = sliceEqually(moveHandle(CONSTANT, 'endFrame', SECOND / 2), 2);
        const { patterns } = sendSlicesToPattern(createTestScene([{ sample }]), 0).pads[0];
        expect(patterns[0]).toMatchObject({ length: 16, steps: [{ index: 0 }, { index: 2 }] });
    });

    test('does nothing beyond 8 bars', () => {
        const sample = sliceEqually({ ...CONSTANT, sampleRate: 8000 }, 4);
        const scene = createTestScene([{ sample }]);
        expect(getSelectionSeconds(sample)).toBe(24);
        expect(sendSlicesToPattern(scene, 0)).toBe(scene);
    });
});

describe('a reordered pattern', () => {
    const sample = createSlicedLoop([0, 0.5, 1, 1.5]);
    const scene = updateTrackStep(
        sendSlicesToPattern(createLoopScene(sample), 0),
        { padIndex: 0, stepIndex: 0 },
        { sliceId: sample.slices[3].id },
    );

    test.each<[string, (sample: Sample) => Sample, number[]]>([
        ['plays the chosen slices', (current) => current, [4, 2, 3, 4]],
        [
            'keeps its order when a marker moves',
            (current) => moveMarker(current, 0, 20_000),
            [4, 2, 3, 4],
        ],
        ['loses the steps of a removed slice', (current) => removeMarker(current, 2), [2, 3, 4]],
    ])('%s', async (_, edit, expectedHits) => {
        const { left } = await renderTimeline(createSampleEdit(edit)(scene), BAR, [[0, PLAY]]);
        expect(listHeardHits(left)).toEqual(expectedHits);
    });
});

describe('sending slices to pads', () => {
    const sample = createSlicedLoop([0, 0.5, 1], { gainDb: -20 });
    const scene = createTestScene([{}, createLoopPad(sample), { sample: CLICK, chokeGroup: 1 }], {
        bpm: 180,
    });
    const chopped = sendSlicesToPads(scene, 1, chooseSlicePads(scene, 1));

    test('fills empty pads with One Shots in an unused choke group', () => {
        expect([0, 3, 4].map((padIndex) => chopped.pads[padIndex])).toMatchObject(
            ['Test 1', 'Test 2', 'Test 3'].map((name) => ({
                name,
                playMode: 'oneShot',
                chokeGroup: 2,
            })),
        );
    });

    test('plays one slice at the rate and gain of the loop', async () => {
        const { left } = await renderTimeline(chopped, BAR, [[0, pressPad(3)]]);
        expect(findOnsetFrames(left)).toHaveLength(1);
        expect(measureFrequency(left.subarray(MILLISECOND, 20 * MILLISECOND)) / 600).toBeCloseTo(
            1.5,
            2,
        );
        expect(measurePeak(left)).toBeCloseTo(0.05, 2);
    });

    test('takes loaded pads from the end once the empty ones run out', () => {
        const loadedPads = Array.from({ length: 14 }, () => ({ sample: CLICK }));
        expect(chooseSlicePads(createTestScene([{}, ...loadedPads, { sample }]), 15)).toEqual([
            0, 13, 14,
        ]);
    });
});
