import { updatePreferences } from '@shared/config/preference-store';
import { createLocalId } from '@shared/lib/local-id';
import { getCreationTimestamp, enqueueItem } from '@shared/lib/offline-queue/offline-queue';
import { useSessionStore } from '@shared/lib/session/session-store';
import { fireEvent, screen } from '@testing-library/react-native';
import { createApiError } from '../../test/fake-api';
import { createMembership } from '../../test/fake-session';
import { flushPendingUpdates, renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeleteDataScreen } from './DeleteDataScreen';
import { SettingsScreen } from './SettingsScreen';

const CONFIRMATION_LABEL = 'Type “delete” to confirm';

function createOrganisationWithSchedule(timezone) {
    return { checkInSchedule: { enabled: true, time: '09:00', weekdays: [1, 2, 3, 4, 5], timezone } };
}

beforeEach(() => updatePreferences({ language: 'system', theme: 'system' }));

describe('Settings', () => {
    it("shows no local time in the organisation's time zone", async () => {
        const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
        await renderScreen(SettingsScreen, { organisation: createOrganisationWithSchedule(timeZone) });
        expect(screen.getByText('Reminder at 09:00')).toBeOnTheScreen();
        expect(screen.queryByText(/for you/)).toBeNull();
    });

    it('adds the local time in another time zone', async () => {
        await renderScreen(SettingsScreen, { organisation: createOrganisationWithSchedule('Pacific/Marquesas') });
        expect(screen.getByText(/Marquesas time, which is \d\d:\d\d for you/)).toBeOnTheScreen();
    });

    it('mutes the reminder without a connection', async () => {
        await renderScreen(SettingsScreen, { organisation: createOrganisationWithSchedule('UTC'), isOnline: false });
        await fireEvent.press(screen.getByRole('switch', { name: 'Mute the reminder' }));
        await flushPendingUpdates();
        expect(screen.getByRole('switch', { name: 'Mute the reminder' })).toBeChecked();
    });

    it('applies a language change immediately', async () => {
        await renderScreen(SettingsScreen);
        await pressButton(/Language/);
        await fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
        await flushPendingUpdates();
        expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
    });

    it('shows the new display name after saving', async () => {
        const { api } = await renderScreen(SettingsScreen);
        const renamedMe = createMembership({ displayName: 'Employee 2' });
        api.setResponses({ updateMe: renamedMe.user, getMe: renamedMe });
        await pressButton(/Change your name/);
        await fillField('Your name', 'Employee 2');
        await pressButton('Save');
        expect(screen.getByText('Employee 2')).toBeOnTheScreen();
        expect(api.getRequests('updateMe')).toMatchObject([{ body: { displayName: 'Employee 2' } }]);
    });

    it('changes the display name without a connection', async () => {
        await renderScreen(SettingsScreen, { isOnline: false });
        await pressButton(/Change your name/);
        await fillField('Your name', 'Employee 2');
        await pressButton('Save');
        expect(screen.getByText('Employee 2')).toBeOnTheScreen();
    });

    it('restores the display name when the server rejects the new one', async () => {
        const { api } = await renderScreen(SettingsScreen, {
            responses: { updateMe: createApiError('invalid_request') },
        });
        await pressButton(/Change your name/);
        await fillField('Your name', 'Employee 2');
        await pressButton('Save');
        expect(screen.getByText('Employee 1')).toBeOnTheScreen();
        expect(api.getRequests('updateMe')).toMatchObject([{ body: { displayName: 'Employee 2' } }]);
        expect(screen.queryByText('Employee 2')).toBeNull();
    });

    it('warns about an unsent support request before signing out', async () => {
        const body = { category: 'other', urgency: 'urgent' };
        const { services } = await renderScreen(SettingsScreen, {
            beforeRender: () =>
                enqueueItem('supportRequest', {
                    body: { localId: createLocalId(), createdAt: getCreationTimestamp(), ...body },
                }),
        });
        services.dialog.confirm.mockResolvedValue(false);
        await pressButton(/Sign out/);
        expect(services.dialog.confirm.mock.calls[0][0].message).toMatch(/request for support hasn't reached anyone/);
        expect(useSessionStore.getState().status).toBe('member');
    });

    it('signs out after a confirmation', async () => {
        const { services } = await renderScreen(SettingsScreen);
        await pressButton(/Sign out/);
        expect(useSessionStore.getState().status).toBe('signedOut');
        expect(services.dialog.confirm).toHaveBeenCalledTimes(1);
    });

    it('shares the downloaded data as a JSON file', async () => {
        const { services } = await renderScreen(SettingsScreen, { responses: { downloadMyData: Buffer.from('{}') } });
        await pressButton(/Download my data/);
        expect(services.files.shareFile).toHaveBeenCalledWith(
            expect.objectContaining({ mimeType: 'application/json' })
        );
    });
});

describe('DeleteData', () => {
    it('disables the button until the phrase is typed', async () => {
        await renderScreen(DeleteDataScreen);
        await fillField(CONFIRMATION_LABEL, 'delet');
        expect(screen.getByRole('button', { name: 'Delete my data' })).toBeDisabled();
    });

    it('accepts the phrase in any case and with a trailing space', async () => {
        const { api } = await renderScreen(DeleteDataScreen, { responses: { deleteMyData: undefined } });
        await fillField(CONFIRMATION_LABEL, 'Delete ');
        await pressButton('Delete my data');
        expect(screen.getByText('Your data has been deleted')).toBeOnTheScreen();
        expect(api.getRequests('deleteMyData')).toHaveLength(1);
    });

    it('shows a failed deletion', async () => {
        await renderScreen(DeleteDataScreen);
        await fillField(CONFIRMATION_LABEL, 'delete');
        await pressButton('Delete my data');
        expect(screen.getByText(/couldn't reach Nookwell/)).toBeOnTheScreen();
    });
});

describe('DeleteAccount', () => {
    it('ends the session after the deletion', async () => {
        const { api } = await renderScreen(DeleteAccountScreen, { responses: { deleteAccount: undefined } });
        await fillField(CONFIRMATION_LABEL, 'delete');
        await pressButton('Delete my account');
        expect(useSessionStore.getState().status).toBe('signedOut');
        expect(api.getRequests('deleteAccount')).toHaveLength(1);
    });

    it('tells the owner to transfer ownership first', async () => {
        await renderScreen(DeleteAccountScreen, { role: 'owner' });
        expect(screen.getByText('Transfer ownership first')).toBeOnTheScreen();
        expect(screen.queryByLabelText(CONFIRMATION_LABEL)).toBeNull();
    });
});
