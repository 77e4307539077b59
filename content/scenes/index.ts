import { AFTERGLOW } from './afterglow/scene';
import { CONCRETE } from './concrete/scene';
import { GLASS_TOWER } from './glass-tower/scene';
import { LOW_TIDE } from './low-tide/scene';
import { NIGHT_DRIVE } from './night-drive/scene';
import { POCKET_CHANGE } from './pocket-change/scene';
import { SUN_MARKET } from './sun-market/scene';
import { UNDERTOW } from './undertow/scene';

export const BUILT_IN_SCENE_SPECS = [AFTERGLOW, POCKET_CHANGE];

export const CATALOGUE_SCENE_SPECS = [
    NIGHT_DRIVE,
    UNDERTOW,
    CONCRETE,
    LOW_TIDE,
    GLASS_TOWER,
    SUN_MARKET,
];
