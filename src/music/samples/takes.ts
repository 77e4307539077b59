export const LOOP_TAKE_BARS = [1, 2, 4, 8] as const;

/** "Take 3", if "Take 2" has the highest number among `existingNames`. */
export function createNumberedName(prefix: string, existingNames: string[]): string {
    const pattern = new RegExp(`^${prefix} (\\d{1,6})$`);
    const getNumber = (name: string) => Number(pattern.exec(name)?.[1] ?? 0);
    const highestNumber = existingNames.reduce(
        (highest, name) => Math.max(highest, getNumber(name)),
        0,
    );
    return `${prefix} ${highestNumber + 1}`;
}
