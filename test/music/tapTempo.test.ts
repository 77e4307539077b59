import { appendTap, calculateTappedBpm } from '@/music/tempo/tapTempo';
import { formatBpm, parseBpm } from '@/music/tempo/tempo';
import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

const calculateBpm = (timesMs) => calculateTappedBpm(timesMs.reduce(appendTap, []));

describe('tap tempo', () => {
    test('gives no tempo after one tap', () => {
        expect(calculateBpm([0])).toBeNull();
    });

    test('updates from the second tap', () => {
        expect(calculateBpm([0, 500])).toBe(120);
    });

    test('averages only the last four intervals', () => {
        expect(calculateBpm([0, 1500, 1900, 2500, 2950, 3500])).toBe(120);
    });

    test('resets after a two-second gap', () => {
        expect(calculateBpm([0, 300, 600, 2600, 3200])).toBe(100);
    });

    test.each([
        [100, 240],
        [1900, 40],
    ])('clamps an interval of %d ms to %d BPM', (intervalMs, expectedBpm) => {
        expect(calculateBpm([0, intervalMs])).toBe(expectedBpm);
    });

    test('recovers any steady tempo from any number of taps', () => {
        const property = fc.property(
            fc.integer({ min: 40, max: 240 }),
            fc.integer({ min: 2, max: 20 }),
            (bpm, tapCount) => {
                const timesMs = Array.from(
                    { length: tapCount },
                    (_, index) => (index * 60_000) / bpm,
                );
                expect(calculateBpm(timesMs)).toBe(bpm);
            },
        );
        fc.assert(property, { seed: 1 });
    });
});

describe('a typed tempo', () => {
    test.each([
        [' 120 ', 120],
        ['92.5', 92.5],
        ['92,5', 92.5],
        ['39', null],
        ['241', null],
        ['1e2', null],
        ['', null],
    ])('%j parses as %j', (text, expectedBpm) => {
        expect(parseBpm(text)).toBe(expectedBpm);
    });

    test('parses whatever formatBpm shows', () => {
        const property = fc.property(fc.integer({ min: 400, max: 2400 }), (tenths) => {
            expect(parseBpm(formatBpm(tenths / 10))).toBe(tenths / 10);
        });
        fc.assert(property, { seed: 2 });
    });
});
