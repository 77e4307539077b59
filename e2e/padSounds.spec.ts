import { measureToneAmplitude } from '../test/support/analysis';
import { createTestPatterns } from '../test/support/testScenes';
import { expect, test } from './support/fixtures';
import { expectActiveSteps, openToneScene } from './support/sequencer';

test('a long One Shot can be stopped while the clock is stopped', async ({ app }) => {
    await openToneScene(app, [{ frequency: 440, seconds: 60 }]);
    await app.tapPads(1);
    await app.audio.waitForSound();

    await app.tap('Stop sounds');

    await app.audio.waitForSilence();
    await expect(app.getButton('Stop sounds')).toBeHidden();
});

test('a one-shot has its own pitch again after a try of Loop mode', async ({ app }) => {
    await openToneScene(app, [{ frequency: 440, seconds: 2.9 }]);
    await app.tap('Edit pads');
    await app.tapPads(1);
    for (const name of ['Loop', 'One Shot']) {
        await app.touch.tap(app.page.getByLabel('Play mode').getByRole('radio', { name }));
    }
    await app.tapInOrder('Close', 'Edit pads');

    const { left, sampleRate } = await app.audio.record(1, () => app.tapPads(1));

    expect(measureToneAmplitude(left, 440, sampleRate)).toBeGreaterThan(0.05);
});

for (const { choice, mode, stepNumbers } of [
    { choice: 'Clear the steps', mode: 'Loop', stepNumbers: [] },
    { choice: 'Keep the steps', mode: 'One Shot', stepNumbers: [1, 5] },
]) {
    test(`a loop for a pad with steps offers "${choice}"`, async ({ app }) => {
        await openToneScene(app, [
            { frequency: 440, patterns: createTestPatterns({ steps: [0, 4] }) },
        ]);
        await app.tapInOrder('Scene menu', 'Library', 'Loops', 'Use Cellar Break', choice);

        await expect(app.getPad(1)).toHaveAccessibleName(`Pad 1, Cellar Break, ${mode}, stopped`);
        await app.tap('Sequencer');
        await expect(app.getButton(/^Step 2, off/)).toBeVisible();
        await expectActiveSteps(app, stepNumbers);
    });
}

test('the pads on the Effects tab show that they record steps', async ({ app, page }) => {
    await app.open();
    await app.tapInOrder('Record steps', 'Effects');
    await expect(page.getByRole('region', { name: 'Effects' })).toBeVisible();
    const pads = page.getByRole('group', { name: 'Pads' });
    await expect(pads.getByText('Recording steps')).toBeVisible();
});
