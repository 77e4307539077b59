import { CONSTANT_LOOP, createLoopPad, createLoopSample } from '../test/engine/fixtures';
import { createToneHits, listHeardHits } from '../test/editor/toneHits';
import { convertToDecibels, measurePeak, measureRms } from '../test/support/analysis';
import { createSine } from '../test/support/signals';
import { createTestSample, createTestScene } from '../test/support/testScenes';
import { getCommitCount, installCommitCounter } from './support/commitCounter';
import {
    expectSliderValue,
    locateOnWaveform,
    openPadsInEditor,
    showEditor,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getSlider } from './support/mixing';
import { openTestScene, startAsFullEdition } from './support/scenes';
import { locatePoint } from './support/Touchscreen';

const QUIET_HITS = createTestSample(
    createToneHits(0.6, [0.05, 0.25, 0.45]).map((value) => value / 10),
);
const SINE_LOOP = createLoopSample(createSine({ seconds: 2, amplitude: 0.2 }), 1);

test('Normalize gives -0.3 dBFS and Reverse plays backwards', async ({ app, page }) => {
    await openPadsInEditor(app, { sample: QUIET_HITS });
    await expect(page.getByText('Peak −26.1 dBFS')).toBeVisible();
    await app.tap('Normalize');
    await expect(page.getByText('Peak −0.3 dBFS')).toBeVisible();
    const forwards = await app.audio.record(1, () => app.tap('Audition'));
    expect(convertToDecibels(measurePeak(forwards.left))).toBeCloseTo(-0.3, 1);
    expect(listHeardHits(forwards.left, forwards.sampleRate)).toEqual([1, 2, 3]);

    await app.tap('Reverse');
    const backwards = await app.audio.record(1, () => app.tap('Audition'));
    expect(listHeardHits(backwards.left, backwards.sampleRate)).toEqual([3, 2, 1]);
});

test('a dragged handle trims the sound, and one Undo restores it', async ({ app, page }) => {
    await openPadsInEditor(app, { sample: QUIET_HITS });
    await app.touch.drag(getSlider(app, 'Start handle'), { deltaX: 100 });
    await expectSliderValue(app, 'Start handle', /^0\.17\d s$/);
    const { left, sampleRate } = await app.audio.record(1, () => app.tap('Audition'));
    expect(listHeardHits(left, sampleRate)).toEqual([2, 3]);
    await expect(page).toHaveURL('/editor');
    await app.tap('Undo');
    await expectSliderValue(app, 'Start handle', '0.000 s');
});

test('a lane drawn by finger pans the playing loop', async ({ app, page }) => {
    await openTestScene(app, createTestScene([createLoopPad(SINE_LOOP)]));
    await app.tapPads(1);
    await showEditor(app);
    await app.tap('Lanes');
    const lane = page.getByRole('group', { name: 'Pan lane' });
    await app.touch.drag(await locatePoint(lane, 0.1, 0.04), { deltaX: 200, stepCount: 2 });
    await expectSliderValue(app, 'Pan point 6', '100% right');
    await app.audio.record(0.2);
    const { left, right } = await app.audio.record(0.3);
    expect(measureRms(right)).toBeGreaterThan(0.1);
    expect(measureRms(left)).toBeLessThan(0.001);
});

test('the playhead moves without a React commit', async ({ app, page }) => {
    await installCommitCounter(page);
    await openTestScene(app, createTestScene([createLoopPad(CONSTANT_LOOP)]));
    await app.tapPads(1);
    await showEditor(app);
    const getPlayheadX = async () => (await page.getByTestId('playhead').boundingBox())?.x;
    // Skia loads lazily, so the first seconds may still hold the commits of its mount.
    await expect(async () => {
        const commitCount = await getCommitCount(page);
        const firstX = await getPlayheadX();
        await app.audio.record(1);
        expect(await getPlayheadX()).not.toBe(firstX);
        expect(commitCount).toBeGreaterThan(0);
        expect(await getCommitCount(page)).toBe(commitCount);
    }).toPass({ timeout: 30_000 });
});

test('a ten-minute file zooms by pinch, and by wheel down to single frames', async ({
    app,
    page,
}) => {
    const sampleRate = 8000;
    const sample = createTestSample(createToneHits(600, [599], sampleRate), { sampleRate });
    await openPadsInEditor(app, { sample });
    await expect(page.getByText('Peak −6.2 dBFS')).toBeVisible();
    const { x, y } = await locateOnWaveform(app, 0.5);
    await app.touch.press({ x: x - 20, y }, 0);
    await app.touch.press({ x: x + 20, y }, 1);
    await app.touch.move({ x: x - 160, y }, { fingerId: 0 });
    await app.touch.move({ x: x + 160, y }, { fingerId: 1 });
    await app.touch.release(1);
    await app.touch.release(0);
    await expectSliderValue(app, 'Waveform view', '8× zoom, at 50%');

    await page.mouse.move(x, y);
    await page.mouse.wheel(0, -5000);
    await expectSliderValue(app, 'Waveform view', /^200000× zoom/);
    await expect(page.getByText(/^\d:\d\d\.\d{2,}$/).first()).toBeAttached();
});

test('every edit survives save and reopen', async ({ app, page }) => {
    await page.setViewportSize({ width: 1000, height: 720 });
    await startAsFullEdition(page);
    await openTestScene(app, createTestScene([createLoopPad(SINE_LOOP)]));
    await app.tap('Editor');
    for (const name of ['Start handle', 'Pan', 'Tune', 'Fine', 'Attack', 'Decay', 'Pan point 3']) {
        await getSlider(app, name).press('ArrowUp');
    }
    for (const name of ['Cut', '4 equal slices', 'Reverse', 'Normalize']) await app.tap(name);
    await expect(page.getByText('Peak −0.3 dBFS')).toBeVisible();
    for (const name of ['Gain', 'Volume point 9']) await getSlider(app, name).press('ArrowDown');
    await getSlider(app, 'Slice 2 marker').press('Delete');
    const readValues = () =>
        getSlider(app, /./).evaluateAll((controls) =>
            controls.map((control) => `${control.ariaLabel} ${control.ariaValueText}`),
        );
    const editedValues = await readValues();
    expect(editedValues).toEqual(
        expect.arrayContaining([
            'Pan 10% right',
            'Tune 1 semitone',
            'Decay 10 ms',
            'Volume point 9 90%',
        ]),
    );

    await app.tap('Scene menu');
    await app.tap('Save As');
    await page.getByLabel('Scene name').press('Enter');
    await expect(page).toHaveURL('/editor');
    await app.open('/editor');
    await expect(page.getByText('Peak −0.8 dBFS')).toBeVisible();
    await expect(page.getByText('0.75 bars · 1.5 s · 3 slices')).toBeVisible();
    await expect(app.getButton('Reverse')).toHaveAttribute('aria-pressed', 'true');
    await expect(app.getButton('Uncut')).toBeVisible();
    expect(await readValues()).toEqual(editedValues);
});

test('a missing file and an empty pad both lead to the library', async ({ app, page }) => {
    await openTestScene(app, createTestScene([{ sample: QUIET_HITS }]));
    await page.evaluate(async () =>
        (await navigator.storage.getDirectory()).removeEntry('audio', { recursive: true }),
    );
    await app.tap('Editor');
    await expect(page.getByText('A sound file is missing from this device.')).toBeVisible();
    await expect(app.getButton('Choose a sound')).toBeVisible();
    await app.tap('Track 2, Empty');
    await expect(page.getByText('Pad 2 is empty')).toBeVisible();
    await app.tap('Choose a sound');
    await expect(page).toHaveURL('/library');
});
