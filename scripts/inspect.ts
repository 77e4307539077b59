/** Prints one JSON line for each WAV or scene file, as the app's own readers see it. */
import { listSceneHashes } from '@/music/scene';
import { verifySceneFile } from '@/services/scenes/sceneFile';
import { getErrorMessage } from '@/utils/errors';
import { readContainerIndex } from '@engine/jobs/containerJobs';
import { measureWav } from '@engine/jobs/wavJobs';
import { createNodeHost } from '@engine/node/createNodeHost';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const host = createNodeHost();

/** A scene file that is too damaged to recognize is still known by its extension. */
async function isSceneFile(uri: string): Promise<boolean> {
    if (/\.beatslate$/i.test(uri)) return true;
    const [{ status }] = await Promise.allSettled([readContainerIndex(host, uri)]);
    return status === 'fulfilled';
}

async function describeFile(uri: string): Promise<object> {
    if (!(await isSceneFile(uri))) return measureWav(host, uri);
    const scene = await verifySceneFile(host, uri);
    return { name: scene.name, bpm: scene.bpm, soundCount: listSceneHashes(scene).length };
}

async function inspectFiles(files: string[]) {
    for (const file of files) {
        // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
        const uri = pathToFileURL(path.resolve(process.env.INIT_CWD ?? '.', file)).href;
        const result = await describeFile(uri).then(
            (description) => ({ ok: true, ...description }),
            (error) => ({ ok: false, error: getErrorMessage(error) }),
        );
        console.log(JSON.stringify({ file, ...result }));
    }
}

const files = process.argv.slice(2);
if (files.length === 0) {
    console.error('Usage: npm run -s inspect -- FILE...');
    process.exitCode = 1;
}
void inspectFiles(files);
