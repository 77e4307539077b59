import type { Audio } from '../dsp/audio';
import type { SoundCategory } from '../factorySound';

/** Returns the finished audio of a sound that is listed before the one being rendered. */
export type AudioLookup = (name: string) => Audio;

export interface SoundSpec {
    /** Unique across all content. Loops and scenes refer to the sound by it. */
    name: string;
    category: SoundCategory;
    render: (getAudio: AudioLookup) => Audio | Promise<Audio>;
    /** The MIDI notes that a pitched sound plays, its root first. */
    notes?: number[];
    loop?: { bpm: number; bars: number };
}

export function defineSounds(
    category: SoundCategory,
    renderers: Record<string, SoundSpec['render']>,
): SoundSpec[] {
    return Object.entries(renderers).map(([name, render]) => ({ name, category, render }));
}
