/**
 * Swung hip-hop in D minor: Dm9, Cm9, B♭maj9, E♭maj9. Variation A is the groove, B the chorus,
 * C the breakdown and D the build.
 */
import { DOTTED_ECHO, OPEN_FILTER, ROOM, WARM_DRIVE } from '../../compose/effects';
import { REST } from '../../compose/notation';
import type { SceneSpec } from '../../compose/sceneSpec';
import { KIT_PADS } from './kit';

/** The two chord pads act as one player, so each ends the other. */
const KEYS_CHOKE_GROUP = 2;

const BASS = {
    A: `X... ...o ..x. ..o. : D2 A1 D2 F2
        X..o .... o.x. ..o. : C2 C2 G2 C2 A1
        X... ...o ..x. ..o. : Bb1 F2 Bb1 D2
        X..o .... o.x. ..o. : Eb2 Eb2 Bb1 Eb2 A1`,
    B: `X..o ...o ..x. .ox. : D2 D2 A2 D2 F2 D2
        X..o ..o. .ox. ..o. : C2 C2 G2 Bb2 C3 A1
        X..o ...o ..x. .ox. : Bb1 Bb1 F2 Bb2 A2 F2
        X..o ..o. .ox. o.xo : Eb2 Eb2 Bb2 G2 Eb2 Bb1 A1 C2`,
    C: `x... .... .... .... : D2 | x... .... .... .... : C2
        x... .... .... .... : Bb1 | x... .... ..o. .... : Eb2`,
    D: `X... ..o. x... ..o. : D2 | X... ..o. x... ..o. : C2
        X.o. x.o. x.o. x.o. : Bb1 | X.o. x.o. x... ..x. : Eb2 Eb2 G2 G2 Bb2 A1`,
};

// D minor pentatonic, which fits all four chords.
const MELODY = {
    A: `..o. x..x ..X. .... : A4 C5 D5 F5
        ...o x.o. x... .... : F5 D5 C5 G4
        ..o. x..x ..X. ..o. : A4 C5 D5 A5 F5
        x... ...o x... .... : G5 F5 D5`,
    B: `X..o ..x. ..o. x.o. : A5 F5 D5 F5 A5 C6
        X... ..o. x..o .... : G5 F5 D5 C5
        X..o ..x. ..o. x.o. : A5 F5 D5 C5 D5 F5
        X..o ..x. ...- o.x. : G5 F5 D5 G4 A4 C5`,
    C: `.... .... x... ..o. : A5 F5 | o... .... .... .... : G5
        .... .... x... ..o. : F5 C5 | o... .... .... .... : D5`,
    D: `o..o ..o. o..o ..o. : D5 A4 D5 F5 A4 D5
        o..o ..o. x..o ..o. : D5 G4 D5 G5 G4 D5
        x..o ..x. x..o ..x. : F5 D5 F5 A5 D5 F5
        x.x. x.X. X... .... : D5 F5 G5 A5 D6`,
};

export const POCKET_CHANGE: SceneSpec = {
    id: 'pocket-change',
    name: 'Pocket Change',
    bpm: 90,
    swing: 18,
    sounds: [],
    effectSlots: [ROOM, DOTTED_ECHO, OPEN_FILTER, WARM_DRIVE],
    pads: [
        ...KIT_PADS,
        {
            name: 'Bass',
            role: 'bass',
            sound: 'Finger Bass',
            levelDb: -2.5,
            sends: [0, 0, 0.7, 0.3],
            patterns: BASS,
        },
        {
            name: 'Minor Keys',
            role: 'chords',
            sound: 'Minor 9 Keys',
            levelDb: -3,
            pan: -0.15,
            chokeGroup: KEYS_CHOKE_GROUP,
            sends: [0.4, 0.15, 1, 0],
            patterns: {
                A: `x... .... ..o. .... : D3 | x... ...o .... .... : C3 | ${REST} | ${REST}`,
                B: `x..o .... ..x. .... : D3 | x..o .... ..x. .... : C3 | ${REST} | ${REST}`,
                C: `x... .... .... .... : D3 | x... .... .... .... : C3 | ${REST} | ${REST}`,
            },
        },
        {
            name: 'Major Keys',
            role: 'chords',
            sound: 'Major 9 Keys',
            edits: { tuneSemis: -2 },
            levelDb: -3,
            pan: -0.15,
            chokeGroup: KEYS_CHOKE_GROUP,
            sends: [0.4, 0.15, 1, 0],
            patterns: {
                A: `${REST} | ${REST} | x... .... ..o. .... : Bb2 | x... ...o .... .... : Eb3`,
                B: `${REST} | ${REST} | x..o .... ..x. .... : Bb2 | x..o .... ..x. .... : Eb3`,
                C: `${REST} | ${REST} | x... .... .... .... : Bb2 | x... .... .... .... : Eb3`,
            },
        },
        {
            name: 'Vibes',
            role: 'melody',
            sound: 'Vibraphone',
            levelDb: -5,
            pan: 0.2,
            sends: [0.4, 0.3, 1, 0],
            patterns: MELODY,
        },
    ],
    sections: {
        Intro: { variation: 'C', muted: ['Kick', 'Bass'] },
        Verse: { variation: 'A', muted: ['Vibes'] },
        Theme: { variation: 'A' },
        Chorus: { variation: 'B' },
        Break: { variation: 'C' },
        Build: { variation: 'D' },
    },
    initialSection: 'Theme',
    song: [
        ['Intro', 4],
        ['Verse', 4],
        ['Theme', 8],
        ['Chorus', 8],
        ['Break', 4],
        ['Build', 4],
        ['Chorus', 8],
        ['Break', 4],
    ],
};
