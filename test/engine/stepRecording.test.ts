import { createStep } from '@/music/pattern';
import { updatePattern } from '@/music/sceneEdits';
import type { Command } from '@engine/protocol/commands';
import { NONE } from '@engine/protocol/fields';
import { describe, expect, test } from '@jest/globals';
import { findOnsetFrames, measureFrequency } from '../support/analysis';
import { createScenePlayer, PLAY, pressPad, renderTimeline } from '../support/scenePlayer';
import { createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    CLICK,
    CLICK_LOOP,
    createClickTrack,
    createLoopPad,
    findClickFrames,
    listMultiples,
    listPlayedNotes,
    measureVelocity,
    pressKey,
    SECOND,
    selectVariation,
    STEP,
} from './fixtures';

const SCENE = createTestScene([{ sample: CLICK }]);
const PLAY_WITH_COUNT_IN: Command = { type: 'play', hasCountIn: true };

describe('a played note', () => {
    test.each([
        [3.4, 3],
        [3.6, 4],
        [15.7, 0],
    ])('at step position %d goes to index %i', async (position, stepIndex) => {
        const { player } = await renderTimeline(SCENE, BAR, [
            [0, PLAY],
            [Math.round(position * STEP), pressKey(0, 64)],
        ]);
        expect(listPlayedNotes(player)).toMatchObject([
            { padIndex: 0, note: 64, isKey: true, stepIndex },
        ]);
    });

    test('on a swung sixteenth goes to that step', async () => {
        const { player } = await renderTimeline({ ...SCENE, swing: 50 }, BAR, [
            [0, PLAY],
            [1.625 * STEP, pressPad(0)],
        ]);
        expect(listPlayedNotes(player)).toMatchObject([{ stepIndex: 1 }]);
    });

    test('goes to the step, and the variation, that the player heard through the output latency', async () => {
        const player = await createScenePlayer(SCENE);
        await player.host.changeDevice({ outputLatencySeconds: 0.25 });
        player.apply(PLAY);
        player.render(STEP);
        player.apply(selectVariation(0, 1));
        player.render(BAR);
        player.apply(pressPad(0));
        expect(listPlayedNotes(player)).toMatchObject([{ variationIndex: 0, stepIndex: 15 }]);
    });

    test('just before a variation switch goes to step 1 of the new variation', async () => {
        const { player } = await renderTimeline(SCENE, BAR, [
            [0, PLAY],
            [STEP, selectVariation(0, 1)],
            [BAR - 500, pressPad(0)],
        ]);
        expect(listPlayedNotes(player)).toMatchObject([{ variationIndex: 1, stepIndex: 0 }]);
    });

    test('in a count-in has no step, unless it anticipates step 1', async () => {
        const { player } = await renderTimeline(SCENE, BAR, [
            [0, PLAY_WITH_COUNT_IN],
            [BEAT, pressPad(0)],
            [BAR - 500, pressPad(0)],
        ]);
        expect(listPlayedNotes(player)).toMatchObject([{ stepIndex: NONE }, { stepIndex: 0 }]);
    });

    test('on a stopped clock has a time but no step', async () => {
        const { player } = await renderTimeline(SCENE, BAR, [[SECOND, pressPad(0, 90)]]);
        expect(listPlayedNotes(player)).toMatchObject([
            { velocity: 90, timeSeconds: 1, isClockRunning: false, stepIndex: NONE },
        ]);
    });

    test('that is recorded ahead of its step sounds once in that pass', async () => {
        const { left } = await renderTimeline(SCENE, 2 * BAR, [
            [0, { type: 'setStepRecording', isEnabled: true }, PLAY],
            [BEAT - 1000, pressPad(0)],
            [BEAT - 500, (scene) => updatePattern(scene, 0, 0, { steps: [createStep(4)] })],
        ]);
        expect(findClickFrames(left)).toEqual([BEAT - 1000, BAR + BEAT]);
    });

    test('leaves the pattern alone while recording is off', async () => {
        const scene = createTestScene([createClickTrack({ steps: [4] })]);
        const { left } = await renderTimeline(scene, BAR, [
            [0, PLAY],
            [BEAT - 1000, pressPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([BEAT - 1000, BEAT]);
    });
});

test('launching a Loop pad reports no note', async () => {
    const { player } = await renderTimeline(createTestScene([createLoopPad(CLICK_LOOP)]), BAR, [
        [0, pressPad(0)],
    ]);
    expect(player.events).toEqual([]);
});

test('the metronome clicks on each beat, higher on the downbeat', async () => {
    const { left } = await renderTimeline(SCENE, BAR + BEAT, [
        [0, { type: 'setMetronome', isEnabled: true, level: 1 }, PLAY],
    ]);
    const onsetFrames = findOnsetFrames(left);
    const frequencies = onsetFrames.map((frame) =>
        Math.round(measureFrequency(left.subarray(frame, frame + 1000))),
    );
    expect(onsetFrames).toEqual(listMultiples(BEAT, 5));
    expect(frequencies).toEqual([1500, 1000, 1000, 1000, 1500]);
});

test('a count-in clicks for one bar before step 1, with the metronome off', async () => {
    const scene = createTestScene([createClickTrack({ steps: [0] })]);
    const { left } = await renderTimeline(scene, 2 * BAR, [[0, PLAY_WITH_COUNT_IN]]);
    expect(findOnsetFrames(left)).toEqual(listMultiples(BEAT, 5));
    expect(measureVelocity(left[BAR])).toBe(100);
});
