import type { Pad } from '@/music/pad';
import type { Scene } from '@/music/scene';
import { expect, type Locator } from '@playwright/test';
import { findOnsetFrames } from '../../test/support/analysis';
import { createSine } from '../../test/support/signals';
import { createTestSample, createTestScene } from '../../test/support/testScenes';
import type { AppDriver } from './AppDriver';
import type { CapturedAudio } from './AudioCapture';
import { openTestScene } from './scenes';

/** Shorter than a 1/32 step at 120 BPM, so that hits never overlap. */
const HIT_SECONDS = 0.04;

/** A pad that plays a sine, which its frequency identifies in the output. */
export interface TonePad extends Partial<Pad> {
    frequency: number;
    seconds?: number;
    amplitude?: number;
}

export interface Hit {
    /** Rounded, and counted from the first hit. */
    timeMs: number;
    samples: Float32Array;
}

export async function openToneScene(
    app: AppDriver,
    tonePads: TonePad[],
    changes: Partial<Scene> = {},
): Promise<void> {
    const pads = tonePads.map(({ frequency, seconds = HIT_SECONDS, amplitude = 0.25, ...pad }) => {
        const audio = createSine({ frequency, seconds, amplitude, phase: Math.PI / 2 });
        return { ...pad, sample: createTestSample(audio) };
    });
    await openTestScene(app, createTestScene(pads, changes));
}

export function findHits({ left, sampleRate }: CapturedAudio): Hit[] {
    const onsetFrames = findOnsetFrames(left, { threshold: 0.002 });
    return onsetFrames.map((frame) => ({
        timeMs: Math.round(((frame - onsetFrames[0]) / sampleRate) * 1000),
        samples: left.subarray(frame, frame + Math.floor(HIT_SECONDS * sampleRate)),
    }));
}

export function getStep(app: AppDriver, stepNumber: number): Locator {
    return app.getButton(new RegExp(`^Step ${stepNumber}, `));
}

export function getActiveSteps(app: AppDriver): Locator {
    return app.page.getByRole('button', { name: /^Step \d+, on/ });
}

export async function tapSteps(app: AppDriver, ...stepNumbers: number[]): Promise<void> {
    for (const stepNumber of stepNumbers) await app.touch.tap(getStep(app, stepNumber));
}

export async function expectActiveSteps(app: AppDriver, stepNumbers: number[]): Promise<void> {
    const readStepNumbers = () =>
        getActiveSteps(app).evaluateAll((steps) =>
            steps.map((step) => Number(step.ariaLabel?.match(/\d+/))),
        );
    await expect.poll(readStepNumbers).toEqual(stepNumbers);
}
