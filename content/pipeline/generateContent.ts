import { rmSync } from 'node:fs';
import { GENERATED_DIRECTORY } from '../paths';
import { BUILT_IN_SCENE_SPECS } from '../scenes';
import { LIBRARY_SOUND_SPECS } from '../sounds/library';
import { compileScene } from './compileScene';
import { renderSounds } from './renderSounds';
import { writeFactory } from './writeFactory';

export async function generateContent(): Promise<void> {
    const sceneSoundSpecs = BUILT_IN_SCENE_SPECS.flatMap((spec) => spec.sounds);
    const library = await renderSounds([...LIBRARY_SOUND_SPECS, ...sceneSoundSpecs], 'builtin');
    const scenes = BUILT_IN_SCENE_SPECS.map((spec) => compileScene(spec, 'builtin', library));

    rmSync(GENERATED_DIRECTORY, { recursive: true, force: true });
    writeFactory(library, scenes);
}
