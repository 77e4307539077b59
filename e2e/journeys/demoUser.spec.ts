import { measurePeak } from '../../test/support/analysis';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { listStoredFiles } from '../support/scenes';

async function expectGate(app: AppDriver, buttonName: string, reason: string) {
    const sheet = app.page.getByRole('dialog', { name: 'Full version' });
    await app.tap(buttonName);
    await expect(sheet).toContainText(`${reason} needs the full version`);
    await app.tap('Close');
    await expect(sheet).toBeHidden();
}

test('a demo user meets each gate, which writes nothing and loses nothing', async ({
    app,
    page,
}) => {
    const downloadNames: string[] = [];
    page.on('download', (download) => downloadNames.push(download.suggestedFilename()));
    await app.open();
    await app.tapInOrder('Tempo, 120 BPM', 'Faster', 'Close', 'Record session');
    await app.audio.record(0.5, () => app.tap('Play'));
    await app.tapInOrder('Record session', 'Scene menu', 'Recordings');
    await app.getButton('Play Session 1').waitFor();
    const storedFiles = await listStoredFiles(page);

    for (const buttonName of ['Play Session 1', 'Export WAV', 'Share', 'Delete']) {
        await expectGate(app, buttonName, 'Using recorded sessions');
    }

    await app.tapInOrder('Back', 'Scene menu');
    await expectGate(app, 'Save', 'Saving a scene');
    await expectGate(app, 'Save As', 'Saving a scene');
    await expectGate(app, 'Export scene', 'Exporting a scene');
    await app.tap('New');
    await page.getByRole('alertdialog', { name: 'Save your changes?' }).waitFor();
    await expectGate(app, 'Save', 'Saving a scene');

    await app.tap('Export audio');
    await expectGate(app, 'Export WAV', 'Exporting audio');
    await app.tap(/^Stems/);
    await expectGate(app, 'Export stems', 'Exporting audio');

    await app.tapInOrder('Close', 'Scene menu', 'All scenes', 'Options for Pocket Change');
    await expectGate(app, 'Duplicate', 'Duplicating a scene');
    await app.tap('Options for Pocket Change');
    await expectGate(app, 'Export', 'Exporting a scene');
    await expectGate(app, 'Save', 'Saving a scene');
    await expectGate(app, 'Save As', 'Saving a scene');
    await app.tap('Back');

    expect(downloadNames).toEqual([]);
    expect(await listStoredFiles(page)).toEqual(storedFiles);
    await expect(app.getButton('Tempo, 121 BPM')).toBeVisible();
    expect(measurePeak((await app.audio.record(0.6)).left)).toBeGreaterThan(0.1);
});
