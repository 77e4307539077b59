import { findOnsetFrames, measureLargestDifference, measurePeak } from '../test/support/analysis';
import { decodeStereoWav, readZip, sumSignals } from '../test/support/exportedFiles';
import { createSine, encodeWav } from '../test/support/signals';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getSlider } from './support/mixing';
import { listStoredFiles, startAsFullEdition } from './support/scenes';

async function importTone(app: AppDriver, padNumber: number, name: string, frequency: number) {
    const buffer = encodeWav([createSine({ frequency, seconds: 0.05, amplitude: 0.3 })]);
    await app.tapPads(padNumber);
    await app.pickFiles('Import WAV', { name: `${name}.wav`, buffer });
    await app.tap(`Use on pad ${padNumber}`);
    await expect(app.page).toHaveURL('/');
    await app.waitForSounds();
}

test('an empty scene becomes stems through Capture, Resample and three sections', async ({
    app,
    page,
}) => {
    test.slow();
    await startAsFullEdition(page);
    await app.open();
    await app.tapInOrder('Scene menu', 'New');
    await app.expectPadState(1, 'empty');
    await importTone(app, 1, 'Low', 200);
    await importTone(app, 2, 'High', 2000);

    await app.audio.start();
    for (const padNumber of [1, 2, 1, 2]) {
        await app.tapPads(padNumber);
        await app.audio.waitForSeconds(0.4);
    }
    await app.audio.stop();
    await app.tap('Capture');
    await app.tapInOrder('Scene menu', 'Resample', 'Resample to pad 3');
    await expect(app.getPad(3)).toHaveAccessibleName('Pad 3, Resample 1, Loop, stopped');

    // Intro is Low alone, Verse is Low and High, and Chorus is only the resampled loop.
    await app.tapInOrder('Scene menu', 'Song', 'New section', 'New section', 'New section');
    await app.tapInOrder('Edit section 1', 'High', 'Close');
    await app.tapInOrder('Edit section 3', 'Low', 'High', 'Resample 1', 'Close');
    await app.tapInOrder(...['Intro', 'Verse', 'Chorus'].map((name) => `Add ${name} to the song`));
    await app.tap('Export audio');
    const mix = decodeStereoWav((await app.downloadFile('Export WAV')).buffer).left;
    await app.tapInOrder('Export audio', /^Stems/);
    const files = readZip((await app.downloadFile('Export stems')).buffer);

    expect([...files.keys()]).toEqual(['01 Low.wav', '02 High.wav', '03 Resample 1.wav']);
    const stems = [...files.values()].map((file) => decodeStereoWav(file).left);
    const getSection = (stem: Float32Array, index: number) =>
        stem.subarray(((index + 0.02) * mix.length) / 3, ((index + 0.98) * mix.length) / 3);
    const listSoundingSections = (stem: Float32Array) =>
        [0, 1, 2].filter((index) => measurePeak(getSection(stem, index)) > 0.1);
    expect(stems.map(listSoundingSections)).toEqual([[0, 1], [1], [2]]);
    expect(findOnsetFrames(getSection(mix, 2))).toHaveLength(
        findOnsetFrames(getSection(mix, 1)).length,
    );
    expect(measureLargestDifference(sumSignals(stems), mix)).toBeLessThan(1e-6);
});

test('a tapped section takes over without becoming an edit', async ({ app }) => {
    await app.open('/song');
    const [first, second] = [app.getButton(/^Section 1, /), app.getButton(/^Section 2, /)];
    await app.touch.tap(first);
    await expect(first).toHaveAttribute('aria-pressed', 'true');
    expect(measurePeak((await app.audio.record(0.5)).left)).toBeGreaterThan(0.01);

    await app.touch.tap(second);
    await expect(second).toHaveAttribute('aria-pressed', 'true');
    await expect(first).toHaveAttribute('aria-pressed', 'false');
    await expect(app.getButton('Undo')).toBeDisabled();
});

test('the song plays its sections in the edited order and then stops', async ({ app }) => {
    await app.open();
    await app.tapInOrder('Scene menu', 'New');
    await app.expectPadState(1, 'empty');
    await app.tapInOrder('Scene menu', 'Song', 'New section', 'New section');
    await app.tapInOrder('Add Intro to the song', 'Add Verse to the song');
    await app.tapInOrder('Options for part 2', 'Move up');
    for (const part of [1, 2]) await getSlider(app, `part ${part} length`).press('PageDown');

    await app.tap('Play song');
    await expect(app.getButton('Section 2, Verse')).toHaveAttribute('aria-pressed', 'true');
    await expect(app.getButton('Section 1, Intro')).toHaveAttribute('aria-pressed', 'true');
    await expect(app.getButton('Play')).toBeVisible();
});

test('in the demo an export writes nothing until the full version is bought', async ({
    app,
    page,
}) => {
    await app.open('/export');
    const storedFiles = await listStoredFiles(page);
    await app.tapInOrder('Loop', 'Export WAV');
    await expect(page).toHaveURL('/upgrade');
    expect(await listStoredFiles(page)).toEqual(storedFiles);

    const { name, buffer } = await app.downloadFile(/^Buy/);
    const { left, bpm } = decodeStereoWav(buffer);
    expect([name, left.length, bpm]).toEqual(['Afterglow 120 BPM.wav', 4 * 96_000, 120]);
    expect(measurePeak(left)).toBeGreaterThan(0.1);
});
