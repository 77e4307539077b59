import { BUILT_IN_SCENES } from '@content/factory';
import { getFactoryAudioPath } from '@content/paths';
import { readFileSync } from 'node:fs';
import { findOnsetFrames, measurePeak, measureToneAmplitude } from '../test/support/analysis';
import { createSignal, createSine } from '../test/support/signals';
import { createTestSample, createTestScene } from '../test/support/testScenes';
import { expect, test } from './support/fixtures';
import { openTestScene } from './support/scenes';

const TONE_FREQUENCIES = [300, 500, 700, 1100];
const WAV_HEADER_BYTES = 44;

function createTonePad(frequency, changes = {}) {
    const sample = createTestSample(createSine({ frequency, seconds: 20, amplitude: 0.2 }));
    return { name: `${frequency} Hz`, sample, playMode: 'direct', ...changes };
}

/** A one-bar loop at 120 BPM that clicks on its downbeat, in one channel. */
function createClickLoopPad(pan, changes = {}) {
    const click = createSignal(2, (time) => (time > 0.01 && time < 0.02 ? 0.5 : 0));
    const sample = createTestSample(click, { kind: 'loop', bars: 1, sourceBpm: 120 });
    return { sample, playMode: 'loop', startMode: 'nextBar', pan, ...changes };
}

async function listAudibleTones(app) {
    const { left, sampleRate } = await app.audio.record(0.15);
    return TONE_FREQUENCIES.filter(
        (frequency) => measureToneAmplitude(left, frequency, sampleRate) > 0.02,
    );
}

async function expectTones(app, expectedFrequencies) {
    await expect.poll(() => listAudibleTones(app)).toEqual(expectedFrequencies);
}

function openToneScene(app) {
    return openTestScene(app, createTestScene(TONE_FREQUENCIES.map((hz) => createTonePad(hz))));
}

/** Each bar of a factory loop's left channel, as it should sound at `barFrames` per bar. */
function readLoopBars(sample, barFrames) {
    const wav = readFileSync(getFactoryAudioPath(sample.hash));
    return Array.from({ length: sample.bars }, (_, barIndex) =>
        Float32Array.from({ length: barFrames - 1 }, (_, frame) => {
            const sourceFrame = Math.round(
                ((barIndex + frame / barFrames) * sample.frames) / sample.bars,
            );
            return wav.readInt16LE(WAV_HEADER_BYTES + sourceFrame * sample.channels * 2) / 32768;
        }),
    );
}

/** The least-squares gain of `part` in `mix`. */
function measureGain(mix, part) {
    const product = part.reduce((sum, value, frame) => sum + value * mix[frame], 0);
    return product / part.reduce((sum, value) => sum + value * value, 0);
}

test('four Loop pads of the first scene play together at its tempo', async ({ app }) => {
    const [{ pads, bpm }] = BUILT_IN_SCENES;
    await app.open();
    const { left, sampleRate } = await app.audio.record(4.1, async () => {
        await app.tapPads(1, 2, 3, 4);
        for (const padNumber of [1, 2, 3, 4]) await app.expectPadState(padNumber, 'playing');
    });

    const barFrames = (sampleRate * 240) / bpm;
    const loops = pads.slice(0, 4).map((pad) => readLoopBars(pad.sample, barFrames));
    const [onsetFrame] = findOnsetFrames(left, { threshold: 0.001 });
    const [mix] = Array.from({ length: 64 }, (_, lag) =>
        left.subarray(Math.max(0, onsetFrame + 32 - lag)),
    )
        .map((candidate) => [candidate, measureGain(candidate, loops[0][0])])
        .reduce((best, next) => (next[1] > best[1] ? next : best));
    const lastWholeBar = mix.subarray((Math.floor(mix.length / barFrames) - 1) * barFrames);
    loops.forEach((bars, padIndex) => {
        const gain = Math.max(...bars.map((bar) => measureGain(lastWholeBar, bar)));
        expect(gain / pads[padIndex].volume).toBeGreaterThan(0.7);
    });
});

test('a Next Bar pad tapped 1.5 beats into a bar starts on the downbeat', async ({ app }) => {
    await openTestScene(
        app,
        createTestScene([createClickLoopPad(-1), createClickLoopPad(1)], { bpm: 60 }),
    );
    await app.audio.start();
    await app.tapPads(1);
    await app.audio.waitForSeconds(1.5);
    await app.tapPads(2);
    await app.expectPadState(2, 'queued');
    await app.expectPadState(2, 'playing');
    await app.audio.waitForSeconds(0.3);
    const { left, right, sampleRate } = await app.audio.stop();

    const delaySeconds = (findOnsetFrames(right)[0] - findOnsetFrames(left)[0]) / sampleRate;
    expect(Math.abs(delaySeconds - 4)).toBeLessThan(0.005);
});

