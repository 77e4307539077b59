import { INITIAL_EFFECTS, updateEffect } from '@/music/effects/effects';
import type { Scene } from '@/music/scene';
import { ENUMS } from '@engine/protocol/enums';
import { describe, expect, test } from '@jest/globals';
import { measureLargestDifference, measureLargestJump, measurePeak } from '../support/analysis';
import { pressPad, renderTimeline, type TimedActions } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import {
    CHAINED,
    convertToFrames,
    createNoise,
    createSendScene,
    createSlots,
    LEADING,
    renderHit,
    sliceSeconds,
} from './effectFixtures';

const TYPES = ENUMS.EffectType.filter((type) => type !== 'none');
const PAIRS = TYPES.flatMap((first) => TYPES.map((second) => [first, second] as const));
const CORNERS = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
    { x: 1, y: 0 },
];
const SMALLEST_NORMAL_FLOAT = 2 ** -126;

/** So quiet that two distortions at full drive keep it a sine, in which a click stands out. */
const QUIET_SINE = createSine({ frequency: 100, seconds: 1.5, amplitude: 0.0002 });

const SINE_SCENE = createSendScene(QUIET_SINE);
const LOUD_NOISE_SCENE = createSendScene(createNoise(1.5, 0.9));
const BURST_SCENE = createSendScene(createNoise(0.05));

function moveFields(point: { x: number; y: number }) {
    return (scene: Scene) => updateEffect(updateEffect(scene, LEADING, point), CHAINED, point);
}

/** Jumps both fields between corners for about a second, then rests them in the centre. */
function createWhip(intervalSeconds: number): TimedActions[] {
    const jumps = Array.from(
        { length: Math.floor(0.9 / intervalSeconds) },
        (_, index): TimedActions => [
            convertToFrames(0.1 + index * intervalSeconds),
            moveFields(CORNERS[index % CORNERS.length]),
        ],
    );
    return [...jumps, [convertToFrames(1), moveFields({ x: 0.5, y: 0.5 })]];
}

/** The worst jump of any 50 ms, as a multiple of the steady jump of a sine of the same peak. */
function measureClickRatio(samples: Float32Array): number {
    const steadyJumpPerPeak =
        measureLargestJump(QUIET_SINE.subarray(0, 480)) / measurePeak(QUIET_SINE.subarray(0, 480));
    const ratios = Array.from({ length: 22 }, (_, index) => {
        const window = sliceSeconds(samples, 0.07 + index * 0.05, 0.121 + index * 0.05);
        return (
            measureLargestJump(window) / Math.max(measurePeak(window), 0.0002) / steadyJumpPerPeak
        );
    });
    return Math.max(...ratios);
}

describe.each(PAIRS)('%s into %s', (first, second) => {
    const effectSlots = createSlots([INITIAL_EFFECTS[first], INITIAL_EFFECTS[second]]);

    test('stays bounded and keeps sounding when whipped between corners', async () => {
        const { left } = await renderHit(
            { ...LOUD_NOISE_SCENE, effectSlots },
            1.2,
            createWhip(0.017),
        );
        expect(measurePeak(left)).toBeLessThan(0.99);
        expect(measurePeak(sliceSeconds(left, 1.1, 1.2))).toBeGreaterThan(0.05);
    });

    test('makes no click when the fields jump', async () => {
        const { left } = await renderHit({ ...SINE_SCENE, effectSlots }, 1.2, createWhip(0.1025));
        // A sweep carries a filter's ringing to higher frequencies. A step would give up to 76.
        const limit = [first, second].includes('filter') ? 4 : 2;
        expect(measureClickRatio(left)).toBeLessThan(limit);
    });

    test('gives the same samples at block sizes of 128 and 7', async () => {
        const scene = { ...BURST_SCENE, effectSlots };
        const timeline: TimedActions[] = [
            [5, pressPad(0)],
            [1001, moveFields({ x: 0.1, y: 0.9 })],
        ];
        const expected = await renderTimeline(scene, 7200, timeline, { blockSize: 128 });
        const actual = await renderTimeline(scene, 7200, timeline, { blockSize: 7 });
        expect(measureLargestDifference(actual.right, expected.right)).toBe(0);
    });

    test('ends in exact silence without passing through denormal numbers', async () => {
        const scene = moveFields({ x: 0, y: 0.3 })({ ...BURST_SCENE, effectSlots });
        const { left } = await renderHit(scene, 1.6);
        expect(left.some((value) => value !== 0 && Math.abs(value) < SMALLEST_NORMAL_FLOAT)).toBe(
            false,
        );
        expect(measurePeak(sliceSeconds(left, 1.5, 1.6))).toBe(0);
    });
});

describe.each([LEADING, CHAINED])('at chain index $chainIndex', (position) => {
    test.each(ENUMS.EffectType)(
        'changes between %s and every other type make no click',
        async (type) => {
            const types = ENUMS.EffectType.filter((other) => other !== type).flatMap((other) => [
                other,
                type,
            ]);
            const changes = types.map((next, index): TimedActions => [
                convertToFrames(0.1025 * (index + 1)),
                (scene) => updateEffect(scene, position, INITIAL_EFFECTS[next]),
            ]);
            const scene = updateEffect(
                updateEffect(SINE_SCENE, LEADING, INITIAL_EFFECTS.filter),
                position,
                INITIAL_EFFECTS[type],
            );
            expect(measureClickRatio((await renderHit(scene, 1.2, changes)).left)).toBeLessThan(2);
        },
    );
});
