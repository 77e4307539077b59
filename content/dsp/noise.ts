import { createRandom } from '../random';
import { type Audio, countFrames, createSilence } from './audio';

/** White noise. `width` 0 gives one channel, and 1 gives two uncorrelated channels. */
export function renderNoise(seconds: number, seed: number, width = 0): Audio {
    const getRandom = createRandom(seed);
    const noise = createSilence(width > 0 ? 2 : 1, countFrames(seconds));
    for (let i = 0; i < noise[0].length; i++) {
        const mid = 2 * getRandom() - 1;
        const side = (2 * getRandom() - 1) * width;
        noise[0][i] = mid + side;
        if (width > 0) noise[1][i] = mid - side;
    }
    return noise;
}
