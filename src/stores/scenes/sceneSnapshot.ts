import { decodePadMask } from '@/music/padMask';
import type { Scene } from '@/music/scene';
import { readStatusValue } from '@/services/audio/engine';
import { getServices } from '@/services/services';
import { getScene } from './sceneStore';

/** The open scene with the Loop pads that are on, which only the engine knows. */
export function getSceneSnapshot(): Scene {
    // An engine that is not running has not applied the scene, so its status says nothing.
    if (getServices().engineHost.getDeviceState().output !== 'running') return getScene();
    return { ...getScene(), activePadIndexes: decodePadMask(readStatusValue('activePadMask')) };
}
