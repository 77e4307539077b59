import { PAD_INDEXES } from '@/music/padMask';
import type { Sample } from '@/music/sample';
import { updatePad, updateSample } from '@/music/sceneEdits';
import { describe, expect, test } from '@jest/globals';
import { measureFrequency, measureLargestJump, measurePeak } from '../support/analysis';
import {
    type Action,
    PLAY,
    pressPad,
    renderTimeline,
    STOP,
    tapPad,
    type TimedActions,
} from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestPatterns, createTestSample, createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    CLICK,
    CLICK_LOOP,
    CONSTANT,
    CONSTANT_LEVEL,
    CONSTANT_LOOP,
    countConstantVoices,
    createLoopPad,
    createLoopSample,
    FADE,
    findClickFrames,
    listMultiples,
    pressKey,
    RAMP_LOOP,
    SECOND,
    setTempo,
    STEP,
} from './fixtures';

/** Each of the pads, in turn, 8 times over, 100 frames apart. */
function listEightHitsEach(padIndexes: number[]): TimedActions[] {
    return listMultiples(100, 8 * padIndexes.length).map((frame, index) => [
        frame,
        pressPad(padIndexes[index % padIndexes.length]),
    ]);
}

function editSample(changes: Partial<Sample>): Action {
    return (scene) => updateSample(scene, 0, changes);
}

describe('polyphony', () => {
    const mutedPads = PAD_INDEXES.map(() => ({ sample: CONSTANT, mute: true }));

    test('a ninth voice on a pad replaces its oldest', async () => {
        const { left } = await renderTimeline(createTestScene([{ sample: CONSTANT }]), BEAT, [
            [0, pressPad(0, 10)],
            ...listEightHitsEach([0]),
        ]);
        expect(countConstantVoices(left[STEP])).toBe(8);
    });

    test('64 voices play at most', async () => {
        const scene = createTestScene(PAD_INDEXES.map(() => ({ sample: CONSTANT })));
        const { left } = await renderTimeline(scene, BEAT, listEightHitsEach(PAD_INDEXES));
        expect(countConstantVoices(left[BEAT - 1])).toBe(64);
    });

    test('64 voices still play when hits come faster than stolen voices fade', async () => {
        const scene = createTestScene(PAD_INDEXES.map(() => ({ sample: CONSTANT, volume: 0.5 })));
        const pressAll = PAD_INDEXES.map((padIndex) => pressPad(padIndex));
        const { left } = await renderTimeline(
            scene,
            STEP,
            listMultiples(1, 40).map((frame) => [frame, ...pressAll]),
        );
        expect(countConstantVoices(2 * left[STEP - 1])).toBe(64);
    });

    test('a loop, a held pad and a held key are never stolen', async () => {
        const scene = createTestScene([
            createLoopPad(CONSTANT_LOOP),
            { sample: CONSTANT, playMode: 'direct' },
            { sample: CONSTANT },
            ...mutedPads.slice(3),
        ]);
        const { left } = await renderTimeline(scene, BEAT, [
            [0, pressPad(0), pressPad(1), pressKey(2)],
            ...listEightHitsEach(PAD_INDEXES.slice(3)),
        ]);
        expect(countConstantVoices(left[BEAT - 1])).toBe(3);
    });
});

