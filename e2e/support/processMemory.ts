import type { Browser } from '@playwright/test';

interface TraceEvent {
    pid: number;
    args: { dumps?: { process_totals?: { private_footprint_bytes: string } } };
}

const DUMP_COUNT = 4;

/** Also collects garbage, but may read the process's size before that memory is released. */
async function dumpProcessBytes(browser: Browser): Promise<number> {
    const session = await browser.newBrowserCDPSession();
    const events: TraceEvent[] = [];
    session.on('Tracing.dataCollected', ({ value }) =>
        events.push(...(value as unknown as TraceEvent[])),
    );
    const pendingTrace = new Promise((resolve) => session.once('Tracing.tracingComplete', resolve));
    await session.send('Tracing.start', {
        traceConfig: {
            includedCategories: ['disabled-by-default-memory-infra'],
            excludedCategories: ['*'],
            // Without triggers, Chromium dumps only on request. Playwright types the values as strings.
            memoryDumpConfig: { triggers: [] as never },
        },
    });
    await session.send('Tracing.requestMemoryDump', { deterministic: true });
    await session.send('Tracing.end');
    await pendingTrace;
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    await session.detach();
    const rendererIds = processInfo.filter(({ type }) => type === 'renderer').map(({ id }) => id);
    const footprints = events
        .filter(({ pid }) => rendererIds.includes(pid))
        .flatMap(({ args }) => args.dumps?.process_totals?.private_footprint_bytes ?? []);
    if (footprints.length === 0) throw new Error('The memory dump has no renderer process');
    // The other renderers are Chromium's idle spares.
    return Math.max(...footprints.map((hexadecimal) => parseInt(hexadecimal, 16)));
}

/**
 * The private memory of the page's process without its garbage: the least of several consecutive
 * dumps. The resident set would also count the pages of Chromium's executable, which come and go.
 */
export async function measureProcessBytes(browser: Browser): Promise<number> {
    const readings: number[] = [];
    while (readings.length < DUMP_COUNT) readings.push(await dumpProcessBytes(browser));
    return Math.min(...readings);
}
