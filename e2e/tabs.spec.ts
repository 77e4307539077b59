/** Visited tabs stay mounted while they are hidden. */
import type { AppDriver } from './support/AppDriver';
import { expectSliderValue, showEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { getSlider } from './support/mixing';
import { getHiddenTabs } from './support/tabs';
import { locatePoint } from './support/Touchscreen';

/** Counts the changes to the elements of hidden tabs while `action` runs. */
async function countHiddenTabMutations({ page }: AppDriver, action: () => Promise<unknown>) {
    await expect(getHiddenTabs(page)).toHaveCount(4);
    const counter = await page.evaluateHandle(
        (hiddenTabs) => {
            const total = { mutationCount: 0 };
            const observer = new MutationObserver(({ length }) => (total.mutationCount += length));
            for (const tab of hiddenTabs) {
                observer.observe(tab, { subtree: true, childList: true, attributes: true });
            }
            return total;
        },
        await getHiddenTabs(page).elementHandles(),
    );
    await action();
    return (await counter.jsonValue()).mutationCount;
}

test.beforeEach(({ app }) => app.open());

test.describe('with every tab visited during playback', () => {
    test.beforeEach(async ({ app }) => {
        await app.tap('Play');
        await showEditor(app);
        await app.tapInOrder('Effects', 'Mixer', 'Sequencer');
        await app.audio.record(1);
    });

    test('playback changes no hidden tab', async ({ app }) => {
        expect(await countHiddenTabMutations(app, () => app.audio.record(1))).toBe(0);
    });

    test('an edit changes no hidden tab', async ({ app }) => {
        const addStep = async () => {
            await app.tap('Step 1, off');
            await expect(app.getButton('Undo')).toBeEnabled();
        };
        expect(await countHiddenTabMutations(app, addStep)).toBe(0);
    });

    test('selecting a pad changes no hidden tab', async ({ app, page }) => {
        const selectTrack = async () => {
            await app.tap(/^Track 2, /);
            await expect(page.getByRole('radio', { name: /^Track 2, / })).toBeChecked();
        };
        expect(await countHiddenTabMutations(app, selectTrack)).toBe(0);
    });

    test('screen readers get no control of a hidden tab', async ({ app }) => {
        await expect(app.getPad(1)).toHaveCount(0);
        await expect(getSlider(app, 'Master volume')).toHaveCount(0);
    });
});

test('a tab shows an edit that was undone while it was hidden', async ({ app }) => {
    const fader = getSlider(app, 'Master volume');
    await app.tap('Mixer');
    const initialValueText = await fader.getAttribute('aria-valuetext');
    await app.touch.drag(fader, { deltaY: 100 });

    await app.tapInOrder('Pads', 'Undo', 'Mixer');

    await expect(fader).toHaveAttribute('aria-valuetext', String(initialValueText));
});

test('the mixer returns to the bank of the selected pad', async ({ app, page }) => {
    await app.tapInOrder('Mixer', 'Pads');
    await app.tapPads(13);
    await app.tap('Mixer');
    await expect(page.getByRole('tab', { name: 'Pads 13 to 16', selected: true })).toBeVisible();
});

test('leaving the pads ends Edit mode', async ({ app }) => {
    await app.tapInOrder('Edit pads', 'Effects');
    await app.tapPads(1);
    await app.expectPadState(1, 'playing');
});

test('an X/Y field that is hidden under a finger ignores its moves', async ({ app, page }) => {
    const field = page.getByRole('group', { name: /X\/Y field$/ });
    const xAxis = field.getByRole('slider').first();
    await app.tap('Effects');
    const center = await locatePoint(field);
    await app.touch.press(center);
    await expect(xAxis).toHaveAttribute('aria-valuenow', '50');

    await app.tap('Mixer');
    await expect(field).toBeHidden();
    await app.touch.move({ ...center, x: center.x + 100 });
    await app.touch.release();
    await app.tap('Effects');

    await expect(xAxis).toHaveAttribute('aria-valuenow', '50');
});

test('a button that is hidden under a finger ignores its lift', async ({ app }) => {
    await showEditor(app);
    await app.touch.press(app.getButton('Reverse'));

    await app.tap('Mixer');
    await expect(getSlider(app, 'Master volume')).toBeVisible();
    await app.touch.release();
    await showEditor(app);

    await expect(app.getButton('Undo')).toBeDisabled();
});

test('the editor shows the whole sample of a newly selected pad', async ({ app }) => {
    await showEditor(app);
    await app.tap('Zoom in');
    await expectSliderValue(app, 'Waveform view', /^3× zoom/);

    await app.tap('Pads');
    await app.tapPads(2);
    await showEditor(app);

    await expectSliderValue(app, 'Waveform view', /^1× zoom/);
});

test('leaving the effects closes their picker', async ({ app, page }) => {
    await app.tapInOrder('Effects', 'Chain a second effect', 'Pads', 'Effects');
    await expect(page.getByRole('group', { name: /X\/Y field$/ })).toBeVisible();
});

test('loops whose pads are hidden under the fingers that launched them play on', async ({
    app,
}) => {
    const points = await Promise.all([1, 2].map((padNumber) => locatePoint(app.getPad(padNumber))));
    await Promise.all(points.map((point, fingerId) => app.touch.press(point, fingerId)));
    await app.expectPadState(1, 'playing');

    await app.tap('Mixer');
    await expect(getSlider(app, 'Master volume')).toBeVisible();
    await app.touch.release(0);
    await app.touch.release(1);
    await app.tap('Pads');

    await app.expectPadState(1, 'playing');
});
