import { expect, test } from '../support/fixtures';
import { getSlider } from '../support/mixing';
import { tapSteps } from '../support/sequencer';
import { locatePoint } from '../support/Touchscreen';
import { measureMemoryUsage } from './memoryUsage';

test('a tab is freed after a control, and then the tab, unmounted under a finger', async ({
    app,
    page,
    browser,
}) => {
    const countNodes = async () => (await measureMemoryUsage(browser, page)).nodeCount;
    await app.open();
    const initialNodeCount = await countNodes();
    await app.tap('Sequencer');
    await tapSteps(app, 1);
    const velocityBar = getSlider(app, 'Velocity of step 1');
    const origin = await locatePoint(velocityBar);

    await app.touch.press(origin);
    await app.touch.move({ ...origin, y: origin.y + 10 });
    await tapSteps(app, 1);
    await expect(velocityBar).toBeHidden();
    await app.tap('Pads');
    await app.expectPadState(1, 'stopped');
    await app.touch.release();

    await expect.poll(countNodes, { timeout: 30_000 }).toBeLessThan(initialNodeCount + 50);
});
