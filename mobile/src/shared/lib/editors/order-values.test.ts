import { alignOrderValues } from './order-values';

const createValues = (...itemIds) => ({ groups: [{ id: 'group', itemIds }] });

test('keeps the edited order around an added item', () => {
    expect(alignOrderValues(createValues('b', 'a'), createValues('a', 'added', 'b'))).toEqual(
        createValues('b', 'added', 'a')
    );
});

test('omits a removed item', () => {
    expect(alignOrderValues(createValues('b', 'removed', 'a'), createValues('a', 'b'))).toEqual(createValues('b', 'a'));
});
