import { expect } from '@playwright/test';
import { findOnsetFrames } from '../../test/support/analysis';
import type { AppDriver } from '../support/AppDriver';
import type { CapturedAudio } from '../support/AudioCapture';
import { expectActiveSteps, tapSteps } from '../support/sequencer';

/** A sixteenth at a new scene's 120 BPM. */
const STEP_SECONDS = 0.125;

/** On the Sequencer tab, gives an empty track a library sound and its first steps. */
export async function writeTrack(
    app: AppDriver,
    trackNumber: number,
    soundName: string,
    stepNumbers: number[],
): Promise<void> {
    await app.tapInOrder(`Track ${trackNumber}, Empty`, 'Choose a sound');
    await app.page.getByLabel('Search sounds').fill(soundName);
    await expect(app.page.getByLabel(/^Use /)).toHaveCount(1);
    await app.tap(`Use ${soundName}`);
    await tapSteps(app, ...stepNumbers);
    await expectActiveSteps(app, stepNumbers);
}

/** The sixteenths on which a sound starts, the first being 1. */
export function listHeardSteps({ left, sampleRate }: Omit<CapturedAudio, 'right'>): number[] {
    const onsetFrames = findOnsetFrames(left, { threshold: 0.05, gapFrames: 0.03 * sampleRate });
    return onsetFrames.map((frame) =>
        Number((1 + (frame - onsetFrames[0]) / (STEP_SECONDS * sampleRate)).toFixed(1)),
    );
}
