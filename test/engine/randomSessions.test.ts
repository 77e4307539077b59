import { clearPad, copyPad, swapPads } from '@/music/padEdits';
import { createStep } from '@/music/pattern';
import { moveHandle } from '@/music/samples/sampleEdits';
import { type SceneEdit, updatePad, updatePattern, updateSample } from '@/music/sceneEdits';
import type { Command } from '@engine/protocol/commands';
import { ENUMS } from '@engine/protocol/enums';
import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { measureLargestDifference } from '../support/analysis';
import {
    type Action,
    createScenePlayer,
    PLAY,
    pressPad,
    renderTimeline,
    STOP,
    tapPad,
    type TimedActions,
} from '../support/scenePlayer';
import { createSine } from '../support/signals';
import { createTestPatterns, createTestSample, createTestScene } from '../support/testScenes';
import { cancelPress, createLoopPad, createLoopSample, createSection, pressKey } from './fixtures';

const SEED = 20_270_108;
const RUN_COUNT = 6;
const createTone = (seconds: number) => createSine({ frequency: 50, amplitude: 0.02, seconds });
const SCENE = createTestScene(
    [
        createLoopPad(createLoopSample(createTone(1), 1), { chokeGroup: 1 }),
        createLoopPad(createTestSample(createTone(0.3)), { startMode: 'nextBeat' }),
        {
            sample: createTestSample(createTone(0.2)),
            patterns: createTestPatterns(
                { length: 5, steps: [0, 3] },
                { length: 3, steps: [createStep(0, { nudge: -0.5, ratchetCount: 2 })] },
            ),
        },
        { sample: createTestSample(Float32Array.of(0.0001)), playMode: 'direct' },
    ],
    {
        bpm: 200,
        sections: [
            createSection(0, { activePadIndexes: [0] }),
            createSection(1, { activePadIndexes: [1, 2] }),
        ],
        song: [
            { sectionIndex: 1, bars: 1 },
            { sectionIndex: 0, bars: 1 },
        ],
    },
);

const padIndexes = fc.nat(3);
const gestures = padIndexes.chain((padIndex) =>
    fc.constantFrom<Command[]>(
        tapPad(padIndex),
        [pressPad(padIndex)],
        [cancelPress(padIndex)],
        [pressKey(padIndex)],
    ),
);
const transportCommands = fc.constantFrom<Command>(
    PLAY,
    STOP,
    { type: 'play', hasCountIn: true },
    { type: 'launchSection', sectionIndex: 1 },
    { type: 'playSong', entryIndex: 0 },
);
const edits = fc
    .tuple(
        padIndexes,
        padIndexes,
        fc.nat(100),
        fc.constantFrom(...ENUMS.PlayMode),
        fc.constantFrom(...ENUMS.StartMode),
    )
    .chain(([padIndex, otherIndex, percent, playMode, startMode]) =>
        fc.constantFrom<SceneEdit>(
            (scene) => ({ ...scene, bpm: 140 + percent, swing: percent / 2 }),
            (scene) => swapPads(scene, padIndex, otherIndex),
            (scene) => copyPad(scene, padIndex, otherIndex),
            (scene) => clearPad(scene, padIndex),
            (scene) => updatePad(scene, padIndex, { playMode, startMode }),
            (scene) => updatePad(scene, padIndex, { variationIndex: otherIndex, chokeGroup: 1 }),
            (scene) =>
                updatePattern(scene, padIndex, 0, {
                    length: 1 + otherIndex,
                    steps: [createStep(1)],
                }),
            (scene) =>
                updateSample(scene, padIndex, { reversed: true, tuneSemis: (percent % 49) - 24 }),
            (scene) =>
                updateSample(scene, padIndex, (sample) =>
                    moveHandle(sample, 'endFrame', (sample.frames * percent) / 100),
                ),
        ),
    );
const sessions = fc.record({
    sampleRate: fc.constantFrom(16_000, 44_100, 96_000),
    events: fc.array(
        fc.record({
            delayFrames: fc.nat(9000),
            actions: fc.oneof<fc.Arbitrary<Action[]>[]>(
                gestures,
                fc.tuple(transportCommands),
                fc.tuple(edits),
            ),
        }),
        { minLength: 40, maxLength: 40 },
    ),
});

function playSession(
    events: { delayFrames: number; actions: Action[] }[],
    sampleRate: number,
    blockSize?: number,
) {
    let frame = 0;
    const timeline = events.map(({ delayFrames, actions }): TimedActions => [
        (frame += delayFrames),
        ...actions,
    ]);
    return renderTimeline(SCENE, frame, timeline, { sampleRate, blockSize });
}

test('random playing and editing sounds the same at any block size', async () => {
    const property = fc.asyncProperty(sessions, async ({ events, sampleRate }) => {
        const { left: expected } = await playSession(events, sampleRate);
        const { left: actual } = await playSession(events, sampleRate, 101);
        expect(measureLargestDifference(actual, expected)).toBeLessThan(1e-6);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});

test('after random playing and editing, undoing every edit restores the sound', async () => {
    const launch: Command = { type: 'launchSection', sectionIndex: 0 };
    const property = fc.asyncProperty(sessions, async ({ events, sampleRate }) => {
        const { player } = await playSession(events, sampleRate);
        const [actual, expected] = [player, await createScenePlayer(SCENE, { sampleRate })].map(
            ({ apply, render }) => {
                apply(STOP, () => SCENE);
                render(sampleRate / 10);
                apply(launch, ...tapPad(1));
                return render(2 * sampleRate).left;
            },
        );
        expect(measureLargestDifference(actual, expected)).toBeLessThan(1e-6);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
