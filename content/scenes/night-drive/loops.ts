import { defineLoop } from '../../compose/loop';
import { appendFill, REST } from '../../compose/notation';
import { SAW_LEAD } from '../../instruments/leads';
import { SYNTH_BRASS, WARM_PAD } from '../../instruments/pads';

export const TIMING = { bpm: 100, swing: 0 };

const PAD = `
    X___ ____ ____ ____ : G3+B3+E4+G4
    X___ ____ ____ ____ : A3+D4+F#4+B4
    X___ ____ ____ ____ : B3+E4+G4+B4
    X___ ____ ____ ____ : B3+D4+G4+A4`;

const LEAD = `
    X___ __x_ x___ x_x_ : B4 G4 E5 D5 B4
    X___ ____ __.. o_x_ : A4 F#4 A4
    X___ __x_ x___ x_x_ : B4 G4 E5 F#5 G5
    X___ ____ ____ .... : D5
    X___ __x_ x___ x_x_ : G5 E5 B5 A5 G5
    X___ __x_ x___ __x_ : F#5 D5 A5 F#5
    X___ x_x_ x___ __x_ : G5 F#5 D5 E5 B4
    X___ ____ x___ .... : D5 B4`;

// The brass answers in the bars where the lead holds a note.
const BRASS = `
    X__. .... .... .... : E4+G4+C5
    .... ..x. .x.. X__. : D4+F#4+A4
    X__. .... .... .... : E4+G4+B4
    .... ..x. .x.. X_x_ : D4+G4+B4 D4+G4+B4 D4+G4+B4 D4+A4+D5`;

export const LOOPS = [
    defineLoop('Night Drive Drums', {
        ...TIMING,
        bars: 4,
        drive: 1.3,
        layers: [
            { source: 'Punch Kick', levelDb: 0, maxSeconds: 0.24, phrase: 'X... x... X... x...' },
            { source: 'Gated Snare', levelDb: -1, phrase: '.... X... .... X...' },
            {
                source: 'Tap Hat',
                levelDb: -12,
                pan: -0.25,
                phrase: appendFill('o.x. o.x. o.x. o.xo', 'o.x. o.x. o... ....'),
            },
            {
                source: 'Machine High Tom',
                levelDb: -4,
                pan: -0.5,
                phrase: appendFill(REST, '.... .... ..xo ....'),
            },
            {
                source: 'Machine Low Tom',
                levelDb: -3,
                pan: 0.5,
                phrase: appendFill(REST, '.... .... .... ..xx'),
            },
        ],
    }),
    defineLoop('Night Drive Pad', {
        ...TIMING,
        bars: 4,
        layers: [{ source: WARM_PAD, levelDb: 0, highPassHz: 200, duckDepth: 0.45, phrase: PAD }],
    }),
    defineLoop('Night Drive Lead', {
        ...TIMING,
        bars: 8,
        layers: [{ source: SAW_LEAD, levelDb: 0, phrase: LEAD }],
    }),
    defineLoop('Night Drive Brass', {
        ...TIMING,
        bars: 4,
        layers: [{ source: SYNTH_BRASS, levelDb: 0, highPassHz: 250, phrase: BRASS }],
    }),
];
