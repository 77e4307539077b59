import type { Page } from '@playwright/test';

/** Stores each preference unless the app already has. Call before the page loads. */
export async function presetPreferences(
    page: Page,
    preferences: Record<string, object>,
): Promise<void> {
    await page.addInitScript((entries) => {
        if (location.protocol === 'about:') return;
        for (const [key, value] of entries) {
            localStorage[`beatslate\\${key}`] ??= JSON.stringify(value);
        }
    }, Object.entries(preferences));
}
