import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listRoutePaths } from '../../scripts/support/routes';
import { measurePeak } from '../../test/support/analysis';
import { test as appTest, expect } from '../support/fixtures';
import { serveDirectory } from '../support/staticServer';

const test = appTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    baseURL: async ({}, runTest) => {
        const directory = mkdtempSync(path.join(tmpdir(), 'beatslate-release-'));
        cpSync('dist/web', directory, { recursive: true });
        const { url, server } = await serveDirectory(directory);
        await runTest(url);
        server.close();
        rmSync(directory, { recursive: true });
    },
});

test('the server has no fallback page', async ({ request }) => {
    expect((await request.get('/unknown')).status()).toBe(404);
});

test('the export plays, and requests nothing from another origin', async ({
    app,
    context,
    baseURL,
}) => {
    const origins = new Set<string>();
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    await app.open();

    const { left } = await app.audio.record(1, () => app.tap('Play'));
    await app.tap('Effects');
    await expect(app.page.locator('canvas')).toBeVisible();

    expect(measurePeak(left)).toBeGreaterThan(0.1);
    expect([...origins]).toEqual([baseURL]);
});

test('the export plays from a nested address with the slash that servers append', async ({
    app,
}) => {
    await app.open('/settings/privacy/');
    await app.tap('Back');
    const { left } = await app.audio.record(1, () => app.tapPads(1));
    expect(measurePeak(left)).toBeGreaterThan(0.1);
});

test('each route opens by its address', async ({ app, page }) => {
    test.slow();
    const screens = new Set<string>();
    for (const routePath of listRoutePaths()) {
        await app.open(routePath);
        await expect.soft(page).toHaveURL(routePath);
        screens.add(await page.locator('body').innerText());
    }
    expect(screens.size).toBe(listRoutePaths().length);
});

test('the upgrade sheet says that the browser has no store', async ({ app, page }) => {
    await app.open();
    await app.tap('Scene menu');
    await app.tap('Save');
    await expect(page.getByText('There is no store in the browser')).toBeVisible();
    await expect(app.getButton(/^Buy/)).toBeHidden();
    await expect(page.getByLabel('Stand-in switches')).toBeHidden();
});
