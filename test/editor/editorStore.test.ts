import type { Sample } from '@/music/sample';
import { setSampleBars } from '@/music/samples/loops';
import { sendSlicesToPattern } from '@/music/slicer/slicePattern';
import { addMarker, sliceEqually } from '@/music/slicer/slices';
import {
    type Boundary,
    editSample,
    finishBoundaryMove,
    moveBoundary,
    normalizePadSample,
    useEditorStore,
} from '@/stores/editing/editorStore';
import { createGestureId } from '@/stores/editing/gestureIds';
import { editScene, getScene, replaceScene, undoEdit } from '@/stores/scenes/sceneStore';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { BAR, BEAT, CLICK, createLoopSample } from '../engine/fixtures';
import { createSine } from '../support/signals';
import { createTestSample, createTestScene } from '../support/testScenes';
import { getSample, listSliceStarts, runAnalysis } from './editorFixtures';

/** It crosses zero at frames 120, 360 and so on, and never on a beat. */
const COSINE = createSine({ frequency: 100, seconds: 2, phase: Math.PI / 2 });
const ONE_SHOT = createTestSample(COSINE);

function openSample(sample: Sample, isSnapping = true): void {
    replaceScene(createTestScene([{ sample }]));
    useEditorStore.setState({ isSnapping });
}

function dragBoundary(boundary: Boundary, frames: number[]): Promise<void> {
    const move = { padIndex: 0, boundary, snapFrames: 500, gestureId: createGestureId() };
    for (const frame of frames) moveBoundary(move, frame);
    return runAnalysis(() => finishBoundaryMove(move));
}

test.each([
    ['a zero crossing', ONE_SHOT, true, BEAT + 120],
    ['a beat of a loop', createLoopSample(COSINE, 1), true, BEAT],
    ['its own frame without snapping', createLoopSample(COSINE, 1), false, BEAT + 100],
])('a released handle rests on %s', async (_, sample, isSnapping, expectedFrame) => {
    openSample(sample, isSnapping);
    await dragBoundary('startFrame', [BEAT + 100]);
    expect(getSample(getScene()).startFrame).toBe(expectedFrame);
});

test('a released marker rests on a zero crossing', async () => {
    openSample(sliceEqually(ONE_SHOT, 2));
    await dragBoundary(0, [BEAT + 100]);
    expect(listSliceStarts(getSample(getScene()))).toEqual([0, BEAT + 120]);
});

test('a drag and its snap are one undo entry', async () => {
    openSample(ONE_SHOT);
    await dragBoundary('endFrame', [50_000, 40_000, 30_001]);
    undoEdit();
    expect(getSample(getScene())).toBe(ONE_SHOT);
});

test('a snap that arrives after an undo is dropped', async () => {
    openSample(ONE_SHOT);
    const drag = dragBoundary('endFrame', [30_001]);
    undoEdit();
    await drag;
    expect(getSample(getScene())).toBe(ONE_SHOT);
});

test('a handle dragged over markers and back keeps them', async () => {
    const sample = sliceEqually(ONE_SHOT, 8);
    openSample(sample);
    await dragBoundary('startFrame', [BAR / 2, 0]);
    expect(getSample(getScene())).toEqual(sample);
});

test('Normalize spares a sample that took the pad while it measured', async () => {
    openSample(ONE_SHOT);
    const normalization = runAnalysis(() => normalizePadSample(0));
    openSample(CLICK);
    await normalization;
    expect(getSample(getScene())).toBe(CLICK);
});

describe('with a pattern that replays four slices', () => {
    const listSteps = () => getScene().pads[0].patterns[0].steps;

    beforeEach(() => {
        openSample(sliceEqually(createLoopSample(COSINE, 1), 4));
        editScene((scene) => sendSlicesToPattern(scene, 0));
    });

    test('a marker dropped on an occupied step is removed, and no other moves', async () => {
        await dragBoundary(1, [BEAT + 200]);
        expect(listSliceStarts(getSample(getScene()))).toEqual([0, BEAT, 3 * BEAT]);
    });

    test('a marker added on an occupied step leaves every slice its step', () => {
        editSample(0, (sample) => addMarker(sample, BEAT + 200));
        const sliceIds = getSample(getScene()).slices.map(({ id }) => id);
        expect(listSteps().map(({ sliceId }) => sliceId)).toEqual(sliceIds);
    });

    test('doubling the bar count spreads the steps over two bars', () => {
        editSample(0, (sample) => setSampleBars(sample, 2));
        expect(listSteps().map(({ index }) => index)).toEqual([0, 8, 16, 24]);
    });
});
