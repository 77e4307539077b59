/** Reads a 24-bit WAV whose first chunk is its format. */
export function decodeWav24(file: Buffer) {
    const channelCount = file.readUInt16LE(22);
    const dataOffset = file.indexOf('data') + 8;
    const frameCount = file.readUInt32LE(dataOffset - 4) / (3 * channelCount);
    const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
        new Float32Array(frameCount).map(
            (_, frame) =>
                file.readIntLE(dataOffset + 3 * (frame * channelCount + channelIndex), 3) / 2 ** 23,
        ),
    );
    return { sampleRate: file.readUInt32LE(24), bitDepth: file.readUInt16LE(34), channels };
}
