import { describe, expect, test } from '@jest/globals';
import { measureImportSpur, measurePitchAlias, measurePitchSpur } from '../support/soundQuality';
import { createSine } from '../support/signals';
import { computeSpectrum, measureLargestSpur } from '../support/spectrum';

const SEED = 7;

test('the spur measurement finds a tone 120 dB below another', () => {
    const spur = createSine({ frequency: 1500, amplitude: 1e-6 });
    const mix = createSine({ frequency: 1000, amplitude: 1 }).map(
        (value, frame) => value + spur[frame],
    );
    expect(measureLargestSpur(computeSpectrum(mix.subarray(0, 4096)), 1000) / 1e-6).toBeCloseTo(
        1,
        1,
    );
});

describe('pitching', () => {
    test('adds no spur above -80 dB', async () => {
        expect((await measurePitchSpur()).spurDb).toBeLessThan(-80);
    });

    test('keeps 16 kHz within 1 dB', async () => {
        expect(Math.abs((await measurePitchSpur()).gainDb)).toBeLessThan(1);
    });

    test('adds no alias above -70 dB up to two octaves', async () => {
        expect(await measurePitchAlias(SEED, 6)).toBeLessThan(-70);
    });
});

test.each([
    [96_000, 48_000],
    [88_200, 48_000],
    [44_100, 48_000],
    [44_101, 48_000],
    [8000, 48_000],
    [96_000, 44_100],
    [48_000, 44_100],
])(
    'loading %i Hz at %i Hz is flat within 0.5 dB with no spur above -100 dB',
    async (sampleRate, deviceRate) => {
        const { gainDb, spurDb } = await measureImportSpur(SEED, sampleRate, deviceRate);
        expect(Math.abs(gainDb)).toBeLessThan(0.5);
        expect(spurDb).toBeLessThan(-100);
    },
);
