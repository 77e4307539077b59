/** Measurements of stored audio files. The core reads the audio; only summaries reach JavaScript. */
import type { FrameRange } from '@/music/samples/sampleEdits';
import { resolveAudioUri } from '@/services/audio-files/audioFiles';
import { getServices } from '@/services/services';
import type { JobOptions } from '@engine/EngineHost';
import {
    findTransients,
    findZeroCrossing,
    measurePeaks,
    type PeakRange,
    type Peaks,
    type Transient,
} from '@engine/jobs/analysisJobs';

const MAX_OVERVIEW_BUCKET_COUNT = 2 ** 14;
/** About 44 s at 48 kHz. A power of two, so that every page holds whole buckets. */
const FIRST_OVERVIEW_PAGE_FRAMES = 2 ** 21;

export async function readPeaks(
    hash: string,
    range: PeakRange,
    options?: JobOptions,
): Promise<Peaks> {
    return measurePeaks(getServices().engineHost, await resolveAudioUri(hash), range, options);
}

export async function readTransients(hash: string, options?: JobOptions): Promise<Transient[]> {
    return findTransients(getServices().engineHost, await resolveAudioUri(hash), options);
}

export async function readZeroCrossing(
    hash: string,
    frame: number,
    maxDistanceFrames: number,
): Promise<number> {
    const uri = await resolveAudioUri(hash);
    return findZeroCrossing(getServices().engineHost, uri, frame, maxDistanceFrames);
}

/**
 * The parts of the coarse peaks of a whole file. Each is twice as long as the last: jobs share their
 * thread equally, so pages that are requested together finish in order.
 */
export function listOverviewPages(frameCount: number): PeakRange[] {
    const exponent = Math.max(0, Math.ceil(Math.log2(frameCount / MAX_OVERVIEW_BUCKET_COUNT)));
    const pages: PeakRange[] = [];
    for (let startFrame = 0; startFrame < frameCount;) {
        const pageFrameCount = FIRST_OVERVIEW_PAGE_FRAMES * 2 ** pages.length;
        const endFrame = Math.min(frameCount, startFrame + pageFrameCount);
        pages.push({ startFrame, endFrame, framesPerBucket: 2 ** exponent });
        startFrame = endFrame;
    }
    return pages;
}

/** Joins the pages before the first that is still unread, or gives null if there are none. */
export function joinOverviewPages(allPages: (Peaks | undefined)[]): Peaks | null {
    const pages: Peaks[] = [];
    for (const page of allPages) {
        if (!page) break;
        pages.push(page);
    }
    if (pages.length === 0) return null;
    const values = new Float32Array(pages.reduce((count, page) => count + page.values.length, 0));
    for (const page of pages) values.set(page.values, (2 * page.startFrame) / page.framesPerBucket);
    return { ...pages[pages.length - 1], startFrame: 0, values };
}

function getLargestMagnitude(values: Float32Array): number {
    return values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** The exact linear peak of a range, from a scan of all of it. */
export async function readPeak(
    hash: string,
    { startFrame, endFrame }: FrameRange,
    options?: JobOptions,
): Promise<number> {
    const range = { startFrame, endFrame, framesPerBucket: endFrame - startFrame };
    return getLargestMagnitude((await readPeaks(hash, range, options)).values);
}

/** As readPeak(), but scans at most the two buckets of a complete overview that the range cuts. */
export async function readPeakWithOverview(
    hash: string,
    range: FrameRange,
    { values, framesPerBucket }: Peaks,
    options?: JobOptions,
): Promise<number> {
    const getOverviewPeak = (startIndex: number, endIndex: number) =>
        getLargestMagnitude(values.subarray(2 * startIndex, 2 * endIndex));
    const firstIndex = Math.floor(range.startFrame / framesPerBucket);
    const lastIndex = Math.floor((range.endFrame - 1) / framesPerBucket);
    let peak = getOverviewPeak(firstIndex + 1, lastIndex);
    for (const index of new Set([firstIndex, lastIndex])) {
        if (getOverviewPeak(index, index + 1) <= peak) continue;
        const startFrame = Math.max(range.startFrame, index * framesPerBucket);
        const endFrame = Math.min(range.endFrame, (index + 1) * framesPerBucket);
        peak = Math.max(peak, await readPeak(hash, { startFrame, endFrame }, options));
    }
    return peak;
}
