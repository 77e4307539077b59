function foldText(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();
}

/** The items whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery<T>(items: T[], query: string, getText: (item: T) => string): T[] {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    return items.filter((item) => {
        const text = foldText(getText(item));
        return words.every((word) => text.includes(word));
    });
}
