import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

interface Fixtures {
    app: AppDriver;
    /** Console errors that the test provokes, such as the browser's log of a failed request. */
    expectedConsoleErrors: RegExp | null;
}

/** Every test that uses `app` also asserts that the page throws and logs no error. */
export const test = baseTest.extend<Fixtures>({
    expectedConsoleErrors: [null, { option: true }],
    app: async ({ page, expectedConsoleErrors }, runTest) => {
        const errors: string[] = [];
        page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
        page.on('console', (message) => {
            if (message.type() === 'error') errors.push(message.text());
        });
        await runTest(await AppDriver.attach(page));
        expect(errors.filter((text) => !expectedConsoleErrors?.test(text))).toEqual([]);
    },
});

export { expect };
