import { measurePeak, measureToneAmplitude } from '../test/support/analysis';
import { createSignal } from '../test/support/signals';
import { createTestPatterns, createTestSample, createTestScene } from '../test/support/testScenes';
import { expect, test } from './support/fixtures';
import { getSlider } from './support/mixing';
import { openTestScene } from './support/scenes';
import { findHits, getStep, openToneScene, tapSteps } from './support/sequencer';
import { locatePoint } from './support/Touchscreen';

const [KICK, SNARE, HAT, BASS] = [200, 1500, 4000, 600];
const BASS_FIFTH = Math.round(BASS * 2 ** (7 / 12));
const BASS_LOWER_FOURTH = Math.round(BASS * 2 ** (-5 / 12));
/** The drag distance per semitone or slice in a lane. */
const CHOICE_PIXELS = 12;

test.use({ viewport: { width: 360, height: 640 } });

test('64 steps at 1/32 cycle, and an accented 110 plays at 127', async ({ app }) => {
    await openToneScene(app, [{ frequency: SNARE }]);
    await app.tap('Sequencer');
    await app.tap(/^Pattern, /);
    await app.touch.drag(getSlider(app, 'Pattern length'), { deltaX: 200 });
    await app.tap('1/32');
    await app.tap('Close');
    await tapSteps(app, 1, 5, 9);
    await app.touch.drag(getSlider(app, 'Velocity of step 1'), { deltaY: -60 });
    await getSlider(app, 'Velocity of step 5').press('PageUp');
    await getSlider(app, 'Velocity of step 9').press('PageUp');
    await app.tap('Accent');
    await app.touch.tap(getSlider(app, 'Accent of step 5'));
    await expect(getStep(app, 1)).toHaveAccessibleName('Step 1, on, velocity 127');
    await expect(getStep(app, 5)).toHaveAccessibleName('Step 5, on, velocity 110, accent');
    await app.tap(/^Page 4, /);
    await tapSteps(app, 63);

    const hits = findHits(await app.audio.record(4.8, () => app.tap('Play'))).slice(0, 6);

    expect(hits.map((hit) => hit.timeMs)).toEqual([0, 250, 500, 3875, 4000, 4250]);
    const [fullPeak, accentedPeak, plainPeak] = hits.map((hit) => measurePeak(hit.samples));
    expect(accentedPeak).toBeCloseTo(fullPeak, 4);
    expect(plainPeak).toBeLessThan(fullPeak * 0.9);
});

test('a groove built during playback sounds each onset and pitch', async ({ app }) => {
    await openToneScene(
        app,
        [KICK, SNARE, HAT, BASS].map((frequency) => ({ frequency })),
    );
    await app.tap('Sequencer');
    await app.tap('Play');
    await tapSteps(app, 1, 9);
    await app.tap(/^Track 2, /);
    await tapSteps(app, 5, 13);
    await app.tap(/^Track 3, /);
    await app.tap(/^Pattern, /);
    await app.tap('Fill every 2');
    await app.tap(/^Track 4, /);
    await tapSteps(app, 1, 8, 15);
    await app.tap('Note');
    await app.touch.drag(getSlider(app, 'Note of step 8'), { deltaY: -7 * CHOICE_PIXELS });
    await app.touch.drag(getSlider(app, 'Note of step 15'), { deltaY: 5 * CHOICE_PIXELS });

    const audio = await app.audio.record(4.5);

    // The capture may begin inside a hit.
    const hits = findHits(audio)
        .slice(1)
        .map(({ timeMs, samples }) => ({
            timeMs,
            tones: [KICK, SNARE, HAT, BASS, BASS_FIFTH, BASS_LOWER_FOURTH].filter(
                (frequency) => measureToneAmplitude(samples, frequency, audio.sampleRate) > 0.03,
            ),
        }));
    const bar = hits.slice(hits.findIndex((hit) => hit.tones.includes(BASS))).slice(0, 10);
    expect(bar.map((hit) => [hit.timeMs - bar[0].timeMs, ...hit.tones])).toEqual([
        [0, KICK, HAT, BASS],
        [250, HAT],
        [500, SNARE, HAT],
        [750, HAT],
        [875, BASS_FIFTH],
        [1000, KICK, HAT],
        [1250, HAT],
        [1500, SNARE, HAT],
        [1750, HAT, BASS_LOWER_FOURTH],
        [2000, KICK, HAT, BASS],
    ]);
});

