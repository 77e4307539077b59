export const AUDIO_DIRECTORY = 'audio';

export function getAudioPath(hash: string): string {
    return `${AUDIO_DIRECTORY}/${hash}.wav`;
}

/** Returns undefined for a file that this app did not name. */
export function parseAudioFileName(fileName: string): string | undefined {
    return /^([0-9a-f]{64})\.wav$/.exec(fileName)?.[1];
}
