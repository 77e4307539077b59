import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openToneScene } from '../support/sequencer';

/** Counts the distinct appearances of a queued pad over ten animation frames. */
async function countQueuedPadAppearances(app: AppDriver): Promise<number> {
    const loopPad = { frequency: 440, playMode: 'loop', startMode: 'nextBar' } as const;
    await openToneScene(app, [loopPad, loopPad], { bpm: 40 });
    await app.audio.record(0.2, () => app.tapPads(1));
    await app.tapPads(2);
    await app.expectPadState(2, 'queued');
    await app.audio.record(0.2);
    return app.getPad(2).evaluate(async (pad) => {
        const appearances = new Set<string>();
        for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
            await new Promise(requestAnimationFrame);
            appearances.add(pad.innerHTML);
        }
        return appearances.size;
    });
}

test('a queued pad pulses', async ({ app }) => {
    expect(await countQueuedPadAppearances(app)).toBeGreaterThan(1);
});

test('a queued pad is still when motion is reduced', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });

    expect(await countQueuedPadAppearances(app)).toBe(1);
});
