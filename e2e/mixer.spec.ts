import { measureLargestJump, measureRms } from '../test/support/analysis';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
    createTonePad,
    getSlider,
    measureTones,
    openTestScene,
    PLAYED_AMPLITUDE,
} from './support/mixing';
import { locatePoint } from './support/Touchscreen';

const FREQUENCIES = [200, 700];
/** The greatest difference between a grey's channels, which are from 0 to 255. */
const MAX_GREY_CHROMA = 10;

async function playTones(app: AppDriver) {
    const names = ['Low', 'High'];
    await openTestScene(
        app,
        FREQUENCIES.map((frequency, index) => createTonePad(frequency, { name: names[index] })),
    );
    await app.tapPads(1, 2);
    await expectGains(app, [1, 1]);
}

async function expectGains(app: AppDriver, gains: number[]) {
    await expect
        .poll(() => measureTones(app, FREQUENCIES))
        .toEqual(gains.map((gain) => expect.closeTo(gain, 1)));
}

test('two faders move at once, as one undo step', async ({ app }) => {
    await playTones(app);
    await app.tap('Mixer');
    const [low, high] = [getSlider(app, 'Low volume'), getSlider(app, 'High volume')];
    await app.touch.press(await locatePoint(low, 0.5, 0.1), 0);
    await app.touch.press(await locatePoint(high, 0.5, 0.1), 1);
    for (const progress of [0.5, 1]) {
        await app.touch.move(await locatePoint(low, 0.5, 0.1 + 0.2 * progress), { fingerId: 0 });
        await app.touch.move(await locatePoint(high, 0.5, 0.1 + 0.8 * progress), { fingerId: 1 });
    }
    await expectGains(app, [0.58, 0]);
    await app.touch.release(0);
    await app.touch.release(1);

    await app.tap('Undo');
    await expectGains(app, [1, 1]);
});

test('solo, mute, pan and the master fader change the sound', async ({ app }) => {
    await playTones(app);
    await app.tap('Mixer');
    await app.tap('Solo High');
    await expectGains(app, [0, 1]);
    await app.tap('Solo High');
    await app.touch.drag(getSlider(app, 'High pan'), { deltaX: 130 });
    await expectGains(app, [1, 0]);
    await getSlider(app, 'Master volume').press('PageDown');
    await expectGains(app, [0.5, 0]);
    await app.tap('Mute Low');
    await expectGains(app, [0, 0]);
});

test.describe('on a large tablet', () => {
    test.use({ viewport: { width: 800, height: 1280 } });

    test('the rack stacks effects, all 16 faders and the pads in view', async ({ app }) => {
        await app.open();
        const faders = app.page.getByRole('slider', { name: / volume$/ });
        await expect(faders).toHaveCount(17);
        const tops: number[] = [];
        for (const part of [
            app.page.getByRole('region', { name: 'Effects' }),
            faders.last(),
            app.getPad(16),
        ]) {
            await expect(part).toBeInViewport({ ratio: 0.99 });
            tops.push((await locatePoint(part)).y);
        }
        expect(tops).toEqual([...tops].sort((a, b) => a - b));
    });

    test('rotating never interrupts the sound', async ({ app }) => {
        await playTones(app);
        const steady = await app.audio.record(0.2);
        const { left } = await app.audio.record(0.3, async () => {
            await app.page.setViewportSize({ width: 1280, height: 800 });
            await expect(app.page.getByRole('tablist', { name: 'Mixer banks' })).toBeVisible();
            await app.page.setViewportSize({ width: 800, height: 1280 });
            await expect(app.page.getByRole('tablist', { name: 'Mixer banks' })).toBeHidden();
        });
        expect(measureRms(left)).toBeCloseTo(PLAYED_AMPLITUDE, 2);
        expect(measureLargestJump(left)).toBeLessThan(1.05 * measureLargestJump(steady.left));
    });
});

/** Whether the pad's face has a colour, rather than a grey. */
function isPadColored(app: AppDriver, padNumber: number): Promise<boolean> {
    return app.getPad(padNumber).evaluate(
        (pad, maxGreyChroma) =>
            [...pad.querySelectorAll('div')].some((layer) => {
                const channels = getComputedStyle(layer).backgroundColor.match(/\d+/g) ?? [];
                const rgb = channels.slice(0, 3).map(Number);
                return Math.max(...rgb) - Math.min(...rgb) > maxGreyChroma;
            }),
        MAX_GREY_CHROMA,
    );
}

for (const buttonName of ['Mute Low', 'Solo High']) {
    test(`${buttonName} turns only the silenced pad grey`, async ({ app }) => {
        await playTones(app);
        await app.tapInOrder('Mixer', buttonName, 'Pads');
        await expect.poll(() => isPadColored(app, 1)).toBe(false);
        expect(await isPadColored(app, 2)).toBe(true);
    });
}
