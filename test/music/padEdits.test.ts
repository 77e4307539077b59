import { assignSound, assignSoundsToEmptyPads, setPlayMode, swapPads } from '@/music/padEdits';
import { createStep } from '@/music/pattern';
import { createEmptyScene } from '@/music/scene';
import { removeSound, updatePattern } from '@/music/sceneEdits';
import { exceedsSceneLimit } from '@/music/sceneLimits';
import { describe, expect, test } from '@jest/globals';

const EMPTY_SCENE = createEmptyScene({
    id: 'test',
    name: 'Test',
    createdAt: '2027-01-01T00:00:00Z',
});

function createSound(seconds, changes = {}) {
    return {
        hash: 'a'.repeat(64),
        name: 'Sound',
        kind: 'oneShot',
        sourceType: 'imported',
        sampleRate: 48_000,
        bitDepth: 24,
        channels: 2,
        frames: seconds * 48_000,
        bars: null,
        sourceBpm: null,
        ...changes,
    };
}

const LOOP_TIMING = { kind: 'loop', bars: 8, sourceBpm: 120 };

describe('assigning a sound', () => {
    test('a loop makes the pad a Loop pad that starts on the bar', () => {
        const [pad] = assignSound(EMPTY_SCENE, 0, createSound(16, LOOP_TIMING)).pads;
        expect(pad).toMatchObject({ playMode: 'loop', startMode: 'nextBar' });
    });

    test('a trimmed loop ends after 8 bars', () => {
        const [pad] = assignSound(EMPTY_SCENE, 0, createSound(24, LOOP_TIMING)).pads;
        expect(pad.sample.endFrame).toBe(16 * 48_000);
    });

    test('steps stay but lose the slices of the previous sample', () => {
        const scene = updatePattern(EMPTY_SCENE, 0, 0, { steps: [createStep(3, { sliceId: 2 })] });
        expect(assignSound(scene, 0, createSound(1)).pads[0].patterns[0].steps).toEqual([
            createStep(3),
        ]);
    });

    test('several sounds skip the loaded pads', () => {
        const scene = assignSound(EMPTY_SCENE, 1, createSound(1, { name: 'Old' }));
        const sounds = ['First', 'Second'].map((name) => createSound(1, { name }));
        const names = assignSoundsToEmptyPads(scene, sounds).pads.map((pad) => pad.sample?.name);
        expect(names.slice(0, 4)).toEqual(['First', 'Old', 'Second', undefined]);
    });
});

describe('choosing Loop mode', () => {
    const getLoopedSample = (seconds) =>
        setPlayMode(assignSound(EMPTY_SCENE, 0, createSound(seconds)), 0, 'loop').pads[0].sample;

    test('makes a sample of about two bars a two-bar loop', () => {
        expect(getLoopedSample(3.75)).toMatchObject({ kind: 'loop', bars: 2, sourceBpm: 128 });
    });

    test('leaves a short hit unstretched', () => {
        expect(getLoopedSample(0.5)).toMatchObject({ kind: 'oneShot', sourceBpm: null });
    });

    test('moves the end handle of a 12-bar sample to 8 bars', () => {
        expect(getLoopedSample(24)).toMatchObject({ ...LOOP_TIMING, endFrame: 16 * 48_000 });
    });
});

test('sections follow swapped pads', () => {
    const variationIndexes = [2, ...Array(15).fill(0)];
    const section = {
        name: 'Intro',
        activePadIndexes: [0, 1],
        mutedPadIndexes: [5],
        variationIndexes,
    };
    const [swapped] = swapPads({ ...EMPTY_SCENE, sections: [section] }, 0, 5).sections;
    expect(swapped).toMatchObject({ activePadIndexes: [5, 1], mutedPadIndexes: [0] });
    expect(swapped.variationIndexes.indexOf(2)).toBe(5);
});

test('removing a sound empties only the pads that hold it', () => {
    const sounds = [createSound(1), createSound(1, { hash: 'b'.repeat(64) }), createSound(1)];
    const { pads } = removeSound(assignSoundsToEmptyPads(EMPTY_SCENE, sounds), sounds[0].hash);
    expect(pads.slice(0, 3).map((pad) => pad.sample !== null)).toEqual([false, true, false]);
});

describe('the scene limit', () => {
    const longSound = createSound(600);

    test('allows the longest file on several pads', () => {
        expect(
            exceedsSceneLimit(assignSoundsToEmptyPads(EMPTY_SCENE, [longSound, longSound])),
        ).toBe(false);
    });

    test('counts the copy of every sample that an export loads', () => {
        const sounds = [...'abcd'].map((digit) =>
            createSound(180, { hash: digit.repeat(64), channels: 2 }),
        );
        expect(exceedsSceneLimit(assignSoundsToEmptyPads(EMPTY_SCENE, sounds))).toBe(true);
    });

    test('refuses a second such file', () => {
        const sounds = [longSound, { ...longSound, hash: 'b'.repeat(64) }];
        expect(exceedsSceneLimit(assignSoundsToEmptyPads(EMPTY_SCENE, sounds))).toBe(true);
    });
});
