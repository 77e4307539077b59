import { findOnsetFrames, measureLargestDifference, measurePeak } from '../test/support/analysis';
import { decodeWav24 } from '../test/support/decodeWav24';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { listStoredFiles, startAsFullEdition } from './support/scenes';

const KICK_PAD = 13;

/** Records a kick and at least `seconds` after it, and opens Recordings. Returns what was heard. */
async function recordSession(app: AppDriver, seconds = 0.6) {
    await app.open();
    await app.tap('Record session');
    await expect(app.getButton('Record session')).toHaveText(/^0:\d\d$/);
    const heard = await app.audio.record(seconds, () => app.tapPads(KICK_PAD));
    await app.tap('Record session');
    await app.tap('Scene menu');
    await app.tap('Recordings');
    await expect(app.getButton('Play Session 1')).toBeVisible();
    return heard;
}

async function downloadWav(app: AppDriver, buttonName: string) {
    const { name, buffer } = await app.downloadFile(buttonName);
    return { name, ...decodeWav24(buffer) };
}

function cutFromOnset(samples: Float32Array, frameCount: number): Float32Array {
    const [onsetFrame] = findOnsetFrames(samples, { threshold: 0.05 });
    return samples.subarray(onsetFrame, onsetFrame + frameCount);
}

test.describe('in the full version', () => {
    test.beforeEach(({ page }) => startAsFullEdition(page));

    test('a stereo export matches what was heard', async ({ app, page }) => {
        await page.addInitScript(() => {
            window.AudioContext = new Proxy(AudioContext, {
                construct: (ContextClass, [options]) =>
                    new ContextClass({ ...options, sampleRate: 48_000 }),
            });
        });
        const heard = await recordSession(app);
        await app.tap('Stereo');

        const { channels, ...file } = await downloadWav(app, 'Export WAV');

        expect(file).toMatchObject({ name: 'Session 1.wav', sampleRate: 48_000, bitDepth: 24 });
        [heard.left, heard.right].forEach((expected, channelIndex) => {
            const exported = cutFromOnset(channels[channelIndex], 12_000);
            expect(exported).toHaveLength(12_000);
            expect(measureLargestDifference(exported, cutFromOnset(expected, 12_000))).toBeLessThan(
                1e-6,
            );
        });
    });

    test('a recording plays, and seeking past its sound skips it', async ({ app, page }) => {
        await recordSession(app, 1.5);
        const playToEnd = () =>
            app.audio.record(0.1, async () => {
                await app.tap('Play Session 1');
                await app.audio.waitForSeconds(0.5);
                await expect(app.getButton('Play Session 1')).toBeVisible({ timeout: 60_000 });
            });
        expect(measurePeak((await playToEnd()).left)).toBeGreaterThan(0.1);

        const position = page.getByRole('slider', { name: 'Position' });
        await expect(position).toHaveAttribute('aria-valuetext', '0:00');
        for (let count = 0; count < 6; count++) await position.press('ArrowRight');
        expect(measurePeak((await playToEnd()).left)).toBeLessThan(0.01);
    });

    test('a renamed recording is shared under its name, in mono by default', async ({
        app,
        page,
    }) => {
        await recordSession(app);
        await app.tap('Rename');
        await page.getByRole('textbox', { name: 'Name' }).fill('Friday: set 2');
        await page.keyboard.press('Enter');
        await expect(app.getButton('Play Friday: set 2')).toBeVisible();

        const { name, channels } = await downloadWav(app, 'Share');

        expect([name, channels.length]).toEqual(['Friday set 2.wav', 1]);
    });

    test('a session that a kill cut short is there at the next start, until it is deleted', async ({
        app,
        page,
    }) => {
        await app.open();
        await app.tap('Record session');
        await app.audio.record(2.2, () => app.tapPads(KICK_PAD));

        await page.goto('/recordings');

        const [samples] = (await downloadWav(app, 'Export WAV')).channels;
        expect(cutFromOnset(samples, Infinity).length).toBeGreaterThan(48_000);
        await app.tap('Delete');
        await app.touch.tap(page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }));
        await expect(page.getByText('No recordings yet')).toBeVisible();
        expect((await listStoredFiles(page)).join()).not.toMatch(/recordings\/[^,]+\.wav/);
    });
});

test.describe('in the demo', () => {
    test('each action opens the upgrade sheet, and the next start purges the session', async ({
        app,
        page,
    }) => {
        await recordSession(app);
        const storedFiles = await listStoredFiles(page);
        for (const name of ['Play Session 1', 'Export WAV', 'Share', 'Rename', 'Delete']) {
            await app.tap(name);
            await expect(page).toHaveURL('/upgrade');
            await app.tap('Close');
            await expect(page).toHaveURL('/recordings');
        }
        expect(await listStoredFiles(page)).toEqual(storedFiles);

        await page.reload();

        await expect(page.getByText('No recordings yet')).toBeVisible();
        expect((await listStoredFiles(page)).join()).not.toContain('.wav');
    });

    test('upgrading carries on with the export and keeps the session', async ({ app, page }) => {
        await recordSession(app);
        await app.tap('Export WAV');
        const pendingDownload = page.waitForEvent('download');
        await app.tap(/^Buy/);
        await pendingDownload;

        await page.reload();

        await expect(app.getButton('Play Session 1')).toBeVisible();
    });
});
