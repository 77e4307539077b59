import type { Page } from '@playwright/test';
import { measurePeak } from '../test/support/analysis';
import { createSine } from '../test/support/signals';
import { createTestPatterns, createTestSample, createTestScene } from '../test/support/testScenes';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { listStoredFiles, openTestScene, startAsFullEdition } from './support/scenes';
import { expectActiveSteps } from './support/sequencer';

declare const fault: { isActive: boolean };

const CRASH_TITLE = 'This screen stopped working';
const KICK_PAD = 13;

function getAlert(page: Page, text: string | RegExp) {
    return page.getByRole('alert').filter({ hasText: text });
}

async function expectSound(app: AppDriver, action?: () => Promise<void>) {
    expect(measurePeak((await app.audio.record(0.6, action)).left)).toBeGreaterThan(0.1);
}

async function lowerTempoTo40(app: AppDriver) {
    await app.touch.drag(app.getButton('Tempo, 120 BPM'), { deltaY: 600 });
    await expect(app.getButton('Tempo, 40 BPM')).toBeVisible();
}

async function setStorageQuota(page: Page, quotaSize?: number) {
    const session = await page.context().newCDPSession(page);
    const { origin } = new URL(page.url());
    await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

function setFaultActive(page: Page, isActive: boolean) {
    return page.evaluate((value) => (fault.isActive = value), isActive);
}

test.describe('a screen that throws', () => {
    test.use({ expectedConsoleErrors: /Injected fault/ });

    /** React sets a new element's attributes while it renders, so this throws from a render. */
    async function failToRender(page: Page, label: string) {
        await page.evaluate((failingLabel) => {
            Object.assign(window, { fault: { isActive: true } });
            const { setAttribute } = Element.prototype;
            Element.prototype.setAttribute = function (name, value) {
                if (fault.isActive && String(value).startsWith(failingLabel))
                    throw new Error('Injected fault');
                setAttribute.call(this, name, value);
            };
        }, label);
    }

    test('leaves the music playing and the transport in reach', async ({ app, page }) => {
        await app.open();
        await app.tap('Play');
        await failToRender(page, 'Step 1, ');
        await app.tap('Sequencer');
        await expect(getAlert(page, CRASH_TITLE)).toBeVisible();
        await expectSound(app);
        await expect(app.getButton('Stop')).toBeVisible();
    });

    for (const [kind, failingLabel, buttonNames] of [
        ['tab', 'Step 1, ', ['Sequencer']],
        ['sheet', 'Save As', ['Scene menu']],
        ['pushed screen', 'Piano', ['Scene menu', 'Keyboard']],
    ] as const) {
        test(`leads from a ${kind} back to the pads, with the edits`, async ({ app, page }) => {
            await app.open();
            await lowerTempoTo40(app);
            await failToRender(page, failingLabel);
            await app.tapInOrder(...buttonNames);

            await app.tap('Back to the pads');

            await expectSound(app, () => app.tapPads(KICK_PAD));
            await expect(app.getButton('Tempo, 40 BPM')).toBeVisible();
        });
    }

    test('is tried again if it is the frame, with the edits', async ({ app, page }) => {
        await app.open();
        await lowerTempoTo40(app);
        await failToRender(page, 'Stop');
        await app.tap('Play');
        await expect(getAlert(page, CRASH_TITLE)).toBeVisible();
        await setFaultActive(page, false);

        await app.tap('Try again');

        await expectSound(app, () => app.tapPads(KICK_PAD));
        await expect(app.getButton('Tempo, 40 BPM')).toBeVisible();
    });
});

test.describe('on the rack', () => {
    test.use({
        viewport: { width: 800, height: 1280 },
        expectedConsoleErrors: /ERR_FAILED|wasm|ArrayBuffer instantiation|Skia component failed/,
    });

    for (const urlPattern of [/canvaskit.*\.wasm/, /skiaCanvases/]) {
        test(`a failed load of ${urlPattern} leaves the pads and the field working`, async ({
            app,
            page,
        }) => {
            await page.route(urlPattern, (route) => route.abort());
            await app.open();
            await expect(getAlert(page, 'This display could not load')).toBeVisible();
            await expectSound(app, () => app.tapPads(KICK_PAD));
            await app.touch.drag(page.getByRole('group', { name: /X\/Y field$/ }), { deltaX: 80 });
            await expect(app.getButton('Undo')).toBeEnabled();
        });
    }
});

test('a missing sample file names its pad, which keeps its steps for a new sound', async ({
    app,
    page,
}) => {
    const [missingSample, intactSample] = [300, 500].map((frequency) =>
        createTestSample(createSine({ frequency, seconds: 0.3, amplitude: 0.5 })),
    );
    const patterns = createTestPatterns({ steps: [0, 6] });
    await openTestScene(
        app,
        createTestScene([{ sample: intactSample }, { sample: missingSample, patterns }]),
    );
    await page.evaluate(async (fileName) => {
        const root = await navigator.storage.getDirectory();
        await (await root.getDirectoryHandle('audio')).removeEntry(fileName);
    }, `${missingSample.hash}.wav`);

    await app.open();

    const alert = getAlert(page, 'Pad 2 is silent. A sound file is missing from this device.');
    await expect(alert).toBeVisible();
    await expectSound(app, () => app.tapPads(1));
    await app.tap('Replace');
    await app.tap('Use Punch Kick');
    await expect(alert).toBeHidden();
    await app.tap('Sequencer');
    await expectActiveSteps(app, [1, 7]);
    await app.waitForSounds();
    await expectSound(app, () => app.tap('Play'));
});

test.describe('a failed audio start', () => {
    test.use({ expectedConsoleErrors: /audio output failed to start/ });

    test('says so, and Retry brings the sound with the edits made meanwhile', async ({
        app,
        page,
    }) => {
        await page.addInitScript(() => {
            Object.assign(window, { fault: { isActive: true } });
            window.AudioContext = new Proxy(AudioContext, {
                construct(ContextClass, [options]) {
                    if (fault.isActive) throw new DOMException('No output', 'NotSupportedError');
                    return new ContextClass(options);
                },
            });
        });
        await page.goto('/');
        const alert = getAlert(page, 'Audio could not start');
        await alert.waitFor();
        await lowerTempoTo40(app);
        await setFaultActive(page, false);

        await app.tap('Retry');

        await expect(alert).toBeHidden();
        await app.waitForSounds();
        await expectSound(app, () => app.tapPads(KICK_PAD));
        await expect(app.getButton('Tempo, 40 BPM')).toBeVisible();
    });
});

test.describe('on full storage', () => {
    test.beforeEach(({ page }) => startAsFullEdition(page));

    test('a session ends with a message, and what was recorded plays', async ({ app, page }) => {
        await app.open();
        await setStorageQuota(page, 700_000);
        await app.tap('Play');
        await app.tap('Record session');
        await getAlert(page, /Recording stopped.*Storage may be full/).waitFor();
        await expectSound(app);

        await app.open('/recordings');

        await app.tap('Play Session 1');
        await expect.poll(() => app.audio.getOverallPeak()).toBeGreaterThan(0.1);
    });

    test('an edit that cannot be backed up says so, and stays', async ({ app, page }) => {
        await app.open();
        await setStorageQuota(page, 1);
        const alert = getAlert(page, /not being backed up.*Storage is full/).waitFor();
        await lowerTempoTo40(app);
        await alert;
        expect(await listStoredFiles(page)).toEqual([]);
        await expect(app.getButton('Tempo, 40 BPM')).toBeVisible();
    });
});