test('a blocked JavaScript thread moves no onset of 16 tracks at 1/32 and 240 BPM', async ({
    app,
}) => {
    const tonePads = Array.from({ length: 16 }, (_, padIndex) => ({
        frequency: 1000 + 100 * padIndex,
        seconds: 0.01,
        amplitude: 0.05,
        patterns: createTestPatterns({ stepLength: '1/32', length: 1, steps: [0] }),
    }));
    await openToneScene(app, tonePads, { bpm: 240 });
    await app.tap('Sequencer');

    const audio = await app.audio.record(0.8, async () => {
        await app.tap('Play');
        await expect(app.getButton('Stop')).toBeVisible();
        await app.page.evaluate(() => {
            const endTimeMs = performance.now() + 500;
            while (performance.now() < endTimeMs);
        });
    });

    const errorsMs = findHits(audio).map((hit, index) => Math.abs(hit.timeMs - index * 31.25));
    expect(errorsMs.length).toBeGreaterThan(24);
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(0.5);
});

test('a variation is queued on all tracks and switches at the end of each pattern', async ({
    app,
}) => {
    const createVariations = (length: number) =>
        createTestPatterns({ length, steps: [0] }, { length: 32, steps: [2] });
    await openToneScene(app, [
        { frequency: KICK, patterns: createVariations(32) },
        { frequency: SNARE, patterns: createVariations(36) },
    ]);
    await app.tap('Sequencer');
    await app.tap('Switch all tracks');
    const variation = app.page.getByRole('radio', { name: /^Variation B, / });

    const audio = await app.audio.record(1.2, async () => {
        await app.tap('Play');
        await expect(app.getButton('Stop')).toBeVisible();
        await app.touch.tap(variation);
        await expect(variation).toHaveAccessibleName(/queued$/);
        await expect(variation).not.toHaveAccessibleName(/queued$/);
    });

    expect(
        findHits(audio)
            .map((hit) => hit.timeMs)
            .slice(0, 3),
    ).toEqual([0, 4250, 4750]);
});

test('chance, ratchets and nudge change what is heard', async ({ app }) => {
    await openToneScene(app, [
        {
            frequency: SNARE,
            patterns: createTestPatterns({ stepLength: '1/8', length: 4, steps: [0, 1, 2] }),
        },
    ]);
    await app.tap('Sequencer');
    await app.tap('Ratchet');
    await app.touch.tap(await locatePoint(getSlider(app, 'Ratchet of step 1'), 0.5, 2 / 3));
    await app.tap('Chance');
    await app.touch.drag(getSlider(app, 'Chance of step 2'), { deltaY: 60 });
    await app.touch.press(getStep(app, 3));
    await expect(app.page.getByRole('dialog', { name: /^Step 3 / })).toBeVisible();
    await app.touch.release();
    await app.touch.drag(await locatePoint(getSlider(app, 'Nudge'), 0.1), { deltaX: 200 });
    await app.tap('Close');

    const hits = findHits(await app.audio.record(1.5, () => app.tap('Play')));

    expect(hits.map((hit) => hit.timeMs).slice(0, 4)).toEqual([0, 125, 625, 1000]);
});

test('a step plays the slice that it picks', async ({ app }) => {
    const audio = createSignal(
        0.08,
        (time) => 0.25 * Math.cos(2 * Math.PI * (time < 0.04 ? KICK : SNARE) * time),
    );
    const slices = [0, 1].map((id) => ({
        id,
        startFrame: (id * audio.length) / 2,
        endFrame: ((id + 1) * audio.length) / 2,
    }));
    await openTestScene(app, createTestScene([{ sample: createTestSample(audio, { slices }) }]));
    await app.tap('Sequencer');
    await tapSteps(app, 3);
    await app.tap('Slice');
    await app.touch.drag(getSlider(app, 'Slice of step 3'), { deltaY: -2 * CHOICE_PIXELS });
    await expect(getStep(app, 3)).toHaveAccessibleName('Step 3, on, slice S2');
    // Lets the audition end.
    await app.audio.record(0.2);

    const output = await app.audio.record(1, () => app.tap('Play'));

    const [{ samples }] = findHits(output);
    expect(measureToneAmplitude(samples, SNARE, output.sampleRate)).toBeGreaterThan(0.1);
    expect(measureToneAmplitude(samples, KICK, output.sampleRate)).toBeLessThan(0.01);
});

test('a triplet feel moves sixteenths onto triplets and keeps the beats', async ({ app }) => {
    await openToneScene(app, [
        { frequency: SNARE, patterns: createTestPatterns({ steps: [0, 1, 4] }) },
    ]);
    for (const name of ['Sequencer', /^Pattern, /, 'Triplet feel', 'Close']) await app.tap(name);

    const hits = findHits(await app.audio.record(1, () => app.tap('Play')));

    expect(hits.map((hit) => hit.timeMs).slice(0, 3)).toEqual([0, 167, 500]);
});
