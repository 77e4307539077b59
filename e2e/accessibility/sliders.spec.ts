import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { getSlider } from '../support/mixing';
import { tapSteps } from '../support/sequencer';
import { inspectRoutes } from './inspectRoutes';

/** Presses the arrow key that leads towards the middle of the slider's range. */
async function expectAdjustable(slider: Locator): Promise<void> {
    const { valueText, percent } = await slider.evaluate((element) => ({
        valueText: element.ariaValueText ?? '',
        percent: Number(element.ariaValueNow),
    }));
    expect(valueText).not.toBe('');
    await slider.press(percent < 50 ? 'ArrowUp' : 'ArrowDown');
    await expect(slider).not.toHaveAttribute('aria-valuetext', valueText);
}

test('each knob, fader, handle and field axis speaks a new value after an arrow key', async ({
    app,
    page,
}) => {
    const adjustedNames = await inspectRoutes(app, async () => {
        // The waveform's view has nowhere to scroll until it is zoomed.
        const sliders = page.getByRole('slider', { name: /^(?!Waveform view)/, disabled: false });
        const names = await sliders.evaluateAll((elements) =>
            elements.map(({ ariaLabel }) => ariaLabel ?? ''),
        );
        for (const name of names) await expectAdjustable(getSlider(app, name));
        return names;
    });

    expect(adjustedNames).toEqual(
        expect.arrayContaining([
            '/editor: Start handle',
            '/editor: Tune',
            '/effects: Reverb size',
            '/effects: Reverb level',
            '/mixer: Drums volume',
        ]),
    );
});

test("a step's velocity is adjustable in its lane", async ({ app }) => {
    await app.open('/sequencer');
    await tapSteps(app, 3);
    const lane = getSlider(app, 'Velocity of step 3');

    await lane.press('PageUp');

    await expect(lane).toHaveAttribute('aria-valuetext', '110');
});

test('a pan lane speaks its value in words', async ({ app }) => {
    await app.open('/editor');
    await app.tap('Lanes');
    const point = getSlider(app, 'Pan point 5');

    await point.press('ArrowDown');

    await expect(point).toHaveAttribute('aria-valuetext', '10% left');
});
