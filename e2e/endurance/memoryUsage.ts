import type { Browser, Page } from '@playwright/test';
import { measureProcessBytes } from '../support/processMemory';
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

function convertToMegabytes(byteCount: number): number {
    return Number((byteCount / 2 ** 20).toFixed(2));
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
