import { defineLoop } from '../../compose/loop';
import { appendFill, REST } from '../../compose/notation';
import { FINGER_BASS } from '../../instruments/basses';
import { BRIGHT_PIANO, DRAWBAR_ORGAN } from '../../instruments/keys';
import { REED_LEAD } from '../../instruments/leads';
import { SYNTH_BRASS } from '../../instruments/pads';
import { MUTED_GUITAR } from '../../instruments/plucks';

export const TIMING = { bpm: 75, swing: 24 };

const CHORDS = ['E4+A4+C5', 'F4+A4+D5', 'E4+A4+C5', 'E4+G4+B4'];
const LOW_CHORDS = ['A3+C4+E4', 'A3+D4+F4', 'A3+C4+E4', 'G3+B3+E4'];

const SKANK = CHORDS.map((chord) => `..X. ..x. ..X. ..x- : ${chord}`).join('|');
const BUBBLE = LOW_CHORDS.map((chord) => `.o.x .o.x .o.x .o.x : ${chord}`).join('|');

const BASS = `
    X_.x x_x_ ..x_ x_.. : A1 A1 C2 E2 C2 A1
    X_.x x_x_ .... .oxo : D2 D2 F2 D2 A1 C2 B1
    X_.x x_x_ ..x_ x_.. : A1 A1 C2 E2 G2 A2
    X_.x x_x_ ..x_ x_o_ : E2 E2 D2 B1 G1 B1 G1`;

const REED = `
    x__o x_x_ X___ _... : E5 D5 C5 D5 E5
    ..ox x__o x___ .... : D5 F5 A5 F5 D5
    x__o x_x_ X__x x_.. : E5 D5 C5 A4 C5 D5 C5
    x___ _.o_ x___ .... : B4 G4 E4`;

// The horns answer the ends of the reed's phrases.
const HORNS = `
    X_.. .... .... .... : A3+E4+A4
    .... .... .... xox_ : F4+A4 F4+A4 D4+G4
    X_.. .... .... .... : C4+E4
    .... .... ...o x_xx : B3+E4 D4+G4 E4+B4 D4+G4`;

export const LOOPS = [
    defineLoop('Low Tide Drums', {
        ...TIMING,
        bars: 4,
        drive: 1.5,
        layers: [
            { source: 'Studio Kick', levelDb: 0, maxSeconds: 0.3, phrase: '.... X... .... X...' },
            {
                source: 'Rim Click',
                levelDb: -3,
                phrase: '.... X... .... X... | .... X..o ..o. X...',
            },
            {
                source: 'Studio Hat',
                levelDb: -7,
                pan: -0.25,
                phrase: 'o-x- o-xo o-x- o-xo | o-x- o-xo o-x- o-..',
            },
            {
                source: 'Studio Open Hat',
                levelDb: -11,
                pan: -0.25,
                maxSeconds: 0.4,
                phrase: `${REST} | .... .... .... ..x.`,
            },
            {
                source: 'Studio Snare',
                levelDb: -4,
                tuneSemitones: 4,
                phrase: appendFill(REST, '.... .... .... .oxo'),
            },
        ],
    }),
    defineLoop('Low Tide Bass', {
        ...TIMING,
        bars: 4,
        drive: 1.4,
        layers: [{ source: FINGER_BASS, levelDb: 0, phrase: BASS }],
    }),
    defineLoop('Low Tide Skank', {
        ...TIMING,
        bars: 4,
        layers: [
            { source: BRIGHT_PIANO, levelDb: -2, pan: -0.4, highPassHz: 500, phrase: SKANK },
            {
                source: MUTED_GUITAR,
                levelDb: 0,
                pan: 0.4,
                highPassHz: 900,
                strumSeconds: 0.007,
                phrase: SKANK,
            },
        ],
    }),
    defineLoop('Low Tide Reed', {
        ...TIMING,
        bars: 4,
        layers: [{ source: REED_LEAD, levelDb: 0, phrase: REED }],
    }),
    defineLoop('Low Tide Organ', {
        ...TIMING,
        bars: 4,
        layers: [{ source: DRAWBAR_ORGAN, levelDb: 0, highPassHz: 240, phrase: BUBBLE }],
    }),
    defineLoop('Low Tide Horns', {
        ...TIMING,
        bars: 4,
        layers: [{ source: SYNTH_BRASS, levelDb: 0, highPassHz: 280, phrase: HORNS }],
    }),
];
