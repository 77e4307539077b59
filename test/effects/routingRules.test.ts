import { createEffectCommand } from '@/music/effects/effectParameters';
import {
    findChainConflicts,
    INITIAL_EFFECTS,
    resolveChainConflicts,
    setEffectType,
} from '@/music/effects/effects';
import { describeEffectAxes } from '@/music/effects/effectText';
import { type Effect, NO_EFFECT } from '@/music/scene';
import { ENUMS } from '@engine/protocol/enums';
import { describe, expect, test } from '@jest/globals';
import { createScenePlayer } from '../support/scenePlayer';
import { createTestSample, createTestScene } from '../support/testScenes';
import { CHAINED, createSlots, IMPULSE, LEADING } from './effectFixtures';

const { reverb, delay, filter } = INITIAL_EFFECTS;

function createScene(padSends: number[][], ...chains: Effect[][]) {
    const pads = padSends.map((sends) => ({ sample: createTestSample(IMPULSE), sends }));
    return createTestScene(pads, { effectSlots: createSlots(...chains) });
}

describe('choosing a type', () => {
    test.each([
        ['reverb', 0.4],
        ['filter', 1],
    ] as const)('%s feeds an unfed slot at %f', (type, level) => {
        const scene = setEffectType(createScene([[0, 0, 0, 0]]), LEADING, type);
        expect(scene.pads.map((pad) => pad.sends)).toEqual(Array(16).fill([level, 0, 0, 0]));
    });

    test('leaves the sends of a fed slot alone', () => {
        const scene = createScene([
            [0.1, 0, 0, 0],
            [0, 0, 0, 0],
        ]);
        expect(setEffectType(scene, LEADING, 'filter').pads).toBe(scene.pads);
    });

    test('never feeds a second chain by itself', () => {
        const scene = createScene(
            [
                [0, 0.5, 0, 0],
                [0, 0, 0, 0],
            ],
            [filter],
            [reverb, delay],
        );
        const { pads } = setEffectType(scene, CHAINED, 'delay');
        expect([pads[0].sends[0], pads[1].sends[0]]).toEqual([0, 1]);
    });

    test('keeps the position of an effect that is chosen again', () => {
        const scene = createScene([[1, 0, 0, 0]], [{ ...reverb, x: 0.9 }]);
        expect(setEffectType(scene, LEADING, 'reverb')).toBe(scene);
    });

    test('removing either effect of a chain leaves the other leading', () => {
        const scene = createScene([], [reverb, delay]);
        expect(setEffectType(scene, LEADING, 'none').effectSlots[0]).toEqual([delay, NO_EFFECT]);
        expect(setEffectType(scene, CHAINED, 'none').effectSlots[0]).toEqual([reverb, NO_EFFECT]);
    });
});

describe('one chain a pad', () => {
    const scene = createScene(
        [
            [0.3, 0.6, 1, 0],
            [0.3, 0, 1, 0],
        ],
        [reverb, delay],
        [delay, filter],
        [filter],
    );

    test('only a pad that feeds two chained slots is a conflict', () => {
        expect(findChainConflicts(scene, 0)).toEqual([{ padIndex: 0, otherSlotIndex: 1 }]);
        expect(findChainConflicts(scene, 2)).toEqual([]);
    });

    test.each([
        { keptChain: 'thisSlot', sends: [0.3, 0, 1, 0] },
        { keptChain: 'otherSlots', sends: [0, 0.6, 1, 0] },
    ] as const)('keeping $keptChain closes only the other send', ({ keptChain, sends }) => {
        const { pads } = resolveChainConflicts(scene, 0, keptChain);
        expect(pads[0].sends).toEqual(sends);
        expect(pads[1]).toBe(scene.pads[1]);
    });
});

describe('X/Y values', () => {
    test('the engine accepts the corners of every field', async () => {
        const player = await createScenePlayer(createScene([]));
        const commands = ENUMS.EffectType.flatMap((type) =>
            [0, 1].map((value) => createEffectCommand(0, 0, { type, x: value, y: value })),
        );
        expect(() => player.apply(...commands)).not.toThrow();
    });

    test.each<[Effect, string, string]>([
        [{ type: 'reverb', x: 1, y: 0.5 }, '12.0 s', '50%'],
        [{ type: 'delay', x: 0.61, y: 1 }, '1/8 dotted', '90%'],
        [{ type: 'phaser', x: 0, y: 1 }, '0.05 Hz', '100%'],
        [{ type: 'filter', x: 0, y: 0 }, 'Low-pass 80 Hz', '0.0 dB'],
        [{ type: 'filter', x: 0.5, y: 0.5 }, 'Open', '9.0 dB'],
        [{ type: 'filter', x: 1, y: 1 }, 'High-pass 8.0 kHz', '18.0 dB'],
        [{ type: 'distortion', x: 0.5, y: 0 }, '24.0 dB', '500 Hz'],
    ])('%j reads %s and %s', (effect, xText, yText) => {
        expect(describeEffectAxes(effect)).toMatchObject({
            x: { valueText: xText },
            y: { valueText: yText },
        });
    });
});
