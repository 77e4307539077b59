import type { Sample } from '@/music/sample';
import { type SceneEdit, updateSample } from '@/music/sceneEdits';
import { pressPad, renderTimeline, type TimedActions } from '../support/scenePlayer';
import { DEFAULT_SAMPLE_RATE } from '../support/signals';
import { createTestSample, createTestScene } from '../support/testScenes';

/** The length of every fade and ramp at 48 kHz. */
export const FADE_FRAMES = 240;

export function editSample(changes: Partial<Sample>): SceneEdit {
    return (scene) => updateSample(scene, 0, changes);
}

/** A loop of one bar, whose own tempo follows from its length. */
export function createLoopSample(audio: Float32Array, changes: Partial<Sample> = {}): Sample {
    const seconds = audio.length / (changes.sampleRate ?? DEFAULT_SAMPLE_RATE);
    return createTestSample(audio, { kind: 'loop', bars: 1, sourceBpm: 240 / seconds, ...changes });
}

/** Starts `sample` at frame 0, on a Loop pad if it is a loop. */
export function playSample(
    sample: Sample,
    frameCount: number,
    {
        bpm = 120,
        timeline = [] as TimedActions[],
        sampleRate = DEFAULT_SAMPLE_RATE,
        blockSize = 4096,
    } = {},
) {
    const scene = createTestScene([{ sample, playMode: sample.kind }], { bpm });
    return renderTimeline(scene, frameCount, [[0, pressPad(0)], ...timeline], {
        sampleRate,
        blockSize,
    });
}
