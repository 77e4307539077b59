import { createStep, type Step } from '@/music/pattern';
import { expect, test } from '@jest/globals';
import { PLAY, renderTimeline } from '../support/scenePlayer';
import { createTestScene } from '../support/testScenes';
import { BAR, createClickTrack, findClickFrames, STEP } from './fixtures';

async function findHitSteps(...steps: Step[]) {
    const { left } = await renderTimeline(createTestScene([createClickTrack({ steps })]), BAR, [
        [0, PLAY],
    ]);
    return findClickFrames(left).map((frame) => frame / STEP);
}

/** The frames of the steps that play, out of 512. */
async function rollSteps(chancePercent: number, chanceSeed: number) {
    const track = createClickTrack({
        length: 1,
        stepLength: '1/32',
        steps: [createStep(0, { chancePercent })],
    });
    const { left } = await renderTimeline(
        createTestScene([track], { bpm: 240, chanceSeed }),
        8 * BAR,
        [[0, PLAY]],
    );
    return findClickFrames(left);
}

test('nudge moves a step by a fraction of a step', async () => {
    expect(
        await findHitSteps(createStep(2, { nudge: -0.5 }), createStep(4, { nudge: 0.25 })),
    ).toEqual([1.5, 4.25]);
});

test.each([
    [2, [0, 1 / 2]],
    [3, [0, 1 / 3, 2 / 3]],
    [4, [0, 1 / 4, 2 / 4, 3 / 4]],
])('a ratchet of %i divides its step evenly', async (ratchetCount, expected) => {
    expect(await findHitSteps(createStep(0, { ratchetCount }))).toEqual(expected);
});

test('a late ratchet ends at the next step that plays', async () => {
    expect(
        await findHitSteps(createStep(0, { ratchetCount: 4, nudge: 0.5 }), createStep(1)),
    ).toEqual([0.5, 0.75, 1]);
});

test.each([
    [0, 0, 0],
    [25, 100, 156],
    [100, 512, 512],
])('chance %i plays from %i to %i of 512 steps', async (chancePercent, min, max) => {
    const { length } = await rollSteps(chancePercent, 1);
    expect(length).toBeGreaterThanOrEqual(min);
    expect(length).toBeLessThanOrEqual(max);
});

test('the seed decides the outcomes of chance', async () => {
    const expected = await rollSteps(50, 7);
    expect(await rollSteps(50, 7)).toEqual(expected);
    expect(await rollSteps(50, 8)).not.toEqual(expected);
});
