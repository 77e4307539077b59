import { convertFractionToValue, convertValueToFraction, quantizeValue } from '@/utils/valueRange';
import { describe, expect, it } from '@jest/globals';

describe('value ranges', () => {
    it('quantizes without binary residue', () => {
        expect(quantizeValue(0.29, { min: 0, max: 1, step: 0.1 })).toBe(0.3);
    });

    it('clamps a drag past either end', () => {
        const range = { min: -24, max: 24, step: 1 };
        expect([-3, 3].map((fraction) => convertFractionToValue(fraction, range))).toEqual([
            -24, 24,
        ]);
    });

    it('gives low values more travel under an exponent', () => {
        const range = { min: 0, max: 2000, step: 1, exponent: 3 };
        expect(convertFractionToValue(0.5, range)).toBe(250);
        expect(convertValueToFraction(250, range)).toBeCloseTo(0.5);
    });
});
