import { addSection, capturePadStates, updateSection } from '@/music/song';
import { sendCommands } from '@/services/audio/engine';
import { getSceneSnapshot } from './sceneSnapshot';
import { editScene } from './sceneStore';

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
