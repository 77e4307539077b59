/** Synthwave in E minor: Cmaj7, D6, Em, G/B. */
import { DOTTED_ECHO, HALL, OPEN_FILTER, SLOW_PHASER } from '../../compose/effects';
import type { SceneSpec } from '../../compose/sceneSpec';
import { LOOPS, TIMING } from './loops';

const BASS = {
    A: `-oxo -oxo -oxo -oxo : C2 | -oxo -oxo -oxo -oxo : D2
        -oxo -oxo -oxo -oxo : E2 | -oxo -oxo -oxo -oxx : B1`,
    B: `o.xo o.xo o.xo o.xo : C2 C3 C3 C2 C3 C3 C2 C3 C3 C2 C3 C2
        o.xo o.xo o.xo o.xo : D2 D3 D3 D2 D3 D3 D2 D3 D3 D2 D3 D2
        o.xo o.xo o.xo o.xo : E2 E3 E3 E2 E3 E3 E2 E3 E3 E2 E3 D2
        o.xo o.xo o.xo o.xo : B1 B2 B2 B1 B2 B2 B1 B2 B2 B1 D2 B1`,
    C: `x... ..o. .... .... : C2 | x... ..o. .... .... : D2
        x... ..o. .... .... : E2 | x... ..o. .... o.o. : B1`,
    D: `o.x. o.x. o.x. o.x. : C2 | o.x. o.x. o.x. o.x. : D2
        o.x. o.x. o.x. o.x. : E2 | o.x. o.x. o.x. o.x. : B1`,
};

const BELLS = {
    A: `x.o. o.x. o.o. x.o. : E6 B5 G5 E6 B5 G5 E6 B5
        x.o. o.x. o.o. x.o. : D6 A5 F#5 D6 A5 F#5 D6 A5
        x.o. o.x. o.o. x.o. : E6 B5 G5 E6 B5 G5 F#6 B5
        x.o. o.x. o.o. x.o. : G6 D6 B5 G6 D6 B5 A5 B5`,
    C: 'x... ..o. .... o... : B5 G5 E5 | x... ..o. .... .... : A5 D5',
};

const GUITAR = {
    A: 'x-ox -ox- x-ox -oxo : E4 E4 E4 B4 E4 E4 G4 E4 | x-ox -ox- x-ox -oxo : D4 D4 D4 B4 D4 D4 A4 D4',
    D: '..xo ..x. ..xo ..x. : B3 B3 E4 B3 B3 G4 | ..xo ..x. ..xo .ox. : B3 B3 D4 B3 B3 D4 A4',
};

export const NIGHT_DRIVE: SceneSpec = {
    id: 'night-drive',
    name: 'Night Drive',
    ...TIMING,
    sounds: LOOPS,
    effectSlots: [HALL, DOTTED_ECHO, OPEN_FILTER, SLOW_PHASER],
    pads: [
        {
            name: 'Drums',
            role: 'drums',
            sound: 'Night Drive Drums',
            levelDb: 1.5,
            playMode: 'loop',
            sends: [0.1, 0, 1, 0],
        },
        {
            name: 'Bass',
            role: 'bass',
            sound: 'Pulse Bass',
            levelDb: -1,
            playMode: 'loop',
            sends: [0, 0, 1, 0],
            patterns: BASS,
        },
        {
            name: 'Pad',
            role: 'pad',
            sound: 'Night Drive Pad',
            levelDb: -5,
            playMode: 'loop',
            sends: [0.4, 0, 0.5, 0.5],
        },
        {
            name: 'Lead',
            role: 'melody',
            sound: 'Night Drive Lead',
            levelDb: -4,
            playMode: 'loop',
            sends: [0.45, 0.35, 1, 0],
        },
        {
            name: 'Bells',
            role: 'arpeggio',
            sound: 'Glass Bell',
            levelDb: -10,
            playMode: 'loop',
            pan: 0.35,
            sends: [0.4, 0.45, 1, 0],
            patterns: BELLS,
        },
        {
            name: 'Guitar',
            role: 'arpeggio',
            sound: 'Muted Guitar',
            levelDb: -8,
            playMode: 'loop',
            pan: -0.45,
            sends: [0.2, 0.35, 0.5, 0.5],
            patterns: GUITAR,
        },
        {
            name: 'Brass',
            role: 'chords',
            sound: 'Night Drive Brass',
            levelDb: -6.5,
            playMode: 'loop',
            sends: [0.4, 0.15, 1, 0],
        },
        {
            name: 'Cabasa',
            role: 'percussion',
            sound: 'Cabasa',
            levelDb: -12,
            playMode: 'loop',
            pan: 0.4,
            sends: [0.1, 0, 1, 0],
            patterns: { A: 'o-xo o-xo o-xo o-xo', C: '..o. ..o. ..o. ..o-' },
        },
        {
            name: 'Sweep',
            role: 'transition',
            sound: 'Down Sweep',
            levelDb: -8,
            startMode: 'nextBar',
            sends: [0.5, 0.3, 0, 0],
        },
        { name: 'Laser', role: 'transition', sound: 'Laser', levelDb: -7, sends: [0.3, 0.6, 0, 0] },
        { name: 'Crash', role: 'cymbals', sound: 'Wide Crash', levelDb: -6, sends: [0.3, 0, 0, 0] },
        {
            name: 'Solo',
            role: 'melody',
            sound: 'Saw Lead',
            levelDb: -4,
            playMode: 'direct',
            edits: { tuneSemis: 4 },
            sends: [0.4, 0.4, 0, 0],
        },
        { name: 'Kick', role: 'drums', sound: 'Punch Kick', levelDb: 0 },
        { name: 'Snare', role: 'snare', sound: 'Gated Snare', levelDb: -1, sends: [0.2, 0, 0, 0] },
        {
            name: 'High Tom',
            role: 'percussion',
            sound: 'Machine High Tom',
            levelDb: -3,
            pan: -0.4,
            sends: [0.4, 0, 0, 0],
        },
        {
            name: 'Low Tom',
            role: 'percussion',
            sound: 'Machine Low Tom',
            levelDb: -2,
            pan: 0.4,
            sends: [0.4, 0, 0, 0],
        },
    ],
    sections: {
        Intro: { variation: 'C', loops: ['Pad', 'Bells', 'Bass'] },
        Verse: { variation: 'D', loops: ['Drums', 'Bass', 'Pad', 'Guitar'] },
        Theme: { variation: 'A', loops: ['Drums', 'Bass', 'Pad', 'Lead', 'Cabasa'] },
        Bridge: { variation: 'A', loops: ['Pad', 'Bells', 'Guitar', 'Brass'] },
        Finale: {
            variation: 'B',
            loops: ['Drums', 'Bass', 'Pad', 'Lead', 'Bells', 'Brass', 'Cabasa'],
        },
    },
    initialSection: 'Theme',
    song: [
        ['Intro', 4],
        ['Verse', 8],
        ['Theme', 8],
        ['Bridge', 4],
        ['Finale', 16],
        ['Intro', 4],
    ],
};
