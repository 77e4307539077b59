import { rmSync } from 'node:fs';
import { GENERATED_DIRECTORY } from '../paths';
import { BUILT_IN_SCENE_SPECS, CATALOGUE_SCENE_SPECS } from '../scenes';
import { LIBRARY_SOUND_SPECS } from '../sounds/library';
import { compileScene } from './compileScene';
import { renderSounds } from './renderSounds';
import { writeCatalogue } from './writeCatalogue';
import { writeFactory } from './writeFactory';

export async function generateContent(): Promise<void> {
    const bundledSpecs = [
        ...LIBRARY_SOUND_SPECS,
        ...BUILT_IN_SCENE_SPECS.flatMap((scene) => scene.sounds),
    ];
    const bundledSounds = await renderSounds(bundledSpecs, 'builtin');
    const builtInScenes = BUILT_IN_SCENE_SPECS.map((scene) =>
        compileScene(scene, 'builtin', bundledSounds),
    );

    const catalogueSpecs = CATALOGUE_SCENE_SPECS.flatMap((scene) => scene.sounds);
    const catalogueSounds = await renderSounds(catalogueSpecs, 'downloaded', bundledSounds);
    const allSounds = [...bundledSounds, ...catalogueSounds];
    const catalogueScenes = CATALOGUE_SCENE_SPECS.map((scene) =>
        compileScene(scene, 'downloaded', allSounds),
    );

    // The previous output stays until here, so a mistake in a score leaves a working app.
    rmSync(GENERATED_DIRECTORY, { recursive: true, force: true });
    writeFactory(bundledSounds, builtInScenes);
    await writeCatalogue(allSounds, catalogueScenes);
}
