import { isObject, isSameValue } from './is-same-value';

export type EditSide = 'local' | 'remote';

/** `base` is what the editor opened on, `local` is its current content, and `remote` is what is stored now. */
export type EditVersions<Value> = Record<EditSide | 'base', Value>;

/** A field that both sides have changed, to different values. */
export interface FieldConflict extends Record<EditSide, unknown> {
    /** Unique within one merge. */
    key: string;
    fieldName: string;
    /** Set for a field of a list item. */
    itemId: string | undefined;
}

export type ConflictChoices = Partial<Record<FieldConflict['key'], EditSide>>;

type Fields = Record<string, unknown>;
type ResolveConflict = (conflict: FieldConflict) => EditSide;

function mapVersions<Value, Result>(
    { base, local, remote }: EditVersions<Value>,
    mapValue: (value: Value) => Result
): EditVersions<Result> {
    return { base: mapValue(base), local: mapValue(local), remote: mapValue(remote) };
}

function areItemLists(versions: EditVersions<unknown>): versions is EditVersions<Fields[]> {
    const values = Object.values(versions);
    return values.every(Array.isArray) && values.flat().every(isObject);
}

/** The side that holds the only change, or undefined for a conflict. */
function findChangedSide({ base, local, remote }: EditVersions<unknown>): EditSide | undefined {
    if (isSameValue(local, base) || isSameValue(local, remote)) return 'remote';
    return isSameValue(remote, base) ? 'local' : undefined;
}

function findItem(items: Fields[], id: unknown): Fields | undefined {
    return items.find(item => item.id === id);
}

function hasRemovedEditedItem(lists: EditVersions<Fields[]>): boolean {
    return lists.base.some(baseItem => {
        const remainingItems = [lists.local, lists.remote].flatMap(items => findItem(items, baseItem.id) ?? []);
        return remainingItems.length === 1 && !isSameValue(remainingItems[0], baseItem);
    });
}

/** One side decides which items the list has, and their order. The fields of each item are merged separately. */
function mergeItems(lists: EditVersions<Fields[]>, chooseSide: () => EditSide, resolveConflict: ResolveConflict) {
    const changedSide = hasRemovedEditedItem(lists)
        ? undefined
        : findChangedSide(mapVersions(lists, items => items.map(item => item.id)));
    return lists[changedSide ?? chooseSide()].map(item => {
        const { base, local, remote } = mapVersions(lists, items => findItem(items, item.id));
        return base && local && remote ? mergeFields({ base, local, remote }, resolveConflict, String(item.id)) : item;
    });
}

function mergeFields(records: EditVersions<Fields>, resolveConflict: ResolveConflict, itemId?: string): Fields {
    function mergeField(fieldName: string): unknown {
        const values = mapVersions(records, record => record[fieldName]);
        const { local, remote } = values;
        const key = JSON.stringify([itemId, fieldName]);
        const chooseSide = () => resolveConflict({ key, fieldName, itemId, local, remote });

        const changedSide = findChangedSide(values);
        if (changedSide) return values[changedSide];
        return areItemLists(values) ? mergeItems(values, chooseSide, resolveConflict) : values[chooseSide()];
    }
    return Object.fromEntries(Object.keys(records.remote).map(fieldName => [fieldName, mergeField(fieldName)]));
}

/**
 * A three-way merge of form values, field by field, and item by item in a list of objects with an `id`.
 * A conflict without an entry in `choices` takes the local value.
 */
export function mergeEdits<Values extends Fields>(versions: EditVersions<Values>, choices: ConflictChoices = {}) {
    const conflicts: FieldConflict[] = [];
    const values = mergeFields(versions, conflict => {
        conflicts.push(conflict);
        return choices[conflict.key] ?? 'local';
    });
    return { values: values as Values, conflicts };
}
