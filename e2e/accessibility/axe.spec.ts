import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { presetPreferences } from '../support/preferences';
import { inspectRoutes, MICROPHONE_OPTIONS } from './inspectRoutes';

const VIEWPORTS = { phone: { width: 360, height: 640 }, tablet: { width: 800, height: 1280 } };

async function listViolations(page: Page, colorScheme: 'dark' | 'light'): Promise<string[]> {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    // Legacy mode opens no second page. It differs only for frames, and the app has none.
    const builder = new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] });
    // The themes differ only in colour.
    if (colorScheme === 'light') builder.withRules('color-contrast');
    const { violations } = await builder.analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${colorScheme}, ${id}, ${html}`),
    );
}

test.use(MICROPHONE_OPTIONS);

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
    test(`axe finds no violation on any route of a ${device}, in either theme`, async ({
        app,
        page,
    }) => {
        test.slow();
        await page.setViewportSize(viewport);
        await presetPreferences(page, { settings: { appearance: 'system' } });

        const violations = await inspectRoutes(app, async () => [
            ...(await listViolations(page, 'dark')),
            ...(await listViolations(page, 'light')),
        ]);

        expect(violations).toEqual([]);
    });
}
