import { measurePeak } from '../test/support/analysis';
import { expect, test } from './support/fixtures';

declare const audioContexts: { latencyHint: unknown; context: AudioContext }[];

const DRUM_LOOP_PAD = 1;
const KICK_PAD = 13;

/** Lists the page's contexts, and has each report `underrunsPerSecond` as it plays. */
function installContextSpy(underrunsPerSecond: number) {
    Object.assign(window, { audioContexts: [] });
    window.AudioContext = new Proxy(AudioContext, {
        construct(ContextClass, [options]) {
            const context = new ContextClass(options);
            Object.defineProperty(context, 'playbackStats', {
                get: () => ({ underrunEvents: context.currentTime * underrunsPerSecond }),
            });
            audioContexts.push({ latencyHint: options.latencyHint, context });
            return context;
        },
    });
}

function describeContexts() {
    return audioContexts.map(({ latencyHint, context }) => [latencyHint, context.state]);
}

test('sounds load while the context is suspended, and the first touch is heard', async ({
    app,
    page,
}) => {
    // Playwright's own calls count as a user's gesture, so the page has to enforce the policy.
    await page.addInitScript(() => {
        let hasTouchEnded = false;
        window.addEventListener('pointerup', () => (hasTouchEnded = true), { capture: true });
        const { resume } = AudioContext.prototype;
        AudioContext.prototype.resume = function () {
            return hasTouchEnded ? resume.call(this) : new Promise(() => {});
        };
        window.AudioContext = new Proxy(AudioContext, {
            construct(ContextClass, [options]) {
                const context = new ContextClass(options);
                void context.suspend();
                return context;
            },
        });
    });
    await page.addInitScript(installContextSpy, 0);
    await app.open();
    expect(await page.evaluate(describeContexts)).toEqual([[0, 'suspended']]);

    const { left } = await app.audio.record(0.5, () => app.tapPads(KICK_PAD));

    expect(measurePeak(left)).toBeGreaterThan(0.1);
});

test('after underruns, Stop moves the engine and its samples to a larger buffer', async ({
    app,
    page,
}) => {
    await page.addInitScript(installContextSpy, 100);
    await app.open();
    await app.audio.record(0.5, () => app.tapPads(DRUM_LOOP_PAD));

    await app.tap('Stop');

    await expect
        .poll(() => page.evaluate(describeContexts), { timeout: 60_000 })
        .toEqual([
            [0, 'closed'],
            [0.01, 'running'],
        ]);
    const { left } = await app.audio.record(1, () => app.tap('Play'));
    expect(measurePeak(left)).toBeGreaterThan(0.1);
    await app.expectPadState(DRUM_LOOP_PAD, 'playing');
});
