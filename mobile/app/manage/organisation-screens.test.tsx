import { useSessionStore } from '@shared/lib/session/session-store';
import { screen } from '@testing-library/react-native';
import { pressChoice } from '../../test/editor-fixtures';
import { createMembership } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton } from '../../test/user-actions';
import { ManageScreen } from '../tabs/ManageScreen';
import { DeleteOrganisationScreen } from './DeleteOrganisationScreen';
import { OrganisationSettingsScreen } from './OrganisationSettingsScreen';
import { ScheduleEditorScreen } from './ScheduleEditorScreen';

const { organisation } = createMembership();
const VALIDITY_LABEL = 'Days an assessment stays current';

function renderAs(role, Screen, schedule = {}) {
    return renderScreen(Screen, {
        role,
        organisation: { checkInSchedule: { ...organisation.checkInSchedule, enabled: true, ...schedule } },
        responses: { updateSchedule: organisation, updateOrganisation: organisation, deleteOrganisation: undefined },
    });
}

describe('ManageScreen', () => {
    test('opens the information pages for the owner', async () => {
        const { navigatedRoutes } = await renderAs('owner', ManageScreen);
        await pressButton(/Information pages/);

        expect(navigatedRoutes).toEqual([{ name: 'InfoPages' }]);
    });

    test('hides the information pages from an administrator', async () => {
        await renderAs('admin', ManageScreen);

        expect(screen.queryByText('Information pages')).toBeNull();
    });
});

describe('ScheduleEditorScreen', () => {
    test('saves the time, the ISO weekdays and the time zone', async () => {
        const { api } = await renderAs('admin', ScheduleEditorScreen, { weekdays: [1] });
        await fillField('Time', '08:30');
        await pressChoice('checkbox', 'Sunday');
        await pressButton(/Time zone/);
        await fillField('City or country', 'sao paulo');
        await pressChoice('radio', /Sao Paulo/);
        await pressButton('Save');

        expect(api.getRequests('updateSchedule')[0].body).toEqual({
            enabled: true,
            time: '08:30',
            weekdays: [1, 7],
            timezone: 'America/Sao_Paulo',
        });
    });

    test('rejects an enabled schedule without weekdays', async () => {
        const { api } = await renderAs('admin', ScheduleEditorScreen, { weekdays: [1] });
        await pressChoice('checkbox', 'Monday');
        await pressButton('Save');

        expect(screen.getByText(/Choose at least one day/)).toBeOnTheScreen();
        expect(api.getRequests('updateSchedule')).toEqual([]);
    });

    test('states the weekday of the next prompt', async () => {
        await renderAs('admin', ScheduleEditorScreen, { weekdays: [7] });

        expect(screen.getByText(/^Next: Sunday at/)).toBeOnTheScreen();
    });
});

describe('OrganisationSettingsScreen', () => {
    test('saves the validity as a number and blank contact fields as null', async () => {
        const { api } = await renderAs('admin', OrganisationSettingsScreen);
        await fillField(VALIDITY_LABEL, ' 180 ');
        await pressButton('Save');

        expect(api.getRequests('updateOrganisation')[0].body).toEqual({
            name: 'Example Ltd',
            assessmentValidityDays: 180,
            supportContactName: null,
            supportContactPhone: null,
            supportResponseHours: null,
        });
    });

    test.each([
        ['', 'Please fill this in.'],
        ['0', 'Enter 1 or more.'],
        ['3651', 'Enter 3,650 or less.'],
        ['1.000', 'Enter a whole number.'],
    ])('rejects the validity "%s"', async (text, expectedMessage) => {
        await renderAs('admin', OrganisationSettingsScreen);
        await fillField(VALIDITY_LABEL, text);
        await pressButton('Save');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    test('hides the deletion from an administrator', async () => {
        await renderAs('admin', OrganisationSettingsScreen);

        expect(screen.queryByText('Delete organisation')).toBeNull();
    });
});

describe('DeleteOrganisationScreen', () => {
    test('disables the deletion while the typed name differs', async () => {
        await renderAs('owner', DeleteOrganisationScreen);
        await fillField(/to confirm/, 'Example');

        expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
    });

    test('ends the session after the deletion', async () => {
        await renderAs('owner', DeleteOrganisationScreen);
        await fillField(/to confirm/, 'example ltd');
        await pressButton('Delete for good');

        expect(useSessionStore.getState().status).toBe('signedOut');
    });
});
