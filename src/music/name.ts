import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;

export const nameSchema = z.string().max(MAX_NAME_LENGTH);

/** Makes typed text or a file name a single line within MAX_NAME_LENGTH. */
export function normalizeName(text: string): string {
    const singleLine = text.normalize('NFC').replace(/[\s\u0000-\u001f]+/g, ' ');
    const truncated = singleLine.trim().slice(0, MAX_NAME_LENGTH);
    // Truncation can split a surrogate pair.
    return truncated.replace(/[\ud800-\udbff]$/, '').trimEnd();
}
