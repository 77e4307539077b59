/** Scenes of test tones, for hearing each pad's level in the output. */
import type { Pad } from '@/music/pad';
import { DEFAULT_VELOCITY } from '@/music/pattern';
import type { Scene } from '@/music/scene';
import { MAX_VELOCITY } from '@engine/protocol/limits';
import { createNoise } from '../../test/effects/effectFixtures';
import { measureToneAmplitude } from '../../test/support/analysis';
import { createSine, encodeWav } from '../../test/support/signals';
import { createTestSample, createTestScene } from '../../test/support/testScenes';
import type { AppDriver } from './AppDriver';
import { openSceneFile } from './scenes';

const TONE = { seconds: 120, amplitude: 0.15 };
/** Keeps the files of long tones small. */
const FORMAT = { sampleRate: 12_000 };
export const PLAYED_AMPLITUDE = (TONE.amplitude * DEFAULT_VELOCITY) / MAX_VELOCITY;

type TestPad = Partial<Pad> & { audio: Float32Array };

export function createTonePad(frequency: number, changes: Partial<Pad> = {}): TestPad {
    const audio = createSine({ frequency, ...TONE, ...FORMAT });
    return { audio, ...changes };
}

/** 30 ms of noise. */
export function createBurstPad(name: string): TestPad {
    return { name, audio: createNoise(0.03, 0.8).subarray(0, 0.03 * FORMAT.sampleRate) };
}

export function openTestScene(app: AppDriver, testPads: TestPad[], changes?: Partial<Scene>) {
    const pads = testPads.map(({ audio, ...pad }) => ({
        ...pad,
        sample: createTestSample(audio, FORMAT),
    }));
    const wavFiles = testPads.map(({ audio }) => encodeWav([audio], FORMAT));
    return openSceneFile(app, createTestScene(pads, changes), wavFiles);
}

/** The gain with which each tone now reaches the left output. */
export async function measureTones(app: AppDriver, frequencies: number[]): Promise<number[]> {
    const { left, sampleRate } = await app.audio.record(0.15);
    return frequencies.map(
        (frequency) => measureToneAmplitude(left, frequency, sampleRate) / PLAYED_AMPLITUDE,
    );
}

export function getSlider(app: AppDriver, name: string) {
    return app.page.getByRole('slider', { name, exact: true });
}
