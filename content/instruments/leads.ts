import {
    createSubtractiveSynth,
    createUnison,
    type Formant,
    type SubtractivePatch,
} from '../synths/subtractive';

const LEGATO = { attack: 0.008, decay: 1.5, sustain: 0.7, release: 0.2 };

export const AH_FORMANTS: Formant[] = [
    { hz: 330, q: 1.5, gain: 0.25 },
    { hz: 800, q: 5, gain: 1 },
    { hz: 1180, q: 7, gain: 0.8 },
    { hz: 2900, q: 12, gain: 0.5 },
    { hz: 3900, q: 14, gain: 0.3 },
];

const OH_FORMANTS: Formant[] = [
    { hz: 460, q: 2.5, gain: 1 },
    { hz: 850, q: 5, gain: 0.8 },
    { hz: 2830, q: 12, gain: 0.45 },
    { hz: 3800, q: 14, gain: 0.2 },
];

const VOICE: SubtractivePatch = {
    oscillators: [{ waveform: 'saw' }],
    noiseGain: 0.1,
    filter: { cutoffHz: 1800, sweep: { octaves: 1.6, attack: 0.05, decay: 6 } },
    envelope: { ...LEGATO, attack: 0.015 },
    bend: { semitones: -1.5, seconds: 0.14 },
    vibratoCents: 28,
};

export const AH_VOICE = createSubtractiveSynth({ ...VOICE, formants: AH_FORMANTS });
export const OH_VOICE = createSubtractiveSynth({ ...VOICE, formants: OH_FORMANTS });

export const SAW_LEAD = createSubtractiveSynth({
    oscillators: [...createUnison(3, 7, 0), { waveform: 'square', gain: 0.7 }],
    filter: { cutoffHz: 1700, q: 1.3, sweep: { octaves: 1.8, decay: 1.2 } },
    envelope: LEGATO,
    vibratoCents: 16,
});

export const CHIP_LEAD = createSubtractiveSynth({
    oscillators: [{ waveform: 'pulse' }],
    filter: { cutoffHz: 6000 },
    envelope: { ...LEGATO, attack: 0.002, sustain: 0.4, release: 0.08 },
    vibratoCents: 22,
});

export const SOFT_FLUTE = createSubtractiveSynth({
    oscillators: [{ waveform: 'triangle' }, { waveform: 'sine', octave: 1, gain: 0.22 }],
    noiseGain: 0.13,
    filter: { cutoffHz: 2000, sweep: { octaves: 1.2, decay: 0.4 } },
    envelope: { ...LEGATO, attack: 0.035 },
    bend: { semitones: -0.4, seconds: 0.12 },
    vibratoCents: 18,
});

export const REED_LEAD = createSubtractiveSynth({
    oscillators: [{ waveform: 'pulse' }, { waveform: 'square', gain: 0.5 }],
    noiseGain: 0.04,
    filter: { cutoffHz: 2300, q: 1.6, sweep: { octaves: 0.6, attack: 0.06, decay: 2 } },
    envelope: { ...LEGATO, attack: 0.025, release: 0.12 },
    vibratoCents: 9,
});
