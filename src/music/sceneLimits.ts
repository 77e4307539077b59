import { estimateSampleBytes } from '@engine/sampleMemory';
import type { Sound } from './sample';
import type { Scene } from './scene';

const MAX_SCENE_BYTES = 512_000_000;
/** Room in the scene file for its JSON and for the WAV files' other chunks. */
const FILE_OVERHEAD_BYTES = 8_000_000;

export const SCENE_LIMIT_MESSAGE =
    'A scene’s audio can take up to 512 MB of memory. Clear a pad that has a long sample, then try again.';

function countPcmBytes({ frames, channels, bitDepth }: Sound): number {
    return frames * channels * Math.ceil(bitDepth / 8);
}

function sumValues(values: number[]): number {
    return values.reduce((sum, value) => sum + value, 0);
}

/** Covers both memory and the scene file, so that whatever saves also exports and imports. */
export function exceedsSceneLimit(scene: Scene): boolean {
    const samples = scene.pads.flatMap((pad) => pad.sample ?? []);
    const sounds = [...new Map(samples.map((sample) => [sample.hash, sample])).values()];
    // An export or a resample loads a second copy of every sample.
    const peakMemoryBytes = 2 * sumValues(sounds.map(estimateSampleBytes));
    const fileBytes = sumValues(sounds.map(countPcmBytes)) + FILE_OVERHEAD_BYTES;
    return Math.max(peakMemoryBytes, fileBytes) > MAX_SCENE_BYTES;
}
