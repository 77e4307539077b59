import type { Browser, Page } from '@playwright/test';
import { type HeapSummary, summarizeHeap } from './heapSummary';
import { takeHeapSnapshots, takePageSnapshot } from './heapSnapshots';

export interface MemoryUsage {
    elementCount: number;
    listenerCount: number;
    /** This and the next make up the JavaScript heaps of all threads: see HeapSummary. */
    objectMegabytes: number;
    codeMegabytes: number;
    /** CanvasKit's wasm memory, and waveforms. */
    pageBufferMegabytes: number;
    /** The engine's wasm memory. */
    workletBufferMegabytes: number;
    /** The wasm memories that run jobs. */
    workerBufferMegabytes: number;
    /** The private memory of the page's process, which holds the touched pages of all the above. */
    processMegabytes: number;
}

interface TraceEvent {
    pid: number;
    args: { dumps?: { process_totals?: { private_footprint_bytes: string } } };
}

function convertToMegabytes(byteCount: number): number {
    return Number((byteCount / 2 ** 20).toFixed(2));
}

/** The resident set would also count the pages of Chromium's executable, which come and go. */
async function measureProcessBytes(browser: Browser): Promise<number> {
    const session = await browser.newBrowserCDPSession();
    const events: TraceEvent[] = [];
    session.on('Tracing.dataCollected', ({ value }) => events.push(...value));
    const pendingTrace = new Promise((resolve) => session.once('Tracing.tracingComplete', resolve));
    await session.send('Tracing.start', {
        traceConfig: {
            includedCategories: ['disabled-by-default-memory-infra'],
            excludedCategories: ['*'],
            memoryDumpConfig: { triggers: [] },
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

/** Counts the attached elements and the unmounted ones that are still retained. */
export async function countElements(page: Page): Promise<number> {
    const session = await page.context().newCDPSession(page);
    const snapshotJson = await takePageSnapshot(session);
    await session.detach();
    return summarizeHeap(snapshotJson).elementCount;
}

/** Measures after a garbage collection on every thread. */
export async function measureMemoryUsage(browser: Browser, page: Page): Promise<MemoryUsage> {
    const session = await page.context().newCDPSession(page);
    const snapshots = await takeHeapSnapshots(session);
    await session.detach();
    const heaps = snapshots.map(({ threadType, json }) => ({
        threadType,
        ...summarizeHeap(json),
    }));
    function sumMegabytes(field: keyof HeapSummary, threadType?: string): number {
        const sizes = heaps
            .filter((heap) => !threadType || heap.threadType === threadType)
            .map((heap) => heap[field]);
        if (sizes.length === 0) throw new Error(`No thread has threadType ${threadType}`);
        return convertToMegabytes(sizes.reduce((sum, size) => sum + size));
    }
    const [pageHeap] = heaps;
    return {
        elementCount: pageHeap.elementCount,
        listenerCount: pageHeap.listenerCount,
        objectMegabytes: sumMegabytes('objectBytes'),
        codeMegabytes: sumMegabytes('codeBytes'),
        pageBufferMegabytes: sumMegabytes('bufferBytes', 'page'),
        workletBufferMegabytes: sumMegabytes('bufferBytes', 'worklet'),
        workerBufferMegabytes: sumMegabytes('bufferBytes', 'worker'),
        processMegabytes: convertToMegabytes(await measureProcessBytes(browser)),
    };
}
