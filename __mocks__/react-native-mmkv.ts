/** Jest uses this in place of the native module, in every test. */
export function createMMKV() {
    const values = new Map<string, string>();
    return {
        getString: (key: string) => values.get(key),
        set: (key: string, value: string) => void values.set(key, value),
    };
}
