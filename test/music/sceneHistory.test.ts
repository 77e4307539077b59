import { createEmptyScene, type Scene } from '@/music/scene';
import { applyChanges, updatePad } from '@/music/sceneEdits';
import {
    amendSceneHistory,
    editScene,
    getScene,
    markSceneSaved,
    redoEdit,
    replaceScene,
    selectHasUnsavedEdits,
    undoEdit,
    useSceneStore,
} from '@/stores/scenes/sceneStore';
import { beforeEach, expect, test } from '@jest/globals';

const setBpm = (bpm, gestureId) => editScene((scene) => applyChanges(scene, { bpm }), gestureId);
const muteFirstPad = (scene: Scene) => updatePad(scene, 0, { mute: true });
const hasUnsavedEdits = () => selectHasUnsavedEdits(useSceneStore.getState());

beforeEach(() => {
    replaceScene(createEmptyScene({ id: 'test', name: 'Test', createdAt: '2027-01-01T00:00:00Z' }));
});

test('undo reverts the last edit only', () => {
    setBpm(100);
    setBpm(90);
    undoEdit();
    expect(getScene().bpm).toBe(100);
});

test('redo restores an undone edit', () => {
    setBpm(100);
    undoEdit();
    redoEdit();
    expect(getScene().bpm).toBe(100);
});

test('a new edit discards the redo stack', () => {
    setBpm(100);
    undoEdit();
    setBpm(90);
    redoEdit();
    expect(getScene().bpm).toBe(90);
});

test('the edits of one gesture are one undo entry', () => {
    [121, 122, 123].forEach((bpm) => setBpm(bpm, 7));
    undoEdit();
    expect(getScene().bpm).toBe(120);
});

test('an edit that changes nothing leaves the scene saved', () => {
    setBpm(120);
    expect(hasUnsavedEdits()).toBe(false);
});

test('undoing every edit leaves the scene saved', () => {
    setBpm(100);
    undoEdit();
    expect(hasUnsavedEdits()).toBe(false);
});

test('an amendment outlasts undo', () => {
    setBpm(100);
    amendSceneHistory((scene) => ({ ...scene, name: 'Renamed' }));
    undoEdit();
    expect(getScene()).toMatchObject({ name: 'Renamed', bpm: 120 });
});

test('undo skips an edit that an amendment has overridden', () => {
    setBpm(100);
    editScene(muteFirstPad);
    amendSceneHistory(muteFirstPad);
    undoEdit();
    expect(getScene().bpm).toBe(120);
});

test('a gesture stays undoable after an amendment has overridden its start', () => {
    editScene(muteFirstPad, 7);
    amendSceneHistory(muteFirstPad);
    setBpm(100, 7);
    undoEdit();
    expect(getScene().bpm).toBe(120);
});

test('a scene that is amended while it is written ends up saved', () => {
    setBpm(100);
    const writtenScene = getScene();
    amendSceneHistory(muteFirstPad);
    markSceneSaved(writtenScene);
    expect(hasUnsavedEdits()).toBe(false);
});

test('a scene that is edited while it is written stays unsaved', () => {
    const writtenScene = getScene();
    setBpm(100);
    amendSceneHistory(muteFirstPad);
    markSceneSaved(writtenScene);
    expect(hasUnsavedEdits()).toBe(true);
});
