export function isObject(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Deep equality that ignores what a save changes: the space around a text, and the `id` that a new item receives. */
export function isSameValue(first: unknown, second: unknown): boolean {
    if (typeof first === 'string' && typeof second === 'string') return first.trim() === second.trim();
    if (Array.isArray(first) && Array.isArray(second)) {
        return first.length === second.length && first.every((item, index) => isSameValue(item, second[index]));
    }
    if (!isObject(first) || !isObject(second)) return first === second;

    const isNewItem = first.id === undefined || second.id === undefined;
    const keys = Object.keys({ ...first, ...second }).filter(key => key !== 'id' || !isNewItem);
    return keys.every(key => isSameValue(first[key], second[key]));
}
