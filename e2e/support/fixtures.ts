import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Chromium logs these on a machine without a GPU. */
const SOFTWARE_WEBGL_WARNING = /GL Driver Message|fallback to software WebGL/;

interface Fixtures {
    app: AppDriver;
    /** Console errors that the test provokes, such as the browser's log of a failed request. */
    expectedConsoleErrors: RegExp | null;
}

/** Every test that uses `app` also asserts that the page throws nothing and logs no error or warning. */
export const test = baseTest.extend<Fixtures>({
    expectedConsoleErrors: [null, { option: true }],
    app: async ({ page, expectedConsoleErrors }, runTest) => {
        const errors: string[] = [];
        page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
        page.on('console', (message) => {
            const text = message.text();
            if (SOFTWARE_WEBGL_WARNING.test(text)) return;
            // The libraries' development builds warn of their own deprecations.
            const isOptimised = !message.location().url.includes('dev=true');
            if (message.type() === 'error' || (message.type() === 'warning' && isOptimised)) {
                errors.push(text);
            }
        });
        await runTest(await AppDriver.attach(page));
        expect(errors.filter((text) => !expectedConsoleErrors?.test(text))).toEqual([]);
    },
});

export { expect };
