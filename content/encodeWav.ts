import { SAMPLE_RATE } from './dsp/audio';

function writeIntegerSamples(
    target: Uint8Array,
    samples: Float32Array,
    sampleBytes: number,
    frameBytes: number,
): void {
    const fullScale = 2 ** (8 * sampleBytes - 1);
    for (let frame = 0; frame < samples.length; frame++) {
        const value = Math.max(
            -fullScale,
            Math.min(fullScale - 1, Math.round(samples[frame] * fullScale)),
        );
        for (let byteIndex = 0; byteIndex < sampleBytes; byteIndex++) {
            target[frame * frameBytes + byteIndex] = value >> (8 * byteIndex);
        }
    }
}

/** A plain WAV file: integer PCM at 16 or 24 bits, or float at 32. */
export function encodeWav(
    channels: Float32Array[],
    { sampleRate = SAMPLE_RATE, bitDepth = 24 } = {},
): Buffer {
    const headerBytes = 44;
    const sampleBytes = bitDepth / 8;
    const frameBytes = sampleBytes * channels.length;
    const isFloat = bitDepth === 32;
    const file = Buffer.alloc(headerBytes + channels[0].length * frameBytes);
    file.write('RIFF', 0);
    file.writeUInt32LE(file.length - 8, 4);
    file.write('WAVEfmt ', 8);
    file.writeUInt32LE(16, 16);
    file.writeUInt16LE(isFloat ? 3 : 1, 20);
    file.writeUInt16LE(channels.length, 22);
    file.writeUInt32LE(sampleRate, 24);
    file.writeUInt32LE(sampleRate * frameBytes, 28);
    file.writeUInt16LE(frameBytes, 32);
    file.writeUInt16LE(bitDepth, 34);
    file.write('data', 36);
    file.writeUInt32LE(file.length - headerBytes, 40);

    channels.forEach((samples, channelIndex) => {
        const channelData = file.subarray(headerBytes + channelIndex * sampleBytes);
        if (isFloat) samples.forEach((value, i) => channelData.writeFloatLE(value, i * frameBytes));
        else writeIntegerSamples(channelData, samples, sampleBytes, frameBytes);
    });
    return file;
}
