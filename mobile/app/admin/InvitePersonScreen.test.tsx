import { screen } from '@testing-library/react-native';
import { createInvite } from '../../test/administration-fixtures';
import { createApiError } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { InvitePersonScreen } from './InvitePersonScreen';

async function sendInvite(email, { response = createInvite(1), params = undefined } = {}) {
    const result = await renderScreen(InvitePersonScreen, {
        role: 'admin',
        params,
        responses: { createInvite: response },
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
