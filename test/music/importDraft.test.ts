import { soundSchema } from '@/music/sample';
import {
    createImportDraft,
    createImportedSound,
    getDraftTiming,
    needsTrim,
} from '@/music/samples/importDraft';
import { getBarsSeconds } from '@/music/samples/loops';
import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

function createInfo(seconds, acid = null) {
    const frames = Math.max(1, Math.round(seconds * 44_100));
    return { hash: 'a'.repeat(64), sampleRate: 44_100, bitDepth: 16, channels: 2, frames, acid };
}

describe('counting bars', () => {
    test.each([
        [1, 1],
        [2.8, 2],
        [3, 4],
        [6, 8],
        [8.02, 8],
    ])('%d bars at the scene tempo become %d', (exactBars, expectedBars) => {
        const draft = createImportDraft('loop.wav', createInfo(exactBars * 2), 120);
        expect([draft.bars, needsTrim(draft)]).toEqual([expectedBars, false]);
    });

    test.each([10, 12])('%d bars are trimmed to 8 at an unchanged rate', (exactBars) => {
        const draft = createImportDraft('take.wav', createInfo(exactBars * 2), 120);
        expect(needsTrim(draft)).toBe(true);
        expect(getDraftTiming(draft)).toEqual({ kind: 'loop', bars: 8, sourceBpm: 120 });
    });

    test.each([
        ['Drums_85bpm.wav', 85, 4, 140],
        ['128 keys 90 Cm.wav', 90, 8, 120],
    ])('%s takes the tempo in its name that fits', (fileName, bpm, bars, sceneBpm) => {
        const draft = createImportDraft(fileName, createInfo(getBarsSeconds(bars, bpm)), sceneBpm);
        expect(draft).toMatchObject({ kind: 'loop', bpm, bars });
    });

    test('an ACID tempo outranks the file name', () => {
        const info = createInfo(getBarsSeconds(2, 70), {
            bpm: 140,
            beatCount: 16,
            isOneShot: false,
        });
        expect(createImportDraft('beat 70.wav', info, 120)).toMatchObject({ bpm: 140, bars: 4 });
    });

    test('a stated tempo that does not fit the length is ignored', () => {
        expect(createImportDraft('loop 99.wav', createInfo(4), 120).bpm).toBe(120);
    });
});

describe('the preselected kind', () => {
    test.each([
        ['KICK É.WAV', 0.4, null, 'oneShot'],
        ['Crash 02.wav', 4, null, 'oneShot'],
        ['boom.wav', 2, { bpm: 120, beatCount: 0, isOneShot: true }, 'oneShot'],
        ['interview.wav', 300, null, 'oneShot'],
        ['drums.wav', 8, null, 'loop'],
        ['funk break.wav', 5.3, null, 'loop'],
    ])('of %s (%d s) is right', (fileName, seconds, acid, expectedKind) => {
        expect(createImportDraft(fileName, createInfo(seconds, acid), 120).kind).toBe(expectedKind);
    });
});

test('any file name, length and kind give a valid sound', () => {
    const property = fc.property(
        fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
        fc.double({ min: 0, max: 600, noNaN: true }),
        fc.constantFrom('loop', 'oneShot'),
        (fileName, seconds, kind) => {
            const info = createInfo(seconds);
            const draft = { ...createImportDraft(fileName, info, 120), kind };
            expect(
                soundSchema.safeParse(createImportedSound(draft, info, 'imported')).error,
            ).toBeUndefined();
        },
    );
    fc.assert(property, { seed: 3 });
});
