import { apiRoutes } from '@nookwell/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.ts';
import { changeRole, createCheckIn, removePerson } from '../../../test/wellbeing-requests.ts';

const server = await startTestServer();

beforeEach(() => server.clock.setTime('2027-01-13T10:00:00Z'));

/** On 13 January, five of six employees and the administrator checked in. It is now a week later. */
async function createOrganisationWithHistory() {
    const organisation = await server.createOrganisation();
    const administrator = await organisation.addAdministrator();
    const [absent, ...present] = await Promise.all([1, 2, 3, 4, 5, 6].map(() => organisation.addEmployee()));
    for (const member of [administrator, ...present]) await createCheckIn(member, { mood: 2 });
    server.clock.advance({ weeks: 1 });
    return { ...organisation, administrator, absent, present: present[0] };
}

async function getPastFigures(owner) {
    const params = { date: '2027-01-13' };
    return {
        day: await owner.callApi(apiRoutes.getCheckInDay, { params }),
        checkIns: await owner.callApi(apiRoutes.listDayCheckIns, { params }),
        absences: await owner.callApi(apiRoutes.listDayAbsences, { params }),
        week: (await owner.callApi(apiRoutes.getInsights)).weeks.at(-2),
    };
}

describe('a past day and week', () => {
    it.each([
        ['an employee who checked in is removed', ({ owner, present }) => removePerson(owner, present)],
        ['an employee who did not check in is removed', ({ owner, absent }) => removePerson(owner, absent)],
        ['an employee is promoted', ({ owner, present }) => changeRole(owner, present, 'admin')],
        ['an administrator is demoted', ({ owner, administrator }) => changeRole(owner, administrator, 'employee')],
        ['an employee joins', ({ addEmployee }) => addEmployee()],
        [
            'an employee becomes the owner',
            ({ owner, absent }) => owner.callApi(apiRoutes.transferOwnership, { body: { userId: absent.user.id } }),
        ],
    ])('are unchanged after %s', async (_description, changeMembership) => {
        const fixture = await createOrganisationWithHistory();
        const expectedFigures = await getPastFigures(fixture.owner);

        await changeMembership(fixture);

        expect(expectedFigures.week).toMatchObject({ checkInRate: 5 / 6, averageMood: 2 });
        expect(await getPastFigures(fixture.owner)).toEqual(expectedFigures);
    });
});

it('counts a person on the days that they ended as an employee', async () => {
    const { owner, addEmployee } = await server.createOrganisation();
    const member = await addEmployee();
    for (const role of ['admin', 'employee', 'admin']) {
        server.clock.advance({ days: 1 });
        await changeRole(owner, member, role);
    }

    const days = await Promise.all(
        [13, 14, 15, 16].map(day => owner.callApi(apiRoutes.getCheckInDay, { params: { date: `2027-01-${day}` } }))
    );

    expect(days.map(day => day.employeeCount)).toEqual([1, 0, 1, 0]);
});

it('omits a removed employee from the current week', async () => {
    const { owner, absent, present } = await createOrganisationWithHistory();
    await createCheckIn(present);

    await removePerson(owner, absent);

    expect((await owner.callApi(apiRoutes.getInsights)).weeks.at(-1).checkInRate).toBe(1 / 5);
});
