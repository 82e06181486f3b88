/** Items that are ordered among themselves, such as the questions of one section. */
export interface OrderGroup {
    id: string;
    itemIds: string[];
}

export type OrderValues = { groups: OrderGroup[] };

/** `latestIds`, with those that `orderedIds` also holds in the order of `orderedIds`. The others keep their index. */
function applyOrder(orderedIds: string[], latestIds: string[]): string[] {
    const remainingIds = orderedIds.filter(id => latestIds.includes(id));
    return latestIds.map(id => (orderedIds.includes(id) ? remainingIds.shift()! : id));
}

/** Gives `values` the groups and items of `latestValues`, so that an added or removed item is no change of order. */
export function alignOrderValues(values: OrderValues, latestValues: OrderValues): OrderValues {
    const getGroupIds = ({ groups }: OrderValues) => groups.map(group => group.id);
    const getItemIds = ({ groups }: OrderValues, id: string) => groups.find(group => group.id === id)?.itemIds ?? [];
    return {
        groups: applyOrder(getGroupIds(values), getGroupIds(latestValues)).map(id => ({
            id,
            itemIds: applyOrder(getItemIds(values, id), getItemIds(latestValues, id)),
        })),
    };
}
