import { expect, test } from '@jest/globals';
import { measureLargestDifference } from '../support/analysis';
import { createSine } from '../support/signals';
import { LEADING, measureLevelDb, renderEffect, sliceSeconds } from './effectFixtures';

const WINDOW_SECONDS = 0.01;

function renderPhaser(signal: Float32Array, rateHz: number, depth: number) {
    return renderEffect(signal, 2, { type: 'setPhaser', ...LEADING, rateHz, depth });
}

function measureLevelAt(samples: Float32Array, seconds: number): number {
    return measureLevelDb(
        sliceSeconds(samples, seconds - WINDOW_SECONDS / 2, seconds + WINDOW_SECONDS / 2),
    );
}

// At 0.5 Hz the sweep is at its top after 0.5 s, central after 1 s and at its bottom after 1.5 s.
test.each([
    { seconds: 0.5, frequency: 3150 },
    { seconds: 1, frequency: 800 },
    { seconds: 1.5, frequency: 200 },
])('the middle notch is at $frequency Hz after $seconds s', async ({ seconds, frequency }) => {
    const sine = createSine({ frequency, seconds: 2, amplitude: 0.2 });
    const { left } = await renderPhaser(sine, 0.5, 1);
    expect(measureLevelAt(left, seconds) - measureLevelDb(sine)).toBeLessThan(-25);
    expect(measureLevelDb(left) - measureLevelDb(sine)).toBeGreaterThan(-6);
});

test.each([215, 2950])(
    'another notch is at %d Hz in the middle of the sweep',
    async (frequency) => {
        const sine = createSine({ frequency, seconds: 2, amplitude: 0.2 });
        const { left } = await renderPhaser(sine, 0.5, 1);
        expect(measureLevelAt(left, 1) - measureLevelDb(sine)).toBeLessThan(-25);
    },
);

test('the right channel sweeps a quarter cycle ahead', async () => {
    const { left, right } = await renderPhaser(
        createSine({ frequency: 200, seconds: 2, amplitude: 0.2 }),
        0.5,
        0.5,
    );
    expect(
        measureLargestDifference(sliceSeconds(right, 0.5, 1), sliceSeconds(left, 1, 1.5)),
    ).toBeLessThan(1e-4);
    expect(measureLargestDifference(right, left)).toBeGreaterThan(0.05);
});

test('depth 0 leaves the sound unchanged', async () => {
    const sine = createSine({ seconds: 2 });
    const { left } = await renderPhaser(sine, 2, 0);
    expect(measureLargestDifference(sliceSeconds(left, 0, 1), sine)).toBeLessThan(1e-6);
});
