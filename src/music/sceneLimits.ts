import { estimateSampleBytes } from '@engine/sampleMemory';
import type { Sound } from './sample';
import type { Scene } from './scene';

const MAX_SCENE_BYTES = 512_000_000;
/** Room in the scene file for its JSON and for the WAV files' other chunks. */
const FILE_OVERHEAD_BYTES = 8_000_000;

export const SCENE_LIMIT_MESSAGE =
    'A scene holds up to 512 MB of audio. Clear a pad that has a long sample, then try again.';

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
    const memoryBytes = sounds.map(estimateSampleBytes);
    // A host holds a second copy of the sample that it is loading.
    const peakMemoryBytes = sumValues(memoryBytes) + Math.max(0, ...memoryBytes);
    const fileBytes = sumValues(sounds.map(countPcmBytes)) + FILE_OVERHEAD_BYTES;
    return Math.max(peakMemoryBytes, fileBytes) > MAX_SCENE_BYTES;
}
