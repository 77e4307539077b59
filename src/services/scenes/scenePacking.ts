/** Moves scenes between portable files and the app's audio files. */
import { listSceneHashes, type Scene } from '@/music/scene';
import {
    adoptAudioFile,
    listUnstoredHashes,
    resolveAudioUri,
} from '@/services/audio-files/audioFiles';
import { runInTemporaryDirectory } from '@/services/files/temporaryFiles';
import { getServices } from '@/services/services';
import { type ExportedFile, writeExportFile } from '@/services/sharing/exportFile';
import type { FileUri, JobOptions } from '@engine/EngineHost';
import { extractSceneAudio, readSceneFile, writeSceneFile } from './sceneFile';

export function packStoredScene(scene: Scene, options?: JobOptions): Promise<ExportedFile> {
    return writeExportFile(scene.name, 'beatslate', (uri) =>
        writeSceneFile(getServices().engineHost, scene, resolveAudioUri, uri, options),
    );
}

/** Stores the file's audio, but only once all of the file has been verified. */
export async function unpackSceneIntoStore(uri: FileUri, options?: JobOptions): Promise<Scene> {
    const { engineHost, fileStore } = getServices();
    const scene = await readSceneFile(engineHost, uri);
    const hashes = await listUnstoredHashes(listSceneHashes(scene));
    await runInTemporaryDirectory(async (directory) => {
        const getPath = (hash: string) => `${directory}/${hash}.wav`;
        const outputs = hashes.map((hash) => ({ hash, uri: fileStore.resolveUri(getPath(hash)) }));
        await extractSceneAudio(engineHost, uri, outputs, options);
        for (const hash of hashes) await adoptAudioFile(getPath(hash), hash);
    });
    return scene;
}
