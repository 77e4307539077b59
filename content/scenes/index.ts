import { AFTERGLOW } from './afterglow/scene';
import { POCKET_CHANGE } from './pocket-change/scene';

export const BUILT_IN_SCENE_SPECS = [AFTERGLOW, POCKET_CHANGE];
