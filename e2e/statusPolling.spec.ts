import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const FRAME_COUNT = 60;

/** In how many of the next FRAME_COUNT frames the app requests an animation frame. */
function countRequestedFrames(page: Page): Promise<number> {
    return page.evaluate(async (frameCount) => {
        const requestFrame = window.requestAnimationFrame;
        const requestedFrameIndexes = new Set<number>();
        for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
            window.requestAnimationFrame = (callback) => {
                requestedFrameIndexes.add(frameIndex);
                return requestFrame(callback);
            };
            await new Promise((resolve) => requestFrame(resolve));
        }
        window.requestAnimationFrame = requestFrame;
        return requestedFrameIndexes.size;
    }, FRAME_COUNT);
}

async function expectIdlePolling(page: Page): Promise<void> {
    await expect.poll(() => countRequestedFrames(page)).toBeLessThan(FRAME_COUNT / 2);
}

test('a silent app stops polling the status each frame', async ({ app, page }) => {
    await app.open();
    await expectIdlePolling(page);
});

test('playback resumes polling the status each frame', async ({ app, page }) => {
    await app.open();
    await expectIdlePolling(page);

    await app.tapPads(1);

    await expect.poll(() => countRequestedFrames(page)).toBe(FRAME_COUNT);
});
