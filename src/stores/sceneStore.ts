import { createEmptyScene, type Scene } from '@/music/scene';
import type { SceneEdit } from '@/music/sceneEdits';
import { create } from 'zustand';

const MAX_UNDO_COUNT = 200;

/** Identifies one gesture. Consecutive edits made during it share one undo entry. */
export type GestureId = number;

interface SceneState {
    scene: Scene;
    /** The document as last opened or saved; null for a recovered draft. */
    savedScene: Scene | null;
    undoStack: Scene[];
    redoStack: Scene[];
    lastGestureId: GestureId | null;
    /** Counts replaceScene() calls, which tells opening a scene from editing one. */
    openCount: number;
}

const INITIAL_SCENE = createEmptyScene({
    id: 'untitled',
    name: 'Untitled',
    createdAt: new Date(0).toISOString(),
});

export const useSceneStore = create<SceneState>(() => ({
    scene: INITIAL_SCENE,
    savedScene: INITIAL_SCENE,
    undoStack: [],
    redoStack: [],
    lastGestureId: null,
    openCount: 0,
}));

export function getScene(): Scene {
    return useSceneStore.getState().scene;
}

export function useScene<T>(selector: (scene: Scene) => T): T {
    return useSceneStore((state) => selector(state.scene));
}

export function selectHasUnsavedEdits(state: SceneState): boolean {
    return state.scene !== state.savedScene;
}

export function editScene(edit: SceneEdit, gestureId: GestureId | null = null): void {
    const { scene, undoStack, lastGestureId } = useSceneStore.getState();
    const editedScene = edit(scene);
    if (editedScene === scene) return;
    const continuesGesture = gestureId !== null && gestureId === lastGestureId;
    useSceneStore.setState({
        scene: editedScene,
        undoStack: continuesGesture ? undoStack : [...undoStack, scene].slice(-MAX_UNDO_COUNT),
        redoStack: [],
        lastGestureId: gestureId,
    });
}

export function undoEdit(): void {
    const { scene, undoStack, redoStack } = useSceneStore.getState();
    if (undoStack.length === 0) return;
    useSceneStore.setState({
        scene: undoStack[undoStack.length - 1],
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, scene],
        lastGestureId: null,
    });
}

export function redoEdit(): void {
    const { scene, undoStack, redoStack } = useSceneStore.getState();
    if (redoStack.length === 0) return;
    useSceneStore.setState({
        scene: redoStack[redoStack.length - 1],
        undoStack: [...undoStack, scene],
        redoStack: redoStack.slice(0, -1),
        lastGestureId: null,
    });
}

/**
 * Applies a change that is not an edit, such as a new id after Save As, to every version of the
 * document. It adds no undo entry and keeps the saved or unsaved state.
 */
export function amendSceneHistory(change: SceneEdit): void {
    const { scene, savedScene, undoStack, redoStack } = useSceneStore.getState();
    const amendedSavedScene = savedScene && change(savedScene);
    const amendVersion = (version: Scene) =>
        version === savedScene && amendedSavedScene ? amendedSavedScene : change(version);
    useSceneStore.setState({
        scene: amendVersion(scene),
        savedScene: amendedSavedScene,
        undoStack: undoStack.map(amendVersion),
        redoStack: redoStack.map(amendVersion),
    });
}

/** Makes `scene` the open document, with an empty history. */
export function replaceScene(scene: Scene, { isSaved = true } = {}): void {
    useSceneStore.setState({
        scene,
        savedScene: isSaved ? scene : null,
        undoStack: [],
        redoStack: [],
        lastGestureId: null,
        openCount: useSceneStore.getState().openCount + 1,
    });
}

export function markSceneSaved(savedScene: Scene): void {
    useSceneStore.setState({ savedScene, lastGestureId: null });
}
