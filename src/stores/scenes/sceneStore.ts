import { createEmptyScene, type Scene } from '@/music/scene';
import type { SceneEdit } from '@/music/sceneEdits';
import { areDeepEqual } from '@/utils/equality';
import { createContext, use } from 'react';
import { create, type StoreApi, useStore } from 'zustand';

const MAX_UNDO_COUNT = 200;

/** Identifies one gesture. Consecutive edits made during it share one undo entry. */
export type GestureId = number;

interface SceneHistory {
    scene: Scene;
    undoStack: Scene[];
    redoStack: Scene[];
}

interface SceneState extends SceneHistory {
    /** The document as last opened or saved; null for a recovered draft. */
    savedScene: Scene | null;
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

/** What useScene() reads. Each tab provides a copy, which does not update while it is hidden. */
export const SceneStoreContext = createContext<StoreApi<SceneState>>(useSceneStore);

/** Maps each amended version to what it was when an edit made it. */
const originalVersions = new WeakMap<Scene, Scene>();

function getOriginalVersion(version: Scene): Scene {
    return originalVersions.get(version) ?? version;
}

export function getScene(): Scene {
    return useSceneStore.getState().scene;
}

export function useScene<T>(selector: (scene: Scene) => T): T {
    return useStore(use(SceneStoreContext), (state) => selector(state.scene));
}

export function selectHasUnsavedEdits(state: SceneState): boolean {
    return state.scene !== state.savedScene;
}

/** Every version that Undo and Redo can reach, the current one first. */
export function listSceneVersions({ scene, undoStack, redoStack }: SceneHistory): Scene[] {
    return [scene, ...undoStack, ...redoStack];
}

/** For slow tasks. The returned function tells whether the scene that is open now still is. */
export function createOpenSceneCheck(): () => boolean {
    const { openCount } = useSceneStore.getState();
    return () => useSceneStore.getState().openCount === openCount;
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

/** Drops the entries of an undo or redo stack that would change nothing. */
function removeRedundantVersions(stack: Scene[], scene: Scene): Scene[] {
    return stack.filter((version, index) => !areDeepEqual(version, stack[index + 1] ?? scene));
}

/**
 * Applies a change that is not an edit, such as a new id after Save As, to every version of the
 * document. It adds no undo entry, and a saved scene stays saved.
 */
export function amendSceneHistory(change: SceneEdit): void {
    const amendVersion = (version: Scene) => {
        const amendedVersion = change(version);
        originalVersions.set(amendedVersion, getOriginalVersion(version));
        return amendedVersion;
    };
    const state = useSceneStore.getState();
    const scene = amendVersion(state.scene);
    const history = {
        scene,
        undoStack: removeRedundantVersions(state.undoStack.map(amendVersion), scene),
        redoStack: removeRedundantVersions(state.redoStack.map(amendVersion), scene),
    };
    const savedScene = state.savedScene && change(state.savedScene);
    const savedVersion = listSceneVersions(history).find((version) =>
        areDeepEqual(version, savedScene),
    );
    const hasDroppedUndoEntry = history.undoStack.length < state.undoStack.length;
    useSceneStore.setState({
        ...history,
        savedScene: savedVersion ?? savedScene,
        lastGestureId: hasDroppedUndoEntry ? null : state.lastGestureId,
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

/** `writtenScene` may have been amended during the write, as by a song's next section. */
export function markSceneSaved(writtenScene: Scene): void {
    const savedVersion = listSceneVersions(useSceneStore.getState()).find(
        (version) => getOriginalVersion(version) === getOriginalVersion(writtenScene),
    );
    useSceneStore.setState({ savedScene: savedVersion ?? writtenScene, lastGestureId: null });
}
