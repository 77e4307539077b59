import { createStep } from '@/music/pattern';
import { getEnvelopeValues } from '@/music/samples/envelopeValues';
import type { Scene } from '@/music/scene';
import { createSceneCommands } from '@/music/sceneCommands';
import { updatePad, updatePattern, updateSample } from '@/music/sceneEdits';
import { type Command, encodeCommands, OPCODES } from '@engine/protocol/commands';
import { NONE } from '@engine/protocol/fields';
import { MIXER_LATENCY_FRAMES } from '@engine/protocol/mixer';
import { describe, expect, test } from '@jest/globals';
import { createScenePlayer, PLAY } from '../support/scenePlayer';
import { createTestPatterns, createTestScene } from '../support/testScenes';
import { CLICK, findClickFrames, setTempo } from './fixtures';

describe('the difference between two scenes', () => {
    const steps = [createStep(0, { note: 64 }), createStep(4, { sliceId: 7 })];
    const sample = { ...CLICK, slices: [{ id: 7, startFrame: 10, endFrame: 20 }] };
    const scene = createTestScene([{ sample, patterns: createTestPatterns({ steps }) }]);

    test.each<[string, Scene, Partial<Command>[]]>([
        ['an equal copy', JSON.parse(JSON.stringify(scene)), []],
        ['a new name and active pads', { ...scene, name: 'Other', activePadIndexes: [1] }, []],
        ['a new tempo', { ...scene, bpm: 90 }, [setTempo(90)]],
        [
            'one send',
            updatePad(scene, 0, { sends: [0, 0, 1, 0] }),
            [{ type: 'setPadSend', slotIndex: 2, level: 1 }],
        ],
        [
            'a removed step',
            updatePattern(scene, 0, 0, { steps: [steps[1]] }),
            [{ type: 'setStep', stepIndex: 0, isOn: false }],
        ],
        [
            'keyboard mode',
            updatePad(scene, 0, { keyboardMode: true }),
            [{ type: 'setPadMode' }, { type: 'setStep', note: 64 }],
        ],
        [
            'a moved slice',
            updateSample(scene, 0, { slices: [{ id: 7, startFrame: 5, endFrame: 20 }] }),
            [{ type: 'setStep', stepIndex: 4, sliceStartFrame: 5 }],
        ],
        [
            'a removed slice',
            updateSample(scene, 0, { slices: [] }),
            [{ type: 'setStep', stepIndex: 4, sliceStartFrame: NONE }],
        ],
    ])('with %s holds only what changed', (_, next, expected) => {
        expect(createSceneCommands(scene, next, () => 0)).toMatchObject(expected);
    });
});

describe('an envelope lane', () => {
    test('is neutral without points', () => {
        expect(new Set(getEnvelopeValues('volume', []))).toEqual(new Set([1]));
        expect(new Set(getEnvelopeValues('pan', []))).toEqual(new Set([0]));
    });

    test('is constant with one point', () => {
        expect(new Set(getEnvelopeValues('pan', [{ step: 15, value: -0.5 }]))).toEqual(
            new Set([-0.5]),
        );
    });

    test('interpolates between points and around the end', () => {
        const values = getEnvelopeValues('volume', [
            { step: 10, value: 0 },
            { step: 2, value: 1 },
        ]);
        expect([0, 2, 6, 10, 14].map((step) => values[step])).toEqual([0.75, 1, 0.5, 0, 0.5]);
    });
});

describe('the command queue', () => {
    test.each([
        ['NaN', [OPCODES.setTempo, NaN]],
        ['infinity', [OPCODES.setTempo, Infinity]],
        ['a field out of range', [OPCODES.releasePad, 16]],
        ['a fractional index', [OPCODES.releasePad, 0.5]],
        ['a truncated command', [OPCODES.pressPad, 0]],
        ['an unknown opcode', [Object.keys(OPCODES).length]],
    ])('rejects the whole of a batch with %s', async (_, numbers) => {
        const player = await createScenePlayer(createTestScene([]));
        const batch = Float64Array.of(...encodeCommands([PLAY]), ...numbers);
        expect(() => player.host.sendBatch(batch)).toThrow();
        player.render(1);
        expect(player.readStatus('isPlaying')).toBe(0);
    });

    test('plays a hit in the next block, behind 20,000 waiting commands', async () => {
        const { host, render } = await createScenePlayer(createTestScene([{ sample: CLICK }]));
        await host.startOutput();
        for (let index = 0; index < 20_000; index++) host.sendCommand(OPCODES.setSwing, index % 50);
        host.sendCommand(OPCODES.pressPad, 0, 127);
        expect(findClickFrames(render(128).left)).toEqual([MIXER_LATENCY_FRAMES]);
    });
});
