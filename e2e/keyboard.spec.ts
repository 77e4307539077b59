import { createRandom } from '@content/random';
import { measurePeak, measureToneAmplitude } from '../test/support/analysis';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getStep, openToneScene, tapSteps } from './support/sequencer';
import { locatePoint, type Point } from './support/Touchscreen';

const ROOT_FREQUENCY = 880;

/** Near the front edge, where no black key covers a white one. */
function locateKey(app: AppDriver, noteName: string): Promise<Point> {
    return locatePoint(app.getButton(new RegExp(`^Key ${noteName}`)), 0.5, 0.8);
}

/** Waits until exactly these pitches sound, given in semitones from the sample's own. */
async function expectSemitones(app: AppDriver, expected: number[]): Promise<void> {
    const listSemitones = async () => {
        const { left, sampleRate } = await app.audio.record(0.2);
        const window = left.subarray(0, 8192);
        return Array.from({ length: 37 }, (_, index) => index - 12).filter(
            (semitone) =>
                measureToneAmplitude(window, ROOT_FREQUENCY * 2 ** (semitone / 12), sampleRate) >
                0.02,
        );
    };
    await expect.poll(listSemitones).toEqual(expected);
}

async function expectSilence(app: AppDriver): Promise<void> {
    await expect.poll(async () => measurePeak((await app.audio.record(0.1)).left)).toBe(0);
}

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ app }) => {
    // Outlasts the assertion timeout, so that a stuck note cannot end by itself.
    await openToneScene(app, [{ frequency: ROOT_FREQUENCY, seconds: 30 }]);
    await app.tap('Sequencer');
    await app.tap('Keyboard');
});

test('keys play chords and slide, and each finger releases its own note', async ({ app }) => {
    await app.touch.press(await locateKey(app, 'C4'), 0);
    await app.touch.press(await locateKey(app, 'D#3'), 1);
    await expectSemitones(app, [-9, 0]);

    await app.touch.move(await locateKey(app, 'G4'));
    await expectSemitones(app, [-9, 7]);

    await app.touch.release(0);
    await expectSemitones(app, [-9]);
    await app.touch.release(1);
    await expectSemitones(app, []);
});

test('a key held across an octave shift is still released', async ({ app }) => {
    await app.touch.press(await locateKey(app, 'C4'));
    await app.tap('Increase octave');
    await app.touch.press(await locateKey(app, 'E5'), 1);
    await expectSemitones(app, [0, 16]);

    await app.touch.release(0);

    await expectSemitones(app, [16]);
});

const INTERRUPTIONS: Record<string, (app: AppDriver) => Promise<void>> = {
    'a cancelled touch': (app) => app.touch.cancel(),
    'a screen change': (app) => app.tap('Back'),
    rotation: (app) => app.page.setViewportSize({ width: 640, height: 360 }),
};

for (const [name, interruptTouch] of Object.entries(INTERRUPTIONS)) {
    test(`${name} releases a held key`, async ({ app }) => {
        await app.touch.press(await locateKey(app, 'C4'));
        await expectSemitones(app, [0]);

        await interruptTouch(app);

        await expectSilence(app);
    });
}

test('random playing with ten fingers leaves no note sounding', async ({ app }) => {
    const random = createRandom(1);
    const points: Point[] = [];
    for (const noteName of ['C3', 'F#3', 'B3', 'D4', 'A4'])
        points.push(await locateKey(app, noteName));
    const heldFingerIds = new Set<number>();

    const audio = await app.audio.record(0.1, async () => {
        for (let actionIndex = 0; actionIndex < 60; actionIndex++) {
            const fingerId = Math.floor(random() * 10);
            const point = points[Math.floor(random() * points.length)];
            if (!heldFingerIds.has(fingerId)) {
                heldFingerIds.add(fingerId);
                await app.touch.press(point, fingerId);
            } else if (random() < 0.5) {
                await app.touch.move(point, { fingerId, stepCount: 1 });
            } else {
                heldFingerIds.delete(fingerId);
                await app.touch.release(fingerId);
            }
        }
    });
    for (const fingerId of heldFingerIds) await app.touch.release(fingerId);

    expect(measurePeak(audio.left)).toBeGreaterThan(0.1);
    await expectSilence(app);
});

test('the scale lock moves a key to the nearest note of the scale', async ({ app }) => {
    for (const name of [/^Scale, /, 'Minor pentatonic', 'Close']) await app.tap(name);

    await app.touch.press(await locateKey(app, 'D4'));

    await expectSemitones(app, [3]);
});

test('computer keys play notes', async ({ app }) => {
    await expect(app.getButton('Key C3')).toBeVisible();
    await app.page.keyboard.down('g');
    await expectSemitones(app, [-5]);
    await app.page.keyboard.up('g');
    await expectSemitones(app, []);
});

test('a tapped step receives the last key played', async ({ app }) => {
    await app.touch.tap(await locateKey(app, 'A3'));
    await expect(app.page.getByText('Tap a step to write A3')).toBeVisible();

    await tapSteps(app, 3);

    await expect(getStep(app, 3)).toHaveAccessibleName('Step 3, on, note A3');
});
