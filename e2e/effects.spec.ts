import { INITIAL_EFFECTS } from '@/music/effects/effects';
import { createSlots } from '../test/effects/effectFixtures';
import { findOnsetFrames, measureRms } from '../test/support/analysis';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
    createBurstPad,
    createTonePad,
    getSlider,
    measureTones,
    openTestScene,
} from './support/mixing';
import { locatePoint } from './support/Touchscreen';

const OPEN_FILTER = { type: 'filter', x: 0.5, y: 0 } as const;

function getField(app: AppDriver, effectName: string) {
    return app.page.getByRole('group', { name: `${effectName} X/Y field` });
}

/** `x` and `y` are fractions from the bottom left. The finger stays down. */
async function dragField(app: AppDriver, effectName: string, x: number, y: number) {
    const field = getField(app, effectName);
    await app.touch.press(field);
    await app.touch.move(await locatePoint(field, x, 1 - y));
}

/** Hits pad 1 and returns the RMS level between two times after the hit. */
async function recordHit(app: AppDriver) {
    const { left, sampleRate } = await app.audio.record(1.4, () => app.tapPads(1));
    const [hitFrame] = findOnsetFrames(left, { threshold: 0.4 });
    const toFrame = (seconds: number) => hitFrame + Math.round(seconds * sampleRate);
    return (start: number, end: number) => measureRms(left.subarray(toFrame(start), toFrame(end)));
}

test('reverb chained with delay on send 1 follows each X/Y field live', async ({ app }) => {
    await openTestScene(app, [createBurstPad('Clap')]);
    await app.tap('Effects');
    await app.tap('Reverb');
    await dragField(app, 'Reverb', 0.03, 0.9);
    await app.touch.release();
    await app.tap('Chain a second effect');
    await app.tap('Delay');
    await expect(app.page.getByRole('tab', { name: 'Send 1, Reverb + Delay' })).toBeVisible();

    await dragField(app, 'Delay', 0.1, 0.04);
    await expect(getSlider(app, 'Delay time')).toHaveAttribute('aria-valuetext', '1/32');
    await expect
        .poll(async () => measureRms((await app.audio.record(0.4)).left))
        .toBeLessThan(1e-5);
    const measureShortDelay = await recordHit(app);
    expect(measureShortDelay(0.04, 0.08)).toBeGreaterThan(0.003);
    expect(measureShortDelay(1, 1.1)).toBeLessThan(1e-4);

    await app.touch.move(await locatePoint(getField(app, 'Delay'), 0.9, 0.96));
    await expect(getSlider(app, 'Delay time')).toHaveAttribute('aria-valuetext', '1/2');
    const measureHalfNote = await recordHit(app);
    await app.touch.release();
    expect(measureHalfNote(0.7, 0.9)).toBeLessThan(1e-4);
    expect(measureHalfNote(1, 1.1)).toBeGreaterThan(0.003);

    await app.tap('First effect, Reverb');
    await dragField(app, 'Reverb', 0.97, 0.9);
    await expect(getSlider(app, 'Reverb size')).toHaveAttribute('aria-valuetext', '12.0 s');
    expect((await recordHit(app))(0.7, 0.9)).toBeGreaterThan(0.002);
});

test('four pads sound at once while the field moves', async ({ app }) => {
    const frequencies = [200, 300, 3000, 4000];
    const pads = frequencies.map((frequency) =>
        createTonePad(frequency, { playMode: 'direct', sends: [1, 0, 0, 0] }),
    );
    await openTestScene(app, pads, { effectSlots: createSlots([OPEN_FILTER]) });
    await app.tap('Effects');
    const listAudibleTones = async () =>
        (await measureTones(app, frequencies)).map((gain) => gain > 0.5);

    await dragField(app, 'Filter', 0.5, 0.05);
    for (const padNumber of [1, 2, 3, 4]) await app.touch.press(app.getPad(padNumber), padNumber);
    await expect.poll(listAudibleTones).toEqual([true, true, true, true]);
    await app.touch.move(await locatePoint(getField(app, 'Filter'), 0.25, 0.95));
    await expect.poll(listAudibleTones).toEqual([true, true, false, false]);
    await app.touch.move(await locatePoint(getField(app, 'Filter'), 0.82, 0.95));
    await expect.poll(listAudibleTones).toEqual([false, false, true, true]);
    await expect(app.page).toHaveURL('/effects');
});

test('choosing an effect for an unfed slot plays it, and one Undo takes both back', async ({
    app,
}) => {
    await openTestScene(app, [createBurstPad('Clap')]);
    await app.tap('Effects');
    const { left } = await app.audio.record(1.2, () => app.tap('Delay'));
    expect(findOnsetFrames(left).length).toBeGreaterThanOrEqual(2);

    await app.tap('Sends');
    await expect(getSlider(app, 'Clap send 1')).toHaveAttribute('aria-valuetext', '40%');
    await app.tap('Undo');
    await expect(app.page.getByRole('tab', { name: 'Send 1, Empty' })).toBeVisible();
    await expect(app.getButton('Undo')).toBeDisabled();
});

test('a field is set by arrow keys, and opened again by a double tap', async ({ app }) => {
    await openTestScene(app, [createTonePad(200)], { effectSlots: createSlots([OPEN_FILTER]) });
    await app.tap('Effects');
    const cutoff = getSlider(app, 'Filter cutoff');
    await cutoff.press('PageDown');
    await expect(cutoff).toHaveAttribute('aria-valuetext', 'Low-pass 80 Hz');

    const point = await locatePoint(getField(app, 'Filter'), 0.8, 0.5);
    await expect(async () => {
        await Promise.all([
            app.touch.tap(point),
            app.page.waitForTimeout(80).then(() => app.touch.tap(point)),
        ]);
        await expect(cutoff).toHaveAttribute('aria-valuetext', 'Open', { timeout: 2000 });
    }).toPass();
});

test('sending a pad to a second chain asks which to keep', async ({ app }) => {
    const { reverb, delay, phaser } = INITIAL_EFFECTS;
    const effectSlots = createSlots([reverb, delay], [phaser, delay]);
    await openTestScene(app, [createTonePad(200, { name: 'Bass', sends: [0, 0.5, 0, 0] })], {
        effectSlots,
    });
    await app.tap('Effects');
    await app.tap('Sends');
    const firstSend = getSlider(app, 'Bass send 1');

    await app.touch.drag(firstSend, { deltaX: 60 });
    await app.tap('Cancel');
    await expect(firstSend).toHaveAttribute('aria-valuetext', '0%');

    await app.touch.drag(firstSend, { deltaX: 60 });
    await app.tap('Keep Send 1 (Reverb + Delay)');
    await expect(firstSend).not.toHaveAttribute('aria-valuetext', '0%');
    await app.tap('Send 2, Phaser + Delay');
    await expect(getSlider(app, 'Bass send 2')).toHaveAttribute('aria-valuetext', '0%');
});
