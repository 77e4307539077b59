import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** React's development build logs this for the SVG group inside the progress ring's library. */
const SVG_LIBRARY_WARNING = /Invalid DOM property.*transform-origin/;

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
            const text = message.text();
            if (message.type() === 'error' && !SVG_LIBRARY_WARNING.test(text)) errors.push(text);
        });
        await runTest(await AppDriver.attach(page));
        expect(errors.filter((text) => !expectedConsoleErrors?.test(text))).toEqual([]);
    },
});

export { expect };
