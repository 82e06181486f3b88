import { apiRoutes, COUNT_LIMITS } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/test-server.ts';

const server = await startTestServer();

const SETTINGS = { name: 'Example Ltd', assessmentValidityDays: 365 };
const PEOPLE_TEAM = { id: 'a', name: 'People team', phone: '020 7946 0000', hours: 'Weekdays', countryCode: null };
const COUNSELLING = { id: 'b', name: 'Counselling', phone: null, hours: null, countryCode: 'DE' };

function saveContacts(administrator, supportContacts, version = 1) {
    return administrator.callApi(apiRoutes.updateOrganisation, { body: { ...SETTINGS, supportContacts, version } });
}

it('shows employees every contact, in order', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const employee = await addEmployee();

    await saveContacts(owner, [COUNSELLING, PEOPLE_TEAM]);

    expect((await employee.callApi(apiRoutes.getMe)).organisation.supportContacts).toEqual([COUNSELLING, PEOPLE_TEAM]);
});

it('normalises a lower-case country code and omitted fields', async () => {
    const { owner } = await server.createOrganisation();

    const organisation = await saveContacts(owner, [{ id: 'b', name: ' Counselling ', countryCode: 'de' }]);

    expect(organisation.supportContacts).toEqual([COUNSELLING]);
});

it.each([
    ['keeps the contacts when supportContacts is omitted', undefined, [PEOPLE_TEAM]],
    ['removes the contacts when supportContacts is empty', [], []],
])('%s', async (_title, supportContacts, expectedContacts) => {
    const { owner } = await server.createOrganisation();
    await saveContacts(owner, [PEOPLE_TEAM]);

    expect((await saveContacts(owner, supportContacts, 2)).supportContacts).toEqual(expectedContacts);
});

it('rejects contacts that are based on an older version', async () => {
    const { owner } = await server.createOrganisation();
    await saveContacts(owner, [PEOPLE_TEAM]);

    await expect(saveContacts(owner, [COUNSELLING])).rejects.toThrow('edit_conflict');
});

it.each([
    ['neither a name nor a phone number', [{ id: 'a', name: ' ', hours: 'Weekdays' }]],
    ['the country code UK', [{ ...PEOPLE_TEAM, countryCode: 'UK' }]],
    ['text as the phone number', [{ ...PEOPLE_TEAM, phone: 'ask reception' }]],
    ['a repeated id', [PEOPLE_TEAM, PEOPLE_TEAM]],
    [
        'too many items',
        Array.from({ length: COUNT_LIMITS.supportContacts + 1 }, (_item, index) => ({ id: `${index}`, name: 'HR' })),
    ],
])('rejects contacts with %s', async (_title, supportContacts) => {
    const { owner } = await server.createOrganisation();

    await expect(saveContacts(owner, supportContacts)).rejects.toThrow('invalid_request');
});
