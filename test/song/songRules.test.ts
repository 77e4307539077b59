import { type Scene, sceneSchema } from '@/music/scene';
import { updatePad, updateSample } from '@/music/sceneEdits';
import { updateTrackStep } from '@/music/sequencer/tracks';
import { sendSlicesToPattern } from '@/music/slicer/slicePattern';
import { listPlayingPads, listSectionPads, listSongPads } from '@/music/song/bounce';
import {
    addSection,
    appendSongEntry,
    capturePadStates,
    deleteSection,
    moveSongEntry,
    switchPadInSection,
    updateSection,
} from '@/music/song/song';
import { describe, expect, test } from '@jest/globals';
import { createSine } from '../support/signals';
import { createTestPatterns, createTestSample, createTestScene } from '../support/testScenes';

const sample = createTestSample(createSine({ seconds: 0.01 }));
const patterns = createTestPatterns({ steps: [0] }, { steps: [4] });
const SCENE = createTestScene(
    [
        { sample, playMode: 'loop' },
        { sample, playMode: 'loop' },
        { sample, patterns, variationIndex: 1 },
        { sample, patterns, mute: true },
        { sample, patterns, variationIndex: 2 },
        { sample },
    ],
    { activePadIndexes: [1] },
);

function createSongScene(sectionCount: number, order: number[] = []): Scene {
    const states = Array.from({ length: sectionCount }, () => capturePadStates(SCENE));
    return order.reduce(appendSongEntry, states.reduce(addSection, SCENE));
}

function listSongNames({ song, sections }: Scene): string[] {
    return song.map((entry) => sections[entry.sectionIndex].name);
}

test('a section stores the Loop pads that are on, the mutes and the variations', () => {
    expect(createSongScene(1).sections[0]).toEqual({
        name: 'Intro',
        activePadIndexes: [1],
        mutedPadIndexes: [3],
        variationIndexes: [0, 0, 1, 0, 2, ...Array(11).fill(0)],
    });
});

test('sections stop at 8 and song entries at 64, so the scene stays valid', () => {
    const { sections, song } = sceneSchema.parse(createSongScene(9, Array(65).fill(7)));
    expect([sections.length, song.length]).toEqual([8, 64]);
});

test('a new section takes the first unused name', () => {
    const scene = addSection(deleteSection(createSongScene(3), 1), capturePadStates(SCENE));
    expect(scene.sections.map((section) => section.name)).toEqual(['Intro', 'Chorus', 'Verse']);
});

test('deleting a section removes its entries and keeps the others on their sections', () => {
    const scene = deleteSection(createSongScene(3, [0, 1, 2, 1, 0]), 1);
    expect(listSongNames(scene)).toEqual(['Intro', 'Chorus', 'Intro']);
});

test('an entry moves up or down', () => {
    const scene = createSongScene(3, [0, 1, 2]);
    expect(listSongNames(moveSongEntry(scene, 1, 0))).toEqual(['Verse', 'Intro', 'Chorus']);
    expect(listSongNames(moveSongEntry(scene, 1, 2))).toEqual(['Intro', 'Chorus', 'Verse']);
});

test.each([
    { padIndex: 0, isOn: true, expected: [0, 1, 2] },
    { padIndex: 1, isOn: false, expected: [2] },
    { padIndex: 2, isOn: false, expected: [1] },
    { padIndex: 3, isOn: true, expected: [1, 2, 3] },
])(
    'switching pad index $padIndex to $isOn leaves $expected playing',
    ({ padIndex, isOn, expected }) => {
        const { pads, sections } = switchPadInSection(createSongScene(1), 0, padIndex, isOn);
        expect(listSectionPads(pads, sections[0])).toEqual(expected);
    },
);

test('stopped loops, muted pads and empty variations do not count as playing', () => {
    expect(listPlayingPads(SCENE)).toEqual([1, 2]);
});

test('a solo leaves only the soloed pad playing', () => {
    expect(listPlayingPads(updatePad(SCENE, 2, { solo: true }))).toEqual([2]);
});

test('the song plays the pads of the sections that it uses', () => {
    const scene = switchPadInSection(createSongScene(2, [0]), 1, 0, true);
    expect(listSongPads(scene)).toEqual([1, 2]);
    expect(listSongPads(appendSongEntry(scene, 1))).toEqual([0, 1, 2]);
});

describe('in a section that plays variation C', () => {
    const variationIndexes = SCENE.pads.map(() => 2);
    const scene = updateSection(createSongScene(1), 0, { variationIndexes });
    const addStep = (edited: Scene, padIndex: number, variationIndex: number) =>
        updateTrackStep(edited, { padIndex, variationIndex, stepIndex: 0 }, { on: true });

    test('a loop that is chopped to a pattern plays that pattern', () => {
        const slices = [{ id: 0, startFrame: 0, endFrame: sample.frames }];
        const chopped = sendSlicesToPattern(updateSample(scene, 1, { slices }), 1);
        expect(chopped.sections[0].variationIndexes.slice(0, 3)).toEqual([2, 0, 2]);
    });

    test("a Loop pad stays with its first steps' variation when it gets another", () => {
        const edited = addStep(addStep(scene, 1, 1), 1, 3);
        expect(edited.sections[0].variationIndexes[1]).toBe(1);
    });

    test('a One Shot pad keeps variation C when it gets its first steps', () => {
        expect(addStep(scene, 5, 0).sections).toBe(scene.sections);
    });
});
