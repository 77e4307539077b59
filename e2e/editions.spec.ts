import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { listStoredFiles, startAsFullEdition } from './support/scenes';

const BANNER_NAME = 'Upgrade to save and export your music';
const UPGRADE_SHEET = { name: 'Full version' };

test('Save in the demo opens the upgrade sheet and writes no file', async ({ app, page }) => {
    await app.open();
    await app.tap('Scene menu');
    await app.tap('Save');
    await expect(page.getByRole('dialog', UPGRADE_SHEET)).toBeVisible();
    await app.tap('Close');
    await expect(page).toHaveURL('/scene-menu');
    expect(await listStoredFiles(page)).toEqual([]);
});

function listLockedActions(page: Page): Promise<(string | null)[]> {
    return page
        .getByRole('button')
        .filter({ has: page.getByTestId('lock-badge') })
        .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
}

test('the demo puts a lock badge on each gated action of the scene menu', async ({ app, page }) => {
    await app.open('/scene-menu');
    await expect.poll(() => listLockedActions(page)).toEqual(['Save', 'Save As', 'Export scene']);
});

test('the full version shows no lock badge', async ({ app, page }) => {
    await startAsFullEdition(page);
    await app.open('/scene-menu');
    await expect(app.getButton('Save As')).toBeVisible();
    expect(await listLockedActions(page)).toEqual([]);
});

test('buying at the gate carries on with the save', async ({ app, page }) => {
    await app.open();
    await app.tap('Scene menu');
    await app.tap('Save');
    await app.tap(/^Buy/);
    await page.getByLabel('Scene name').fill('First beat');
    await app.tap('Save');
    await expect(page).toHaveURL('/');
    expect((await listStoredFiles(page)).join()).toMatch(/scenes\/[\w-]+\.json/);
});

test('the banner opens the upgrade sheet, and a purchase removes it for good', async ({
    app,
    page,
}) => {
    await app.open();
    await app.tap(BANNER_NAME);
    await app.tap(/^Buy/);
    await expect(page).toHaveURL('/');
    await expect(app.getButton(BANNER_NAME)).toBeHidden();
    await app.open();
    await expect(app.getButton(BANNER_NAME)).toBeHidden();
});

test('the upgrade sheet explains each answer of the store', async ({ app, page }) => {
    await page.goto('/upgrade');
    const sheet = page.getByRole('dialog', UPGRADE_SHEET);
    for (const [answer, buttonName, expectedText] of [
        ['cancelled', /^Buy/, 'Purchase cancelled'],
        ['cancelled', 'Restore purchase', 'No purchase was found'],
        ['unreachable', /^Buy/, 'did not go through'],
        ['unreachable', 'Restore purchase', 'could not be reached'],
        ['pending', /^Buy/, 'waiting for approval'],
    ] as const) {
        await page.getByLabel('Stand-in store').selectOption(answer);
        await app.tap(buttonName);
        await expect(sheet).toContainText(expectedText);
    }
    await page.getByLabel('Owned').click();
    await expect(sheet).toBeHidden();
});
