/** Makes the README's picture from the release web build. */
import { chromium, type Page } from '@playwright/test';
import { AppDriver } from '../e2e/support/AppDriver';
import { getLaunchOptions } from '../e2e/support/chromium';
import { serveDirectory } from '../e2e/support/staticServer';

const OUTPUT_PATH = 'docs/images/screens.png';
const PHONE_SIZE = { width: 390, height: 780 };
const TAB_NAMES = ['Pads', 'Sequencer', 'Editor', 'Effects', 'Mixer'];
/** The track to show in each tab that has a track selector. */
const TRACK_NAMES: Record<string, RegExp> = { Sequencer: /^Track 8,/, Editor: /^Track 1,/ };
/** Long enough for Skia to load and the meters to rise. */
const SETTLE_MS = 3000;

async function captureTabs(app: AppDriver): Promise<Buffer[]> {
    await app.open();
    await app.tap('Play');
    const images: Buffer[] = [];
    for (const tabName of TAB_NAMES) {
        await app.tap(tabName);
        if (tabName in TRACK_NAMES) await app.tap(TRACK_NAMES[tabName]);
        await app.page.waitForTimeout(SETTLE_MS);
        images.push(await app.page.screenshot());
    }
    return images;
}

async function writeMontage(page: Page, images: Buffer[]): Promise<void> {
    const imageTags = images.map(
        (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
    );
    await page.setContent(`
        <style>
            main { display: inline-flex; gap: 16px; }
            img { border: 6px solid #27272a; border-radius: 28px; }
        </style>
        <main>${imageTags.join('')}</main>`);
    await page.locator('main').screenshot({ path: OUTPUT_PATH, omitBackground: true });
}

async function takeScreenshots(): Promise<void> {
    const { url, server } = await serveDirectory('dist/web');
    const browser = await chromium.launch(getLaunchOptions());
    try {
        const page = await browser.newPage({ baseURL: url, viewport: PHONE_SIZE, hasTouch: true });
        const images = await captureTabs(await AppDriver.attach(page));
        await writeMontage(
            await browser.newPage({ viewport: { width: 2400, height: 900 } }),
            images,
        );
    } finally {
        await browser.close();
        server.close();
    }
}

void takeScreenshots();
