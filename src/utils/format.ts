const BYTES_PER_KILOBYTE = 1000;

export function formatByteCount(byteCount: number): string {
    const kilobytes = byteCount / BYTES_PER_KILOBYTE;
    const megabytes = kilobytes / BYTES_PER_KILOBYTE;
    if (megabytes < 1) return `${Math.ceil(kilobytes)} kB`;
    if (megabytes < BYTES_PER_KILOBYTE) return `${megabytes.toFixed(1)} MB`;
    return `${(megabytes / BYTES_PER_KILOBYTE).toFixed(2)} GB`;
}

/** `m:ss`, or `h:mm:ss` from an hour. */
export function formatClockTime(totalSeconds: number): string {
    const wholeSeconds = Math.floor(totalSeconds);
    const hours = Math.floor(wholeSeconds / 3600);
    const minutes = String(Math.floor(wholeSeconds / 60) % 60);
    const seconds = String(wholeSeconds % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** A sound's length, in the unit that suits it. */
export function formatDuration(seconds: number): string {
    if (seconds < 1) return `${Math.round(seconds * 1000)} ms`;
    return seconds < 60 ? `${seconds.toFixed(1)} s` : formatClockTime(seconds);
}

/** "1 bar", "2 bars". */
export function formatCount(count: number, singularNoun: string): string {
    return `${Number(count.toFixed(2))} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** A number with its sign, using a true minus. */
export function formatSigned(value: number, fractionDigits = 0): string {
    const magnitude = Math.abs(value).toFixed(fractionDigits);
    if (Number(magnitude) === 0) return magnitude;
    return `${value > 0 ? '+' : '−'}${magnitude}`;
}
