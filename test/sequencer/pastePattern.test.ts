import type { Pad } from '@/music/pad';
import { createStep, type Step } from '@/music/pattern';
import { copyPattern, pastePattern } from '@/music/sequencer/tracks';
import { applySampleEdit } from '@/music/slicer/slicePattern';
import { sliceEqually } from '@/music/slicer/slices';
import { expect, test } from '@jest/globals';
import { CONSTANT } from '../engine/fixtures';
import { createTestPatterns, createTestScene } from '../support/testScenes';

const SLICED_SAMPLE = sliceEqually(CONSTANT, 4);

/** Returns the target pad after the paste. */
function pasteStep(step: Partial<Step>, source: Partial<Pad>, targetSample = CONSTANT): Pad {
    const patterns = createTestPatterns({ steps: [createStep(0, step)] });
    const scene = createTestScene([{ ...source, patterns }, { sample: targetSample }]);
    return pastePattern(scene, 1, copyPattern(scene.pads[0])).pads[1];
}

test('a pasted melody turns keyboard mode on', () => {
    expect(pasteStep({ note: 67 }, { keyboardMode: true }).keyboardMode).toBe(true);
});

test('notes that the source pad ignored are not pasted', () => {
    expect(pasteStep({ note: 67 }, { keyboardMode: false }).patterns[0].steps[0].note).toBeNull();
});

test('a pasted step keeps a slice that the target pad has', () => {
    const pad = pasteStep({ sliceId: 2 }, { sample: SLICED_SAMPLE }, SLICED_SAMPLE);
    expect(pad.patterns[0].steps[0].sliceId).toBe(2);
});

test('steps pasted from a sliced pad survive an edit of an unsliced sample', () => {
    const pad = pasteStep({ sliceId: 2 }, { sample: SLICED_SAMPLE });
    const reversedPad = applySampleEdit(pad, { ...CONSTANT, reversed: true });
    expect(reversedPad.patterns[0].steps).toEqual([createStep(0)]);
});
