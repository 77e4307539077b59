import { readFileSync } from 'node:fs';
import { measurePeak } from '../test/support/analysis';
import { decodeSceneFile, readVersion1Fixture, VERSION_1_PATH } from '../test/support/sceneFiles';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { listStoredFiles, openSceneFile, startAsFullEdition } from './support/scenes';

const { document, wavFiles } = readVersion1Fixture();

async function submitSceneName(app: AppDriver, name: string) {
    await app.page.getByLabel('Scene name').fill(name);
    await app.page.keyboard.press('Enter');
}

async function raiseTempoTo121(app: AppDriver) {
    await app.tap('Tempo, 120 BPM');
    await app.tap('Faster');
    await app.tap('Close');
    await expect(app.page).toHaveURL('/');
}

test('a scene survives save, restart, export and import on a clean profile', async ({
    app,
    page,
    browser,
}) => {
    await startAsFullEdition(page);
    await openSceneFile(app, document.scene, wavFiles);
    await app.tap('Scene menu');
    await app.tap('Save As');
    await submitSceneName(app, 'Été / <live>');
    await expect(page).toHaveURL('/');

    await app.open();
    await app.tap('Scene menu');
    const { name, buffer } = await app.downloadFile('Export scene');
    expect(name).toBe('Été live.beatslate');
    const identity = {
        id: expect.any(String),
        createdAt: expect.any(String),
        updatedAt: expect.any(String),
    };
    expect(decodeSceneFile(buffer)).toEqual({
        document: { ...document, scene: { ...document.scene, ...identity, name: 'Été / <live>' } },
        wavFiles,
    });

    const otherApp = await AppDriver.attach(await browser.newPage());
    await otherApp.page.goto('/scenes');
    await otherApp.pickFiles('Import scene', { name, buffer });
    await otherApp.tap('Open Été / <live>');
    await expect(otherApp.getButton('Tempo, 127 BPM')).toBeVisible();
    await otherApp.waitForSounds();
    const { left } = await otherApp.audio.record(1, () => otherApp.tap('Play'));
    expect(measurePeak(left)).toBeGreaterThan(0.1);
    await otherApp.page.close();
});

test('a scene is duplicated, renamed and deleted with its sounds', async ({ app, page }) => {
    await startAsFullEdition(page);
    await page.goto('/scenes');
    await expect(page.getByRole('button', { name: /^Open / })).toHaveCount(2);

    await app.tap('Options for Pocket Change');
    await app.tap('Duplicate');
    await app.tap('Options for Pocket Change copy');
    await app.tap('Rename');
    await submitSceneName(app, 'Loose Change');
    await app.tap('Options for Loose Change');
    expect((await listStoredFiles(page)).join()).toContain('audio/');

    await app.tap('Delete');
    await expect(page.getByText('This cannot be undone')).toBeVisible();
    await app.tap('Delete');
    await expect.poll(() => listStoredFiles(page)).toEqual(['scene-index.json']);
});

test('a cut-off scene file is refused with its cause and changes nothing', async ({
    app,
    page,
}) => {
    await page.goto('/scenes');
    const buffer = readFileSync(VERSION_1_PATH).subarray(0, 30_000);
    await app.pickFiles('Import scene', { name: 'cut.beatslate', buffer });
    const dialog = page.getByRole('alertdialog', { name: 'Scene could not be opened' });
    await expect(dialog).toContainText('cut off');
    expect(await listStoredFiles(page)).toEqual([]);
});

test('the demo warns at the first edit, on a scene change and on closing', async ({
    app,
    page,
}) => {
    await app.open();
    const notice = page.getByText('edits last until the app closes').first().waitFor();
    await raiseTempoTo121(app);
    await notice;

    await app.tap('Scene menu');
    await app.tap('Open Pocket Change');
    await expect(page.getByRole('alertdialog', { name: 'Save your changes?' })).toBeVisible();
    await app.tap('Cancel');
    await app.tap('Close');
    await expect(app.getButton('Tempo, 121 BPM')).toBeVisible();

    const browserPrompt = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    expect((await browserPrompt).type()).toBe('beforeunload');
    await (await browserPrompt).dismiss();
});

test('a second tab waits, and takes over the edits when the first is killed', async ({
    app,
    page,
    context,
}) => {
    await startAsFullEdition(page);
    await app.open();
    await raiseTempoTo121(app);
    await expect.poll(() => listStoredFiles(page)).toEqual(['draft.json']);

    const secondTab = await context.newPage();
    await secondTab.goto('/');
    await expect(secondTab.getByText('Beatslate is open in another tab')).toBeVisible();

    await page.close();
    await secondTab.getByRole('button', { name: 'Tempo, 121 BPM' }).waitFor();
});

test('a save on full storage says so, and succeeds once there is room', async ({
    app,
    page,
    context,
}) => {
    await startAsFullEdition(page);
    await app.open();
    const session = await context.newCDPSession(page);
    const { origin } = new URL(page.url());
    await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 100_000 });
    await app.tap('Scene menu');
    await app.tap('Save');
    await submitSceneName(app, 'Too big');
    const dialog = page.getByRole('alertdialog', { name: 'Scene could not be saved' });
    await expect(dialog).toContainText(/Storage (is|may be) full/);
    expect(await listStoredFiles(page)).toEqual([]);

    await session.send('Storage.overrideQuotaForOrigin', { origin });
    await app.tap('OK');
    await app.tap('Save');
    await submitSceneName(app, 'Fits now');
    await expect(page.getByText('Saved “Fits now”')).toBeVisible();
});

test('Ctrl+Z does nothing while a dialog is open', async ({ app, page }) => {
    await app.open('/tempo');
    await app.tap('Faster');
    await app.tap('Done');
    await app.tap('Scene menu');
    await app.tap('New');
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await page.keyboard.press('Control+z');
    await app.tap('Cancel');
    await app.tap('Close');
    await expect(app.getButton('Undo')).toBeEnabled();
});
