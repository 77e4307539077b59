import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { measurePeak } from '../../test/support/analysis';

/** −80 dBFS. */
const SILENCE_PEAK = 1e-4;

declare const audioTap: {
    isCapturing: boolean;
    chunks: Float32Array<ArrayBuffer>[];
    frameCount: number;
    sampleRate: number;
    peak: number;
};

export interface CapturedAudio {
    left: Float32Array;
    right: Float32Array;
    sampleRate: number;
}

/** Records what the page sends to the speakers. Durations count audio frames, not wall time. */
export class AudioCapture {
    private constructor(private readonly page: Page) {}

    /** Must be called before the page loads. */
    static async attach(page: Page): Promise<AudioCapture> {
        await page.addInitScript({ path: path.join(__dirname, 'audioTap.js') });
        return new AudioCapture(page);
    }

    /** The peak of all output since the page loaded. One NaN sample makes it NaN. */
    getOverallPeak(): Promise<number> {
        return this.page.evaluate(() => audioTap.peak);
    }

    /** Starts an empty capture. */
    async start(): Promise<void> {
        await this.page.waitForFunction(() => audioTap.sampleRate > 0);
        await this.page.evaluate(() => {
            Object.assign(audioTap, { isCapturing: true, chunks: [], frameCount: 0 });
        });
    }

    /** Waits until the running capture has grown by `seconds`. */
    async waitForSeconds(seconds: number): Promise<void> {
        const endFrame = await this.page.evaluate(
            (duration) => audioTap.frameCount + duration * audioTap.sampleRate,
            seconds,
        );
        await this.page.waitForFunction((frame) => audioTap.frameCount >= frame, endFrame, {
            polling: 10,
            timeout: 30_000 + seconds * 4000,
        });
    }

    async stop(): Promise<CapturedAudio> {
        const { dataUrl, sampleRate } = await this.page.evaluate(async () => {
            audioTap.isCapturing = false;
            const reader = new FileReader();
            reader.readAsDataURL(new Blob(audioTap.chunks.splice(0)));
            await new Promise((resolve) => reader.addEventListener('load', resolve));
            return { dataUrl: String(reader.result), sampleRate: audioTap.sampleRate };
        });
        const bytes = Uint8Array.from(Buffer.from(dataUrl.split(',')[1] ?? '', 'base64'));
        const interleaved = new Float32Array(bytes.buffer);
        return {
            left: interleaved.filter((_, index) => index % 2 === 0),
            right: interleaved.filter((_, index) => index % 2 === 1),
            sampleRate,
        };
    }

    /** Captures from just before `action` until `seconds` after it. */
    async record(seconds: number, action?: () => Promise<unknown>): Promise<CapturedAudio> {
        await this.start();
        await action?.();
        await this.waitForSeconds(seconds);
        return this.stop();
    }

    async waitForSilence(): Promise<void> {
        await expect
            .poll(async () => measurePeak((await this.record(0.3)).left))
            .toBeLessThan(SILENCE_PEAK);
    }

    /** Waits for a peak above −20 dBFS. */
    async waitForSound(): Promise<void> {
        await expect
            .poll(async () => measurePeak((await this.record(0.6)).left))
            .toBeGreaterThan(0.1);
    }
}
