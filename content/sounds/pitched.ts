import { parseChord } from '../compose/notation';
import { fadeOut, mixClips } from '../dsp/audio';
import type { SoundCategory } from '../factorySound';
import * as basses from '../instruments/basses';
import * as keys from '../instruments/keys';
import * as leads from '../instruments/leads';
import * as pads from '../instruments/pads';
import * as plucks from '../instruments/plucks';
import type { Instrument } from '../synths/instrument';
import type { SoundSpec } from './soundSpec';

const VELOCITY = 0.85;
const FADE_FRACTION = 0.45;

type PitchedSound = [instrument: Instrument, chord: string, seconds: number];

/** Each sound's root is a C, so that the keyboard's note names hold. */
function definePitchedSounds(
    category: SoundCategory,
    sounds: Record<string, PitchedSound>,
): SoundSpec[] {
    return Object.entries(sounds).map(([name, [instrument, chord, seconds]]) => {
        const notes = parseChord(chord);
        const render = () => {
            const clips = notes.map((note) => ({
                audio: instrument({ note, gateSeconds: seconds, velocity: VELOCITY }),
            }));
            return fadeOut(mixClips(clips), FADE_FRACTION * seconds, seconds);
        };
        return { name, category, notes, render };
    });
}

export const PITCHED_SOUNDS = [
    ...definePitchedSounds('Basses', {
        'Deep Bass': [basses.DEEP_BASS, 'C2', 0.8],
        'Sub Bass': [basses.SUB_BASS, 'C2', 1],
        'Boom Bass': [basses.BOOM_BASS, 'C2', 1.5],
        'Rubber Bass': [basses.RUBBER_BASS, 'C2', 0.6],
        'Acid Bass': [basses.ACID_BASS, 'C2', 0.5],
        'Growl Bass': [basses.GROWL_BASS, 'C2', 1.4],
        'Pulse Bass': [basses.PULSE_BASS, 'C2', 0.5],
        'Organ Bass': [basses.ORGAN_BASS, 'C2', 0.6],
        'Metal Bass': [basses.METAL_BASS, 'C2', 0.6],
        'Finger Bass': [basses.FINGER_BASS, 'C2', 1],
        'Upright Bass': [basses.UPRIGHT_BASS, 'C2', 1],
    }),
    ...definePitchedSounds('Keys', {
        'Tine Piano': [keys.TINE_PIANO, 'C4', 1.8],
        'Reed Piano': [keys.REED_PIANO, 'C4', 1.4],
        'Bright Piano': [keys.BRIGHT_PIANO, 'C4', 1.6],
        'Felt Piano': [keys.FELT_PIANO, 'C4', 1.6],
        'Funk Keys': [keys.FUNK_KEYS, 'C4', 0.6],
        'Drawbar Organ': [keys.DRAWBAR_ORGAN, 'C4', 1.2],
    }),
    ...definePitchedSounds('Plucks', {
        'Saw Pluck': [plucks.SAW_PLUCK, 'C4', 0.6],
        'Hollow Pluck': [plucks.HOLLOW_PLUCK, 'C4', 0.6],
        'Nylon Guitar': [plucks.NYLON_GUITAR, 'C4', 1.2],
        'Muted Guitar': [plucks.MUTED_GUITAR, 'C4', 0.45],
        Harp: [plucks.HARP, 'C4', 1.2],
        Marimba: [plucks.MARIMBA, 'C4', 0.8],
        Kalimba: [plucks.KALIMBA, 'C5', 0.9],
        Vibraphone: [plucks.VIBRAPHONE, 'C5', 1.6],
        'Music Box': [plucks.MUSIC_BOX, 'C5', 1.1],
        'Glass Bell': [plucks.GLASS_BELL, 'C5', 1.4],
    }),
    ...definePitchedSounds('Leads', {
        'Saw Lead': [leads.SAW_LEAD, 'C4', 1.2],
        'Chip Lead': [leads.CHIP_LEAD, 'C4', 0.7],
        'Reed Lead': [leads.REED_LEAD, 'C5', 0.9],
        'Soft Flute': [leads.SOFT_FLUTE, 'C5', 1.2],
        'Voice Ah': [leads.AH_VOICE, 'C4', 1.8],
        'Voice Oh': [leads.OH_VOICE, 'C4', 0.9],
    }),
    ...definePitchedSounds('Pads', {
        'Warm Pad': [pads.WARM_PAD, 'C3+C4', 3],
        'String Pad': [pads.STRING_PAD, 'C4', 3],
        'Glass Pad': [pads.GLASS_PAD, 'C4', 3],
        'Choir Pad': [pads.CHOIR_PAD, 'C4', 3],
    }),
    ...definePitchedSounds('Stabs', {
        'Minor Stab': [pads.POLY_STAB, 'C4+Eb4+G4+Bb4', 0.5],
        'Major Stab': [pads.POLY_STAB, 'C4+E4+G4+D5', 0.5],
        'Suspended Stab': [pads.POLY_STAB, 'C4+F4+G4+Bb4', 0.5],
        'Guitar Chop': [plucks.MUTED_GUITAR, 'C5+G4+Eb5+G5', 0.3],
        'Dub Stab': [pads.DUB_STAB, 'C4+G3+Eb4+G4', 0.45],
        'Rave Stab': [pads.RAVE_STAB, 'C4+C3+G4+Eb5', 0.5],
        'Brass Stab': [pads.SYNTH_BRASS, 'C4+G4+C5', 0.5],
        'Organ Stab': [keys.DRAWBAR_ORGAN, 'C4+Eb4+G4+Bb4', 0.35],
        'Piano Stab': [keys.BRIGHT_PIANO, 'C4+C3+G4+Bb4+Eb5', 0.7],
        'Minor 9 Keys': [keys.TINE_PIANO, 'C3+Bb3+D4+Eb4+G4', 2.4],
        'Major 9 Keys': [keys.TINE_PIANO, 'C3+B3+D4+E4+G4', 2.4],
    }),
];
