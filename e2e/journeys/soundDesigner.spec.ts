import { findOnsetFrames, measureToneAmplitude } from '../../test/support/analysis';
import { expect, test } from '../support/fixtures';
import { installToneMicrophone, TONES_HZ } from '../support/microphone';
import { tapSteps } from '../support/sequencer';
import { readStoredWav } from '../support/storedWav';

/** The slice that plays on each beat, from 0. */
const SLICE_ORDER = [2, 0, 3, 1];
const BEAT_SECONDS = 0.5;

installToneMicrophone();

/** The amplitude of each of TONES_HZ during the beat from `startFrame`. */
function measureBeatTones(samples: Float32Array, startFrame: number, sampleRate: number): number[] {
    const beat = samples.subarray(startFrame, startFrame + BEAT_SECONDS * sampleRate);
    return TONES_HZ.map((frequency) => measureToneAmplitude(beat, frequency, sampleRate));
}

test('a sound designer records a take, chops it and sequences the slices', async ({
    app,
    page,
}) => {
    await app.open();
    await app.tapInOrder(
        'Scene menu',
        'New',
        /^Pad 1, Empty/,
        'Record a sound',
        'Trigger',
        'Record',
    );
    await app.audio.record(4, () => page.getByRole('status').getByText('Recording').waitFor());
    await app.tapInOrder('Stop recording', 'Edit take', 'Normalize');
    await expect(page.getByText('−0.3 dBFS')).toBeVisible();
    await app.tapInOrder('Slice', '4 equal slices', 'To pads');
    await expect(app.getPad(5)).toHaveAccessibleName(/^Pad 5, Take 1 #4, One Shot/);

    await app.tap('Sequencer');
    for (const [beatIndex, sliceIndex] of SLICE_ORDER.entries()) {
        await app.tap(new RegExp(`^Track ${sliceIndex + 2}, `));
        await tapSteps(app, 4 * beatIndex + 1);
    }
    await app.audio.waitForSilence();
    const { left, sampleRate } = await app.audio.record(2.3, () => app.tap('Play'));

    const { channels, ...format } = await readStoredWav(page, 'audio/');
    expect([channels.length, format]).toEqual([1, { sampleRate: 48_000, bitDepth: 24 }]);
    const [take] = channels;
    const toneIndexes = SLICE_ORDER.map((sliceIndex) => {
        const amplitudes = measureBeatTones(
            take,
            (sliceIndex * take.length) / 4,
            format.sampleRate,
        );
        return amplitudes.indexOf(Math.max(...amplitudes));
    });
    expect(new Set(toneIndexes).size).toBeGreaterThanOrEqual(3);
    const [onsetFrame] = findOnsetFrames(left);
    toneIndexes.forEach((toneIndex, beatIndex) => {
        const startFrame = onsetFrame + beatIndex * BEAT_SECONDS * sampleRate;
        expect(measureBeatTones(left, startFrame, sampleRate)[toneIndex]).toBeGreaterThan(0.15);
    });
});
