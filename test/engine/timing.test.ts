import { BUILT_IN_SCENES } from '@content/factory';
import { MIXER_LATENCY_FRAMES } from '@engine/protocol/mixer';
import { expect, test } from '@jest/globals';
import { measureFrequency, measureLargestDifference, measurePeak } from '../support/analysis';
import {
    createScenePlayer,
    PLAY,
    renderTimeline,
    STOP,
    tapPad,
    type TimedActions,
} from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    CLICK,
    CLICK_LOOP,
    createClickTrack,
    createLoopPad,
    createLoopSample,
    findClickFrames,
    listMultiples,
    measureVelocity,
    RAMP_LOOP,
    SECOND,
    selectVariation,
    setTempo,
    STEP,
} from './fixtures';

function findPeakFrame(samples: Float32Array): number {
    return samples.indexOf(measurePeak(samples));
}

test('a whole-period sine at 44.1 kHz loops at 127 BPM as one unbroken sine', async () => {
    const sampleRate = 44_100;
    const sample = createLoopSample(createSine({ frequency: 100, seconds: 2, sampleRate }), 1, {
        sampleRate,
    });
    const scene = createTestScene([createLoopPad(sample)], { bpm: 127 });
    const { left } = await renderTimeline(scene, 10 * SECOND, [[0, ...tapPad(0)]]);
    const expected = createSine({ frequency: (100 * 127) / 120, seconds: 10 });
    expect(measureLargestDifference(left, expected)).toBeLessThan(0.001);
});

test('after an hour at 127 BPM a loop and a pattern are within a frame of the ideal grid', async () => {
    const bpm = 127;
    const pads = [
        createLoopPad(CLICK_LOOP, { pan: -1 }),
        { ...createClickTrack({ steps: [0] }), pan: 1 },
    ];
    const player = await createScenePlayer(createTestScene(pads, { bpm, activePadIndexes: [0] }));
    player.apply(PLAY);
    for (let second = 0; second < 3601; second++) player.render(SECOND);
    const { left, right } = player.render(SECOND);

    const barFrames = (240 * SECOND) / bpm;
    const idealFrame = 1906 * barFrames - 3601 * SECOND + MIXER_LATENCY_FRAMES;
    expect(findPeakFrame(left)).toBe(Math.round(idealFrame));
    expect(findPeakFrame(right)).toBe(Math.round(idealFrame));
});

test('through a sweep from 40 to 240 BPM each step fires once and a queued pad lands on the bar', async () => {
    const pads = [
        { ...createClickTrack({ length: 1, steps: [0] }), pan: -1 },
        createLoopPad(CLICK, { pan: 1 }),
    ];
    const sweep = listMultiples(500, 201).map((frame, index): TimedActions => [
        STEP + frame,
        setTempo(40 + index),
    ]);
    const { left, right, player } = await renderTimeline(
        createTestScene(pads, { bpm: 40 }),
        120_000,
        [[0, PLAY], [STEP, ...tapPad(1)], ...sweep],
    );
    const stepFrames = findClickFrames(left);
    expect(stepFrames).toHaveLength(Math.ceil(4 * player.readStatus('positionBeats')));
    expect(new Set(stepFrames.map((frame) => measureVelocity(left[frame])))).toEqual(
        new Set([100]),
    );
    expect(findClickFrames(right)).toEqual([stepFrames[16]]);
});

test('a tempo change keeps the position of a loop and changes its rate', async () => {
    const { left } = await renderTimeline(createTestScene([createLoopPad(RAMP_LOOP)]), BAR, [
        [0, ...tapPad(0)],
        [BEAT, setTempo(60)],
    ]);
    expect(left[3 * BEAT]).toBeCloseTo(0.25, 4);
});

test.each([1, 7, 128, 4096])(
    'step 1 plays once at Play, at the wrap and at a variation change, in blocks of %i',
    async (blockSize) => {
        const scene = createTestScene([
            createClickTrack({ length: 2, steps: [0] }, { length: 3, steps: [0] }),
        ]);
        const timeline: TimedActions[] = [
            [0, PLAY],
            [3 * STEP, selectVariation(0, 1)],
        ];
        const { left } = await renderTimeline(scene, 8 * STEP, timeline, { blockSize });
        expect(findClickFrames(left)).toEqual([0, 2 * STEP, 4 * STEP, 7 * STEP]);
        expect(measureVelocity(measurePeak(left))).toBe(100);
    },
);

test.each(BUILT_IN_SCENES)('$name gives the same samples at any block size', async (scene) => {
    const timeline: TimedActions[] = [
        [0, PLAY, { type: 'setMetronome', isEnabled: true, level: 1 }],
        [10_001, ...tapPad(10), setTempo(171.3), { type: 'launchSection', sectionIndex: 1 }],
        [BAR - STEP, STOP],
    ];
    const expected = await renderTimeline(scene, BAR, timeline, { blockSize: 4096 });
    const actual = await renderTimeline(scene, BAR, timeline, { blockSize: 37 });
    expect(measurePeak(expected.left)).toBeGreaterThan(0.1);
    expect(measureLargestDifference(actual.left, expected.left)).toBe(0);
});

test('when the device returns at 44.1 kHz, sound returns at the same pitch and position', async () => {
    const sampleRate = 44_100;
    const pads = [
        createLoopPad(createLoopSample(createSine({ seconds: 2 }), 1), { pan: -1 }),
        createLoopPad(RAMP_LOOP, { pan: 1 }),
    ];
    const player = await createScenePlayer(createTestScene(pads, { activePadIndexes: [0, 1] }));
    player.apply(PLAY);
    player.render(BEAT);
    await player.host.changeDevice({ sampleRate });
    const { left, right } = player.render(3 * sampleRate);

    expect(measureFrequency(left.subarray(STEP), sampleRate)).toBeCloseTo(440, 2);
    expect(right[sampleRate + MIXER_LATENCY_FRAMES]).toBeCloseTo(0.375, 4);
    expect(right[2 * sampleRate + MIXER_LATENCY_FRAMES]).toBeCloseTo(0.125, 4);
});
