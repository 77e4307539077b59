import { expect, test } from '../support/fixtures';
import { activateByKeyboard, focusByKeyboard } from './inputMethods';

test('arrow keys move through the pads by row and column', async ({ app, page }) => {
    await app.open();
    await focusByKeyboard(app.getPad(1));

    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowRight', 'ArrowUp'])
        await page.keyboard.press(key);

    await expect(app.getPad(6)).toBeFocused();
});

test('the focus never lands on a covered screen', async ({ app, page }) => {
    await app.open('/pad-settings');
    await activateByKeyboard(app.getButton(/^Sample, /));
    await focusByKeyboard(app.getButton('Back'));

    await page.keyboard.press('Shift+Tab');

    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
});

test('closing a dialog, a screen and a sheet returns the focus to its opener', async ({
    app,
    page,
}) => {
    await app.open();
    await activateByKeyboard(app.getButton('Edit pads'));
    await activateByKeyboard(app.getPad(3));

    await activateByKeyboard(app.getButton(/^Name, /));
    await expect(page.getByRole('textbox', { name: 'Pad name' })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(app.getButton(/^Name, /)).toBeFocused();

    await activateByKeyboard(app.getButton(/^Sample, /));
    await activateByKeyboard(app.getButton('Back'));
    await expect(app.getButton(/^Sample, /)).toBeFocused();

    await page.keyboard.press('Escape');
    await expect(app.getPad(3)).toBeFocused();
});

test('the pad keys can be turned off', async ({ app, page }) => {
    await app.open('/settings');
    await activateByKeyboard(page.getByRole('switch', { name: 'Pad keys' }));
    await activateByKeyboard(app.getButton('Back'));

    await page.keyboard.press('1');
    await activateByKeyboard(app.getPad(2));

    await app.expectPadState(2, 'playing');
    await app.expectPadState(1, 'stopped');
});
