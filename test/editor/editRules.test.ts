import type { Pad } from '@/music/pad';
import type { Sample } from '@/music/sample';
import {
    clearEnvelope,
    drawEnvelopeLine,
    removeEnvelopePoint,
} from '@/music/samples/envelopeEdits';
import {
    countBars,
    getSelectionSeconds,
    setSampleBars,
    setSampleKind,
} from '@/music/samples/loops';
import {
    cutToHandles,
    findBeatFrame,
    moveHandle,
    normalizeSample,
    restoreCutAudio,
} from '@/music/samples/sampleEdits';
import { sceneSchema } from '@/music/scene';
import type { SceneEdit } from '@/music/sceneEdits';
import { chooseSlicePads, sendSlicesToPads } from '@/music/slicer/slicePads';
import { sendSlicesToPattern } from '@/music/slicer/slicePattern';
import {
    addMarker,
    listRegions,
    moveMarker,
    removeMarker,
    sliceAtTransients,
    sliceEqually,
} from '@/music/slicer/slices';
import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { BAR, BEAT, CLICK, CONSTANT } from '../engine/fixtures';
import { createTestScene } from '../support/testScenes';
import { createSampleEdit, listSliceStarts } from './editorFixtures';

function createLoop(frames: number, bars: number, endFrame = frames): Sample {
    return setSampleBars({ ...CONSTANT, frames, cutEndFrame: frames, endFrame }, bars);
}

/** Its beats are not whole frames. */
const LOOP = createLoop(362_835, 4);
/** Twelve bars that an import trimmed to eight. */
const TRIMMED_LOOP = createLoop(12 * BAR, 8, 8 * BAR);

describe('the handles of a loop', () => {
    test('keep its rate and recount its bars', () => {
        expect(moveHandle(LOOP, 'endFrame', LOOP.frames / 2)).toMatchObject({
            bars: 2,
            sourceBpm: LOOP.sourceBpm,
        });
    });

    test('restore the bar count when they return to the ends', () => {
        expect(moveHandle(moveHandle(LOOP, 'endFrame', 12_345), 'endFrame', 1e9)).toEqual(LOOP);
    });

    test('stop at 8 bars apart', () => {
        const moved = moveHandle(moveHandle(TRIMMED_LOOP, 'startFrame', BAR), 'endFrame', 12 * BAR);
        expect(moved).toMatchObject({ endFrame: 9 * BAR, bars: 8 });
    });

    test.each([
        [3 * BEAT + 90, 3 * BEAT],
        [3 * BEAT + 110, null],
    ])('snap from frame %i to %p', (frame, expectedFrame) => {
        expect(findBeatFrame(TRIMMED_LOOP, 'startFrame', frame, 100)).toBe(expectedFrame);
    });
});

test('Cut confines the handles until it is restored', () => {
    const cut = cutToHandles(moveHandle(CONSTANT, 'startFrame', 1000));
    expect(moveHandle(cut, 'startFrame', 0)).toBe(cut);
    expect(moveHandle(restoreCutAudio(cut), 'startFrame', 0)).toEqual(CONSTANT);
});

test('Normalize leaves silence alone', () => {
    expect(normalizeSample(CONSTANT, 0)).toBe(CONSTANT);
});

test.each([
    [0, [0, 20_000]],
    [0.5, [0, 20_000, 30_000]],
    [1, [0, 10_000, 20_000, 30_000]],
])('a sensitivity of %d slices at %j', (sensitivity, expectedFrames) => {
    const transients = [9, 0.01, 1, 0.2].map((strength, index) => ({
        frame: index * 10_000,
        strength,
    }));
    expect(listSliceStarts(sliceAtTransients(CONSTANT, transients, sensitivity))).toEqual(
        expectedFrames,
    );
});

describe('any sequence of edits', () => {
    const getFrame = ({ frames }: Sample, fraction: number) =>
        Math.round((1.2 * fraction - 0.1) * frames);
    const getStep = (fraction: number) => Math.round(fraction * 15);
    /** Each takes two random fractions. */
    const sampleEdits: ((sample: Sample, a: number, b: number) => Sample)[] = [
        (sample, a) => moveHandle(sample, 'startFrame', getFrame(sample, a)),
        (sample, a) => moveHandle(sample, 'endFrame', getFrame(sample, a)),
        cutToHandles,
        restoreCutAudio,
        (sample) => ({ ...sample, reversed: !sample.reversed }),
        (sample, a) => normalizeSample(sample, 2 ** (-23 * a)),
        (sample, a) => sliceEqually(sample, Math.round(a * 70)),
        (sample, a, b) =>
            sliceAtTransients(sample, [{ frame: getFrame(sample, a), strength: 1 }], b),
        (sample, a) => addMarker(sample, getFrame(sample, a)),
        (sample, a, b) => moveMarker(sample, getStep(a), getFrame(sample, b)),
        (sample, a) => removeMarker(sample, getStep(a)),
        (sample, a) => setSampleKind(sample, a < 0.5 ? 'loop' : 'oneShot', 120),
        (sample, a, b) =>
            drawEnvelopeLine(
                sample,
                'pan',
                { step: getStep(a), value: -2 },
                { step: getStep(b), value: 2 },
            ),
        (sample, a) => removeEnvelopePoint(sample, 'pan', getStep(a)),
        (sample) => clearEnvelope(sample, 'pan'),
    ];
    const sceneEdits: SceneEdit[] = [
        (scene) => sendSlicesToPattern(scene, 0),
        (scene) => sendSlicesToPads(scene, 0, chooseSlicePads(scene, 0)),
    ];
    const anyFraction = fc.integer({ min: 0, max: 10_000 }).map((value) => value / 10_000);
    const anySampleEdit = fc
        .tuple(fc.constantFrom(...sampleEdits), anyFraction, anyFraction)
        .map(([edit, a, b]) => createSampleEdit((sample) => edit(sample, a, b)));
    const anyEdit = fc.oneof(
        { arbitrary: anySampleEdit, weight: 6 },
        { arbitrary: fc.constantFrom(...sceneEdits), weight: 1 },
    );

    function expectConsistentPad({ sample }: Pad) {
        if (!sample) return;
        const slices = listRegions(sample);
        expect([...slices.map((slice) => slice.startFrame), sample.endFrame]).toEqual([
            sample.startFrame,
            ...slices.map((slice) => slice.endFrame),
        ]);
        expect(slices.filter((slice) => slice.endFrame <= slice.startFrame)).toEqual([]);
        expect(new Set(slices.map(({ id }) => id)).size).toBe(slices.length);
        if (sample.bars === null || sample.sourceBpm === null) return;
        expect(countBars(getSelectionSeconds(sample), sample.sourceBpm)).toBeCloseTo(
            sample.bars,
            2,
        );
    }

    test('gives a valid scene whose slices tile the selection and whose bars match it', () => {
        const property = fc.property(
            fc.constantFrom(LOOP, TRIMMED_LOOP, CONSTANT, CLICK),
            fc.array(anyEdit, { maxLength: 30, size: 'max' }),
            (sample, edits) => {
                let scene = createTestScene([{ sample, name: 'N'.repeat(80) }]);
                for (const edit of edits) {
                    scene = edit(scene);
                    expect(sceneSchema.safeParse(scene).error).toBeUndefined();
                    expectConsistentPad(scene.pads[0]);
                }
            },
        );
        fc.assert(property, { seed: 7, numRuns: 200 });
    });
});
