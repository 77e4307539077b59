/** Where `npm run content` writes. For Node code only. */
import path from 'node:path';

export const GENERATED_DIRECTORY = path.join(__dirname, 'generated');
export const AUDIO_DIRECTORY = path.join(GENERATED_DIRECTORY, 'audio');
export const CATALOGUE_DIRECTORY = path.join(GENERATED_DIRECTORY, 'catalogue');

export function getFactoryAudioPath(hash: string): string {
    return path.join(AUDIO_DIRECTORY, `${hash}.wav`);
}

export function getCataloguePath(remoteKey: string): string {
    return path.join(CATALOGUE_DIRECTORY, `${remoteKey}.beatslate`);
}
