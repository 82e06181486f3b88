import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPage } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { pressButton } from '../../test/user-actions';
import { SettingsScreen } from '../settings/SettingsScreen';
import { MemberInviteScreen } from './MemberInviteScreen';

const invite = {
    code: 'ABCD2345',
    role: 'employee',
    organisationName: 'Other Ltd',
    inviterEmail: 'owner@example.org',
    expiresAt: '2100-01-01T00:00:00.000Z',
};

describe('MemberInvite', () => {
    const renderInvite = (role, invites) =>
        renderScreen(MemberInviteScreen, {
            role,
            params: { inviteCode: invite.code },
            responses: { listReceivedInvites: createPage(invites) },
        });

    it("says how to accept another organisation's invite", async () => {
        await renderInvite('employee', [invite]);
        expect(await screen.findByText(/Delete your account in Settings/)).toBeOnTheScreen();
    });

    it('tells an owner to transfer ownership first', async () => {
        await renderInvite('owner', [invite]);
        expect(await screen.findByText(/Transfer ownership/)).toBeOnTheScreen();
    });

    it('says that the member is already in when the invite is used', async () => {
        await renderInvite('employee', []);
        expect(await screen.findByText(/You're already in/)).toBeOnTheScreen();
    });
});

it('opens the privacy policy from Settings', async () => {
    process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = 'https://example.com/p';
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderScreen(SettingsScreen);
    await pressButton(/Privacy policy/);
    expect(openUrl).toHaveBeenCalledWith('https://example.com/p');
});
