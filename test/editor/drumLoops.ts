/** Random two-bar grooves, played on random kits of the factory's drums. */
import { getSoundSeconds } from '@/music/samples/loops';
import { FACTORY_SOUNDS } from '@content/factory';
import type { SoundCategory } from '@content/factorySound';
import { createRandom } from '@content/random';
import { decodeFactoryWav, readFactoryWav } from '../content/factoryAudio';
import { DEFAULT_SAMPLE_RATE } from '../support/signals';

const STEP_COUNT = 32;

interface DrumPart {
    categories: SoundCategory[];
    /** Leaves out open hats, which on every step would blur into one wash. */
    maxSeconds?: number;
    /** Accents always play, at full level. */
    isAccent: (step: number) => boolean;
    /** The probability of a hit on any other step, and the range of its gain. */
    probability: number;
    gainRange: [min: number, max: number];
}

const PARTS: DrumPart[] = [
    {
        categories: ['Kicks'],
        isAccent: (step) => step % 16 === 0,
        probability: 0.2,
        gainRange: [0.5, 1],
    },
    {
        categories: ['Snares', 'Claps'],
        isAccent: (step) => step % 8 === 4,
        probability: 0.12,
        gainRange: [0.2, 0.5],
    },
    {
        categories: ['Hats'],
        maxSeconds: 0.25,
        isAccent: () => false,
        probability: 0.6,
        gainRange: [0.35, 0.9],
    },
    {
        categories: ['Hats'],
        isAccent: (step) => step % 16 === 14,
        probability: 0,
        gainRange: [1, 1],
    },
    {
        categories: ['Toms', 'Percussion'],
        isAccent: () => false,
        probability: 0.1,
        gainRange: [0.3, 0.7],
    },
];

export function createDrumLoop(seed: number): { audio: Float32Array; hitFrames: number[] } {
    const getRandom = createRandom(seed);
    const pickValue = (min: number, max: number) => min + getRandom() * (max - min);
    const stepFrames = (DEFAULT_SAMPLE_RATE * 15) / pickValue(80, 175);
    const swing = pickValue(0, 0.25);
    const stepStartFrames = Array.from({ length: STEP_COUNT }, (_, step) =>
        step === 0
            ? 0
            : Math.round((step + (step % 2) * swing + pickValue(-0.08, 0.08)) * stepFrames),
    );
    const audio = new Float32Array(Math.round(STEP_COUNT * stepFrames));
    const hitFrames = new Set<number>();

    for (const { categories, maxSeconds = Infinity, isAccent, probability, gainRange } of PARTS) {
        const sounds = FACTORY_SOUNDS.filter(
            (sound) => categories.includes(sound.category) && getSoundSeconds(sound) <= maxSeconds,
        );
        const [drum] = decodeFactoryWav(
            readFactoryWav(sounds[Math.floor(pickValue(0, sounds.length))]),
        );
        stepStartFrames.forEach((startFrame, step) => {
            if (!isAccent(step) && getRandom() > probability) return;
            const gain = (isAccent(step) ? 1 : pickValue(...gainRange)) / PARTS.length;
            const target = audio.subarray(startFrame, startFrame + drum.length);
            for (let frame = 0; frame < target.length; frame++) target[frame] += gain * drum[frame];
            hitFrames.add(startFrame);
        });
    }
    return { audio, hitFrames: [...hitFrames].sort((a, b) => a - b) };
}
