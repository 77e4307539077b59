/** The versioned JSON that saved scenes, the recovery draft and portable scene files all hold. */
import { type Scene, sceneSchema } from '@/music/scene';
import { parseJson } from '@/utils/json';
import { z } from 'zod';

const FORMAT_NAME = 'beatslate-scene';
const FORMAT_VERSION = 1;

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export const SCENE_OPEN_FAILURE = 'Scene could not be opened';

/** `reason` and `message` are for the user. */
export class SceneFileError extends Error {
    override name = 'SceneFileError';

    constructor(readonly reason: string) {
        super(`${SCENE_OPEN_FAILURE}. ${reason}`);
    }
}

/** Validates `scene`, so that nothing is written that could not be opened again. */
export function createSceneDocument(scene: Scene): object {
    return { format: FORMAT_NAME, version: FORMAT_VERSION, scene: sceneSchema.parse(scene) };
}

/** @throws SceneFileError */
export function parseSceneDocument(text: string): Scene {
    const json = parseJson(text);
    if (json === undefined) throw new SceneFileError('Its settings are damaged.');

    const header = headerSchema.safeParse(json);
    if (!header.success) throw new SceneFileError('This is not a Beatslate scene.');
    if (header.data.version > FORMAT_VERSION) {
        throw new SceneFileError('It was made with a newer version of Beatslate. Update the app.');
    }

    const scene = sceneSchema.safeParse(header.data.scene);
    if (!scene.success) {
        const fieldPath = ['scene', ...scene.error.issues[0].path].join('.');
        throw new SceneFileError(`One of its settings is missing or not valid (${fieldPath}).`);
    }
    return scene.data;
}
