import type { Pad } from '@/music/pad';
import { PAD_INDEXES } from '@/music/padMask';
import type { Sample } from '@/music/sample';
import { createLoopTiming } from '@/music/samples/loops';
import type { Section } from '@/music/scene';
import type { Command } from '@engine/protocol/commands';
import { MAX_VELOCITY, ROOT_NOTE } from '@engine/protocol/limits';
import { findOnsetFrames } from '../support/analysis';
import type { ScenePlayer } from '../support/scenePlayer';
import { createSignal, DEFAULT_SAMPLE_RATE } from '../support/signals';
import { createTestPatterns, createTestSample } from '../support/testScenes';

// Durations in frames, at 48 kHz and the default 120 BPM.
export const SECOND = DEFAULT_SAMPLE_RATE;
export const MILLISECOND = SECOND / 1000;
export const BEAT = SECOND / 2;
export const BAR = 4 * BEAT;
export const STEP = BEAT / 4;
export const FADE = 5 * MILLISECOND;

export const CLICK_LEVEL = 0.25;
export const CONSTANT_LEVEL = 1 / 128;

export function createClicks(seconds: number, clickFrames = [0]): Float32Array {
    return createSignal(seconds, (_, frame) => (clickFrames.includes(frame) ? CLICK_LEVEL : 0));
}

/** One impulse, so the output shows the frame and the gain of each hit. */
export const CLICK = createTestSample(createClicks(0.001));
/** Four seconds of one value, so the output counts the voices that play it. */
export const CONSTANT = createTestSample(createSignal(4, () => CONSTANT_LEVEL));

export function createLoopSample(audio: Float32Array, bars: number, changes: Partial<Sample> = {}) {
    const seconds = audio.length / (changes.sampleRate ?? DEFAULT_SAMPLE_RATE);
    return createTestSample(audio, { ...createLoopTiming(seconds, bars), ...changes });
}

/** One bar with a click on its downbeat. */
export const CLICK_LOOP = createLoopSample(createClicks(2), 1);
export const CONSTANT_LOOP = createLoopSample(
    createSignal(2, () => CONSTANT_LEVEL),
    1,
);
/** One bar that rises from 0 to 0.5, so each value shows the position in it. */
export const RAMP_LOOP = createLoopSample(
    createSignal(2, (seconds) => seconds / 4),
    1,
);

export function createLoopPad(sample: Sample, changes: Partial<Pad> = {}): Partial<Pad> {
    return { sample, playMode: 'loop', startMode: 'nextBar', ...changes };
}

export function createClickTrack(
    ...variations: Parameters<typeof createTestPatterns>
): Partial<Pad> {
    return { sample: CLICK, patterns: createTestPatterns(...variations) };
}

export function findClickFrames(samples: Float32Array): number[] {
    return findOnsetFrames(samples, { gapFrames: 0 });
}

export function countConstantVoices(value: number): number {
    return Math.round((value / CONSTANT_LEVEL) * 1000) / 1000;
}

export function measureVelocity(clickValue: number): number {
    return Math.round((clickValue / CLICK_LEVEL) * MAX_VELOCITY);
}

export function listMultiples(interval: number, count: number): number[] {
    return Array.from({ length: count }, (_, index) => Math.round(index * interval));
}

export function listPlayedNotes({ events }: ScenePlayer) {
    return events.filter((event) => event.type === 'notePlayed');
}

export function pressKey(padIndex: number, note = ROOT_NOTE): Command {
    return { type: 'pressKey', padIndex, note, velocity: MAX_VELOCITY };
}

export function cancelPress(padIndex: number): Command {
    return { type: 'cancelPadPress', padIndex };
}

export function setTempo(bpm: number): Command {
    return { type: 'setTempo', bpm };
}

export function selectVariation(padIndex: number, variationIndex: number): Command {
    return { type: 'selectVariation', padIndex, variationIndex };
}

/** A section with every pad on one variation. */
export function createSection(variationIndex: number, changes: Partial<Section> = {}): Section {
    const variationIndexes = PAD_INDEXES.map(() => variationIndex);
    return {
        name: 'Test',
        activePadIndexes: [],
        mutedPadIndexes: [],
        variationIndexes,
        ...changes,
    };
}
