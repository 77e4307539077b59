import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium';

const APP_PORT = 8181;
const CATALOGUE_PORT = 8182;

const TEST_SERVERS: PlaywrightTestConfig['webServer'] = [
    {
        command: 'npx tsx server/main.ts',
        env: { HOST: '127.0.0.1', PORT: String(CATALOGUE_PORT) },
        port: CATALOGUE_PORT,
    },
    {
        command: 'npx tsx e2e/support/serveDevExport.ts',
        env: {
            PORT: String(APP_PORT),
            EXPO_PUBLIC_CATALOGUE_URL: `http://127.0.0.1:${CATALOGUE_PORT}`,
        },
        port: APP_PORT,
        timeout: 900_000,
    },
];

/** APP_URL points the tests at a running `npm run dev`, which skips the export. */
const runningAppUrl = process.env.APP_URL;

export default defineConfig({
    testDir: 'e2e',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 2 : 0,
    reporter: 'list',
    use: {
        baseURL: runningAppUrl ?? `http://127.0.0.1:${APP_PORT}`,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        actionTimeout: 30_000,
        launchOptions: getLaunchOptions(),
        screenshot: 'only-on-failure',
    },
    webServer: runningAppUrl ? [] : TEST_SERVERS,
});
