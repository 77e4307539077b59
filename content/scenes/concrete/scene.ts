/** Acid techno in G Phrygian. Each drum is a sequence that launches separately. */
import { HALL, OPEN_FILTER, PHASED_ECHO, WARM_DRIVE } from '../../compose/effects';
import { appendFill } from '../../compose/notation';
import type { SceneSpec } from '../../compose/sceneSpec';
import { LOOPS, TIMING } from './loops';

const KICK = {
    A: 'x... x... x... x...',
    B: appendFill('x... x... x... x...', 'x... x... x..o x.o.'),
    C: 'x... .... .... .... | .... .... .... ..o.',
    D: appendFill('o... o... o... o...', 'o.o. o.o. oooo ....'),
};

const HATS = {
    A: 'o-x- o-x- o-x- o-xo',
    B: 'xo.o xo.o xo.o xo.2',
    C: '..o. ..o? ..o. .?o.',
    D: 'xoxo xoxo xoxo xo22',
};

const CLAP = {
    A: '.... x... .... x...',
    B: '.... x... .... x... | .... x..- .... x.o-',
    D: `.... o... .... o... | .... o... .... o.-.
        o.-. o.-. o.o. o.o. | o-o- oooo xxxx 22X.`,
};

const BLEEPS = {
    A: '..x. .o.. x... .... : D5 D5 G5 | ..x. .o.. ...o ..x. : D5 D5 Ab5 F5',
    B: 'x..o ..x. .o.. x..o : G5 D5 G5 D5 Ab5 D5 | ..x. .o.. x..o ..x. : G5 D5 Bb5 D5 F5',
};

export const CONCRETE: SceneSpec = {
    id: 'concrete',
    name: 'Concrete',
    ...TIMING,
    sounds: LOOPS,
    effectSlots: [HALL, PHASED_ECHO, OPEN_FILTER, WARM_DRIVE],
    pads: [
        {
            name: 'Kick',
            role: 'drums',
            sound: 'Driven Kick',
            levelDb: 3,
            playMode: 'loop',
            sends: [0.04, 0, 1, 0],
            patterns: KICK,
        },
        {
            name: 'Rumble',
            role: 'bass',
            sound: 'Concrete Rumble',
            levelDb: -4,
            playMode: 'loop',
            sends: [0, 0, 1, 0],
        },
        {
            name: 'Acid',
            role: 'melody',
            sound: 'Concrete Acid',
            levelDb: -3,
            playMode: 'loop',
            sends: [0.12, 0.3, 0.6, 0.4],
        },
        {
            name: 'Chords',
            role: 'chords',
            sound: 'Concrete Chords',
            levelDb: -4,
            playMode: 'loop',
            sends: [0.2, 0.1, 1, 0],
        },
        {
            name: 'Hats',
            role: 'cymbals',
            sound: 'Machine Hat',
            levelDb: -10,
            playMode: 'loop',
            pan: -0.25,
            sends: [0.05, 0, 1, 0],
            patterns: HATS,
        },
        {
            name: 'Open Hat',
            role: 'cymbals',
            sound: 'Crisp Open Hat',
            levelDb: -8,
            playMode: 'loop',
            pan: 0.15,
            sends: [0.1, 0, 1, 0],
            patterns: { A: '..x. ..x. ..x. ..x.' },
        },
        {
            name: 'Clap',
            role: 'snare',
            sound: 'Machine Clap',
            levelDb: -4,
            playMode: 'loop',
            sends: [0.35, 0, 1, 0],
            patterns: CLAP,
        },
        {
            name: 'Ride',
            role: 'cymbals',
            sound: 'Machine Ride',
            levelDb: -13,
            playMode: 'loop',
            pan: 0.4,
            sends: [0.15, 0, 1, 0],
            patterns: { A: '-.x. -.x. -.x. -.x.' },
        },
        {
            name: 'Bleeps',
            role: 'arpeggio',
            sound: 'Hollow Pluck',
            levelDb: -6.5,
            playMode: 'loop',
            pan: -0.3,
            sends: [0.3, 0.55, 1, 0],
            patterns: BLEEPS,
        },
        {
            name: 'Drone',
            role: 'pad',
            sound: 'Concrete Drone',
            levelDb: -10,
            playMode: 'loop',
            sends: [0.6, 0, 1, 0],
        },
        {
            name: 'Impact',
            role: 'transition',
            sound: 'Impact',
            levelDb: -2,
            startMode: 'nextBar',
            sends: [0.6, 0, 0, 0],
        },
        {
            name: 'Noise',
            role: 'transition',
            sound: 'Down Sweep',
            levelDb: -7,
            playMode: 'direct',
            sends: [0.4, 0.5, 0, 0],
        },
        {
            name: 'Scrap',
            role: 'percussion',
            sound: 'Scrap Hit',
            levelDb: -4,
            sends: [0.4, 0.4, 0, 0.5],
        },
        { name: 'Rim', role: 'snare', sound: 'Rim Click', levelDb: -6, sends: [0.2, 0.5, 0, 0] },
        {
            name: 'Crash',
            role: 'cymbals',
            sound: 'Wide Crash',
            levelDb: -6,
            sends: [0.3, 0.2, 0, 0],
        },
        {
            name: 'Stab',
            role: 'stab',
            sound: 'Rave Stab',
            levelDb: -3,
            edits: { tuneSemis: -5 },
            sends: [0.35, 0.4, 0, 0],
        },
    ],
    sections: {
        Intro: { variation: 'A', loops: ['Kick', 'Hats', 'Chords'] },
        Drive: { variation: 'A', loops: ['Kick', 'Rumble', 'Hats', 'Chords', 'Bleeps'] },
        Acid: {
            variation: 'B',
            loops: ['Kick', 'Rumble', 'Acid', 'Chords', 'Hats', 'Open Hat', 'Clap'],
        },
        Break: { variation: 'C', loops: ['Chords', 'Drone', 'Hats', 'Bleeps'] },
        Build: { variation: 'D', loops: ['Kick', 'Acid', 'Drone', 'Hats', 'Clap'] },
        Peak: {
            variation: 'B',
            loops: [
                'Kick',
                'Rumble',
                'Acid',
                'Hats',
                'Open Hat',
                'Clap',
                'Ride',
                'Bleeps',
                'Drone',
            ],
        },
    },
    initialSection: 'Acid',
    song: [
        ['Intro', 4],
        ['Drive', 8],
        ['Acid', 16],
        ['Break', 8],
        ['Build', 4],
        ['Peak', 16],
        ['Intro', 4],
    ],
};
