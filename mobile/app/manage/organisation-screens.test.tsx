import { useSessionStore } from '@shared/lib/session/session-store';
import { screen } from '@testing-library/react-native';
import { createMembership } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton, pressChoice } from '../../test/user-actions';
import { ManageScreen } from '../tabs/ManageScreen';
import { DeleteOrganisationScreen } from './DeleteOrganisationScreen';
import { OrganisationSettingsScreen } from './OrganisationSettingsScreen';
import { ScheduleEditorScreen } from './ScheduleEditorScreen';

const { organisation } = createMembership();
const VALIDITY_LABEL = 'Days an assessment stays current';

function renderManageScreen(role, Screen, schedule = {}) {
    return renderScreen(Screen, {
        role,
        organisation: { version: 1, checkInSchedule: { ...organisation.checkInSchedule, enabled: true, ...schedule } },
        responses: { updateSchedule: organisation, updateOrganisation: organisation, deleteOrganisation: undefined },
    });
}

describe('ManageScreen', () => {
    test('opens the information pages for the owner', async () => {
        const { navigatedRoutes } = await renderManageScreen('owner', ManageScreen);
        await pressButton(/Information pages/);

        expect(navigatedRoutes).toEqual([{ name: 'InfoPages' }]);
    });

    test('shows the counts that are not 0', async () => {
        const getFollowUpCounts = { newRequestCount: 2, overdueActionCount: 6, uncheckedRiskCount: 0 };
        await renderScreen(ManageScreen, { role: 'admin', responses: { getFollowUpCounts } });

        expect(screen.getByRole('button', { name: /Actions.*2 new · 6 overdue/ })).toBeOnTheScreen();
        expect(screen.queryByText('0 waiting')).toBeNull();
    });

    test('hides the information pages from an administrator', async () => {
        await renderManageScreen('admin', ManageScreen);

        expect(screen.queryByText('Information pages')).toBeNull();
        expect(screen.getByText('Audit log')).toBeOnTheScreen();
    });
});

describe('ScheduleEditorScreen', () => {
    test('saves the time, the ISO weekdays and the time zone', async () => {
        const { api } = await renderManageScreen('admin', ScheduleEditorScreen, { weekdays: [1] });
        await fillField('Time', '08:30');
        await pressChoice('checkbox', 'Sunday');
        await pressButton(/Time zone/);
        await fillField('City or country', 'sao paulo');
        await pressChoice('radio', /Sao Paulo/);
        await pressButton('Save');

        expect(api.getRequests('updateSchedule')[0].body).toEqual({
            isLocalTime: false,
            enabled: true,
            time: '08:30',
            weekdays: [1, 7],
            timezone: 'America/Sao_Paulo',
            version: 1,
        });
    });

    test('rejects an enabled schedule without weekdays', async () => {
        const { api } = await renderManageScreen('admin', ScheduleEditorScreen, { weekdays: [1] });
        await pressChoice('checkbox', 'Monday');
        await pressButton('Save');

        expect(screen.getByText(/Choose at least one day/)).toBeOnTheScreen();
        expect(api.getRequests('updateSchedule')).toEqual([]);
    });

    test('states the weekday of the next prompt', async () => {
        await renderManageScreen('admin', ScheduleEditorScreen, { weekdays: [7] });

        expect(screen.getByText(/^Next: Sunday at/)).toBeOnTheScreen();
    });
});

describe('OrganisationSettingsScreen', () => {
    test('saves the validity as a number', async () => {
        const { api } = await renderManageScreen('admin', OrganisationSettingsScreen);
        await fillField(VALIDITY_LABEL, ' 180 ');
        await pressButton('Save');

        expect(api.getRequests('updateOrganisation')[0].body.assessmentValidityDays).toBe(180);
    });

    test('saves blank response hours as null', async () => {
        const { api } = await renderManageScreen('admin', OrganisationSettingsScreen);
        await pressButton('Save');

        expect(api.getRequests('updateOrganisation')[0].body).toEqual({
            name: 'Example Ltd',
            assessmentValidityDays: organisation.assessmentValidityDays,
            supportContacts: [],
            supportResponseHours: null,
            version: 1,
        });
    });

    test.each([
        ['', 'Please fill this in.'],
        ['0', 'Enter 1 or more.'],
        ['3651', 'Enter 3,650 or less.'],
        ['1.000', 'Enter a whole number.'],
    ])('rejects the validity "%s"', async (text, expectedMessage) => {
        const { api } = await renderManageScreen('admin', OrganisationSettingsScreen);
        await fillField(VALIDITY_LABEL, text);
        await pressButton('Save');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(api.getRequests('updateOrganisation')).toEqual([]);
    });

    test('hides the deletion from an administrator', async () => {
        await renderManageScreen('admin', OrganisationSettingsScreen);

        expect(screen.queryByText('Delete organisation')).toBeNull();
        expect(screen.getByLabelText(VALIDITY_LABEL)).toBeOnTheScreen();
    });
});

describe('DeleteOrganisationScreen', () => {
    test('disables the deletion while the typed name differs', async () => {
        await renderManageScreen('owner', DeleteOrganisationScreen);
        await fillField(/to confirm/, 'Example');

        expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
    });

    test('ends the session after the deletion', async () => {
        const { api } = await renderManageScreen('owner', DeleteOrganisationScreen);
        await fillField(/to confirm/, 'example ltd');
        await pressButton('Delete for good');

        expect(useSessionStore.getState().status).toBe('signedOut');
        expect(api.getRequests('deleteOrganisation')).toHaveLength(1);
    });
});
