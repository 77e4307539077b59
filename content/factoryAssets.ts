/** Separate from `factory`, because only Metro can import the WAV files. */
export { FACTORY_ASSETS } from './generated/factoryAssets';
