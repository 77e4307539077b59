import { parseNote } from '../compose/notation';
import { renderCrash, renderHiHat, renderTambourine } from '../synths/cymbals';
import {
    renderClap,
    renderCowbell,
    renderShaker,
    renderSnare,
    renderStruckDrum,
    renderSweptDrum,
} from '../synths/drums';
import type { Mode } from '../synths/modal';
import { defineSounds } from './soundSpec';

// Pitched drums settle on C or on its fifth, G.
const [G1, C2, G2, C3, G3, C4, G4, C5, G5, C6, C7] = 'G1 C2 G2 C3 G3 C4 G4 C5 G5 C6 C7'
    .split(' ')
    .map(parseNote);

const KICK = {
    note: G1,
    sweepRatio: 4.5,
    sweepSeconds: 0.16,
    holdSeconds: 0.045,
    decaySeconds: 0.4,
    clickGain: 0.3,
    drive: 1.8,
};
const TOM = {
    sweepRatio: 1.8,
    sweepSeconds: 0.3,
    holdSeconds: 0.005,
    decaySeconds: 0.55,
    clickGain: 0.2,
    drive: 1.5,
};

const OPEN_SKIN: Mode[] = [
    [1, 1, 0.36],
    [1.5, 0.3, 0.15],
    [1.99, 0.25, 0.12],
    [2.44, 0.14, 0.08],
    [2.92, 0.1, 0.06],
];
const MUTED_SKIN: Mode[] = [
    [1, 0.8, 0.13],
    [1.59, 0.6, 0.1],
    [2.14, 0.5, 0.09],
    [2.65, 0.4, 0.06],
    [3.6, 0.3, 0.05],
];
const RIM: Mode[] = [
    [1, 0.8, 0.07],
    [2.1, 0.5, 0.05],
    [4.3, 1, 0.06],
    [6.4, 0.4, 0.03],
];
const WOOD: Mode[] = [
    [1, 1, 0.14],
    [2.57, 0.25, 0.05],
    [4.6, 0.1, 0.03],
];
const BELL: Mode[] = [
    [1, 1, 0.5],
    [2.32, 0.6, 0.3],
    [3.9, 0.35, 0.2],
    [5.7, 0.2, 0.1],
];
const ROD: Mode[] = [
    [1, 0.3, 1],
    [2.76, 0.8, 0.9],
    [3.51, 1, 0.8],
    [4.7, 0.6, 0.7],
    [5.9, 0.5, 0.5],
];

const HAND = { hz: 1500, seconds: 0.04, gain: 0.35 };
const SLAP = { hz: 2300, seconds: 0.09, gain: 0.9 };
const STICK = { hz: 4000, seconds: 0.02, gain: 0.35 };

export const DRUM_MACHINE_SOUNDS = [
    ...defineSounds('Kicks', {
        'Punch Kick': () => renderSweptDrum(KICK),
        'Tight Kick': () =>
            renderSweptDrum({
                ...KICK,
                note: C2,
                sweepSeconds: 0.1,
                holdSeconds: 0.025,
                decaySeconds: 0.18,
            }),
        'Round Kick': () =>
            renderSweptDrum({ ...KICK, sweepRatio: 3.2, clickGain: 0.08, drive: 1.2 }),
        'Boom Kick': () =>
            renderSweptDrum({ ...KICK, sweepSeconds: 0.08, decaySeconds: 1.1, clickGain: 0.15 }),
        'Driven Kick': () =>
            renderSweptDrum({
                ...KICK,
                sweepRatio: 6,
                holdSeconds: 0.01,
                decaySeconds: 0.4,
                drive: 5,
            }),
    }),
    ...defineSounds('Snares', {
        'Machine Snare': () =>
            renderSnare({
                note: G3,
                bodySeconds: 0.2,
                noiseSeconds: 0.32,
                noiseBandHz: [900, 9000],
                noiseGain: 1.1,
            }),
        'Tight Snare': () =>
            renderSnare({
                note: C4,
                bodySeconds: 0.12,
                noiseSeconds: 0.2,
                noiseBandHz: [1800, 10_000],
                noiseGain: 1.2,
            }),
        'Fat Snare': () =>
            renderSnare({
                note: G3,
                bodySeconds: 0.3,
                noiseSeconds: 0.42,
                noiseBandHz: [400, 5500],
                noiseGain: 1.3,
            }),
        'Rim Click': () => renderStruckDrum({ note: G4, modes: RIM, strike: STICK }),
    }),
    ...defineSounds('Claps', {
        'Machine Clap': () =>
            renderClap({ centreHz: 1150, spacingSeconds: 0.009, decaySeconds: 0.34, width: 0 }),
        'Tight Clap': () =>
            renderClap({ centreHz: 1600, spacingSeconds: 0.006, decaySeconds: 0.17, width: 0 }),
        'Wide Clap': () =>
            renderClap({ centreHz: 1300, spacingSeconds: 0.008, decaySeconds: 0.3, width: 0.6 }),
    }),
    ...defineSounds('Hats', {
        'Machine Hat': () =>
            renderHiHat({ baseHz: 205, highPassHz: 6800, decaySeconds: 0.12, noiseGain: 0.15 }),
        'Machine Open Hat': () =>
            renderHiHat({ baseHz: 205, highPassHz: 6400, decaySeconds: 0.7, noiseGain: 0.15 }),
        'Crisp Hat': () =>
            renderHiHat({ baseHz: 317, highPassHz: 7400, decaySeconds: 0.1, noiseGain: 0.6 }),
        'Crisp Open Hat': () =>
            renderHiHat({ baseHz: 317, highPassHz: 5800, decaySeconds: 0.42, noiseGain: 0.6 }),
    }),
    ...defineSounds('Cymbals', {
        'Wide Crash': () => renderCrash(1800, 2.2),
        'Machine Ride': () =>
            renderHiHat({ baseHz: 263, highPassHz: 4200, decaySeconds: 1.2, noiseGain: 0.1 }),
    }),
    ...defineSounds('Toms', {
        'Machine Low Tom': () => renderSweptDrum({ ...TOM, note: G2 }),
        'Machine Mid Tom': () => renderSweptDrum({ ...TOM, note: C3 }),
        'Machine High Tom': () => renderSweptDrum({ ...TOM, note: G3, decaySeconds: 0.42 }),
    }),
    ...defineSounds('Percussion', {
        'Low Conga': () => renderStruckDrum({ note: G3, modes: OPEN_SKIN, strike: HAND }),
        'High Conga': () => renderStruckDrum({ note: C4, modes: OPEN_SKIN, strike: HAND }),
        'Conga Slap': () => renderStruckDrum({ note: G4, modes: MUTED_SKIN, strike: SLAP }),
        Bongo: () => renderStruckDrum({ note: C5, modes: MUTED_SKIN, strike: HAND }),
        Woodblock: () => renderStruckDrum({ note: G5, modes: WOOD, strike: STICK }),
        Clave: () => renderStruckDrum({ note: C7, modes: WOOD, strike: STICK }),
        Agogo: () => renderStruckDrum({ note: C6, modes: BELL, strike: STICK }),
        Triangle: () => renderStruckDrum({ note: C7, modes: ROD, strike: STICK }),
        'Machine Cowbell': () => renderCowbell(C5),
        Shaker: () => renderShaker(7000, 0.014, 0.14),
        Cabasa: () => renderShaker(9500, 0.005, 0.11),
        Tambourine: () => renderTambourine(0.45),
    }),
];
