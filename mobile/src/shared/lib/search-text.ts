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
