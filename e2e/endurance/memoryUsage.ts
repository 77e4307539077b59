import type { Browser, Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

export interface MemoryUsage {
    heapMegabytes: number;
    /** Includes detached nodes. */
    nodeCount: number;
    listenerCount: number;
    /** The renderer's resident set, which holds the wasm memories of the worklet and the worker. */
    residentMegabytes: number;
}

async function measureResidentMegabytes(browser: Browser): Promise<number> {
    const session = await browser.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    await session.detach();
    const processIds = processInfo.filter(({ type }) => type === 'renderer').map(({ id }) => id);
    const output = execFileSync('ps', ['-o', 'rss=', '-p', processIds.join()], {
        encoding: 'utf8',
    });
    // The other renderers are Chromium's idle spares.
    return Math.round(Math.max(...output.trim().split(/\s+/).map(Number)) / 1024);
}

/** Measures after a garbage collection. */
export async function measureMemoryUsage(browser: Browser, page: Page): Promise<MemoryUsage> {
    const session = await page.context().newCDPSession(page);
    await session.send('HeapProfiler.collectGarbage');
    const { usedSize } = await session.send('Runtime.getHeapUsage');
    const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
    await session.detach();
    return {
        heapMegabytes: Number((usedSize / 2 ** 20).toFixed(1)),
        nodeCount: nodes,
        listenerCount: jsEventListeners,
        residentMegabytes: await measureResidentMegabytes(browser),
    };
}
