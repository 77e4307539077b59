import { removeSound } from '@/music/sceneEdits';
import { collectAudioGarbage } from '@/services/audio-files/garbageCollection';
import { syncDraft } from '@/stores/scenes/sceneDraft';
import { clearSoundFromSavedScenes } from '@/stores/scenes/sceneLibrary';
import { amendSceneHistory } from '@/stores/scenes/sceneStore';
import { removeLibrarySound } from './libraryStore';

/** Clears every pad that holds the sound, in every scene, and then deletes its file. */
export async function deleteLibrarySound(hash: string): Promise<void> {
    await clearSoundFromSavedScenes(hash);
    // Not an edit: Undo could restore neither the library entry nor the saved scenes.
    amendSceneHistory((scene) => removeSound(scene, hash));
    await syncDraft();
    await removeLibrarySound(hash);
    await collectAudioGarbage([hash]);
}
