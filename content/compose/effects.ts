/** Starting positions of the effect slots. `src/music/effects/effectParameters.ts` maps them to units. */
import { type Effect, type EffectSlot, NO_EFFECT } from '@/music/scene';

/** A dotted eighth. */
const ECHO: Effect = { type: 'delay', x: 0.61, y: 0.45 };
/** One sweep in about 4 s. */
const PHASER: Effect = { type: 'phaser', x: 0.3, y: 0.7 };
const DRIVE: Effect = { type: 'distortion', x: 0.2, y: 0.7 };

export const ROOM: EffectSlot = [{ type: 'reverb', x: 0.35, y: 0.6 }, NO_EFFECT];
export const HALL: EffectSlot = [{ type: 'reverb', x: 0.55, y: 0.65 }, NO_EFFECT];
export const DOTTED_ECHO: EffectSlot = [ECHO, NO_EFFECT];
/** Transparent until it is moved. */
export const OPEN_FILTER: EffectSlot = [{ type: 'filter', x: 0.5, y: 0.3 }, NO_EFFECT];
export const SLOW_PHASER: EffectSlot = [PHASER, NO_EFFECT];
export const WARM_DRIVE: EffectSlot = [DRIVE, NO_EFFECT];

// A scene has at most one of these chained slots, so that no pad can feed two.
export const DUB_ECHO: EffectSlot = [
    { ...ECHO, y: 0.7 },
    { type: 'filter', x: 0.76, y: 0.25 },
];
export const PHASED_ECHO: EffectSlot = [{ ...ECHO, y: 0.55 }, PHASER];
export const PHASED_DRIVE: EffectSlot = [{ ...DRIVE, x: 0.35 }, PHASER];
