import type { Scene } from '@/music/scene';
import { getSceneSnapshot } from '@/stores/scenes/sceneSnapshot';
import { useScene } from '@/stores/scenes/sceneStore';
import { useShallow } from 'zustand/react/shallow';
import { useStatusState } from './useEngineStatus';

/** getSceneSnapshot() as React state. */
export function useSceneSnapshot(): Scene {
    // Subscribed only for the render, in which the selector below reads the new value.
    useStatusState('activePadMask');
    const activePadIndexes = useScene(useShallow(() => getSceneSnapshot().activePadIndexes));
    return { ...useScene((scene) => scene), activePadIndexes };
}
