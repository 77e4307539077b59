/** Renders what Play gives for a scene file, offline. */
import { listSceneHashes } from '@/music/scene';
import { renderMix } from '@/services/audio/renderScene';
import { extractSceneAudio, readSceneFile } from '@/services/scenes/sceneFile';
import { createNodeHost } from '@engine/node/createNodeHost';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run -s render -- SCENE OUT.wav --bars N';

function parseArguments() {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: { bars: { type: 'string' } },
    });
    const bars = Number(values.bars);
    if (positionals.length !== 2 || !(bars > 0)) throw new Error(USAGE);
    // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
    const [scenePath, outputPath] = positionals.map((name) =>
        path.resolve(process.env.INIT_CWD ?? '.', name),
    );
    if (scenePath === outputPath) throw new Error('OUT.wav must not be the scene file.');
    return { scenePath, outputPath, bars };
}

async function renderSceneFile() {
    const { scenePath, outputPath, bars } = parseArguments();
    const host = createNodeHost();
    const sceneUri = pathToFileURL(scenePath).href;
    const scene = await readSceneFile(host, sceneUri);

    const directory = await mkdtemp(path.join(tmpdir(), 'beatslate-render-'));
    const resolveAudioUri = (hash: string) => pathToFileURL(path.join(directory, hash)).href;
    const mixPath = path.join(directory, 'mix.wav');
    try {
        const files = listSceneHashes(scene).map((hash) => ({ hash, uri: resolveAudioUri(hash) }));
        await extractSceneAudio(host, sceneUri, files);
        const request = { scene, range: { kind: 'bars', bars }, resolveAudioUri } as const;
        await renderMix(host, request, pathToFileURL(mixPath).href);
        await copyFile(mixPath, outputPath);
    } finally {
        await rm(directory, { recursive: true });
    }
}

renderSceneFile().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
