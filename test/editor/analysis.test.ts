import { DEFAULT_SENSITIVITY, sliceAtTransients } from '@/music/slicer/slices';
import {
    joinOverviewPages,
    listOverviewPages,
    readPeak,
    readPeaks,
    readPeakWithOverview,
    readTransients,
    readZeroCrossing,
} from '@/services/audio/sampleAnalysis';
import { createRandom } from '@content/random';
import { describe, expect, test } from '@jest/globals';
import { MILLISECOND, SECOND } from '../engine/fixtures';
import { measurePeak } from '../support/analysis';
import { createSignal, createSine } from '../support/signals';
import { createTestSample } from '../support/testScenes';
import { createDrumLoop } from './drumLoops';
import { listSliceStarts, runAnalysis } from './editorFixtures';
import { createToneHits } from './toneHits';

describe('peaks', () => {
    const stereo = createTestSample([
        Float32Array.of(0, 0.5, -0.25, 0.125, 0.25, 0.75, -1),
        Float32Array.of(-1, 0, -0.5, 0.25, 0.5, 0.125, 0),
    ]);

    test('are the extremes of both channels in each bucket of the range', async () => {
        const range = { startFrame: 1, endFrame: 6, framesPerBucket: 2 };
        const { values } = await runAnalysis(() => readPeaks(stereo.hash, range));
        expect([...values]).toEqual([-0.5, 0.5, 0.125, 0.5, 0.125, 0.75]);
    });

    test.each([
        [6, [-1, 0]],
        [50, []],
    ])('from frame %i end where the file does', async (startFrame, expectedValues) => {
        const range = { startFrame, endFrame: 100, framesPerBucket: 1 };
        const { values } = await runAnalysis(() => readPeaks(stereo.hash, range));
        expect([...values]).toEqual(expectedValues);
    });

    test.each([0, 100_000])('are refused for %i buckets', async (endFrame) => {
        const range = { startFrame: 0, endFrame, framesPerBucket: 1 };
        await expect(runAnalysis(() => readPeaks(stereo.hash, range))).rejects.toMatchObject({
            code: 'invalidRequest',
        });
    });

    test('read in pages equal those read at once', async () => {
        const sample = createTestSample(createSine({ frequency: 0.3, seconds: 45 }));
        await runAnalysis(async () => {
            const pages = await Promise.all(
                listOverviewPages(sample.frames).map((page) => readPeaks(sample.hash, page)),
            );
            const range = { startFrame: 0, endFrame: sample.frames, framesPerBucket: 256 };
            expect(pages).toHaveLength(2);
            expect(joinOverviewPages(pages)).toEqual(await readPeaks(sample.hash, range));
        });
    });

    test('are joined only as far as the first page that is unread', () => {
        const createPage = (startFrame: number) => ({
            startFrame,
            endFrame: startFrame + 1,
            framesPerBucket: 1,
            values: Float32Array.of(-1, 1),
        });
        expect(joinOverviewPages([createPage(0), undefined, createPage(2)])).toEqual(createPage(0));
        expect(joinOverviewPages([undefined, createPage(1)])).toBeNull();
    });

    test('give the exact peak between any handles', async () => {
        const getRandom = createRandom(3);
        const audio = createSignal(3, () => getRandom() ** 8 - getRandom() ** 8);
        const sample = createTestSample(audio);
        await runAnalysis(async () => {
            const overview = await readPeaks(sample.hash, listOverviewPages(sample.frames)[0]);
            for (let trial = 0; trial < 30; trial++) {
                const endFrame = audio.length - trial * 1001;
                const range = { startFrame: endFrame - 1 - trial * 3, endFrame };
                const expectedPeak = measurePeak(audio.subarray(range.startFrame, endFrame));
                expect(await readPeak(sample.hash, range)).toBeCloseTo(expectedPeak, 6);
                expect(await readPeakWithOverview(sample.hash, range, overview)).toBeCloseTo(
                    expectedPeak,
                    6,
                );
            }
        });
    });
});

test.each([
    { frame: 1000, maxDistanceFrames: 200, expectedFrame: 960 },
    { frame: 1100, maxDistanceFrames: 200, expectedFrame: 1200 },
    { frame: 1080, maxDistanceFrames: 50, expectedFrame: 1080 },
])(
    'frame $frame of a 100 Hz sine snaps to $expectedFrame',
    async ({ frame, maxDistanceFrames, expectedFrame }) => {
        const { hash } = createTestSample(
            createSine({ frequency: 100, seconds: 0.1, phase: 0.001 }),
        );
        expect(await runAnalysis(() => readZeroCrossing(hash, frame, maxDistanceFrames))).toBe(
            expectedFrame,
        );
    },
);

describe('the transient finder', () => {
    const countMatches = (frames: number[], targets: number[]) =>
        frames.filter((frame) =>
            targets.some((target) => Math.abs(target - frame) <= 5 * MILLISECOND),
        ).length;

    // The detector's constants were chosen on seeds 1 to 40.
    test('marks 95% of the hits of drum loops within 5 ms, and little else', async () => {
        const totals = { hitCount: 0, markerCount: 0, matchCount: 0 };
        for (let seed = 1001; seed <= 1060; seed++) {
            const { audio, hitFrames } = createDrumLoop(seed);
            const sample = createTestSample(audio);
            const transients = await runAnalysis(() => readTransients(sample.hash));
            // The first hit and the first slice start at the handle, which proves nothing.
            const markerFrames = listSliceStarts(
                sliceAtTransients(sample, transients, DEFAULT_SENSITIVITY),
            ).slice(1);
            totals.hitCount += hitFrames.length - 1;
            totals.markerCount += markerFrames.length;
            totals.matchCount += countMatches(hitFrames.slice(1), markerFrames);
        }
        expect(totals.matchCount / totals.hitCount).toBeGreaterThan(0.95);
        expect(totals.matchCount / totals.markerCount).toBeGreaterThan(0.95);
    }, 60_000);

    test.each([8000, 44_100, 96_000])(
        'finds hits with opposite channels at %i Hz',
        async (sampleRate) => {
            const hitSeconds = [0.1, 0.37, 0.8];
            const left = createToneHits(1, hitSeconds, sampleRate);
            const { hash } = createTestSample([left, left.map((value) => -value)], { sampleRate });
            const transients = await runAnalysis(() => readTransients(hash));
            expect(transients.map(({ frame }) => frame / sampleRate)).toEqual(
                hitSeconds.map((seconds) => expect.closeTo(seconds, 2)),
            );
        },
    );

    test('ignores the edges of a held low sawtooth', async () => {
        const { hash } = createTestSample(createSignal(2, (seconds) => ((seconds * 41) % 1) - 0.5));
        const transients = await runAnalysis(() => readTransients(hash));
        expect(transients.filter(({ frame }) => frame > SECOND / 20)).toEqual([]);
    });
});
