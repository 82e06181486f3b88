import { updatePreferences } from '@shared/config/preference-store';
import { enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { refreshMe } from '@shared/lib/session/membership';
import { signOut } from '@shared/lib/session/session';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiError, RawResponse } from '../test/fake-api';
import { createTestId } from '../test/fake-session';
import { advanceTime, renderApp } from '../test/render-app';
import { renderScreen } from '../test/render-screen';
import { fillField, pressButton } from '../test/user-actions';
import { enqueueCheckIn, enqueueSupportRequest } from '../test/wellbeing-fixtures';
import { SettingsScreen } from './settings/SettingsScreen';

jest.mock('expo-video', () => ({}));

const REMOVAL = createApiError('user_removed');
const ORGANISATION_DELETION = new RawResponse(401, {
    code: 'user_removed',
    message: '',
    reason: 'organisation_deleted',
});

async function endSessionWith(api, getMe) {
    api.setResponses({ getMe });
    await act(() => refreshMe());
    await advanceTime(1000);
}

beforeEach(() => updatePreferences({ language: 'system' }));

describe('a session that the server ends', () => {
    it.each([
        ['removal', REMOVAL],
        ['deletion of the organisation', ORGANISATION_DELETION],
    ])(
        'says after a %s that an unsent request reached nobody, and lists the crisis lines',
        async (_cause, response) => {
            const { api } = await renderApp();
            await act(() => enqueueSupportRequest());

            await endSessionWith(api, response);

            expect(screen.getByText(/It reached nobody/)).toBeOnTheScreen();
            expect(screen.getByRole('button', { name: /^Call Emergency services/ })).toBeOnTheScreen();
        }
    );

    it('says that an unsent reply reached nobody, and lists the crisis lines', async () => {
        const { api } = await renderApp();
        const reply = { params: { id: createTestId(2) }, body: { localId: 'reply', text: 'It is getting worse.' } };
        await act(() => enqueueItem('authorReply', reply));

        await endSessionWith(api, REMOVAL);

        expect(screen.getByText("Your message wasn't sent")).toBeOnTheScreen();
        expect(screen.getByText(/It reached nobody/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /^Call Emergency services/ })).toBeOnTheScreen();
    });

    it('mentions no request when only a check-in was unsent', async () => {
        const { api } = await renderApp();
        await act(() => enqueueCheckIn());

        await endSessionWith(api, REMOVAL);

        expect(screen.getByText("You're no longer a member")).toBeOnTheScreen();
        expect(screen.queryByText(/It reached nobody/)).toBeNull();
    });

    it('tells an employee that the organisation was deleted', async () => {
        const { api } = await renderApp();

        await endSessionWith(api, ORGANISATION_DELETION);

        expect(screen.getByText('Your organisation has been deleted')).toBeOnTheScreen();
    });

    it('tells the owner that the organisation was deleted', async () => {
        await renderApp({ role: 'owner', responses: { deleteOrganisation: undefined } });
        for (const name of ['Settings', /Delete my account/, 'Delete the organisation']) {
            await pressButton(name);
            await advanceTime(1000);
        }

        await fillField(/to confirm/, 'Example Ltd');
        await pressButton(/^Delete/);
        await advanceTime(1000);

        expect(screen.getByText('Your organisation has been deleted')).toBeOnTheScreen();
    });
});

describe('a shared phone', () => {
    it("dismisses an administrator's notifications at sign-out", async () => {
        const { services } = await renderApp({ role: 'admin' });
        expect(services.notifications.dismissAll).not.toHaveBeenCalled();

        await act(() => signOut());
        await advanceTime(1000);

        expect(services.notifications.dismissAll).toHaveBeenCalled();
    });

    it("does not change a member's e-mail language to the phone's", async () => {
        updatePreferences({ language: 'de' });

        const { api } = await renderApp({ user: { language: 'es' } });

        expect(api.getRequests('updateMe')).toEqual([]);
    });

    it("names the e-mail language in Settings when it differs from the app's", async () => {
        await renderScreen(SettingsScreen, { user: { language: 'es' } });

        expect(screen.getByText(/Your e-mails and exports are in Español/)).toBeOnTheScreen();
    });

    it('changes the e-mail language when the member chooses a language', async () => {
        const { api } = await renderScreen(SettingsScreen, { user: { language: 'es' } });

        await pressButton(/Language/);
        await fireEvent.press(screen.getByRole('radio', { name: 'English' }));
        await advanceTime(1000);

        expect(api.getRequests('updateMe')).toMatchObject([{ body: { language: 'en' } }]);
    });
});
