import { act, renderHook } from '@testing-library/react-native';
import * as z from 'zod';
import { useSchemaForm } from './use-schema-form';

async function getFieldMessage(schema, value, formatMessages = {}) {
    const { result } = await renderHook(() => useSchemaForm(schema, { field: value }, formatMessages));
    const handleInvalid = jest.fn();
    await act(() => result.current.handleSubmit(jest.fn(), handleInvalid)());
    return handleInvalid.mock.calls[0][0].field.message;
}

it.each([
    ['Please fill this in.', z.string().trim().min(1), '  '],
    ['Use 1,000 characters or fewer.', z.string().max(1000), 'a'.repeat(1001)],
    ['Enter 1 or more.', z.int().min(1), 0],
    ['Enter a whole number.', z.int(), 1.5],
    ['You need at least 2.', z.array(z.string()).min(2), ['a']],
    ["That doesn't look right. Please check it.", z.string().regex(/^\d$/, 'field must be a digit'), 'a'],
])('shows "%s"', async (expectedMessage, field, value) => {
    expect(await getFieldMessage(z.object({ field }), value)).toBe(expectedMessage);
});

it('asks for a blank field that a refinement of its parent requires', async () => {
    const schema = z.object({ field: z.string() }).refine(({ field }) => field !== '', { path: ['field'] });
    expect(await getFieldMessage(schema, '')).toBe('Please fill this in.');
});

it("uses the caller's message for a failed pattern", async () => {
    const schema = z.object({ field: z.string().regex(/^\d$/) });
    expect(await getFieldMessage(schema, 'a', { field: 'Enter one digit.' })).toBe('Enter one digit.');
});
