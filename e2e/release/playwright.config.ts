/** Tests dist/web: `npm run build -- --web-only && npx playwright test -c e2e/release`. */
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
    ...baseConfig,
    testDir: '.',
    testMatch: '*.release.ts',
    webServer: [],
});
