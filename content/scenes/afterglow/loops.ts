import { defineLoop } from '../../compose/loop';
import { appendFill } from '../../compose/notation';
import { DEEP_BASS } from '../../instruments/basses';
import { TINE_PIANO } from '../../instruments/keys';
import { POLY_STAB, STRING_PAD } from '../../instruments/pads';
import { HOLLOW_PLUCK, KALIMBA } from '../../instruments/plucks';

export const TIMING = { bpm: 120, swing: 0 };

// Rootless voicings: the bass has the roots, and one inner voice falls a step in each change.
const C_MINOR_9 = 'Bb3+D4+Eb4+G4';
const A_FLAT_MAJOR_9 = 'Bb3+C4+Eb4+G4';
const F_MINOR_9 = 'Ab3+C4+Eb4+G4';
const G_MINOR_7 = 'Bb3+D4+F4+Bb4';

const CHORDS = `
    X__x _..o ..x_ _.o. : ${C_MINOR_9}
    x__x _..o ..x_ .x_. : ${A_FLAT_MAJOR_9}
    X__x _..o ..x_ _.o. : ${F_MINOR_9}
    x__x _.x_ ..o. x_o. : ${G_MINOR_7}`;

// Odd bars call and even bars answer. The second half climbs to the peak in bar 6.
const HOOK = `
    X_.x _.x_ ..o. x_.. : G5 Eb5 D5 Bb4 C5
    .... ..o. x_.x _.x_ : Bb4 C5 Eb5 F5
    X_.x _.x_ ..o. x_.. : G5 Eb5 C5 Bb4 C5
    .... ..o. x_.x __.. : C5 D5 Bb4
    X_.x _.x_ ..o. x_.. : G5 Eb5 D5 Bb4 C5
    .... ..o. x_.x _.X_ : C5 Eb5 G5 Bb5
    X_.x _.x_ ..o. x_.. : Ab5 G5 Eb5 F5 G5
    ..x_ .x_. x___ ..o. : F5 D5 Bb4 D5`;

export const LOOPS = [
    defineLoop('Afterglow Drums', {
        ...TIMING,
        bars: 4,
        drive: 1.3,
        layers: [
            {
                source: 'Punch Kick',
                levelDb: 0,
                phrase: appendFill('X... X... X... X...', 'X... X... X... X..-'),
            },
            {
                source: 'Wide Clap',
                levelDb: -4,
                reverb: { decaySeconds: 0.7, levelDb: -14 },
                phrase: appendFill('.... X... .... X...', '.... X... .... X.-o'),
            },
            {
                source: 'Crisp Open Hat',
                levelDb: -9,
                maxSeconds: 0.2,
                pan: 0.1,
                phrase: '..x. ..x. ..x. ..x.',
            },
            {
                source: 'Studio Hat',
                levelDb: -16,
                pan: -0.3,
                phrase: 'o-.x o-.o o-.x o-.o | o-.x o-.o o-.x ox.x',
            },
        ],
    }),
    defineLoop('Afterglow Bass', {
        ...TIMING,
        bars: 4,
        layers: [
            {
                source: DEEP_BASS,
                levelDb: 0,
                duckDepth: 0.55,
                phrase: `
                    x_.x ..X_ ..x. .ox. : C2 C2 C2 G2 Bb1 C2
                    x_.x ..X_ ..x. .ox. : Ab1 Ab1 Ab1 Eb2 Ab2 G1
                    x_.x ..X_ ..x. .ox. : F1 F2 F2 C2 Eb2 F2
                    x_.x ..X_ ..xo ..X_ : G1 G1 G2 D2 F2 Bb1`,
            },
        ],
    }),
    defineLoop('Afterglow Chords', {
        ...TIMING,
        bars: 4,
        layers: [
            {
                source: TINE_PIANO,
                levelDb: 0,
                phrase: CHORDS,
                highPassHz: 160,
                strumSeconds: 0.003,
                chorusGain: 0.5,
                duckDepth: 0.35,
            },
            {
                source: POLY_STAB,
                levelDb: -1,
                phrase: CHORDS,
                highPassHz: 300,
                echo: { beats: 0.75, feedback: 0.3 },
                duckDepth: 0.35,
            },
        ],
    }),
    defineLoop('Afterglow Hook', {
        ...TIMING,
        bars: 8,
        layers: [
            { source: HOLLOW_PLUCK, levelDb: 0, phrase: HOOK },
            { source: KALIMBA, levelDb: -5, phrase: HOOK },
        ],
    }),
    defineLoop('Afterglow Congas', {
        ...TIMING,
        bars: 2,
        layers: [
            {
                source: 'High Conga',
                levelDb: 0,
                pan: 0.35,
                phrase: '...x ..o. .... ..xo | ...x ..o. .-.x ....',
            },
            {
                source: 'Low Conga',
                levelDb: -1,
                pan: -0.3,
                phrase: '.... ...x ..x. .... | .... ...x .... .ox.',
            },
            {
                source: 'Conga Slap',
                levelDb: -3,
                pan: 0.15,
                phrase: 'o-.. .-.. .x.. -... | o-.. .x.. ..x. -...',
            },
            { source: 'Shaker', levelDb: -6, pan: -0.5, phrase: 'o-xo o-xo o-xo o-Xo' },
        ],
    }),
    defineLoop('Afterglow Strings', {
        ...TIMING,
        bars: 4,
        layers: [
            {
                source: STRING_PAD,
                levelDb: 0,
                highPassHz: 300,
                duckDepth: 0.6,
                phrase: `
                    x___ ____ ____ ____ : G4+Eb5+Bb5
                    x___ ____ ____ ____ : Ab4+Eb5+C6
                    x___ ____ ____ ____ : Ab4+F5+C6
                    x___ ____ ____ ____ : Bb4+F5+D6`,
            },
        ],
    }),
];
