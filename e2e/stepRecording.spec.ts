import { setTimeout } from 'node:timers/promises';
import { measurePeak, measureToneAmplitude } from '../test/support/analysis';
import type { CapturedAudio } from './support/AudioCapture';
import { expect, test } from './support/fixtures';
import { findHits, getActiveSteps, openToneScene } from './support/sequencer';
import { locatePoint } from './support/Touchscreen';

/** Far from the metronome's pitches. */
const FREQUENCY = 300;
const STEP_MS = 125;

function listToneTimesMs(audio: CapturedAudio, frequency = FREQUENCY): number[] {
    return findHits(audio)
        .filter((hit) => measureToneAmplitude(hit.samples, frequency, audio.sampleRate) > 0.03)
        .map((hit) => hit.timeMs);
}

test.beforeEach(({ app }) =>
    openToneScene(
        app,
        [FREQUENCY, 400, 500].map((frequency) => ({ frequency })),
    ),
);

test('recording from a stop counts in one bar', async ({ app }) => {
    for (const name of ['Sequencer', /^Step 2, /, 'Pads']) await app.tap(name);

    const audio = await app.audio.record(3, () => app.tap('Record steps'));

    expect(
        findHits(audio)
            .map((hit) => hit.timeMs)
            .slice(0, 7),
    ).toEqual([0, 500, 1000, 1500, 2000, 2125, 2500]);
    expect(listToneTimesMs(audio)[0]).toBe(2125);
});

test('a recorded key sounds once, then returns each bar on a nearby step', async ({ app }) => {
    for (const name of [
        'Play options',
        'Metronome off',
        'Close',
        'Play',
        'Sequencer',
        'Keyboard',
        'Record steps',
    ])
        await app.tap(name);
    const key = await locatePoint(app.getButton('Key G4'), 0.5, 0.8);

    const audio = await app.audio.record(4.5, () => app.touch.press(key));

    const [playedMs, firstRepeatMs, secondRepeatMs] = listToneTimesMs(
        audio,
        FREQUENCY * 2 ** (7 / 12),
    );
    expect(Math.abs(firstRepeatMs - playedMs - 2000)).toBeLessThan(STEP_MS);
    expect(secondRepeatMs - firstRepeatMs).toBe(2000);
    await expect(getActiveSteps(app)).toHaveAccessibleName(/, note G4$/);
});

test('Undo removes only the last recorded pass', async ({ app }) => {
    await app.tap('Play');
    await app.tap('Record steps');
    await app.tapPads(1);
    await app.audio.record(2.2);
    await app.tapPads(2, 3);
    await app.tap('Sequencer');
    await expect(getActiveSteps(app)).toHaveCount(1);

    await app.tap('Undo');

    for (const [trackNumber, stepCount] of [
        [2, 0],
        [1, 1],
        [3, 0],
    ]) {
        await app.tap(new RegExp(`^Track ${trackNumber}, `));
        await expect(getActiveSteps(app)).toHaveCount(stepCount);
    }
});

test('Stop ends recording', async ({ app }) => {
    await app.tap('Record steps');
    await expect(app.getButton('Record steps')).toHaveAttribute('aria-pressed', 'true');
    await app.tap('Stop');
    await expect(app.getButton('Record steps')).toHaveAttribute('aria-pressed', 'false');
});

test('a 1/32 note repeat is recorded and plays back at its rate', async ({ app }) => {
    for (const name of ['Play options', '1/32', 'Close', 'Play', 'Record steps'])
        await app.tap(name);
    await app.audio.record(2.4, () => app.touch.press(app.getPad(1)));
    await app.touch.release();
    await app.audio.record(0.2, () => app.tap('Stop'));

    const hits = findHits(await app.audio.record(2.4, () => app.tap('Play')));

    // The release may fall between the two hits of a step.
    expect([31, 32]).toContain(hits.filter((hit) => hit.timeMs < 2000).length);
});

test('a hit low on a pad is recorded as softly as it sounded', async ({ app }) => {
    for (const name of [
        'Play options',
        'Velocity from position',
        'Metronome off',
        'Close',
        'Play',
        'Record steps',
    ])
        await app.tap(name);
    const lowPoint = await locatePoint(app.getPad(1), 0.5, 0.85);

    const [played, repeated] = findHits(await app.audio.record(2.5, () => app.touch.tap(lowPoint)));

    expect(measurePeak(repeated.samples)).toBeCloseTo(measurePeak(played.samples), 4);
    await app.tap('Sequencer');
    await expect(getActiveSteps(app)).toHaveAccessibleName(/, velocity [3-5]\d$/);
});

test('Capture sets the tempo from free playing and loops it', async ({ app }) => {
    const pad = await locatePoint(app.getPad(1));
    await app.audio.start();
    const taps = [0, 1, 2, 3].map(async (beat) => {
        await setTimeout(beat * 600);
        await app.touch.tap(pad);
    });
    await Promise.all(taps);
    await app.audio.waitForSeconds(0.3);
    // The tempo that was really played, whatever the machine's load did to the taps.
    const playedBeatMs = findHits(await app.audio.stop())[3].timeMs / 3;

    const hits = findHits(await app.audio.record(3, () => app.tap('Capture')));

    await expect(app.page.getByText(/^Captured 1 bar at \d+ BPM$/)).toBeVisible();
    expect(hits[4].timeMs / 4 / playedBeatMs).toBeCloseTo(1, 1);
});
