import { fireEvent, screen } from '@testing-library/react-native';
import { createInvite } from '../../test/administration-fixtures';
import { createApiError } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { InvitePersonScreen } from './InvitePersonScreen';

async function sendInvite(email, { response = createInvite(1), params = undefined, leavers = [] } = {}) {
    const result = await renderScreen(InvitePersonScreen, {
        role: 'admin',
        params,
        responses: { listLeavers: { items: leavers, nextCursor: null }, createInvite: response },
    });
    await fillField('E-mail address', email);
    await pressButton('Send invite');
    return result;
}

test('invites the normalised address as an employee', async () => {
    const { api } = await sendInvite(' Invited 1 <Invited1@Example.com> ');

    expect(api.getRequests('createInvite')).toMatchObject([
        { body: { email: 'invited1@example.com', role: 'employee' } },
    ]);
});

test('shows the code of the new invite', async () => {
    await sendInvite('invited1@example.com');

    expect(screen.getByText('ABCD 2345')).toBeOnTheScreen();
});

test('preselects the role of the route', async () => {
    const { api } = await sendInvite('invited1@example.com', { params: { role: 'admin' } });

    expect(api.getRequests('createInvite')).toMatchObject([{ body: { role: 'admin' } }]);
});

test('rejects an invalid address', async () => {
    const { api } = await sendInvite('invited1');

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(api.getRequests('createInvite')).toEqual([]);
});

test("keeps a member's address and shows the error by the field", async () => {
    await sendInvite('employee1@example.com', { response: createApiError('already_member') });

    expect(screen.getByText('This address already belongs to a member.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('employee1@example.com');
});

describe("a removed person's address", () => {
    const leaver = {
        id: '0190a000-0000-7000-8000-000000000001',
        displayName: 'Anna',
        removedAt: '2026-03-02T10:00:00Z',
    };

    test('is not invited until the administrator says who it is for', async () => {
        const { api } = await sendInvite('anna@example.com', { leavers: [leaver] });

        expect(screen.getByRole('button', { name: 'Invite this person' })).toBeDisabled();
        expect(api.getRequests('createInvite')).toEqual([]);
    });

    test.each([
        [/^Anna, coming back/, leaver.id],
        [/^Someone new/, null],
    ])('is invited with the answer %s', async (name, returningUserId) => {
        const { api } = await sendInvite('anna@example.com', { leavers: [leaver] });

        await fireEvent.press(screen.getByRole('radio', { name }));
        await pressButton('Invite this person');

        expect(api.getRequests('createInvite')).toMatchObject([
            { body: { email: 'anna@example.com', returningUserId } },
        ]);
    });

    test('is asked about again after a failed invite', async () => {
        await sendInvite('anna@example.com', { leavers: [leaver], response: createApiError('rate_limited') });
        await fireEvent.press(screen.getByRole('radio', { name: /^Anna, coming back/ }));
        await pressButton('Invite this person');

        await pressButton('Send invite');

        expect(screen.getByRole('radio', { name: /^Anna, coming back/ })).not.toBeChecked();
    });
});
