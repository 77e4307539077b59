import { SAMPLE_RATE } from './dsp/audio';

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

    const fullScale = 2 ** (bitDepth - 1);
    channels.forEach((samples, channelIndex) => {
        samples.forEach((value, frame) => {
            const offset = headerBytes + frame * frameBytes + channelIndex * sampleBytes;
            const integerValue = Math.min(fullScale - 1, Math.round(value * fullScale));
            if (isFloat) file.writeFloatLE(value, offset);
            else file.writeIntLE(integerValue, offset, sampleBytes);
        });
    });
    return file;
}
