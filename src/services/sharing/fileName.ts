// Path separators, characters that Windows, URIs or shells treat specially, control characters,
// and the bidirectional marks that can disguise an extension.
const UNSAFE_CHARACTERS =
    /[/\\:*?"<>|#%\u0000-\u001f\u007f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
/** At four bytes each, this leaves room for an extension within the usual 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;

/** Turns a user's text into one path segment that is valid on every system. */
export function createSafeFileName(text: string, extension: string): string {
    const singleLine = text.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
    const baseName = Array.from(singleLine)
        .filter((codePoint) => !LONE_SURROGATE.test(codePoint))
        .slice(0, MAX_CODE_POINT_COUNT)
        .join('')
        .replace(/^[ .]+|[ .]+$/g, '')
        .replace(WINDOWS_DEVICE_NAME, '$1_');
    return `${baseName || 'Untitled'}.${extension}`;
}

/** Numbers `fileName` if it is among `usedNames`. Case is ignored, as on shared storage. */
export function findUnusedFileName(fileName: string, usedNames: string[]): string {
    const lowercaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
    let candidate = fileName;
    for (let number = 2; lowercaseNames.has(candidate.toLowerCase()); number++) {
        candidate = fileName.replace(/(\.[^.]*)?$/, ` ${number}$1`);
    }
    return candidate;
}
