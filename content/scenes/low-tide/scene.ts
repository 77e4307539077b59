/** One-drop dub in A minor: Am, Dm, Am, Em. */
import { DUB_ECHO, OPEN_FILTER, ROOM, SLOW_PHASER } from '../../compose/effects';
import type { SceneSpec } from '../../compose/sceneSpec';
import { LOOPS, TIMING } from './loops';

// The guitar doubles the bass two octaves up.
const GUITAR = {
    A: `x-.x x-x. ..x- x... : A3 A3 A3 C4 C4 E4 C4 C4 A3
        x-.x x-x. .... .oxo : D4 D4 D4 F4 F4 D4 A3 C4 B3
        x-.x x-x. ..x- x... : A3 A3 A3 C4 C4 E4 G4 G4 A4
        x-.x x-x. ..x- x.o. : E4 E4 E4 D4 D4 B3 G3 G3 B3 G3`,
    C: '.... .... .3x. .... : E4 A4 | .... .... .... ....',
};

const BONGO = {
    A: '...- ..xo .... .-x. | ...- ..xo .?.o x.o-',
    B: 'xo.- ..xo xo.. .-x? | xo.- ..xo .?.o 3.xo',
    C: '.... .... .... ..xo',
};

export const LOW_TIDE: SceneSpec = {
    id: 'low-tide',
    name: 'Low Tide',
    ...TIMING,
    sounds: LOOPS,
    effectSlots: [ROOM, DUB_ECHO, OPEN_FILTER, SLOW_PHASER],
    pads: [
        {
            name: 'Drums',
            role: 'drums',
            sound: 'Low Tide Drums',
            levelDb: 0,
            playMode: 'loop',
            sends: [0.25, 0.06, 1, 0],
        },
        {
            name: 'Bass',
            role: 'bass',
            sound: 'Low Tide Bass',
            levelDb: -0.5,
            playMode: 'loop',
            sends: [0, 0, 1, 0],
        },
        {
            name: 'Skank',
            role: 'chords',
            sound: 'Low Tide Skank',
            levelDb: -3,
            playMode: 'loop',
            sends: [0.4, 0.25, 0.6, 0.4],
        },
        {
            name: 'Reed',
            role: 'melody',
            sound: 'Low Tide Reed',
            levelDb: -6,
            playMode: 'loop',
            sends: [0.45, 0.35, 1, 0],
        },
        {
            name: 'Organ',
            role: 'chords',
            sound: 'Low Tide Organ',
            levelDb: -8.5,
            playMode: 'loop',
            pan: -0.35,
            sends: [0.2, 0, 0.5, 0.5],
        },
        {
            name: 'Horns',
            role: 'stab',
            sound: 'Low Tide Horns',
            levelDb: -5,
            playMode: 'loop',
            sends: [0.45, 0.35, 1, 0],
        },
        {
            name: 'Guitar',
            role: 'arpeggio',
            sound: 'Muted Guitar',
            levelDb: -7.5,
            playMode: 'loop',
            pan: 0.5,
            sends: [0.2, 0.1, 1, 0],
            patterns: GUITAR,
        },
        {
            name: 'Bongo',
            role: 'percussion',
            sound: 'Bongo',
            levelDb: -10,
            playMode: 'loop',
            pan: -0.5,
            sends: [0.3, 0.15, 1, 0],
            patterns: BONGO,
        },
        {
            name: 'Steppers',
            role: 'drums',
            sound: 'Round Kick',
            levelDb: -2,
            playMode: 'loop',
            sends: [0, 0, 1, 0],
            patterns: { A: 'x... .... x... ....' },
        },
        {
            name: 'Siren',
            role: 'transition',
            sound: 'Siren',
            levelDb: -8,
            playMode: 'direct',
            edits: { tuneSemis: -3 },
            sends: [0.3, 0.7, 0, 0],
        },
        { name: 'Laser', role: 'transition', sound: 'Laser', levelDb: -7, sends: [0.3, 0.8, 0, 0] },
        {
            name: 'Crash',
            role: 'cymbals',
            sound: 'Soft Crash',
            levelDb: -7,
            sends: [0.3, 0.3, 0, 0],
        },
        {
            name: 'Tom',
            role: 'percussion',
            sound: 'Studio Mid Tom',
            levelDb: -3,
            sends: [0.4, 0.4, 0, 0],
        },
        {
            name: 'Snare',
            role: 'snare',
            sound: 'Studio Snare',
            levelDb: -3,
            edits: { tuneSemis: 4 },
            sends: [0.9, 0.5, 0, 0],
        },
        { name: 'Rim', role: 'snare', sound: 'Rim Click', levelDb: -5, sends: [0.4, 0.9, 0, 0] },
        {
            name: 'Chord',
            role: 'stab',
            sound: 'Organ Stab',
            levelDb: -4,
            edits: { tuneSemis: -3 },
            sends: [0.4, 0.8, 0, 0],
        },
    ],
    sections: {
        Intro: { variation: 'A', loops: ['Skank', 'Organ', 'Horns', 'Bongo'] },
        Rhythm: { variation: 'A', loops: ['Drums', 'Bass', 'Skank', 'Organ', 'Guitar'] },
        Theme: { variation: 'A', loops: ['Drums', 'Bass', 'Skank', 'Reed', 'Organ'] },
        Dub: { variation: 'C', loops: ['Drums', 'Bass', 'Guitar', 'Bongo'] },
        Steppers: {
            variation: 'B',
            loops: [
                'Drums',
                'Bass',
                'Skank',
                'Reed',
                'Organ',
                'Horns',
                'Guitar',
                'Bongo',
                'Steppers',
            ],
        },
    },
    initialSection: 'Theme',
    song: [
        ['Intro', 4],
        ['Rhythm', 4],
        ['Theme', 8],
        ['Dub', 4],
        ['Steppers', 8],
        ['Dub', 4],
    ],
};
