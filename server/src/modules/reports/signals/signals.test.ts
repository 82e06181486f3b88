import { randomUUID } from 'node:crypto';
import { apiRoutes } from '@nookwell/contract';
import { subDays } from 'date-fns/subDays';
import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../../../test/find-tables.ts';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { startTestServer } from '../../../../test/test-server.ts';
import {
    createCheckIn,
    createRatedQuestion,
    removePerson,
    submitColours,
} from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

const getPastTime = (dayCount: number) => subDays(server.clock.now(), dayCount).toISOString();

async function createMembers() {
    const { owner, addEmployee, addAdministrator } = await server.createOrganisation();
    return { owner, employee: await addEmployee(), addEmployee, addAdministrator };
}

async function createLowCheckIns(member, dayOffsets: number[]) {
    for (const dayOffset of dayOffsets) await createCheckIn(member, { mood: 2, createdAt: getPastTime(dayOffset) });
}

async function listKinds(administrator) {
    return (await listAllPages(administrator, apiRoutes.listSignals)).map(summary => summary.kinds);
}

function getEntry(administrator, member) {
    return administrator.callApi(apiRoutes.getSignalEntry, { params: { id: member.user.id } });
}

function recordContact(administrator, { person, lastSignalId }, fields = {}) {
    return administrator.requestRoute(apiRoutes.recordContact, {
        params: { id: person.id },
        body: { localId: randomUUID(), note: 'Called', lastSignalId, ...fields },
    });
}

async function createListedEmployee() {
    const members = await createMembers();
    await createCheckIn(members.employee, { workingSafely: false });
    return { ...members, entry: await getEntry(members.owner, members.employee) };
}

describe('GET /signals', () => {
    it.each([
        [[6, 3, 0], [['low_week']]],
        [[0, 3, 6], [['low_week']]],
        [[7, 3, 0], []],
        [[1, 0, 0], []],
    ])('after low check-ins %j days ago, lists %j', async (dayOffsets, expectedKinds) => {
        const { owner, employee } = await createMembers();

        await createLowCheckIns(employee, dayOffsets);

        expect(await listKinds(owner)).toEqual(expectedKinds);
    });

    it("counts days in the organisation's time zone", async () => {
        const { owner, addEmployee } = await server.createOrganisation({ timezone: 'Pacific/Auckland' });
        const employee = await addEmployee();

        for (const createdAt of ['2027-01-11T10:00:00Z', '2027-01-11T12:00:00Z', '2027-01-12T12:00:00Z']) {
            await createCheckIn(employee, { mood: 1, createdAt });
        }

        expect(await listKinds(owner)).toEqual([['low_week']]);
    });

    it.each([
        ['wellbeing', 'red', [['confidential_answer']]],
        ['wellbeing', 'amber', []],
        ['desk', 'red', []],
    ])('after a %s answer that is %s, lists %j', async (section, colour, expectedKinds) => {
        const { owner, employee } = await createMembers();

        await submitColours(employee, [await createRatedQuestion(owner, section), colour]);

        expect(await listKinds(owner)).toEqual(expectedKinds);
    });

    it('lists a person with several signals once', async () => {
        const { owner, employee } = await createListedEmployee();

        await createLowCheckIns(employee, [3, 2, 1, 0]);

        expect(await listKinds(owner)).toEqual([['not_safe', 'low_week']]);
    });

    it('pages from the person who has waited longest', async () => {
        const { owner, employee, addEmployee } = await createListedEmployee();
        const laterEmployee = await addEmployee();
        await createCheckIn(laterEmployee, { workingSafely: false });
        await createCheckIn(employee, { workingSafely: false });

        const { nextCursor: cursor } = await owner.callApi(apiRoutes.listSignals, { query: { limit: 1 } });

        expect(await owner.callApi(apiRoutes.listSignals, { query: { limit: 1, cursor } })).toMatchObject({
            items: [{ person: { id: laterEmployee.user.id } }],
            nextCursor: null,
        });
    });

    it('keeps an entry after seven days of good moods', async () => {
        const { owner, employee } = await createListedEmployee();

        server.clock.advance({ days: 8 });
        await createCheckIn(employee, { mood: 5, workingSafely: true });

        expect(await listKinds(owner)).toEqual([['not_safe']]);
    });

    it('lists an administrator for the others only', async () => {
        const { owner, addAdministrator } = await createMembers();
        const administrator = await addAdministrator();

        await createCheckIn(administrator, { workingSafely: false });

        expect([await listKinds(administrator), await listKinds(owner)]).toEqual([[], [['not_safe']]]);
    });

    it('omits a removed person', async () => {
        const { owner, employee } = await createListedEmployee();

        await removePerson(owner, employee);

        expect(await listKinds(owner)).toEqual([]);
    });
});

