import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { NetworkError } from '@shared/api/errors';
import { useSessionStore } from '@shared/lib/session/session-store';
import { createApiError } from '../../test/fake-api';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { CodeEntryScreen } from './CodeEntryScreen';
import { InviteEntryScreen } from './InviteEntryScreen';
import { SignInScreen } from './SignInScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const email = 'employee1@example.com';
const invite = { inviteCode: 'ABCD2345', displayName: 'Employee 1' };
const session = { token: 'new-token', user: null };

describe('SignIn', () => {
    const renderSignIn = (options = {}) => renderScreen(SignInScreen, { role: 'signedOut', ...options });

    it('opens code entry with the normalised address', async () => {
        const { navigatedRoutes } = await renderSignIn({ responses: { requestCode: undefined } });
        await fillField('Work e-mail', ' Employee 1 <Employee1@Example.com> ');
        await pressButton('Send me a code');
        expect(navigatedRoutes).toEqual([{ name: 'CodeEntry', params: { email } }]);
    });

    it('shows an error by a malformed address and sends nothing', async () => {
        const { api } = await renderSignIn();
        await fillField('Work e-mail', 'employee1');
        await pressButton('Send me a code');
        expect(screen.getByRole('alert')).toHaveTextContent('Enter an e-mail address like name@example.com.');
        expect(api.getRequests('requestCode')).toEqual([]);
    });

    it('keeps the address when the API is unreachable', async () => {
        await renderSignIn();
        await fillField('Work e-mail', email);
        await pressButton('Send me a code');
        expect(screen.getByText(/couldn't reach Nookwell/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(email);
    });

    it('shows the unsent item count after an expired session', async () => {
        await renderSignIn({
            beforeRender: () => useSessionStore.setState({ endReason: 'expired', unsentItemCount: 2 }),
        });
        expect(screen.getByText(/2 items haven't been sent yet/)).toBeOnTheScreen();
    });

    it('opens the privacy policy of the build', async () => {
        process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = 'https://example.com/privacy';
        const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
        await renderSignIn();
        await pressButton('Privacy policy');
        expect(openUrl).toHaveBeenCalledWith('https://example.com/privacy');
    });

    it('links to the crisis lines', async () => {
        const { navigatedRoutes } = await renderSignIn();
        await pressButton('Need to talk to someone now?');
        expect(navigatedRoutes).toEqual([{ name: 'CrisisLines' }]);
    });
});

describe('CodeEntry', () => {
    const renderCodeEntry = (responses, params = {}) =>
        renderScreen(CodeEntryScreen, { role: 'signedOut', params: { email, ...params }, responses });

    it('starts the session on the sixth digit', async () => {
        await renderCodeEntry({ verifyCode: session });
        await fillField('6-digit code', '012345');
        expect(useSessionStore.getState().token).toBe('new-token');
    });

    it('verifies the code from the clipboard', async () => {
        getStringAsync.mockResolvedValue('Your code is 012 345');
        const { api } = await renderCodeEntry({ verifyCode: session });
        await pressButton('Paste code');
        expect(api.getRequests('verifyCode')).toMatchObject([{ body: { email, code: '012345' } }]);
    });

    it('shows an error for a wrong code', async () => {
        await renderCodeEntry({ verifyCode: createApiError('invalid_code') });
        await fillField('6-digit code', '012345');
        expect(screen.getByRole('alert')).toHaveTextContent(/That code didn't work/);
    });

    it('clears the field after a wrong code', async () => {
        await renderCodeEntry({ verifyCode: createApiError('invalid_code') });
        await fillField('6-digit code', '012345');
        expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    });

    it('keeps the code when the API is unreachable', async () => {
        await renderCodeEntry({ verifyCode: new NetworkError() });
        await fillField('6-digit code', '012345');
        await screen.findByText(/couldn't reach Nookwell/);
        expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('012345');
    });

    it('offers a new code at once when the code has expired', async () => {
        await renderCodeEntry({ verifyCode: createApiError('code_expired'), requestCode: undefined });
        await fillField('6-digit code', '012345');
        expect(screen.getByRole('alert')).toHaveTextContent(/Send a new code to continue/);
        await pressButton('Send a new code');
        expect(screen.queryByText(/no longer works/)).toBeNull();
    });

    it('verifies a code typed in Arabic-Indic digits', async () => {
        const { api } = await renderCodeEntry({ verifyCode: session });
        await fillField('6-digit code', '٠١٢٣٤٥');
        expect(api.getRequests('verifyCode')).toMatchObject([{ body: { code: '012345' } }]);
    });

    it('keeps the caret, without which Android offers no paste', async () => {
        await renderCodeEntry({});
        expect(screen.getByLabelText('6-digit code')).not.toHaveProp('caretHidden', true);
    });

    it('says what to do when the address belongs to another organisation', async () => {
        await renderCodeEntry({ verifyCode: createApiError('already_member') }, { invite });
        await fillField('6-digit code', '012345');
        expect(screen.getByText(/To move, sign in, delete your account in Settings/)).toBeOnTheScreen();
    });

    it('reuses the code without the invite after the invite is rejected', async () => {
        const verifyCode = ({ body }) => (body.inviteCode ? createApiError('invite_invalid') : session);
        await renderCodeEntry({ verifyCode }, { invite });
        await fillField('6-digit code', '012345');
        expect(screen.getByText('Invite no longer valid')).toBeOnTheScreen();
        await pressButton('Sign in without the invite');
        expect(useSessionStore.getState()).toMatchObject({ token: 'new-token', hasJustJoined: false });
    });

    it('disables resending during the cooldown', async () => {
        await renderCodeEntry({});
        expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
    });
});

describe('InviteEntry', () => {
    it('passes the invite of the link to code entry', async () => {
        const { navigatedRoutes } = await renderScreen(InviteEntryScreen, {
            role: 'signedOut',
            params: { inviteCode: 'abcd-2345' },
            responses: { requestCode: undefined },
        });
        await fillField('Work e-mail', email);
        await fillField('Your name', 'Employee 1');
        await pressButton('Send me a code');
        expect(navigatedRoutes).toEqual([{ name: 'CodeEntry', params: { email, invite } }]);
    });

    it('names the format of a malformed invite code', async () => {
        await renderScreen(InviteEntryScreen, { role: 'signedOut' });
        await fillField('Invite code', 'ABC');
        await pressButton('Send me a code');
        expect(screen.getByText('An invite code has 8 letters and numbers.')).toBeOnTheScreen();
    });
});
