import { expect } from '@playwright/test';
import { listRoutePaths } from '../../scripts/support/routes';
import type { AppDriver } from '../support/AppDriver';
import { getLaunchOptions } from '../support/chromium';

/** Without a microphone, the Recorder shows only an error. */
export const MICROPHONE_OPTIONS = {
    permissions: ['microphone'],
    launchOptions: getLaunchOptions(['--use-fake-device-for-media-stream']),
};

const QUERIES: Record<string, string | undefined> = { '/section': '?sectionIndex=0' };

/** Navigates as the browser's Back button does, which costs no page load. */
async function navigateInPage({ page }: AppDriver, routePath: string): Promise<void> {
    const previousTitle = await page.title();
    await page.evaluate(
        (url) => {
            history.pushState(null, '', url);
            dispatchEvent(new PopStateEvent('popstate'));
        },
        routePath + (QUERIES[routePath] ?? ''),
    );
    await expect(page).not.toHaveTitle(previousTitle);
    await expect(page.locator('[role="progressbar"]')).toHaveCount(0);
}

/** Opens every route and returns the results of `listFindings`, each prefixed with its route. */
export async function inspectRoutes(
    app: AppDriver,
    listFindings: () => Promise<string[]>,
): Promise<string[]> {
    const findings: string[] = [];
    await app.open('/');
    for (const routePath of listRoutePaths()) {
        if (routePath !== '/') await navigateInPage(app, routePath);
        findings.push(...(await listFindings()).map((finding) => `${routePath}: ${finding}`));
    }
    return findings;
}
