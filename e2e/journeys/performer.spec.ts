import { measurePeak, measureRms } from '../../test/support/analysis';
import { decodeWav24 } from '../../test/support/decodeWav24';
import { expect, test } from '../support/fixtures';
import { startAsFullEdition } from '../support/scenes';
import { locatePoint } from '../support/Touchscreen';

/** One beat of the export at 120 BPM. */
const BEAT_FRAMES = 24_000;

/** The first difference weights each frequency by its height, so it measures the treble. */
function classifyBeat(samples: Float32Array): 'quiet' | 'filtered' | 'open' | null {
    if (measurePeak(samples) < 0.01) return 'quiet';
    if (measureRms(samples) < 0.05) return null;
    const differences = samples.subarray(1).map((value, frame) => value - samples[frame]);
    return measureRms(differences) / measureRms(samples) < 0.04 ? 'filtered' : 'open';
}

function listPassages(samples: Float32Array) {
    return Array.from({ length: Math.ceil(samples.length / BEAT_FRAMES) }, (_, beatIndex) =>
        classifyBeat(samples.subarray(beatIndex * BEAT_FRAMES, (beatIndex + 1) * BEAT_FRAMES)),
    )
        .filter((kind) => kind !== null)
        .filter((kind, index, kinds) => kind !== kinds[index - 1]);
}

test('a performer launches loops, filters a breakdown and exports the set', async ({
    app,
    page,
}) => {
    await startAsFullEdition(page);
    await app.open();
    await app.audio.record(0.8, () => app.tap('Record session'));

    await app.audio.record(1, () => app.tapPads(1, 2));
    await app.tapInOrder('Effects', 'Send 3, Filter');
    const field = page.getByRole('group', { name: 'Filter X/Y field' });
    await app.touch.press(field);
    await app.touch.move(await locatePoint(field, 0.12, 0.8));
    await app.audio.record(2, () => app.tapPads(8));
    await app.expectPadState(8, 'playing');
    await app.touch.move(await locatePoint(field, 0.5, 0.8));
    await app.audio.record(1, () => app.touch.release());
    await app.tapInOrder('Stop', 'Record session');
    await expect(app.getButton('Record session')).toHaveAttribute('aria-pressed', 'false');

    await app.tapInOrder('Scene menu', 'Recordings', 'Stereo');
    const { name, buffer } = await app.downloadFile('Export WAV');

    const { channels, ...format } = decodeWav24(buffer);
    expect({ name, ...format }).toEqual({
        name: 'Session 1.wav',
        sampleRate: 48_000,
        bitDepth: 24,
    });
    const passages = ['quiet', 'open', 'filtered', 'open', 'quiet'];
    expect(channels.map(listPassages)).toEqual([passages, passages]);
});
