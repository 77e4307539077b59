import { listSceneHashes, type Scene } from '@/music/scene';
import { writeSceneFile } from '@/services/scenes/sceneFile';
import { createNodeHost } from '@engine/node/createNodeHost';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { CATALOGUE_DIRECTORY, GENERATED_DIRECTORY, getCataloguePath } from '../paths';
import type { RenderedSound } from './renderSounds';

/** The engine packs files, not buffers. */
const STAGING_DIRECTORY = path.join(GENERATED_DIRECTORY, 'staging');

function getStagingPath(hash: string): string {
    return path.join(STAGING_DIRECTORY, `${hash}.wav`);
}

/** Writes one portable scene file for each scene. `sounds` must include all that they use. */
export async function writeCatalogue(sounds: RenderedSound[], scenes: Scene[]): Promise<void> {
    mkdirSync(CATALOGUE_DIRECTORY, { recursive: true });
    mkdirSync(STAGING_DIRECTORY);
    const usedHashes = new Set(scenes.flatMap(listSceneHashes));
    for (const { sound, wav } of sounds) {
        if (usedHashes.has(sound.hash)) writeFileSync(getStagingPath(sound.hash), wav);
    }

    const host = createNodeHost();
    const resolveAudioUri = (hash: string) => pathToFileURL(getStagingPath(hash)).href;
    for (const scene of scenes) {
        await writeSceneFile(
            host,
            scene,
            resolveAudioUri,
            pathToFileURL(getCataloguePath(scene.id)).href,
        );
    }
    rmSync(STAGING_DIRECTORY, { recursive: true });
}
