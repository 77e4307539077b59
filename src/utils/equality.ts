function isObject(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null;
}

/** For JSON-like values. It skips the parts that they share, so immutable versions compare fast. */
export function areDeepEqual(a: unknown, b: unknown): boolean {
    if (a === b) return true;
    if (!isObject(a) || !isObject(b)) return false;
    const keys = Object.keys(a);
    return (
        keys.length === Object.keys(b).length && keys.every((key) => areDeepEqual(a[key], b[key]))
    );
}
