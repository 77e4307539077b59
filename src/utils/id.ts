/** A unique, lowercase id that is safe as a file name. Not for secrets. */
export function createId(): string {
    return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 12)}`;
}
