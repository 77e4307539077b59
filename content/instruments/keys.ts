import { createFmSynth } from '../synths/fm';
import { createModalSynth, createStringModes } from '../synths/modal';
import { createSubtractiveSynth } from '../synths/subtractive';

export const TINE_PIANO = createFmSynth({
    pairs: [
        { ratio: 1, indexRange: [2.8, 1], indexDecaySeconds: 2.2, decaySeconds: 6, gain: 1 },
        { ratio: 5, indexRange: [1.2, 0.3], indexDecaySeconds: 1.5, decaySeconds: 3, gain: 0.25 },
        { ratio: 14, indexRange: [0.9, 0], indexDecaySeconds: 0.45, decaySeconds: 3, gain: 0.3 },
    ],
    releaseSeconds: 0.25,
});

export const REED_PIANO = createFmSynth({
    pairs: [
        { ratio: 2, indexRange: [1.7, 0.5], indexDecaySeconds: 1.6, decaySeconds: 4.5, gain: 1 },
        { ratio: 1, indexRange: [3.4, 1], indexDecaySeconds: 0.9, decaySeconds: 2.5, gain: 0.5 },
    ],
    releaseSeconds: 0.16,
});

const PIANO_STRING = {
    position: 0.12,
    decaySeconds: 3.2,
    dampingHz: 1500,
    inharmonicity: 0.0003,
    unisonCents: 2.5,
};

export const BRIGHT_PIANO = createModalSynth({
    modes: createStringModes({ ...PIANO_STRING, brightnessHz: 6500 }),
    strike: { hz: 1400, gain: 0.12 },
    releaseSeconds: 0.22,
});

export const FELT_PIANO = createModalSynth({
    modes: createStringModes({ ...PIANO_STRING, brightnessHz: 1400 }),
    strike: { hz: 380, gain: 0.14 },
    releaseSeconds: 0.4,
});

export const FUNK_KEYS = createModalSynth({
    modes: createStringModes({
        position: 0.045,
        brightnessHz: 9000,
        decaySeconds: 1.6,
        dampingHz: 5000,
        inharmonicity: 0.00003,
    }),
    strike: { hz: 2400, gain: 0.15 },
    releaseSeconds: 0.05,
});

export const DRAWBAR_ORGAN = createSubtractiveSynth({
    oscillators: [{ waveform: 'organ' }, { waveform: 'sine', octave: 2, gain: 0.1 }],
    filter: { cutoffHz: 3200, sweep: { octaves: 1.5, decay: 0.2 } },
    envelope: { attack: 0.003, decay: 0.5, sustain: 0.7, release: 0.06 },
    vibratoCents: 8,
    drive: 1.1,
});
