import { createSubtractiveSynth, createUnison } from '../synths/subtractive';
import { AH_FORMANTS } from './leads';

export const WARM_PAD = createSubtractiveSynth({
    oscillators: [...createUnison(3, 9, 0.9), { waveform: 'triangle', gain: 0.5 }],
    filter: { cutoffHz: 1500, sweep: { octaves: 1.2, attack: 0.6, decay: 6 } },
    envelope: { attack: 0.09, decay: 4, sustain: 0.8, release: 0.8 },
});

export const STRING_PAD = createSubtractiveSynth({
    oscillators: createUnison(5, 13, 0.9),
    filter: { cutoffHz: 4200, q: 0.7 },
    envelope: { attack: 0.16, decay: 4, sustain: 0.9, release: 0.8 },
});

export const GLASS_PAD = createSubtractiveSynth({
    oscillators: [
        { waveform: 'triangle' },
        { waveform: 'organ', octave: 1, cents: -6, gain: 0.3, pan: -0.9 },
        { waveform: 'organ', octave: 1, cents: 6, gain: 0.3, pan: 0.9 },
    ],
    noiseGain: 0.03,
    filter: { cutoffHz: 3000, sweep: { octaves: 1.2, attack: 0.8, decay: 5 } },
    envelope: { attack: 0.07, decay: 5, sustain: 0.6, release: 0.9 },
});

export const CHOIR_PAD = createSubtractiveSynth({
    oscillators: createUnison(3, 10, 0.9),
    noiseGain: 0.12,
    formants: AH_FORMANTS,
    filter: { cutoffHz: 4500 },
    envelope: { attack: 0.14, decay: 4, sustain: 0.9, release: 0.7 },
    vibratoCents: 12,
});

export const POLY_STAB = createSubtractiveSynth({
    oscillators: [...createUnison(3, 8, 0.8), { waveform: 'pulse', gain: 0.5 }],
    filter: { cutoffHz: 1150, q: 1.4, sweep: { octaves: 3, decay: 0.7 } },
    envelope: { attack: 0.002, decay: 1, sustain: 0.1, release: 0.22 },
});

export const DUB_STAB = createSubtractiveSynth({
    oscillators: createUnison(3, 7, 0.6),
    noiseGain: 0.15,
    filter: { cutoffHz: 620, q: 2.4, sweep: { octaves: 2.2, decay: 0.45 } },
    envelope: { attack: 0.002, decay: 0.55, sustain: 0, release: 0.2 },
    drive: 1.4,
});

export const RAVE_STAB = createSubtractiveSynth({
    oscillators: createUnison(7, 22, 0.9),
    filter: { cutoffHz: 3000, sweep: { octaves: 2, decay: 0.8 } },
    envelope: { attack: 0.002, decay: 1.2, sustain: 0.2, release: 0.25 },
});

export const SYNTH_BRASS = createSubtractiveSynth({
    oscillators: createUnison(3, 7, 0.6),
    filter: { cutoffHz: 1200, sweep: { octaves: 2.2, attack: 0.045, decay: 1.6 } },
    envelope: { attack: 0.012, decay: 1.2, sustain: 0.6, release: 0.18 },
    bend: { semitones: -0.5, seconds: 0.1 },
});
