/** Plays a signal from pad 1 through the real engine's mixer. */
import { SLOT_INDEXES } from '@/music/effects/effects';
import { type Effect, type EffectSlot, NO_EFFECT, type Scene } from '@/music/scene';
import { createRandom } from '@content/random';
import type { Command } from '@engine/protocol/commands';
import { convertToDecibels, measureRms, measureToneAmplitude } from '../support/analysis';
import { pressPad, renderTimeline, type TimedActions } from '../support/scenePlayer';
import { createSignal, DEFAULT_SAMPLE_RATE } from '../support/signals';
import { createTestSample, createTestScene } from '../support/testScenes';

export const LEADING = { slotIndex: 0, chainIndex: 0 };
export const CHAINED = { slotIndex: 0, chainIndex: 1 };

export const IMPULSE_AMPLITUDE = 0.5;
export const IMPULSE = createSignal(0.02, (_, frame) => (frame === 0 ? IMPULSE_AMPLITUDE : 0));

export function createNoise(seconds: number, amplitude = 0.25): Float32Array {
    const random = createRandom(1);
    return createSignal(seconds, () => amplitude * (2 * random() - 1));
}

export function convertToFrames(seconds: number): number {
    return Math.round(seconds * DEFAULT_SAMPLE_RATE);
}

export function sliceSeconds(samples: Float32Array, start: number, end: number): Float32Array {
    return samples.subarray(convertToFrames(start), convertToFrames(end));
}

export function measureLevelDb(samples: Float32Array): number {
    return convertToDecibels(measureRms(samples));
}

export function measureToneDb(samples: Float32Array, frequency: number): number {
    return convertToDecibels(measureToneAmplitude(samples, frequency));
}

/** Each argument holds the effects of one slot. */
export function createSlots(...chains: Effect[][]): EffectSlot[] {
    return SLOT_INDEXES.map((index) => [
        chains[index]?.[0] ?? NO_EFFECT,
        chains[index]?.[1] ?? NO_EFFECT,
    ]);
}

/** Pad 1 plays `signal`, fully sent to the first slot. */
export function createSendScene(signal: Float32Array, ...chain: Effect[]): Scene {
    const pad = { sample: createTestSample(signal), sends: [1, 0, 0, 0] };
    return createTestScene([pad], { effectSlots: createSlots(chain) });
}

export function renderHit(scene: Scene, seconds: number, timeline: TimedActions[] = []) {
    return renderTimeline(scene, convertToFrames(seconds), [[0, pressPad(0)], ...timeline]);
}

/** `command` sets the effect in real units. */
export function renderEffect(signal: Float32Array, seconds: number, command: Command) {
    return renderHit(createSendScene(signal), seconds, [[0, command]]);
}
