import type { Audio } from '../dsp/audio';

export interface NoteEvent {
    /** MIDI note number: 60 is C4. */
    note: number;
    /** How long the key is held. The release follows it. */
    gateSeconds: number;
    /** 0 to 1. It sets the timbre only: the caller applies the gain. */
    velocity: number;
}

export type Instrument = (event: NoteEvent) => Audio;
