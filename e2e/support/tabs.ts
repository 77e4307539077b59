import { expect, type Locator, type Page } from '@playwright/test';

export function getHiddenTabs(page: Page): Locator {
    return page.locator('main > * > *').filter({ visible: false });
}

/** Rotates the window and back, because a new width unmounts the hidden tabs. */
export async function unmountHiddenTabs(page: Page): Promise<void> {
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(getHiddenTabs(page)).toHaveCount(0);
    await page.setViewportSize({ width: 390, height: 844 });
}
