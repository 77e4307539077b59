import type { Page } from '@playwright/test';

/** React reports each commit to this hook, in release builds too. */
const COMMIT_COUNTER_SCRIPT = `
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot: () => commitCount++,
    };`;

/** Must be called before the page loads. */
export async function installCommitCounter(page: Page): Promise<void> {
    await page.addInitScript(COMMIT_COUNTER_SCRIPT);
}

export function getCommitCount(page: Page): Promise<number> {
    return page.evaluate<number>('commitCount');
}
