import { getFactoryAudioPath } from '@content/paths';
import { readFileSync } from 'node:fs';

const HEADER_BYTES = 44;
const CHANNEL_COUNT_OFFSET = 22;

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

export function readFactoryWav({ hash }: { hash: string }): Buffer {
    return readFileSync(getFactoryAudioPath(hash));
}
