import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';

test.use({
    launchOptions: getLaunchOptions(['--autoplay-policy=document-user-activation-required']),
});

for (const label of ['Pad 1, ', 'Pad 13, ', 'Play']) {
    test(`under the autoplay policy, a first tap on "${label}" sounds`, async ({ app, page }) => {
        // Playwright's locators and evaluate() count as a user's gesture. This does not.
        const session = await page.context().newCDPSession(page);
        const evaluate = async (expression: string) =>
            (await session.send('Runtime.evaluate', { expression, returnByValue: true })).result
                .value;
        await page.goto('/');
        await expect
            .poll(() => evaluate(`document.querySelector('[aria-label="Transport"]')?.ariaBusy`), {
                timeout: 60_000,
            })
            .toBe('false');
        const box = await evaluate(
            `document.querySelector('[aria-label^="${label}"]').getBoundingClientRect().toJSON()`,
        );
        expect(await evaluate('navigator.userActivation.hasBeenActive')).toBe(false);

        await app.touch.tap({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

        await expect.poll(() => evaluate('audioTap.peak')).toBeGreaterThan(0.1);
    });
}

test('each hint is dismissed for good', async ({ app, page }) => {
    const hint = page.getByRole('note');
    await app.open();
    await expect(hint).toContainText('next bar');
    await app.tap('Got it');
    await expect(hint).toContainText('Hold a pad');

    await app.open();
    for (const text of ['Hold a pad', 'Swipe']) {
        await expect(hint).toContainText(text);
        await app.tap('Got it');
    }
    await expect(hint).toBeHidden();

    await app.open();
    await expect(hint).toBeHidden();
});

test('a phone in landscape shows the hint only if it is tall enough', async ({ app, page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await app.open();
    await expect(page.getByRole('note')).toBeInViewport({ ratio: 1 });

    await page.setViewportSize({ width: 640, height: 360 });

    await expect(page.getByRole('note')).toBeHidden();
});
