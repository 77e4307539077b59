import { defineLoop } from '../../compose/loop';
import { ACID_BASS, SUB_BASS } from '../../instruments/basses';
import { CHOIR_PAD, DUB_STAB } from '../../instruments/pads';

export const TIMING = { bpm: 132, swing: 0 };

// Velocity opens the filter, so the line brightens over its four bars.
const ACID = `
    o.-x .-o. x-.o -.x- : G2 G2 G3 G2 G2 Ab2 G2 F3 G2 Bb2 G2
    o.ox .ox. xo.x o.xo : G2 G2 G3 G2 G2 Ab2 G2 F3 G2 D3 F2
    x.oX .ox. Xo.x o.Xo : G2 G2 G3 G2 G2 Ab2 G2 F3 G2 Bb2 G2
    x.xX .xX. Xx.X xXXx : G2 G2 G3 G2 Bb3 Ab3 G2 F3 G2 G3 D3 Ab2`;

const CHORDS = `
    o..X .... ..x. .... : G3+Bb3+D4+G4
    ...X .... .... .o..  : G3+Bb3+D4+G4
    o..X .... ..x. .... : G3+Bb3+D4+G4
    ...X ..o. .... ..x. : G3+Bb3+D4+G4 G3+Bb3+D4+G4 Ab3+C4+Eb4+G4`;

const DRONE = `
    x___ ____ ____ ____ : G3+D4+G4+D5 | ____ ____ ____ ____
    x___ ____ ____ ____ : G3+F4+Bb4+D5 | x___ ____ ____ ____ : G3+Eb4+Bb4+Eb5`;

export const LOOPS = [
    defineLoop('Concrete Rumble', {
        ...TIMING,
        bars: 2,
        drive: 1.6,
        layers: [
            { source: SUB_BASS, levelDb: 0, duckDepth: 0.9, phrase: '.oXx .oXx .oXx .oXx : G1' },
            {
                source: 'Machine Low Tom',
                levelDb: -5,
                maxSeconds: 0.2,
                phrase: '...x ..o. ...x .... | ...x ..o. ...x .ox.',
            },
        ],
    }),
    defineLoop('Concrete Acid', {
        ...TIMING,
        bars: 4,
        drive: 2,
        layers: [{ source: ACID_BASS, levelDb: 0, highPassHz: 140, phrase: ACID }],
    }),
    defineLoop('Concrete Chords', {
        ...TIMING,
        bars: 4,
        drive: 2,
        layers: [
            {
                source: DUB_STAB,
                levelDb: 0,
                highPassHz: 240,
                echo: { beats: 0.75, feedback: 0.6 },
                reverb: { decaySeconds: 2.4, levelDb: -9 },
                phrase: CHORDS,
            },
        ],
    }),
    defineLoop('Concrete Drone', {
        ...TIMING,
        bars: 4,
        layers: [{ source: CHOIR_PAD, levelDb: 0, highPassHz: 250, duckDepth: 0.6, phrase: DRONE }],
    }),
];
