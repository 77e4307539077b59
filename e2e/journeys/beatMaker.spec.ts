import { expect, test } from '../support/fixtures';
import { expectActiveSteps, tapSteps } from '../support/sequencer';
import { listHeardSteps, writeTrack } from './beatSteps';

test('a beat maker writes two variations from an empty scene and switches on the bar', async ({
    app,
}) => {
    await app.open();
    await app.tapInOrder('Scene menu', 'New', 'Sequencer');
    await writeTrack(app, 1, 'Tight Kick', [1, 9]);
    await writeTrack(app, 2, 'Rim Click', [5, 13]);

    await app.tapInOrder('Switch all tracks', /^Pattern, /, 'Copy');
    await app.tapInOrder(/^Variation B, /, /^Pattern, /, 'Paste');
    await tapSteps(app, 15);
    await expectActiveSteps(app, [5, 13, 15]);
    await app.tap('Track 1, Tight Kick');
    await tapSteps(app, 1, 7, 11);
    await app.tap(/^Variation A, /);
    await app.audio.waitForSilence();

    const audio = await app.audio.record(4.1, async () => {
        await app.tap('Play');
        await app.audio.waitForSeconds(0.3);
        await app.tap(/^Variation B, /);
    });

    const bars = listHeardSteps(audio).map((step) => ((step - 1) % 16) + 1);
    expect(bars.join(' ')).toMatch(/^(1 5 9 13 )+1 5 7 11 13 15 1/);
});
