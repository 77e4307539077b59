import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { presetPreferences } from '../support/preferences';
import { inspectRoutes, MICROPHONE_OPTIONS } from './inspectRoutes';

const VIEWPORTS = { phone: { width: 360, height: 640 }, tablet: { width: 800, height: 1280 } };

function getColorScheme(page: Page): Promise<string> {
    return page.evaluate(() => getComputedStyle(document.documentElement).colorScheme);
}

async function runAxe(page: Page, ruleIds?: string[]): Promise<string[]> {
    // Legacy mode opens no second page. It differs only for frames, and the app has none.
    const builder = new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] });
    const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
    const colorScheme = await getColorScheme(page);
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${colorScheme}, ${id}, ${html}`),
    );
}

/** The themes differ only in colour, so the second needs only the contrast rule. */
async function listViolationsInBothThemes(page: Page): Promise<string[]> {
    const violations = await runAxe(page);
    const colorScheme = (await getColorScheme(page)) === 'dark' ? 'light' : 'dark';
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => getColorScheme(page)).toBe(colorScheme);
    return [...violations, ...(await runAxe(page, ['color-contrast']))];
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

        const violations = await inspectRoutes(app, () => listViolationsInBothThemes(page));

        expect(violations).toEqual([]);
    });
}
