/** The shared sheet and fader, through the pattern sheet opened by its address. */
import { expect, test } from './support/fixtures';
import { getSlider } from './support/mixing';
import { locatePoint } from './support/Touchscreen';

test.beforeEach(async ({ app }) => {
    await app.open('/pattern');
    await expect(app.page.getByRole('dialog')).toBeVisible();
});

test('Tab stays inside a sheet, and Escape closes it', async ({ app: { page } }) => {
    await page.keyboard.press('Shift+Tab');
    await expect(page.getByRole('switch', { name: 'Triplet feel' })).toBeFocused();
    await page.keyboard.press('Tab');
    await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();

    await page.keyboard.press('Escape');

    await expect(page).toHaveURL('/');
});

test('a downward drag closes a sheet', async ({ app }) => {
    await app.touch.drag(app.page.getByRole('heading', { name: /^Pattern A/ }), { deltaY: 200 });
    await expect(app.page).toHaveURL('/');
});

test('a fader drag is one undo entry', async ({ app }) => {
    const fader = getSlider(app, 'Pattern length');
    await app.touch.drag(fader, { deltaX: 200 });
    await expect(fader).toHaveAttribute('aria-valuetext', '64 steps');

    await app.page.keyboard.press('Control+z');

    await expect(fader).toHaveAttribute('aria-valuetext', '16 steps');
});

test('a double tap resets a fader', async ({ app }) => {
    const fader = getSlider(app, 'Pattern length');
    await fader.press('ArrowRight');
    await expect(fader).toHaveAttribute('aria-valuetext', '17 steps');
    const point = await locatePoint(fader);

    await Promise.all([app.touch.tap(point), app.touch.tap(point)]);

    await expect(fader).toHaveAttribute('aria-valuetext', '16 steps');
});

test('a touch, a click, Enter, Space and a screen reader each press a button once', async ({
    app,
}) => {
    const button = app.getButton('Increase length');
    await app.touch.tap(button);
    await button.click();
    await button.press('Enter');
    await button.press('Space');
    await button.evaluate((element: HTMLElement) => element.click());

    await expect(getSlider(app, 'Pattern length')).toHaveAttribute('aria-valuetext', '21 steps');
});
