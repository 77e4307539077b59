import { swapPads } from '@/music/padEdits';
import { createStep } from '@/music/pattern';
import { moveHandle } from '@/music/samples/sampleEdits';
import { type SceneEdit, updatePad, updatePattern, updateSample } from '@/music/sceneEdits';
import type { PlayMode } from '@engine/protocol/enums';
import { describe, expect, test } from '@jest/globals';
import { PLAY, pressPad, renderTimeline, tapPad } from '../support/scenePlayer';
import { createTestPatterns, createTestSample, createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    cancelPress,
    CLICK,
    CLICK_LOOP,
    CONSTANT,
    CONSTANT_LOOP,
    createClicks,
    createClickTrack,
    createLoopPad,
    createSection,
    FADE,
    findClickFrames,
    RAMP_LOOP,
    SECOND,
    setTempo,
    STEP,
} from './fixtures';

const swapFirstPads: SceneEdit = (scene) => swapPads(scene, 0, 1);

function setPatternLength(length: number): SceneEdit {
    return (scene) => updatePattern(scene, 0, 0, { length });
}

function moveEndHandle(frame: number): SceneEdit {
    return (scene) => updateSample(scene, 0, (sample) => moveHandle(sample, 'endFrame', frame));
}

function getRampValue(sourceFrame: number): number {
    return sourceFrame / SECOND / 4;
}

describe('swapping two pads', () => {
    test('keeps the playing loop on, in phase, and the stopped loop off', async () => {
        const scene = createTestScene([createLoopPad(RAMP_LOOP), createLoopPad(CONSTANT_LOOP)]);
        const { left, player } = await renderTimeline(scene, BAR, [
            [0, ...tapPad(0)],
            [BEAT, swapFirstPads],
        ]);
        expect(left[2 * BEAT]).toBeCloseTo(getRampValue(2 * BEAT), 5);
        expect([0, 1].map(player.readPadState)).toEqual(['stopped', 'playing']);
    });

    test('keeps a queued start', async () => {
        const { left } = await renderTimeline(
            createTestScene([createLoopPad(CLICK_LOOP)]),
            2 * BAR,
            [
                [0, PLAY],
                [BEAT, ...tapPad(0), swapFirstPads],
            ],
        );
        expect(findClickFrames(left)).toEqual([BAR]);
    });

    test('keeps the loop that Play starts', async () => {
        const scene = createTestScene([createLoopPad(CLICK_LOOP)], { activePadIndexes: [0] });
        const { left } = await renderTimeline(scene, BAR, [[0, swapFirstPads, PLAY]]);
        expect(findClickFrames(left)).toEqual([0]);
    });

    test('keeps the variation that is playing', async () => {
        const track = createClickTrack({ steps: [6] }, { steps: [0, 8] });
        const { left } = await renderTimeline(
            createTestScene([{ ...track, variationIndex: 1 }]),
            BAR,
            [
                [0, PLAY],
                [BEAT, swapFirstPads],
            ],
        );
        expect(findClickFrames(left)).toEqual([0, 8 * STEP]);
    });
});

describe('the end handle of a playing loop', () => {
    const scene = createTestScene([createLoopPad(RAMP_LOOP)]);

    test('leaves the playhead in place while it moves', async () => {
        const { left } = await renderTimeline(scene, 6 * BAR, [
            [0, ...tapPad(0)],
            [5 * BAR + BEAT, moveEndHandle(BAR - 1000)],
        ]);
        expect(left[5 * BAR + 2 * BEAT]).toBeCloseTo(getRampValue(2 * BEAT), 5);
    });

    test('returns the loop to the grid when it reaches a whole beat', async () => {
        const { left } = await renderTimeline(scene, 4 * BAR, [
            [0, ...tapPad(0)],
            [BEAT, moveEndHandle(BAR - 1000)],
            [3 * BAR, moveEndHandle(2 * BEAT)],
        ]);
        expect(left[3 * BAR + 3 * BEAT]).toBeCloseTo(getRampValue(BEAT), 5);
    });
});

describe('a hit in Loop mode', () => {
    test('repeats on bar lines after a start on a beat', async () => {
        const scene = createTestScene([createLoopPad(CLICK, { startMode: 'nextBeat' })]);
        const { left } = await renderTimeline(scene, 3 * BAR, [
            [0, PLAY],
            [STEP, ...tapPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([BEAT, BAR, 2 * BAR]);
    });

    test('takes more bars once the tempo has risen', async () => {
        const scene = createTestScene([createLoopPad(createTestSample(createClicks(1.2)))]);
        const { left } = await renderTimeline(scene, 5 * SECOND, [
            [0, ...tapPad(0)],
            [SECOND, setTempo(240)],
        ]);
        expect(findClickFrames(left)).toEqual([0, 1.5 * SECOND, 3.5 * SECOND]);
    });
});

describe('a new pattern length', () => {
    test('counts from the start of the section', async () => {
        const scene = createTestScene([createClickTrack({ steps: [0] })], {
            sections: [createSection(0)],
        });
        const { left } = await renderTimeline(scene, 4 * BAR, [
            [0, PLAY],
            [BEAT, { type: 'launchSection', sectionIndex: 0 }],
            [BAR + BEAT, setPatternLength(32)],
        ]);
        expect(findClickFrames(left)).toEqual([0, BAR, 3 * BAR]);
    });

    test('keeps a late step that has yet to sound', async () => {
        const scene = createTestScene([
            createClickTrack({ steps: [createStep(1, { nudge: 0.5 })] }),
        ]);
        const { left } = await renderTimeline(scene, BAR, [
            [0, PLAY],
            [1.25 * STEP, setPatternLength(32)],
        ]);
        expect(findClickFrames(left)).toEqual([1.5 * STEP]);
    });
});

test('an Instant pattern joins with a swung step that has yet to sound', async () => {
    const patterns = createTestPatterns({ steps: [1] });
    const scene = createTestScene([createLoopPad(CLICK, { startMode: 'instant', patterns })], {
        swing: 50,
    });
    const { left } = await renderTimeline(scene, BAR, [
        [0, PLAY],
        [1.25 * STEP, ...tapPad(0)],
    ]);
    expect(findClickFrames(left)).toEqual([1.5 * STEP]);
});

test.each<PlayMode>(['loop', 'direct'])(
    'a change to %s mode ends a ringing hit',
    async (playMode) => {
        const { left } = await renderTimeline(createTestScene([{ sample: CONSTANT }]), BAR, [
            [0, ...tapPad(0)],
            [BEAT, (scene) => updatePad(scene, 0, { playMode })],
        ]);
        expect(left[BEAT - 1]).toBeGreaterThan(0);
        expect(left[BEAT + FADE]).toBe(0);
    },
);

test('a long press leaves a queued One Shot queued', async () => {
    const scene = createTestScene([{ sample: CLICK, startMode: 'nextBar' }]);
    const { left } = await renderTimeline(scene, 2 * BAR, [
        [0, PLAY],
        [BEAT, ...tapPad(0)],
        [2 * BEAT, pressPad(0)],
        [3 * BEAT, cancelPress(0)],
    ]);
    expect(findClickFrames(left)).toEqual([BAR]);
});
