import { useState } from 'react';

/**
 * Applies an unsaved order to `savedItems`. Items that a refetch adds are appended and those that it removes are
 * omitted, so the order stays valid after another administrator's change.
 */
export function usePendingOrder<Item extends { id: string }>(savedItems: readonly Item[]) {
    const [pendingIds, setPendingIds] = useState<string[]>([]);
    const indexById = new Map(pendingIds.map((id, index) => [id, index]));
    const getIndex = (item: Item) => indexById.get(item.id) ?? pendingIds.length;
    const items = [
        ...savedItems.filter(item => indexById.has(item.id)).sort((a, b) => getIndex(a) - getIndex(b)),
        ...savedItems.filter(item => !indexById.has(item.id)),
    ];
    return {
        items,
        isDirty: items.some((item, index) => item !== savedItems[index]),
        setItems: (orderedItems: readonly Item[]) => setPendingIds(orderedItems.map(item => item.id)),
    };
}
