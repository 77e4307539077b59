import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSignal, encodeWav } from '../../test/support/signals';
import { getLaunchOptions } from './chromium';
import { test } from './fixtures';

/** The microphone hears one of these each second, so a tone tells when it was recorded. */
export const TONES_HZ = Array.from({ length: 60 }, (_, index) => 300 + 60 * index);

const MICROPHONE_PATH = path.join(tmpdir(), `beatslate-microphone-${process.pid}.wav`);

/** Gives the calling file's tests a permitted microphone that hears TONES_HZ. */
export function installToneMicrophone(): void {
    test.use({
        permissions: ['microphone'],
        launchOptions: getLaunchOptions([
            '--use-fake-device-for-media-stream',
            `--use-file-for-fake-audio-capture=${MICROPHONE_PATH}`,
        ]),
    });
    test.beforeAll(() => {
        const tones = createSignal(
            TONES_HZ.length,
            (time) => 0.3 * Math.sin(2 * Math.PI * TONES_HZ[Math.floor(time)] * time),
        );
        writeFileSync(MICROPHONE_PATH, encodeWav([tones], { bitDepth: 16 }));
    });
    test.afterAll(() => rmSync(MICROPHONE_PATH));
}
