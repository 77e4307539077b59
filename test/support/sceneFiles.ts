/** The portable scene format, written from its documentation and not with the engine's code. */
import type { Scene } from '@/music/scene';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const VERSION_1_PATH = path.join(__dirname, '../fixtures/version-1.beatslate');

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const DIGEST_BYTES = 32;

export interface SceneFileContents {
    document: { format: string; version: number; scene: Scene };
    wavFiles: Buffer[];
}

export function encodeChunk(id: string, ...parts: Buffer[]): Buffer {
    const body = Buffer.concat(parts);
    const header = Buffer.alloc(CHUNK_HEADER_BYTES, id);
    header.writeUInt32LE(body.length, 4);
    return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

export function encodeSceneFile(document: object | string, wavFiles: Buffer[]): Buffer {
    const json = typeof document === 'string' ? document : JSON.stringify(document);
    const wavChunks = wavFiles.map((wav) =>
        encodeChunk('wave', createHash('sha256').update(wav).digest(), wav),
    );
    const jsonChunk = encodeChunk('json', Buffer.from(json));
    return encodeChunk('RIFF', Buffer.from('BSLT'), jsonChunk, ...wavChunks);
}

export function decodeSceneFile(file: Buffer): SceneFileContents {
    const bodies: Buffer[] = [];
    for (let offset = RIFF_HEADER_BYTES; offset < file.length;) {
        const size = file.readUInt32LE(offset + 4);
        offset += CHUNK_HEADER_BYTES;
        bodies.push(file.subarray(offset, offset + size));
        offset += size + (size % 2);
    }
    const [json, ...entries] = bodies;
    const wavFiles = entries.map((entry) => entry.subarray(DIGEST_BYTES));
    return { document: JSON.parse(json.toString()), wavFiles };
}

/** A small scene named "Every Field", which uses every field of format version 1. */
export function readVersion1Fixture(): SceneFileContents {
    return decodeSceneFile(readFileSync(VERSION_1_PATH));
}
