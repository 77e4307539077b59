import { defineLoop } from '../../compose/loop';
import { ORGAN_BASS } from '../../instruments/basses';
import { REED_PIANO } from '../../instruments/keys';
import { MARIMBA, NYLON_GUITAR } from '../../instruments/plucks';

export const TIMING = { bpm: 105, swing: 10 };

const BASS = `
    X__x __.. ..o. x_o. : Bb1 Bb1 F2 Bb2 Bb1
    X__x __.. ..o. x_o. : C2 C2 G2 E2 C2
    X__x __.. ..o. x_o. : A1 A1 E2 A2 C2
    X__x __.. .ox. x.xo : D2 D2 A2 F2 D2 C2 A1`;

const GUITAR = `
    X__x __x_ .ox_ x_o_ : Bb3+F4 D4+A4 F4+D5 Bb3 D4+A4 F4 D4
    X__x __x_ .ox_ x_o_ : C4+G4 E4+C5 G4+E5 C4 E4+C5 G4 E4
    X__x __x_ .ox_ x_o_ : A3+G4 E4+C5 G4+E5 A3 E4+C5 A4 G4
    X__x __x_ .oxo x_o_ : D4+A4 F4+C5 A4+F5 D4 F4+D5 C5 A4 F4`;

const MELODY = `
    x.ox ..X. .... .... : F5 G5 A5 F5+D6
    ..x. ox.o x... .... : E5+C6 A5 G5 E5 G5
    x.ox ..X. .... ..o. : E5 G5 A5 E5+C6 A5
    x..o ..x. x... .... : G5 F5 C5 D5+F5`;

const KEYS = `
    x___ __o_ ____ .... : A3+D4+F4
    x___ __o_ ____ ..-. : G3+C4+E4
    x___ __o_ ____ .... : G3+C4+E4+A4
    x___ __o_ ____ ..-. : A3+C4+F4+A4`;

export const LOOPS = [
    defineLoop('Sun Market Drums', {
        ...TIMING,
        bars: 2,
        drive: 1.3,
        layers: [
            {
                source: 'Round Kick',
                levelDb: 0,
                maxSeconds: 0.26,
                phrase: 'X... x... X... x... | X... x... X..o ..x.',
            },
            {
                source: 'Rim Click',
                levelDb: -5,
                pan: 0.1,
                phrase: '...X ..X. ..x. X... | ...X ..X. ...x .x.o',
            },
            { source: 'Dry Snap', levelDb: -8, pan: -0.2, phrase: '.... ..x. .... x...' },
            { source: 'Shaker', levelDb: -10, pan: -0.35, phrase: 'x-oX -ox- x-oX -oxo' },
        ],
    }),
    defineLoop('Sun Market Bass', {
        ...TIMING,
        bars: 4,
        layers: [{ source: ORGAN_BASS, levelDb: 0, duckDepth: 0.4, phrase: BASS }],
    }),
    defineLoop('Sun Market Guitar', {
        ...TIMING,
        bars: 4,
        layers: [
            {
                source: NYLON_GUITAR,
                levelDb: 0,
                strumSeconds: 0.009,
                highPassHz: 260,
                chorusGain: 0.3,
                phrase: GUITAR,
            },
        ],
    }),
    defineLoop('Sun Market Marimba', {
        ...TIMING,
        bars: 4,
        drive: 1.3,
        layers: [{ source: MARIMBA, levelDb: 0, phrase: MELODY }],
    }),
    defineLoop('Sun Market Keys', {
        ...TIMING,
        bars: 4,
        layers: [
            { source: REED_PIANO, levelDb: 0, strumSeconds: 0.006, highPassHz: 180, phrase: KEYS },
        ],
    }),
    defineLoop('Sun Market Congas', {
        ...TIMING,
        bars: 2,
        layers: [
            { source: 'Conga Slap', levelDb: -2, pan: 0.3, phrase: '--x. -... --x. -...' },
            {
                source: 'High Conga',
                levelDb: 0,
                pan: 0.45,
                phrase: '.... ..xo .... ..xx | .... ..xo .... .x..',
            },
            {
                source: 'Low Conga',
                levelDb: -1,
                pan: -0.3,
                tuneSemitones: -2,
                phrase: '.... .... ...x .... | .... .... ...x ..xo',
            },
        ],
    }),
];
