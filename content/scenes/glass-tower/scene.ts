/** Half-time trap in B harmonic minor: Bm for two bars, Em, F♯. */
import { DOTTED_ECHO, HALL, OPEN_FILTER, WARM_DRIVE } from '../../compose/effects';
import { appendFill, REST } from '../../compose/notation';
import type { SceneSpec } from '../../compose/sceneSpec';
import { LOOPS, TIMING } from './loops';

const BASS = {
    A: `x... ..x. .... x... : B1 | ..x. .... ..o. x... : B1 B2 F#2
        x... ..x. .... x... : E2 E2 G1 | x... .... ..x. ..o. : F#1 F#2 A#1`,
    B: `x... ..x. ...o x... : B1 B1 B2 B1 | ..x. ..o. ..o. x.o. : B1 D2 B2 F#2 D2
        x... ..x. ...o x... : E2 E2 E3 G1 | x... ..o. ..x. o.o. : F#1 C#2 F#2 G2 A#1`,
    C: `x... .... .... .... : B1 | ${REST} | x... .... .... .... : E2 | x... .... .... .... : F#1`,
};

const KICK = {
    A: 'x... ..x. .... x... | ..x. .... .... x... | x... ..x. .... x... | x... .... ..x. ....',
    C: `x... .... .... .... | ${REST}`,
};

const HATS = {
    A: 'x.o. x.o. x.o. x.22 | x.o. x.o. x.33 x.o.',
    B: 'x.oo x.o. x.22 x.o. | x.o. 333. x.o. xo44 | x.oo x.o. x.o2 x.o. | x.22 x.o. 3333 x.44',
    C: 'x... o... x... o.o.',
    D: appendFill('xoxo xoxo xoxo xo22', '2222 3333 4444 ....'),
};

const SNARE = {
    A: `.... .... .... ..o. | .-.. .... .... .... | .... .... .... ..o. | .-.. .... ...o .ox2`,
    D: `o... o... o... o... | o... o... o.-. o.-. | o.o. o.o. o.o. o.o. | xoxo xx22 33x. ....`,
};

export const GLASS_TOWER: SceneSpec = {
    id: 'glass-tower',
    name: 'Glass Tower',
    ...TIMING,
    sounds: LOOPS,
    effectSlots: [HALL, DOTTED_ECHO, OPEN_FILTER, WARM_DRIVE],
    pads: [
        {
            name: 'Kick',
            role: 'drums',
            sound: 'Tight Kick',
            levelDb: -1,
            playMode: 'loop',
            edits: { tuneSemis: -1 },
            sends: [0, 0, 1, 0],
            patterns: KICK,
        },
        {
            name: 'Bass',
            role: 'bass',
            sound: 'Boom Bass',
            levelDb: -1,
            playMode: 'loop',
            sends: [0, 0, 0.7, 0.3],
            patterns: BASS,
        },
        {
            name: 'Bells',
            role: 'chords',
            sound: 'Glass Tower Bells',
            levelDb: -3,
            playMode: 'loop',
            sends: [0.4, 0.1, 1, 0],
        },
        {
            name: 'Flute',
            role: 'melody',
            sound: 'Glass Tower Flute',
            levelDb: -7.5,
            playMode: 'loop',
            sends: [0.5, 0.35, 1, 0],
        },
        {
            name: 'Hats',
            role: 'cymbals',
            sound: 'Machine Hat',
            levelDb: -8.5,
            playMode: 'loop',
            pan: -0.15,
            sends: [0.04, 0, 1, 0],
            patterns: HATS,
        },
        {
            name: 'Clap',
            role: 'snare',
            sound: 'Tight Clap',
            levelDb: -0.5,
            playMode: 'loop',
            sends: [0.2, 0, 1, 0],
            patterns: { A: '.... .... x... ....' },
        },
        {
            name: 'Snare',
            role: 'snare',
            sound: 'Tight Snare',
            levelDb: -4,
            playMode: 'loop',
            pan: 0.15,
            edits: { tuneSemis: 2 },
            sends: [0.15, 0, 1, 0],
            patterns: SNARE,
        },
        {
            name: 'Choir',
            role: 'pad',
            sound: 'Glass Tower Choir',
            levelDb: -10,
            playMode: 'loop',
            sends: [0.55, 0, 1, 0],
        },
        {
            name: 'Swell',
            role: 'transition',
            sound: 'Reverse Crash',
            levelDb: -7,
            startMode: 'nextBeat',
            edits: { tuneSemis: 3 },
            sends: [0.4, 0.2, 0, 0],
        },
        {
            name: 'Impact',
            role: 'transition',
            sound: 'Impact',
            levelDb: -2,
            startMode: 'nextBar',
            edits: { tuneSemis: -1 },
            sends: [0.5, 0, 0, 0],
        },
        { name: 'Crash', role: 'cymbals', sound: 'Wide Crash', levelDb: -6, sends: [0.3, 0, 0, 0] },
        {
            name: 'Voice',
            role: 'voice',
            sound: 'Voice Oh',
            levelDb: -4,
            playMode: 'direct',
            edits: { tuneSemis: -1 },
            sends: [0.5, 0.45, 0, 0],
        },
        { name: 'Open Hat', role: 'cymbals', sound: 'Machine Open Hat', levelDb: -8, pan: 0.2 },
        {
            name: 'Cowbell',
            role: 'percussion',
            sound: 'Machine Cowbell',
            levelDb: -6,
            edits: { tuneSemis: -1 },
            sends: [0.3, 0.3, 0, 0],
        },
        { name: 'Snap', role: 'snare', sound: 'Finger Snap', levelDb: -5, sends: [0.5, 0, 0, 0] },
        {
            name: 'Brass',
            role: 'stab',
            sound: 'Brass Stab',
            levelDb: -2,
            edits: { tuneSemis: -13 },
            sends: [0.4, 0, 0, 0.4],
        },
    ],
    sections: {
        Intro: { variation: 'C', loops: ['Bells', 'Choir'] },
        Verse: { variation: 'A', loops: ['Kick', 'Bass', 'Bells', 'Hats', 'Clap'] },
        Build: { variation: 'D', loops: ['Bells', 'Choir', 'Hats', 'Snare'] },
        Hook: {
            variation: 'B',
            loops: ['Kick', 'Bass', 'Bells', 'Flute', 'Hats', 'Clap', 'Snare', 'Choir'],
        },
        Bridge: { variation: 'C', loops: ['Bass', 'Flute', 'Choir', 'Hats', 'Clap'] },
    },
    initialSection: 'Hook',
    song: [
        ['Intro', 4],
        ['Verse', 8],
        ['Build', 4],
        ['Hook', 16],
        ['Bridge', 8],
        ['Build', 4],
        ['Hook', 8],
        ['Intro', 4],
    ],
};