describe('GET /users/:id/signals', () => {
    it('gives the lowest mood of each of the last 14 days', async () => {
        const { owner, employee } = await createListedEmployee();
        await createCheckIn(employee, { mood: 1 });
        await createCheckIn(employee, { mood: 3, createdAt: getPastTime(13) });
        await createCheckIn(employee, { mood: 5, createdAt: getPastTime(14) });

        expect((await getEntry(owner, employee)).moods.map(day => day.mood)).toEqual([3, 1]);
    });

    it('gives the confidential answer as it was submitted', async () => {
        const { owner, employee } = await createMembers();
        await submitColours(employee, [await createRatedQuestion(owner, 'wellbeing'), 'red']);

        expect((await getEntry(owner, employee)).reasons).toMatchObject([
            { questionText: 'wellbeing', optionLabel: 'red' },
        ]);
    });

    it("is in the person's access history", async () => {
        const { employee } = await createListedEmployee();

        expect((await employee.callApi(apiRoutes.listAccessEvents)).items).toMatchObject([
            { recordType: 'signals', administratorName: 'Owner' },
        ]);
    });
});

describe('POST /users/:id/contacts', () => {
    it('takes the person off the list', async () => {
        const { owner, entry } = await createListedEmployee();

        const { body } = await recordContact(owner, entry);

        expect(body).toMatchObject({ reasons: [], contacts: [{ note: 'Called', authorName: 'Owner' }] });
        expect(await listKinds(owner)).toEqual([]);
    });

    it('rejects a blank note', async () => {
        const { owner, entry } = await createListedEmployee();

        expect((await recordContact(owner, entry, { note: ' ' })).status).toBe(400);
    });

    it('keeps a signal that arrived after the entry was read', async () => {
        const { owner, employee, entry } = await createListedEmployee();
        await createLowCheckIns(employee, [2, 1, 0]);

        await recordContact(owner, entry);

        expect(await listKinds(owner)).toEqual([['low_week']]);
    });

    it.each([0, 10])('lists the person again for a check-in made %i days before it arrives', async dayOffset => {
        const { owner, employee, entry } = await createListedEmployee();
        await recordContact(owner, entry);

        await createCheckIn(employee, { workingSafely: false, createdAt: getPastTime(dayOffset) });

        expect(await listKinds(owner)).toEqual([['not_safe']]);
    });

    it('does not list the person again for a repeated check-in or a good day', async () => {
        const { owner, employee } = await createMembers();
        await createLowCheckIns(employee, [2, 1]);
        await createCheckIn(employee, { mood: 1, localId: 'repeated' });
        await recordContact(owner, await getEntry(owner, employee));

        await createCheckIn(employee, { mood: 1, localId: 'repeated' });
        await createCheckIn(employee, { mood: 4 });

        expect(await listKinds(owner)).toEqual([]);
    });

    it('stores one contact, with the latest note, for a repeated localId', async () => {
        const { owner, entry } = await createListedEmployee();
        await recordContact(owner, entry, { localId: 'repeated' });

        const response = await recordContact(owner, entry, { localId: 'repeated', note: 'Called twice' });

        expect(response).toMatchObject({ status: 200, body: { contacts: [{ note: 'Called twice' }] } });
    });

    it('keeps the notes of two administrators', async () => {
        const { owner, employee, addAdministrator, entry } = await createListedEmployee();
        const administrator = await addAdministrator();

        await Promise.all([recordContact(owner, entry), recordContact(administrator, entry)]);

        expect((await getEntry(owner, employee)).contacts).toHaveLength(2);
    });
});

describe('personal data', () => {
    it('downloads the signals and contacts without the note', async () => {
        const { owner, employee, entry } = await createListedEmployee();
        await recordContact(owner, entry);

        const { signals, signalContacts } = await employee.callApi(apiRoutes.downloadMyData);

        expect(signals).toMatchObject([{ kind: 'not_safe', isContacted: true }]);
        expect(signalContacts).toEqual([{ authorName: 'Owner', createdAt: server.clock.now().toISOString() }]);
    });

    it('deletes the signals and contacts', async () => {
        const { owner, employee, entry } = await createListedEmployee();
        await recordContact(owner, entry);

        await employee.callApi(apiRoutes.deleteMyData);

        expect(await findTablesContaining(server.database, employee.user.id)).toEqual(['sessions', 'users']);
    });

    it('rejects a note about deleted signals', async () => {
        const { owner, employee, entry } = await createListedEmployee();
        await employee.callApi(apiRoutes.deleteMyData);
        await createCheckIn(employee, { workingSafely: false });

        expect((await recordContact(owner, entry)).status).toBe(404);
    });

    it('clears the name of an administrator who deletes their account', async () => {
        const { owner, employee, addAdministrator, entry } = await createListedEmployee();
        const administrator = await addAdministrator();
        await recordContact(administrator, entry);

        await administrator.callApi(apiRoutes.deleteAccount);

        expect((await getEntry(owner, employee)).contacts).toMatchObject([{ note: 'Called', authorName: null }]);
    });
});
