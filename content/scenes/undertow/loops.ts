import { defineLoop } from '../../compose/loop';
import { appendFill } from '../../compose/notation';
import { GROWL_BASS } from '../../instruments/basses';
import { BRIGHT_PIANO, FELT_PIANO } from '../../instruments/keys';
import { OH_VOICE } from '../../instruments/leads';
import { GLASS_PAD } from '../../instruments/pads';

export const TIMING = { bpm: 172, swing: 0 };

const BASS = `
    X___ ____ __x_ ____ : Bb1 | ____ __.. x___ x___ : Db2 C2
    X___ ____ __x_ ____ : F1  | ____ __.. x___ x___ : Ab1 C2
    X___ ____ __x_ ____ : Db2 | ____ __.. x___ x___ : Ab1 Db2
    X___ ____ __x_ ____ : Eb2 | ____ ..x_ __x_ x___ : Eb2 C2 Ab1`;

const PIANO_CHORDS = `
    X___ ____ ____ ____ : Bb3+Db4+F4+Ab4 | ____ __o_ ____ ____ : Db4+F4+C5
    X___ ____ ____ ____ : Ab3+C4+Eb4+G4  | ____ __o_ ____ ____ : C4+Eb4+Ab4
    X___ ____ ____ ____ : Ab3+C4+F4+Ab4  | ____ __o_ ____ ____ : Db4+F4+C5
    X___ ____ ____ ____ : G3+Bb3+F4+G4   | ____ __o_ ____ ____ : Eb4+G4+Bb4`;

const PIANO_MELODY = `
    x___ __o_ ____ x___ : F5 C5 Db5  | ____ ____ ..o_ x___ : Eb5 F5
    X___ __o_ ____ x___ : G5 Ab5 C5  | ____ ____ .... ....
    x___ __o_ ____ x___ : F5 C5 Eb5  | ____ ____ ..o_ x___ : F5 Ab5
    X___ __o_ ____ x___ : Bb5 G5 Eb5 | ____ ____ .... ....`;

// The voice sings in the bars where the piano melody rests.
const VOICE = `
    o___ __.. .... .... : F4 | .... .... .... ....
    .... .... .... ....      | x_x_ X___ __x_ ____ : Ab4 Bb4 C5 Ab4
    o___ ____ .... .... : F4 | .... .... .... ....
    .... .... .... ....      | x_x_ X___ x_x_ ____ : Bb4 C5 Eb5 C5 Bb4`;

const PAD = `
    x___ ____ ____ ____ : F4+Ab4+Db5 | ____ ____ ____ ____
    x___ ____ ____ ____ : F4+Ab4+C5  | ____ ____ ____ ____
    x___ ____ ____ ____ : F4+Ab4+Eb5 | ____ ____ ____ ____
    x___ ____ ____ ____ : G4+Bb4+Eb5 | ____ ____ ____ ____`;

export const LOOPS = [
    defineLoop('Undertow Drums', {
        ...TIMING,
        bars: 4,
        drive: 1.5,
        layers: [
            {
                source: 'Tight Kick',
                levelDb: 0,
                phrase: appendFill('X... .... ..X. ....', 'X... ..x. ..X. ....'),
            },
            {
                source: 'Tight Snare',
                levelDb: -1,
                phrase: appendFill('.... X... .... X...', '.... X... .... X..-'),
            },
            { source: 'Crack Snare', levelDb: -5, maxSeconds: 0.16, phrase: '.... X... .... X...' },
            { source: 'Crisp Hat', levelDb: -11, pan: -0.2, phrase: 'x.x. o.x- x.o. o.x-' },
            {
                source: 'Jazz Ride',
                levelDb: -17,
                pan: 0.4,
                highPassHz: 2500,
                phrase: 'x... x... x... x.o.',
            },
        ],
    }),
    defineLoop('Undertow Bass', {
        ...TIMING,
        bars: 8,
        layers: [{ source: GROWL_BASS, levelDb: 0, phrase: BASS }],
    }),
    defineLoop('Undertow Piano', {
        ...TIMING,
        bars: 8,
        drive: 1.2,
        layers: [
            {
                source: FELT_PIANO,
                levelDb: 0,
                pan: -0.25,
                strumSeconds: 0.014,
                phrase: PIANO_CHORDS,
            },
            { source: BRIGHT_PIANO, levelDb: -1, pan: 0.25, phrase: PIANO_MELODY },
        ],
    }),
    defineLoop('Undertow Voice', {
        ...TIMING,
        bars: 8,
        layers: [{ source: OH_VOICE, levelDb: 0, phrase: VOICE }],
    }),
    defineLoop('Undertow Pad', {
        ...TIMING,
        bars: 8,
        layers: [{ source: GLASS_PAD, levelDb: 0, highPassHz: 300, phrase: PAD }],
    }),
];
