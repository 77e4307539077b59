/** The bundled sounds and scenes. `npm run content` generates their data. */
import { RECORDING_AUTHORS } from './generated/factoryData';

export { type FactorySound, SOUND_CATEGORIES, type SoundCategory } from './factorySound';
export { BUILT_IN_SCENES, FACTORY_SOUNDS } from './generated/factoryData';

export const SOUND_CREDITS = {
    summary:
        'The recorded sounds come from the Sonic Pi sample collection. Their authors on ' +
        'Freesound placed them in the public domain (CC0). All other sounds, and all the ' +
        'music, were made for Beatslate.',
    authors: RECORDING_AUTHORS,
};
