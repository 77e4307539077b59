import { parseNote, parsePhrase } from '@content/compose/notation';
import { expect, test } from '@jest/globals';

test.each([
    ['C4', 60],
    ['A4', 69],
    ['Eb3', 51],
    ['F#1', 30],
])('%s is MIDI note %i', (text, expectedNote) => {
    expect(parseNote(text)).toBe(expectedNote);
});

test('a hold lengthens the previous note across a bar line', () => {
    const { hits } = parsePhrase('.... .... .... ..x_ | __.. .... .... ....');

    expect(hits).toMatchObject([{ stepIndex: 14, stepCount: 4 }]);
});

test('the last pitch of a bar repeats', () => {
    const { hits } = parsePhrase('x... x... x... .... : C4 E4+G4');

    expect(hits.map((hit) => hit.notes)).toEqual([[60], [64, 67], [64, 67]]);
});

test('a number sign selects a slice', () => {
    expect(parsePhrase('x... .... .... .... : #3').hits).toMatchObject([{ notes: [], sliceId: 3 }]);
});

test.each([
    ['x... .... ....', 'Expected 16 steps'],
    ['x._. .... .... ....', 'Unexpected symbol "_"'],
    ['z... .... .... ....', 'Unexpected symbol "z"'],
    ['x... .... .... .... : C4 D4', 'More pitches than hits'],
    ['x... .... .... .... : H4', 'Expected a note'],
])('"%s" is rejected', (phrase, expectedMessage) => {
    expect(() => parsePhrase(phrase)).toThrow(expectedMessage);
});
