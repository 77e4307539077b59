import { EMPTY_PATTERN, patternSchema } from '@/music/pattern';
import {
    clearPattern,
    doublePattern,
    fillPattern,
    getStep,
    hasStepsOnPage,
    type PatternEdit,
    setTripletFeel,
    shiftPattern,
    updateStep,
} from '@/music/sequencer/patternEdits';
import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { formatPattern, parsePattern } from './patternFixtures';

describe('pattern edits', () => {
    it('keeps the values of a step that is turned off and on again', () => {
        const written = updateStep(EMPTY_PATTERN, 3, { on: true, velocity: 42 });
        const restored = updateStep(updateStep(written, 3, { on: false }), 3, { on: true });
        expect(getStep(restored, 3)).toMatchObject({ on: true, velocity: 42 });
    });

    it('returns the same pattern when a step does not change', () => {
        expect(updateStep(EMPTY_PATTERN, 3, { on: false })).toBe(EMPTY_PATTERN);
    });

    it('doubles the played steps over hidden ones', () => {
        const shortened = { ...parsePattern('x.x.xxxx'), length: 3 };
        expect(formatPattern(doublePattern(shortened))).toBe('x.xx.x');
    });

    it('does not double past 64 steps', () => {
        const pattern = { ...EMPTY_PATTERN, length: 33 };
        expect(doublePattern(pattern)).toBe(pattern);
    });

    it.each<[-1 | 1, string]>([
        [1, 'xxx..'],
        [-1, 'x..xx'],
    ])('wraps a shift by %i', (direction, expected) => {
        expect(formatPattern(shiftPattern(parsePattern('xx..x'), direction))).toBe(expected);
    });

    it('leaves hidden steps in place when shifting', () => {
        const shifted = shiftPattern({ ...parsePattern('...xx.'), length: 4 }, 1);
        expect(formatPattern({ ...shifted, length: 6 })).toBe('x...x.');
    });

    it.each([
        [2, 'x.x.x.x.'],
        [4, 'x...x...'],
    ])('fills every %i steps', (interval, expected) => {
        expect(formatPattern(fillPattern(parsePattern('.x....x.'), interval))).toBe(expected);
    });

    it('keeps the length when clearing', () => {
        expect(formatPattern(clearPattern(parsePattern('x.x')))).toBe('...');
    });

    it('ignores hidden steps when marking a page', () => {
        const pattern = updateStep({ ...EMPTY_PATTERN, length: 20 }, 24, { on: true });
        expect(hasStepsOnPage(pattern, 1)).toBe(false);
        expect(hasStepsOnPage({ ...pattern, length: 25 }, 1)).toBe(true);
    });

    it('keeps the duration and the beats when switching to triplets', () => {
        expect(formatPattern(setTripletFeel(parsePattern('x...x.xx'), true))).toBe('x.....x..x.x');
    });

    it('restores a straight pattern after switching to triplets and back', () => {
        const pattern = parsePattern('xx.xxxx..x.x...x');
        expect(setTripletFeel(setTripletFeel(pattern, true), false)).toEqual(pattern);
    });

    it('gives a valid pattern after any sequence of edits', () => {
        const editArbitrary = fc.oneof(
            fc.nat(63).map(
                (index): PatternEdit =>
                    (pattern) =>
                        updateStep(pattern, index, { on: true }),
            ),
            fc
                .integer({ min: 1, max: 64 })
                .map((length): PatternEdit => (pattern) => ({ ...pattern, length })),
            fc.constantFrom<PatternEdit>(
                doublePattern,
                (pattern) => shiftPattern(pattern, -1),
                (pattern) => fillPattern(pattern, 2),
                (pattern) => setTripletFeel(pattern, !pattern.triplet),
            ),
        );
        fc.assert(
            fc.property(fc.array(editArbitrary, { minLength: 20, maxLength: 40 }), (edits) => {
                const pattern = edits.reduce((current, edit) => edit(current), EMPTY_PATTERN);
                expect(patternSchema.safeParse(pattern).error).toBeUndefined();
            }),
            { seed: 1, numRuns: 200 },
        );
    });
});
