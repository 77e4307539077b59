/** Starting positions of the effect slots. */
import { type EffectSlot, NO_EFFECT } from '@/music/scene';

export const ROOM: EffectSlot = [{ type: 'reverb', x: 0.35, y: 0.6 }, NO_EFFECT];
export const HALL: EffectSlot = [{ type: 'reverb', x: 0.6, y: 0.6 }, NO_EFFECT];
export const DOTTED_ECHO: EffectSlot = [{ type: 'delay', x: 0.5, y: 0.4 }, NO_EFFECT];
export const OPEN_FILTER: EffectSlot = [{ type: 'filter', x: 0.5, y: 0.3 }, NO_EFFECT];
export const SLOW_PHASER: EffectSlot = [{ type: 'phaser', x: 0.3, y: 0.6 }, NO_EFFECT];
export const WARM_DRIVE: EffectSlot = [{ type: 'distortion', x: 0.2, y: 0.7 }, NO_EFFECT];
