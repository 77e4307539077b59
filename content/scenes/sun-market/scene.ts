/** Afrobeats in F major: B♭maj7, C, Am7, Dm7. */
import { DOTTED_ECHO, OPEN_FILTER, ROOM, SLOW_PHASER } from '../../compose/effects';
import type { SceneSpec } from '../../compose/sceneSpec';
import { LOOPS, TIMING } from './loops';

// Variation A answers the marimba at the end of each bar.
const KALIMBA = {
    A: `.... .... ..ox .o.. : C6 D6 A5 | .... .... ...o x.o. : G5 C6 D6
        .... .... .ox. o... : G5 E6 C6 | .... .... ..ox .xo. : A5 C6 D6 F6`,
    C: `x..o ..x. .o.. x.o. : D5 F5 A5 F5 D6 A5 | x..o ..x. .o.. x.o. : E5 G5 C6 G5 D6 C6
        x..o ..x. .o.. x.o. : E5 A5 C6 A5 E6 C6 | x..o ..x. .o.. x.o. : F5 A5 D6 A5 C6 A5`,
};

const BELL = { A: 'x..o ..x. ..o. x...', B: 'x.ox .ox. x.ox .o?.', C: 'x... .... ..o. ....' };

export const SUN_MARKET: SceneSpec = {
    id: 'sun-market',
    name: 'Sun Market',
    ...TIMING,
    sounds: LOOPS,
    effectSlots: [ROOM, DOTTED_ECHO, OPEN_FILTER, SLOW_PHASER],
    pads: [
        {
            name: 'Drums',
            role: 'drums',
            sound: 'Sun Market Drums',
            levelDb: 0.5,
            playMode: 'loop',
            sends: [0.15, 0, 1, 0],
        },
        {
            name: 'Bass',
            role: 'bass',
            sound: 'Sun Market Bass',
            levelDb: -1,
            playMode: 'loop',
            sends: [0, 0, 1, 0],
        },
        {
            name: 'Guitar',
            role: 'chords',
            sound: 'Sun Market Guitar',
            levelDb: -3.5,
            playMode: 'loop',
            pan: -0.2,
            sends: [0.35, 0.15, 1, 0],
        },
        {
            name: 'Marimba',
            role: 'melody',
            sound: 'Sun Market Marimba',
            levelDb: -2,
            playMode: 'loop',
            pan: 0.15,
            sends: [0.4, 0.25, 1, 0],
        },
        {
            name: 'Congas',
            role: 'percussion',
            sound: 'Sun Market Congas',
            levelDb: -7,
            playMode: 'loop',
            sends: [0.2, 0, 1, 0],
        },
        {
            name: 'Keys',
            role: 'pad',
            sound: 'Sun Market Keys',
            levelDb: -5,
            playMode: 'loop',
            sends: [0.4, 0, 0.4, 0.6],
        },
        {
            name: 'Kalimba',
            role: 'arpeggio',
            sound: 'Kalimba',
            levelDb: -6.5,
            playMode: 'loop',
            pan: -0.4,
            sends: [0.4, 0.35, 1, 0],
            patterns: KALIMBA,
        },
        {
            name: 'Bell',
            role: 'cymbals',
            sound: 'Agogo',
            levelDb: -14,
            playMode: 'loop',
            pan: 0.5,
            sends: [0.2, 0, 1, 0],
            patterns: BELL,
        },
        {
            name: 'Sweep',
            role: 'transition',
            sound: 'Down Sweep',
            levelDb: -9,
            startMode: 'nextBar',
            sends: [0.4, 0.3, 0, 0],
        },
        {
            name: 'Horns',
            role: 'stab',
            sound: 'Brass Stab',
            levelDb: -3,
            edits: { tuneSemis: 5 },
            sends: [0.4, 0.3, 0, 0],
        },
        { name: 'Crash', role: 'cymbals', sound: 'Soft Crash', levelDb: -7, sends: [0.3, 0, 0, 0] },
        {
            name: 'Flute',
            role: 'voice',
            sound: 'Soft Flute',
            levelDb: -4,
            playMode: 'direct',
            sends: [0.5, 0.4, 0, 0],
        },
        {
            name: 'Log Drum',
            role: 'bass',
            sound: 'Metal Bass',
            levelDb: -1,
            edits: { tuneSemis: 5, decayMs: 450 },
        },
        { name: 'Clap', role: 'snare', sound: 'Wide Clap', levelDb: -4, sends: [0.35, 0, 0, 0] },
        {
            name: 'Conga',
            role: 'percussion',
            sound: 'High Conga',
            levelDb: -4,
            pan: -0.2,
            sends: [0.25, 0, 0, 0],
        },
        {
            name: 'Slap',
            role: 'percussion',
            sound: 'Conga Slap',
            levelDb: -5,
            pan: 0.2,
            sends: [0.25, 0, 0, 0],
        },
    ],
    sections: {
        Intro: { variation: 'C', loops: ['Guitar', 'Bell', 'Congas'] },
        Verse: { variation: 'A', loops: ['Drums', 'Bass', 'Keys', 'Kalimba'] },
        Theme: { variation: 'A', loops: ['Drums', 'Bass', 'Guitar', 'Marimba', 'Keys'] },
        Break: { variation: 'C', loops: ['Keys', 'Kalimba', 'Congas'] },
        Dance: {
            variation: 'B',
            loops: ['Drums', 'Bass', 'Guitar', 'Marimba', 'Congas', 'Keys', 'Kalimba', 'Bell'],
        },
    },
    initialSection: 'Theme',
    song: [
        ['Intro', 4],
        ['Verse', 8],
        ['Theme', 8],
        ['Break', 4],
        ['Dance', 16],
        ['Intro', 4],
    ],
};
