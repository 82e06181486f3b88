import { NetworkError } from '@shared/api/errors';
import { formatEmail } from '@shared/lib/format-email';
import { useSessionStore } from '@shared/lib/session/session-store';
import { screen } from '@testing-library/react-native';
import { createApiError, createPage } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { ChooseOrganisationScreen } from './ChooseOrganisationScreen';
import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { JoinScreen } from './JoinScreen';

const invite = {
    code: 'ABCD2345',
    role: 'employee',
    organisationName: 'Example Ltd',
    inviterEmail: 'owner@example.com',
    expiresAt: '2100-01-01T00:00:00.000Z',
};
const listReceivedInvites = createPage([invite]);

describe('ChooseOrganisation', () => {
    it('opens Join for a pending invite', async () => {
        const { navigatedRoutes } = await renderScreen(ChooseOrganisationScreen, {
            role: 'verified',
            responses: { listReceivedInvites },
        });
        await pressButton(/Example Ltd/);
        expect(navigatedRoutes).toEqual([{ name: 'Join', params: { inviteCode: invite.code } }]);
    });

    it('still offers to create an organisation when invites fail to load', async () => {
        await renderScreen(ChooseOrganisationScreen, { role: 'verified' });
        expect(screen.getByText(/couldn't check for invites/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /Create an organisation/ })).toBeEnabled();
    });
});

describe('Join', () => {
    const renderJoin = () =>
        renderScreen(JoinScreen, {
            role: 'verified',
            params: { inviteCode: invite.code },
            responses: { listReceivedInvites },
        });

    it("shows the inviter's address", async () => {
        await renderJoin();
        expect(
            await screen.findByText(`This invite is from ${formatEmail('owner@example.com')}`, { exact: false })
        ).toBeOnTheScreen();
    });

    it('becomes a member who has just joined', async () => {
        const { api, me } = await renderJoin();
        api.setResponses({ acceptInvite: me, getMe: me });
        await fillField('Your name', 'Employee 1');
        await pressButton('Join');
        expect(useSessionStore.getState()).toMatchObject({ status: 'member', hasJustJoined: true });
    });

    it('asks for a name that holds only zero-width spaces', async () => {
        const { api } = await renderJoin();
        await fillField('Your name', '\u200B\u200B');
        await pressButton('Join');
        expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
        expect(api.getRequests('acceptInvite')).toEqual([]);
    });

    it('keeps the form when the API is unreachable', async () => {
        const { api } = await renderJoin();
        api.setResponses({ acceptInvite: new NetworkError(), getMe: new NetworkError() });
        await fillField('Your name', 'Employee 1');
        await pressButton('Join');
        expect(useSessionStore.getState()).toMatchObject({ status: 'verified', hasJustJoined: false });
    });

    it('shows the specified message for an expired invite', async () => {
        const { api } = await renderJoin();
        api.setResponses({ acceptInvite: createApiError('invite_invalid') });
        await fillField('Your name', 'Employee 1');
        await pressButton('Join');
        expect(screen.getByText('Invite no longer valid')).toBeOnTheScreen();
    });
});

describe('CreateOrganisation', () => {
    async function submitOrganisation() {
        await fillField('Organisation name', 'Example Ltd');
        await fillField('Your name', 'Owner');
        await pressButton('Create organisation');
    }

    it("sends the phone's time zone and language", async () => {
        const { api } = await renderScreen(CreateOrganisationScreen, { role: 'verified' });
        await submitOrganisation();
        expect(api.getRequests('createOrganisation')[0].body).toEqual({
            name: 'Example Ltd',
            displayName: 'Owner',
            timezone: 'Europe/London',
            language: 'en',
        });
    });

    it('enters the organisation when the response to an earlier attempt was lost', async () => {
        const { api, me } = await renderScreen(CreateOrganisationScreen, { role: 'verified' });
        api.setResponses({ createOrganisation: createApiError('already_member'), getMe: me });
        await submitOrganisation();
        expect(useSessionStore.getState().status).toBe('member');
    });

    describe('when the server forbids it', () => {
        const responses = { createOrganisation: createApiError('organisation_creation_forbidden') };
        const renderForbidden = () => renderScreen(CreateOrganisationScreen, { role: 'verified', responses });

        it('says to ask for an invite', async () => {
            await renderForbidden();
            await submitOrganisation();
            expect(screen.getByText('Ask for an invite')).toBeOnTheScreen();
        });

        it('closes without a confirmation', async () => {
            const { services, isScreenOpen } = await renderForbidden();
            await submitOrganisation();
            await pressButton('Check for invites');
            expect(isScreenOpen()).toBe(false);
            expect(services.dialog.confirm).not.toHaveBeenCalled();
        });
    });

    it('stays open when the person keeps their edits', async () => {
        const { services, isScreenOpen } = await renderScreen(CreateOrganisationScreen, { role: 'verified' });
        services.dialog.confirm.mockResolvedValue(false);
        await fillField('Organisation name', 'Example Ltd');
        await pressButton('Back');
        expect(isScreenOpen()).toBe(true);
        expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
    });

    it('closes when the person discards their edits', async () => {
        const { services, isScreenOpen } = await renderScreen(CreateOrganisationScreen, { role: 'verified' });
        await fillField('Organisation name', 'Example Ltd');
        await pressButton('Back');
        expect(isScreenOpen()).toBe(false);
        expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
    });
});
