import { getFactoryAudioPath } from '@content/paths';
import { readFileSync } from 'node:fs';
import { measureLargestJump } from '../support/analysis';

const HEADER_BYTES = 44;
const CHANNEL_COUNT_OFFSET = 22;
/** 5 ms. */
const SEAM_CONTEXT_FRAMES = 240;

/** Decodes the plain 16-bit files that the content build writes. */
export function decodeFactoryWav(wav: Buffer): Float32Array[] {
    const channelCount = wav.readUInt16LE(CHANNEL_COUNT_OFFSET);
    const interleaved = new Int16Array(Uint8Array.from(wav).buffer, HEADER_BYTES);
    return Array.from({ length: channelCount }, (_, channelIndex) =>
        new Float32Array(interleaved.length / channelCount).map(
            (__, frame) => interleaved[frame * channelCount + channelIndex] / 2 ** 15,
        ),
    );
}

/** True if the jump from the last frame to the first is no larger than the jumps around it. */
export function isSeamless(channel: Float32Array): boolean {
    const sides = [
        channel.subarray(-SEAM_CONTEXT_FRAMES),
        channel.subarray(0, SEAM_CONTEXT_FRAMES),
    ];
    const seamJump = Math.abs(channel[0] - channel[channel.length - 1]);
    return seamJump <= Math.max(...sides.map(measureLargestJump));
}

export function readFactoryWav({ hash }: { hash: string }): Buffer {
    return readFileSync(getFactoryAudioPath(hash));
}
