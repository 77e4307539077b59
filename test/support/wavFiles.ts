/** WAV files built from the format's documentation, without the engine's code. */
import type { FileUri } from '@engine/EngineHost';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { encodeChunk } from './sceneFiles';
import { createTestDirectory } from './testServices';

const EXTENSIBLE_TAG = 0xfffe;

let directory: string | undefined;
let fileCount = 0;

/** Its name has a space and an accent, which a host must decode. */
export function createTestFileUri(contents?: Uint8Array): FileUri {
    directory ??= createTestDirectory();
    const filePath = path.join(directory, `KICK É ${fileCount++}.WAV`);
    if (contents) writeFileSync(filePath, contents);
    return pathToFileURL(filePath).href;
}

export function readTestFile(uri: FileUri): Buffer {
    return readFileSync(fileURLToPath(uri));
}

export function encodeFormatChunk({
    tag = 1,
    channels = 1,
    sampleRate = 48_000,
    bitDepth = 16,
    isExtensible = false,
} = {}): Buffer {
    const body = Buffer.alloc(isExtensible ? 40 : 16);
    const blockAlign = channels * Math.ceil(bitDepth / 8);
    body.writeUInt16LE(isExtensible ? EXTENSIBLE_TAG : tag, 0);
    body.writeUInt16LE(channels, 2);
    body.writeUInt32LE(sampleRate, 4);
    body.writeUInt32LE(sampleRate * blockAlign, 8);
    body.writeUInt16LE(blockAlign, 12);
    body.writeUInt16LE(bitDepth, 14);
    if (isExtensible) {
        body.writeUInt16LE(22, 16);
        body.writeUInt16LE(bitDepth, 18);
        body.writeUInt16LE(tag, 24);
        body.write('000000001000800000aa00389b71', 26, 'hex');
    }
    return encodeChunk('fmt ', body);
}

export function encodeWaveForm(...chunks: Buffer[]): Buffer {
    return encodeChunk('RIFF', Buffer.from('WAVE'), ...chunks);
}
