import { apiRoutes } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { listAllPages } from '../../../../test/list-all-pages.ts';
import { createTestEmail, startTestServer } from '../../../../test/test-server.ts';
import {
    createCheckIn,
    createRatedQuestion,
    removePerson,
    setRiskStatus,
    submitColours,
} from '../../../../test/wellbeing-requests.ts';

const server = await startTestServer();

async function listNames(administrator, query = {}) {
    return (await listAllPages(administrator, apiRoutes.listPeople, { query })).map(person => person.displayName);
}

function getPerson(administrator, member) {
    return administrator.callApi(apiRoutes.getPerson, { params: { id: member.user.id } });
}

describe('GET /users', () => {
    it('sorts alphabetically whatever the case or accents, and keeps people who share a name', async () => {
        const { owner, addEmployee } = await server.createOrganisation();
        for (const displayName of ['Zone', 'Équipe', 'admin desk', 'Field', 'Field', 'Field'])
            await addEmployee({ displayName });
        expect(await listNames(owner)).toEqual(['admin desk', 'Équipe', 'Field', 'Field', 'Field', 'Owner', 'Zone']);
    });
});

describe('GET /users?search=', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const names = ['Büro Łódź', 'Γραφείο Οδός', '办公室', "L'atelier", 'Remote 100%', 'Team_A'];
    for (const displayName of names) await addEmployee({ displayName });

    it.each([
        ['buro', ['Büro Łódź']],
        ['BU\u0308RO', ['Büro Łódź']],
        ['  lodz,  büro ', ['Büro Łódź']],
        ['ΓΡΑΦΕΙΟ ΟΔΟΣ', ['Γραφείο Οδός']],
        ['公室', ['办公室']],
        ['l\u2019atelier', ["L'atelier"]],
        ['%', ['Remote 100%']],
        ['_', ['Team_A']],
        ['\\', []],
        ['!', []],
        [owner.email.toUpperCase(), ['Owner']],
    ])('matches %j', async (search, expectedNames) => {
        expect(await listNames(owner, { search })).toEqual(expectedNames);
    });

    it('lists everyone for a blank search', async () => {
        expect(await listNames(owner, { search: ' ' })).toHaveLength(names.length + 1);
    });
});

describe('filters and counts', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const question = await createRatedQuestion(owner);
    await submitColours(owner, [question, 'green']);
    await submitColours(await addEmployee({ displayName: 'Red' }), [question, 'red']);
    await addEmployee({ displayName: 'Unassessed' });
    const relocatedEmployee = await addEmployee({ displayName: 'Relocated' });
    await submitColours(relocatedEmployee, [question, 'amber']);
    await owner.callApi(apiRoutes.requestReassessment, { params: { id: relocatedEmployee.user.id } });
    const removedEmployee = await addEmployee({ displayName: 'Removed' });
    await submitColours(removedEmployee, [question, 'red']);
    await removePerson(owner, removedEmployee);
    await owner.callApi(apiRoutes.createInvite, { body: { email: createTestEmail(), role: 'employee' } });

    it.each([
        ['all', ['Owner', 'Red', 'Relocated', 'Unassessed']],
        ['high_risk', ['Red']],
        ['due', ['Relocated', 'Unassessed']],
        ['administrators', ['Owner']],
        ['removed', ['Removed']],
    ])('lists the people of filter %s', async (filter, expectedNames) => {
        expect(await listNames(owner, { filter })).toEqual(expectedNames);
    });

    it('counts the people of each filter', async () => {
        const expectedCounts = { all: 4, high_risk: 1, due: 2, administrators: 1, removed: 1, invited: 1 };
        expect(await owner.callApi(apiRoutes.countPeople)).toEqual(expectedCounts);
    });
});

describe('GET /users/:id', () => {
    it('keeps the latest check-in when an earlier one arrives late', async () => {
        const { owner } = await server.createOrganisation();
        const { createdAt } = await createCheckIn(owner);
        await createCheckIn(owner, { createdAt: '2027-01-01T09:00:00Z' });
        expect(await getPerson(owner, owner)).toMatchObject({ lastCheckInAt: createdAt });
    });

    it('keeps the assessment level after its red item is resolved', async () => {
        const { owner } = await server.createOrganisation();
        const { riskItems, submittedAt } = await submitColours(owner, [await createRatedQuestion(owner), 'red']);
        await setRiskStatus(owner, riskItems[0], 'resolved');
        expect(await getPerson(owner, owner)).toMatchObject({ overallLevel: 'red', lastAssessmentAt: submittedAt });
    });

    it('shows no assessment or check-in after "Delete my data"', async () => {
        const { owner } = await server.createOrganisation();
        await submitColours(owner, [await createRatedQuestion(owner), 'red']);
        await createCheckIn(owner);
        await owner.callApi(apiRoutes.deleteMyData);
        expect(await getPerson(owner, owner)).toMatchObject({
            overallLevel: null,
            lastAssessmentAt: null,
            lastCheckInAt: null,
        });
    });

    it('is due, here and in the filter, once the assessment is older than its validity', async () => {
        const { owner } = await server.createOrganisation();
        await owner.callApi(apiRoutes.updateOrganisation, {
            body: { name: 'Example Ltd', assessmentValidityDays: 1, version: 1 },
        });
        await submitColours(owner, [await createRatedQuestion(owner), 'green']);
        const getDueState = async () => [
            (await getPerson(owner, owner)).isAssessmentDue,
            await listNames(owner, { filter: 'due' }),
        ];
        server.clock.advance({ days: 1 });
        expect(await getDueState()).toEqual([false, []]);
        server.clock.advance({ seconds: 1 });
        expect(await getDueState()).toEqual([true, ['Owner']]);
    });
});
