import type { Pad, PadColor } from '@/music/pad';
import type { VARIATION_NAMES } from '@/music/pattern';
import type { Sample } from '@/music/sample';
import type { EffectSlot } from '@/music/scene';
import type { SoundSpec } from '../sounds/soundSpec';

/** A role has the same colour in every scene. */
export const ROLE_COLORS = {
    drums: 'red',
    snare: 'orange',
    percussion: 'amber',
    cymbals: 'yellow',
    transition: 'lime',
    arpeggio: 'green',
    chords: 'teal',
    stab: 'cyan',
    bass: 'blue',
    pad: 'indigo',
    voice: 'violet',
    melody: 'pink',
} satisfies Record<string, PadColor>;

type VariationName = (typeof VARIATION_NAMES)[number];

export interface PadSpec extends Partial<
    Pick<Pad, 'playMode' | 'startMode' | 'pan' | 'chokeGroup' | 'sends'>
> {
    name: string;
    role: keyof typeof ROLE_COLORS;
    sound: string;
    /** Loudness at full velocity, relative to the scene's kick at 0. It sets the pad's volume. */
    levelDb: number;
    edits?: Partial<Pick<Sample, 'tuneSemis' | 'attackMs' | 'decayMs' | 'keepPitch'>>;
    /** Divides the sample into equal slices, numbered from 0. */
    sliceCount?: number;
    /** Phrases by variation. An omitted variation repeats A. */
    patterns?: { A: string } & Partial<Record<VariationName, string>>;
}

interface SectionSpec {
    variation: VariationName;
    /** The names of the Loop pads that are on. */
    loops?: string[];
    /** The names of the muted pads. */
    muted?: string[];
}

export interface SceneSpec {
    /** Also the catalogue's remoteKey. */
    id: string;
    name: string;
    bpm: number;
    swing: number;
    /** The sounds that this scene adds to the library's. */
    sounds: SoundSpec[];
    effectSlots: EffectSlot[];
    pads: PadSpec[];
    sections: Record<string, SectionSpec>;
    /** The section whose Loop pads and variation Play starts with. */
    initialSection: string;
    song: [sectionName: string, bars: number][];
}
