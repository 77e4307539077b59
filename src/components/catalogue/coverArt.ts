import { PAD_COLORS, type PadColor } from '@/music/pad';
import { PAD_INDEXES } from '@/music/padMask';

/** 32-bit FNV-1a. */
function hashText(text: string): number {
    let hash = 0x811c9dc5;
    for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
    return hash >>> 0;
}

/** The list carries no artwork, so each key gets its own pattern in two neighbouring colours. */
export function createCoverPads(remoteKey: string): ({ color: PadColor } | null)[] {
    const hash = hashText(remoteKey);
    return PAD_INDEXES.map((padIndex) => {
        const padBits = (hash >>> (2 * padIndex)) & 3;
        const color = PAD_COLORS[(hash + (padBits === 3 ? 1 : 0)) % PAD_COLORS.length];
        return padBits === 0 ? null : { color };
    });
}
