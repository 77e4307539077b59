/** Melodic house in C minor: Cm9, A♭maj9, Fm9, Gm7. */
import { DOTTED_ECHO, HALL, OPEN_FILTER, SLOW_PHASER } from '../../compose/effects';
import type { SceneSpec } from '../../compose/sceneSpec';
import { LOOPS, TIMING } from './loops';

const ARPEGGIO = {
    A: `x-ox -ox- ox-o x-o- : C4 G4 Bb4 C4 G4 Bb4 C4 G4 D5 C4 G4 Bb4 Eb4 G4 Bb4 G4
        x-ox -ox- ox-o x-o- : C4 G4 Ab4 C4 G4 Ab4 C4 G4 C5 C4 G4 Bb4 Eb4 G4 Bb4 G4
        x-ox -ox- ox-o x-o- : C4 F4 Ab4 C4 F4 Ab4 C4 F4 C5 C4 F4 Ab4 Eb4 G4 Ab4 G4
        x-ox -ox- ox-o x-o- : D4 F4 Bb4 D4 F4 Bb4 D4 G4 D5 D4 G4 Bb4 F4 G4 Bb4 D5`,
    B: `o.x. ..xo ..x. .ox. : C4 G4 Bb4 C5 G4 Eb4 G4
        o.x. ..xo ..x. .ox. : C4 G4 Bb4 C5 Ab4 Eb4 G4
        o.x. ..xo ..x. .ox. : C4 F4 Ab4 C5 G4 Eb4 F4
        o.x. ..xo ..x. .ox. : D4 G4 Bb4 D5 Bb4 F4 G4`,
    C: `x..o ..x. .o.. x... : C5 G4 D5 G4 Eb5
        x..o ..x. .o.. x... : C5 G4 Bb4 Eb4 G4`,
    D: `x-o- x-o- x-o- xoox : C4 C5 G4 C5 Eb4 C5 G4 C5 F4 C5 G4 C5 G4 Bb4 C5 Eb5`,
};

export const AFTERGLOW: SceneSpec = {
    id: 'afterglow',
    name: 'Afterglow',
    ...TIMING,
    sounds: LOOPS,
    effectSlots: [HALL, DOTTED_ECHO, OPEN_FILTER, SLOW_PHASER],
    pads: [
        {
            name: 'Drums',
            role: 'drums',
            sound: 'Afterglow Drums',
            levelDb: 1,
            playMode: 'loop',
            sends: [0.05, 0, 1, 0],
        },
        {
            name: 'Bass',
            role: 'bass',
            sound: 'Afterglow Bass',
            levelDb: -1.5,
            playMode: 'loop',
            sends: [0, 0, 1, 0],
        },
        {
            name: 'Chords',
            role: 'chords',
            sound: 'Afterglow Chords',
            levelDb: -4.5,
            playMode: 'loop',
            sends: [0.3, 0.1, 1, 0],
        },
        {
            name: 'Hook',
            role: 'melody',
            sound: 'Afterglow Hook',
            levelDb: -2,
            playMode: 'loop',
            sends: [0.4, 0.4, 1, 0],
        },
        {
            name: 'Congas',
            role: 'percussion',
            sound: 'Afterglow Congas',
            levelDb: -8,
            playMode: 'loop',
            sends: [0.15, 0, 1, 0],
        },
        {
            name: 'Strings',
            role: 'pad',
            sound: 'Afterglow Strings',
            levelDb: -10,
            playMode: 'loop',
            sends: [0.45, 0, 0.3, 0.7],
        },
        {
            name: 'Arp',
            role: 'arpeggio',
            sound: 'Saw Pluck',
            levelDb: -8.5,
            playMode: 'loop',
            pan: -0.2,
            sends: [0.25, 0.45, 1, 0],
            patterns: ARPEGGIO,
        },
        {
            name: 'Tops',
            role: 'cymbals',
            sound: 'Tambourine',
            levelDb: -11,
            playMode: 'loop',
            pan: 0.35,
            sends: [0.1, 0, 0.3, 0.7],
            patterns: {
                A: 'o-x- o-x- o-x- o-xo',
                B: 'o..o x... o..o x.-.',
                C: 'o.x. o.x. o.x. o.x?',
                D: 'xoxo xoxo xoxo xo22',
            },
        },
        {
            name: 'Build',
            role: 'snare',
            sound: 'Machine Snare',
            levelDb: -5,
            playMode: 'loop',
            sends: [0.3, 0, 1, 0],
            patterns: {
                A: `-... -... -... -... | -.-. -.-. o.-. o.-.
                    o.o. o.o. o-o- o-o- | oooo xoxo xxxx 2234`,
                B: 'o..o ..o. .o.. o.oo',
                C: 'o... .... ...- ..o-',
                D: 'o-o- o-o- oooo xx22',
            },
        },
        {
            name: 'Riser',
            role: 'transition',
            sound: 'Riser',
            levelDb: -7,
            startMode: 'nextBar',
            sends: [0.5, 0.3, 0, 0],
        },
        {
            name: 'Crash',
            role: 'cymbals',
            sound: 'Wide Crash',
            levelDb: -6,
            sends: [0.3, 0.1, 0, 0],
        },
        {
            name: 'Voice',
            role: 'voice',
            sound: 'Voice Ah',
            levelDb: -4,
            playMode: 'direct',
            sends: [0.5, 0.4, 0, 0],
        },
        { name: 'Kick', role: 'drums', sound: 'Punch Kick', levelDb: 0 },
        { name: 'Clap', role: 'snare', sound: 'Machine Clap', levelDb: -3, sends: [0.3, 0, 0, 0] },
        { name: 'Hat', role: 'cymbals', sound: 'Crisp Hat', levelDb: -8, pan: -0.15 },
        { name: 'Stab', role: 'stab', sound: 'Minor Stab', levelDb: -2, sends: [0.3, 0.45, 0, 0] },
    ],
    sections: {
        Intro: { variation: 'C', loops: ['Chords', 'Congas', 'Tops'] },
        Groove: { variation: 'B', loops: ['Drums', 'Bass', 'Congas', 'Arp'] },
        Theme: { variation: 'A', loops: ['Drums', 'Bass', 'Chords', 'Hook', 'Strings'] },
        Break: { variation: 'C', loops: ['Chords', 'Strings', 'Arp'] },
        Build: { variation: 'A', loops: ['Chords', 'Strings', 'Arp', 'Tops', 'Build'] },
        Peak: {
            variation: 'A',
            loops: ['Drums', 'Bass', 'Chords', 'Hook', 'Congas', 'Strings', 'Arp', 'Tops'],
        },
        Outro: { variation: 'C', loops: ['Chords', 'Strings'] },
    },
    initialSection: 'Theme',
    song: [
        ['Intro', 4],
        ['Groove', 8],
        ['Theme', 16],
        ['Break', 4],
        ['Build', 4],
        ['Peak', 16],
        ['Outro', 4],
    ],
};
