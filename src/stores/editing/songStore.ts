import { addSection, capturePadStates, updateSection } from '@/music/song/song';
import { sendCommands } from '@/services/audio/engine';
import { getSceneSnapshot } from '@/stores/scenes/sceneSnapshot';
import { editScene } from '@/stores/scenes/sceneStore';

export function storeNewSection(): void {
    const padStates = capturePadStates(getSceneSnapshot());
    editScene((scene) => addSection(scene, padStates));
}

export function overwriteSection(sectionIndex: number): void {
    const padStates = capturePadStates(getSceneSnapshot());
    editScene((scene) => updateSection(scene, sectionIndex, padStates));
}

export function launchSection(sectionIndex: number): void {
    sendCommands({ type: 'launchSection', sectionIndex });
}

export function playSong(entryIndex: number): void {
    sendCommands({ type: 'playSong', entryIndex });
}