test('tapping a queued pad cancels the queue', async ({ app }) => {
    await openTestScene(
        app,
        createTestScene([createClickLoopPad(-1), createClickLoopPad(1)], { bpm: 60 }),
    );
    const { left, right } = await app.audio.record(4.2, async () => {
        await app.tapPads(1);
        await app.audio.waitForSeconds(0.2);
        await app.tapPads(2);
        await app.expectPadState(2, 'queued');
        await app.tapPads(2);
    });
    expect(findOnsetFrames(left).length).toBeGreaterThan(1);
    expect(findOnsetFrames(right)).toEqual([]);
});

test('taps 500 ms apart set 120 BPM', async ({ app }) => {
    await openTestScene(app, createTestScene([createClickLoopPad(0)], { bpm: 77 }));
    await app.touch.tapAtIntervals(app.getButton('Tap tempo'), { tapCount: 5, intervalMs: 500 });
    await expect(app.getButton('Tempo, 120 BPM')).toBeVisible();

    const { left, sampleRate } = await app.audio.record(2.5, () => app.tapPads(1));
    const [firstFrame, secondFrame] = findOnsetFrames(left);
    expect((secondFrame - firstFrame) / sampleRate).toBeCloseTo(2, 3);
});

test('dragging the tempo is one edit', async ({ app }) => {
    await app.open();
    await app.touch.drag(app.getButton('Tempo, 120 BPM'), { deltaY: 600 });
    await expect(app.getButton('Tempo, 40 BPM')).toBeVisible();
    await app.tap('Undo');
    await expect(app.getButton('Tempo, 120 BPM')).toBeVisible();
});

test('a typed tempo applies only within the range', async ({ app, page }) => {
    await app.open();
    await app.tap('Tempo, 120 BPM');
    await page.getByRole('textbox', { name: 'BPM' }).fill('300');
    await expect(page.getByText('Enter a tempo from 40 to 240')).toBeVisible();
    await page.getByRole('textbox', { name: 'BPM' }).fill('174');
    await app.tap('Done');
    await expect(app.getButton('Tempo, 174 BPM')).toBeVisible();
});

test('four fingers hold and release their pads independently', async ({ app }) => {
    await openToneScene(app);
    for (const padNumber of [1, 2, 3, 4]) await app.touch.press(app.getPad(padNumber), padNumber);
    await expectTones(app, TONE_FREQUENCIES);
    await app.touch.release(2);
    await expectTones(app, [300, 700, 1100]);
});

test('a cancelled touch releases its pad', async ({ app }) => {
    await openToneScene(app);
    await app.touch.press(app.getPad(1));
    await expectTones(app, [300]);
    await app.touch.cancel();
    await expectTones(app, []);
});

test('changing tabs releases a held pad', async ({ app }) => {
    await openToneScene(app);
    await app.touch.press(app.getPad(1));
    await expectTones(app, [300]);
    await app.tap('Sequencer');
    await expectTones(app, []);
});

test('the computer keys hold pads', async ({ app, page }) => {
    await openToneScene(app);
    await page.keyboard.down('2');
    await page.keyboard.down('4');
    await expectTones(app, [500, 1100]);
    await page.keyboard.up('2');
    await expectTones(app, [1100]);
});

test('Space plays a fresh scene', async ({ app, page }) => {
    await app.open();
    const { left } = await app.audio.record(1, () => page.keyboard.press('Space'));
    expect(measurePeak(left)).toBeGreaterThan(0.1);
});

test('a long press opens Pad settings and leaves the pad stopped', async ({ app, page }) => {
    await app.open();
    await app.touch.press(app.getPad(2));
    await expect(page.getByRole('dialog', { name: 'Pad 2 settings' })).toBeVisible();
    await app.touch.release();
    await app.tap('Close');
    await app.expectPadState(2, 'stopped');
    await expect(app.getButton('Play')).toBeVisible();
});

test('Edit mode changes a pad without sounding it', async ({ app }) => {
    await openToneScene(app);
    const { left } = await app.audio.record(0.2, async () => {
        await app.tap('Edit pads');
        await app.tapPads(3);
        await app.tap('One Shot');
        await app.tap('Close');
    });
    await expect(app.getPad(3)).toHaveAccessibleName('Pad 3, 700 Hz, One Shot, stopped');
    expect(measurePeak(left)).toBe(0);
});

test('swapped pads exchange their sounds', async ({ app }) => {
    await openToneScene(app);
    await app.tap('Edit pads');
    await app.tapPads(1);
    await app.tap('Swap');
    await app.tap('Swap with pad 4, 1100 Hz');
    await app.tap('Edit pads');
    await app.touch.press(app.getPad(1));
    await expectTones(app, [1100]);
});

test('a swipe on the tab bar changes the tab', async ({ app, page }) => {
    await app.open();
    await app.touch.drag(page.getByRole('tab').last(), { deltaX: -160 });
    await expect(app.getButton(/^Step 1, /)).toBeVisible();
});

test('a slide that begins on a pad keeps playing and changes no tab', async ({ app, page }) => {
    await openToneScene(app);
    await app.touch.press(app.getPad(4));
    await app.touch.move({ x: 10, y: 180 });
    await expectTones(app, [1100]);
    await app.touch.release();
    await expectTones(app, []);
    await expect(page).toHaveURL('/');
});
