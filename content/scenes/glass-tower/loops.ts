import { defineLoop } from '../../compose/loop';
import { FELT_PIANO } from '../../instruments/keys';
import { SOFT_FLUTE } from '../../instruments/leads';
import { CHOIR_PAD } from '../../instruments/pads';
import { GLASS_BELL } from '../../instruments/plucks';

export const TIMING = { bpm: 144, swing: 0 };

const BELLS = `
    X_o_ o_x_ o_o_ x_o_ : F#5 D5 B4 G5 D5 B4 F#5 D5
    X_o_ o_x_ o_o_ x_o_ : F#5 D5 B4 B5 F#5 D5 C#5 D5
    X_o_ o_x_ o_o_ x_o_ : G5 E5 B4 B5 E5 B4 G5 E5
    X_o_ o_x_ o_o_ x_o_ : F#5 C#5 A#4 A#5 F#5 C#5 E5 C#5`;

const CHORDS = `
    X___ ____ ____ ____ : B3+D4+F#4  | ____ ____ ____ ____
    x___ ____ ____ ____ : B3+E4+G4   | x___ ____ ____ ____ : A#3+C#4+F#4`;

const FLUTE = `
    X___ ____ __ox x___ : B5 C#6 D6 C#6 | x___ ____ .... .... : F#5
    x___ __x_ x___ __o_ : G5 B5 E6 D6   | X___ ____ __.. .... : C#6
    X___ ____ __ox x___ : B5 C#6 D6 E6  | X___ __x_ ____ .... : F#6 D6
    x___ __x_ x___ __o_ : E6 B5 G5 B5   | x___ ____ x___ .... : A#5 F#5`;

export const LOOPS = [
    defineLoop('Glass Tower Bells', {
        ...TIMING,
        bars: 4,
        layers: [
            { source: GLASS_BELL, levelDb: 0, chorusGain: 0.4, phrase: BELLS },
            { source: FELT_PIANO, levelDb: -1, strumSeconds: 0.015, phrase: CHORDS },
        ],
    }),
    defineLoop('Glass Tower Choir', {
        ...TIMING,
        bars: 4,
        layers: [{ source: CHOIR_PAD, levelDb: 0, highPassHz: 200, phrase: CHORDS }],
    }),
    defineLoop('Glass Tower Flute', {
        ...TIMING,
        bars: 8,
        layers: [{ source: SOFT_FLUTE, levelDb: 0, highPassHz: 400, phrase: FLUTE }],
    }),
];