describe('choke groups', () => {
    const audiblePad = { sample: CONSTANT, chokeGroup: 1 };
    const silentPad = { sample: CLICK, chokeGroup: 1, volume: 0 };

    test('a sound fades its group out in 5 ms', async () => {
        const { left } = await renderTimeline(createTestScene([silentPad, audiblePad]), BEAT, [
            [0, pressPad(1)],
            [STEP, pressPad(0)],
        ]);
        expect(countConstantVoices(left[STEP + FADE / 2])).toBeCloseTo(0.5, 1);
        expect(measurePeak(left.subarray(STEP + FADE))).toBe(0);
    });

    test('a sound chokes its own pad but not another group', async () => {
        const scene = createTestScene([audiblePad, { ...audiblePad, chokeGroup: 2 }]);
        const { left } = await renderTimeline(scene, BEAT, [
            [0, pressPad(0), pressPad(1)],
            [STEP, pressPad(0)],
        ]);
        expect(countConstantVoices(left[2 * STEP])).toBe(2);
    });

    test.each([
        [0, 1],
        [1, 0],
    ])('the highest pad wins a tie of pads %i and %i, with no blip', async (first, second) => {
        const scene = createTestScene([
            { ...audiblePad, pan: -1 },
            { ...audiblePad, pan: 1 },
        ]);
        const { left, right } = await renderTimeline(scene, BEAT, [
            [0, pressPad(first), pressPad(second)],
        ]);
        expect(measurePeak(left)).toBeCloseTo(0, 6);
        expect(countConstantVoices(right[STEP])).toBe(1);
    });

    test('a choked audio loop stops', async () => {
        const scene = createTestScene([silentPad, createLoopPad(CLICK_LOOP, { chokeGroup: 1 })]);
        const { left, player } = await renderTimeline(scene, 2 * BAR, [
            [0, ...tapPad(1)],
            [BEAT, pressPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([0]);
        expect(player.readPadState(1)).toBe('stopped');
    });

    test.each([
        [0, 1],
        [1, 0],
    ])('loop %i hands over to loop %i without its next downbeat', async (first, second) => {
        const pads = [0, 1].map((padIndex) =>
            createLoopPad(CLICK_LOOP, { chokeGroup: 1, pan: padIndex === first ? -1 : 1 }),
        );
        const { left, right } = await renderTimeline(createTestScene(pads), 3 * BAR, [
            [0, ...tapPad(first)],
            [BEAT, ...tapPad(second)],
        ]);
        expect(findClickFrames(left)).toEqual([0]);
        expect(findClickFrames(right)).toEqual([BAR, 2 * BAR]);
    });

    test('a choked pattern runs on', async () => {
        const patterns = createTestPatterns({ steps: [0, 8] });
        const scene = createTestScene([
            silentPad,
            createLoopPad(CLICK, { chokeGroup: 1, patterns }),
        ]);
        const { left } = await renderTimeline(scene, BAR, [
            [0, ...tapPad(1)],
            [10, pressPad(0)],
        ]);
        expect(findClickFrames(left)).toEqual([0, 2 * BEAT]);
    });
});

describe('an edit of a sounding voice', () => {
    async function renderEdit(sample: Sample, ...actions: Action[]) {
        const scene = createTestScene([createLoopPad(sample)], { activePadIndexes: [0] });
        return renderTimeline(scene, 2 * BAR, [
            [0, PLAY],
            [BEAT, ...actions],
        ]);
    }

    test('multiplies gains', async () => {
        const { left } = await renderEdit(
            CONSTANT_LOOP,
            editSample({ gainDb: 20, normalizeGain: 3 }),
        );
        expect(countConstantVoices(left[2 * BEAT])).toBe(30);
    });

    test('adds pans', async () => {
        const { left, right } = await renderEdit(CONSTANT_LOOP, editSample({ pan: -1 }), (scene) =>
            updatePad(scene, 0, { pan: 1 }),
        );
        expect([left[2 * BEAT], right[2 * BEAT]].map(countConstantVoices)).toEqual([1, 1]);
    });

    test('tunes it', async () => {
        const { left } = await renderEdit(
            createLoopSample(createSine({ seconds: 2 }), 1),
            editSample({ tuneSemis: -12, tuneCents: 50 }),
        );
        expect(measureFrequency(left.subarray(2 * BEAT, BAR))).toBeCloseTo(220 * 2 ** (1 / 24), 1);
    });

    test('keeps a tuned loop restarting on its boundary', async () => {
        const { left } = await renderEdit(RAMP_LOOP, editSample({ tuneSemis: 12 }));
        expect(left[BAR + BEAT]).toBeCloseTo(0.25, 3);
        expect(left[BAR + 3 * BEAT]).toBe(0);
    });

    test('reverses it in phase', async () => {
        const { left } = await renderEdit(RAMP_LOOP, editSample({ reversed: true }));
        expect(left[3 * BEAT]).toBeCloseTo(0.125, 4);
    });

    test('makes half of a loop a loop of half the length, in phase', async () => {
        const { left } = await renderEdit(
            RAMP_LOOP,
            editSample({ startFrame: BAR / 2, bars: 0.5 }),
        );
        expect(left[1.5 * BEAT]).toBeCloseTo(0.4375, 6);
        expect(left[3.5 * BEAT]).toBeCloseTo(0.4375, 6);
    });

    test('applies a volume lane', async () => {
        const volume = [
            { step: 0, value: 1 },
            { step: 8, value: 0 },
        ];
        const { left } = await renderEdit(
            CONSTANT_LOOP,
            editSample({ envelopes: { volume, pan: [] } }),
        );
        expect(left[3 * BEAT] / CONSTANT_LEVEL).toBeCloseTo(0.5, 2);
    });

    test('keeps its position through a mute', async () => {
        const { left } = await renderTimeline(
            createTestScene([createLoopPad(RAMP_LOOP, { mute: true })]),
            BAR,
            [
                [0, ...tapPad(0)],
                [BEAT, (scene) => updatePad(scene, 0, { mute: false })],
            ],
        );
        expect(left[2 * BEAT]).toBeCloseTo(0.25, 6);
    });
});

describe('a low sine has no click', () => {
    const audio = createSine({ frequency: 100, seconds: 2, amplitude: 0.1 });
    const maxJump = 2 * measureLargestJump(audio);
    const peakFrame = BEAT + SECOND / 400;
    const sample = createLoopSample(audio, 1);

    test.each<[string, Action[]]>([
        ['Stop', [STOP]],
        ['its own stop', tapPad(0)],
        ['a choke', [pressPad(1)]],
        ['a tempo jump', [setTempo(170)]],
        ['Reverse', [editSample({ reversed: true })]],
        ['a moved handle', [editSample({ startFrame: 240 })]],
        ['another sample', [(scene) => updatePad(scene, 0, { sample: CONSTANT_LOOP })]],
        ['an unload', [{ type: 'unloadSample', sampleSlot: 0 }]],
    ])('at %s', async (_, actions) => {
        const scene = createTestScene([
            createLoopPad(sample, { startMode: 'instant', chokeGroup: 1 }),
            { sample: CONSTANT_LOOP, chokeGroup: 1, volume: 0 },
        ]);
        const { left } = await renderTimeline(scene, 2 * BEAT, [
            [0, ...tapPad(0)],
            [peakFrame, ...actions],
        ]);
        expect(left[peakFrame - 1]).toBeCloseTo(0.1, 3);
        expect(measureLargestJump(left)).toBeLessThan(maxJump);
    });

    test('when its voice is stolen', async () => {
        const quietHits = Array.from({ length: 8 }, () => pressPad(0, 1));
        const { left } = await renderTimeline(
            createTestScene([{ sample: createTestSample(audio) }]),
            2 * BEAT,
            [
                [0, pressPad(0)],
                [peakFrame, ...quietHits],
            ],
        );
        expect(measurePeak(left.subarray(peakFrame + FADE))).toBeLessThan(0.01);
        expect(measureLargestJump(left)).toBeLessThan(maxJump);
    });

    test('when its loop is cut at a peak', async () => {
        const cutSample = createLoopSample(audio.subarray(0, BAR - 360), 1);
        const { left } = await renderTimeline(
            createTestScene([createLoopPad(cutSample)]),
            2 * BAR,
            [[0, ...tapPad(0)]],
        );
        expect(left[BAR - 2]).toBeCloseTo(0.1, 2);
        expect(measureLargestJump(left)).toBeLessThan(maxJump);
    });
});
