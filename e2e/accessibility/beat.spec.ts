import type { Locator } from '@playwright/test';
import { findOnsetFrames, measureFrequency, measurePeak } from '../../test/support/analysis';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { expectActiveSteps, getStep } from '../support/sequencer';
import { activateByBareClick, activateByDefaultAction, activateByKeyboard } from './inputMethods';

type Activate = (control: Locator) => Promise<void>;

const INPUT_METHODS: Record<string, Activate> = {
    'a keyboard': activateByKeyboard,
    "a screen reader's clicks": activateByBareClick,
    "a screen reader's simulated pointer": activateByDefaultAction,
};

/** The bass is a C2, and the G4 key raises it by a fifth. */
const EXPECTED_BASS_HZ = 98;

async function chooseSounds(app: AppDriver, activate: Activate): Promise<void> {
    await activate(app.getButton('Scene menu'));
    await activate(app.getButton('New'));
    await app.expectPadState(1, 'empty');
    await activate(app.getPad(1));
    await activate(app.getButton('Use Tight Kick'));
    await activate(app.getPad(2));
    await activate(app.getButton('Basses'));
    await activate(app.getButton('Use Sub Bass'));
    await app.expectPadState(2, 'stopped');
}

async function enterSteps(app: AppDriver, activate: Activate): Promise<void> {
    await activate(app.page.getByRole('tab', { name: 'Sequencer' }));
    await activate(app.page.getByRole('radio', { name: 'Track 1, Tight Kick' }));
    await activate(getStep(app, 1));
    await activate(getStep(app, 5));
    await expectActiveSteps(app, [1, 5]);
    await activate(app.page.getByRole('radio', { name: 'Track 2, Sub Bass' }));
    await activate(app.getButton('Keyboard'));
    await activate(app.getButton('Key G4'));
    await expect(app.page.getByText('Tap a step to write G4')).toBeVisible();
    await activate(getStep(app, 9));
    await expectActiveSteps(app, [9]);
}

for (const [name, activate] of Object.entries(INPUT_METHODS)) {
    test(`a beat can be made and heard with ${name} alone`, async ({ app }) => {
        await app.open();
        await chooseSounds(app, activate);
        await enterSteps(app, activate);
        await expect.poll(async () => measurePeak((await app.audio.record(0.1)).left)).toBe(0);

        const { left, sampleRate } = await app.audio.record(1.6, () =>
            activate(app.getButton('Play')),
        );

        const onsets = findOnsetFrames(left, { threshold: 0.002 }).slice(0, 3);
        const onsetSeconds = onsets.map((frame) => (frame - onsets[0]) / sampleRate);
        const bassNote = left.subarray(onsets[2] + 0.1 * sampleRate, onsets[2] + 0.4 * sampleRate);
        expect(onsetSeconds).toEqual([0, expect.closeTo(0.5), expect.closeTo(1)]);
        expect(measureFrequency(bassNote, sampleRate)).toBeCloseTo(EXPECTED_BASS_HZ, 0);
    });
}
