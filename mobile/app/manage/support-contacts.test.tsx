import { EmployerContact } from '@features/support/EmployerContact';
import { screen, within } from '@testing-library/react-native';

import { createFakeRecordStore } from '../../test/fake-record-store';
import { createMembership } from '../../test/fake-session';
import { renderScreen } from '../../test/render-screen';
import { fillField, pressButton, pressChoice } from '../../test/user-actions';
import { OrganisationSettingsScreen } from './OrganisationSettingsScreen';

const PEOPLE_TEAM = { id: 'a', name: 'People team', phone: '020 7946 0000', hours: 'Weekdays', countryCode: null };
const UK_COUNSELLING = { id: 'b', name: 'UK counselling', phone: '0808 157 0000', hours: null, countryCode: 'GB' };
const GERMAN_COUNSELLING = { id: 'c', name: 'Beratung', phone: '030 23125 000', hours: null, countryCode: 'DE' };

beforeEach(() => jest.useFakeTimers());

describe('an employee in the United Kingdom', () => {
    it("sees that country's contacts, then those for all countries", async () => {
        const supportContacts = [PEOPLE_TEAM, GERMAN_COUNSELLING, UK_COUNSELLING];
        await renderScreen(EmployerContact, { organisation: { supportContacts } });

        expect(screen.getAllByRole('button')).toEqual([
            screen.getByRole('button', { name: 'Call UK counselling, 0808 157 0000' }),
            screen.getByRole('button', { name: 'Call People team, 020 7946 0000 · Weekdays' }),
        ]);
    });

    it.each([
        ['no contact', []],
        ['a contact with the same hours', [PEOPLE_TEAM]],
        ['a contact without hours', [UK_COUNSELLING]],
    ])('sees the response hours once with %s', async (_title, supportContacts) => {
        await renderScreen(EmployerContact, { organisation: { supportContacts, supportResponseHours: 'Weekdays' } });

        expect(screen.getAllByText(/Weekdays/)).toHaveLength(1);
    });
});

describe('the editor', () => {
    async function renderEditor(supportContacts) {
        const { user, organisation } = createMembership({ role: 'admin' }, { supportContacts, version: 1 });
        const store = createFakeRecordStore(organisation);
        await renderScreen(OrganisationSettingsScreen, {
            role: 'admin',
            responses: {
                getMe: () => ({ user, organisation: store.getRecord() }),
                updateOrganisation: store.updateRecord,
            },
        });
        return store;
    }

    it('adds a contact for one country', async () => {
        const store = await renderEditor([]);
        await pressButton('Add a contact');
        await fillField('Name or team', 'Beratung');
        await pressButton(/Shown in/);
        await fillField('Search countries', 'germ');
        await pressChoice('radio', 'Germany');

        await pressButton('Save');

        expect(store.getRecord().supportContacts).toMatchObject([{ name: 'Beratung', phone: null, countryCode: 'DE' }]);
    });

    it('changes a contact to all countries', async () => {
        const store = await renderEditor([UK_COUNSELLING]);
        await pressButton(/Shown in/);
        await pressChoice('radio', 'All countries');

        await pressButton('Save');

        expect(store.getRecord().supportContacts).toEqual([{ ...UK_COUNSELLING, countryCode: null }]);
    });

    it('removes a contact', async () => {
        const store = await renderEditor([PEOPLE_TEAM, UK_COUNSELLING]);
        await pressButton('Remove contact 1');

        await pressButton('Save');

        expect(store.getRecord().supportContacts).toEqual([UK_COUNSELLING]);
    });

    it.each([
        ['', 'Enter a name or a phone number.'],
        ['ask reception', /^Enter one phone number/],
    ])('rejects a contact with only the phone number "%s"', async (phone, expectedMessage) => {
        const store = await renderEditor([]);
        await pressButton('Add a contact');
        await fillField('Phone number', phone);

        await pressButton('Save');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(store.getRecord().version).toBe(1);
    });

    it('merges an edit with a contact that another administrator added', async () => {
        const store = await renderEditor([PEOPLE_TEAM]);
        await fillField('Name or team', 'HR');
        store.changeRecord({ supportContacts: [PEOPLE_TEAM, UK_COUNSELLING] });

        await pressButton('Save');

        expect(store.getRecord().supportContacts).toEqual([{ ...PEOPLE_TEAM, name: 'HR' }, UK_COUNSELLING]);
    });

    it('offers both values when another administrator changed the same field', async () => {
        const store = await renderEditor([PEOPLE_TEAM]);
        await fillField('Name or team', 'HR');
        store.changeRecord({ supportContacts: [{ ...PEOPLE_TEAM, name: 'Personnel' }] });

        await pressButton('Save');

        expect(within(screen.getByLabelText('Contact 1 · Name')).getByText('Personnel')).toBeOnTheScreen();
    });

    it('stores a new contact once after a lost response', async () => {
        const store = await renderEditor([]);
        await pressButton('Add a contact');
        await fillField('Name or team', 'HR');
        store.loseNextResponse();
        await pressButton('Save');

        await pressButton('Save');

        expect(store.getRecord()).toMatchObject({ version: 2, supportContacts: [{ name: 'HR' }] });
    });
});
