/** Lower-cases `text`, and removes its diacritics and word separators. */
export function normaliseSearchText(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036F]/g, '')
        .replace(/[\s_/-]+/g, ' ')
        .trim()
        .toLowerCase();
}

/** True when `text` contains every word of `searchText`, in any order. */
export function matchesSearchText(text: string, searchText: string): boolean {
    const normalisedText = normaliseSearchText(text);
    return normaliseSearchText(searchText)
        .split(' ')
        .every(word => normalisedText.includes(word));
}

/** Sorts the items whose name starts with `searchText` first, and each group alphabetically. */
export function sortSearchResults<Item>(items: Item[], getName: (item: Item) => string, searchText: string): Item[] {
    const prefix = normaliseSearchText(searchText);
    return items
        .map(item => {
            const name = normaliseSearchText(getName(item));
            return { item, name, rank: name.startsWith(prefix) ? 0 : 1 };
        })
        .sort((first, second) => first.rank - second.rank || (first.name < second.name ? -1 : 1))
        .map(({ item }) => item);
}
