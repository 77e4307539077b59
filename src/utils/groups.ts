/** Consecutive groups of `groupSize` items. The last may be shorter. */
export function splitIntoGroups<Item>(items: readonly Item[], groupSize: number): Item[][] {
    return Array.from({ length: Math.ceil(items.length / groupSize) }, (_, groupIndex) =>
        items.slice(groupIndex * groupSize, (groupIndex + 1) * groupSize),
    );
}
