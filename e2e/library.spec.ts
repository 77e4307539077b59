import { measurePeak, measureToneAmplitude } from '../test/support/analysis';
import { createSine, encodeWav } from '../test/support/signals';
import { expect, test } from './support/fixtures';
import { listStoredFiles } from './support/scenes';

const UNSUPPORTED_MESSAGE = 'Unsupported WAV (max 24-bit/96 kHz)';

function createToneFile(
    name,
    { seconds = 0.7, sampleRate = 48_000, bitDepth = 24, frequency = 1000 } = {},
) {
    const buffer = encodeWav([createSine({ frequency, seconds, sampleRate })], {
        sampleRate,
        bitDepth,
    });
    return { name, buffer };
}

async function expectToneAfter(app, action) {
    const { left, sampleRate } = await app.audio.record(1.5, action);
    expect(measureToneAmplitude(left, 1000, sampleRate)).toBeGreaterThan(
        100 * measureToneAmplitude(left, 2000, sampleRate),
    );
    expect(measurePeak(left)).toBeGreaterThan(0.1);
}

async function listAudioFiles(page) {
    return (await listStoredFiles(page)).filter((filePath) => filePath.startsWith('audio/'));
}

/** Answers the folder picker, which no automation can reach, with a real directory handle. */
async function grantDirectory(page, files) {
    const entries = files.map(({ name, buffer }) => ({ name, bytes: [...buffer] }));
    await page.evaluate(async (fileEntries) => {
        const root = await navigator.storage.getDirectory();
        const directory = await root.getDirectoryHandle('Groovebox', { create: true });
        for (const { name, bytes } of fileEntries) {
            const file = await directory.getFileHandle(name, { create: true });
            await new Blob([new Uint8Array(bytes)]).stream().pipeTo(await file.createWritable());
        }
        window.showDirectoryPicker = async () => directory;
    }, entries);
}

test('a 32-bit float WAV is refused and nothing is stored', async ({ app, page }) => {
    await app.open('/library');
    await app.pickFiles('Import WAV', createToneFile('float.wav', { bitDepth: 32 }));
    await expect(page.getByText(UNSUPPORTED_MESSAGE)).toBeVisible();
    expect(await listAudioFiles(page)).toEqual([]);
});

test('a 24-bit 96 kHz WAV imports onto a pad and plays at its pitch', async ({ app }) => {
    await app.open('/library');
    await app.pickFiles('Import WAV', createToneFile('KICK É.WAV', { sampleRate: 96_000 }));
    await app.tap('Use on pad 1');
    await expect(app.getPad(1)).toHaveAccessibleName('Pad 1, KICK É, One Shot, stopped');
    await app.waitForSounds();
    await expectToneAfter(app, () => app.tapPads(1));
});

test('an import is still there after a restart', async ({ app }) => {
    await app.open('/library');
    await app.pickFiles('Import WAV', createToneFile('Tone.wav'));
    await app.tap('Add to library');
    await expect(app.getButton('Use Tone')).toBeVisible();
    await app.open('/library');
    await app.tap('Imported');
    await expectToneAfter(app, () => app.tap('Preview Tone'));
});

test('a 12-bar loop is offered a trim to 8 bars', async ({ app, page }) => {
    await app.open('/library');
    await app.pickFiles('Import WAV', createToneFile('Long.wav', { seconds: 24 }));
    await expect(page.getByText('This is 12 bars at 120 BPM')).toBeVisible();
    await app.tap('Trim to 8 bars');
    await expect(app.getPad(1)).toHaveAccessibleName('Pad 1, Long, Loop, stopped');
    await app.waitForSounds();
    await expectToneAfter(app, () => app.tapPads(1));
    await app.tap('Edit pads');
    await app.tapPads(1);
    await expect(page.getByRole('slider', { name: 'Bars' })).toHaveText('8');
});

test('cancelling an import discards its copy', async ({ app, page }) => {
    await app.open('/library');
    await app.pickFiles('Import WAV', createToneFile('Tone.wav'));
    await expect(app.getButton('Use on pad 1')).toBeVisible();
    await app.tap('Cancel');
    await expect.poll(() => listAudioFiles(page)).toEqual([]);
});

