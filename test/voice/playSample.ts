import type { Sample } from '@/music/sample';
import { type SceneEdit, updateSample } from '@/music/sceneEdits';
import { createLoopSample } from '../engine/fixtures';
import { pressPad, renderTimeline, type TimedActions } from '../support/scenePlayer';
import { DEFAULT_SAMPLE_RATE } from '../support/signals';
import { createTestScene } from '../support/testScenes';

/** The length of every fade and ramp at 48 kHz. */
export const FADE_FRAMES = 240;

export function editSample(changes: Partial<Sample>): SceneEdit {
    return (scene) => updateSample(scene, 0, changes);
}

export function createOneBarLoop(audio: Float32Array, changes: Partial<Sample> = {}): Sample {
    return createLoopSample(audio, 1, changes);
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
