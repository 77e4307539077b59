import type { Sound } from '@/music/sample';

/** Display names, in the library's order. */
export const SOUND_CATEGORIES = [
    'Kicks',
    'Snares',
    'Claps',
    'Hats',
    'Cymbals',
    'Toms',
    'Percussion',
    'Basses',
    'Keys',
    'Plucks',
    'Leads',
    'Pads',
    'Stabs',
    'FX',
    'Loops',
] as const;

export type SoundCategory = (typeof SOUND_CATEGORIES)[number];

export interface FactorySound extends Sound {
    category: SoundCategory;
}
