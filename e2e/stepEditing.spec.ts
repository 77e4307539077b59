import { createTestPatterns } from '../test/support/testScenes';
import { getCommitCount, installCommitCounter } from './support/commitCounter';
import { expect, test } from './support/fixtures';
import { getSlider } from './support/mixing';
import { expectActiveSteps, findHits, getStep, openToneScene, tapSteps } from './support/sequencer';
import { locatePoint } from './support/Touchscreen';

const [KICK, SNARE] = [200, 1500];

test.use({ viewport: { width: 360, height: 640 } });

test('a drag paints steps as one undo entry and never swipes the screen', async ({ app }) => {
    await openToneScene(app, [{ frequency: KICK }]);
    await app.tap('Sequencer');
    await tapSteps(app, 16);
    await app.touch.press(getStep(app, 8));
    await app.touch.move(await locatePoint(getStep(app, 2)), { stepCount: 2 });
    await app.touch.release();
    await expectActiveSteps(app, [2, 3, 4, 5, 6, 7, 8, 16]);

    await app.tap('Undo');

    await expectActiveSteps(app, [16]);
    await expect(app.page).toHaveURL('/sequencer');
});

test('one stroke draws velocities, and a double tap resets one', async ({ app }) => {
    await openToneScene(app, [
        { frequency: KICK, patterns: createTestPatterns({ steps: [0, 1, 2] }) },
    ]);
    await app.tap('Sequencer');
    const endPoint = await locatePoint(getSlider(app, 'Velocity of step 3'), 0.5, 0.1);
    await app.touch.press(await locatePoint(getSlider(app, 'Velocity of step 1'), 0.5, 0.9));
    await app.touch.move(endPoint, { stepCount: 1 });
    await app.touch.release();
    await expect(getStep(app, 2)).toHaveAccessibleName(/velocity 6[2-5]$/);
    await expect(getStep(app, 3)).toHaveAccessibleName(/velocity 11\d$/);

    await Promise.all([app.touch.tap(endPoint), app.touch.tap(endPoint)]);

    await expect(getStep(app, 3)).toHaveAccessibleName('Step 3, on');
});

test('a pattern is pasted into another variation and shifted', async ({ app }) => {
    await openToneScene(app, [
        { frequency: KICK, patterns: createTestPatterns({ steps: [0, 15] }) },
    ]);
    await app.tap('Sequencer');
    for (const name of [
        /^Pattern, /,
        'Copy',
        /^Variation C, /,
        /^Pattern, /,
        'Paste',
        /^Pattern, /,
        'Shift right',
        'Close',
    ]) {
        await app.tap(name);
    }
    await expectActiveSteps(app, [1, 2]);
    await app.tap(/^Variation A, /);
    await expectActiveSteps(app, [1, 16]);
});

test('the page follows the playhead until a page is chosen', async ({ app }) => {
    await openToneScene(
        app,
        [{ frequency: KICK, patterns: createTestPatterns({ length: 32, steps: [0] }) }],
        { bpm: 240 },
    );
    await app.tap('Sequencer');
    await app.tap('Play');
    await getStep(app, 17).waitFor();

    await app.tap(/^Page 1, /);

    await expect(app.getButton('Follow playhead')).toHaveAttribute('aria-pressed', 'false');
    for (let halfBar = 0; halfBar < 4; halfBar++) {
        await app.audio.record(0.4);
        expect(await getStep(app, 17).isVisible()).toBe(false);
    }
});

test('a step is written and adjusted with the keyboard alone', async ({ app }) => {
    await openToneScene(app, [{ frequency: KICK }]);
    await app.tap('Sequencer');
    await getStep(app, 7).focus();

    for (const key of ['Tab', 'Space', 'Tab', 'ArrowDown']) await app.page.keyboard.press(key);

    await expect(getStep(app, 8)).toHaveAccessibleName('Step 8, on, velocity 99');
    await expect(app.getButton('Play')).toBeVisible();
});

test.describe('on a wide screen', () => {
    test.use({ viewport: { width: 1280, height: 800 } });

    test('playheads and page turns cause no React commit', async ({ app }) => {
        await installCommitCounter(app.page);
        await openToneScene(
            app,
            [{ frequency: KICK, patterns: createTestPatterns({ length: 64, steps: [0] }) }],
            { bpm: 240 },
        );
        await app.tap('Sequencer');
        await app.tap('Play');
        await getStep(app, 17).waitFor();
        await expect(app.page.getByRole('alert')).toHaveCount(0);
        const startCount = await getCommitCount(app.page);

        await getStep(app, 49).waitFor();

        expect(startCount).toBeGreaterThan(0);
        expect(await getCommitCount(app.page)).toBe(startCount);
    });

    test('two fingers paint two tracks of the grid at once', async ({ app }) => {
        await openToneScene(app, [{ frequency: KICK }, { frequency: SNARE }]);
        await app.tap('Sequencer');
        await app.touch.tap(
            app.getButton('Track 1 step 1, off'),
            app.getButton('Track 2 step 4, off'),
        );

        const hits = findHits(await app.audio.record(1, () => app.tap('Play')));

        expect(hits.map((hit) => hit.timeMs).slice(0, 2)).toEqual([0, 375]);
    });
});
