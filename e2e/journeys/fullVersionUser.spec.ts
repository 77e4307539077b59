import { decodeWav24 } from '../../test/support/decodeWav24';
import { decodeSceneFile } from '../../test/support/sceneFiles';
import { expect, test } from '../support/fixtures';
import { listHeardSteps, writeTrack } from './beatSteps';

const KICK_STEPS = [1, 4, 11];

function listWavSteps(file: Buffer): number[] {
    const { channels, sampleRate } = decodeWav24(file);
    return listHeardSteps({ left: channels[0], sampleRate }).filter((step) => step <= 16);
}

test('work from the demo survives an upgrade and a restart, and is shared', async ({
    app,
    page,
}) => {
    await app.open();
    await app.tapInOrder('Scene menu', 'New', 'Sequencer');
    await writeTrack(app, 1, 'Tight Kick', KICK_STEPS);
    await app.audio.waitForSilence();
    await app.audio.record(2, () => app.tapInOrder('Record session', 'Play'));
    await app.tapInOrder('Record session', 'Stop');

    await app.tapInOrder('Scene menu', 'Save', /^Buy/);
    await page.getByLabel('Scene name').fill('First beat');
    await app.tap('Save');
    await expect(page).toHaveURL('/sequencer');

    await app.open();
    await expect(page.getByRole('heading', { name: 'First beat' })).toBeVisible();
    await expect(page.getByLabel('Advertisement')).toBeHidden();
    const audio = await app.audio.record(2, () => app.tap('Play'));
    expect(listHeardSteps(audio).slice(0, 3)).toEqual(KICK_STEPS);

    await app.tapInOrder('Scene menu', 'Recordings');
    const session = await app.downloadFile('Share');
    expect([session.name, listWavSteps(session.buffer)]).toEqual(['Session 1.wav', KICK_STEPS]);

    await app.tapInOrder('Back', 'Scene menu', 'Export audio');
    expect(listWavSteps((await app.downloadFile('Export WAV')).buffer)).toEqual(KICK_STEPS);

    await app.tap('Scene menu');
    const sceneFile = await app.downloadFile('Export scene');
    const { document, wavFiles } = decodeSceneFile(sceneFile.buffer);
    expect([sceneFile.name, wavFiles.length]).toEqual(['First beat.beatslate', 1]);
    expect(document.scene.pads[0].patterns[0].steps.map(({ index }) => index + 1)).toEqual(
        KICK_STEPS,
    );
});