test('each of several files gets its own result', async ({ app, page }) => {
    await app.open('/library');
    const textFile = { name: 'Notes.wav', buffer: Buffer.from('These are not samples at all.') };
    await app.pickFiles(
        'Import WAV',
        createToneFile('Low.wav', { frequency: 200 }),
        textFile,
        createToneFile('High.wav'),
    );
    await expect(page.getByText('This is not a WAV file.')).toBeVisible();
    await app.tap('Add to library');
    await expect(page.getByRole('button', { name: /^Use / })).toHaveCount(2);
});

test('a file dropped on a pad goes to that pad', async ({ app, page }) => {
    await app.open();
    const dataTransfer = await page.evaluateHandle(
        (bytes) => {
            const transfer = new DataTransfer();
            transfer.items.add(new File([new Uint8Array(bytes)], 'Dropped.wav'));
            return transfer;
        },
        [...createToneFile('', { seconds: 0.1 }).buffer],
    );
    await app.getPad(7).dispatchEvent('drop', { dataTransfer });
    await app.tap('Use on pad 7');
    await expect(app.getPad(7)).toHaveAccessibleName(/^Pad 7, Dropped,/);
});

test('a search finds a built-in sound for the pad', async ({ app, page }) => {
    await app.open('/library');
    await page.getByRole('searchbox').fill('COWBELL');
    await app.tap(/^Use .*Cowbell/);
    await expect(app.getPad(1)).toHaveAccessibleName(/Cowbell.*, One Shot/);
});

test('deleting a sample in use names its pad, then clears it', async ({ app, page }) => {
    await app.open('/library');
    await app.pickFiles('Import WAV', createToneFile('Tone.wav'));
    await app.tap('Use on pad 1');
    await app.tap('Edit pads');
    await app.tapPads(1);
    await app.tap('Sample, Tone');
    await app.tap('Options for Tone');
    await app.tap('Delete sample');
    await expect(page.getByRole('alertdialog')).toContainText('Afterglow: pad 1');
    await app.tap('Delete');
    await expect(page.getByText('Bring your own sounds')).toBeVisible();
    await app.tap('Back');
    await app.tap('Close');
    await app.expectPadState(1, 'empty');
});

test('companion loops play from a folder that is remembered', async ({ app, page }) => {
    await app.open('/library');
    await grantDirectory(page, [
        createToneFile('Groove 120bpm.wav', { seconds: 2, sampleRate: 8000 }),
    ]);
    await app.tap('Companion loops');
    await app.tap('Choose folder');
    await expect(app.getButton('Use Groove 120bpm')).toBeVisible();
    await app.open('/library');
    await app.tap('Companion loops');
    await expectToneAfter(app, () => app.tap('Preview Groove 120bpm'));
});

test('an imported companion loop can be managed under Imported', async ({ app, page }) => {
    await app.open('/library');
    await grantDirectory(page, [createToneFile('Groove.wav', { seconds: 2, sampleRate: 8000 })]);
    await app.tap('Companion loops');
    await app.tap('Choose folder');
    await app.tap('Use Groove');
    await app.tap('Add to library');
    await app.tap('Imported');
    await expect(app.getButton('Options for Groove')).toBeVisible();
});

test('an unreadable device file shows its error', async ({ app, page }) => {
    await app.open('/library');
    await grantDirectory(page, [createToneFile('Float.wav', { seconds: 0.01, bitDepth: 32 })]);
    await app.tap('Device files');
    await app.tap('Choose folder');
    await app.tap('Preview Float');
    await expect(page.getByText(UNSUPPORTED_MESSAGE)).toBeVisible();
});

test('refused storage access leaves the files inside the app', async ({ app, page }) => {
    await app.open('/library');
    await page.evaluate(() => {
        window.showDirectoryPicker = () => Promise.reject(new DOMException('', 'AbortError'));
    });
    await app.pickFiles('Import WAV', createToneFile('Tone.wav'));
    await app.tap('Add to library');
    await app.tap('Device files');
    await app.tap('Choose folder');
    await expect(page.getByText('shows only files inside the app')).toBeVisible();
    await expect(app.getButton('Use Tone')).toBeVisible();
});

test('a search finds the hats as "hi-hat"', async ({ app, page }) => {
    await app.open('/library');
    await page.getByLabel('Search sounds').fill('open hi-hat');
    await expect(page.getByRole('button', { name: /^Preview / })).toHaveText([
        /Machine Open Hat/,
        /Crisp Open Hat/,
        /Studio Open Hat/,
    ]);
});
