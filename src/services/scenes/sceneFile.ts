/** Portable `.beatslate` files. The host is a parameter, so that scripts and the server can call. */
import { listSceneHashes, type Scene } from '@/music/scene';
import { exceedsSceneLimit } from '@/music/sceneLimits';
import type { FileUri, JobOptions } from '@engine/EngineHost';
import {
    extractContainer,
    type HashedFile,
    packContainer,
    readContainerIndex,
} from '@engine/jobs/containerJobs';
import { JobError } from '@engine/jobs/JobError';
import type { JobHost } from '@engine/jobs/runJob';
import type { HashedWavInfo } from '@engine/jobs/wavJobs';
import { createSceneDocument, parseSceneDocument, SceneFileError } from './sceneDocument';

function throwAsSceneFileError(error: unknown): never {
    throw error instanceof JobError ? new SceneFileError(error.message) : error;
}

function checkSounds(scene: Scene, entries: HashedWavInfo[]): void {
    for (const sample of scene.pads.flatMap((pad) => pad.sample ?? [])) {
        const entry = entries.find(({ hash }) => hash === sample.hash);
        if (!entry) throw new SceneFileError(`It does not contain its sound “${sample.name}”.`);
        const formatKeys = ['sampleRate', 'channels', 'frames'] as const;
        if (formatKeys.some((key) => entry[key] !== sample[key])) {
            throw new SceneFileError(`Its sound “${sample.name}” does not match its settings.`);
        }
    }
}

/** Checks everything but the audio's hashes, without reading the audio. */
export async function readSceneFile(host: JobHost, uri: FileUri): Promise<Scene> {
    const { manifest, entries } = await readContainerIndex(host, uri).catch(throwAsSceneFileError);
    const scene = parseSceneDocument(manifest);
    checkSounds(scene, entries);
    if (exceedsSceneLimit(scene)) {
        throw new SceneFileError('Its sounds need more than the limit of 512 MB of memory.');
    }
    return scene;
}

/** Checks the hash of every WAV in the file, and writes those that `outputs` names. */
export function extractSceneAudio(
    host: JobHost,
    uri: FileUri,
    outputs: HashedFile[],
    options?: JobOptions,
): Promise<void> {
    return extractContainer(host, uri, outputs, options).catch(throwAsSceneFileError);
}

/** Makes every check that an import makes, and writes nothing. */
export async function verifySceneFile(host: JobHost, uri: FileUri): Promise<Scene> {
    const scene = await readSceneFile(host, uri);
    await extractSceneAudio(host, uri, []);
    return scene;
}

export async function writeSceneFile(
    host: JobHost,
    scene: Scene,
    resolveAudioUri: (hash: string) => FileUri | Promise<FileUri>,
    outputUri: FileUri,
    options?: JobOptions,
): Promise<void> {
    const manifest = JSON.stringify(createSceneDocument(scene));
    const files = await Promise.all(
        listSceneHashes(scene).map(async (hash) => ({ hash, uri: await resolveAudioUri(hash) })),
    );
    await packContainer(host, manifest, files, outputUri, options);
}
