/** Each bass has harmonics above 200 Hz, because a phone's speaker plays nothing lower. */
import { createFmSynth } from '../synths/fm';
import { createModalSynth, createStringModes } from '../synths/modal';
import { createSubtractiveSynth } from '../synths/subtractive';

const HELD = { attack: 0.003, decay: 1.5, sustain: 0.7, release: 0.08 };
const PLUCKED = { attack: 0.002, decay: 1.3, sustain: 0.1, release: 0.08 };

export const SUB_BASS = createSubtractiveSynth({
    oscillators: [{ waveform: 'sine' }, { waveform: 'saw', gain: 0.4 }],
    filter: { cutoffHz: 700 },
    envelope: { ...HELD, attack: 0.006 },
    drive: 1.3,
});

export const BOOM_BASS = createSubtractiveSynth({
    oscillators: [{ waveform: 'sine' }, { waveform: 'sine', octave: 1, gain: 0.22 }],
    filter: { cutoffHz: 3000 },
    envelope: { attack: 0.002, decay: 5, sustain: 0, release: 0.15 },
    bend: { semitones: 12, seconds: 0.06 },
    drive: 3.5,
});

export const DEEP_BASS = createSubtractiveSynth({
    oscillators: [
        { waveform: 'saw' },
        { waveform: 'square', gain: 0.35 },
        { waveform: 'sine', gain: 0.15 },
    ],
    filter: { cutoffHz: 700, q: 1.5, sweep: { octaves: 3, decay: 0.6 } },
    envelope: HELD,
    drive: 1.3,
});

export const RUBBER_BASS = createSubtractiveSynth({
    oscillators: [{ waveform: 'square' }, { waveform: 'saw', octave: 1, gain: 0.5 }],
    filter: { cutoffHz: 520, q: 3, sweep: { octaves: 3.4, attack: 0.012, decay: 0.7 } },
    envelope: PLUCKED,
    drive: 1.2,
});

export const ACID_BASS = createSubtractiveSynth({
    oscillators: [{ waveform: 'saw' }],
    filter: { cutoffHz: 620, q: 9, sweep: { octaves: 3.3, decay: 0.9 } },
    envelope: { ...PLUCKED, release: 0.04 },
    drive: 2.6,
});

export const GROWL_BASS = createSubtractiveSynth({
    oscillators: [
        { waveform: 'sine' },
        { waveform: 'saw', gain: 0.3 },
        // The detuned pair is an octave up, so that its beating leaves the fundamental steady.
        { waveform: 'saw', octave: 1, cents: -17, gain: 0.55 },
        { waveform: 'saw', octave: 1, cents: 17, gain: 0.55 },
    ],
    filter: { cutoffHz: 1300, sweep: { octaves: 1.2, attack: 0.25, decay: 3 } },
    envelope: { ...HELD, sustain: 0.9 },
    drive: 1.8,
});

export const PULSE_BASS = createSubtractiveSynth({
    oscillators: [{ waveform: 'saw' }, { waveform: 'pulse', gain: 0.6 }],
    filter: { cutoffHz: 950, q: 1.3, sweep: { octaves: 3.2, decay: 0.45 } },
    envelope: { ...PLUCKED, decay: 0.9, release: 0.05 },
    drive: 1.4,
});

export const ORGAN_BASS = createSubtractiveSynth({
    oscillators: [{ waveform: 'organ' }, { waveform: 'sine', gain: 0.3 }],
    filter: { cutoffHz: 800, sweep: { octaves: 2.5, decay: 0.6 } },
    envelope: { ...PLUCKED, sustain: 0.35 },
    drive: 1.2,
});

export const METAL_BASS = createFmSynth({
    pairs: [
        { ratio: 2, indexRange: [3.2, 0.9], indexDecaySeconds: 0.6, decaySeconds: 2.2, gain: 1 },
        { ratio: 7, indexRange: [2.5, 0], indexDecaySeconds: 0.25, decaySeconds: 1.5, gain: 0.5 },
    ],
    releaseSeconds: 0.07,
});

export const FINGER_BASS = createModalSynth({
    modes: createStringModes({
        position: 0.2,
        brightnessHz: 1300,
        decaySeconds: 4.5,
        dampingHz: 260,
        inharmonicity: 0.00004,
    }),
    strike: { hz: 900, gain: 0.08 },
    releaseSeconds: 0.1,
});

export const UPRIGHT_BASS = createModalSynth({
    modes: createStringModes({
        position: 0.27,
        brightnessHz: 650,
        decaySeconds: 3.4,
        dampingHz: 150,
        inharmonicity: 0.00008,
    }),
    strike: { hz: 320, gain: 0.3 },
    releaseSeconds: 0.14,
});
