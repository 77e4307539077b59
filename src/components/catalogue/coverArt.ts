import { PAD_COLORS } from '@/music/pad';
import { PAD_INDEXES } from '@/music/padMask';

/** Coprime with the number of colours, so that neighbours differ and every colour is used. */
const COLOR_STRIDE = 7;

/** 32-bit FNV-1a. */
function hashText(text: string): number {
    let hash = 0x811c9dc5;
    for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
    return hash >>> 0;
}

/** The list carries no artwork, so a key gives a pattern and a list index gives two colours. */
export function createCoverPads(remoteKey: string, listIndex: number) {
    const hash = hashText(remoteKey);
    return PAD_INDEXES.map((padIndex) => {
        const padBits = (hash >>> (2 * padIndex)) & 3;
        const colorIndex = listIndex * COLOR_STRIDE + (padBits === 3 ? 1 : 0);
        return padBits === 0 ? null : { color: PAD_COLORS[colorIndex % PAD_COLORS.length] };
    });
}
