import { expect, test } from '@jest/globals';
import { createSine } from '../support/signals';
import {
    LEADING,
    measureLevelDb,
    measureToneDb,
    renderEffect,
    sliceSeconds,
} from './effectFixtures';

/** A sine of this amplitude has the level that the distortion keeps: -13 dBFS RMS. */
const AMPLITUDE = 0.316;

async function renderDistortedSine(frequency: number, driveDb: number, toneHz = 20_000) {
    const sine = createSine({ frequency, seconds: 0.2, amplitude: AMPLITUDE });
    const { left } = await renderEffect(sine, 0.1, {
        type: 'setDistortion',
        ...LEADING,
        driveDb,
        toneHz,
    });
    return sliceSeconds(left, 0.05, 0.1);
}

async function measureHarmonicDb(harmonic: number, driveDb: number, toneHz?: number) {
    const samples = await renderDistortedSine(400, driveDb, toneHz);
    return measureToneDb(samples, harmonic * 400) - measureToneDb(samples, 400);
}

test('the least drive only warms a sine', async () => {
    expect(await measureHarmonicDb(3, 6)).toBeLessThan(-25);
});

test('the most drive gives the third and fifth harmonics of a square wave', async () => {
    expect(await measureHarmonicDb(3, 42)).toBeCloseTo(-9.5, 0);
    expect(await measureHarmonicDb(5, 42)).toBeCloseTo(-14, 0);
});

test('a dark tone takes over 15 dB off the fifteenth harmonic', async () => {
    const change = (await measureHarmonicDb(15, 36, 500)) - (await measureHarmonicDb(15, 36));
    expect(change).toBeLessThan(-15);
});

test.each([6, 18, 30, 42])('the level stays within 1 dB at a drive of %d dB', async (driveDb) => {
    expect(Math.abs(measureLevelDb(await renderDistortedSine(400, driveDb)) + 13)).toBeLessThan(1);
});

test.each([
    { frequency: 1300, driveDb: 24, limitDb: -90 },
    { frequency: 1300, driveDb: 42, limitDb: -60 },
    { frequency: 4900, driveDb: 24, limitDb: -60 },
    { frequency: 4900, driveDb: 42, limitDb: -55 },
])(
    'aliases of $frequency Hz at $driveDb dB stay under $limitDb dB',
    async ({ frequency, driveDb, limitDb }) => {
        const samples = await renderDistortedSine(frequency, driveDb);
        // The tone and the sample rate are multiples of 100 Hz, so every alias is one too.
        const aliasLevels = Array.from({ length: 200 }, (_, index) => 100 * (index + 1))
            .filter((candidate) => candidate % frequency !== 0)
            .map((alias) => measureToneDb(samples, alias));
        expect(Math.max(...aliasLevels) - measureToneDb(samples, frequency)).toBeLessThan(limitDb);
    },
);
