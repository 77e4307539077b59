/** `npm run content`: regenerates `content/generated` if its inputs have changed. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DIRECTORY } from './paths';

const STAMP_PATH = path.join(GENERATED_DIRECTORY, 'stamp.txt');

/** The files outside `content/` that determine the output. */
const EXTERNAL_INPUTS = [
    '../src/music/pad.ts',
    '../src/music/pattern.ts',
    '../src/music/sample.ts',
    '../src/music/scene.ts',
    '../src/services/scenes/sceneDocument.ts',
    'supersonic-scsynth-samples/package.json',
];

function listPaths(directory: string): string[] {
    const names = readdirSync(directory, { recursive: true, encoding: 'utf8' });
    return names.sort().map((name) => path.join(directory, name));
}

/** Covers the contents of the inputs and the names of the outputs, so a deleted output is stale. */
function computeStamp(): string {
    const hash = createHash('sha256');
    for (const input of EXTERNAL_INPUTS) hash.update(readFileSync(require.resolve(input)));
    for (const filePath of listPaths(__dirname)) {
        if (filePath === STAMP_PATH) continue;
        if (filePath.startsWith(GENERATED_DIRECTORY)) hash.update(path.basename(filePath));
        else if (filePath.endsWith('.ts')) hash.update(readFileSync(filePath));
    }
    return hash.digest('hex');
}

async function buildContent(): Promise<void> {
    if (existsSync(STAMP_PATH) && readFileSync(STAMP_PATH, 'utf8') === computeStamp()) return;

    console.error('Building the factory sounds and scenes…');
    // Imported late, so that an up-to-date run does not load the synthesisers.
    const { generateContent } = await import('./pipeline/generateContent');
    await generateContent();
    writeFileSync(STAMP_PATH, computeStamp());
}

void buildContent();
