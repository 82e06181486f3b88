import { mergeEdits } from './merge-edits';

const FIRST = { id: 'first', label: 'First', note: '' };
const SECOND = { id: 'second', label: 'Second', note: '' };

function mergeLists(localItems, remoteItems) {
    const { values, conflicts } = mergeEdits({
        base: { items: [FIRST, SECOND] },
        local: { items: localItems },
        remote: { items: remoteItems },
    });
    return { items: values.items, conflictFields: conflicts.map(conflict => conflict.fieldName) };
}

test('reports no conflict for the same change on both sides', () => {
    expect(mergeEdits({ base: { title: 'Old' }, local: { title: 'New ' }, remote: { title: 'New' } })).toEqual({
        values: { title: 'New' },
        conflicts: [],
    });
});

test('treats a list of plain values as one field', () => {
    const { conflicts } = mergeEdits({ base: { days: [1] }, local: { days: [1, 2] }, remote: { days: [] } });

    expect(conflicts).toMatchObject([{ fieldName: 'days', local: [1, 2], remote: [] }]);
});

test('merges different fields of one item', () => {
    expect(mergeLists([{ ...FIRST, label: 'Local' }, SECOND], [{ ...FIRST, note: 'Remote' }, SECOND])).toEqual({
        items: [{ id: 'first', label: 'Local', note: 'Remote' }, SECOND],
        conflictFields: [],
    });
});

test('applies an edit to an item that the other side has moved', () => {
    const editedItem = { ...FIRST, label: 'Local' };

    expect(mergeLists([editedItem, SECOND], [SECOND, FIRST])).toEqual({
        items: [SECOND, editedItem],
        conflictFields: [],
    });
});

test('keeps a new item beside an edit of the other side', () => {
    const [newItem, editedItem] = [{ label: 'New' }, { ...SECOND, label: 'Remote' }];

    expect(mergeLists([FIRST, SECOND, newItem], [FIRST, editedItem]).items).toEqual([FIRST, editedItem, newItem]);
});

test('reports a conflict when one side edits an item that the other removes', () => {
    expect(mergeLists([FIRST, { ...SECOND, label: 'Local' }], [FIRST]).conflictFields).toEqual(['items']);
});

test('reports a conflict when both sides add an item', () => {
    const remoteItems = [FIRST, SECOND, { id: 'third', label: 'Remote' }];

    expect(mergeLists([FIRST, SECOND, { label: 'Local' }], remoteItems).conflictFields).toEqual(['items']);
});

test('keeps the order of the side that has swapped two items with equal fields', () => {
    const twin = { ...FIRST, id: 'twin' };
    const versions = {
        base: { items: [FIRST, twin] },
        local: { items: [twin, FIRST] },
        remote: { items: [FIRST, twin] },
    };

    expect(mergeEdits(versions).values.items).toEqual([twin, FIRST]);
});
