import { updateEffect } from '@/music/effects/effects';
import { expect, test } from '@jest/globals';
import { measureLargestDifference, measurePeak } from '../support/analysis';
import type { TimedActions } from '../support/scenePlayer';
import { createSine } from '../support/signals';
import {
    createNoise,
    createSendScene,
    LEADING,
    measureLevelDb,
    renderEffect,
    renderHit,
    sliceSeconds,
} from './effectFixtures';

const OPEN_FILTER = { lowPassHz: 20_000, highPassHz: 20, resonanceDb: 0 };

async function measureGainDb(frequency: number, settings: Partial<typeof OPEN_FILTER>) {
    const sine = createSine({ frequency, seconds: 0.3, amplitude: 0.1 });
    const { left } = await renderEffect(sine, 0.2, {
        type: 'setFilter',
        ...LEADING,
        ...OPEN_FILTER,
        ...settings,
    });
    return measureLevelDb(sliceSeconds(left, 0.1, 0.2)) - measureLevelDb(sine);
}

test.each([200, 1000, 8000])('both sides are 3 dB down at a cutoff of %d Hz', async (cutoffHz) => {
    expect(await measureGainDb(cutoffHz, { lowPassHz: cutoffHz })).toBeCloseTo(-3, 1);
    expect(await measureGainDb(cutoffHz, { highPassHz: cutoffHz })).toBeCloseTo(-3, 1);
});

test('the low-pass is flat below its cutoff and falls 24 dB an octave above', async () => {
    expect(await measureGainDb(100, { lowPassHz: 400 })).toBeCloseTo(0, 1);
    expect(await measureGainDb(800, { lowPassHz: 400 })).toBeCloseTo(-24, 0);
    expect(await measureGainDb(1600, { lowPassHz: 400 })).toBeCloseTo(-48, 0);
});

test('the high-pass is flat above its cutoff and falls 24 dB an octave below', async () => {
    expect(await measureGainDb(1600, { highPassHz: 400 })).toBeCloseTo(0, 1);
    expect(await measureGainDb(200, { highPassHz: 400 })).toBeCloseTo(-24, 0);
    expect(await measureGainDb(100, { highPassHz: 400 })).toBeCloseTo(-48, 0);
});

test('resonance lifts the cutoff by its decibels against the passband', async () => {
    const settings = { lowPassHz: 2000, resonanceDb: 18 };
    const peakDb = (await measureGainDb(2000, settings)) - (await measureGainDb(100, settings));
    expect(peakDb).toBeCloseTo(18 - 3, 1);
});

test('the centre of the field leaves the sound unchanged, at any resonance', async () => {
    const noise = createNoise(0.3);
    const { left } = await renderHit(
        createSendScene(noise, { type: 'filter', x: 0.52, y: 1 }),
        0.2,
    );
    expect(measureLargestDifference(left, noise)).toBeLessThan(1e-6);
});

test.each([16, 480, 2400])(
    'full resonance is stable when the cutoff flips every %d frames',
    async (interval) => {
        const scene = createSendScene(createNoise(1, 0.05), { type: 'filter', x: 0, y: 1 });
        const flips = Array.from({ length: 24_000 / interval }, (_, index): TimedActions => [
            index * interval,
            (current) => updateEffect(current, LEADING, { x: index % 2 }),
        ]);
        const peak = measurePeak((await renderHit(scene, 0.5, flips)).left);
        expect(peak).toBeGreaterThan(0.01);
        expect(peak).toBeLessThan(0.3);
    },
);
