import { sliceEqually } from '@/music/slicer/slices';
import { createToneHits, listHeardHits } from '../test/editor/toneHits';
import { CLICK, createLoopPad, createLoopSample } from '../test/engine/fixtures';
import { encodeWav } from '../test/support/signals';
import { createTestScene } from '../test/support/testScenes';
import {
    expectSliderValue,
    locateOnWaveform,
    openPadsInEditor,
    showEditor,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getSlider } from './support/mixing';
import { openTestScene } from './support/scenes';

const DRUMS = createToneHits(2, [0, 0.52, 1.01, 1.53]);
const DRUM_LOOP = createLoopSample(DRUMS, 1);

test('an imported loop is sliced, reordered and heard in its new order', async ({ app }) => {
    await openTestScene(app, createTestScene([]));
    await app.tapPads(1);
    const buffer = encodeWav([DRUMS], { sampleRate: 48_000 });
    await app.pickFiles('Import WAV', { name: 'Break 120 BPM.wav', buffer });
    await app.tap('Use on pad 1');
    await expect(app.getPad(1)).toHaveAccessibleName('Pad 1, Break 120 BPM, Loop, stopped');
    await showEditor(app);
    for (const name of ['Slice', 'Transients', 'To pattern']) await app.tap(name);

    await app.touch.drag(getSlider(app, 'Slice of step 1'), { deltaY: -150 });
    await getSlider(app, 'Slice of step 13').press('ArrowDown');
    await expectSliderValue(app, 'Slice of step 1', 'S4');
    // Choosing a slice auditions it, which must end before the capture starts.
    await app.audio.record(0.7);
    const { left, sampleRate } = await app.audio.record(2.2, () => app.tap('Play'));
    expect(listHeardHits(left, sampleRate).slice(0, 4)).toEqual([4, 2, 3, 3]);
});

test('a marker is added by a hold, dragged, heard and removed', async ({ app }) => {
    await openPadsInEditor(app, createLoopPad(DRUM_LOOP));
    await app.touch.press(await locateOnWaveform(app, 0.5));
    await expectSliderValue(app, 'Slice 2 marker', '1.000 s');
    await app.touch.release();
    await app.touch.drag(getSlider(app, 'Slice 2 marker'), { deltaX: 60 });
    await expectSliderValue(app, 'Slice 2 marker', /^1\.35\d s$/);

    const secondSlice = await locateOnWaveform(app, 0.88);
    const { left, sampleRate } = await app.audio.record(1, () => app.touch.tap(secondSlice));
    expect(listHeardHits(left, sampleRate)).toEqual([4]);
    await app.tap('Slice');
    await app.tap('Remove marker');
    await expect(getSlider(app, /marker/)).toHaveCount(0);
});

test('slices replace loaded pads only after a question', async ({ app }) => {
    const loadedPads = Array.from({ length: 12 }, () => ({ sample: CLICK, name: 'Click' }));
    await openPadsInEditor(app, createLoopPad(sliceEqually(DRUM_LOOP, 4)), ...loadedPads);
    for (const name of ['Slice', 'To pads', 'Cancel']) await app.tap(name);
    await expect(app.getButton('Undo')).toBeDisabled();
    for (const name of ['To pads', 'Replace 1 pad']) await app.tap(name);

    await expect(app.getPad(12)).toHaveAccessibleName(/, Click, /);
    await expect(app.getPad(13)).toHaveAccessibleName('Pad 13, Test 1, One Shot, stopped');
    const { left, sampleRate } = await app.audio.record(1, () => app.tapPads(15));
    expect(listHeardHits(left, sampleRate)).toEqual([3]);
});
