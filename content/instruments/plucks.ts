import { createFmSynth } from '../synths/fm';
import { createModalSynth, createStringModes } from '../synths/modal';
import { createSubtractiveSynth, createUnison } from '../synths/subtractive';

export const SAW_PLUCK = createSubtractiveSynth({
    oscillators: [...createUnison(3, 9, 0.7), { waveform: 'square', gain: 0.5 }],
    filter: { cutoffHz: 650, q: 1.4, sweep: { octaves: 4, decay: 0.7 } },
    envelope: { attack: 0.001, decay: 1.1, sustain: 0, release: 0.3 },
});

export const HOLLOW_PLUCK = createSubtractiveSynth({
    oscillators: [{ waveform: 'square' }, { waveform: 'triangle', octave: 1, gain: 0.3 }],
    filter: { cutoffHz: 700, q: 2, sweep: { octaves: 3.2, decay: 0.45 } },
    envelope: { attack: 0.001, decay: 0.9, sustain: 0, release: 0.3 },
});

export const NYLON_GUITAR = createModalSynth({
    modes: createStringModes({
        position: 0.17,
        brightnessHz: 3400,
        decaySeconds: 3.2,
        dampingHz: 650,
        inharmonicity: 0.00002,
    }),
    strike: { hz: 220, gain: 0.2 },
    releaseSeconds: 0.25,
});

export const MUTED_GUITAR = createModalSynth({
    modes: createStringModes({
        position: 0.11,
        brightnessHz: 4200,
        decaySeconds: 0.6,
        dampingHz: 1100,
        inharmonicity: 0.00005,
    }),
    strike: { hz: 2600, gain: 0.14 },
    releaseSeconds: 0.1,
});

export const HARP = createModalSynth({
    modes: createStringModes({
        position: 0.38,
        brightnessHz: 3000,
        decaySeconds: 3,
        dampingHz: 800,
        inharmonicity: 0,
    }),
    strike: { hz: 700, gain: 0.05 },
    releaseSeconds: 0.9,
});

export const MARIMBA = createModalSynth({
    modes: [
        [1, 1, 1],
        [4, 0.45, 0.3],
        [9.9, 0.14, 0.09],
    ],
    strike: { hz: 1100, gain: 0.16 },
    releaseSeconds: 0.6,
});

export const KALIMBA = createModalSynth({
    modes: [
        [1, 1, 1.4],
        [2, 0.1, 0.5],
        [5.9, 0.3, 0.16],
        [16.4, 0.08, 0.05],
    ],
    strike: { hz: 520, gain: 0.25 },
    releaseSeconds: 0.7,
});

export const VIBRAPHONE = createModalSynth({
    // The two modes beside the fundamental beat with it, like the instrument's rotating discs.
    modes: [
        [1, 1, 4],
        [0.991, 0.12, 4],
        [1.009, 0.12, 4],
        [4, 0.35, 1.2],
        [10, 0.07, 0.3],
    ],
    strike: { hz: 1800, gain: 0.06 },
    releaseSeconds: 0.7,
});

export const MUSIC_BOX = createModalSynth({
    modes: [
        [1, 1, 2],
        [2, 0.14, 1.2],
        [3, 0.1, 0.8],
        [6.27, 0.28, 0.5],
        [17.5, 0.08, 0.12],
    ],
    strike: { hz: 5000, gain: 0.1 },
    releaseSeconds: 0.9,
});

export const GLASS_BELL = createFmSynth({
    pairs: [
        { ratio: 3.5, indexRange: [1.3, 0.15], indexDecaySeconds: 1.2, decaySeconds: 2, gain: 0.6 },
        { ratio: 3, indexRange: [1, 0.3], indexDecaySeconds: 1.5, decaySeconds: 2.8, gain: 1 },
    ],
    releaseSeconds: 0.9,
});
