import { CELLAR_BREAK, RUNNER_BREAK } from './breaks';
import { DRUM_MACHINE_SOUNDS } from './drumMachine';
import { LAYERED_SOUNDS } from './layered';
import { PITCHED_SOUNDS } from './pitched';
import { RECORDED_SOUNDS } from './recordings';
import type { SoundSpec } from './soundSpec';
import { TRANSITION_SOUNDS } from './transitions';

/** The bundled sounds that belong to no scene, in render order. */
export const LIBRARY_SOUND_SPECS: SoundSpec[] = [
    ...DRUM_MACHINE_SOUNDS,
    ...RECORDED_SOUNDS,
    ...LAYERED_SOUNDS,
    ...PITCHED_SOUNDS,
    ...TRANSITION_SOUNDS,
    CELLAR_BREAK,
    RUNNER_BREAK,
];
