/** Test signals. Samples are floats from -1 to 1. */

export const DEFAULT_SAMPLE_RATE = 48_000;

export function createSignal(
    seconds: number,
    getValue: (timeSeconds: number, frame: number) => number,
    sampleRate = DEFAULT_SAMPLE_RATE,
): Float32Array {
    const samples = new Float32Array(Math.round(seconds * sampleRate));
    for (let frame = 0; frame < samples.length; frame++) {
        samples[frame] = getValue(frame / sampleRate, frame);
    }
    return samples;
}

export function createSine({
    frequency = 440,
    seconds = 1,
    amplitude = 0.5,
    phase = 0,
    sampleRate = DEFAULT_SAMPLE_RATE,
} = {}): Float32Array {
    const getValue = (time: number) => amplitude * Math.sin(2 * Math.PI * frequency * time + phase);
    return createSignal(seconds, getValue, sampleRate);
}

/** A plain WAV file: integer PCM at 16 or 24 bits, or float at 32. */
export function encodeWav(
    channels: Float32Array[],
    { sampleRate = DEFAULT_SAMPLE_RATE, bitDepth = 24 } = {},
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
