import { createStep } from '@/music/pattern';
import type { Command } from '@engine/protocol/commands';
import { NONE } from '@engine/protocol/fields';
import { describe, expect, test } from '@jest/globals';
import { PLAY, renderTimeline, tapPad } from '../support/scenePlayer';
import { createTestPatterns, createTestScene } from '../support/testScenes';
import {
    BAR,
    BEAT,
    CLICK_LOOP,
    CONSTANT,
    createClickTrack,
    createLoopPad,
    createSection,
    findClickFrames,
    measureVelocity,
    STEP,
} from './fixtures';

const launchSection = (sectionIndex: number): Command => ({ type: 'launchSection', sectionIndex });
const playSong = (entryIndex: number): Command => ({ type: 'playSong', entryIndex });

describe('a section', () => {
    test('swaps the Loop pads on the next bar', async () => {
        const pads = [-1, 1].map((pan) => createLoopPad(CLICK_LOOP, { pan }));
        const scene = createTestScene(pads, {
            sections: [createSection(0, { activePadIndexes: [1] })],
        });
        const { left, right } = await renderTimeline(scene, 3 * BAR, [
            [0, ...tapPad(0)],
            [BEAT, launchSection(0)],
        ]);
        expect(findClickFrames(left)).toEqual([0]);
        expect(findClickFrames(right)).toEqual([BAR, 2 * BAR]);
    });

    test('starts a stopped clock at once', async () => {
        const scene = createTestScene([createClickTrack({ steps: [0, 1] }, { steps: [2] })], {
            sections: [createSection(1)],
        });
        const { left } = await renderTimeline(scene, BAR, [[100, launchSection(0)]]);
        expect(findClickFrames(left)).toEqual([100 + 2 * STEP]);
    });

    test('starts its variation on the bar, in mid-pattern, with an early step 1', async () => {
        const track = createClickTrack(
            { length: 64, steps: [16, 20] },
            { length: 32, steps: [createStep(0, { nudge: -0.5 })] },
        );
        const scene = createTestScene([track], { sections: [createSection(1)] });
        const { left } = await renderTimeline(scene, 2 * BAR, [
            [0, PLAY],
            [BEAT, launchSection(0)],
        ]);
        expect(findClickFrames(left)).toEqual([BAR - STEP / 2]);
    });

    test('mutes without a blip of the downbeat, and unmutes with the whole of it', async () => {
        const sections = [createSection(0, { mutedPadIndexes: [0] }), createSection(0)];
        const scene = createTestScene([createLoopPad(CLICK_LOOP)], {
            sections: sections.map((section) => ({ ...section, activePadIndexes: [0] })),
        });
        const { left } = await renderTimeline(scene, 3 * BAR, [
            [0, launchSection(0)],
            [BEAT, launchSection(1)],
            [BAR + BEAT, launchSection(0)],
        ]);
        expect(findClickFrames(left)).toEqual([BAR]);
        expect(measureVelocity(left[BAR])).toBe(127);
    });

    test('shows as queued until it starts', async () => {
        const scene = createTestScene([], { sections: [createSection(0), createSection(1)] });
        const { player } = await renderTimeline(scene, 2 * BEAT, [
            [0, launchSection(0)],
            [BEAT, launchSection(1)],
        ]);
        const readIndexes = () => [
            player.readStatus('sectionIndex'),
            player.readStatus('queuedSectionIndex'),
        ];
        expect(readIndexes()).toEqual([0, 1]);
        player.render(BAR);
        expect(readIndexes()).toEqual([1, NONE]);
    });
});

describe('the song', () => {
    const scene = createTestScene([createClickTrack({ steps: [0] }, { steps: [0, 4] })], {
        sections: [createSection(0), createSection(1)],
        song: [
            { sectionIndex: 0, bars: 2 },
            { sectionIndex: 1, bars: 1 },
        ],
    });

    test('plays each entry for its bars and then stops the clock', async () => {
        const { left, player } = await renderTimeline(scene, 4 * BAR, [[0, playSong(0)]]);
        expect(findClickFrames(left)).toEqual([0, BAR, 2 * BAR, 2 * BAR + BEAT]);
        expect(player.events).toEqual([
            { type: 'sectionStarted', sectionIndex: 0 },
            { type: 'sectionStarted', sectionIndex: 1 },
            { type: 'clockStopped' },
        ]);
    });

    test('starts from any entry', async () => {
        const { left } = await renderTimeline(scene, 2 * BAR, [[0, playSong(1)]]);
        expect(findClickFrames(left)).toEqual([0, BEAT]);
    });

    test('does not start from an entry that it lacks', async () => {
        const { player } = await renderTimeline(scene, BEAT, [[0, playSong(2)]]);
        expect(player.readStatus('isPlaying')).toBe(0);
    });

    test('reports its progress through the entry', async () => {
        const { player } = await renderTimeline(scene, BAR, [[0, playSong(0)]]);
        expect(player.readStatus('songEntryIndex')).toBe(0);
        expect(player.readStatus('songEntryProgress')).toBeCloseTo(0.5, 2);
    });

    test('gives way to a section that is launched by hand', async () => {
        const { left } = await renderTimeline(scene, 5 * BAR, [
            [0, playSong(0)],
            [BEAT, launchSection(0)],
        ]);
        expect(findClickFrames(left)).toEqual([0, BAR, 2 * BAR, 3 * BAR, 4 * BAR]);
    });

    test('follows an edit of the entry that is playing', async () => {
        const song = [{ sectionIndex: 0, bars: 1 }, scene.song[1]];
        const { left } = await renderTimeline(scene, 4 * BAR, [
            [0, playSong(0)],
            [BEAT, () => ({ ...scene, song })],
        ]);
        expect(findClickFrames(left)).toEqual([0, BAR, BAR + BEAT]);
    });

    test.each([
        [false, true],
        [true, false],
    ])('with keyboard mode %s, its last hit rings out: %s', async (keyboardMode, expected) => {
        const { pads } = createTestScene([
            {
                sample: CONSTANT,
                keyboardMode,
                patterns: createTestPatterns({ steps: [] }, { steps: [0] }),
            },
        ]);
        const { left } = await renderTimeline({ ...scene, pads }, 2 * BAR, [[0, playSong(1)]]);
        expect(left[BAR + BEAT] > 0).toBe(expected);
    });
});
