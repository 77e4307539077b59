/** Builds scenes whose samples are test signals. */
import type { Pad } from '@/music/pad';
import { createStep, EMPTY_PATTERN, type Pattern, type Step } from '@/music/pattern';
import { createSample, type Sample } from '@/music/sample';
import { createEmptyScene, listSceneHashes, type Scene } from '@/music/scene';
import { getFactoryAudioPath } from '@content/paths';
import type { FileUri } from '@engine/EngineHost';
import { VARIATION_COUNT } from '@engine/protocol/limits';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { DEFAULT_SAMPLE_RATE, encodeWav } from './signals';

const wavsByHash = new Map<string, Buffer>();

/** `audio` is one channel, or left and right. */
export function createTestSample(
    audio: Float32Array | Float32Array[],
    changes: Partial<Sample> = {},
): Sample {
    const channels = Array.isArray(audio) ? audio : [audio];
    const sampleRate = changes.sampleRate ?? DEFAULT_SAMPLE_RATE;
    const wav = encodeWav(channels, { sampleRate });
    const hash = createHash('sha256').update(wav).digest('hex');
    wavsByHash.set(hash, wav);
    const sample = createSample({
        hash,
        name: 'Test',
        kind: 'oneShot',
        sourceType: 'imported',
        sampleRate,
        bitDepth: 24,
        channels: channels.length === 1 ? 1 : 2,
        frames: channels[0].length,
        bars: null,
        sourceBpm: null,
    });
    return { ...sample, ...changes };
}

/** `pads` are the changes to pads 1, 2 and so on. All pads are at unity volume. */
export function createTestScene(pads: Partial<Pad>[], changes: Partial<Scene> = {}): Scene {
    const scene = createEmptyScene({
        id: 'test',
        name: 'Test',
        createdAt: new Date(0).toISOString(),
    });
    return {
        ...scene,
        pads: scene.pads.map((pad, padIndex) => ({ ...pad, volume: 1, ...pads[padIndex] })),
        ...changes,
    };
}

/** A number in `steps` is the index of a plain step at the default velocity. */
type PatternChanges = Partial<Omit<Pattern, 'steps'>> & { steps: (number | Step)[] };

/** A pad's four patterns, from the changes to variations A, B and so on. */
export function createTestPatterns(...variations: PatternChanges[]): Pattern[] {
    return Array.from({ length: VARIATION_COUNT }, (_, index) => {
        const { steps, ...pattern } = { ...EMPTY_PATTERN, ...variations[index] };
        const toStep = (step: number | Step) =>
            typeof step === 'number' ? createStep(step) : step;
        return { ...pattern, steps: steps.map(toStep) };
    });
}

/** The file of a test sample or of a factory sound. */
export function getTestWav(hash: string): Buffer {
    return wavsByHash.get(hash) ?? readFileSync(getFactoryAudioPath(hash));
}

/** The distinct WAV files that the scene uses. */
export function listTestWavs(scene: Scene): Buffer[] {
    return listSceneHashes(scene).map(getTestWav);
}

/** Gives `run` a temporary directory, and the files of test samples and of factory sounds. */
export async function runWithTestAudio<T>(
    run: (resolveAudioUri: (hash: string) => FileUri, directory: string) => Promise<T>,
): Promise<T> {
    const directory = mkdtempSync(path.join(tmpdir(), 'beatslate-audio-'));
    function resolveAudioUri(hash: string): FileUri {
        const wav = wavsByHash.get(hash);
        const wavPath = wav ? path.join(directory, `${hash}.wav`) : getFactoryAudioPath(hash);
        if (wav) writeFileSync(wavPath, wav);
        return pathToFileURL(wavPath).href;
    }
    try {
        return await run(resolveAudioUri, directory);
    } finally {
        rmSync(directory, { recursive: true });
    }
}
