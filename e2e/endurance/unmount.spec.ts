import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { getSlider } from '../support/mixing';
import { tapSteps } from '../support/sequencer';
import { unmountHiddenTabs } from '../support/tabs';
import { locatePoint } from '../support/Touchscreen';
import { countElements } from './memoryUsage';

/** A retained Sequencer tab has several hundred. */
const MAX_ELEMENT_GROWTH = 50;

/** Waits for the pads' lit faces too, which mount after the first paint and hold the rings. */
async function openPads(app: AppDriver) {
    await app.open();
    await expect(app.getPad(16).locator('circle').first()).toBeAttached();
}

/** Drags a step's velocity bar, and turns the step off with a second finger. */
async function removeBarUnderFinger(app: AppDriver) {
    await app.tap('Sequencer');
    await tapSteps(app, 1);
    const velocityBar = getSlider(app, 'Velocity of step 1');
    const origin = await locatePoint(velocityBar);
    await app.touch.press(origin);
    await app.touch.move({ ...origin, y: origin.y + 10 });
    await tapSteps(app, 1);
    await expect(velocityBar).toBeHidden();
}

async function showPads(app: AppDriver) {
    await app.tap('Pads');
    await app.expectPadState(1, 'stopped');
    await unmountHiddenTabs(app.page);
}

async function expectElementsFreed({ page }: AppDriver, initialElementCount: number) {
    await expect
        .poll(() => countElements(page), { timeout: 60_000 })
        .toBeLessThan(initialElementCount + MAX_ELEMENT_GROWTH);
}

test('a tab is freed after a control, and then the tab, unmounted under a finger', async ({
    app,
    page,
}) => {
    await openPads(app);
    const initialElementCount = await countElements(page);

    await removeBarUnderFinger(app);
    await showPads(app);
    await app.touch.release();

    await expectElementsFreed(app, initialElementCount);
});

test('a tab is freed after a control unmounted under a finger that lifted elsewhere', async ({
    app,
    page,
}) => {
    await openPads(app);
    const initialElementCount = await countElements(page);

    await removeBarUnderFinger(app);
    await app.touch.move({ x: 1, y: 1 }, { stepCount: 1 });
    await app.touch.release();
    await showPads(app);

    await expectElementsFreed(app, initialElementCount);
});
