/** Liquid drum and bass in F minor, two bars a chord: B♭m9, Fm9, D♭maj9, E♭add9. */
import { DOTTED_ECHO, HALL, OPEN_FILTER, PHASED_DRIVE } from '../../compose/effects';
import type { SceneSpec } from '../../compose/sceneSpec';
import { LOOPS, TIMING } from './loops';

// The break in eighth notes: 0, 5 and 13 are kicks, 2 and 6 snares, and 3, 4 and 15 ghost notes.
const CHOPS = {
    A: `x.x. x.x. x.x. x.x. : #0 #1 #2 #3 #4 #5 #6 #7
        x.x. x.x. x.x. x.x. : #0 #3 #2 #3 #4 #13 #6 #15`,
    B: `x.x. x.x. x.x. x.x. : #0 #9 #2 #3 #4 #5 #6 #3
        x.x. x.x. x.x. x.xx : #4 #5 #2 #15 #4 #2 #6 #2 #2`,
    C: 'x.x. x.x. x.x. x.x. : #1 #7 #1 #3 #4 #1 #7 #15',
    D: 'x.x. x.x. x.x. x.2. : #0 #1 #2 #0 #1 #2 #6 #2',
};

const BELLS = {
    A: 'x..o ..x. .o.. x... : C6 F5 Eb6 F5 Bb5 | x..o ..x. .... .... : C6 F5 Ab5',
    C: 'x... .... .... o... : C6 F6 | .... .... o... .... : Eb6',
};

const ROLL = {
    A: `-... -... o... o... | o... o... o.-. o.-.
        o.o. o.o. x.o. x.o. | xoxo xoxo xxxx X...`,
};

export const UNDERTOW: SceneSpec = {
    id: 'undertow',
    name: 'Undertow',
    ...TIMING,
    sounds: LOOPS,
    effectSlots: [HALL, DOTTED_ECHO, OPEN_FILTER, PHASED_DRIVE],
    pads: [
        {
            name: 'Drums',
            role: 'drums',
            sound: 'Undertow Drums',
            levelDb: 0,
            playMode: 'loop',
            sends: [0.06, 0, 1, 0],
        },
        {
            name: 'Bass',
            role: 'bass',
            sound: 'Undertow Bass',
            levelDb: -3.5,
            playMode: 'loop',
            sends: [0, 0, 0.75, 0.25],
        },
        {
            name: 'Piano',
            role: 'chords',
            sound: 'Undertow Piano',
            levelDb: -2.5,
            playMode: 'loop',
            sends: [0.5, 0.3, 1, 0],
        },
        {
            name: 'Voice',
            role: 'voice',
            sound: 'Undertow Voice',
            levelDb: -5,
            playMode: 'loop',
            sends: [0.6, 0.5, 1, 0],
        },
        {
            name: 'Chops',
            role: 'drums',
            sound: 'Runner Break',
            levelDb: -6.5,
            playMode: 'loop',
            sliceCount: 16,
            sends: [0.05, 0, 0.6, 0.4],
            patterns: CHOPS,
        },
        {
            name: 'Pad',
            role: 'pad',
            sound: 'Undertow Pad',
            levelDb: -9,
            playMode: 'loop',
            sends: [0.5, 0, 1, 0],
        },
        {
            name: 'Bells',
            role: 'arpeggio',
            sound: 'Music Box',
            levelDb: -11,
            playMode: 'loop',
            pan: -0.35,
            sends: [0.5, 0.5, 1, 0],
            patterns: BELLS,
        },
        {
            name: 'Shaker',
            role: 'percussion',
            sound: 'Shaker',
            levelDb: -13,
            playMode: 'loop',
            pan: 0.4,
            sends: [0.1, 0, 1, 0],
            patterns: { A: 'x-o- x-oo x-o- x-oo', C: 'o.x. o.x. o.x. o.x.' },
        },
        {
            name: 'Roll',
            role: 'snare',
            sound: 'Tight Snare',
            levelDb: -5,
            playMode: 'loop',
            sends: [0.3, 0, 1, 0],
            patterns: ROLL,
        },
        {
            name: 'Sub Drop',
            role: 'transition',
            sound: 'Sub Drop',
            levelDb: -2,
            startMode: 'nextBar',
        },
        {
            name: 'Backspin',
            role: 'transition',
            sound: 'Backspin',
            levelDb: -5,
            sends: [0.2, 0.4, 0, 0],
        },
        {
            name: 'Growl',
            role: 'bass',
            sound: 'Growl Bass',
            levelDb: -3,
            playMode: 'direct',
            edits: { tuneSemis: 5 },
            sends: [0, 0, 0, 0.8],
        },
        { name: 'Kick', role: 'drums', sound: 'Tight Kick', levelDb: 0 },
        { name: 'Snare', role: 'snare', sound: 'Crack Snare', levelDb: -2, sends: [0.25, 0, 0, 0] },
        { name: 'Crash', role: 'cymbals', sound: 'Wide Crash', levelDb: -6, sends: [0.3, 0, 0, 0] },
        {
            name: 'Chord',
            role: 'stab',
            sound: 'Minor 9 Keys',
            levelDb: -3,
            edits: { tuneSemis: 5 },
            sends: [0.5, 0.4, 0, 0],
        },
    ],
    sections: {
        Intro: { variation: 'C', loops: ['Piano', 'Pad', 'Chops'] },
        Build: { variation: 'A', loops: ['Piano', 'Pad', 'Voice', 'Shaker', 'Roll'] },
        Drop: { variation: 'A', loops: ['Drums', 'Bass', 'Piano', 'Voice', 'Chops', 'Pad'] },
        Roller: { variation: 'A', loops: ['Drums', 'Bass', 'Chops', 'Bells', 'Shaker'] },
        Break: { variation: 'C', loops: ['Pad', 'Voice', 'Bells'] },
        Peak: {
            variation: 'B',
            loops: ['Drums', 'Bass', 'Piano', 'Voice', 'Chops', 'Pad', 'Bells', 'Shaker'],
        },
    },
    initialSection: 'Drop',
    song: [
        ['Intro', 8],
        ['Build', 8],
        ['Drop', 16],
        ['Roller', 8],
        ['Break', 8],
        ['Peak', 16],
        ['Intro', 8],
    ],
};
