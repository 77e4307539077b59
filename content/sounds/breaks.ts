/** Dry drum breaks with a distinct hit on most eighth notes, so that they slice cleanly. */
import { defineLoop } from '../compose/loop';

export const CELLAR_BREAK = defineLoop('Cellar Break', {
    bpm: 96,
    swing: 12,
    bars: 2,
    drive: 2,
    layers: [
        {
            source: 'Studio Kick',
            levelDb: 0,
            maxSeconds: 0.25,
            phrase: 'X.o. ...o ..x. .... | X... ...o .ox. ...o',
        },
        { source: 'Studio Snare', levelDb: 0, phrase: '.... X... .... X... | .... X... .... ..X.' },
        { source: 'Soft Snare', levelDb: -11, phrase: '.... .... .x.. ...o | ..o. .... ...o x...' },
        { source: 'Studio Hat', levelDb: -10, phrase: 'x.o. x.o. x.o. x.o. | x.o. x... x.o. x.o.' },
        {
            source: 'Studio Open Hat',
            levelDb: -10,
            maxSeconds: 0.32,
            phrase: '.... .... .... .... | .... ..x. .... ....',
        },
    ],
});

export const RUNNER_BREAK = defineLoop('Runner Break', {
    bpm: 160,
    swing: 0,
    bars: 2,
    drive: 2.4,
    layers: [
        {
            source: 'Heavy Kick',
            levelDb: -1,
            tuneSemitones: 2,
            phrase: 'X... .... ..x. .... | X.o. .... ..xo ....',
        },
        { source: 'Studio Snare', levelDb: 0, tuneSemitones: 3, phrase: '.... X... .... X...' },
        {
            source: 'Soft Snare',
            levelDb: -8,
            tuneSemitones: 3,
            phrase: '.... ...x .o.. .... | .... ...x .o.. ..ox',
        },
        { source: 'Bronze Hat', levelDb: -9, phrase: 'x.x. o.x. x.o. o.x.' },
        { source: 'Light Ride', levelDb: -15, maxSeconds: 0.3, phrase: 'x.o. x.o. x.o. x.o.' },
    ],
});
