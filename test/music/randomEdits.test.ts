/** Whatever the edits of different features do together, the result must save and play. */
import { assignSound, copyPad, setPlayMode, swapPads } from '@/music/padEdits';
import type { Sample, Sound } from '@/music/sample';
import { createLoopTiming, setSampleBars, setSampleKind } from '@/music/samples/loops';
import {
    cutToHandles,
    moveHandle,
    normalizeSample,
    restoreCutAudio,
} from '@/music/samples/sampleEdits';
import { type Scene, sceneSchema } from '@/music/scene';
import { createSceneCommands } from '@/music/sceneCommands';
import { removeSound, updatePad } from '@/music/sceneEdits';
import {
    doublePattern,
    fillPattern,
    type PatternEdit,
    setTripletFeel,
    shiftPattern,
} from '@/music/sequencer/patternEdits';
import { copyPattern, pastePattern, updateSelectedPattern } from '@/music/sequencer/tracks';
import { chooseSlicePads, sendSlicesToPads } from '@/music/slicer/slicePads';
import { applySampleEdit, sendSlicesToPattern } from '@/music/slicer/slicePattern';
import { addMarker, moveMarker, removeMarker, sliceEqually } from '@/music/slicer/slices';
import { assignResampledLoop } from '@/music/song/bounce';
import { encodeCommands } from '@engine/protocol/commands';
import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { CLICK } from '../engine/fixtures';
import { createTestHost } from '../support/testHost';
import { createTestScene } from '../support/testScenes';

/** `padIndex` is 0 or 1, and `amount` runs from 0 to 1. */
type RandomEdit = (scene: Scene, padIndex: number, amount: number) => Scene;

const SOUNDS: Sound[] = [
    { ...CLICK, frames: 4 * 48_000, ...createLoopTiming(4, 2) },
    { ...CLICK, frames: 20 * 48_000 },
    { ...CLICK, frames: 2400, ...createLoopTiming(0.05, 8) },
    { ...CLICK, frames: 600 * 48_000, hash: '1'.repeat(64) },
    { ...CLICK, frames: 1 },
];

function scaleAmount(amount: number, min: number, max: number): number {
    return Math.round(min + amount * (max - min));
}

function editSample(edit: (sample: Sample, amount: number, bpm: number) => Sample): RandomEdit {
    return (scene, padIndex, amount) =>
        updatePad(scene, padIndex, (pad) =>
            pad.sample ? applySampleEdit(pad, edit(pad.sample, amount, scene.bpm)) : pad,
        );
}

function editPattern(edit: PatternEdit): RandomEdit {
    return (scene, padIndex) => updateSelectedPattern(scene, padIndex, edit);
}

const divideSample = editSample((sample, amount) =>
    sliceEqually(sample, scaleAmount(amount, 1, 64)),
);

const EDITS: Record<string, RandomEdit> = {
    setTempo: (scene, _, amount) => ({ ...scene, bpm: scaleAmount(amount, 40, 240) }),
    assignSound: (scene, padIndex, amount) =>
        assignSound(scene, padIndex, SOUNDS[scaleAmount(amount, 0, SOUNDS.length - 1)]),
    resample: (scene, padIndex, amount) =>
        assignResampledLoop({ ...scene, masterVolume: amount }, padIndex, SOUNDS[0]),
    removeSound: (scene) => removeSound(scene, SOUNDS[3].hash),
    copyPad: (scene, padIndex) => copyPad(scene, padIndex, 1 - padIndex),
    swapPads: (scene) => swapPads(scene, 0, 1),
    setLoopMode: (scene, padIndex) => setPlayMode(scene, padIndex, 'loop'),
    setKind: editSample((sample, amount, bpm) =>
        setSampleKind(sample, amount < 0.5 ? 'loop' : 'oneShot', bpm),
    ),
    setBars: editSample((sample, amount) => setSampleBars(sample, scaleAmount(amount, 1, 8))),
    moveStart: editSample((sample, amount) =>
        moveHandle(sample, 'startFrame', amount * sample.frames),
    ),
    moveEnd: editSample((sample, amount) => moveHandle(sample, 'endFrame', amount * sample.frames)),
    cut: editSample(cutToHandles),
    uncut: editSample(restoreCutAudio),
    normalize: editSample((sample) => normalizeSample(sample, 2 ** -23)),
    reverse: editSample((sample) => ({ ...sample, reversed: !sample.reversed })),
    divideSample,
    addMarker: editSample((sample, amount) =>
        addMarker(sample, scaleAmount(amount, 0, sample.frames)),
    ),
    moveMarker: editSample((sample, amount) => moveMarker(sample, 0, amount * sample.frames)),
    removeMarker: editSample((sample) => removeMarker(sample, 0)),
    sendToPattern: (scene, padIndex, amount) =>
        sendSlicesToPattern(divideSample(scene, padIndex, amount), padIndex),
    sendToPads: (scene, padIndex) =>
        sendSlicesToPads(scene, padIndex, chooseSlicePads(scene, padIndex)),
    paste: (scene, padIndex) =>
        pastePattern(scene, padIndex, copyPattern(scene.pads[1 - padIndex])),
    fill: editPattern((pattern) => fillPattern(pattern, 2)),
    double: editPattern(doublePattern),
    shift: editPattern((pattern) => shiftPattern(pattern, -1)),
    toggleTriplet: editPattern((pattern) => setTripletFeel(pattern, !pattern.triplet)),
};

const INITIAL_SCENE = assignSound(assignSound(createTestScene([]), 0, SOUNDS[0]), 1, SOUNDS[1]);

function checkRandomEdits(checkEdit: (previous: Scene, next: Scene) => void): void {
    const edit = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(1), fc.nat(1000));
    const property = fc.property(fc.array(edit, { maxLength: 40, size: 'max' }), (edits) => {
        let scene = INITIAL_SCENE;
        for (const [name, padIndex, thousandths] of edits) {
            const edited = EDITS[name](scene, padIndex, thousandths / 1000);
            checkEdit(scene, edited);
            scene = edited;
        }
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
}

test('every edited scene matches the schema', () => {
    checkRandomEdits((_, scene) => expect(sceneSchema.safeParse(scene).error).toBeUndefined());
});

test('the engine accepts the commands of every edit', () => {
    const host = createTestHost();
    checkRandomEdits((previous, next) => {
        const batch = encodeCommands(createSceneCommands(previous, next, () => 0));
        expect(() => host.sendBatch(batch)).not.toThrow();
        host.render(1);
    });
});

test('no played step refers to a slice that its sample lacks', () => {
    checkRandomEdits((_, { pads }) => {
        const orphanedSteps = pads.flatMap(({ sample, patterns }) => {
            if (!sample) return [];
            const knownIds = [null, ...sample.slices.map(({ id }) => id)];
            return patterns.flatMap(({ steps }) =>
                steps.filter((step) => step.on && !knownIds.includes(step.sliceId)),
            );
        });
        expect(orphanedSteps).toEqual([]);
    });
});
