/** Readers for the files that the app exports, written from the formats' specifications. */
import { strict as assert } from 'node:assert';
import { crc32 } from 'node:zlib';

const ZIP_END_BYTES = 22;
const ZIP_DIRECTORY_HEADER_BYTES = 46;
const ZIP_LOCAL_HEADER_BYTES = 30;

/** Decodes a 24-bit stereo WAV. `bpm` is from its ACID chunk, if it has one. */
export function decodeStereoWav(file: Buffer) {
    const chunks = new Map<string, Buffer>();
    for (let offset = 12; offset < file.length;) {
        const size = file.readUInt32LE(offset + 4);
        chunks.set(
            file.toString('ascii', offset, offset + 4),
            file.subarray(offset + 8, offset + 8 + size),
        );
        offset += 8 + size + (size % 2);
    }
    const [format, data] = [chunks.get('fmt '), chunks.get('data')];
    assert(format && data, 'Expected fmt and data chunks');
    assert.deepEqual([format.readUInt16LE(2), format.readUInt16LE(14)], [2, 24]);
    const [left, right] = [0, 3].map((byteOffset) =>
        new Float32Array(data.length / 6).map(
            (_, frame) => data.readIntLE(frame * 6 + byteOffset, 3) / 2 ** 23,
        ),
    );
    return { left, right, bpm: chunks.get('acid')?.readFloatLE(20) };
}

/** The files of an uncompressed ZIP by name. Throws if a checksum is wrong. */
export function readZip(archive: Buffer): Map<string, Buffer> {
    const endRecord = archive.subarray(-ZIP_END_BYTES);
    const files = new Map<string, Buffer>();
    let header = archive.subarray(endRecord.readUInt32LE(16));
    for (let remainingCount = endRecord.readUInt16LE(10); remainingCount > 0; remainingCount--) {
        const nameSize = header.readUInt16LE(28);
        const nameEnd = ZIP_DIRECTORY_HEADER_BYTES + nameSize;
        const start = header.readUInt32LE(42) + ZIP_LOCAL_HEADER_BYTES + nameSize;
        const content = archive.subarray(start, start + header.readUInt32LE(24));
        assert.equal(crc32(content), header.readUInt32LE(16));
        files.set(header.toString('utf8', ZIP_DIRECTORY_HEADER_BYTES, nameEnd), content);
        header = header.subarray(nameEnd);
    }
    return files;
}

export function sumSignals(signals: Float32Array[]): Float32Array {
    return signals.reduce((sum, signal) => sum.map((value, frame) => value + signal[frame]));
}
